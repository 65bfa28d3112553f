import { rename, rm, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { i18n } from '@bike/messages/i18n';
import { Command } from 'commander';
import { explainFailure } from '../explain-failure.ts';

const OUTPUT_NAME = /\.(gpx|kml|kmz|fit)(\.gz)?$/;

export function convertCommand(): Command {
  return new Command('convert')
    .description(
      i18n.t('write a GPX, KML, KMZ, FIT or TCX file in the format that the extension of <out> names'),
    )
    .argument('<in>')
    .argument('<out>', i18n.t('ends in .gpx, .kml, .kmz or .fit, and may add .gz'))
    .option('--rescue', i18n.t('read as much as there is of a file that is cut off'))
    .action(convert);
}

async function convert(inPath: string, outPath: string, options: { rescue?: boolean }): Promise<void> {
  const [, extension, gzip] = OUTPUT_NAME.exec(outPath.toLowerCase()) ?? [];
  if (!extension)
    throw new Error(i18n.t('{outPath}: the name must end in .gpx, .kml, .kmz or .fit', { outPath }));
  const { failureOf, readRoute } = await import('../read-route.ts');
  const { writeRouteFile } = await import('@bike/core/formats/write');
  const { documentFrom } = await import('@bike/logbook/export/exports');
  const { isPlannedRoute } = await import('@bike/core/formats/pace-of-track');
  const { packKmz } = await import('@bike/core/formats/kml/kmz');

  const { file, draft } = await readRoute(inPath, options).catch((error: unknown) => {
    throw new Error(`${inPath}: ${failureOf(inPath, error).message}`);
  });
  const document = documentFrom({
    ...draft,
    // A guess must not cost a file its times. Only FIT has to choose between a ride and a course.
    kind: extension === 'fit' || isPlannedRoute(file) ? draft.kind : 'ride',
    name: file.name ?? draft.name,
    notes: file.description ?? '',
    media: [],
  });
  const format = extension === 'gpx' || extension === 'fit' ? extension : 'kml';
  const content = Buffer.concat([...writeRouteFile(format, document)]);
  const bytes = extension === 'kmz' ? packKmz(content) : content;
  await replaceFile(outPath, gzip ? gzipSync(bytes) : bytes);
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
