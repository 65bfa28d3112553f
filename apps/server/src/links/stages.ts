import { Readable } from 'node:stream';
import { bareJpeg } from '@bike/core/privacy/bare-jpeg';
import type { PageHead, StageBody } from '@bike/protocol/links';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import type { Catalog, Usage } from '../objects/catalog.ts';
import type { LooseBlobs } from '../objects/loose-blobs.ts';
import { notSignedIn, Refusal, unlessRefused } from '../refusal.ts';
import { blobsOf, condemnFiles, isAlive, noSuchLink, type StageBlob } from './rows.ts';

const MAX_STAGES = { ride: 1, tour: 400 };
/** A page is made from all of a link's rides at once. */
const MAX_RIDE_BYTES_PER_LINK = 32 * 1024 * 1024;

export interface StageAddress {
  userId: string;
  linkId: string;
  tripId: string;
}

/** The rides of a link. Each is replaced as a whole, with its photos. */
export interface Stages {
  put(at: StageAddress, stage: StageBody): Promise<void>;
  remove(at: StageAddress): Promise<void>;
}

interface StageSize {
  rideBytes: number;
  /** All that counts against the quota. */
  sizeBytes: number;
}

function checkedPhoto(base64: string): Buffer {
  const photo = bareJpeg(Buffer.from(base64, 'base64'));
  if (!photo) throw new Refusal('bad_request', 'A photo must be a JPEG.');
  return Buffer.from(photo.jpeg);
}

export function createStages(
  { db, blobs, disk, settings, now }: Pick<Context, 'db' | 'blobs' | 'disk' | 'settings' | 'now'>,
  catalog: Catalog,
  loose: LooseBlobs,
): Stages {
  const findLink = (from: Queries, { userId, linkId }: StageAddress) =>
    from
      .selectFrom('links')
      .select('head')
      .where('id', '=', linkId)
      .where('user_id', '=', userId)
      .where(isAlive(now()))
      .executeTakeFirst();

  async function judge(
    from: Queries,
    at: StageAddress,
    { rideBytes, sizeBytes }: StageSize,
    usage?: Usage,
  ): Promise<Refusal | undefined> {
    if (!usage) return notSignedIn();
    const link = await findLink(from, at);
    if (!link) return noSuchLink();
    const stages = await from
      .selectFrom('link_stages')
      .selectAll()
      .where('link_id', '=', at.linkId)
      .execute();
    const others = stages.filter(({ trip_id }) => trip_id !== at.tripId);
    const ridesBytes = others.reduce((sum, stage) => sum + (blobsOf(stage).at(0)?.sizeBytes ?? 0), rideBytes);
    if (
      others.length >= MAX_STAGES[(JSON.parse(link.head) as PageHead).kind] ||
      ridesBytes > MAX_RIDE_BYTES_PER_LINK
    )
      return new Refusal('too_large', 'This link holds no more stages.');
    const growthBytes = sizeBytes - (stages.find((stage) => !others.includes(stage))?.size_bytes ?? 0);
    if (growthBytes > 0 && usage.used_bytes + growthBytes > settings.quotaBytes)
      return new Refusal('quota_full', 'Cloud storage full');
    return undefined;
  }

  async function write(files: Buffer[]): Promise<StageBlob[]> {
    const written: StageBlob[] = [];
    try {
      for (const file of files) {
        const id = await loose.begin();
        written.push({ id, sizeBytes: file.length });
        await blobs.write(id, Readable.from([file]));
      }
      return written;
    } catch (error) {
      for (const { id } of written) await loose.abandon(id);
      throw error;
    }
  }

  return {
    async put(at, { ride, photos, version, obeyed, place }) {
      const files = ride ? [Buffer.from(JSON.stringify(ride)), ...photos.map(checkedPhoto)] : [];
      const marks = JSON.stringify(obeyed);
      const size = {
        rideBytes: files.at(0)?.length ?? 0,
        sizeBytes: sizeOf(files) + Buffer.byteLength(marks),
      };
      // Judged before the first byte, to refuse early, and again under the user's lock, to be exact.
      unlessRefused(await judge(db.read, at, size, await catalog.usage(db.read, at.userId)));
      await disk.requireRoom(size.sizeBytes);
      const written = await write(files);
      const outcome = await db.write(async (tx) => {
        const refusal = await judge(tx, at, size, await catalog.lockUsage(tx, at.userId));
        if (refusal) return refusal;
        for (const { id } of written)
          if (!(await loose.adopt(tx, id)))
            throw new Refusal('unavailable', 'The upload was given up before it ended. Try again.');
        const replaced = await condemnFiles(tx, { catalog, loose }, at);
        await catalog.addBytes(tx, at.userId, size.sizeBytes);
        await tx
          .insertInto('link_stages')
          .values({
            ...{ link_id: at.linkId, trip_id: at.tripId, place, version, obeyed: marks },
            ...{ blobs: JSON.stringify(written), size_bytes: size.sizeBytes },
          })
          .execute();
        return replaced;
      });
      await loose.erase(outcome instanceof Refusal ? written.map(({ id }) => id) : outcome);
      unlessRefused(outcome);
    },

    async remove(at) {
      const outcome = await db.write(async (tx) => {
        await catalog.lockUsage(tx, at.userId);
        return (await findLink(tx, at)) ? condemnFiles(tx, { catalog, loose }, at) : noSuchLink();
      });
      await loose.erase(unlessRefused(outcome));
    },
  };
}

const sizeOf = (files: Buffer[]): number => files.reduce((sum, file) => sum + file.length, 0);
