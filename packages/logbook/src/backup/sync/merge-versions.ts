import { checksumOf } from '../../trips/checksum.ts';
import { absorbing, historyOf, latestMembers, unitedSet } from '../../trips/edits.ts';
import type { Editable, Versioned } from '../../trips/edits.ts';
import { combineFields, differIn, EDITABLE_FIELDS, mapFields } from '../../trips/field-values.ts';
import type { FieldName, FieldValues } from '../../trips/field-values.ts';
import { followedBy, hasChanged, hasSeen, isBehind, isEdited, joined, latest } from '../../trips/history.ts';
import type { Edit, History } from '../../trips/history.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import type { TripEdit } from '../../trips/trip.ts';
import type { TripChange } from '../../trips/writer.ts';

/** What two copies of a trip can differ in, since a track never changes. */
export type Version = Versioned & FieldValues<'identity'> & { readonly media: readonly MediaItem[] };

export interface Merged {
  /** Turns this device's version into the merged one. */
  readonly change: TripChange;
  /** The merged version holds something that the cloud's lacks. */
  readonly isAhead: boolean;
  /** The values that lost to an edit which was made without knowing them. Null where there are none. */
  readonly losers: Editable | null;
}

/** What the device knew of the cloud. Only a trip without a history needs it. */
export interface Known {
  readonly isInStep: boolean;
  readonly mediaIds: readonly string[];
}

/** Field by field and item by item, the later edit wins. On a tie the cloud does, so that all devices agree. */
export function mergeVersions(ours: Version, theirs: Version, known: Known): Merged {
  const [own, other] = [historyOf(ours), historyOf(theirs)];
  const fields: Record<string, Edit[]> = {};
  const lost: Partial<Record<FieldName, unknown>> = {};
  const values = mapFields(EDITABLE_FIELDS, (name) => {
    const [a, b] = [own.fields[name], other.fields[name]];
    const isOurs = hasSeen(a, b) === hasSeen(b, a) ? latest(a)[0] > latest(b)[0] : hasSeen(a, b);
    const [winner, loser] = isOurs ? [a, b] : [b, a];
    fields[name] = joined(winner, loser);
    const isMerelyOld = !isOurs && !isEdited(a) && known.isInStep;
    const areRivals = differIn(name, ours, theirs) && !hasSeen(winner, loser) && !isMerelyOld;
    const united = areRivals ? unitedSet(name, [ours, theirs]) : undefined;
    if (united !== undefined)
      fields[name] = followedBy(fields[name], [latest(winner)[0] + 1, checksumOf(united)]);
    else if (areRivals && !isFiled(name, isOurs ? theirs : ours)) lost[name] = (isOurs ? theirs : ours)[name];
    return united ?? (isOurs ? ours : theirs)[name];
  });

  const isLater = (a: History, b: History, id: string): boolean => (a.media[id] ?? 0) > (b.media[id] ?? 0);
  // The first release kept no history, and detached an item by leaving it out.
  const wasLeftOut = (id: string): boolean =>
    !theirs.history && theirs.updatedAtMs > ours.updatedAtMs && known.mediaIds.includes(id);
  const attach = onlyIn(theirs, ours).filter(({ id }) => !isLater(own, other, id));
  const detachIds = onlyIn(ours, theirs)
    .map(({ id }) => id)
    .filter((id) => isLater(other, own, id) || wasLeftOut(id));

  const history = { ...absorbing(own, [other]), fields };
  const hasChosenSince = (ours.identity?.chosenAtMs ?? 0) > (theirs.identity?.chosenAtMs ?? 0);
  const identity = hasChosenSince ? ours.identity : (theirs.identity ?? ours.identity);
  const updatedAtMs = Math.max(ours.updatedAtMs, theirs.updatedAtMs);
  const isUntouched = !ours.history && !theirs.history;
  return {
    change: {
      ...values,
      attach,
      detachIds,
      merged: { updatedAtMs, identity, history: isUntouched ? null : history },
    },
    isAhead:
      hasChosenSince ||
      isBehind(other, history) ||
      EDITABLE_FIELDS.some((name) => differIn(name, values, theirs)) ||
      detachIds.length < onlyIn(ours, theirs).length,
    losers: Object.keys(lost).length > 0 ? ({ ...values, ...lost } as Editable) : null,
  };
}

/** What the app gave a commute by itself is no loss to the rider. */
function isFiled(field: FieldName, { name, filing }: Version): boolean {
  return field === 'filing' || (field === 'name' && name === filing?.name);
}

/**
 * Whether `edits` had the present value of `own`, and went on to another. Undoing a merge leaves a later part knowing
 * edits that are newer than its own old value, and that is no going on.
 */
function overwrites(edits: readonly Edit[], own: readonly Edit[]): boolean {
  const [presentAtMs, present] = latest(edits);
  const isNew = own.every(([, checksum]) => checksum !== present);
  return edits.some(([atMs, checksum]) => checksum === latest(own)[1] && (isNew || atMs <= presentAtMs));
}

function onlyIn(one: Version, other: Version): MediaItem[] {
  const ids = new Set(other.media.map(({ id }) => id));
  return one.media.filter(({ id }) => !ids.has(id));
}

/**
 * The changes that give `heirs` the edits of a trip whose place they take, null where one needs none. Rival values
 * are combined as in a merge. `heirOf` gives the index of the heir that an item goes to.
 */
export function bequests(
  from: Version,
  heirs: readonly Version[],
  heirOf: (item: MediaItem) => number,
): (TripChange | null)[] {
  const given = historyOf(from);
  const stampOf = (id: string): number => given.media[id] ?? 0;
  const isKnownTo = (heir: Version, id: string): boolean =>
    heir.media.some((item) => item.id === id) || (heir.history?.media[id] ?? -1) >= stampOf(id);
  const unknown = from.media.filter(({ id }) => !heirs.some((heir) => isKnownTo(heir, id)));

  return heirs.map((heir, index) => {
    const { fields, media } = historyOf(heir);
    const updatedAtMs = Math.max(heir.updatedAtMs, from.updatedAtMs) + 1;
    const unseen = EDITABLE_FIELDS.filter((name) => !hasSeen(fields[name], given.fields[name]));
    const edit: TripEdit = mapFields(unseen, (name) => {
      const [own, other] = [fields[name], given.fields[name]];
      const order = hasChanged(other) && !hasChanged(own) ? [from, heir] : [heir, from];
      const isOverwritten = overwrites(other, own);
      const value = isOverwritten
        ? from[name]
        : (unitedSet(name, order) ?? combineFields([name], order)[name]);
      fields[name] = isOverwritten
        ? joined(other, own)
        : followedBy(joined(own, other), [updatedAtMs, checksumOf(value)]);
      return value;
    });
    const attach = unknown.filter((item) => heirOf(item) === index);
    const detachIds = onlyIn(heir, from)
      .map(({ id }) => id)
      .filter((id) => stampOf(id) > (media[id] ?? 0));
    const moved = [...attach.map(({ id }) => id), ...detachIds];
    if (unseen.length + moved.length === 0) return null;
    const history = {
      ...latestMembers([historyOf(heir), given]),
      fields,
      media: { ...media, ...Object.fromEntries(moved.map((id) => [id, stampOf(id)])) },
    };
    return { ...edit, attach, detachIds, merged: { updatedAtMs, history } };
  });
}
