import { activityKindOf } from '@bike/core/archive/activity-kind';
import { isTooShortToSave } from '@bike/core/figures/figures';
import { refuseOver } from '@bike/core/formats/file-error';
import { pointAt } from '@bike/core/track/track';
import type { LocalFile } from '../../files/ports.ts';
import { draftFromFile } from '../draft.ts';
import { findDuplicate } from '../duplicates.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import type { PreparedTrip } from '../../trips/prepare.ts';
import type { Entry } from './entry.ts';
import { MAX_ENTRY_BYTES } from './limits.ts';
import type { Remark } from './remarks.ts';
import { missingMediaRemarks, rethrowUnlessEntrysFault } from './task.ts';
import type { TrackTask, Verdict, TaskTools } from './task.ts';

/** Turns a track file into a trip, or says why not. It saves nothing but copies of the media. */
export async function readTrack(
  { entry, listing, isRoute, media }: Pick<TrackTask, 'entry' | 'listing' | 'isRoute' | 'media'>,
  tools: TaskTools,
): Promise<Verdict> {
  const { context, choices, pace } = tools;
  const listedSport = listing?.sport || null;
  const sportRemarks: Remark[] = listedSport ? [{ code: 'listed-sport', sport: listedSport }] : [];
  if (!choices.otherSports && activityKindOf(listedSport, null) === 'other-sport') {
    return { outcome: 'other-sport', remarks: sportRemarks };
  }
  refuseOver(MAX_ENTRY_BYTES, entry.sizeBytes);
  const { file, draft: read } = await draftFromFile(entry.chunks(pace), context, {
    maxBytes: MAX_ENTRY_BYTES,
    labels: { name: listing?.name, notes: listing?.notes, isRoute },
  });
  const kind = activityKindOf(listedSport, file.isIndoor ? 'virtual' : file.sport);
  if (!choices.otherSports && kind === 'other-sport')
    return { outcome: 'other-sport', remarks: sportRemarks };

  const draft = { ...read, bike: kind === 'other-sport' ? null : listing?.gear };
  const duplicate = await findDuplicate(context, draft);
  if (duplicate)
    return { outcome: 'duplicate', title: draft.name, remarks: [{ code: 'same-as', name: duplicate.name }] };

  const prepared = await context.trips.prepare({ ...draft, inTotals: kind === 'ride' }, () => pace(1));
  const { name, pointCount, distanceM } = prepared.trip;
  if (isTooShortToSave(pointCount, distanceM)) return { outcome: 'too-short' };
  const { items, missing } = await takeMedia(media, prepared, tools);
  const remarks = [...(kind === 'ride' ? [] : [{ code: kind }]), ...missingMediaRemarks(missing)];
  return { outcome: 'imported', title: name, remarks, add: { ...prepared, media: items } };
}

/** A photo that is bad never costs its ride. */
async function takeMedia(
  entries: readonly (Entry | null)[],
  { trip, survey }: PreparedTrip,
  { media, unpack }: TaskTools,
): Promise<{ items: MediaItem[]; missing: number }> {
  const target = { ...trip, ride: survey };

  async function place(file: LocalFile): Promise<MediaItem | undefined> {
    const [item] = (await media.importFiles(target, [{ file }])).items;
    if (item) return item;
    // Strava strips the time and place from most photos. Halfway is as good as any point, and is seldom home.
    const position = pointAt(survey.track, survey.track.length >> 1);
    const [halfway] = (await media.importFiles(target, [{ file, fallback: { position } }])).items;
    return halfway && { ...halfway, placedBy: 'interpolated' };
  }

  const items: MediaItem[] = [];
  for (const entry of entries) {
    const item = entry && (await unpack(entry).then(place).catch(rethrowUnlessEntrysFault));
    if (item) items.push(item);
  }
  return { items, missing: entries.length - items.length };
}
