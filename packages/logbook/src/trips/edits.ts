import { checksumOf } from './checksum.ts';
import { differIn, EDITABLE_FIELDS } from './field-values.ts';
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
  return { fields, media: trip.history?.media ?? {} };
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
  return {
    fields: { ...history.fields, ...Object.fromEntries(edited) },
    media: { ...history.media, ...Object.fromEntries(mediaIds.map((id) => [id, atMs])) },
  };
}

/** `history`, having seen all of `others`. */
export function absorbing(history: History, others: readonly History[]): History {
  const media = { ...history.media };
  for (const [id, atMs] of others.flatMap((other) => Object.entries(other.media)))
    media[id] = Math.max(atMs, media[id] ?? atMs);
  const fields = EDITABLE_FIELDS.map((name): [string, Edit[]] => [
    name,
    others.reduce((edits, other) => joined(edits, other.fields[name]), history.fields[name]),
  ]);
  return { fields: Object.fromEntries(fields), media };
}

/** What a repair's result begins with, so that a later change to an original is told from what it inherited. */
export function historyAfterRepair(originals: readonly WholeTrip[], result: Editable): History {
  const [first, ...others] = originals.map(historyOf);
  const { fields, media } = absorbing(first, others);
  const known = Object.fromEntries(originals.flatMap((trip) => trip.media).map(({ id }) => [id, 0]));
  const atMs = 1 + Math.max(...originals.map(({ updatedAtMs }) => updatedAtMs));
  // A merge's values are its own, so a change to one original is combined with them and replaces nothing.
  for (const name of others.length > 0 ? EDITABLE_FIELDS : [])
    fields[name] = followedBy(fields[name], [atMs, checksumOf(result[name])]);
  return { fields, media: { ...known, ...media } };
}
