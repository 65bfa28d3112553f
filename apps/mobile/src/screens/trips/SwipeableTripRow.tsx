import type { ListedTrip } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import isEqual from 'fast-deep-equal';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';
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

/**
 * A swipe asks at once and the row slides back, so no reused row is ever left open. Each letter of a search reads
 * the trips afresh, so they are compared by value.
 */
export const SwipeableTripRow = memo(function SwipeableTripRow({
  trip,
  showsClimb,
  onOpen,
  onSelect,
  onDelete,
}: SwipeableTripRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the end of a drag with the mouse is also a click.
  const wasDragged = useRef(false);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={(progress) => <DeleteHint progress={progress} />}
      onSwipeableOpenStartDrag={() => (wasDragged.current = true)}
      onSwipeableClose={() => (wasDragged.current = false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete(trip);
      }}
    >
      <TripRow
        trip={trip}
        showsClimb={showsClimb}
        onPress={() => !wasDragged.current && onOpen(trip)}
        onLongPress={() => !wasDragged.current && onSelect(trip)}
        accessibilityActions={actions()}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? onDelete(trip) : onSelect(trip)
        }
        badge={<CloudBadge state={trip.cloudState} />}
        trailing={<Icon icon={ChevronRight} color="muted" size={18} />}
      />
    </Swipeable>
  );
}, isEqual);

function DeleteHint({ progress }: { progress: SharedValue<number> }): ReactElement {
  // At rest it would show as a fringe round the group's corners.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View style={[styles.hint, visibility, { backgroundColor: useTheme().colors.dangerFill }]}>
      <Icon icon={Trash} color="onDanger" size={24} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: { width: 110, alignItems: 'center', justifyContent: 'center' },
});
