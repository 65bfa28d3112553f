import { writeFit } from './fit/write-fit.ts';
import { writeGpx } from './gpx/write-gpx.ts';
import { writeKml } from './kml/write-kml.ts';
import type { TripDocument } from './trip-document.ts';

export const EXPORT_FORMATS = {
  gpx: { write: writeGpx, mimeType: 'application/gpx+xml' },
  kml: { write: writeKml, mimeType: 'application/vnd.google-earth.kml+xml' },
  fit: { write: writeFit, mimeType: 'application/vnd.ant.fit' },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** The file's bytes, piece by piece. */
export function* writeRouteFile(format: ExportFormat, document: TripDocument): Iterable<Uint8Array> {
  const encoder = new TextEncoder();
  for (const piece of EXPORT_FORMATS[format].write(document))
    yield typeof piece === 'string' ? encoder.encode(piece) : piece;
}
