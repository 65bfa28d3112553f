import { RiderError } from '../../errors.ts';
import { findDuplicate } from '../duplicates.ts';
import { decodeTripObject } from '../../serialization/trip-object.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import type { WholeTrip } from '../../trips/trip.ts';
import { readEntry } from './entry.ts';
import { readTrack } from './read-track.ts';
import { missingMediaRemarks, rethrowUnlessEntrysFault } from './task.ts';
import type { OwnTripTask, Verdict, TaskTools } from './task.ts';

/** Brings back a trip of Export everything as it was. A trip that is in the library already stays as it is. */
export async function readOwnTrip(task: OwnTripTask, tools: TaskTools): Promise<Verdict> {
  const { context, pace } = tools;
  const known = await context.trips.find(task.tripId);
  if (known?.deletedAtMs === null) return { outcome: 'duplicate' };
  if (known?.deletedBecause === 'repaired')
    return { outcome: 'duplicate', remarks: [{ code: 'repaired-since' }] };
  const trip = await readRecord(task, tools);
  if (!trip) return readGpxInstead(task, tools);

  const duplicate = await findDuplicate(context, trip);
  // Two trips that the exported library held side by side both come back.
  if (duplicate && !task.archive.tripIds.has(duplicate.id)) {
    return { outcome: 'duplicate', remarks: [{ code: 'same-as', name: duplicate.name }] };
  }
  if (known) return { outcome: 'imported', remarks: [{ code: 'undeleted' }], restoreId: known.id };

  const media: MediaItem[] = [];
  for (const item of trip.media) media.push({ ...item, filePath: await storeMedia(item, task, tools) });
  const remarks = missingMediaRemarks(media.filter(({ filePath }) => filePath === null).length);
  return {
    outcome: 'imported',
    remarks,
    add: await context.trips.prepare({ ...trip, media }, () => pace(1)),
  };
}

async function readRecord({ tripId, record }: OwnTripTask, { pace }: TaskTools): Promise<WholeTrip | null> {
  const bytes = record && (await readEntry(record, pace).catch(rethrowUnlessEntrysFault));
  const object = bytes && decodeTripObject(tripId, new TextDecoder().decode(bytes));
  return object instanceof UnreadableObject ? null : (object?.trip ?? null);
}

async function readGpxInstead({ gpx }: OwnTripTask, tools: TaskTools): Promise<Verdict> {
  if (!gpx) throw new RiderError({ code: 'record-and-gpx-missing' });
  const verdict = await readTrack({ entry: gpx, listing: null, isRoute: false, media: [] }, tools);
  return verdict.add ? { ...verdict, remarks: [{ code: 'from-gpx-alone' }] } : verdict;
}

/** A pin whose file is missing stays on the map, shown as unavailable. */
async function storeMedia(
  item: MediaItem,
  { archive }: OwnTripTask,
  { media, unpack }: TaskTools,
): Promise<string | null> {
  const entry = archive.media.get(item.id);
  if (!entry) return null;
  return unpack(entry)
    .then((file) => media.storeFile(item, file))
    .catch(rethrowUnlessEntrysFault);
}
