import { buffer } from 'node:stream/consumers';
import type { PageHead, PageRide } from '@bike/protocol/links';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { blobsOf, isAlive, noSuchLink, type StageBlob } from './rows.ts';

const MAX_RENDERED_BYTES = 64 * 1024 * 1024;

type Render = (rides: PageRide[]) => string | Uint8Array;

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
  rideOf(stage: SharedStage): Promise<PageRide>;
  /** Made once for each address and content, however many ask, since a long tour's page takes most of a second. */
  rendered(address: string, link: SharedLink, render: Render): Promise<Buffer>;
}

export function createVisits({ db, blobs, now }: Pick<Context, 'db' | 'blobs' | 'now'>): Visits {
  async function read({ id, sizeBytes }: StageBlob): Promise<Buffer> {
    const body = await blobs.read(id, sizeBytes);
    if (!body) throw noSuchLink();
    return Buffer.isBuffer(body) ? body : buffer(body);
  }

  const rideOf = async ({ ride }: SharedStage): Promise<PageRide> =>
    JSON.parse(String(await read(ride))) as PageRide;

  const renderings = new LRUCache<string, Buffer, { link: SharedLink; render: Render }>({
    maxSize: MAX_RENDERED_BYTES,
    sizeCalculation: (body, key) => body.length + key.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: { link, render } }) =>
      Buffer.from(render(await Promise.all(link.stages.map(rideOf)))),
  });

  return {
    read,
    rideOf,
    rendered: (address, link, render) =>
      renderings.forceFetch(JSON.stringify([address, link]), { context: { link, render } }),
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
        stages: stages
          .map(blobsOf)
          .filter((files) => files.length > 0)
          .map(([ride, ...photos]) => ({ ride, photos })),
      };
    },
  };
}
