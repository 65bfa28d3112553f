import type { Fix } from '@bike/core/recorder/fix';
import type { RideLog } from '@bike/core/recorder/ride-log';
import { inBatches } from '../db/batches.ts';
import type { Database, Transaction } from '../db/database.ts';
import { isDiskFull } from '../errors.ts';
import { recordingFixes, recordingSessions } from './schema.ts';
import type { Session } from './schema.ts';

export type StorageProblem = 'disk-full' | 'failing';

/** A ride's session and fixes in the database. What cannot be written waits in memory for the next try. */
export class Journal {
  session: Session;
  problem: StorageProblem | null = null;
  private readonly db: Database;
  private storedSession: Session;
  private unwritten: Fix[] = [];

  private constructor(db: Database, session: Session) {
    this.db = db;
    this.session = session;
    this.storedSession = session;
  }

  static async begin(db: Database, session: Session): Promise<Journal> {
    await db.write((tx) => tx.insert(recordingSessions).values(session));
    return new Journal(db, session);
  }

  /** The ride that was under way when the app last ran. */
  static async find(db: Database): Promise<Journal | null> {
    const [session] = await db.read.select().from(recordingSessions);
    return session ? new Journal(db, session) : null;
  }

  /** Writes `fixes`, and all else that is waiting. A failure shows in `problem`. */
  async commit(fixes: readonly Fix[] = []): Promise<void> {
    for (const fix of fixes) this.unwritten.push(fix);
    const { session, unwritten } = this;
    try {
      await this.db.write(async (tx) => {
        if (session !== this.storedSession) await tx.update(recordingSessions).set(session);
        for (const batch of inBatches(unwritten))
          await tx.insert(recordingFixes).values(batch).onConflictDoNothing();
      });
      this.storedSession = session;
      this.unwritten = [];
      this.problem = null;
    } catch (error) {
      this.problem = isDiskFull(error) ? 'disk-full' : 'failing';
    }
  }

  async read(): Promise<RideLog> {
    // Rows as arrays: mapping a day's 86,400 through the query builder takes several times as long.
    const rows = await this.db.read.select().from(recordingFixes).values();
    const stored = (rows as number[][]).map(([timeMs, lat, lon, elevM, speedMps, accuracyM]) => ({
      timeMs,
      lat,
      lon,
      elevM,
      speedMps,
      accuracyM,
    }));
    const { startedAtMs, marks } = this.session;
    return { startedAtMs, marks, fixes: [...stored, ...this.unwritten] };
  }

  async erase(tx: Transaction): Promise<void> {
    await tx.delete(recordingFixes);
    await tx.delete(recordingSessions);
  }
}
