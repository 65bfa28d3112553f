import type { DayRange } from '@bike/core/calendar/days';
import { and, asc, desc, not } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { trips } from './schema.ts';
import { hasTag } from './tags.ts';
import type { Trip } from './trip.ts';
import { isOnBike } from './bikes.ts';
import { countsWithin, isKept, isRoute, matches } from './conditions.ts';

/** Each follows an index, so a page costs the same however many trips there are. */
const ORDERS = {
  newest: [trips.localDate, trips.startedAtMs, trips.id].map(desc),
  oldest: [trips.localDate, trips.startedAtMs, trips.id].map(asc),
  distance: [trips.distanceM, trips.id].map(desc),
  movingTime: [trips.movingS, trips.id].map(desc),
  climb: [trips.elevGainM, trips.id].map(desc),
};
export type TripOrder = keyof typeof ORDERS;

export interface TripFilter {
  readonly kind?: Trip['kind'];
  readonly search?: string;
  /** Only the rides that Overview counts for these days. */
  readonly days?: DayRange;
  readonly bike?: string;
  readonly tag?: string;
}

export interface TripQuery extends TripFilter {
  readonly order?: TripOrder;
  readonly limit: number;
}

export interface Page<Item> {
  readonly items: readonly Item[];
  readonly hasMore: boolean;
}

const { id, name, kind, inTotals, startedAtMs, timeZone, localDate } = trips;
const { distanceM, movingS, elevGainM, thumbnail, cloudState } = trips;
const { sport, isIndoor, hasPlaces, looksDriven, isConfirmedRide } = trips;
export const LISTED_COLUMNS = {
  ...{ sport, isIndoor, hasPlaces, looksDriven, isConfirmedRide },
  id,
  name,
  kind,
  inTotals,
  startedAtMs,
  timeZone,
  localDate,
  distanceM,
  movingS,
  elevGainM,
  thumbnail,
  cloudState,
};
export type ListedTrip = Pick<Trip, keyof typeof LISTED_COLUMNS>;

export async function conditionOf(
  reader: Reader,
  { kind, search = '', days, bike, tag }: TripFilter,
): Promise<SQL | undefined> {
  return and(
    days ? countsWithin(days) : isKept,
    kind && (kind === 'route' ? isRoute : not(isRoute)),
    bike === undefined ? undefined : await isOnBike(reader, bike),
    tag === undefined ? undefined : await hasTag(reader, tag),
    matches(search),
  );
}

/** From rows that were read with a limit of one more. */
export function pageOf<Item>(rows: readonly Item[], limit: number): Page<Item> {
  return { items: rows.slice(0, limit), hasMore: rows.length > limit };
}

export async function listTrips(reader: Reader, query: TripQuery): Promise<Page<ListedTrip>> {
  const { order = 'newest', limit } = query;
  const rows = await reader
    .select(LISTED_COLUMNS)
    .from(trips)
    .where(await conditionOf(reader, query))
    .orderBy(...ORDERS[order])
    .limit(limit + 1);
  return pageOf(rows, limit);
}
