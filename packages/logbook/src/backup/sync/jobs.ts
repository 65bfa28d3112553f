import { eq } from 'drizzle-orm';
import { failedWith } from '../client/cloud-store.ts';
import type { Transaction } from '../../db/database.ts';
import { findLink, updateLink } from './links.ts';
import type { CloudRider, Obstacle } from './links.ts';
import { giveUpDamaged, obstacleOf } from './pull-trip.ts';
import { restoreOriginals } from './restore-originals.ts';
import { cloudAccounts } from './schema.ts';
import { throwIfCancelled } from '../../pace.ts';
import type { SyncJob, SyncSession } from './session.ts';
import { countRestorable, syncAll } from './sync-all.ts';
import type { FetchProgress, SyncReport } from './sync-all.ts';
import { looseMediaIds } from './sync-media.ts';
import { syncSettings } from './sync-settings.ts';
import { pushTrip } from './push-trip.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';

/** What a job may ask of the sync that runs it. */
export interface JobHost {
  readonly rider: CloudRider;
  updateRider(tx: Transaction, change: Partial<CloudRider>): Promise<void>;
  onProgress(progress: FetchProgress): void;
  onReport(report: SyncReport): void;
}

/** Gives what holds a trip back. Throws what a later try may cure. */
export async function runJob(job: SyncJob, session: SyncSession, host: JobHost): Promise<Obstacle | null> {
  if (job.type === 'trip') return sendTrip(job, session);
  if (job.type === 'originals')
    return host.rider.fetchesNew ? restoreOriginals(session, host.onProgress) : null;
  if (job.type === 'settings') await syncSettings(session);
  else if (host.rider.isInUse) await fetchChanges(session, host);
  else host.onReport(await countRestorable(session));
  return null;
}

async function sendTrip(job: SyncJob & { type: 'trip' }, session: SyncSession): Promise<Obstacle | null> {
  const { context, userId } = session;
  const id = { userId, tripId: job.tripId };
  const link = await findLink(context.db.read, id);
  if (link?.obstacle) await context.db.write((tx) => updateLink(tx, id, { obstacle: null }));
  if (job.replacesDamaged) await giveUpDamaged(session, id);
  const obstacle = await pushTrip(session, id.tripId).catch((error: unknown) => {
    if (failedWith(error, 'quota_full', 'too_large')) return 'quota';
    if (error instanceof UnreadableObject) return obstacleOf(error);
    throw error;
  });
  const hasLooseMedia = (await looseMediaIds(session)).length > 0;
  if (hasLooseMedia) await context.db.write((tx) => session.enqueue(tx, { type: 'all', userId }));
  return obstacle;
}

async function fetchChanges(session: SyncSession, host: JobHost): Promise<void> {
  const { context, userId } = session;
  const { report, failures } = await syncAll(session, host.rider, host.onProgress);
  await context.db.write(async (tx) => {
    const rider = await tx.select().from(cloudAccounts).where(eq(cloudAccounts.userId, userId)).get();
    throwIfCancelled(session);
    // With nothing left to ask about, later trips from other devices arrive by themselves.
    if (report.restorable === 0 && rider?.fetchesNew === null)
      await host.updateRider(tx, { fetchesNew: true });
  });
  host.onReport(report);
  if (failures.length > 0) throw failures[0];
}
