import { sampleDistanceM } from '../digest/profile.ts';
import type { Profile } from '../digest/profile.ts';

export interface Climb {
  readonly fromM: number;
  readonly lengthM: number;
  readonly gainM: number;
  /** Rise over run. */
  readonly gradient: number;
}

const LEAST = { lengthM: 500, gradient: 0.03 };
/** What is flatter than this costs a stretch its place in a climb, so flat ends are left out. */
const FLAT = 0.015;
/** A dip or a flat that costs more height than this, against that slope, ends the climb. */
const BREAK_M = 25;

/** The stretches that a rider would call climbs, in order. */
export function findClimbs(profile: Profile): Climb[] {
  const { elevM } = profile;
  if (!elevM) return [];
  const stepM = sampleDistanceM(profile, 1);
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
