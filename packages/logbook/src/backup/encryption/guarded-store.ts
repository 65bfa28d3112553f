import type { Chunks } from '@bike/core/formats/packing/bytes';
import { encryptionHeaders } from '@bike/protocol/encryption';
import { parseKey } from '@bike/protocol/keys';
import type { Context } from '../../context.ts';
import { RiderError } from '../../errors.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';
import { backendCloudStore } from '../client/backend-store.ts';
import { failedWith } from '../client/cloud-store.ts';
import type { CloudStore } from '../client/cloud-store.ts';
import type { Send } from '../client/requests.ts';
import { looksSealed } from './envelope.ts';
import { sealedStore } from './sealed-store.ts';
import type { StoredWith } from './sealed-store.ts';
import type { Access, Vault } from './vault.ts';

/** The account's objects under one keyring. The server refuses each request once that has been replaced. */
export function storeUnder(
  context: Context,
  { state, keyringTag, sealer }: Access,
  send: Send,
  always: Record<string, string> = {},
): CloudStore {
  if (state === 'locked') throw new RiderError({ code: 'backup-locked' });
  if (state === 'undone') throw new RiderError({ code: 'encryption-undone' });
  const storedWith: StoredWith = (headers) =>
    backendCloudStore((request, job) => {
      const all = { ...request.headers, ...headers, ...always, [encryptionHeaders.keyring]: keyringTag };
      return send({ ...request, headers: all }, job);
    });
  return sealer ? sealedStore(context, storedWith, sealer, state) : storedWith();
}

/** The store that sync uses. It follows the keyring through every change, and sends nothing in the wrong form. */
export function guardedStore(
  context: Context,
  vault: Vault,
  send: Send,
  onChecked: (key: string, isIntact: boolean) => void,
): CloudStore {
  /** The server has agreed with the keyring since this device last stood idle. */
  let isConfirmed = false;

  let current: { access: Access; store: CloudStore } | undefined;

  function currentStore(): CloudStore {
    const access = vault.access();
    if (current?.access !== access) current = { access, store: storeUnder(context, access, send) };
    return current.store;
  }

  async function run<Result>(
    work: (store: CloudStore) => Promise<Result>,
    tellsOfTrips = true,
  ): Promise<Result> {
    const { state } = vault.access();
    // A refusal would come too late for plain bytes and ids: the server has seen them by then.
    const mustAsk = tellsOfTrips && !isConfirmed && (state === 'off' || state === 'opening');
    if (mustAsk || state === 'locked' || state === 'undone') await vault.refresh();
    const attempt = (): Promise<Result> => work(currentStore());
    try {
      const result = await attempt().catch(async (error: unknown) => {
        if (!failedWith(error, 'encryption_changed')) throw error;
        await vault.refresh();
        return attempt();
      });
      if (!isConfirmed) void context.outbox.idle().then(() => (isConfirmed = false));
      isConfirmed = true;
      return result;
    } catch (error) {
      isConfirmed = false;
      throw error;
    }
  }

  async function* checked(key: string, chunks: Chunks): Chunks {
    try {
      let isFirst = true;
      for await (const chunk of chunks) {
        // It did not open when encryption was switched, and was carried over as it was.
        if (isFirst && looksSealed(chunk)) throw new UnreadableObject('damaged');
        isFirst = false;
        yield chunk;
      }
      onChecked(key, true);
    } catch (error) {
      if (error instanceof UnreadableObject) onChecked(key, false);
      throw error;
    }
  }

  return {
    async putObject(key, body, options) {
      const etag = await run((store) => store.putObject(key, body, options));
      onChecked(key, true);
      return etag;
    },
    async getObject(key, job) {
      const object = await run((store) => store.getObject(key, job));
      if (!object) onChecked(key, true);
      return object && { etag: object.etag, chunks: checked(key, object.chunks) };
    },
    list: (prefix) => run((store) => store.list(prefix), parseKey(prefix) !== null),
    async delete(key, ifMatch) {
      await run((store) => store.delete(key, ifMatch));
      onChecked(key, true);
    },
  };
}
