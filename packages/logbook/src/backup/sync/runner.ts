import type { CloudStore } from '../client/cloud-store.ts';
import type { Connection, Network } from '../client/ports.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { problemOf } from '../../errors.ts';
import type { Problem } from '../../problems.ts';
import { updateLink } from './links.ts';
import type { Obstacle } from './links.ts';
import type { AccountStore } from './account-store.ts';
import type { SyncJob, SyncSession } from './session.ts';
import type { FetchProgress, SyncReport } from './sync-all.ts';

export interface SyncNeeds {
  readonly network: Network;
  readonly media: SyncSession['media'];
  readonly openStore: () => Promise<CloudStore>;
}

/** What sync has been doing since the app was launched. */
export interface SyncActivity {
  readonly isOffline: boolean;
  readonly progress: FetchProgress | null;
  readonly report: SyncReport | null;
  /** Why a job failed, until that job succeeds. It is retried by itself. */
  readonly problem: Problem | null;
}

/** Runs the signed-in account's jobs through the outbox, one at a time, whenever there is a connection. */
export interface Runner {
  activity(): SyncActivity;
  enqueue(tx: Transaction, job: SyncJob): Promise<void>;
  /** Resolves when every job has finished, or has to wait. */
  wake(): Promise<void>;
  /** For when the rider asks afresh, and an earlier answer would pass for the new one. */
  forgetReport(): void;
  /** Breaks off the transfer under way, and forgets what was last reported. */
  abort(): void;
}

export function createRunner(
  context: Context,
  accounts: AccountStore,
  { network, media, openStore }: SyncNeeds,
): Runner {
  const { db, changes, outbox, settings } = context;
  const AT_REST = { progress: null, report: null, problem: null };
  let activity: SyncActivity = { ...AT_REST, isOffline: false };
  let running = new AbortController();
  const failures = new Map<string, Problem>();

  function show(change: Partial<SyncActivity>): void {
    if (Object.entries(change).every(([key, value]) => activity[key as keyof SyncActivity] === value)) return;
    activity = { ...activity, ...change };
    changes.announce('cloud');
  }

  function showFailures(): void {
    show({ problem: [...failures.values()].at(0) ?? null });
  }

  async function currentConnection(): Promise<Connection> {
    const connection = await network.connection();
    show({ isOffline: connection === 'offline' });
    return connection;
  }

  const movesVideos = async (): Promise<boolean> =>
    settings.current().videosOnMobileData || (await currentConnection()) === 'unmetered';

  async function hold(job: SyncJob, obstacle: Obstacle): Promise<'done' | 'wait'> {
    if (job.type === 'trip') await db.write((tx) => updateLink(tx, job, { obstacle }));
    // A full quota and an unreadable object need the rider, so they do not retry by themselves.
    return ['quota', 'unreadable', 'damaged'].includes(obstacle) ? 'done' : 'wait';
  }

  async function handle(key: string, job: SyncJob): Promise<'done' | 'wait'> {
    const { signal } = running;
    const connection = await currentConnection();
    const rider = accounts.current();
    if (rider?.userId !== job.userId) return 'wait';
    if (connection === 'offline') return hold(job, 'offline');
    try {
      const { runJob } = await import('./jobs.ts');
      const store = await openStore();
      const session = { context, media, store, userId: rider.userId, movesVideos, enqueue, signal };
      const obstacle = await runJob(job, session, {
        rider,
        updateRider: accounts.update,
        onProgress: (progress) => show({ progress }),
        onReport: (report) => show({ report }),
      });
      failures.delete(key);
      return obstacle ? await hold(job, obstacle) : 'done';
    } catch (error) {
      if (signal.aborted) return 'wait';
      if ((await currentConnection()) === 'offline') return await hold(job, 'offline');
      failures.set(key, problemOf(error));
      if (problemOf(error).code === 'session_ended') await accounts.endSession(rider.userId);
      await hold(job, 'failed');
      throw error;
    } finally {
      showFailures();
      show({ progress: null });
    }
  }

  const queue = outbox.queue<SyncJob>('cloud', handle);

  function enqueue(tx: Transaction, job: SyncJob): Promise<void> {
    return queue.add(tx, `${job.userId}/${job.type === 'trip' ? job.tripId : job.type}`, job);
  }

  return {
    activity: () => activity,
    enqueue,
    async wake() {
      await currentConnection();
      await queue.wake();
    },
    forgetReport: () => show({ report: null }),
    abort() {
      running.abort();
      running = new AbortController();
      failures.clear();
      show(AT_REST);
    },
  };
}
