import type { ListQuery, ListReply, ObjectInfo } from '@bike/protocol/objects';
import type { Queries } from '../db/database.ts';
import { precompile } from '../db/precompile.ts';
import type { Tables } from '../db/schema.ts';

export type Entry = Omit<Tables['objects'], 'user_id'>;
export type Usage = Pick<Tables['users'], 'used_bytes' | 'object_count' | 'keyring'>;

const ENTRY = ['key', 'blob_id', 'size_bytes', 'is_sealed', 'kept_etag'] as const;
const USAGE = ['used_bytes', 'object_count', 'keyring'] as const;

/** Each write makes a new blob, so its id serves as the ETag. */
export const etagOf = (entry: Entry): string => entry.kept_etag ?? `"${entry.blob_id}"`;

export const infoOf = (entry: Entry): ObjectInfo => ({
  key: entry.key,
  etag: etagOf(entry),
  sizeBytes: entry.size_bytes,
  ...(entry.is_sealed === 1 && { isSealed: true }),
});

/** Which blob each key names, and how much each user stores. */
export interface Catalog {
  entry(db: Queries, key: string): Promise<Entry | undefined>;
  /** What a write or deletion would replace. */
  current(db: Queries, at: { key: string; formerKey?: string }): Promise<Entry | undefined>;
  holdsAny(db: Queries, userId: string, isSealed: boolean): Promise<boolean>;
  /** Undefined once the account is deleted. */
  usage(db: Queries, userId: string): Promise<Usage | undefined>;
  /** As `usage`, and makes the user's writes take turns across all instances. */
  lockUsage(tx: Queries, userId: string): Promise<Usage | undefined>;
  /** Puts one entry in place of another, either side being undefined for nothing, and keeps the usage in step. */
  replace(tx: Queries, userId: string, before?: Entry, after?: Entry): Promise<void>;
  /** For what counts against the quota without being an object. */
  addBytes(tx: Queries, userId: string, bytes: number): Promise<unknown>;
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
      .where('is_closed', '=', 0)
      .returning(USAGE),
  );
  const remove = precompile((key: string) => db.deleteFrom('objects').where('key', '=', key));
  const upsert = precompile(
    (
      key: string,
      user_id: string,
      blob_id: string,
      size_bytes: number,
      is_sealed: number,
      kept_etag: string | null,
    ) =>
      db
        .insertInto('objects')
        .values({ key, user_id, blob_id, size_bytes, is_sealed, kept_etag })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({ blob_id, size_bytes, is_sealed, kept_etag }),
        ),
  );

  const entry = precompile((key: string) => db.selectFrom('objects').select(ENTRY).where('key', '=', key));

  return {
    entry,
    current: async (from, { key, formerKey }) =>
      (await entry(from, key)) ?? (formerKey === undefined ? undefined : entry(from, formerKey)),
    async holdsAny(from, userId, isSealed) {
      const owned = from.selectFrom('objects').select('key').where('user_id', '=', userId);
      return (await owned.where('is_sealed', '=', Number(isSealed)).limit(1).execute()).length > 0;
    },
    usage: precompile((userId: string) =>
      db.selectFrom('users').select(USAGE).where('id', '=', userId).where('is_closed', '=', 0),
    ),
    lockUsage: (tx, userId) => addUsage(tx, userId, 0, 0),
    addBytes: (tx, userId, bytes) => addUsage(tx, userId, bytes, 0),

    async replace(tx, userId, before, after) {
      if (before && before.key !== after?.key) await remove(tx, before.key);
      if (after)
        await upsert(
          tx,
          after.key,
          userId,
          after.blob_id,
          after.size_bytes,
          after.is_sealed,
          after.kept_etag,
        );
      const growthBytes = (after?.size_bytes ?? 0) - (before?.size_bytes ?? 0);
      await addUsage(tx, userId, growthBytes, (after ? 1 : 0) - (before ? 1 : 0));
    },

    async list({ prefix, cursor = '', limit }) {
      const rows = await db
        .selectFrom('objects')
        .select(ENTRY)
        .where((eb) => (cursor < prefix ? eb('key', '>=', prefix) : eb('key', '>', cursor)))
        // The tilde sorts after every character that a key can hold.
        .where('key', '<', `${prefix}~`)
        .orderBy('key')
        .limit(limit + 1)
        .execute();
      const objects = rows.slice(0, limit).map(infoOf);
      return { objects, nextCursor: rows.length > limit ? objects[limit - 1].key : null };
    },
  };
}
