import { parseKey, userPrefix } from '@bike/protocol/keys';
import type { Phase } from '@bike/protocol/encryption';
import type { CloudStore } from '../client/cloud-store.ts';

/** Whether to ask the server for a key, or a folder, in the plain. Asking alone would tell it when a new ride began. */
export type MayBePlain = (key: string) => Promise<boolean>;

export function plainKeys(stored: Pick<CloudStore, 'list'>, phase: Phase): MayBePlain {
  // While objects are being sealed no plain one is added, so one listing serves throughout.
  let listed: Set<string> | undefined;
  return async (key) => {
    if (phase !== 'sealing') return phase !== 'on';
    const parsed = parseKey(key);
    if (!parsed) return true;
    listed ??= new Set((await stored.list(userPrefix(parsed.userId))).map((info) => info.key));
    return listed.has(key);
  };
}
