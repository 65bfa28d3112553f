import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';

export const ACCESS_TOKEN_LIFE_S = 15 * 60;
const ISSUER = 'bike-trip-recorder';

export interface Caller {
  userId: string;
  sessionId: string;
}

export interface AccessTokens {
  sign(caller: Caller): Promise<string>;
  /** Null for a token that is forged, malformed or expired. */
  verify(token: string): Promise<Caller | null>;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export async function createAccessTokens({
  hash,
  now,
}: Pick<Context, 'hash' | 'now'>): Promise<AccessTokens> {
  const keyBytes = Buffer.from(hash('access-key', ''), 'base64url');
  const key = await subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // A backup sends one token thousands of times, and its signature needs checking only once.
  const verified = new LRUCache<string, Claims>({ max: 10_000 });

  async function claimsOf(token: string): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify<Claims>(token, key, {
        algorithms: ['HS256'],
        issuer: ISSUER,
        currentDate: new Date(now()),
      });
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  return {
    sign({ userId, sessionId }) {
      const nowS = Math.floor(now() / 1000);
      return new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuer(ISSUER)
        .setSubject(userId)
        .setIssuedAt(nowS)
        .setExpirationTime(nowS + ACCESS_TOKEN_LIFE_S)
        .sign(key);
    },
    async verify(token) {
      const claims = verified.get(token) ?? (await claimsOf(token));
      return claims && now() < claims.exp * 1000 ? { userId: claims.sub, sessionId: claims.sid } : null;
    },
  };
}
