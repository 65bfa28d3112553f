import { distanceBetweenM } from '../geo/distance.ts';
import type { Figures } from '../track/ride.ts';
import { positionOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import { visibleLines } from './visible-part.ts';
import type { Cover } from './visible-part.ts';

/**
 * The visible part's figures, with each hidden stretch counted as the straight way to its circle's centre, at the
 * visible part's average speed. True totals, even rounded, could be averaged over many shares to find the door.
 */
export function fairTotals(visible: Figures, whole: Track, cover: Cover): Figures {
  const segmentEdges = new Set([...whole.segmentStarts, whole.length]);
  const hiddenM = visibleLines(whole, cover)
    .flatMap(({ start, end }) => [
      ...(segmentEdges.has(start) ? [] : [start]),
      ...(segmentEdges.has(end) ? [] : [end - 1]),
    ])
    .reduce((sum, cut) => sum + wayInM(whole, cut, cover), 0);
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
