import { isConverting, type Keyring, phaseOf } from '@bike/protocol/encryption';
import type { Context } from '../context.ts';
import type { Catalog } from '../objects/catalog.ts';
import { notSignedIn, Refusal, unlessRefused } from '../refusal.ts';
import { type Asker, keyringOf, refuseOutdated } from './guard.ts';

export interface Keyrings {
  get(userId: string): Promise<Keyring | null>;
  /** Refuses to end a conversion while any object is left in the other form. */
  replace(asker: Asker, next: Keyring): Promise<void>;
}

export function createKeyrings({ db, log }: Pick<Context, 'db' | 'log'>, catalog: Catalog): Keyrings {
  return {
    async get(userId) {
      const usage = await catalog.usage(db.read, userId);
      if (!usage) throw notSignedIn();
      return keyringOf(usage);
    },

    async replace(asker, next) {
      const outcome = await db.write(async (tx) => {
        const usage = await catalog.lockUsage(tx, asker.userId);
        if (!usage) return notSignedIn();
        const current = keyringOf(usage);
        const refusal = refuseOutdated(asker, current);
        if (refusal) return refusal;
        if (!isConverting(next.phase) && (await catalog.holdsAny(tx, asker.userId, next.phase === 'off'))) {
          return new Refusal('precondition_failed', 'Some objects have yet to be converted.');
        }
        await tx
          .updateTable('users')
          .set({ keyring: JSON.stringify(next) })
          .where('id', '=', asker.userId)
          .execute();
        return phaseOf(current);
      });
      // The former keys tell when each ride began.
      if (unlessRefused(outcome) === 'sealing' && next.phase === 'on') {
        await db.scrub().catch((err: unknown) => log.warn({ err }, 'Deleted rows could not be scrubbed'));
      }
    },
  };
}
