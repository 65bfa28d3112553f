import type { Readable } from 'node:stream';
import type { ListQuery, ListReply, UsageReply } from '@bike/protocol/objects';
import type { Context } from '../context.ts';
import { type Asker, keyringOf, refuseOutdated } from '../encryption/guard.ts';
import { notSignedIn, Refusal, unlessRefused } from '../refusal.ts';
import { type Catalog, etagOf } from './catalog.ts';
import type { LooseBlobs } from './loose-blobs.ts';
import { allowsWrite, failsIfMatch, failsIfNoneMatch, preconditionFailed } from './preconditions.ts';
import type { Target } from './target.ts';

export interface Download {
  etag: string;
  sizeBytes: number;
  /** Null when the caller already has this version. */
  body: Buffer | Readable | null;
}

export interface Objects {
  get(target: Target): Promise<Download>;
  delete(target: Target): Promise<void>;
  list(asker: Asker, query: ListQuery): Promise<ListReply>;
  usage(userId: string): Promise<UsageReply>;
}

export function createObjects(
  { db, blobs, settings }: Pick<Context, 'db' | 'blobs' | 'settings'>,
  catalog: Catalog,
  loose: LooseBlobs,
): Objects {
  /** Asked after the reading, so that an object which a conversion moved meanwhile does not pass for missing. */
  async function unlessOutdated<Found>(asker: Asker, found: Found): Promise<Found> {
    const usage = await catalog.usage(db.read, asker.userId);
    unlessRefused(usage ? refuseOutdated(asker, keyringOf(usage)) : notSignedIn());
    return found;
  }

  return {
    async get(target) {
      // A write may erase the blob between looking it up and opening it; then the key names a newer one.
      for (let missingId: string | undefined; ;) {
        const entry = await unlessOutdated(target, await catalog.entry(db.read, target.key));
        if (!entry) throw new Refusal('not_found', 'There is no such object.');
        if (entry.blob_id === missingId) throw new Error(`Blob ${missingId} is missing from the store.`);

        const version = { etag: etagOf(entry), sizeBytes: entry.size_bytes };
        if (failsIfMatch(target, version.etag)) throw preconditionFailed();
        if (failsIfNoneMatch(target, version.etag)) return { ...version, body: null };
        const body = await blobs.read(entry.blob_id, entry.size_bytes);
        if (body) return { ...version, body };
        missingId = entry.blob_id;
      }
    },

    async delete(target) {
      const outcome = await db.write(async (tx) => {
        const usage = await catalog.lockUsage(tx, target.userId);
        if (!usage) return notSignedIn();
        const refusal = refuseOutdated(target, keyringOf(usage));
        if (refusal) return refusal;
        const entry = await catalog.current(tx, target);
        if (!allowsWrite(target, entry && etagOf(entry))) return preconditionFailed();
        if (!entry) return [];
        await catalog.replace(tx, target.userId, entry, undefined);
        await loose.condemn(tx, entry.blob_id);
        return [entry.blob_id];
      });
      await loose.erase(unlessRefused(outcome));
    },

    list: async (asker, query) => unlessOutdated(asker, await catalog.list(query)),

    async usage(userId) {
      const usage = await catalog.usage(db.read, userId);
      if (!usage) throw notSignedIn();
      return {
        usedBytes: usage.used_bytes,
        quotaBytes: settings.quotaBytes,
        objectCount: usage.object_count,
      };
    },
  };
}
