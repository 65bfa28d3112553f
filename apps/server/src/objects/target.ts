import { type ObjectKind, parseKey } from '@bike/protocol/keys';
import { Refusal } from '../refusal.ts';
import type { Preconditions } from './preconditions.ts';

/** The object that a request is about, known to be the caller's own. */
export interface Target extends Preconditions {
  userId: string;
  key: string;
  kind: ObjectKind;
}

export const notYours = (): Refusal => new Refusal('forbidden', 'You can reach only your own objects.');

export function targetOf(userId: string, key: string, preconditions: Preconditions): Target {
  const parsed = parseKey(key);
  if (!parsed) {
    throw new Refusal(
      'bad_key',
      'A key is users/{userId}/ and then trips/{tripId}.json, media/{mediaId} or settings.json, with UUIDs for ids.',
    );
  }
  if (parsed.userId !== userId) throw notYours();
  return { userId, key, kind: parsed.kind, ...preconditions };
}
