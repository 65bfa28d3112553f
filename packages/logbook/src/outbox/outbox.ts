import { and, asc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Clock } from '../clock.ts';
import type { Database, Transaction } from '../db/database.ts';
import { outboxJobs } from './schema.ts';

const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 15 * 60_000;
const AT_ONCE = 0;

/**
 * Does one job, and must be safe to run twice. 'wait' keeps the job until its queue is woken or the app is next
 * launched. Throwing retries it with backoff.
 */
export type JobHandler<Payload> = (key: string, payload: Payload) => Promise<'done' | 'wait'>;

/** Jobs of one kind. They run one at a time, and never hold up another kind. */
export interface Queue<Payload> {
  /** Queues a job in the transaction of its cause. It replaces a waiting job with the same key. */
  add(tx: Transaction, key: string, payload: Payload): Promise<void>;
  /** Tries every waiting job now, and resolves when none is due. */
  wake(): Promise<void>;
}

/** Work outside the database, such as health samples and uploads, that must survive a kill. */
export interface Outbox {
  queue<Payload = void>(kind: string, handle: JobHandler<Payload>): Queue<Payload>;
  wakeAll(): Promise<void>;
  /** Resolves when no job is running or due. */
  idle(): Promise<void>;
  stop(): Promise<void>;
}

export function createOutbox(db: Database, clock: Clock): Outbox {
  const wakers = new Map<string, () => Promise<void>>();
  const runs = new Set<Promise<void>>();
  const timers = new Map<string, () => void>();
  let isStopped = false;

  function queue<Payload>(kind: string, handle: JobHandler<Payload>): Queue<Payload> {
    const ofKind = eq(outboxJobs.kind, kind);
    let lastRun = Promise.resolve();
    let isRunPending = false;
    let wasWoken = false;

    async function attempt(job: typeof outboxJobs.$inferSelect): Promise<void> {
      const unchanged = and(ofKind, eq(outboxJobs.key, job.key), eq(outboxJobs.revision, job.revision));
      wasWoken = false;
      const outcome = await handle(job.key, job.payload as Payload).catch(() => 'failed' as const);
      // What it was waiting for may have come while it ran.
      if (outcome !== 'done' && wasWoken) return;
      const retry = {
        failures: job.failures + 1,
        dueAtMs: clock.nowMs() + Math.min(FIRST_RETRY_MS * 2 ** job.failures, LONGEST_RETRY_MS),
      };
      await db.write(async (tx) => {
        if (outcome === 'done') await tx.delete(outboxJobs).where(unchanged);
        else
          await tx
            .update(outboxJobs)
            .set(outcome === 'wait' ? { dueAtMs: null } : retry)
            .where(unchanged);
      });
    }

    async function drain(): Promise<void> {
      while (!isStopped) {
        const job = await db.read
          .select()
          .from(outboxJobs)
          .where(and(ofKind, isNotNull(outboxJobs.dueAtMs)))
          .orderBy(asc(outboxJobs.dueAtMs), sql`rowid`)
          .limit(1)
          .get();
        if (!job) return;
        const waitMs = Number(job.dueAtMs) - clock.nowMs();
        // A wait beyond the longest backoff means that the clock was set back.
        if (waitMs > 0 && waitMs <= LONGEST_RETRY_MS) return runAfter(waitMs);
        await attempt(job);
      }
    }

    function runAfter(delayMs: number): void {
      timers.get(kind)?.();
      if (!isStopped)
        timers.set(
          kind,
          clock.after(delayMs, () => void run()),
        );
    }

    function run(): Promise<void> {
      if (isRunPending) return lastRun;
      isRunPending = true;
      const thisRun: Promise<void> = lastRun
        .then(() => {
          isRunPending = false;
          return drain();
        })
        // The database itself failed, as on a full disk. The jobs are still in it.
        .catch(() => runAfter(FIRST_RETRY_MS))
        .finally(() => runs.delete(thisRun));
      runs.add(thisRun);
      return (lastRun = thisRun);
    }

    async function wake(): Promise<void> {
      wasWoken = true;
      await db.write((tx) => tx.update(outboxJobs).set({ dueAtMs: AT_ONCE }).where(ofKind));
      await run();
    }

    wakers.set(kind, wake);
    return {
      wake,
      async add(tx, key, payload) {
        const fresh = { payload: payload ?? null, failures: 0, dueAtMs: AT_ONCE };
        await tx
          .insert(outboxJobs)
          .values({ kind, key, ...fresh })
          .onConflictDoUpdate({
            target: [outboxJobs.kind, outboxJobs.key],
            set: { ...fresh, revision: sql`${outboxJobs.revision} + 1` },
          });
        tx.afterCommit(() => void run());
      },
    };
  }

  async function idle(): Promise<void> {
    while (runs.size > 0) await Promise.all(runs);
  }

  return {
    queue,
    idle,
    async wakeAll() {
      // Most launches have no job, and the rider's first taps would wait behind a transaction for each kind.
      const waiting = await db.read.selectDistinct({ kind: outboxJobs.kind }).from(outboxJobs);
      await Promise.all(waiting.map(async ({ kind }) => wakers.get(kind)?.()));
    },
    async stop() {
      isStopped = true;
      timers.forEach((cancel) => cancel());
      await idle();
    },
  };
}
