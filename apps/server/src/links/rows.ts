import { type Expression, sql, type SqlBool } from 'kysely';
import type { Queries } from '../db/database.ts';
import type { Catalog } from '../objects/catalog.ts';
import type { LooseBlobs } from '../objects/loose-blobs.ts';
import { Refusal } from '../refusal.ts';

export const isAlive = (nowMs: number): Expression<SqlBool> =>
  sql`(links.expires_at is null or links.expires_at > ${nowMs})`;

export const noSuchLink = (): Refusal => new Refusal('not_found', 'This link is no longer shared.');

/** Takes one stage, or all, out of a link and its owner's usage. Gives the blobs to erase after the commit. */
export async function condemnFiles(
  tx: Queries,
  { catalog, loose }: { catalog: Catalog; loose: LooseBlobs },
  { userId, linkId, tripId }: { userId: string; linkId: string; tripId?: string },
): Promise<string[]> {
  const ofLink = tx.deleteFrom('link_stages').where('link_id', '=', linkId);
  const stages = await (tripId === undefined ? ofLink : ofLink.where('trip_id', '=', tripId))
    .returning(['blobs', 'size_bytes'])
    .execute();
  await catalog.addBytes(tx, userId, -stages.reduce((sum, stage) => sum + stage.size_bytes, 0));
  const ids = stages.flatMap((stage) => blobsOf(stage).map(({ id }) => id));
  for (const id of ids) await loose.condemn(tx, id);
  return ids;
}

export interface StageBlob {
  id: string;
  sizeBytes: number;
}

/** The ride as JSON, and then its photos. A withheld stage has none. */
export const blobsOf = (stage: { blobs: string }): StageBlob[] => JSON.parse(stage.blobs) as StageBlob[];
