import { distanceBetweenM, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { metresBetween } from '../geo/positions.ts';
import { MINUTE_MS } from '../time/durations.ts';
import type { IndexRange, Track } from '../track/track.ts';

const SAMPLE_MS = 20_000;
/** Twenty minutes, less what sampling can cut off at either end. */
const STAY_MS = 20 * MINUTE_MS - 2 * SAMPLE_MS;
/** Indoors, fixes wander this far from a rider who sits still. */
const NEAR_M = 150;
/** Now and then they wander much further, but come back within this time. */
const LONGEST_ABSENCE_MS = 5 * MINUTE_MS;
/** A visit is located once for each part of this length, so that moving from one door to the next hides both. */
const PART_MS = STAY_MS / 2;
/** A silence that averages less is a standstill. Of any other, what riding does not explain may be one. */
const STANDSTILL_MPS = 1;
const RIDING_MPS = 5;

/** Points during which the rider stayed in one place for twenty minutes or more. */
export interface Visit extends IndexRange {
  readonly places: readonly LatLon[];
  /** By the track's clock. Both sides of a silence claim all of it, since the rider may have been at either. */
  readonly fromMs: number;
  readonly untilMs: number;
}

/** A point, and the longest that the rider may have been there, on a clock that never runs backwards. */
interface Sample extends LatLon {
  readonly index: number;
  readonly atMs: number;
  fromMs: number;
  untilMs: number;
}

/** Within or between segments, whether the receiver was silent or jittering. */
export function findVisits(track: Track): Visit[] {
  const { timeMs } = track;
  if (!timeMs) return [];
  const samples = samplesOf(track, timeMs);
  const visits: Visit[] = [];
  for (let first = 0; first < samples.length; first++) {
    const last = lastSampleNear(samples, first);
    const [arrival, departure] = [samples[first], samples[last]];
    if (departure.untilMs - arrival.fromMs < STAY_MS) continue;
    const parts = partsOf(samples.slice(first, last + 1));
    visits.push({
      start: arrival.index,
      end: departure.index + 1,
      places: parts.map(medianOf),
      fromMs: timeMs[arrival.index] - (arrival.atMs - arrival.fromMs),
      untilMs: timeMs[departure.index] + (departure.untilMs - departure.atMs),
    });
    // What no part took may be the beginning of a stay next door.
    first += parts.flat().length - 1;
  }
  return visits;
}

function samplesOf(track: Track, timeMs: Float64Array): Sample[] {
  const samples: Sample[] = [];
  const sampleAt = (index: number, atMs: number): Sample => {
    const latest = samples.at(-1);
    if (latest?.index === index) return latest;
    const sample = { lat: track.lat[index], lon: track.lon[index], index, atMs, fromMs: atMs, untilMs: atMs };
    samples.push(sample);
    return sample;
  };
  let clockMs = 0;
  let sampledMs = -Infinity;
  let before = -1;
  for (let i = 0; i < track.length; i++) {
    if (Number.isNaN(timeMs[i])) continue;
    const silenceMs = before < 0 ? 0 : Math.abs(timeMs[i] - timeMs[before]);
    clockMs += silenceMs;
    if (silenceMs >= SAMPLE_MS) {
      const idleMs = idleMsOf(track, before, i, silenceMs);
      sampleAt(before, clockMs - silenceMs).untilMs += idleMs;
      sampleAt(i, (sampledMs = clockMs)).fromMs -= idleMs;
    } else if (clockMs - sampledMs >= SAMPLE_MS) {
      sampleAt(i, (sampledMs = clockMs));
    }
    before = i;
  }
  return samples;
}

function idleMsOf(track: Track, from: number, to: number, silenceMs: number): number {
  const metres = metresBetween(track, from, to);
  const isPause =
    metres < (STANDSTILL_MPS * silenceMs) / 1000 || track.segmentStarts.some((i) => i > from && i <= to);
  return isPause ? silenceMs : Math.max(0, silenceMs - (1000 * metres) / RIDING_MPS);
}

/** Laps past one spot are no stay there: the rider must be near for about as long as away. */
function lastSampleNear(samples: readonly Sample[], first: number): number {
  let last = first;
  let awayMs = 0;
  for (let i = first + 1; i < samples.length; i++) {
    const absenceMs = samples[i].fromMs - samples[last].untilMs;
    const nearMs = samples[last].untilMs - samples[first].fromMs - awayMs;
    if (absenceMs > LONGEST_ABSENCE_MS || awayMs > nearMs + LONGEST_ABSENCE_MS) break;
    if (distanceBetweenM(samples[first], samples[i]) > NEAR_M) continue;
    if (i > last + 1) awayMs += Math.max(0, absenceMs - SAMPLE_MS);
    last = i;
  }
  return last;
}

/** Leaves out a rest that is too short to be a part. */
function partsOf(samples: readonly Sample[]): Sample[][] {
  const parts: Sample[][] = [];
  let first = 0;
  samples.forEach(({ untilMs }, i) => {
    if (untilMs - samples[first].fromMs < PART_MS) return;
    parts.push(samples.slice(first, i + 1));
    first = i + 1;
  });
  return parts;
}

/** Where most of the time was spent, whatever stray fixes say. */
function medianOf(samples: readonly Sample[]): LatLon {
  const weightOf = ({ fromMs, untilMs }: Sample): number => untilMs - fromMs + SAMPLE_MS;
  const totalMs = samples.reduce((sum, sample) => sum + weightOf(sample), 0);
  const middleBy = (valueOf: (sample: Sample) => number): Sample => {
    const sorted = [...samples].sort((a, b) => valueOf(a) - valueOf(b));
    let i = 0;
    for (let sumMs = weightOf(sorted[0]); sumMs < totalMs / 2; sumMs += weightOf(sorted[i])) i++;
    return sorted[i];
  };
  return {
    lat: middleBy(({ lat }) => lat).lat,
    lon: middleBy(({ lon }) => wrapLon(lon - samples[0].lon)).lon,
  };
}
