import { distanceBetweenM } from '../geo/distance.ts';
import { metresBetween } from '../geo/positions.ts';
import type { Figures } from '../track/ride.ts';
import { positionOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import { visibleLines } from './visible-part.ts';
import type { Cover } from './visible-part.ts';

/**
 * The visible part's figures, with each hidden stretch counted as the straight way to its circle's centre, or
 * straight across where the rider only passed, at the visible part's average speed.
 * True totals, even rounded, could be averaged over many shares to find the door.
 */
export function fairTotals(visible: Figures, whole: Track, cover: Cover): Figures {
  const segmentEdges = new Set([...whole.segmentStarts, whole.length]);
  const isRiddenThrough = (from: number, to: number): boolean =>
    !whole.segmentStarts.some((i) => from < i && i <= to) &&
    !cover.visits.some(({ start, end }) => start <= to && from < end);
  const lines = visibleLines(whole, cover);
  let hiddenM = 0;
  for (let i = 0; i <= lines.length; i++) {
    const [before, after] = [i > 0 ? lines[i - 1] : undefined, lines.at(i)];
    if (before && after && isRiddenThrough(before.end - 1, after.start)) {
      hiddenM += metresBetween(whole, before.end - 1, after.start);
      continue;
    }
    if (before && !segmentEdges.has(before.end)) hiddenM += wayInM(whole, before.end - 1, cover);
    if (after && !segmentEdges.has(after.start)) hiddenM += wayInM(whole, after.start, cover);
  }
  const hiddenS = visible.avgSpeedMps > 0 ? hiddenM / visible.avgSpeedMps : 0;
  return {
    ...visible,
    distanceM: visible.distanceM + hiddenM,
    movingS: visible.movingS + hiddenS,
    totalS: visible.totalS + hiddenS,
  };
}

/** From a point where the line is cut to the centre of the area whose rim is nearest. */
function wayInM(track: Track, cut: number, { areas }: Cover): number {
  const ways = areas.map((area) => ({ area, metres: distanceBetweenM(area, positionOf(track, cut)) }));
  return ways.sort((a, b) => a.metres - a.area.radiusM - (b.metres - b.area.radiusM))[0]?.metres ?? 0;
}
