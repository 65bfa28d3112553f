import { lacksProfile } from '@bike/logbook/elevation/elevation';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { useShowTrip } from '../../navigation/use-show-trip';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Row } from '../../ui/Row';
import { useRouteProfile } from './use-route-profile';

/** Takes a trip's heights from the terrain, or goes back to its own. */
export function ElevationRow({ trip }: { trip: Trip }): ReactElement {
  const { elevation } = useLogbook();
  const showTrip = useShowTrip();
  const change = useAction(async () => {
    const changed = await (trip.hasCorrectedHeights
      ? elevation.restoreRecorded(trip.id)
      : elevation.correct(trip.id));
    showTrip(changed.id);
  });
  const isCompleting = useRouteProfile(trip);
  const words = trip.hasCorrectedHeights
    ? { title: i18n.t('Use recorded elevation'), subtitle: i18n.t('The heights shown are from the terrain') }
    : {
        title: lacksProfile(trip) ? i18n.t('Add elevation') : i18n.t('Correct elevation'),
        subtitle: i18n.t('From the terrain. Outside your offline maps, its provider learns roughly where'),
      };
  return <Row icon={Mountain} {...words} busy={change.isBusy || isCompleting} onPress={change.run} />;
}
