import type { TripDocument } from '@bike/core/formats/trip-document';
import type { ExportFormat } from '@bike/core/formats/write';
import type { Context } from '../context.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import type { LocalFile } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import { pacer } from '../pace.ts';
import type { SettingValues } from '../settings/values.ts';
import type { WholeTrip } from '../trips/trip.ts';

/** A file for the share sheet. It is deleted at the next launch. */
export interface ExportedFile {
  readonly file: LocalFile;
  readonly mimeType: string;
}

export interface Exports {
  documentOf(tripId: string): Promise<TripDocument>;
  write(document: TripDocument, format: ExportFormat): Promise<ExportedFile>;
  exportTrip(tripId: string, format: ExportFormat): Promise<ExportedFile>;
}

/** All of a trip that a file can say. */
export function documentFrom(
  { name, notes, kind, ride, media }: WholeTrip,
  { lineColor, lineWidth }: SettingValues,
): TripDocument {
  // With the made-up times of a course, the file would come back as a ride.
  const track = kind === 'route' ? { ...ride.track, timeMs: null } : ride.track;
  return { name, description: notes, track, media, line: { color: lineColor, width: lineWidth } };
}

export function createExports({ trips, settings, files, newId }: Context): Exports {
  const documentOf = async (tripId: string): Promise<TripDocument> =>
    documentFrom(await trips.whole(tripId, pacer()), settings.current());

  async function write(document: TripDocument, format: ExportFormat): Promise<ExportedFile> {
    const { EXPORT_FORMATS, writeRouteFile } = await import('@bike/core/formats/write');
    const { safeFileName } = await import('@bike/core/formats/file-name');
    const pace = pacer();
    async function* pieces(): AsyncIterable<Uint8Array> {
      for (const piece of writeRouteFile(format, document)) {
        yield piece;
        await pace();
      }
    }
    const path = `${SCRATCH_FOLDER}/exports/${newId()}/${safeFileName(document.name, format)}`;
    return { file: await writeFile(files, path, pieces()), mimeType: EXPORT_FORMATS[format].mimeType };
  }

  return { documentOf, write, exportTrip: async (tripId, format) => write(await documentOf(tripId), format) };
}
