import { randomUUID } from 'node:crypto';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import { precompile } from '../db/precompile.ts';
import { DAY_MS } from '../time.ts';

export const MAX_UPLOAD_MS = DAY_MS;
/** The `keep_until` of a blob that can never become an object. */
export const CONDEMNED = 0;
const SWEEP_PAGE = 32;

/**
 * Every blob is named by an object, a link's stage or a row here, from before its first byte until it is
 * erased. So a kill at any moment leaves nothing unaccounted for, and nothing is ever erased merely
 * because the database does not know it.
 */
export interface LooseBlobs {
  /** The id for a new upload. */
  begin(): Promise<string>;
  /** Hands an upload over to an object. False if a sweep gave it up first. */
  adopt(tx: Queries, id: string): Promise<boolean>;
  condemn(tx: Queries, id: string): Promise<void>;
  /** Never fails: what cannot be erased now is left for a sweep. */
  erase(ids: string[]): Promise<void>;
  /** As `erase`, for an upload that failed part-way. */
  abandon(id: string): Promise<void>;
  /** Erases what is condemned, and the uploads that should have ended by `time`. */
  sweep(time: number): Promise<void>;
}

export function createLooseBlobs({
  db,
  blobs,
  now,
  log,
}: Pick<Context, 'db' | 'blobs' | 'now' | 'log'>): LooseBlobs {
  const add = precompile((id: string, keep_until: number) =>
    db.read.insertInto('loose_blobs').values({ id, keep_until }),
  );
  const forget = precompile((id: string) => db.read.deleteFrom('loose_blobs').where('id', '=', id));
  const takeUpload = precompile((id: string) =>
    db.read
      .deleteFrom('loose_blobs')
      .where('id', '=', id)
      .where('keep_until', '>', CONDEMNED)
      .returning('id'),
  );

  async function eraseAll(ids: string[], erase: (id: string) => Promise<void>): Promise<void> {
    for (let start = 0; start < ids.length; start += SWEEP_PAGE) {
      const page = ids.slice(start, start + SWEEP_PAGE);
      await Promise.all(page.map(erase));
      await db.write(async (tx) => {
        for (const id of page) await forget(tx, id);
      });
    }
  }

  const leaveForSweep = (err: unknown): void => log.warn({ err }, 'A blob is left for the next sweep');

  return {
    async begin() {
      const id = randomUUID();
      await db.write((tx) => add(tx, id, now() + MAX_UPLOAD_MS));
      return id;
    },
    adopt: async (tx, id) => (await takeUpload(tx, id)) !== undefined,
    async condemn(tx, id) {
      await add(tx, id, CONDEMNED);
    },
    erase: (ids) => eraseAll(ids, (id) => blobs.erase(id)).catch(leaveForSweep),
    abandon: (id) => eraseAll([id], () => blobs.eraseAbandoned(id)).catch(leaveForSweep),
    async sweep(time) {
      const rows = await db.write((tx) =>
        tx
          .updateTable('loose_blobs')
          .set({ keep_until: CONDEMNED })
          .where('keep_until', '<=', time)
          .returning('id')
          .execute(),
      );
      await eraseAll(
        rows.map(({ id }) => id),
        (id) => blobs.eraseAbandoned(id),
      );
    },
  };
}
