import { randomUUID } from 'node:crypto';
import type { Device, SessionReply } from '@bike/protocol/auth';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import { precompile } from '../db/precompile.ts';
import { notSignedIn, Refusal } from '../refusal.ts';
import { DAY_MS, MINUTE_MS } from '../time.ts';
import { ACCESS_TOKEN_LIFE_S, type Caller, createAccessTokens } from './access-tokens.ts';
import { isAllowed } from './allow-list.ts';
import { randomToken } from './secret.ts';

/** How long a used refresh token still works, for a phone that never got the reply. */
const GRACE_MS = MINUTE_MS;
/** Long enough for a bike that stands all winter. */
const IDLE_LIFE_MS = 365 * DAY_MS;

/** A session is one device's sign-in: a family of refresh tokens, each replaced by the next. */
export interface Sessions {
  /** Makes the account too, at the first sign-in. */
  start(email: string, deviceName?: string): Promise<SessionReply>;
  refresh(refreshToken: string): Promise<SessionReply>;
  end(refreshToken: string): Promise<void>;
  devices(caller: Caller): Promise<Device[]>;
  /** One that is not the user's, or has ended, is no error. */
  endDevice(userId: string, sessionId: string): Promise<void>;
  /** Whom an Authorization header speaks for. */
  authenticate(header: string | undefined): Promise<Caller>;
  prune(): Promise<void>;
}

export async function createSessions(
  context: Pick<Context, 'db' | 'hash' | 'now' | 'settings'>,
): Promise<Sessions> {
  const { db, hash, now, settings } = context;
  const accessTokens = await createAccessTokens(context);
  const hashToken = (token: string): string => hash('refresh-token', token);

  const findSession = precompile((id: string) =>
    db.read.selectFrom('sessions').select('id').where('id', '=', id),
  );

  const reply = async (caller: Caller, refreshToken: string): Promise<SessionReply> => ({
    userId: caller.userId,
    accessToken: await accessTokens.sign(caller),
    refreshToken,
    expiresIn: ACCESS_TOKEN_LIFE_S,
  });

  async function addToken(tx: Queries, sessionId: string, token: string): Promise<void> {
    await tx
      .insertInto('refresh_tokens')
      .values({ token_hash: hashToken(token), session_id: sessionId, used_at: null })
      .execute();
  }

  const sessionIdOf = (token: string) =>
    db.read.selectFrom('refresh_tokens').select('session_id').where('token_hash', '=', hashToken(token));

  async function rotate(tx: Queries, token: string, successor: string): Promise<Caller | null> {
    const session = await tx
      .updateTable('sessions')
      .set({ refreshed_at: now() })
      .where('id', '=', sessionIdOf(token))
      .where('refreshed_at', '>', now() - IDLE_LIFE_MS)
      .returning(['id as sessionId', 'user_id as userId'])
      .executeTakeFirst();
    if (!session) return null;

    const { used_at, email } = await tx
      .selectFrom(['refresh_tokens', 'users'])
      .select(['used_at', 'email'])
      .where('token_hash', '=', hashToken(token))
      .where('users.id', '=', session.userId)
      .executeTakeFirstOrThrow();
    const isReplayed = used_at !== null && now() > used_at + GRACE_MS;
    if (isReplayed || !(await isAllowed(tx, settings, email))) {
      await tx.deleteFrom('sessions').where('id', '=', session.sessionId).execute();
      return null;
    }
    if (used_at === null) {
      await tx
        .updateTable('refresh_tokens')
        .set({ used_at: now() })
        .where('token_hash', '=', hashToken(token))
        .execute();
      await addToken(tx, session.sessionId, successor);
    }
    return session;
  }

  return {
    async start(email, deviceName) {
      // An unlisted address is sent no code, but one could be guessed.
      if (!(await isAllowed(db.read, settings, email)))
        throw new Refusal('forbidden', 'This address may not use this server.');
      const sessionId = randomUUID();
      const refreshToken = randomToken();
      const userId = await db.write(async (tx) => {
        const user = await tx
          .insertInto('users')
          .values({ id: randomUUID(), email, used_bytes: 0, object_count: 0, keyring: null, is_closed: 0 })
          .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
          .returning('id')
          .executeTakeFirstOrThrow();
        await tx
          .insertInto('sessions')
          .values({
            id: sessionId,
            user_id: user.id,
            refreshed_at: now(),
            started_at: now(),
            device_name: deviceName ?? null,
          })
          .execute();
        await addToken(tx, sessionId, refreshToken);
        return user.id;
      });
      return reply({ userId, sessionId }, refreshToken);
    },

    async refresh(token) {
      // Derived, not drawn: a repeat within the grace gets the same successor, so the family never forks.
      const successor = hash('successor', token);
      const caller = await db.write((tx) => rotate(tx, token, successor));
      if (!caller) throw new Refusal('session_ended', 'This session has ended. Sign in again.');
      return reply(caller, successor);
    },

    end: (token) =>
      db.write(async (tx) => {
        await tx.deleteFrom('sessions').where('id', '=', sessionIdOf(token)).execute();
      }),

    async devices({ userId, sessionId }) {
      const rows = await db.read
        .selectFrom('sessions')
        .select(['id', 'device_name as name', 'started_at as signedInAtMs', 'refreshed_at as seenAtMs'])
        .where('user_id', '=', userId)
        .orderBy('refreshed_at', 'desc')
        .execute();
      return rows.map((row) => ({ ...row, isThisOne: row.id === sessionId }));
    },

    endDevice: (userId, sessionId) =>
      db.write(async (tx) => {
        await tx.deleteFrom('sessions').where('id', '=', sessionId).where('user_id', '=', userId).execute();
      }),

    async authenticate(header) {
      const token = header?.match(/^Bearer +(\S+)$/i)?.[1];
      const caller = token && (await accessTokens.verify(token));
      if (!caller) throw notSignedIn();
      // Asked every time, so that sign-out and account deletion take hold at once on every instance.
      if (!(await findSession(db.read, caller.sessionId))) throw notSignedIn();
      return caller;
    },

    async prune() {
      const before = now() - IDLE_LIFE_MS;
      await db.write((tx) => tx.deleteFrom('sessions').where('refreshed_at', '<', before).execute());
      await db.write((tx) => tx.deleteFrom('refresh_tokens').where('used_at', '<', before).execute());
    },
  };
}
