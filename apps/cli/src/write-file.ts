import { rename, rm, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import type { TripDocument } from '@bike/core/formats/trip-document';
import { i18n } from '@bike/messages/i18n';
import { explainFailure } from './explain-failure.ts';

const OUTPUT_NAME = /\.(gpx|kml|kmz|fit)(\.gz)?$/;

export interface FileWriter {
  readonly format: 'gpx' | 'kml' | 'fit';
  write(document: TripDocument): Promise<void>;
}

/** In the format that the path's extension names. It throws at once if that is none. */
export function writerFor(outPath: string): FileWriter {
  const [, extension, gzip] = OUTPUT_NAME.exec(outPath.toLowerCase()) ?? [];
  if (!extension)
    throw new Error(i18n.t('{outPath}: the name must end in .gpx, .kml, .kmz or .fit', { outPath }));
  const format = extension === 'gpx' || extension === 'fit' ? extension : 'kml';
  return {
    format,
    async write(document) {
      const { writeRouteFile } = await import('@bike/core/formats/write');
      const { packKmz } = await import('@bike/core/formats/kml/kmz');
      const content = Buffer.concat([...writeRouteFile(format, document)]);
      const bytes = extension === 'kmz' ? packKmz(content) : content;
      await replaceFile(outPath, gzip ? gzipSync(bytes) : bytes);
    },
  };
}

/** Written aside first, so that a full disk does not cost the file that is there, which may be the input. */
async function replaceFile(path: string, bytes: Uint8Array): Promise<void> {
  const draft = `${path}.${process.pid}.part`;
  try {
    await writeFile(draft, bytes);
    await rename(draft, path);
  } catch (error) {
    await rm(draft).catch(() => undefined);
    throw new Error(`${path}: ${explainFailure(error, 'written')}`, { cause: error });
  }
}
