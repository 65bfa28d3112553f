import { DAY_MS } from '@bike/core/time/durations';
import { and, desc, isNotNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Clock } from '../clock.ts';
import type { Reader } from '../db/database.ts';
import { isKept } from './conditions.ts';
import { trips } from './schema.ts';
import type { DeletionReason } from './trip.ts';
import { conditionOf, LISTED_COLUMNS, listTrips, pageOf } from './list.ts';
import type { ListedTrip, Page, TripFilter, TripQuery } from './list.ts';
import { totalsWhere, yearsWhere } from './totals.ts';
import type { ListTotals } from './totals.ts';

export const RECENTLY_DELETED_MS = 30 * DAY_MS;

export interface DeletedTrip extends ListedTrip {
  readonly because: DeletionReason;
  /** Until it is erased, rounded up. */
  readonly daysLeft: number;
}

/** Finding trips again. Nothing here reads a track. */
export interface TripQueries {
  list(query: TripQuery): Promise<Page<ListedTrip>>;
  /** Of every trip that matches, for Select all. */
  ids(filter: TripFilter): Promise<string[]>;
  /** Whether any trip has a bike. Unlike the list of bikes, it stops at the first. */
  hasBikes(): Promise<boolean>;
  totals(filter: TripFilter): Promise<ListTotals>;
  /** Those with a trip that matches, the latest first. */
  years(filter: TripFilter): Promise<number[]>;
  /** The most recently deleted first. */
  deleted(limit: number): Promise<Page<DeletedTrip>>;
  deletedIds(): Promise<string[]>;
}

export function tripQueries(read: Reader, clock: Clock): TripQueries {
  const isDeleted = isNotNull(trips.deletedAtMs);
  const idsWhere = async (condition: SQL | undefined): Promise<string[]> =>
    (await read.select({ id: trips.id }).from(trips).where(condition)).map(({ id }) => id);

  return {
    list: (query) => listTrips(read, query),
    ids: async (filter) => idsWhere(await conditionOf(read, filter)),
    hasBikes: async () =>
      (
        await read
          .select({ bike: trips.bike })
          .from(trips)
          .where(and(isKept, isNotNull(trips.bike)))
          .limit(1)
      ).length > 0,
    totals: async (filter) => totalsWhere(read, await conditionOf(read, filter)),
    years: async (filter) => yearsWhere(read, await conditionOf(read, filter)),
    async deleted(limit) {
      const rows = await read
        .select({
          ...LISTED_COLUMNS,
          because: sql<DeletionReason>`${trips.deletedBecause}`,
          deletedAtMs: sql<number>`${trips.deletedAtMs}`,
        })
        .from(trips)
        .where(isDeleted)
        .orderBy(desc(trips.deletedAtMs), desc(trips.startedAtMs))
        .limit(limit + 1);
      const daysLeft = (deletedAtMs: number): number =>
        Math.max(0, Math.ceil((deletedAtMs + RECENTLY_DELETED_MS - clock.nowMs()) / DAY_MS));
      return pageOf(
        rows.map(({ deletedAtMs, ...trip }) => ({ ...trip, daysLeft: daysLeft(deletedAtMs) })),
        limit,
      );
    },
    deletedIds: () => idsWhere(isDeleted),
  };
}
