import type { ListedTrip } from '@bike/logbook/trips/list';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { pressedBySpace } from '../../ui/space-key';
import { radius, useTheme } from '../../ui/theme';
import { TripRow } from './TripRow';

interface SelectableTripRowProps {
  trip: ListedTrip;
  showsClimb: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableTripRow({ isSelected, onToggle, ...row }: SelectableTripRowProps): ReactElement {
  return (
    <TripRow
      {...row}
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      {...pressedBySpace(onToggle)}
      leading={<Tick isSelected={isSelected} />}
    />
  );
}

export function Tick({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  const look = isSelected
    ? { backgroundColor: colors.accentFill, borderColor: colors.graphic }
    : { borderColor: colors.muted };
  return (
    <View style={[styles.tick, look]}>{isSelected && <Icon icon={Check} color="onAccent" size={16} />}</View>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.full,
  },
});
