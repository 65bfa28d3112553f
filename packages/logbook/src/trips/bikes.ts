import { foldText } from '@bike/core/text/fold';
import { and, count, desc, eq, inArray, isNotNull, max, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Database, Reader } from '../db/database.ts';
import type { Job } from '../pace.ts';
import { isCounted, isKept } from './conditions.ts';
import { fitName } from './labels.ts';
import { trips as tripTable } from './schema.ts';
import type { Trips } from './trips.ts';

/** A bike is a name that trips carry, so it syncs with them. Names that differ only in case or accents are one bike. */
export interface Bike {
  readonly name: string;
  readonly trips: number;
  /** Of the rides that count. */
  readonly distanceM: number;
}

export interface Bikes {
  /** The most recently ridden first. */
  list(): Promise<Bike[]>;
  /** Null takes the bike off the trips. */
  assign(tripIds: readonly string[], name: string | null, job?: Job): Promise<void>;
  /** Also in Recently deleted. Another bike's name merges the two; null takes the bike off its trips. */
  rename(from: string, to: string | null, job?: Job): Promise<void>;
}

/** The bike that a new recording gets. Null when the last recorded ride had none. */
export async function lastRecordedBike(reader: Reader): Promise<string | null> {
  const last = await reader
    .select({ bike: tripTable.bike })
    .from(tripTable)
    .where(and(isKept, eq(tripTable.source, 'recorded')))
    .orderBy(desc(tripTable.startedAtMs))
    .limit(1)
    .get();
  return last?.bike ?? null;
}

/** Matches the trips of a bike, however each of them spells it. */
export async function isOnBike(reader: Reader, name: string): Promise<SQL> {
  const stored = await reader.selectDistinct({ bike: tripTable.bike }).from(tripTable);
  const spellings = stored.flatMap(({ bike }) =>
    bike !== null && foldText(bike) === foldText(name) ? [bike] : [],
  );
  return inArray(tripTable.bike, spellings);
}

/** Gives each name the spelling that it first had, among `bikes` or in an earlier call. */
export function bikeSpeller(bikes: readonly Bike[]): (name: string | null) => string | null {
  const spellings = new Map(bikes.map(({ name }) => [foldText(name), name]));
  return (given) => {
    const name = fitName(given ?? '');
    const folded = foldText(name);
    if (!spellings.has(folded)) spellings.set(folded, name);
    return spellings.get(folded) || null;
  };
}

export function createBikes(db: Database, trips: Pick<Trips, 'changeEach'>): Bikes {
  const { id, bike, distanceM, startedAtMs } = tripTable;

  async function list(): Promise<Bike[]> {
    const spellings = await db.read
      .select({
        name: sql<string>`${bike}`,
        trips: count(),
        distanceM: sql<number>`total(${distanceM} * ${isCounted})`,
      })
      .from(tripTable)
      .where(and(isKept, isNotNull(bike)))
      .groupBy(bike)
      .orderBy(desc(max(startedAtMs)));
    const bikes = new Map<string, Bike>();
    for (const spelling of spellings) {
      const key = foldText(spelling.name);
      const { name = spelling.name, trips = 0, distanceM = 0 } = bikes.get(key) ?? {};
      bikes.set(key, { name, trips: trips + spelling.trips, distanceM: distanceM + spelling.distanceM });
    }
    return [...bikes.values()];
  }

  /** Typing "gravel" when there is a "Gravel" means that bike. */
  async function spellingOf(typed: string | null, except?: string): Promise<string | null> {
    if (typed === null) return null;
    const folded = foldText(fitName(typed));
    return (await list()).find(({ name }) => name !== except && foldText(name) === folded)?.name ?? typed;
  }

  const put = (tripIds: readonly string[], name: string | null, job?: Job): Promise<void> =>
    trips.changeEach(tripIds, (writer, tripId) => writer.edit(tripId, { bike: name }), job);

  return {
    list,
    assign: async (tripIds, name, job) => put(tripIds, await spellingOf(name), job),
    async rename(from, to, job) {
      const name = await spellingOf(to, from);
      if (name === from) return;
      const ridden = await db.read
        .select({ id })
        .from(tripTable)
        .where(await isOnBike(db.read, from));
      await put(
        ridden.map((trip) => trip.id),
        name,
        job,
      );
    },
  };
}
