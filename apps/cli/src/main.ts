import { i18n, speak } from '@bike/messages/i18n';
import { readCatalogue } from '@bike/messages/node/catalogues';
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { convertCommand } from './commands/convert.ts';
import { exportCommand } from './commands/export.ts';
import { inspectCommand } from './commands/inspect.ts';
import { planCommand } from './commands/plan.ts';
import { replayCommand } from './commands/replay.ts';
import { serveCommand } from './commands/serve.ts';
import { tongue } from './language.ts';

speak(i18n, tongue, readCatalogue(tongue.language));

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(serveCommand())
  .addCommand(exportCommand())
  .addCommand(inspectCommand())
  .addCommand(convertCommand())
  .addCommand(replayCommand())
  .addCommand(planCommand());

// A reader that stops early, such as `head`, is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code === 'EPIPE') process.exit();
  throw error;
});

await program.parseAsync().catch((error: unknown) => {
  const reason = error instanceof Error ? error.message : String(error);
  program.error(i18n.t('error: {reason}', { reason }));
});
