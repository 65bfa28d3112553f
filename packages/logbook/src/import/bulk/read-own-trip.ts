import { RiderError } from '../../errors.ts';
import { whyUncounted } from '../../overview/counting.ts';
import { findRepeat } from '../duplicates.ts';
import { decodeTripObject } from '../../serialization/trip-object.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import type { WholeTrip } from '../../trips/trip.ts';
import { enrich } from './enrich.ts';
import { readEntry } from './entry.ts';
import { readTrack } from './read-track.ts';
import { missingMediaRemarks, rethrowUnlessEntrysFault } from './task.ts';
import type { OwnTripTask, Verdict, TaskTools } from './task.ts';

/** Brings back a trip of Export everything as it was. One that is in the library already takes only what it lacks. */
export async function readOwnTrip(task: OwnTripTask, tools: TaskTools): Promise<Verdict> {
  const { context, pace, spellBike } = tools;
  const known = await context.trips.find(task.tripId);
  if (known?.deletedBecause === 'repaired')
    return { outcome: 'duplicate', remarks: [{ code: 'repaired-since' }] };
  const record = await readRecord(task, tools);
  if (!record) return known?.deletedAtMs === null ? { outcome: 'duplicate' } : readGpxInstead(task, tools);
  const trip = { ...record, bike: spellBike(record.bike) };
  const withFile = async (item: MediaItem): Promise<MediaItem> => ({
    ...item,
    filePath: await storeMedia(item, task, tools),
  });
  if (known?.deletedAtMs === null) return enrich([known], trip, tools, withFile);

  const repeat = await findRepeat(context, trip, () => pace(1));
  // Two trips that the exported library held side by side both come back.
  const others = repeat?.trips.filter(({ id }) => !task.archive.tripIds.has(id)) ?? [];
  if (repeat?.isWhole && others[0]?.kind === trip.kind) return enrich(others, trip, tools, withFile);
  const counted = trip.kind === 'ride' && others.find((other) => !whyUncounted(other));
  if (known && counted) return { outcome: 'duplicate', remarks: [{ code: 'same-as', name: counted.name }] };
  if (known) return { outcome: 'imported', remarks: [{ code: 'undeleted' }], restoreId: known.id };

  const media: MediaItem[] = [];
  for (const item of trip.media) media.push(await withFile(item));
  const remarks = missingMediaRemarks(media.filter(({ filePath }) => filePath === null).length);
  return {
    outcome: 'imported',
    remarks: counted ? [{ code: 'partly-there', name: counted.name }, ...remarks] : remarks,
    add: await context.trips.prepare({ ...trip, media, inTotals: trip.inTotals && !counted }, () => pace(1)),
  };
}

async function readRecord({ tripId, record }: OwnTripTask, { pace }: TaskTools): Promise<WholeTrip | null> {
  const bytes = record && (await readEntry(record, pace).catch(rethrowUnlessEntrysFault));
  const object = bytes && decodeTripObject(tripId, new TextDecoder().decode(bytes));
  return object instanceof UnreadableObject ? null : (object?.trip ?? null);
}

async function readGpxInstead({ gpx }: OwnTripTask, tools: TaskTools): Promise<Verdict> {
  if (!gpx) throw new RiderError({ code: 'record-and-gpx-missing' });
  const choices = {
    ...tools.choices,
    otherSports: true,
    workouts: true,
    joinOutings: true,
    trustTimes: true,
  };
  const [verdict] = await readTrack(
    { entry: gpx, listing: null, isRoute: false, media: [] },
    { ...tools, choices },
  );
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
