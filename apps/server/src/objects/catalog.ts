import type { ListQuery, ListReply, ObjectInfo } from '@bike/protocol/objects';
import type { Queries } from '../db/database.ts';
import type { Tables } from '../db/schema.ts';

export type Entry = Pick<Tables['objects'], 'blob_id' | 'size_bytes'>;
export type Usage = Pick<Tables['users'], 'used_bytes' | 'object_count'>;

/** Each write makes a new blob, so its id serves as the ETag. */
export const etagOf = (entry: Entry): string => `"${entry.blob_id}"`;

export const infoOf = (key: string, entry: Entry): ObjectInfo => ({
  key,
  etag: etagOf(entry),
  sizeBytes: entry.size_bytes,
});

export const findEntry = (db: Queries, key: string): Promise<Entry | undefined> =>
  db.selectFrom('objects').select(['blob_id', 'size_bytes']).where('key', '=', key).executeTakeFirst();

export const findUsage = (db: Queries, userId: string): Promise<Usage | undefined> =>
  db.selectFrom('users').select(['used_bytes', 'object_count']).where('id', '=', userId).executeTakeFirst();

/** Makes a user's writes take turns across all instances. Undefined once the account is deleted. */
export const lockUsage = (tx: Queries, userId: string): Promise<Usage | undefined> =>
  tx
    .updateTable('users')
    .set((eb) => ({ used_bytes: eb.ref('used_bytes') }))
    .where('id', '=', userId)
    .returning(['used_bytes', 'object_count'])
    .executeTakeFirst();

/** Changes what a key holds, either side being undefined for nothing, and keeps the usage in step. */
export async function replaceEntry(
  tx: Queries,
  { userId, key }: { userId: string; key: string },
  usage: Usage,
  before: Entry | undefined,
  after: Entry | undefined,
): Promise<void> {
  if (!after) await tx.deleteFrom('objects').where('key', '=', key).execute();
  else if (before) await tx.updateTable('objects').set(after).where('key', '=', key).execute();
  else
    await tx
      .insertInto('objects')
      .values({ key, user_id: userId, ...after })
      .execute();

  await tx
    .updateTable('users')
    .set({
      used_bytes: usage.used_bytes - (before?.size_bytes ?? 0) + (after?.size_bytes ?? 0),
      object_count: usage.object_count - (before ? 1 : 0) + (after ? 1 : 0),
    })
    .where('id', '=', userId)
    .execute();
}

export async function listEntries(
  db: Queries,
  { prefix, cursor = '', limit }: ListQuery,
): Promise<ListReply> {
  const rows = await db
    .selectFrom('objects')
    .select(['key', 'blob_id', 'size_bytes'])
    .where((eb) => (cursor < prefix ? eb('key', '>=', prefix) : eb('key', '>', cursor)))
    // The tilde sorts after every character that a key can hold.
    .where('key', '<', `${prefix}~`)
    .orderBy('key')
    .limit(limit + 1)
    .execute();
  const objects = rows.slice(0, limit).map((row) => infoOf(row.key, row));
  return { objects, nextCursor: rows.length > limit ? objects[limit - 1].key : null };
}
