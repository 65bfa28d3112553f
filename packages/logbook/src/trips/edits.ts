import { checksumOf } from './checksum.ts';
import { combineFields, differIn, EDITABLE_FIELDS, membersOf } from './field-values.ts';
import type { FieldName, FieldValues } from './field-values.ts';
import { followedBy, joined } from './history.ts';
import type { Edit, History } from './history.ts';
import type { WholeTrip } from './trip.ts';

export type Editable = FieldValues<FieldName<'editable'>>;
export type Versioned = Editable & FieldValues<'history' | 'updatedAtMs'>;

/** With every field. A trip that has not changed has none stored, and neither has one from an earlier release. */
export function historyOf(trip: Versioned): History {
  const fields = { ...trip.history?.fields };
  const firstAtMs = trip.history ? 0 : trip.updatedAtMs;
  for (const name of EDITABLE_FIELDS) fields[name] ??= [[firstAtMs, checksumOf(trip[name])]];
  return { media: {}, ...trip.history, fields };
}

/** `history`, with each field in which `after` differs from `before`, and the items that came or went. */
export function withEdits(
  history: History,
  [before, after]: readonly [Editable, Editable],
  mediaIds: readonly string[],
  atMs: number,
): History {
  const edited = EDITABLE_FIELDS.filter((name) => differIn(name, before, after)).map(
    (name): [string, Edit[]] => [name, followedBy(history.fields[name], [atMs, checksumOf(after[name])])],
  );
  const moved = EDITABLE_FIELDS.flatMap((name) => {
    const [was, is] = [membersOf(name, before) ?? [], membersOf(name, after) ?? []];
    return [...was, ...is]
      .filter((member) => was.includes(member) !== is.includes(member))
      .map((member) => memberKey(name, member));
  });
  const stamped = (keys: readonly string[]) => Object.fromEntries(keys.map((key) => [key, atMs]));
  return {
    fields: { ...history.fields, ...Object.fromEntries(edited) },
    media: { ...history.media, ...stamped(mediaIds) },
    ...latestMembers([history, { members: stamped(moved) }]),
  };
}

const memberKey = (name: FieldName, member: string): string => String(checksumOf([name, member]));

function latestOf(all: readonly Record<string, number>[]): Record<string, number> {
  const stamps: Record<string, number> = {};
  for (const [key, atMs] of all.flatMap((each) => Object.entries(each)))
    stamps[key] = Math.max(atMs, stamps[key] ?? atMs);
  return stamps;
}

export function latestMembers(histories: readonly Pick<History, 'members'>[]): Pick<History, 'members'> {
  const members = latestOf(histories.map((history) => history.members ?? {}));
  return Object.keys(members).length > 0 ? { members } : {};
}

/** For a field that is a set: the members of both versions, but for those that one has removed since. */
export function unitedSet(name: FieldName<'editable'>, versions: readonly Versioned[]): unknown {
  if (!membersOf(name, versions[0])) return undefined;
  const stampOf = ({ history }: Versioned, member: string): number =>
    history?.members?.[memberKey(name, member)] ?? 0;
  const isRemoved = (member: string, holder: Versioned): boolean =>
    versions.some(
      (other) =>
        !membersOf(name, other)?.includes(member) && stampOf(other, member) > stampOf(holder, member),
    );
  const remaining = versions.map((version) => ({
    ...version,
    [name]: membersOf(name, version)?.filter((member) => !isRemoved(member, version)),
  }));
  return combineFields([name], remaining)[name];
}

/** `history`, having seen all of `others`. */
export function absorbing(history: History, others: readonly History[]): History {
  const all = [history, ...others];
  const media = latestOf(all.map((each) => each.media));
  const fields = EDITABLE_FIELDS.map((name): [string, Edit[]] => [
    name,
    others.reduce((edits, other) => joined(edits, other.fields[name]), history.fields[name]),
  ]);
  return { fields: Object.fromEntries(fields), media, ...latestMembers(all) };
}

/** What a repair's result begins with, so that a later change to an original is told from what it inherited. */
export function historyAfterRepair(originals: readonly WholeTrip[], result: Editable): History {
  const [first, ...others] = originals.map(historyOf);
  const { fields, media, ...rest } = absorbing(first, others);
  const known = Object.fromEntries(originals.flatMap((trip) => trip.media).map(({ id }) => [id, 0]));
  const atMs = 1 + Math.max(...originals.map(({ updatedAtMs }) => updatedAtMs));
  // A merge's values are its own, so a change to one original is combined with them and replaces nothing.
  for (const name of others.length > 0 ? EDITABLE_FIELDS : [])
    fields[name] = followedBy(fields[name], [atMs, checksumOf(result[name])]);
  return { ...rest, fields, media: { ...known, ...media } };
}
