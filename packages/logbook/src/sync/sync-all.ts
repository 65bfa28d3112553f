import { parseKey, userPrefix } from '@bike/protocol/keys';
import { trips } from '../trips/schema.ts';
import { linksOf } from './links.ts';
import type { CloudRider } from './links.ts';
import { stopIfCancelled } from './session.ts';
import type { SyncSession } from './session.ts';
import { deleteLooseMedia, fetchMissingMedia, looseMediaIds, replaceLostMedia } from './sync-media.ts';
import { fetchTripObject, pullTrip } from './sync-trip.ts';
import { UnreadableObject } from './versioned.ts';

/** A tombstone is a few dozen bytes, and any trip several hundred. */
const LARGEST_TOMBSTONE_BYTES = 100;

export interface SyncReport {
  /** Trips that this run added to the device. */
  readonly fetched: number;
  /** Trips in the cloud that wait for the rider to tap Restore. */
  readonly restorable: number;
  readonly videosWaiting: number;
  readonly damaged: number;
  readonly newer: number;
}

export interface FetchProgress {
  readonly of: 'trips' | 'media';
  readonly done: number;
  readonly total: number;
}

export interface SyncOutcome {
  readonly report: SyncReport;
  /** Trips whose object was read. This device may now have a winning version to send. */
  readonly pulledIds: readonly string[];
  readonly settingsEtag: string | null;
}

/** Takes in whatever differs in the cloud. When nothing does, it costs one listing. */
export async function syncAll(
  session: SyncSession,
  rider: CloudRider,
  onProgress: (progress: FetchProgress) => void,
): Promise<SyncOutcome> {
  const { db } = session.context;
  const loose = await looseMediaIds(session);
  const cloud = await listCloud(session);
  const etags = new Map((await linksOf(db.read, session.userId)).map((link) => [link.tripId, link.etag]));
  const onDevice = new Set((await db.read.select({ id: trips.id }).from(trips)).map(({ id }) => id));

  const isStranger = (id: string): boolean => !onDevice.has(id) && !etags.has(id);
  const changed = [...cloud.trips]
    .filter(([id, { etag, isTombstone }]) => etag !== etags.get(id) && !(isTombstone && isStranger(id)))
    .map(([id]) => id);
  const vanished = [...etags].filter(([id, etag]) => etag !== null && !cloud.trips.has(id)).map(([id]) => id);
  const restorable = rider.fetchesNew ? [] : changed.filter(isStranger);
  // Ids begin with the time of the ride, so this is newest first.
  const pulledIds = [...changed.filter((id) => rider.fetchesNew || !isStranger(id)), ...vanished]
    .sort()
    .reverse();

  const counts = { fetched: 0, damaged: 0, newer: 0 };
  for (const [done, id] of pulledIds.entries()) {
    stopIfCancelled(session);
    onProgress({ of: 'trips', done, total: pulledIds.length });
    try {
      await pullTrip(session, id);
      if (isStranger(id)) counts.fetched++;
    } catch (error) {
      if (!(error instanceof UnreadableObject)) throw error;
      counts[error.reason]++;
    }
  }

  const videosWaiting = await fetchMissingMedia(session, cloud.media, (done, total) =>
    onProgress({ of: 'media', done, total }),
  );
  await replaceLostMedia(session, cloud.media);
  if (loose.length > 0)
    await deleteLooseMedia(session, loose, cloud.media, await mediaNamedBy(session, restorable));
  return {
    report: { ...counts, restorable: restorable.length, videosWaiting },
    pulledIds,
    settingsEtag: cloud.settingsEtag,
  };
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

async function mediaNamedBy(session: SyncSession, tripIds: readonly string[]): Promise<string[]> {
  const mediaIds: string[] = [];
  for (const id of tripIds) {
    const content = (await fetchTripObject(session, id))?.content;
    if (content && !(content instanceof UnreadableObject))
      mediaIds.push(...(content.trip?.media.map((item) => item.id) ?? []));
  }
  return mediaIds;
}
