import { bytesSource, collectBytes } from '@bike/core/formats/packing/bytes';
import type { Chunks } from '@bike/core/formats/packing/bytes';
import { encryptionHeaders, writesSealed } from '@bike/protocol/encryption';
import type { Phase } from '@bike/protocol/encryption';
import type { Context } from '../../context.ts';
import { SCRATCH_FOLDER } from '../../files/ports.ts';
import type { LocalFile } from '../../files/ports.ts';
import { writeFile } from '../../files/transfer.ts';
import { throwIfCancelled } from '../../pace.ts';
import type { Job } from '../../pace.ts';
import type { CloudStore } from '../client/cloud-store.ts';
import { plainKeys } from './plain-keys.ts';
import { sealedReader } from './sealed-reader.ts';
import type { Sealer } from './sealed-reader.ts';

type Scratch = Pick<Context, 'files' | 'newId'>;

/** The server's objects as they are stored, with these headers on each request. */
export type StoredWith = (headers?: Record<string, string>) => CloudStore;

export function sealedStore(
  scratch: Scratch,
  storedWith: StoredWith,
  sealer: Sealer,
  phase: Phase,
): CloudStore {
  const seals = writesSealed(phase);
  const mayBePlain = plainKeys(storedWith(), phase);

  /** During a conversion a write takes the object's place under either name. */
  async function placeOf(key: string): Promise<{ name: string; stored: CloudStore }> {
    const [name, formerName] = seals ? [sealer.hide(key), key] : [key, sealer.hide(key)];
    return {
      name,
      stored: storedWith((await mayBePlain(key)) ? { [encryptionHeaders.formerKey]: formerName } : {}),
    };
  }

  return {
    ...sealedReader(storedWith(), sealer, phase, mayBePlain),
    async putObject(key, body, options = {}) {
      const { name, stored } = await placeOf(key);
      const put = (sent: Uint8Array | LocalFile): Promise<string> => stored.putObject(name, sent, options);
      if (!seals) return put(body);
      if (body instanceof Uint8Array) return put(await collectBytes(sealer.seal(name, bytesSource(body))));
      // Phones and browsers upload a stream only from a file.
      return withScratchFile(scratch, sealer.seal(name, body), options, put);
    },
    async delete(key, ifMatch) {
      const { name, stored } = await placeOf(key);
      return stored.delete(name, ifMatch);
    },
  };
}

export async function withScratchFile<Result>(
  { files, newId }: Scratch,
  chunks: Chunks,
  job: Job,
  use: (file: LocalFile) => Promise<Result>,
): Promise<Result> {
  async function* untilCancelled(): Chunks {
    for await (const chunk of chunks) {
      throwIfCancelled(job);
      yield chunk;
    }
  }
  const path = `${SCRATCH_FOLDER}/${newId()}`;
  try {
    return await use(await writeFile(files, path, untilCancelled()));
  } finally {
    await files.delete(path);
  }
}
