import { randomBytes } from 'node:crypto';
import type { LinkChange, LinkInfo, NewLinkBody, Obeyed, PageHead } from '@bike/protocol/links';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import type { Catalog } from '../objects/catalog.ts';
import type { LooseBlobs } from '../objects/loose-blobs.ts';
import { notSignedIn, Refusal, unlessRefused } from '../refusal.ts';
import { DAY_MS } from '../time.ts';
import { condemnFiles, isAlive, noSuchLink } from './rows.ts';

/** A link without stages costs no quota, but it costs a row. */
const MAX_LINKS_PER_USER = 2000;

/** What a rider has shared. An expired link is gone for every purpose, whether or not it is swept yet. */
export interface Links {
  /** A subject's existing link is the answer, and then ends no later than is asked for now. */
  create(userId: string, link: NewLinkBody): Promise<LinkInfo>;
  list(userId: string): Promise<LinkInfo[]>;
  change(userId: string, id: string, change: LinkChange): Promise<void>;
  /** Revoking what is not there succeeds. */
  revoke(userId: string, id: string): Promise<void>;
  revokeAll(userId: string): Promise<void>;
  sweep(): Promise<void>;
}

export function createLinks(
  { db, disk, now }: Pick<Context, 'db' | 'disk' | 'now'>,
  catalog: Catalog,
  loose: LooseBlobs,
): Links {
  const linksOf = (from: Queries, userId: string) =>
    from.selectFrom('links').where('user_id', '=', userId).where(isAlive(now()));

  async function infosOf(from: Queries, links: ReturnType<typeof linksOf>): Promise<LinkInfo[]> {
    const rows = await links.selectAll().orderBy('created_at', 'desc').execute();
    const stages = await from
      .selectFrom('link_stages')
      .selectAll()
      .where('link_id', 'in', links.select('id'))
      .orderBy('place')
      .execute();
    const stagesOf = new Map(rows.map(({ id }): [string, typeof stages] => [id, []]));
    for (const stage of stages) stagesOf.get(stage.link_id)?.push(stage);

    return rows.map((row) => {
      const own = stagesOf.get(row.id) ?? [];
      return {
        id: row.id,
        subjectId: row.subject_id,
        head: JSON.parse(row.head) as PageHead,
        createdAtMs: row.created_at,
        expiresAtMs: row.expires_at,
        sizeBytes: own.reduce((sum, stage) => sum + stage.size_bytes, 0),
        stages: own.map((stage) => ({
          tripId: stage.trip_id,
          version: stage.version,
          obeyed: JSON.parse(stage.obeyed) as Obeyed,
        })),
      };
    });
  }

  async function revoke(userId: string, id: string): Promise<void> {
    const blobIds = await db.write(async (tx) => {
      await catalog.lockUsage(tx, userId);
      const owned = tx.selectFrom('links').select('id').where('id', '=', id).where('user_id', '=', userId);
      if (!(await owned.executeTakeFirst())) return [];
      const condemned = await condemnFiles(tx, { catalog, loose }, { userId, linkId: id });
      await tx.deleteFrom('links').where('id', '=', id).execute();
      return condemned;
    });
    await loose.erase(blobIds);
  }

  const everyLink = db.read.selectFrom('links').select(['id', 'user_id']);
  async function revokeEach(some: typeof everyLink): Promise<void> {
    for (const { id, user_id } of await some.execute()) await revoke(user_id, id);
  }

  return {
    list: (userId) => infosOf(db.read, linksOf(db.read, userId)),
    revoke,
    revokeAll: (userId) => revokeEach(everyLink.where('user_id', '=', userId)),
    sweep: () => revokeEach(everyLink.where('expires_at', '<=', now())),

    async create(userId, { subjectId, head, expiresInDays }) {
      await disk.requireRoom(0);
      const link = {
        id: randomBytes(16).toString('base64url'),
        subjectId,
        head,
        createdAtMs: now(),
        expiresAtMs: expiresInDays && now() + expiresInDays * DAY_MS,
      };
      const outcome = await db.write(async (tx) => {
        if (!(await catalog.lockUsage(tx, userId))) return notSignedIn();
        const own = linksOf(tx, userId);
        const existing = (await infosOf(tx, own.where('subject_id', '=', subjectId))).at(0);
        if (existing) return endingBy(tx, existing, link.expiresAtMs);
        if ((await own.select('id').execute()).length >= MAX_LINKS_PER_USER)
          return new Refusal('quota_full', 'There are too many links. Revoke some.');
        await tx
          .insertInto('links')
          .values({
            id: link.id,
            user_id: userId,
            subject_id: subjectId,
            head: JSON.stringify(head),
            created_at: link.createdAtMs,
            expires_at: link.expiresAtMs,
          })
          .execute();
        return { ...link, sizeBytes: 0, stages: [] };
      });
      return unlessRefused(outcome);
    },

    async change(userId, id, { subjectId, ...head }) {
      const { numUpdatedRows } = await db.write((tx) =>
        tx
          .updateTable('links')
          .set({ head: JSON.stringify(head), subject_id: subjectId })
          .where('id', '=', id)
          .where('user_id', '=', userId)
          .where(isAlive(now()))
          .executeTakeFirstOrThrow(),
      );
      if (!numUpdatedRows) throw noSuchLink();
    },
  };
}

async function endingBy(tx: Queries, link: LinkInfo, expiresAtMs: number | null): Promise<LinkInfo> {
  if (expiresAtMs === null || expiresAtMs >= (link.expiresAtMs ?? Infinity)) return link;
  await tx.updateTable('links').set({ expires_at: expiresAtMs }).where('id', '=', link.id).execute();
  return { ...link, expiresAtMs };
}
