import type { ListedTrip } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import isEqual from 'fast-deep-equal';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { SwipeToAsk } from '../../ui/SwipeToAsk';
import { useTheme } from '../../ui/theme';
import { CloudBadge } from '../backup/CloudBadge';
import { TripRow } from './TripRow';

interface SwipeableTripRowProps {
  trip: ListedTrip;
  showsClimb: boolean;
  onOpen: (trip: ListedTrip) => void;
  onSelect: (trip: ListedTrip) => void;
  onDelete: (trip: ListedTrip) => void;
}

const actions = () => [
  { name: 'delete', label: i18n.t('Delete') },
  { name: 'select', label: i18n.t('Select') },
];

/** Each letter of a search reads the trips afresh, so they are compared by value. */
export const SwipeableTripRow = memo(function SwipeableTripRow({
  trip,
  showsClimb,
  onOpen,
  onSelect,
  onDelete,
}: SwipeableTripRowProps): ReactElement {
  return (
    <SwipeToAsk hint={<DeleteHint />} onSwipe={() => onDelete(trip)}>
      <TripRow
        trip={trip}
        showsClimb={showsClimb}
        onPress={() => onOpen(trip)}
        onLongPress={() => onSelect(trip)}
        accessibilityActions={actions()}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? onDelete(trip) : onSelect(trip)
        }
        badge={<CloudBadge state={trip.cloudState} />}
        trailing={<Icon icon={ChevronRight} color="muted" size={18} />}
      />
    </SwipeToAsk>
  );
}, isEqual);

function DeleteHint(): ReactElement {
  return (
    <View style={[styles.hint, { backgroundColor: useTheme().colors.dangerFill }]}>
      <Icon icon={Trash} color="onDanger" size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { height: '100%', width: 110, alignItems: 'center', justifyContent: 'center' },
});
