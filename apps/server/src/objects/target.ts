import { type ObjectKind, parseKey } from '@bike/protocol/keys';
import type { Asker } from '../encryption/guard.ts';
import { Refusal } from '../refusal.ts';
import type { Preconditions } from './preconditions.ts';

/** The object that a request is about, known to be the caller's own. */
export interface Target extends Asker, Preconditions {
  key: string;
  kind: ObjectKind;
  /** Where the object may still be, while the account's objects are converted. */
  formerKey?: string;
  /** Only the form changes, so the ETag stays. */
  isConversion: boolean;
}

export const notYours = (): Refusal => new Refusal('forbidden', 'You can reach only your own objects.');

export function targetOf(asked: Omit<Target, 'kind'>): Target {
  const kind = kindOf(asked.userId, asked.key);
  if (asked.formerKey !== undefined && kindOf(asked.userId, asked.formerKey) !== kind) {
    throw new Refusal('bad_key', 'An object keeps its kind.');
  }
  return { ...asked, kind };
}

function kindOf(userId: string, key: string): ObjectKind {
  const parsed = parseKey(key);
  if (!parsed) {
    throw new Refusal(
      'bad_key',
      'A key is users/{userId}/ and then trips/{tripId}.json, media/{mediaId} or settings.json, with UUIDs for ids.',
    );
  }
  if (parsed.userId !== userId) throw notYours();
  return parsed.kind;
}
