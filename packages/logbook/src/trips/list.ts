import type { Day, DayRange } from '@bike/core/calendar/days';
import { and, asc, desc, eq, gte, lte, not, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { trips } from './schema.ts';
import { matches } from './search.ts';
import { hasTag } from './tags.ts';
import type { Trip } from './trip.ts';
import { isOnBike } from './bikes.ts';
import { countsWithin, isKept, isRoute } from './conditions.ts';

/** Each follows an index, so a page costs the same however many trips there are. */
const ORDERS = {
  newest: [trips.localDate, trips.startedAtMs, trips.id].map(desc),
  oldest: [trips.localDate, trips.startedAtMs, trips.id].map(asc),
  distance: [trips.distanceM, trips.id].map(desc),
  movingTime: [trips.movingS, trips.id].map(desc),
  climb: [trips.elevGainM, trips.id].map(desc),
};
export type TripOrder = keyof typeof ORDERS;

/** Both ends belong to it, and either may be open. */
export interface Interval<Value> {
  readonly from?: Value;
  readonly to?: Value;
}

export interface TripFilter {
  readonly kind?: Trip['kind'];
  readonly search?: string;
  /** In which a search may name months. */
  readonly locales?: readonly string[];
  readonly dates?: Interval<Day>;
  readonly distanceM?: Interval<number>;
  /** Only the rides that Overview counts for these days. */
  readonly days?: DayRange;
  readonly bike?: string;
  readonly tag?: string;
  readonly isIndoor?: boolean;
}

export interface TripQuery extends TripFilter {
  readonly order?: TripOrder;
  /** Leaves out what comes before this year in an order by date. */
  readonly fromYear?: number;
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
  source: trips.source,
  bike: trips.bike,
  tags: trips.tags,
};
export type ListedTrip = Pick<Trip, keyof typeof LISTED_COLUMNS>;

export async function conditionOf(
  reader: Reader,
  { kind, search = '', locales, days, bike, tag, ...filter }: TripFilter,
): Promise<SQL | undefined> {
  return and(
    days ? countsWithin(days) : isKept,
    kind && (kind === 'route' ? isRoute : not(isRoute)),
    bike === undefined ? undefined : await isOnBike(reader, bike),
    tag === undefined ? undefined : await hasTag(reader, tag),
    filter.isIndoor === undefined ? undefined : eq(isIndoor, filter.isIndoor),
    within(localDate, filter.dates),
    // The plus keeps SQLite from the index of distances, with which it would read and sort every match.
    within(sql`+${distanceM}`, filter.distanceM),
    matches(search, locales),
  );
}

function within<Value>(column: SQLWrapper, { from, to }: Interval<Value> = {}): SQL | undefined {
  return and(
    from === undefined ? undefined : gte(column, from),
    to === undefined ? undefined : lte(column, to),
  );
}

/** From rows that were read with a limit of one more. */
export function pageOf<Item>(rows: readonly Item[], limit: number): Page<Item> {
  return { items: rows.slice(0, limit), hasMore: rows.length > limit };
}

export async function listTrips(reader: Reader, query: TripQuery): Promise<Page<ListedTrip>> {
  const { order = 'newest', fromYear, limit } = query;
  const rest: Partial<Record<TripOrder, Interval<Day>>> = fromYear
    ? { newest: { to: `${fromYear}-12-31` }, oldest: { from: `${fromYear}-01-01` } }
    : {};
  const rows = await reader
    .select(LISTED_COLUMNS)
    .from(trips)
    .where(and(await conditionOf(reader, query), within(localDate, rest[order])))
    .orderBy(...ORDERS[order])
    .limit(limit + 1);
  return pageOf(rows, limit);
}
