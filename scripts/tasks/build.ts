import { ensureWebApp } from '../build/app.ts';
import { ensureGazetteer } from '../build/gazetteer.ts';
import { buildPackage } from '../build/package.ts';

const TARGETS = new Map([
  ['gazetteer', ensureGazetteer],
  ['web', ensureWebApp],
  ['package', buildPackage],
]);

// Started in the background by `serve`, a build ends when the server does.
process.on('disconnect', () => process.exit(1));
process.channel?.unref();

const build = TARGETS.get(process.argv[2] ?? 'web');
if (build) await build();
else {
  console.error(`Build one of: ${[...TARGETS.keys()].join(', ')}`);
  process.exitCode = 2;
}
