import type { Pace } from '@bike/core/pace';
import { desc, eq, isNull, ne, or } from 'drizzle-orm';
import type { Changes } from '../changes.ts';
import type { Database, Transaction } from '../db/database.ts';
import { isDiskFull } from '../errors.ts';
import { pacer } from '../pace.ts';
import type { PlaceNamer } from '../places/ports.ts';
import { tripReader } from '../trips/reader.ts';
import { trips } from '../trips/schema.ts';
import type { Trip } from '../trips/trip.ts';
import type { Derivation } from './derivation.ts';
import type { Computed, Rules } from './rules.ts';
import { derivedVersions } from './schema.ts';

/** Screens read again at each announcement, which must not become their main work. */
const ANNOUNCE_EVERY_MS = 2000;

type RenewalObserver = (tx: Transaction, trip: Trip) => Promise<void>;

/** Brings old trips up to today's rules. That is no edit: `updatedAtMs` stays, and no observer of trips hears of it. */
export interface Derived extends Pick<Rules, 'isCurrent'> {
  /** For a screen that cannot wait for the trip's turn. Gives the value even when it cannot be stored. */
  renew<Value>(tripId: string, entry: Derivation<Value>): Promise<Value>;
  /**
   * Renews every outdated trip, deleted ones too, newest first and each in a transaction of its own. Gives how many
   * are left for the next call: those that cannot be read, and all after a full disk. Joins a run that is under way.
   */
  rebuild(): Promise<number>;
  /** For what keeps a copy of a trip's figures elsewhere. It runs in the transaction that renews them. */
  observe(observer: RenewalObserver): void;
  stop(): Promise<void>;
}

export function createDerived(db: Database, changes: Changes, rules: Rules, placeNamer: PlaceNamer): Derived {
  const reader = tripReader(db.read);
  const stopping = new AbortController();
  const observers: RenewalObserver[] = [];
  let run: Promise<number> | null = null;

  async function compute(id: string, pace: Pace, also?: Derivation): Promise<Computed> {
    const { kind, source, hasPlaces } = await reader.get(id);
    const stored = await db.read.select().from(derivedVersions).where(eq(derivedVersions.tripId, id)).get();
    const given = await reader.ride(id, pace);
    return rules.compute(
      { id, kind, source, hasPlaces, given, db: db.read, placeNamer, pace },
      stored?.versions,
      also,
    );
  }

  function store(id: string, computed: Computed): Promise<void> {
    return db.write(async (tx) => {
      // The rider may have edited, deleted or erased it meanwhile.
      const before = await tripReader(tx).find(id);
      if (!before) return;
      const { columns } = computed;
      if (Object.keys(columns).length > 0) await tx.update(trips).set(columns).where(eq(trips.id, id));
      const trip = { ...before, ...columns };
      // A new column may take the trip into the sums or out of them, as an edit does.
      await rules.observer(tx, { type: 'edited', trip, before, detached: [], origin: 'rider' });
      await computed.store(tx, { trip, replaces: [] });
      for (const observer of observers) await observer(tx, trip);
    });
  }

  async function outdatedIds(): Promise<string[]> {
    const rows = await db.read
      .select({ id: trips.id })
      .from(trips)
      .leftJoin(derivedVersions, eq(derivedVersions.tripId, trips.id))
      .where(or(isNull(derivedVersions.versions), ne(derivedVersions.versions, rules.versions)))
      .orderBy(desc(trips.startedAtMs))
      .values();
    return (rows as string[][]).flat();
  }

  async function rebuildAll(): Promise<number> {
    const { signal } = stopping;
    const pace = pacer({ signal });
    const ids = await outdatedIds();
    let left = ids.length;
    let announcedAtMs = performance.now();
    for (const id of ids) {
      try {
        await pace();
        await store(id, await compute(id, pace));
        left--;
      } catch (error) {
        // One damaged track keeps its old values, and must not hold up the trips before it.
        if (signal.aborted || isDiskFull(error)) break;
      }
      if (performance.now() - announcedAtMs >= ANNOUNCE_EVERY_MS) {
        changes.announce('trips');
        announcedAtMs = performance.now();
      }
    }
    if (left < ids.length) changes.announce('trips');
    return left;
  }

  return {
    isCurrent: (entry) => rules.isCurrent(entry),
    async renew(tripId, entry) {
      const computed = await compute(tripId, pacer(), entry);
      // Keeping it only saves time later, so a full disk must not stop the trip from opening.
      await store(tripId, computed).then(
        () => changes.announce('trips'),
        () => undefined,
      );
      return computed.valueOf(entry);
    },
    async rebuild() {
      let left = Infinity;
      try {
        return (left = await (run ??= rebuildAll()));
      } finally {
        // New trips are saved current, so after a whole run there is never more to do.
        if (left > 0) run = null;
      }
    },
    observe: (observer) => void observers.push(observer),
    async stop() {
      stopping.abort();
      await Promise.allSettled([run]);
    },
  };
}
