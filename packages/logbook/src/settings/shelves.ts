import type { z } from 'zod';
import type { Transaction } from '../db/database.ts';
import { SHELF_KEY_PREFIX } from './entries.ts';
import type { Settings } from './settings.ts';

/**
 * Things of one kind that the rider makes, such as goals or tours. Each is a settings entry of its own, so it is
 * backed up and archived, and of two devices' changes to one item the later wins. Changes announce `settings`.
 */
export interface Shelf<Item extends { readonly id: string }> {
  /** By id. The same array until the shelf changes. */
  list(): readonly Item[];
  find(id: string): Item | undefined;
  /** Adds or replaces. Within `tx` if one is given, and then `list` shows it after the commit. */
  put(items: readonly Item[], tx?: Transaction): Promise<void>;
  remove(ids: readonly string[], tx?: Transaction): Promise<void>;
}

/** Items that `schema` does not understand, such as a later release's, are kept but not shown. */
export function openShelf<Item extends { readonly id: string }>(
  settings: Pick<Settings, 'current' | 'entries' | 'write'>,
  name: string,
  schema: z.ZodType<Item>,
): Shelf<Item> {
  const prefix = `${SHELF_KEY_PREFIX}${name}/`;
  let seen: { settings: unknown; values: readonly unknown[]; items: readonly Item[] } | null = null;

  function list(): readonly Item[] {
    if (seen?.settings === settings.current()) return seen.items;
    const values = settings.entries().flatMap(({ key, value }) => (key.startsWith(prefix) ? [value] : []));
    const before = seen;
    const isSame = before?.values.length === values.length && before.values.every((v, i) => v === values[i]);
    seen = { settings: settings.current(), values, items: isSame ? before.items : parse(values) };
    return seen.items;
  }

  const parse = (values: readonly unknown[]): Item[] =>
    values.flatMap((value) => schema.safeParse(value).data ?? []).sort((a, b) => (a.id < b.id ? -1 : 1));

  return {
    list,
    find: (id) => list().find((item) => item.id === id),
    put: async (items, tx) =>
      settings.write(
        items.map((item) => [prefix + item.id, schema.parse(item)]),
        tx,
      ),
    // Null stays behind, so that a device that still has the item does not bring it back.
    remove: (ids, tx) =>
      settings.write(
        ids.map((id) => [prefix + id, null]),
        tx,
      ),
  };
}
