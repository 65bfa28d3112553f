import { sampleDistanceM } from '../digest/profile.ts';
import type { Profile } from '../digest/profile.ts';
import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';

export interface Climb {
  readonly fromM: number;
  readonly lengthM: number;
  readonly gainM: number;
  /** Rise over run. */
  readonly gradient: number;
}

const LEAST = { lengthM: 500, gradient: 0.03 };
/** Steeper than any road, so a lift or a jump of the altimeter. */
const STEEPEST = 0.35;
/** What is flatter than this costs a stretch its place in a climb, so flat ends are left out. */
const FLAT = 0.015;
/** A dip or a flat that costs more height than this, against that slope, ends the climb. */
const BREAK_M = 25;

/** The stretches that a rider would call climbs, in order. */
export function findClimbs(profile: Profile): Climb[] {
  return profile.elevM ? climbsAlong(profile.elevM, sampleDistanceM(profile, 1)) : [];
}

const FINE_STEP_M = 50;
/** Less is a bridge, or a receiver's wandering height. */
const LEAST_RIDDEN_GAIN_M = 30;

/** As `findClimbs`, and as exact on a long ride as on a short one. */
export function* rideClimbSteps({ distancesM, heightsM }: Survey): Steps<Climb[]> {
  if (!heightsM) return [];
  const elevM = new Float64Array(Math.floor(distancesM[distancesM.length - 1] / FINE_STEP_M) + 1);
  yield* inSteps({ start: 0, end: elevM.length }, (start, end) => {
    for (let i = start; i < end; i++)
      elevM[i] = interpolate(heightsM, fractionalIndexOf(distancesM, i * FINE_STEP_M));
  });
  return climbsAlong(elevM, FINE_STEP_M).filter(
    ({ gainM, gradient }) => gainM >= LEAST_RIDDEN_GAIN_M && gradient <= STEEPEST,
  );
}

/** By length in metres times per cent. */
const CATEGORIES = [
  ['HC', 80_000],
  ['1', 64_000],
  ['2', 32_000],
  ['3', 16_000],
  ['4', 8000],
] as const;
export type ClimbCategory = (typeof CATEGORIES)[number][0];

export function categoryOf({ lengthM, gradient }: Pick<Climb, 'lengthM' | 'gradient'>): ClimbCategory | null {
  if (gradient < LEAST.gradient) return null;
  return CATEGORIES.find(([, score]) => lengthM * gradient * 100 >= score)?.[0] ?? null;
}

function climbsAlong(elevM: Float64Array, stepM: number): Climb[] {
  const climbOf = ([foot, top]: Rise): Climb => {
    const [lengthM, gainM] = [(top - foot) * stepM, elevM[top] - elevM[foot]];
    return { fromM: foot * stepM, lengthM, gainM, gradient: gainM / lengthM };
  };
  return (
    risesWithin([0, elevM.length - 1], elevM, FLAT * stepM)
      // A long false flat must not hide the steep part in it.
      .flatMap((rise) =>
        climbOf(rise).gradient >= LEAST.gradient ? [rise] : risesWithin(rise, elevM, LEAST.gradient * stepM),
      )
      .map(climbOf)
      .filter(({ lengthM }) => lengthM >= LEAST.lengthM)
  );
}

type Rise = readonly [foot: number, top: number];

/** Where the heights gain on a slope that rises by `slopeM` with each sample. */
function risesWithin([first, last]: Rise, elevM: Float64Array, slopeM: number): Rise[] {
  const aboveM = (i: number): number => (i > last ? NaN : elevM[i] - slopeM * i);
  const rises: Rise[] = [];
  let [foot, top] = [first, first];
  for (let i = first + 1; i <= last + 1; i++) {
    const hereM = aboveM(i);
    if (hereM > aboveM(top)) top = i;
    // An unknown height, like the end, fails both comparisons.
    if (hereM > aboveM(foot) && hereM > aboveM(top) - BREAK_M) continue;
    if (top > foot) rises.push([foot, top]);
    foot = top = i;
  }
  return rises;
}
