import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { positionOf } from '@bike/core/track/track';
import { i18n } from '@bike/messages/i18n';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/use-format';
import { useFollowing } from '../follow/use-following';
import { compassPoint } from '../routes/compass-point';

const AT_THE_START_M = 50;

/** Before Start: where the chosen route begins, as the crow flies. */
export function WayToRoute({ position }: { position: LatLon }): ReactElement | null {
  const { follow } = useLogbook();
  const format = useFormat();
  const route = useFollowing() && follow.route();
  if (!route) return null;
  const start = positionOf(route.line, 0);
  const awayM = distanceBetweenM(position, start);
  const message =
    awayM < AT_THE_START_M
      ? i18n.t('You are at the start of the route.')
      : i18n.t(
          'The route starts {distance} to the {point, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}}. You can join it anywhere.',
          { distance: format.shortDistance(awayM), point: compassPoint(position, start) },
        );
  return <Banner icon={Compass} message={message} />;
}
