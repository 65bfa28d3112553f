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
import type { Nature } from './draft.ts';
import type { ImportPreview, Leniency, PreviewedTrip } from './preview.ts';

/** Imports one file at a time, or many with `bulk`. */
export interface Imports {
  download(url: string, job?: Job): Promise<LocalFile>;
  preview(source: ByteSource, job?: Job, leniency?: Leniency): Promise<ImportPreview>;
  /** The same file, taken for what the rider says that it is. */
  revise(preview: ImportPreview, change: Partial<Nature>): Promise<ImportPreview>;
  /** Saves a preview, or one of its outings. Saving it twice gives one trip. */
  save(previewed: PreviewedTrip, name?: string): Promise<Trip>;
  readonly bulk: BulkImport;
}

// The readers and the map of time zones stay off the start-up path.
const loadPreview = () => import('./preview.ts');

export function createImports(context: Context, { http }: HttpPorts, media: Media): Imports {
  const { db, trips } = context;
  return {
    bulk: createBulkImport(context, media),
    download: (url, job = {}) => download({ ...context, http }, url, job),
    preview: async (source, job = {}, leniency = {}) =>
      (await loadPreview()).previewFile(context, source, job, leniency),
    revise: async (preview, change) => ({
      ...preview,
      ...(await (
        await loadPreview()
      ).previewAs(context, preview.file, { ...preview.nature, ...change }, pacer())),
    }),
    async save({ draft, isTooShort }, name = draft.name) {
      if (isTooShort) throw new RiderError({ code: 'import-too-short', minDistanceM: MIN_TRIP_DISTANCE_M });
      const prepared = await trips.prepare(draft, pacer());
      return db.write(async (tx) => {
        const writer = trips.within(tx);
        const saved = await writer.find(draft.id);
        if (saved) return saved;
        const added = await writer.add(prepared);
        // As an edit, so that no later archive renames what the rider has named.
        return name === draft.name ? added : writer.edit(added.id, { name });
      });
    },
  };
}
