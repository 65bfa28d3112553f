import { bytesSource, chunksOf, collectBytes } from '@bike/core/formats/packing/bytes';
import { isConverting, writesSealed } from '@bike/protocol/encryption';
import type { Phase } from '@bike/protocol/encryption';
import { parseKey } from '@bike/protocol/keys';
import type { ObjectInfo } from '@bike/protocol/objects';
import type { Job } from '../../pace.ts';
import type { CloudObject, CloudStore } from '../client/cloud-store.ts';
import { envelopeOf, looksSealed, plainSizeOf } from './envelope.ts';
import type { Envelope } from './envelope.ts';
import { namesOf } from './names.ts';
import type { Names } from './names.ts';
import { plainKeys } from './plain-keys.ts';
import type { Cipher } from './ports.ts';

export type ObjectReader = Pick<CloudStore, 'getObject' | 'list'>;

export type Sealer = Envelope & Names;

export const sealerOf = (cipher: Cipher, masterKey: Uint8Array): Sealer => ({
  ...envelopeOf(cipher, masterKey),
  ...namesOf(masterKey),
});

/** Shows the objects under their own keys, with their own bytes and sizes. A plain one counts only in a conversion. */
export function sealedReader(
  stored: ObjectReader,
  sealer: Sealer,
  phase: Phase,
  mayBePlain = plainKeys(stored, phase),
): ObjectReader {
  const hasBothForms = isConverting(phase);

  async function getSealed(key: string, job?: Job): Promise<CloudObject | null> {
    const name = sealer.hide(key);
    const object = await stored.getObject(name, job);
    return object && { etag: object.etag, chunks: sealer.open(name, object.chunks) };
  }

  /** The settings have one key in both forms. */
  async function getEither(key: string, job?: Job): Promise<CloudObject | null> {
    const object = await stored.getObject(key, job);
    if (!object) return null;
    const bytes = await collectBytes(object.chunks);
    const chunks = chunksOf(bytesSource(bytes));
    return { etag: object.etag, chunks: looksSealed(bytes) ? sealer.open(key, chunks) : chunks };
  }

  function reveal(info: ObjectInfo): ObjectInfo {
    return info.isSealed
      ? { ...info, key: sealer.reveal(info.key), sizeBytes: plainSizeOf(info.sizeBytes) }
      : info;
  }

  return {
    async getObject(key, job) {
      if (!(await mayBePlain(key))) return getSealed(key, job);
      if (parseKey(key)?.kind === 'settings') return getEither(key, job);
      // The form that objects are leaving comes first, so that one which moves meanwhile is not missed.
      return writesSealed(phase)
        ? ((await stored.getObject(key, job)) ?? getSealed(key, job))
        : ((await getSealed(key, job)) ?? stored.getObject(key, job));
    },

    /** `prefix` is a folder or a whole key. */
    async list(prefix) {
      const hidden = sealer.hide(prefix);
      const inOrder = writesSealed(phase) ? [prefix, hidden] : [hidden, prefix];
      const found = new Map<string, ObjectInfo>();
      for (const each of (await mayBePlain(prefix)) ? new Set(inOrder) : [hidden]) {
        for (const info of (await stored.list(each)).map(reveal)) {
          if (info.isSealed || hasBothForms) found.set(info.key, info);
        }
      }
      return [...found.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
    },
  };
}
