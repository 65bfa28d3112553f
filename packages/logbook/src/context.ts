import { createBroadcast } from './broadcast.ts';
import type { Changes } from './changes.ts';
import { createCues } from './cues/cues.ts';
import type { Cues } from './cues/cues.ts';
import { createDatabase } from './db/database.ts';
import type { Database } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { createRoom } from './db/room.ts';
import type { Room } from './db/room.ts';
import type { Derivation } from './derived/derivation.ts';
import { createDerived } from './derived/derived.ts';
import type { Derived } from './derived/derived.ts';
import { DERIVATIONS } from './derived/registry.ts';
import { rulesOf } from './derived/rules.ts';
import { createOutbox } from './outbox/outbox.ts';
import type { Outbox } from './outbox/outbox.ts';
import type { BasePorts } from './ports.ts';
import { openSettings } from './settings/settings.ts';
import type { Settings } from './settings/settings.ts';
import { createTrips } from './trips/trips.ts';
import type { Trips } from './trips/trips.ts';

/** What features are built on. */
export interface Context extends Omit<BasePorts, 'sql' | 'region' | 'cuePresenters'> {
  readonly db: Database;
  readonly room: Room;
  readonly changes: Changes;
  readonly cues: Cues;
  readonly outbox: Outbox;
  readonly settings: Settings;
  readonly trips: Trips;
  readonly derived: Derived;
  /** Aborts when the logbook closes, for work that nobody waits for. */
  readonly closing: AbortSignal;
  close(): Promise<void>;
}

export async function openContext(
  ports: BasePorts,
  derivations: readonly Derivation[] = DERIVATIONS,
): Promise<Context> {
  const { sql, region, files, zlib, placeNamer, clock, locale, newId } = ports;
  await migrate(sql);
  const changes: Changes = createBroadcast();
  const db = createDatabase(sql, changes);
  const rules = rulesOf(derivations);
  const closer = new AbortController();
  const outbox = createOutbox(db, clock);
  const room = createRoom(db, files, outbox);
  const derived = createDerived(db, changes, rules, placeNamer);
  return {
    ...{ files, zlib, placeNamer, clock, locale, newId, db, room, changes, outbox, derived },
    cues: createCues(ports),
    settings: await openSettings(db, clock, region),
    trips: createTrips(db, room, rules, ports),
    closing: closer.signal,
    async close() {
      closer.abort();
      await Promise.all([outbox.stop(), derived.stop()]);
      await db.close();
    },
  };
}
