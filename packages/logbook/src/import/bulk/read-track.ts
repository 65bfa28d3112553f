import { isListedAsOtherSport } from '@bike/core/archive/activity-kind';
import { refuseOver } from '@bike/core/formats/file-error';
import type { RouteFile } from '@bike/core/formats/route-file';
import { timeSpanOf } from '@bike/core/repair/edits';
import { pointAt } from '@bike/core/track/track';
import type { LocalFile } from '../../files/ports.ts';
import type { PlacementTarget } from '../../media/place-files.ts';
import { whyUncounted } from '../../overview/counting.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import { isTooShortToKeep } from '../../trips/too-short.ts';
import { draftOf, judgeFile, outingDraftsOf, ownNameOf, readFile } from '../draft.ts';
import type { ImportedDraft, Judgement, Nature } from '../draft.ts';
import { findRepeat } from '../duplicates.ts';
import { enrich } from './enrich.ts';
import type { Entry } from './entry.ts';
import { MAX_ENTRY_BYTES } from './limits.ts';
import type { Remark } from './remarks.ts';
import { missingMediaRemarks, rethrowUnlessEntrysFault } from './task.ts';
import type { TaskTools, TrackTask, Verdict } from './task.ts';

type Listed = Pick<TrackTask, 'entry' | 'listing' | 'isRoute' | 'media'>;

/** Turns a track file into a trip for each outing, or says why not. It saves nothing but copies of the media. */
export async function readTrack(task: Listed, tools: TaskTools): Promise<Verdict[]> {
  const { entry, listing, isRoute } = task;
  const { context, choices, pace } = tools;
  const listedSport = listing?.sport || null;
  const otherSport: Verdict = {
    outcome: 'other-sport',
    remarks: listedSport ? [{ code: 'listed-sport', sport: listedSport }] : [],
  };
  if (!choices.otherSports && isListedAsOtherSport(listedSport)) return [otherSport];
  refuseOver(MAX_ENTRY_BYTES, entry.sizeBytes);
  const { rescue, workouts: workout } = choices;
  const file = await readFile(entry.chunks(pace), {
    maxBytes: MAX_ENTRY_BYTES,
    zlib: context.zlib,
    pace,
    rescue,
    workout,
  });

  const judgement = judgeFile(file, context.clock.nowMs(), listedSport);
  // What Strava lists as an activity was ridden, and is one trip.
  const isRidden = judgement.hasMadeUpTimes && (listing !== null || choices.trustTimes);
  const kind = isRoute ? 'route' : isRidden ? 'ride' : judgement.nature.kind;
  const nature: Nature = { ...judgement.nature, kind, ...(isRoute && { sport: 'cycling' }) };
  if (!choices.otherSports && nature.sport !== 'cycling') return [otherSport];

  const labelled = {
    ...file,
    name: listing?.name || file.name,
    description: listing?.notes || file.description,
  };
  const paceAtEnd = (): Promise<void> | void => pace(1);
  const drafts =
    listing || choices.joinOutings
      ? [await draftOf(labelled, nature, context, paceAtEnd)]
      : await outingDraftsOf(labelled, nature, context, paceAtEnd);
  const verdicts: Verdict[] = [];
  for (const draft of drafts) verdicts.push(await judgeDraft(draft, { file, ...judgement }, task, tools));
  return verdicts;
}

async function judgeDraft(
  draft: ImportedDraft,
  { file, isSportUnclear, hasMadeUpTimes }: Judgement & { file: RouteFile },
  { listing, media }: Listed,
  tools: TaskTools,
): Promise<Verdict> {
  const { context, pace, spellBike } = tools;
  const title = draft.name;
  // It may be a sport on foot, and its gear a pair of shoes.
  const isInDoubt = isSportUnclear && draft.kind === 'ride';
  const gear = draft.sport === 'cycling' ? spellBike(listing?.gear ?? null) : null;
  const bike = isInDoubt ? null : gear;

  const repeat = await findRepeat(context, draft, () => pace(1));
  // A planned route says nothing of the ride that followed it.
  const forms = repeat?.trips.filter(({ kind }) => kind === draft.kind) ?? [];
  if (repeat?.isWhole) {
    if (!listing || forms.length === 0)
      return { outcome: 'duplicate', title, remarks: [{ code: 'same-as', name: repeat.trips[0].name }] };
    const [startedAtMs] = timeSpanOf(draft.ride.track);
    const { items } = await takeMedia(media, { ...forms[0], startedAtMs, ride: draft.ride }, tools);
    const brought = { ...listing, bike, media: items, fileName: ownNameOf(file) };
    return { ...(await enrich(forms, brought, tools)), title };
  }

  const counted = forms.find((trip) => !whyUncounted(trip));
  const inTotals = !isInDoubt && !counted;
  const prepared = await context.trips.prepare({ ...draft, bike, inTotals }, () => pace(1));
  if (isTooShortToKeep(draft, prepared.trip)) return { outcome: 'too-short' };
  const { items, missing } = await takeMedia(media, { ...prepared.trip, ride: prepared.survey }, tools);
  const uncounted = whyUncounted(prepared.trip);
  const remarks: (Remark | false | null | undefined)[] = [
    isInDoubt && { code: 'sport-unclear', sport: listing?.sport ?? '', gear },
    counted && { code: 'partly-there', name: counted.name },
    uncounted === 'sport' && { code: 'other-sport' },
    uncounted === 'drive' && { code: 'drive' },
    uncounted === 'route' && hasMadeUpTimes && { code: 'made-up-times' },
    !uncounted && draft.isIndoor && { code: 'indoor-ride' },
    file.damage && { code: `damage-${file.damage}` },
    ...missingMediaRemarks(missing),
  ];
  return {
    outcome: 'imported',
    title,
    remarks: remarks.filter((remark) => typeof remark === 'object' && remark !== null),
    add: { ...prepared, media: items },
  };
}

/** A photo that is bad never costs its ride. */
async function takeMedia(
  entries: readonly (Entry | null)[],
  target: PlacementTarget,
  { media, unpack }: TaskTools,
): Promise<{ items: MediaItem[]; missing: number }> {
  const { track } = target.ride;

  async function place(file: LocalFile): Promise<MediaItem | undefined> {
    const [item] = (await media.importFiles(target, [{ file }])).items;
    if (item) return item;
    // Strava strips the time and place from most photos. Halfway is as good as any point, and is seldom home.
    const position = pointAt(track, track.length >> 1);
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
