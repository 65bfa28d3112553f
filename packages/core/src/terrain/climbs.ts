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
  const aboveFlatM = (i: number): number => elevM[i] - FLAT * stepM * i;
  const climbs: Climb[] = [];
  let [foot, top] = [0, 0];
  for (let i = 1; i <= elevM.length; i++) {
    const hereM = aboveFlatM(i);
    if (hereM > aboveFlatM(top)) top = i;
    // An unknown height, like the end, fails both comparisons.
    if (hereM > aboveFlatM(foot) && hereM > aboveFlatM(top) - BREAK_M) continue;
    const [lengthM, gainM] = [(top - foot) * stepM, elevM[top] - elevM[foot]];
    if (lengthM >= LEAST.lengthM && gainM >= LEAST.gradient * lengthM)
      climbs.push({ fromM: foot * stepM, lengthM, gainM, gradient: gainM / lengthM });
    foot = top = i;
  }
  return climbs;
}
