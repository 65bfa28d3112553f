import { isConverting, phaseOf, sealingAllowanceBytes, writesSealed } from '@bike/protocol/encryption';
import { maxObjectBytes, type ObjectInfo } from '@bike/protocol/objects';
import bytes from 'bytes';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import { keyringOf, refuseOutdated } from '../encryption/guard.ts';
import { notSignedIn, Refusal, unlessRefused } from '../refusal.ts';
import { MINUTE_MS } from '../time.ts';
import { type Catalog, type Entry, etagOf, infoOf, type Usage } from './catalog.ts';
import type { LooseBlobs } from './loose-blobs.ts';
import { allowsWrite, preconditionFailed } from './preconditions.ts';
import type { Target } from './target.ts';

/** Empty objects cost no quota, but each costs a row and a file. */
const MAX_OBJECTS_PER_USER = 500_000;
/** What a user's unfinished uploads may hold beyond one quota's worth. */
const ARRIVING_SLACK_BYTES = 64 * 1024 * 1024;
/** The disk is asked again after this much, since other uploads fill it too. */
const DISK_CHECK_BYTES = 1024 * 1024;

type Blob = Pick<Entry, 'blob_id' | 'size_bytes'>;

/** `declaredBytes` is the Content-Length, or 0 where the body comes without one. */
export type Upload = (
  target: Target,
  body: AsyncIterable<Buffer>,
  declaredBytes: number,
) => Promise<ObjectInfo>;

/** A deletion is a tombstone in a trip's place, and a removal a note in the settings. */
const makesRoom = ({ kind }: Target, old: Entry | undefined, sizeBytes: number): boolean =>
  kind === 'settings' || (kind === 'trip' && old !== undefined && sizeBytes <= old.size_bytes);

/**
 * The body streams into a new blob, and one transaction then points the key at it. A write is judged
 * before its first byte and as it grows, to refuse early, and again under the user's lock, to be exact.
 */
export function createUpload(
  { db, blobs, disk, settings }: Pick<Context, 'db' | 'blobs' | 'disk' | 'settings'>,
  catalog: Catalog,
  loose: LooseBlobs,
): Upload {
  const arrivingBytes = new Map<string, number>();

  function countArriving(userId: string, changeBytes: number): number {
    const totalBytes = (arrivingBytes.get(userId) ?? 0) + changeBytes;
    if (totalBytes > 0) arrivingBytes.set(userId, totalBytes);
    else arrivingBytes.delete(userId);
    return totalBytes;
  }

  function judge(
    target: Target,
    usage: Usage,
    old: Entry | undefined,
    sizeBytes: number,
  ): Refusal | undefined {
    const keyring = keyringOf(usage);
    const refusal = refuseOutdated(target, keyring);
    if (refusal) return refusal;
    if (target.isConversion && !(old && isConverting(phaseOf(keyring)))) return preconditionFailed();
    const isSealed = writesSealed(phaseOf(keyring));
    const limitBytes = maxObjectBytes[target.kind];
    if (sizeBytes > limitBytes + (isSealed ? sealingAllowanceBytes(limitBytes) : 0)) {
      return new Refusal('too_large', `A ${target.kind} object can be ${bytes.format(limitBytes)} at most.`);
    }
    if (!allowsWrite(target, old && etagOf(old))) return preconditionFailed();
    // Shrinking always works, even over the quota: it is how a tombstone makes room. So does sealing.
    const growthBytes = sizeBytes - (old?.size_bytes ?? 0);
    const freeBytes = isSealed && old?.is_sealed === 0 ? sealingAllowanceBytes(old.size_bytes) : 0;
    const isOverQuota = growthBytes > freeBytes && usage.used_bytes + growthBytes > settings.quotaBytes;
    if (isOverQuota || (!old && usage.object_count >= MAX_OBJECTS_PER_USER)) {
      return new Refusal('quota_full', 'Cloud storage full');
    }
    return undefined;
  }

  async function receive(
    userId: string,
    body: AsyncIterable<Buffer>,
    checkSize: (sizeBytes: number) => Promise<void>,
  ): Promise<Blob> {
    const entry = { blob_id: await loose.begin(), size_bytes: 0 };
    async function* metered(): AsyncGenerator<Buffer> {
      for await (const chunk of body) {
        entry.size_bytes += chunk.length;
        const totalBytes = countArriving(userId, chunk.length);
        await checkSize(entry.size_bytes);
        // Each of many parallel uploads may fit the quota while together they fill the disk.
        if (totalBytes > settings.quotaBytes + ARRIVING_SLACK_BYTES) {
          throw new Refusal('rate_limited', 'Too much is being uploaded at once. Try again.', MINUTE_MS);
        }
        yield chunk;
      }
    }
    try {
      await blobs.write(entry.blob_id, metered());
      return entry;
    } catch (error) {
      await loose.abandon(entry.blob_id);
      throw error;
    } finally {
      countArriving(userId, -entry.size_bytes);
    }
  }

  async function commit(
    tx: Queries,
    target: Target,
    blob: Blob,
  ): Promise<{ entry: Entry; old?: Entry } | Refusal> {
    const usage = await catalog.lockUsage(tx, target.userId);
    if (!usage) return notSignedIn();
    const old = await catalog.current(tx, target);
    const refusal = judge(target, usage, old, blob.size_bytes);
    if (refusal) return refusal;
    if (!(await loose.adopt(tx, blob.blob_id))) {
      return new Refusal('unavailable', 'The upload was given up before it ended. Try again.');
    }
    const entry = {
      ...blob,
      key: target.key,
      is_sealed: Number(writesSealed(phaseOf(keyringOf(usage)))),
      kept_etag: old && target.isConversion ? etagOf(old) : null,
    };
    await catalog.replace(tx, target.userId, old, entry);
    if (old) await loose.condemn(tx, old.blob_id);
    return { entry, old };
  }

  return async (target, body, declaredBytes) => {
    const usage = unlessRefused((await catalog.usage(db.read, target.userId)) ?? notSignedIn());
    const old = await catalog.current(db.read, target);
    let checkedBytes = -Infinity;
    async function checkSize(sizeBytes: number): Promise<void> {
      unlessRefused(judge(target, usage, old, sizeBytes));
      if (makesRoom(target, old, sizeBytes) || Math.abs(sizeBytes - checkedBytes) < DISK_CHECK_BYTES) return;
      await disk.requireRoom(checkedBytes < 0 ? sizeBytes : DISK_CHECK_BYTES);
      checkedBytes = sizeBytes;
    }
    await checkSize(declaredBytes);

    const blob = await receive(target.userId, body, checkSize);
    // If this throws, the commit may yet have happened. The blob stays, and a sweep can tell.
    const outcome = await db.write((tx) => commit(tx, target, blob));
    const spent = outcome instanceof Refusal ? blob : outcome.old;
    await loose.erase(spent ? [spent.blob_id] : []);
    return infoOf(unlessRefused(outcome).entry);
  };
}
