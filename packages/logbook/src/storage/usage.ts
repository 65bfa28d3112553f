import { count, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Maps } from '../maps/maps.ts';
import { pacer } from '../pace.ts';
import { isKept } from '../trips/conditions.ts';
import { mediaItems, trips } from '../trips/schema.ts';

/** What takes the space on this device, in bytes. */
export interface StorageUsage {
  readonly trips: number;
  /** The app's own copies. Those in the phone's library take none. */
  readonly media: number;
  /** With their photos and videos. */
  readonly deleted: number;
  readonly maps: number;
}

export interface Storage {
  usage(): Promise<StorageUsage>;
}

export const createStorage = (context: Context, maps: Maps): Storage => ({
  usage: () => measure(context, maps),
});

async function measure({ db, files, room }: Context, maps: Maps): Promise<StorageUsage> {
  const [{ points, deletedPoints }] = await db.read
    .select({
      points: sql<number>`total(${trips.pointCount})`,
      deletedPoints: sql<number>`total(${trips.pointCount} * (not ${isKept}))`,
    })
    .from(trips);
  const copies = await db.read
    .select({ path: sql<string>`${mediaItems.filePath}`, keepers: count(sql`iif(${isKept}, 1, null)`) })
    .from(mediaItems)
    .innerJoin(trips, sql`${trips.id} = ${mediaItems.tripId}`)
    .where(isNotNull(mediaItems.filePath))
    .groupBy(mediaItems.filePath);
  const databaseBytes = await room.databaseBytes();
  const deleted = Math.round((databaseBytes * deletedPoints) / (points || 1));
  const usage = { trips: databaseBytes - deleted, deleted, media: 0, maps: await maps.storedBytes() };
  const pace = pacer();
  for (const { path, keepers } of copies) {
    usage[keepers > 0 ? 'media' : 'deleted'] += (await files.open(path))?.sizeBytes ?? 0;
    await pace();
  }
  return usage;
}
