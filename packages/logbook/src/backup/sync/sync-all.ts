import { parseKey, userPrefix } from '@bike/protocol/keys';
import type { Progress } from '../../pace.ts';
import { trips } from '../../trips/schema.ts';
import { startAttempts } from './attempts.ts';
import { findLink, hasUnsentChanges, linksOf } from './links.ts';
import type { CloudRider } from './links.ts';
import { downloadMedia } from './media-transfer.ts';
import type { SyncSession } from './session.ts';
import { deleteLooseMedia, looseMediaIds, missingMedia, replaceLostMedia } from './sync-media.ts';
import { syncSettings } from './sync-settings.ts';
import { fetchTripObject, pullTrip } from './sync-trip.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';

/** A tombstone is a few dozen bytes, and any trip several hundred. */
const LARGEST_TOMBSTONE_BYTES = 100;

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
  const loose = await looseMediaIds(session);
  const cloud = await listCloud(session);
  // First, so that a ride shared during a long restore already respects the hidden areas.
  await attempts.run(() => syncSettings(session, cloud.settingsEtag));
  const { outdated, cloudOnly } = await compare(session, cloud);

  const counts = { fetched: 0, damaged: 0, newer: 0, videosWaiting: 0 };
  const restorable = fetchesNew ? [] : [...cloudOnly];
  // Ids begin with the time of the ride, so this is newest first.
  const pulledIds = [...outdated, ...(fetchesNew ? cloudOnly : [])].sort().reverse();
  for (const [done, id] of pulledIds.entries()) {
    onProgress({ of: 'trips', done, total: pulledIds.length });
    const outcome = await attempts.run(() => takeIn(session, id));
    if (outcome instanceof UnreadableObject) counts[outcome.reason]++;
    else if (outcome && cloudOnly.has(id)) counts.fetched++;
  }
  // A trip that could not be read may name any of the media.
  const knowsEveryTrip = attempts.failures.length === 0 && counts.newer === 0;

  const missing = await missingMedia(session, cloud.media);
  // After Cancel, only those that are about to leave the cloud.
  const wanted = fetchesNew === false ? missing.filter(({ id }) => loose.includes(id)) : missing;
  for (const [done, item] of wanted.entries()) {
    onProgress({ of: 'media', done, total: wanted.length });
    if ((await attempts.run(() => downloadMedia(session, item))) === 'wifi') counts.videosWaiting++;
  }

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

/** `cloudOnly` are the cloud's trips that this device has never had. Tombstones are always read, to be remembered. */
async function compare(
  { context: { db }, userId }: SyncSession,
  cloud: Listing,
): Promise<{ outdated: string[]; cloudOnly: Set<string> }> {
  const etags = new Map((await linksOf(db.read, userId)).map((link) => [link.tripId, link.etag]));
  const onDevice = new Set((await db.read.select({ id: trips.id }).from(trips)).map(({ id }) => id));
  const outdated = [...etags].filter(([id, etag]) => etag !== null && !cloud.trips.has(id)).map(([id]) => id);
  const cloudOnly = new Set<string>();
  for (const [id, { etag, isTombstone }] of cloud.trips) {
    if (!isTombstone && !onDevice.has(id) && !etags.has(id)) cloudOnly.add(id);
    else if (etag !== etags.get(id)) outdated.push(id);
  }
  return { outdated, cloudOnly };
}

async function takeIn(session: SyncSession, tripId: string): Promise<'taken' | UnreadableObject> {
  const id = { userId: session.userId, tripId };
  try {
    await pullTrip(session, tripId, async (tx) => {
      const link = await findLink(tx, id);
      const hasWon = link?.intent === 'keep' && hasUnsentChanges(link);
      if (hasWon) await session.enqueue(tx, { type: 'trip', ...id });
    });
    return 'taken';
  } catch (error) {
    if (error instanceof UnreadableObject) return error;
    throw error;
  }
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
    const content = (await fetchTripObject(session, id))?.content;
    if (!(content instanceof UnreadableObject)) content?.trip?.media.forEach((item) => mediaIds.add(item.id));
    else if (content.reason === 'newer') return () => true;
  }
  return (mediaId) => mediaIds.has(mediaId);
}
