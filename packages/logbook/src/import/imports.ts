import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { ByteSource } from '@bike/core/formats/packing/bytes';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import type { LocalFile } from '../files/ports.ts';
import type { HttpPorts } from '../http/ports.ts';
import type { Media } from '../media/media.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { Trip } from '../trips/trip.ts';
import { createBulkImport } from './bulk/bulk-import.ts';
import type { BulkImport } from './bulk/bulk-import.ts';
import { download } from './download.ts';
import type { ImportPreview } from './preview.ts';

/** Imports one file at a time, or many with `bulk`. */
export interface Imports {
  download(url: string, job?: Job): Promise<LocalFile>;
  preview(source: ByteSource, job?: Job): Promise<ImportPreview>;
  /** Saving one preview twice gives one trip. */
  save(preview: ImportPreview, name?: string): Promise<Trip>;
  readonly bulk: BulkImport;
}

export function createImports(context: Context, { http }: HttpPorts, media: Media): Imports {
  const { db, trips } = context;
  return {
    bulk: createBulkImport(context, media),
    download: (url, job = {}) => download({ ...context, http }, url, job),
    async preview(source, job = {}) {
      // The readers and the map of time zones stay off the start-up path.
      const { previewFile } = await import('./preview.ts');
      return previewFile(context, source, job);
    },
    async save({ draft, isTooShort }, name = draft.name) {
      if (isTooShort) throw new RiderError({ code: 'import-too-short', minDistanceM: MIN_TRIP_DISTANCE_M });
      const prepared = await trips.prepare({ ...draft, name }, pacer());
      return db.write(async (tx) => {
        const writer = trips.within(tx);
        return (await writer.find(draft.id)) ?? writer.add(prepared);
      });
    },
  };
}
