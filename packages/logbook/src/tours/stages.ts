import { and, inArray, sql } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { isKept } from '../trips/conditions.ts';
import { LISTED_COLUMNS } from '../trips/list.ts';
import type { ListedTrip } from '../trips/list.ts';
import { trips } from '../trips/schema.ts';
import type { Trip } from '../trips/trip.ts';

export type Stage = ListedTrip & Pick<Trip, 'tourIds' | 'followedTripId' | 'notes'>;

/** The parts of a split route are dated a millisecond apart. */
const SAME_ROUTE_MS = 10;

/** The live trips of one tour, or of any, in order of time. It reads the index of stages, and no other trip. */
export async function stagesOf(reader: Reader, tourId?: string): Promise<Stage[]> {
  const { tourIds, followedTripId, notes } = trips;
  const inTour = tourId === undefined ? undefined : sql`instr(${tourIds}, ${JSON.stringify(tourId)}) > 0`;
  const ids = sql`(select rowid from ${trips} indexed by tour_stages where ${and(sql`${tourIds} <> '[]'`, isKept, inTour)})`;
  const stages = await reader
    .select({ ...LISTED_COLUMNS, tourIds, followedTripId, notes })
    .from(trips)
    .where(inArray(sql`rowid`, ids));
  return stages.sort((a, b) => a.startedAtMs - b.startedAtMs || (a.id < b.id ? -1 : 1));
}

/** `order` names routes by their dates, which a repair keeps, as it does not their ids. Others go last. */
export function inOrder(routes: readonly Stage[], order: readonly number[]): Stage[] {
  function placeOf({ startedAtMs }: Stage): number {
    const own = Math.max(...order.filter((ms) => ms <= startedAtMs && startedAtMs - ms < SAME_ROUTE_MS));
    return order.includes(own) ? order.indexOf(own) : order.length;
  }
  return [...routes].sort((a, b) => placeOf(a) - placeOf(b));
}
