import { i18n } from '@bike/messages/i18n';
import { Command } from 'commander';

export function inspectCommand(): Command {
  return new Command('inspect')
    .description(i18n.t('print the figures of GPX, KML, KMZ, FIT and TCX files, gzipped or not'))
    .argument('<file...>')
    .option('--json', i18n.t('print one line of JSON for each file'))
    .option('--rescue', i18n.t('read as much as there is of a file that is cut off'))
    .action(inspect);
}

async function inspect(paths: string[], options: { json?: boolean; rescue?: boolean }): Promise<void> {
  const { failureOf, readRoute } = await import('../read-route.ts');
  const { report, summarise } = await import('../summary.ts');
  const { outingsOf } = await import('@bike/core/formats/outings');
  await report(
    paths,
    (path) =>
      readRoute(path, options).then(
        ({ file, draft }) => ({
          ...summarise(path, draft.name, draft.ride, file.laps.length || (file.hasLaps ? 1 : null)),
          format: file.format,
          sport: draft.sport,
          indoor: draft.isIndoor,
          isRoute: draft.kind === 'route',
          waypoints: file.waypoints.length,
          trips: draft.kind === 'ride' ? outingsOf(file).length : 1,
          damage: file.damage,
        }),
        (error: unknown) => failureOf(path, error),
      ),
    options,
  );
}
