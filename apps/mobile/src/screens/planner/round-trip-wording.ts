import { distanceBetweenM } from '@bike/core/geo/distance';
import { positionOf } from '@bike/core/track/track';
import type { DrawnRoute } from '@bike/logbook/routes/drawn-route';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';
import { compassPoint } from '../routes/compass-point';
import { surfaceLengthsM } from '../routes/Surfaces';

/** Less than this does not decide between loops. */
const WORTH_SAYING_M = 100;

/** What tells one loop from another, a line each: where it leads, its climb and its rough parts. */
export function wordRoundTrip({ track, climbM, sections }: DrawnRoute, format: Format): string {
  const start = positionOf(track, 0);
  const farthest = Array.from(track.lat, (_, i) => positionOf(track, i)).reduce((far, each) =>
    distanceBetweenM(start, each) > distanceBetweenM(start, far) ? each : far,
  );
  const { unpaved, walk } = surfaceLengthsM(sections);
  return [
    i18n.t(
      'To the {point, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}}',
      { point: compassPoint(start, farthest) },
    ),
    climbM !== null && i18n.t('{gain} of climb', { gain: format.elevation(climbM) }),
    unpaved >= WORTH_SAYING_M && i18n.t('{distance} unpaved', { distance: format.shortDistance(unpaved) }),
    walk >= WORTH_SAYING_M && i18n.t('{distance} on foot', { distance: format.shortDistance(walk) }),
  ]
    .filter(Boolean)
    .join('\n');
}
