import { type Keyring, keyring, phaseOf, tagOf } from '@bike/protocol/encryption';
import type { Tables } from '../db/schema.ts';
import { Refusal } from '../refusal.ts';

/** Who asks, and the tag of the keyring that they act on. A program that knows no encryption gives none. */
export interface Asker {
  userId: string;
  keyringTag?: string;
}

type Holder = Pick<Tables['users'], 'keyring'>;

export const keyringOf = (user: Holder): Keyring | null =>
  user.keyring === null ? null : keyring.parse(JSON.parse(user.keyring));

/** Keeps out whoever would misread the objects, or write them in the wrong form. */
export function refuseOutdated({ keyringTag }: Asker, current: Keyring | null): Refusal | undefined {
  if (keyringTag === undefined) {
    // Under a code that release 1.1.0 knows, so that it shows the message.
    return phaseOf(current) === 'off'
      ? undefined
      : new Refusal('forbidden', 'This backup is encrypted. Update the app to use it.');
  }
  return keyringTag === tagOf(current)
    ? undefined
    : new Refusal('encryption_changed', 'The keyring has changed. Fetch it and try again.');
}
