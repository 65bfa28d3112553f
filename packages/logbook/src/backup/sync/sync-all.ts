import { parseKey, userPrefix } from '@bike/protocol/keys';
import type { Progress } from '../../pace.ts';
import { isKept } from '../../trips/conditions.ts';
import { trips } from '../../trips/schema.ts';
import { startAttempts } from './attempts.ts';
import { settleDoubles } from './doubles.ts';
import { findLink, hasUnsentChanges, linksOf, updateLink } from './links.ts';
import type { CloudRider } from './links.ts';
import { downloadMedia } from './media-transfer.ts';
import { hold } from './notes.ts';
import { fetchTripObject, obstacleOf, pullTrip } from './pull-trip.ts';
import type { SyncSession } from './session.ts';
import { deleteLooseMedia, looseMediaIds, missingMedia, replaceLostMedia } from './sync-media.ts';
import { syncSettings } from './sync-settings.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';

/** A tombstone is a few dozen bytes, and any trip several hundred. */
const LARGEST_TOMBSTONE_BYTES = 100;

const NOTHING_TAKEN = { fetched: 0, damaged: 0, newer: 0, videosWaiting: 0 };

export interface SyncReport {
  /** Trips that this run added to the device. */
  readonly fetched: number;
  /** Trips in the cloud that wait for the rider to tap Restore. */
  readonly restorable: number;
  readonly restorableMedia: number;
  readonly videosWaiting: number;
  /** Items of backed-up trips whose files the cloud lacks, and this device cannot supply. */
  readonly mediaLeftOut: number;
  readonly damaged: number;
  readonly newer: number;
}

export interface FetchProgress extends Progress {
  readonly of: 'trips' | 'media';
  readonly total: number;
}

export interface SyncOutcome {
  readonly report: SyncReport;
  /** What was passed over, and needs another try. */
  readonly failures: readonly unknown[];
}

/** Takes in whatever differs in the cloud. When nothing does, it costs one listing. */
export async function syncAll(
  session: SyncSession,
  { fetchesNew }: CloudRider,
  onProgress: (progress: FetchProgress) => void,
): Promise<SyncOutcome> {
  const attempts = startAttempts(session);
  const cloud = await listCloud(session);
  // First, so that a ride shared during a long restore already respects the hidden areas.
  await attempts.run(() => syncSettings(session, cloud.settingsEtag));
  const { outdated, cloudOnly, away } = await compare(session, cloud);

  const counts = { ...NOTHING_TAKEN };
  const restorable = [...away, ...(fetchesNew ? [] : cloudOnly)];
  // Ids begin with the time of the ride, so this is newest first.
  const pulledIds = [...outdated, ...(fetchesNew ? cloudOnly : [])].sort().reverse();
  for (const [done, id] of pulledIds.entries()) {
    onProgress({ of: 'trips', done, total: pulledIds.length });
    const outcome = await attempts.run(() => takeIn(session, id));
    if (outcome instanceof UnreadableObject) counts[outcome.reason]++;
    else if (outcome && cloudOnly.has(id)) counts.fetched++;
  }
  await attempts.run(() => settleDoubles(session));
  // A trip that could not be read may name any of the media.
  const knowsEveryTrip = attempts.failures.length + counts.newer + counts.damaged === 0;

  const loose = await looseMediaIds(session);
  const missing = await missingMedia(session, cloud.media);
  // After Cancel, only those that are about to leave the cloud.
  const wanted = fetchesNew === false ? missing.filter(({ id }) => loose.includes(id)) : missing;
  for (const [done, item] of wanted.entries()) {
    onProgress({ of: 'media', done, total: wanted.length });
    if ((await attempts.run(() => downloadMedia(session, item))) === 'wifi') counts.videosWaiting++;
  }
  await attempts.run(() => holdWhatIsMissing(session, cloud.media));

  const mediaLeftOut = await replaceLostMedia(session, attempts, cloud.media);
  if (loose.length > 0 && knowsEveryTrip)
    await attempts.run(() =>
      deleteLooseMedia(session, loose, cloud.media, () => namedBy(session, restorable)),
    );
  const restorableMedia = missing.length - wanted.length;
  return {
    report: { ...counts, restorable: restorable.length, restorableMedia, mediaLeftOut },
    failures: attempts.failures,
  };
}

