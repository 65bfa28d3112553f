import { i18n } from '@bike/messages/i18n';
import { Command } from 'commander';
import { writerFor } from '../write-file.ts';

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
  const writer = writerFor(outPath);
  const { failureOf, readRoute } = await import('../read-route.ts');
  const { documentFrom } = await import('@bike/logbook/export/exports');
  const { isPlannedRoute } = await import('@bike/core/formats/pace-of-track');

  const { file, draft } = await readRoute(inPath, options).catch((error: unknown) => {
    throw new Error(`${inPath}: ${failureOf(inPath, error).message}`);
  });
  const document = documentFrom({
    ...draft,
    // A guess must not cost a file its times. Only FIT has to choose between a ride and a course.
    kind: writer.format === 'fit' || isPlannedRoute(file) ? draft.kind : 'ride',
    name: file.name ?? draft.name,
    notes: file.description ?? '',
    media: [],
  });
  await writer.write(document);
}
