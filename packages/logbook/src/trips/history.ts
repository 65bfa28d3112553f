import { z } from 'zod';

const editSchema = z.tuple([z.number(), z.number()]);

/** What lets two devices' changes to one trip be merged. */
export const historySchema = z.object({
  /** For each editable field the values that it has had, as `[atMs, checksum]`, from the first to the present. */
  fields: z.record(z.string(), z.array(editSchema).min(1)),
  /** When an item was last attached or detached. One that the trip began with has 0, or no entry. */
  media: z.record(z.string(), z.number()),
  /** When a member last joined or left a field that is a set, by the checksum of `[field, member]`. */
  members: z.record(z.string(), z.number()).optional(),
});

export type Edit = z.output<typeof editSchema>;
export type History = z.output<typeof historySchema>;

/** Beyond this the oldest edits but the first are forgotten, which at worst keeps a needless conflicting copy. */
const MOST_EDITS = 20;

export const latest = (edits: readonly Edit[]): Edit => edits[edits.length - 1];
export const isEdited = (edits: readonly Edit[]): boolean => edits.length > 1;
export const hasChanged = (edits: readonly Edit[]): boolean => latest(edits)[1] !== edits[0][1];
const isSame = (a: Edit, b: Edit): boolean => a[0] === b[0] && a[1] === b[1];

/** Whether `edits` already had the present value of `other`. Devices date a first value differently. */
export function hasSeen(edits: readonly Edit[], other: readonly Edit[]): boolean {
  const present = latest(other);
  return edits.some((edit) => (isEdited(other) ? isSame(edit, present) : edit[1] === present[1]));
}

/** `winner`, having seen `loser`. */
export function joined(winner: readonly Edit[], loser: readonly Edit[]): Edit[] {
  if (hasSeen(winner, loser)) return [...winner];
  const unseen = loser.filter((edit) => !winner.some((own) => isSame(own, edit)));
  return followedBy([...winner.slice(0, -1), ...unseen], latest(winner));
}

export function followedBy([first, ...later]: readonly Edit[], edit: Edit): Edit[] {
  return [first, ...later.slice(2 - MOST_EDITS), edit];
}

/** Whether `other` holds a change that `history` lacks. */
export function isBehind(history: History, other: History): boolean {
  return (
    Object.entries(other.fields).some(
      ([name, edits]) => name in history.fields && !hasSeen(history.fields[name], edits),
    ) || Object.entries(other.media).some(([id, atMs]) => atMs > (history.media[id] ?? 0))
  );
}
