import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@bike/protocol/auth';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import type { Tables } from '../db/schema.ts';
import { Refusal, unlessRefused } from '../refusal.ts';
import { DAY_MS, MINUTE_MS } from '../time.ts';
import type { ClientLimit } from './client-limit.ts';

export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const RESEND_WAIT_MS = MINUTE_MS;
const TRIES_PER_CODE = 5;
const FAILURES_PER_DAY = 20;
const SENDS_PER_DAY = 20;

type CodeRow = Tables['sign_in_codes'];

export interface Codes {
  /** A new code, which replaces any earlier one for the address. */
  issue(email: string): Promise<string>;
  /** Takes back a code that could not be sent, so that the rider need not wait to ask again. */
  withdraw(email: string, code: string): Promise<void>;
  /** Uses the code up, or throws. */
  redeem(email: string, code: string, ip: string): Promise<void>;
  prune(): Promise<void>;
}

export function createCodes(
  { db, hash, now }: Pick<Context, 'db' | 'hash' | 'now'>,
  clientLimit: ClientLimit,
): Codes {
  const hashCode = (email: string, code: string): string => hash('code', `${code}:${email}`);
  const freshDay = (): Pick<CodeRow, 'day_started_at' | 'day_sends' | 'day_failures'> => ({
    day_started_at: now(),
    day_sends: 0,
    day_failures: 0,
  });

  /** The address's row as of today, locked so that racing requests are judged one after another. */
  async function lock(tx: Queries, email: string): Promise<CodeRow> {
    const row = await tx
      .insertInto('sign_in_codes')
      .values({ address_hash: hash('address', email), code_hash: null, sent_at: 0, tries: 0, ...freshDay() })
      .onConflict((conflict) =>
        conflict.column('address_hash').doUpdateSet((eb) => ({ tries: eb.ref('sign_in_codes.tries') })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return now() < row.day_started_at + DAY_MS ? row : { ...row, ...freshDay() };
  }

  async function store(tx: Queries, { address_hash, ...row }: CodeRow): Promise<void> {
    await tx.updateTable('sign_in_codes').set(row).where('address_hash', '=', address_hash).execute();
  }

  const dailyLimit = (row: CodeRow): Refusal =>
    new Refusal(
      'daily_limit',
      'There were too many attempts for this address today. Try again tomorrow.',
      row.day_started_at + DAY_MS - now(),
    );

  async function tryCode(tx: Queries, email: string, code: string): Promise<Refusal | void> {
    const row = await lock(tx, email);
    if (row.day_failures >= FAILURES_PER_DAY) return dailyLimit(row);
    if (row.code_hash === null || now() >= row.sent_at + CODE_LIFE_MS) {
      return new Refusal('code_expired', 'That code no longer works. Ask for a new one.');
    }
    // The hashes are keyed, so the time that comparing takes tells nothing about the code.
    if (row.code_hash === hashCode(email, code)) return store(tx, { ...row, code_hash: null });

    const tries = row.tries + 1;
    const code_hash = tries < TRIES_PER_CODE ? row.code_hash : null;
    await store(tx, { ...row, tries, code_hash, day_failures: row.day_failures + 1 });
    return new Refusal('wrong_code', 'That code is not right. Check the newest e-mail.');
  }

  return {
    async issue(email) {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const outcome = await db.write(async (tx) => {
        const row = await lock(tx, email);
        if (row.day_failures >= FAILURES_PER_DAY || row.day_sends >= SENDS_PER_DAY) return dailyLimit(row);
        const waitMs = row.sent_at + RESEND_WAIT_MS - now();
        if (waitMs > 0) {
          return new Refusal('resend_too_soon', 'A code was just sent. Wait a minute to ask again.', waitMs);
        }
        const sent = { code_hash: hashCode(email, code), sent_at: now(), tries: 0 };
        await store(tx, { ...row, ...sent, day_sends: row.day_sends + 1 });
        return code;
      });
      return unlessRefused(outcome);
    },

    withdraw: (email, code) =>
      db.write(async (tx) => {
        const row = await lock(tx, email);
        if (row.code_hash !== hashCode(email, code)) return;
        await store(tx, { ...row, code_hash: null, sent_at: 0, day_sends: Math.max(0, row.day_sends - 1) });
      }),

    async redeem(email, code, ip) {
      unlessRefused(await db.write((tx) => clientLimit.guess(tx, ip, () => tryCode(tx, email, code))));
    },

    prune: () =>
      db.write(async (tx) => {
        await tx
          .deleteFrom('sign_in_codes')
          .where('day_started_at', '<', now() - DAY_MS - CODE_LIFE_MS)
          .execute();
      }),
  };
}
