import { setTimeout } from 'node:timers/promises';
import type { Context } from '../context.ts';
import type { Links } from '../links/links.ts';
import { CONDEMNED, type LooseBlobs } from './loose-blobs.ts';

const ERASE_WAIT_MS = 10_000;
/** Other riders' writes wait for each transaction. */
const OBJECTS_PER_TRANSACTION = 200;

export interface ClosedAccounts {
  /** Ends all access and frees the address at once, then erases what the account stored. */
  close(userId: string): Promise<void>;
  /** Takes up what a stop has left, in the background. */
  sweep(): Promise<void>;
  /** Leaves the rest for the next sweep. */
  stop(): Promise<unknown>;
}

export function createClosedAccounts(
  { db, log }: Pick<Context, 'db' | 'log'>,
  loose: LooseBlobs,
  links: Pick<Links, 'revokeAll'>,
): ClosedAccounts {
  const underWay = new Map<string, Promise<void>>();
  let isStopped = false;

  const condemnSome = (userId: string): Promise<string[]> =>
    db.write(async (tx) => {
      const some = tx
        .selectFrom('objects')
        .select('key')
        .where('user_id', '=', userId)
        .limit(OBJECTS_PER_TRANSACTION);
      const rows = await tx
        .deleteFrom('objects')
        .where('key', 'in', some)
        .returning('blob_id as id')
        .execute();
      if (rows.length === 0) return [];
      await tx
        .insertInto('loose_blobs')
        .values(rows.map(({ id }) => ({ id, keep_until: CONDEMNED })))
        .execute();
      return rows.map(({ id }) => id);
    });

  async function erase(userId: string): Promise<void> {
    await links.revokeAll(userId);
    for (let ids = await condemnSome(userId); ids.length > 0; ids = await condemnSome(userId)) {
      await loose.erase(ids);
      if (isStopped) return;
    }
    await db.write((tx) => tx.deleteFrom('users').where('id', '=', userId).execute());
  }

  function eraseOnce(userId: string): Promise<void> {
    const erasing =
      underWay.get(userId) ??
      erase(userId)
        .catch((err: unknown) => log.warn({ err }, 'An account is left for the next sweep'))
        .finally(() => underWay.delete(userId));
    underWay.set(userId, erasing);
    return erasing;
  }

  return {
    async close(userId) {
      await db.write(async (tx) => {
        await tx
          .updateTable('users')
          .set({ is_closed: 1, email: userId, keyring: null })
          .where('id', '=', userId)
          .execute();
        await tx.deleteFrom('sessions').where('user_id', '=', userId).execute();
      });
      // Years of photos take longer to erase than a phone waits, and are already out of reach.
      await Promise.race([eraseOnce(userId), setTimeout(ERASE_WAIT_MS, undefined, { ref: false })]);
    },
    async sweep() {
      const closed = await db.read.selectFrom('users').select('id').where('is_closed', '=', 1).execute();
      for (const { id } of closed) void eraseOnce(id);
    },
    stop() {
      isStopped = true;
      return Promise.all(underWay.values());
    },
  };
}
