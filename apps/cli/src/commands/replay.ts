import { i18n } from '@bike/messages/i18n';
import { Command } from 'commander';

export function replayCommand(): Command {
  return new Command('replay')
    .description(
      i18n.t('feed files of location fixes through the recorder, and print the trips that it saves'),
    )
    .argument('<fixes.csv...>', i18n.t('columns timeMs, lat, lon, and optionally elevM, speedMps, accuracyM'))
    .option('--json', i18n.t('print one JSON line a file'))
    .action(async (files: string[], options: { json?: boolean }) => {
      const { report } = await import('../summary.ts');
      const { replayFile } = await import('../replay/replay-file.ts');
      await report(files, replayFile, options);
    });
}
