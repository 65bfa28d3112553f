import { combineFields, differIn, EDITABLE_FIELDS, mapFields } from '../trips/field-values.ts';
import { fitName, fitNotes } from '../trips/labels.ts';
import type { MediaItem } from '../trips/media-item.ts';
import type { Trip, TripEdit } from '../trips/trip.ts';
import type { TripChange } from '../trips/writer.ts';
import { labelsAfterRepair } from './labels.ts';
import type { Labels } from './labels.ts';

export interface TripWithMedia extends Trip {
  readonly media: readonly MediaItem[];
}

export interface Undoing {
  readonly originals: readonly TripWithMedia[];
  readonly results: readonly TripWithMedia[];
  /** What the repair gave to its results. */
  readonly mediaIds: readonly string[];
  /** The index of the original during which an item was taken. */
  readonly ownerOf: (item: MediaItem) => number;
}

/** What the rider has changed on a repair's results, as a change to each original. Null where there is none. */
export function changesSinceRepair({
  originals,
  results,
  mediaIds,
  ownerOf,
}: Undoing): (TripChange | null)[] {
  const edits = labelEdits(originals, results);
  const media = results.flatMap((trip) => trip.media);
  const known = originals.flatMap((trip) => trip.media);
  const added = media.filter((item) => !known.some((other) => isSame(item, other)));
  const isRemoved = (item: MediaItem): boolean =>
    mediaIds.includes(item.id) && !media.some((other) => isSame(item, other));
  const owners = added.map(ownerOf);

  return originals.map((original, i) => {
    const attach = added.filter((_, index) => owners[index] === i);
    const detachIds = original.media.filter(isRemoved).map(({ id }) => id);
    const isEdited = EDITABLE_FIELDS.some(
      (name) => edits[i][name] !== undefined && differIn(name, { ...original, ...edits[i] }, original),
    );
    return isEdited || attach.length + detachIds.length > 0 ? { ...edits[i], attach, detachIds } : null;
  });
}

/** An asset gets a new id each time that it is attached. */
function isSame(a: MediaItem, b: MediaItem): boolean {
  return a.id === b.id || (a.assetId !== null && a.assetId === b.assetId);
}

function labelEdits(originals: readonly Labels[], results: readonly Labels[]): TripEdit[] {
  const given = labelsAfterRepair(originals, results.length);
  const changed = (label: keyof Labels): Labels[] =>
    results.filter((trip, i) => differIn(label, trip, given[i]));
  const combined: TripEdit = mapFields(EDITABLE_FIELDS, (label) =>
    changed(label).length > 0 ? combineFields([label], changed(label))[label] : undefined,
  );
  const names = [...new Set(changed('name').map(({ name }) => name))];
  const notes = changed('notes').length > 0 ? sharedOut(linesOfAll(results), originals) : [];
  return originals.map((_, i) => ({
    ...combined,
    name: i === 0 && names.length > 0 ? fitName(names.join(' / ')) : undefined,
    notes: notes.at(i),
    inTotals: changed('inTotals').length > 0 ? results.some((trip) => trip.inTotals) : undefined,
  }));
}

/** The parts of a split begin with the same notes, which are kept once. */
function linesOfAll([first, ...others]: readonly Labels[]): string {
  const seen = new Set(first.notes.split('\n').filter(Boolean));
  const additions = others.map(({ notes }) =>
    notes
      .split('\n')
      .filter((line) => !seen.has(line))
      .join('\n')
      .trim(),
  );
  return fitNotes([first.notes, ...additions].filter(Boolean).join('\n\n'));
}

/** The later parts of a merge keep their own notes, and the first gets all the rest. */
function sharedOut(notes: string, [first, ...later]: readonly Labels[]): string[] {
  if (later.length === 0) return [notes];
  let rest = `\n${notes}\n`;
  for (const own of later.map((trip) => trip.notes)) {
    if (own && own !== first.notes) rest = rest.replace(`\n${own}\n`, '\n');
  }
  return [rest.replace(/\n{3,}/g, '\n\n').trim()];
}
