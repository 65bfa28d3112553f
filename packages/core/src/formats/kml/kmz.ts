import { zipSync } from 'fflate';
import { FileError } from '../file-error.ts';
import type { ByteSource } from '../packing/bytes.ts';
import { zipEntries } from '../packing/zip.ts';
import type { ZipEntry } from '../packing/zip.ts';

const MAIN_ENTRY = 'doc.kml';
const SIGN_OF_AN_ARCHIVE = /\.(gpx|fit|tcx|kmz|gz|zip|csv|json)$/i;
/** After so many, the rest of a long directory is not searched for a `doc.kml`. */
const SURE_SIGNS = 1000;

/** A ZIP is a KMZ when it has a `doc.kml` at its top, or one KML file and no other rides. */
export async function findKmlEntry(source: ByteSource): Promise<ZipEntry> {
  let found: ZipEntry | null = null;
  let archiveSigns = 0;
  for await (const entry of zipEntries(source)) {
    if (entry.name.toLowerCase() === MAIN_ENTRY) return entry;
    const isKml = /\.kml$/i.test(entry.name);
    const isSign = isKml ? found !== null : SIGN_OF_AN_ARCHIVE.test(entry.name);
    if (isSign && ++archiveSigns === SURE_SIGNS) break;
    if (isKml) found = entry;
  }
  if (archiveSigns > 0) throw new FileError('archive');
  if (!found) throw new FileError('unknown-format', { code: 'no-track-in-zip' });
  return found;
}

export function packKmz(kml: Uint8Array): Uint8Array {
  return zipSync({ [MAIN_ENTRY]: kml });
}
