import type { Steps } from '../track/steps.ts';
import type { IndexRange, Track } from '../track/track.ts';
import { hopsOf, standingSteps } from './hops.ts';
import type { Hop } from './hops.ts';
import { gradeOf, legSteps } from './legs.ts';
import type { Leg } from './legs.ts';
import { legsOnBoard } from './on-board.ts';

/** 46 km/h, just past a speed pedelec. */
const LEAST_LEVEL_LIMIT_MPS = 12.8;
/** A racer's limit is higher: this multiple of their usual speed. */
const USUAL_SPEED_FACTOR = 1.5;
/** Next to a drive, this multiple of the usual speed is still the vehicle. */
const BRISK_FACTOR = 1.3;
const WALKING_MPS = 2;
/** Each per cent of descent allows 2.5 m/s more, up to 110 km/h. */
const DESCENT_MPS_PER_GRADE = 250;
const DESCENT_LIMIT_MPS = 30.5;
/** A rider keeps a descent's speed for a while, and an altimeter lags, so the slope this many legs away counts. */
const SLOPE_REACH_LEGS = 4;
/** Without elevation, speeds below 90 km/h may be a descent, and count only once they outlast any mountain. */
const BLIND = { limitMps: 25, weight: 0.08 };

/** Evidence is the distance covered faster than a bicycle can. */
const LEAST_EVIDENCE_M = { atAnEnd: 2000, inTheMiddle: 5000 };
const LEAST_EVIDENCE_SHARE = 0.25;
const TOWN_TRAFFIC_M = 3000;
/** Less than this between two stops is a sprint, even next to a drive. */
const LEAST_HOP_EVIDENCE_M = 500;

interface Stretch {
  first: number;
  last: number;
  evidenceM: number;
}

/** The parts of a track that were travelled by car or train, in order. `spikes` are left out of the reckoning. */
export function* vehicleSteps(track: Track, spikes: readonly IndexRange[]): Steps<IndexRange[]> {
  const found = yield* drivenSteps(track, spikes);
  return isAllOf(track, found) ? [] : found;
}

/** Whether a track is a drive from end to end. No cut can mend that, so `vehicleSteps` finds nothing in it. */
export function* driveSteps(track: Track, spikes: readonly IndexRange[]): Steps<boolean> {
  return isAllOf(track, yield* drivenSteps(track, spikes));
}

function isAllOf({ length }: Track, ranges: readonly IndexRange[]): boolean {
  return ranges.some(({ start, end }) => start === 0 && end === length);
}

function* drivenSteps(track: Track, spikes: readonly IndexRange[]): Steps<IndexRange[]> {
  const legs = yield* legSteps(track, spikes);
  if (!legs.some(({ speedMps }) => speedMps > LEAST_LEVEL_LIMIT_MPS)) return [];
  const usualMps = usualSpeedMps(legs);
  yield;
  const levelLimitMps = Math.max(LEAST_LEVEL_LIMIT_MPS, USUAL_SPEED_FACTOR * usualMps);
  const hasElevation = track.elevM?.some((elevM) => Math.abs(elevM) > 0) ?? false;
  const standing = yield* standingSteps(track, legs);
  const hops = hopsOf(legs, standing);
  yield;
  const evidence = evidenceOf(legs, hops, levelLimitMps, hasElevation);
  const pace = {
    briskMps: Math.min(BRISK_FACTOR * usualMps, LEAST_LEVEL_LIMIT_MPS),
    fastMps: LEAST_LEVEL_LIMIT_MPS,
  };

  yield;
  const found: IndexRange[] = [];
  for (const { first, last, evidenceM } of gatherEvidence(legs, evidence, levelLimitMps)) {
    if (evidenceM < LEAST_EVIDENCE_M.atAnEnd) continue;
    yield;
    const from = first - legsOnBoard(hopsOf(legs.slice(0, first).reverse(), standing), pace, 'before');
    const to = last + legsOnBoard(hopsOf(legs.slice(last + 1), standing), pace, 'after');
    const reachesStart = from === 0;
    const reachesEnd = to === legs.length - 1;
    if (reachesStart && reachesEnd) return [{ start: 0, end: track.length }];
    if (!reachesStart && !reachesEnd && evidenceM < LEAST_EVIDENCE_M.inTheMiddle) continue;
    const start = reachesStart ? 0 : legs[from].from + 1;
    const end = reachesEnd ? track.length : legs[to].to;
    const previous = found.at(-1);
    if (previous && previous.end + 1 >= start) found[found.length - 1] = { start: previous.start, end };
    else found.push({ start, end });
  }
  return found;
}

/** The median over the legs that can be cycling. */
function usualSpeedMps(legs: readonly Leg[]): number {
  const speeds = legs
    .map((leg) => leg.speedMps)
    .filter((mps) => mps > WALKING_MPS && mps < LEAST_LEVEL_LIMIT_MPS);
  return Float64Array.from(speeds).sort()[speeds.length >> 1] ?? 0;
}

/** The metres of evidence in each leg. */
function evidenceOf(
  legs: readonly Leg[],
  hops: readonly Hop[],
  levelLimitMps: number,
  hasElevation: boolean,
): number[] {
  const evidence = legs.map(({ speedMps, metres }, i) =>
    speedMps > levelLimitMps
      ? metres * evidenceWeight(speedMps, levelLimitMps, hasElevation ? gradeNear(legs, i) : NaN)
      : 0,
  );
  let end = 0;
  for (const { stop, travel } of hops) {
    const start = end;
    end += stop.length + travel.length;
    const hopM = evidence.slice(start, end).reduce((sum, metres) => sum + metres, 0);
    if (hopM < LEAST_HOP_EVIDENCE_M) evidence.fill(0, start, end);
  }
  return evidence;
}

function gatherEvidence(legs: readonly Leg[], evidence: readonly number[], levelLimitMps: number): Stretch[] {
  const stretches: (Stretch & { slowM: number })[] = [];
  let slowSinceM = Infinity;
  legs.forEach(({ speedMps, metres }, i) => {
    if (speedMps <= levelLimitMps) {
      slowSinceM += metres;
      return;
    }
    const evidenceM = evidence[i];
    if (evidenceM === 0) return;
    if (slowSinceM > TOWN_TRAFFIC_M) stretches.push({ first: i, last: i, evidenceM: 0, slowM: 0 });
    const stretch = stretches[stretches.length - 1];
    if (stretch.first !== i) stretch.slowM += slowSinceM;
    stretch.last = i;
    stretch.evidenceM += evidenceM;
    slowSinceM = 0;
  });
  return stretches.filter(({ evidenceM, slowM }) => evidenceM >= LEAST_EVIDENCE_SHARE * (evidenceM + slowM));
}

function evidenceWeight(speedMps: number, levelLimitMps: number, grade: number): number {
  if (Number.isNaN(grade)) return speedMps > BLIND.limitMps ? 1 : BLIND.weight;
  return speedMps > Math.min(DESCENT_LIMIT_MPS, levelLimitMps - DESCENT_MPS_PER_GRADE * Math.min(grade, 0))
    ? 1
    : 0;
}

/** The steeper descent of the stretch that leads up to a leg and the one that goes on from it. */
function gradeNear(legs: readonly Leg[], index: number): number {
  return Math.min(
    gradeOf(legs.slice(Math.max(0, index - SLOPE_REACH_LEGS), index + 1)),
    gradeOf(legs.slice(index, index + SLOPE_REACH_LEGS + 1)),
  );
}