/** Changes nothing. For a device whose rider has yet to back up or restore. */
export async function countRestorable(session: SyncSession): Promise<SyncReport> {
  const { cloudOnly } = await compare(session, await listCloud(session));
  return { ...NOTHING_TAKEN, restorable: cloudOnly.size, restorableMedia: 0, mediaLeftOut: 0 };
}

interface Differences {
  readonly outdated: string[];
  /** The cloud's trips that this device does not have. */
  readonly cloudOnly: Set<string>;
  /** Those that were deleted on this device only. */
  readonly away: string[];
}

/** Tombstones are always read, to be remembered. */
async function compare({ context: { db }, userId }: SyncSession, cloud: Listing): Promise<Differences> {
  const links = new Map((await linksOf(db.read, userId)).map((link) => [link.tripId, link]));
  const live = new Set(
    (await db.read.select({ id: trips.id }).from(trips).where(isKept)).map(({ id }) => id),
  );
  const gone = [...links.values()].filter(({ tripId, etag }) => etag !== null && !cloud.trips.has(tripId));
  const differences: Differences = {
    outdated: gone.map(({ tripId }) => tripId),
    cloudOnly: new Set(),
    away: [],
  };
  for (const [id, { etag, isTombstone }] of cloud.trips) {
    const { intent = 'none', etag: knownEtag, obstacle } = links.get(id) ?? {};
    const isLeft = !live.has(id) && (intent === 'none' || intent === 'removed');
    const wasUnreadable = obstacle === 'damaged' || obstacle === 'unreadable';
    if (!isTombstone && intent === 'away') differences.away.push(id);
    else if (!isTombstone && isLeft) differences.cloudOnly.add(id);
    else if (etag !== knownEtag || wasUnreadable) differences.outdated.push(id);
  }
  return differences;
}

async function takeIn(session: SyncSession, tripId: string): Promise<'taken' | UnreadableObject> {
  const id = { userId: session.userId, tripId };
  try {
    await pullTrip(session, tripId, async (tx) => {
      const link = await findLink(tx, id);
      const hasWork = link?.intent === 'keep' && (hasUnsentChanges(link) || link.owedMediaIds.length > 0);
      if (hasWork) await session.enqueue(tx, { type: 'trip', ...id });
    });
    return 'taken';
  } catch (error) {
    if (!(error instanceof UnreadableObject)) throw error;
    await session.context.db.write(async (tx) => {
      if ((await findLink(tx, id))?.intent === 'keep')
        await updateLink(tx, id, { obstacle: obstacleOf(error) });
    });
    return error;
  }
}

async function holdWhatIsMissing(session: SyncSession, inCloud: ReadonlySet<string>): Promise<void> {
  const named = (await linksOf(session.context.db.read, session.userId)).flatMap((link) => link.mediaIds);
  const missing = await missingMedia(session, new Set([...inCloud, ...named]));
  await hold(session, missing.map(({ id }) => id).sort());
}

interface Listing {
  readonly trips: Map<string, { etag: string; isTombstone: boolean }>;
  readonly media: Set<string>;
  settingsEtag: string | null;
}

async function listCloud({ store, userId }: SyncSession): Promise<Listing> {
  const listing: Listing = { trips: new Map(), media: new Set(), settingsEtag: null };
  for (const { key, etag, sizeBytes } of await store.list(userPrefix(userId))) {
    const parsed = parseKey(key);
    if (parsed?.kind === 'trip')
      listing.trips.set(parsed.id, { etag, isTombstone: sizeBytes <= LARGEST_TOMBSTONE_BYTES });
    else if (parsed?.kind === 'media') listing.media.add(parsed.id);
    else if (parsed) listing.settingsEtag = etag;
  }
  return listing;
}

async function namedBy(
  session: SyncSession,
  tripIds: readonly string[],
): Promise<(mediaId: string) => boolean> {
  const mediaIds = new Set<string>();
  for (const id of tripIds) {
    try {
      (await fetchTripObject(session, id))?.content.trip?.media.forEach((item) => mediaIds.add(item.id));
    } catch (error) {
      if (error instanceof UnreadableObject) return () => true;
      throw error;
    }
  }
  return (mediaId) => mediaIds.has(mediaId);
}
