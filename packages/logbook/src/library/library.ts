import { DAY_MS } from '@bike/core/time/durations';
import { desc, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { trips } from '../trips/schema.ts';
import type { DeletionReason } from '../trips/trip.ts';
import { RECENTLY_DELETED_MS } from '../trips/trips.ts';
import { createBikes } from './bikes.ts';
import type { Bikes } from './bikes.ts';
import { conditionOf, LISTED_COLUMNS, listTrips, pageOf } from './list.ts';
import type { ListedTrip, Page, TripFilter, TripQuery } from './list.ts';

export interface DeletedTrip extends ListedTrip {
  readonly because: DeletionReason;
  /** Until it is erased, rounded up. */
  readonly daysLeft: number;
}

/** Finding trips again. Nothing here reads a track. */
export interface Library {
  list(query: TripQuery): Promise<Page<ListedTrip>>;
  /** Of every trip that matches, for Select all. */
  ids(filter: TripFilter): Promise<string[]>;
  /** The most recently deleted first. */
  deleted(limit: number): Promise<Page<DeletedTrip>>;
  deletedIds(): Promise<string[]>;
  readonly bikes: Bikes;
}

export function createLibrary(context: Context): Library {
  const { db, clock } = context;
  const isDeleted = isNotNull(trips.deletedAtMs);
  const idsWhere = async (condition: ReturnType<typeof conditionOf>): Promise<string[]> =>
    (await db.read.select({ id: trips.id }).from(trips).where(condition)).map(({ id }) => id);

  return {
    list: (query) => listTrips(db.read, query),
    ids: (filter) => idsWhere(conditionOf(filter)),
    async deleted(limit) {
      const rows = await db.read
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
    bikes: createBikes(context),
  };
}
