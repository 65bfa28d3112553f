import { buffer } from 'node:stream/consumers';
import type { PageHead, PageRide } from '@bike/protocol/links';
import type { Context } from '../context.ts';
import { blobsOf, isAlive, noSuchLink, type StageBlob } from './rows.ts';

export interface SharedStage {
  ride: StageBlob;
  photos: StageBlob[];
}

export interface SharedLink {
  head: PageHead;
  stages: SharedStage[];
}

/** What anyone who knows a link's id may read. */
export interface Visits {
  /** Undefined from the moment that the link or its account has ended. */
  find(id: string): Promise<SharedLink | undefined>;
  read(blob: StageBlob): Promise<Buffer>;
  rides(stages: readonly SharedStage[]): Promise<PageRide[]>;
}

export function createVisits({ db, blobs, now }: Pick<Context, 'db' | 'blobs' | 'now'>): Visits {
  async function read({ id, sizeBytes }: StageBlob): Promise<Buffer> {
    const body = await blobs.read(id, sizeBytes);
    if (!body) throw noSuchLink();
    return Buffer.isBuffer(body) ? body : buffer(body);
  }

  return {
    read,
    rides: (stages) =>
      Promise.all(stages.map(async ({ ride }) => JSON.parse(String(await read(ride))) as PageRide)),
    async find(id) {
      const link = await db.read
        .selectFrom('links')
        .innerJoin('users', 'users.id', 'links.user_id')
        .select('head')
        .where('links.id', '=', id)
        .where('is_closed', '=', 0)
        .where(isAlive(now()))
        .executeTakeFirst();
      if (!link) return undefined;
      const stages = await db.read
        .selectFrom('link_stages')
        .select('blobs')
        .where('link_id', '=', id)
        .orderBy('place')
        .orderBy('trip_id')
        .execute();
      return {
        head: JSON.parse(link.head) as PageHead,
        stages: stages.map(blobsOf).map(([ride, ...photos]) => ({ ride, photos })),
      };
    },
  };
}
