import type { ListQuery, ListReply, ObjectInfo } from '@bike/protocol/objects';
import type { Queries } from '../db/database.ts';
import { precompile } from '../db/precompile.ts';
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

/** Which blob each key names, and how much each user stores. */
export interface Catalog {
  entry(db: Queries, key: string): Promise<Entry | undefined>;
  /** Undefined once the account is deleted. */
  usage(db: Queries, userId: string): Promise<Usage | undefined>;
  /** As `usage`, and makes the user's writes take turns across all instances. */
  lockUsage(tx: Queries, userId: string): Promise<Usage | undefined>;
  /** Changes what a key holds, either side being undefined for nothing, and keeps the usage in step. */
  replace(tx: Queries, at: { userId: string; key: string }, before?: Entry, after?: Entry): Promise<void>;
  list(query: ListQuery): Promise<ListReply>;
}

export function createCatalog(db: Queries): Catalog {
  const addUsage = precompile((userId: string, bytes: number, objects: number) =>
    db
      .updateTable('users')
      .set((eb) => ({
        used_bytes: eb('used_bytes', '+', bytes),
        object_count: eb('object_count', '+', objects),
      }))
      .where('id', '=', userId)
      .returning(['used_bytes', 'object_count']),
  );
  const remove = precompile((key: string) => db.deleteFrom('objects').where('key', '=', key));
  const upsert = precompile((key: string, user_id: string, blob_id: string, size_bytes: number) =>
    db
      .insertInto('objects')
      .values({ key, user_id, blob_id, size_bytes })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ blob_id, size_bytes })),
  );

  return {
    entry: precompile((key: string) =>
      db.selectFrom('objects').select(['blob_id', 'size_bytes']).where('key', '=', key),
    ),
    usage: precompile((userId: string) =>
      db.selectFrom('users').select(['used_bytes', 'object_count']).where('id', '=', userId),
    ),
    lockUsage: (tx, userId) => addUsage(tx, userId, 0, 0),

    async replace(tx, { userId, key }, before, after) {
      await (after ? upsert(tx, key, userId, after.blob_id, after.size_bytes) : remove(tx, key));
      const growthBytes = (after?.size_bytes ?? 0) - (before?.size_bytes ?? 0);
      await addUsage(tx, userId, growthBytes, (after ? 1 : 0) - (before ? 1 : 0));
    },

    async list({ prefix, cursor = '', limit }) {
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
    },
  };
}
