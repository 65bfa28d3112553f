import type { Splits } from './splits.ts';

/** Each round takes more of the riders' own speeds out of the sections' usual times. */
const ROUNDS = 3;
/** Where a ride leaves and rejoins the route is only known to some metres, which must not win it a place. */
const DOUBT_S = 3;
const LEAST_RIDDEN_SHARE = 0.25;

/**
 * A time for the whole route for each ride, by which they can be ranked; null for one that has too little of it.
 * A ride's pace is its time over the usual time on the sections that it rode, and it keeps that pace on the others.
 */
export function comparableTimesS(rides: readonly Splits[]): (number | null)[] {
  let paces = rides.map(() => 1);
  let usualS: Float64Array = new Float64Array();
  for (let round = 0; round < ROUNDS; round++) {
    usualS = usualTimesS(rides, paces);
    paces = rides.map((splits) => paceOf(splits, usualS));
  }
  const routeS = usualS.reduce((sum, seconds) => sum + seconds, 0);
  const sections = usualS.filter((seconds) => seconds > 0).length;
  return rides.map((splits, ride) => {
    const ridden = splits.filter((seconds) => seconds >= 0).length;
    if (!(paces[ride] > 0) || ridden < LEAST_RIDDEN_SHARE * sections) return null;
    return Math.round(paces[ride] * routeS) + (ridden < sections ? DOUBT_S : 0);
  });
}

/** 0 for a section that nobody rode. */
function usualTimesS(rides: readonly Splits[], paces: readonly number[]): Float64Array {
  const totalS = new Float64Array(rides[0]?.length ?? 0);
  const totalPace = new Float64Array(totalS.length);
  rides.forEach((splits, ride) => {
    for (let section = 0; section < splits.length; section++) {
      if (!(splits[section] >= 0)) continue;
      totalS[section] += splits[section];
      totalPace[section] += paces[ride];
    }
  });
  return totalS.map((seconds, section) => seconds / totalPace[section] || 0);
}

function paceOf(splits: Splits, usualS: Float64Array): number {
  let ownS = 0;
  let othersS = 0;
  for (let section = 0; section < splits.length; section++) {
    if (!(splits[section] >= 0)) continue;
    ownS += splits[section];
    othersS += usualS[section];
  }
  return ownS / othersS || 0;
}
