import type { LatLon } from '../geo/distance.ts';
import { extentOf } from '../math/extent.ts';
import { HOUR_MS } from '../time/durations.ts';
import { positionOf, segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import { crosses } from './hidden-area.ts';
import type { Circle } from './hidden-area.ts';
import type { Visit } from './stays.ts';
import { isVisible } from './visible-part.ts';

/** A short walk from the bike. Anything further could lie beyond the edge of the preview. */
const BESIDE_LINE_M = 200;
/** A camera that missed the change to summer time. */
const CLOCK_SLACK_MS = HOUR_MS;

/** The items taken on the ride, beside the line that is shared, and neither in an area nor during a hidden stay. */
export function visibleMedia<Item extends LatLon & { readonly takenAtMs: number }>(
  items: readonly Item[],
  { whole, outline }: { readonly whole: Track; readonly outline: Track },
  { areas, visits }: { readonly areas: readonly Circle[]; readonly visits: readonly Visit[] },
): Item[] {
  const times = extentOf(whole.timeMs) ?? { min: -Infinity, max: Infinity };
  const legs = segmentsOf(outline).flatMap(({ start, end }) =>
    Array.from({ length: end - start - 1 }, (_, n) => [
      positionOf(outline, start + n),
      positionOf(outline, start + n + 1),
    ]),
  );
  return items.filter(({ lat, lon, takenAtMs }) => {
    const surroundings = { lat, lon, radiusM: BESIDE_LINE_M };
    return (
      takenAtMs >= times.min - CLOCK_SLACK_MS &&
      takenAtMs <= times.max + CLOCK_SLACK_MS &&
      !visits.some(({ fromMs, untilMs }) => takenAtMs >= fromMs && takenAtMs <= untilMs) &&
      isVisible(surroundings, areas) &&
      legs.some(([from, to]) => crosses(surroundings, from, to))
    );
  });
}
