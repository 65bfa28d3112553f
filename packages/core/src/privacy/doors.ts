import type { LatLon } from '../geo/distance.ts';
import { findSpikes } from '../repair/spikes.ts';
import { cumulativeDistancesM } from '../track/survey.ts';
import { positionOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';

/** A break this long between two segments is a night or a working day. */
const STAY_MS = 2 * 3_600_000;

/** The places of a ride that may be someone's door. */
export interface Doors {
  /** The first and last point and, where that is a GPS spike, the real one beside it. */
  readonly ends: readonly LatLon[];
  /** Where the parts of a merged commute or tour ended and began. */
  readonly stays: readonly LatLon[];
}

export function doorsOf(track: Track): Doors {
  const { length, timeMs, segmentStarts } = track;
  const ends = [0, length - 1];
  for (const { start, end } of findSpikes({ track, distancesM: cumulativeDistancesM(track) })) {
    if (start === 0) ends.push(end);
    if (end === length) ends.push(start - 1);
  }
  const stays = segmentStarts
    .filter((i) => i > 0 && timeMs && timeMs[i] - timeMs[i - 1] >= STAY_MS)
    .flatMap((i) => [i - 1, i]);
  const placeAt = (i: number): LatLon => positionOf(track, i);
  return { ends: ends.map(placeAt), stays: stays.map(placeAt) };
}
