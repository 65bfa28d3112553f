import { isUsable } from '@bike/core/recorder/fix';
import type { Arrival, LogEntry, Sample } from '@bike/core/recorder/ride-log';
import { and, desc, gt, gte, max, sql } from 'drizzle-orm';
import type { StorageProblem } from '../cues/cue.ts';
import { inBatches } from '../db/batches.ts';
import type { Database, Transaction } from '../db/database.ts';
import { isDiskFull } from '../errors.ts';
import { recordingSessions, rideLog, rideStages } from './schema.ts';
import type { Session, StoredStage } from './schema.ts';

export type ArrivedSample = Sample & Omit<Arrival, 'seq'>;

const ENTRIES_PER_PAGE = 500;
const STAGES_PER_PAGE = 16;

/** A ride's session, log and settled stages in the database. What cannot be written waits in memory for the next try. */
export class Journal {
  session: Session;
  problem: StorageProblem | null = null;
  private readonly db: Database;
  private storedSession: Session;
  private lastSeq: number;
  private readonly unwritten: LogEntry[] = [];
  private unwrittenStages: StoredStage[] = [];
  /** Stored stages that end after this entry are void. */
  private stagesHoldUntilSeq = Infinity;

  private constructor(db: Database, session: Session, lastSeq: number) {
    this.db = db;
    this.session = session;
    this.storedSession = session;
    this.lastSeq = lastSeq;
  }

  static async begin(db: Database, session: Session, samples: readonly ArrivedSample[]): Promise<Journal> {
    const entries = samples.map((sample, i) => ({ ...sample, seq: i + 1 }));
    await db.write(async (tx) => {
      await tx.insert(recordingSessions).values(session);
      await tx.insert(rideLog).values(entries.map(rowOf));
    });
    return new Journal(db, session, entries.length);
  }

  /** The ride that was under way when the app last ran. */
  static async find(db: Database): Promise<Journal | null> {
    const [session] = await db.read.select().from(recordingSessions);
    if (!session) return null;
    const [{ lastSeq }] = await db.read.select({ lastSeq: max(rideLog.seq) }).from(rideLog);
    return new Journal(db, session, lastSeq ?? 0);
  }

  /** They are written with the next commit. */
  append(samples: readonly ArrivedSample[]): LogEntry[] {
    const entries = samples.map((sample) => ({ ...sample, seq: ++this.lastSeq }));
    for (const entry of entries) this.unwritten.push(entry);
    return entries;
  }

  appendStage(stage: StoredStage): void {
    this.unwrittenStages.push(stage);
  }

  dropStagesAfter(seq: number): void {
    this.stagesHoldUntilSeq = Math.min(this.stagesHoldUntilSeq, seq);
    this.unwrittenStages = this.unwrittenStages.filter(({ endSeq }) => endSeq <= seq);
  }

  /** Writes all that is waiting. A failure shows in `problem`. */
  async commit(): Promise<void> {
    try {
      // On a full disk one entry is tried alone, so that a fix costs the same however many are waiting.
      if (this.problem) await this.writeEntries(1);
      await this.writeEntries(this.unwritten.length);
      await this.writeStages();
      this.problem = null;
    } catch (error) {
      this.problem = isDiskFull(error) ? 'disk-full' : 'failing';
    }
  }

  /** The entries from `fromSeq` on, a page at a time, without the fixes that are too poor to use. */
  async *entriesFrom(fromSeq: number): AsyncGenerator<LogEntry[]> {
    for (let seq = fromSeq; ;) {
      // Rows as arrays: mapping them through the query builder takes several times as long.
      const rows = await this.db.read
        .select()
        .from(rideLog)
        .where(and(gte(rideLog.seq, seq), sql`${rideLog.isUsable}`))
        .orderBy(rideLog.seq)
        .limit(ENTRIES_PER_PAGE)
        .values();
      if (rows.length === 0) break;
      const entries = (rows as StoredRow[]).map(entryOf);
      yield entries;
      seq = entries[entries.length - 1].seq + 1;
    }
    yield this.unwritten.filter(({ seq }) => seq >= fromSeq);
  }

  async lastStage(): Promise<StoredStage | undefined> {
    const [stage] = await this.db.read.select().from(rideStages).orderBy(desc(rideStages.endSeq)).limit(1);
    return stage;
  }

  /** The next few. */
  async stagesAfter(seq: number): Promise<StoredStage[]> {
    const unwritten = this.unwrittenStages.filter(({ endSeq }) => endSeq > seq);
    const stored = await this.db.read
      .select()
      .from(rideStages)
      .where(gt(rideStages.endSeq, seq))
      .orderBy(rideStages.endSeq)
      .limit(STAGES_PER_PAGE);
    return stored.length > 0 ? stored : unwritten;
  }

  async erase(tx: Transaction): Promise<void> {
    await tx.delete(rideLog);
    await tx.delete(rideStages);
    await tx.delete(recordingSessions);
  }

  private async writeEntries(count: number): Promise<void> {
    const { session } = this;
    const entries = this.unwritten.slice(0, count);
    if (entries.length === 0 && session === this.storedSession) return;
    await this.db.write(async (tx) => {
      if (session !== this.storedSession) await tx.update(recordingSessions).set(session);
      for (const batch of inBatches(entries)) await tx.insert(rideLog).values(batch.map(rowOf));
    });
    this.storedSession = session;
    this.unwritten.splice(0, entries.length);
  }

  private async writeStages(): Promise<void> {
    const { unwrittenStages, stagesHoldUntilSeq } = this;
    if (unwrittenStages.length === 0 && stagesHoldUntilSeq === Infinity) return;
    await this.db.write(async (tx) => {
      if (stagesHoldUntilSeq < Infinity)
        await tx.delete(rideStages).where(gt(rideStages.endSeq, stagesHoldUntilSeq));
      for (const stage of unwrittenStages) await tx.insert(rideStages).values(stage);
    });
    this.unwrittenStages = [];
    this.stagesHoldUntilSeq = Infinity;
  }
}

type StoredRow = [
  seq: number,
  arrivedAtMs: number | null,
  uptimeMs: number | null,
  isUsable: number,
  sample: string,
];

function rowOf({ seq, arrivedAtMs, uptimeMs, ...sample }: LogEntry): typeof rideLog.$inferInsert {
  return { seq, arrivedAtMs, uptimeMs, isUsable: sample.kind !== 'fix' || isUsable(sample), sample };
}

function entryOf([seq, arrivedAtMs, uptimeMs, , sample]: StoredRow): LogEntry {
  return Object.assign(JSON.parse(sample) as Sample, { seq, arrivedAtMs, uptimeMs });
}
