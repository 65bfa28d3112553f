import { and, desc, gt } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { countsWithin, isOutdoors } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';

/** A metre of climb, with the descent that follows it, takes as long as this much of the flat. */
const FLAT_M_PER_CLIMB_M = 20;
const USUAL_FLAT_MPS = 5.5;
const RIDES_CONSIDERED = 30;

export interface OwnPace {
  readonly flatMps: number;
  /** False until the rider has a ride to go by. */
  readonly isOwn: boolean;
}

const effortM = (distanceM: number, climbM: number | null): number =>
  distanceM + FLAT_M_PER_CLIMB_M * (climbM ?? 0);

export function ridingTimeS({ flatMps }: OwnPace, distanceM: number, climbM: number | null): number {
  return effortM(distanceM, climbM) / flatMps;
}

/** From the latest outdoor rides that count, the long ones weighing most. */
export async function ownPace(db: Reader): Promise<OwnPace> {
  const { distanceM, elevGainM, movingS } = trips;
  const rides = await db
    .select({ distanceM, elevGainM, movingS })
    .from(trips)
    .where(and(countsWithin(), isOutdoors, gt(movingS, 0), gt(distanceM, 0)))
    .orderBy(desc(trips.startedAtMs))
    .limit(RIDES_CONSIDERED);
  const totalM = rides.reduce((sum, ride) => sum + effortM(ride.distanceM, ride.elevGainM), 0);
  const totalS = rides.reduce((sum, ride) => sum + ride.movingS, 0);
  return totalS > 0 ? { flatMps: totalM / totalS, isOwn: true } : { flatMps: USUAL_FLAT_MPS, isOwn: false };
}
