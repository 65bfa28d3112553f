import { i18n } from '@bike/messages/i18n';
import { Command } from 'commander';

export function inspectCommand(): Command {
  return new Command('inspect')
    .description(i18n.t('print the figures of GPX, KML, KMZ, FIT and TCX files, gzipped or not'))
    .argument('<file...>')
    .option('--json', i18n.t('print one line of JSON for each file'))
    .action(inspect);
}

async function inspect(paths: string[], options: { json?: boolean }): Promise<void> {
  const { failureOf, readRoute } = await import('../read-route.ts');
  const { report, summarise } = await import('../summary.ts');
  await report(
    paths,
    (path) =>
      readRoute(path).then(
        ({ file, draft }) => ({ ...summarise(path, draft.name, draft.ride), format: file.format }),
        (error: unknown) => failureOf(path, error),
      ),
    options,
  );
}
