import { count, countDistinct, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Exports } from '../exports/exports.ts';
import { isKept } from '../library/conditions.ts';
import type { Media } from '../media/media.ts';
import type { Job } from '../pace.ts';
import { mediaItems, trips } from '../trips/schema.ts';
import { createBulkImport } from './bulk-import.ts';
import type { BulkImport } from './bulk-import.ts';
import type { ExportedLibrary } from './export-everything.ts';

/** Brings whole libraries in, and takes this one away. */
export interface Archive {
  readonly bulkImport: BulkImport;
  /** What `exportEverything` would write. */
  exportable(): Promise<{ tripCount: number; mediaCount: number }>;
  exportEverything(job?: Job): Promise<ExportedLibrary>;
}

export function createArchive(context: Context, features: { media: Media; exports: Exports }): Archive {
  const { read } = context.db;
  return {
    bulkImport: createBulkImport(context, features.media),
    async exportable() {
      const [{ tripCount }] = await read.select({ tripCount: count() }).from(trips).where(isKept);
      const [{ mediaCount }] = await read
        .select({ mediaCount: countDistinct(mediaItems.id) })
        .from(mediaItems)
        .innerJoin(trips, eq(trips.id, mediaItems.tripId))
        .where(isKept);
      return { tripCount, mediaCount };
    },
    async exportEverything(job = {}) {
      const { exportEverything } = await import('./export-everything.ts');
      return exportEverything(context, features, job);
    },
  };
}
