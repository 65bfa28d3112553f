import type { FastifyRateLimitStore, RateLimitPluginOptions } from '@fastify/rate-limit';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import { Refusal } from '../refusal.ts';
import { MINUTE_MS } from '../time.ts';

/** For each route apart, so that asking for codes never blocks entering them. Enough for a club behind one address. */
const CALLS_PER_MINUTE = 300;
const WRONG_CODES_PER_MINUTE = 120;

export interface ClientLimit {
  options: RateLimitPluginOptions;
  /** Runs `attempt` unless the client has guessed too much, and counts it if it is refused. */
  guess<Outcome>(
    tx: Queries,
    ip: string,
    attempt: () => Promise<Outcome | Refusal>,
  ): Promise<Outcome | Refusal>;
  prune(): Promise<void>;
}

const tooMany = (waitMs: number): Refusal =>
  new Refusal('rate_limited', 'There were too many requests. Try again in a minute.', waitMs);

/** Counts calls in the database, so that all instances enforce one limit. */
export function createClientLimit({ db, hash, now }: Pick<Context, 'db' | 'hash' | 'now'>): ClientLimit {
  /** It locks the key's row, too. */
  async function count(tx: Queries, key: string, more: number): Promise<{ current: number; ttl: number }> {
    const nowMs = now();
    const client_hash = hash('client', key);
    await tx
      .deleteFrom('client_calls')
      .where('client_hash', '=', client_hash)
      .where('resets_at', '<=', nowMs)
      .execute();
    const { calls, resets_at } = await tx
      .insertInto('client_calls')
      .values({ client_hash, calls: more, resets_at: nowMs + MINUTE_MS })
      .onConflict((conflict) =>
        conflict.column('client_hash').doUpdateSet((eb) => ({ calls: eb('client_calls.calls', '+', more) })),
      )
      .returning(['calls', 'resets_at'])
      .executeTakeFirstOrThrow();
    return { current: calls, ttl: resets_at - nowMs };
  }

  class DatabaseStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, done) => {
      db.write((tx) => count(tx, key, 1)).then((result) => done(null, result), done);
    };
    child = (): FastifyRateLimitStore => this;
  }

  return {
    options: {
      max: CALLS_PER_MINUTE,
      timeWindow: MINUTE_MS,
      store: DatabaseStore,
      keyGenerator: ({ routeOptions, ip }: FastifyRequest) => `${routeOptions.url} ${normalizeIP(ip)}`,
      errorResponseBuilder: (_request, { ttl }) => tooMany(ttl),
    },
    async guess(tx, ip, attempt) {
      const key = `guess ${normalizeIP(ip)}`;
      const { current, ttl } = await count(tx, key, 0);
      if (current >= WRONG_CODES_PER_MINUTE) return tooMany(ttl);
      const outcome = await attempt();
      if (outcome instanceof Refusal) await count(tx, key, 1);
      return outcome;
    },
    prune: () =>
      db.write(async (tx) => {
        await tx.deleteFrom('client_calls').where('resets_at', '<', now()).execute();
      }),
  };
}
