import { and, count, desc, eq, exists, inArray, ne, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { inBatches } from '../../db/batches.ts';
import type { Reader } from '../../db/database.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import { isKept } from '../../trips/conditions.ts';
import { trips } from '../../trips/schema.ts';
import type { Obstacle } from './links.ts';
import { cloudLinks } from './schema.ts';

/** Where a trip stands with the signed-in account: `cloudState`, with its reason. */
export type BackupStatus =
  Obstacle | 'local' | 'removed' | 'unconfirmed' | 'otherAccount' | 'removing' | 'uploading' | 'synced';

export interface BackupStatuses {
  of(tripId: string): Promise<BackupStatus>;
  counts(): Promise<Partial<Record<BackupStatus, number>>>;
  /** Newest first. */
  list(): Promise<{ tripId: string; status: BackupStatus }[]>;
}

export function statuses(db: Reader, userId: string): BackupStatuses {
  const other = alias(cloudLinks, 'other');
  const ownedByOther = db
    .select()
    .from(other)
    .where(and(eq(other.tripId, trips.id), ne(other.userId, userId)));
  const status = sql<BackupStatus>`case
    when coalesce(${cloudLinks.intent}, 'none') = 'none' and ${exists(ownedByOther)} then 'otherAccount'
    when ${cloudLinks.intent} = 'remove' then 'removing'
    when ${cloudLinks.intent} = 'removed' then 'removed'
    when ${cloudLinks.intent} is not 'keep' then 'local'
    when ${cloudLinks.obstacle} is null and ${trips.cloudState} = 'error' then 'unconfirmed'
    else coalesce(${cloudLinks.obstacle}, ${trips.cloudState}) end`;
  const link = and(eq(cloudLinks.tripId, trips.id), eq(cloudLinks.userId, userId));
  const select = (where: SQL): Promise<{ tripId: string; status: BackupStatus }[]> =>
    db
      .select({ tripId: trips.id, status })
      .from(trips)
      .leftJoin(cloudLinks, link)
      .where(where)
      .orderBy(desc(trips.startedAtMs));

  return {
    of: async (tripId) => (await select(eq(trips.id, tripId))).at(0)?.status ?? 'local',
    list: () => select(isKept),
    async counts() {
      const rows = await db
        .select({ status, trips: count() })
        .from(trips)
        .leftJoin(cloudLinks, link)
        .where(isKept)
        .groupBy(sql`1`);
      return Object.fromEntries(rows.map((row) => [row.status, row.trips]));
    },
  };
}

/** What deleting or erasing some trips does to the cloud. */
export interface CloudReach {
  /** They go from the signed-in account's cloud, and from its other devices. */
  readonly deleted: number;
  /** A cloud keeps them, and Restore brings them back. */
  readonly kept: number;
}

export async function cloudReach(
  db: Reader,
  userId: string | null,
  tripIds: readonly string[],
): Promise<CloudReach> {
  const [deleted, kept] = [new Set<string>(), new Set<string>()];
  for (const batch of inBatches(tripIds)) {
    for (const link of await db.select().from(cloudLinks).where(inArray(cloudLinks.tripId, batch))) {
      if (link.intent === 'keep' && (link.userId === userId || isDeleted(link))) deleted.add(link.tripId);
      else if (link.etag !== null && !isDeleted(link) && link.intent !== 'remove') kept.add(link.tripId);
    }
  }
  return { deleted: deleted.size, kept: kept.size };
}
