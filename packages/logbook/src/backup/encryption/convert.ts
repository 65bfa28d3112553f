import { collectBytes } from '@bike/core/formats/packing/bytes';
import type { Chunks } from '@bike/core/formats/packing/bytes';
import { userPrefix } from '@bike/protocol/keys';
import type { ObjectInfo } from '@bike/protocol/objects';
import type { Context } from '../../context.ts';
import type { LocalFile } from '../../files/ports.ts';
import { throwIfCancelled } from '../../pace.ts';
import type { Job } from '../../pace.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';
import { failedWith } from '../client/cloud-store.ts';
import type { CloudObject, CloudStore } from '../client/cloud-store.ts';
import { markedAsCurrent, markedAsDamaged, PLAIN_CHUNK_BYTES } from './envelope.ts';
import { withScratchFile } from './sealed-store.ts';

/** Above this an object is taken for a video. */
const LARGEST_ON_MOBILE_DATA_BYTES = 16 * 1024 * 1024;

export interface Conversion extends Job {
  readonly userId: string;
  /** Reads either form and writes the new one, under the same ETag. */
  readonly store: CloudStore;
  /** An object in the form that it is leaving, unopened. */
  readonly getStored: (key: string) => Promise<CloudObject | null>;
  /** Opens what `getStored` gave. */
  readonly open: (key: string, sealed: Chunks) => Chunks;
  readonly onDamaged: (key: string) => void;
  readonly toSealed: boolean;
  readonly movesVideos: () => Promise<boolean>;
}

/**
 * Brings each object into the new form. The server's listing says what is left, so any device can take it up at any
 * point. One that fails holds up no other, and its failure is thrown at the end. One that does not open is
 * carried over as it is, since the server ends no conversion while an object is left in the old form. One from a
 * newer release is not, and holds up the end, which would erase its key.
 */
export async function convertObjects(context: Context, conversion: Conversion): Promise<'done' | 'wifi'> {
  const { userId, store, getStored, open, onDamaged, toSealed, movesVideos, signal, onProgress } = conversion;

  async function convert(info: ObjectInfo): Promise<void> {
    try {
      await rewrite(info, await store.getObject(info.key, { signal }));
    } catch (error) {
      if (!(error instanceof UnreadableObject)) throw error;
      if (error.reason === 'newer') return convertIfMislabelled(info, error);
      onDamaged(info.key);
      const stored = await getStored(info.key);
      // Under another ETag it may have been mended meanwhile, and is listed again next time.
      if (stored && stored.etag !== info.etag) throw error;
      await rewrite(info, stored && { ...stored, chunks: markedAsDamaged(stored.chunks) });
    }
  }

  async function convertIfMislabelled(info: ObjectInfo, asNewer: UnreadableObject): Promise<void> {
    const stored = await getStored(info.key);
    try {
      await rewrite(info, stored && { ...stored, chunks: open(info.key, markedAsCurrent(stored.chunks)) });
    } catch (error) {
      throw error instanceof UnreadableObject ? asNewer : error;
    }
  }

  async function rewrite({ key, sizeBytes }: ObjectInfo, object: CloudObject | null): Promise<void> {
    if (!object) return;
    const put = (body: Uint8Array | LocalFile): Promise<string> =>
      store.putObject(key, body, { ifMatch: object.etag, signal });
    if (sizeBytes <= PLAIN_CHUNK_BYTES) await put(await collectBytes(object.chunks));
    else await withScratchFile(context, object.chunks, conversion, put);
  }

  const all = await store.list(userPrefix(userId));
  // The smallest first, which are the trips.
  const left = all
    .filter(({ isSealed = false }) => isSealed !== toSealed)
    .sort((a, b) => a.sizeBytes - b.sizeBytes);
  const failures: unknown[] = [];
  let outcome: 'done' | 'wifi' = 'done';
  for (const [index, info] of left.entries()) {
    throwIfCancelled(conversion);
    onProgress?.({ done: all.length - left.length + index, total: all.length });
    if (info.sizeBytes > LARGEST_ON_MOBILE_DATA_BYTES && !(await movesVideos())) {
      outcome = 'wifi';
      break;
    }
    await convert(info).catch((error: unknown) => {
      if (failedWith(error, 'unreachable', 'session_ended', 'encryption_changed')) throw error;
      // Otherwise a device has written it meanwhile, and so in the new form.
      if (!failedWith(error, 'precondition_failed')) failures.push(error);
    });
  }
  if (failures.length > 0) throw failures[0];
  return outcome;
}
