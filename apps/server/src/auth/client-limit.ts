import type { FastifyRateLimitStore, RateLimitPluginOptions } from '@fastify/rate-limit';
import type { Context } from '../context.ts';
import { Refusal } from '../refusal.ts';
import { MINUTE_MS } from '../time.ts';

/** Enough for a household or a club house behind one address. */
const CALLS_PER_MINUTE = 120;

export interface ClientLimit {
  options: RateLimitPluginOptions;
  prune(): Promise<void>;
}

/** Counts calls in the database, so that all instances enforce one limit. */
export function createClientLimit({ db, hash, now }: Pick<Context, 'db' | 'hash' | 'now'>): ClientLimit {
  async function count(client: string): Promise<{ current: number; ttl: number }> {
    const nowMs = now();
    const client_hash = hash('client', client);
    const { calls, resets_at } = await db.write(async (tx) => {
      await tx
        .deleteFrom('client_calls')
        .where('client_hash', '=', client_hash)
        .where('resets_at', '<=', nowMs)
        .execute();
      return tx
        .insertInto('client_calls')
        .values({ client_hash, calls: 1, resets_at: nowMs + MINUTE_MS })
        .onConflict((conflict) =>
          conflict.column('client_hash').doUpdateSet((eb) => ({ calls: eb('client_calls.calls', '+', 1) })),
        )
        .returning(['calls', 'resets_at'])
        .executeTakeFirstOrThrow();
    });
    return { current: calls, ttl: resets_at - nowMs };
  }

  class DatabaseStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (client, done) => {
      count(client).then((result) => done(null, result), done);
    };
    child = (): FastifyRateLimitStore => this;
  }

  return {
    options: {
      max: CALLS_PER_MINUTE,
      timeWindow: MINUTE_MS,
      store: DatabaseStore,
      errorResponseBuilder: (_request, { ttl }) =>
        new Refusal('rate_limited', 'There were too many requests. Try again in a minute.', ttl),
    },
    prune: () =>
      db.write(async (tx) => {
        await tx.deleteFrom('client_calls').where('resets_at', '<', now()).execute();
      }),
  };
}
