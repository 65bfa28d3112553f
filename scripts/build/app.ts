import { renameSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { MOBILE, PHONE_BUNDLES, WEB_APP } from '../lib/paths.ts';
import { runExpo } from '../lib/tools.ts';
import { ensureGazetteer } from './gazetteer.ts';
import { addServiceWorker } from './service-worker.ts';
import { buildWhenStale } from './when-stale.ts';

const SOURCES = [
  ...['app.config.ts', 'assets', 'config', 'index.ts', 'metro', 'metro.config.js', 'src'].map(
    (name) => `apps/mobile/${name}`,
  ),
  ...[
    'core/src',
    'logbook/src',
    'logbook/generated',
    'messages/src',
    'page/src',
    'protocol/src',
    'routing/src',
  ].map((name) => `packages/${name}`),
  'packages/messages/locales',
  'package-lock.json',
  'scripts/build',
];
const PUBLIC_FILES = ['icons', 'index.html', 'manifest.webmanifest'].map(
  (name) => `apps/mobile/public/${name}`,
);

// Left to itself, Metro uses one core of two.
const EXPORT = ['export', `--max-workers=${Math.min(availableParallelism(), 8)}`];

const publicSettings = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();

export async function ensureWebApp(): Promise<void> {
  await ensureGazetteer();
  await buildWhenStale({
    name: 'browser app',
    inputs: [...SOURCES, ...PUBLIC_FILES],
    settings: publicSettings,
    output: WEB_APP,
    async run() {
      // Built aside, so that a running server never hands out half an app.
      const draft = join(MOBILE, '.cache/web');
      await runExpo([...EXPORT, '--platform', 'web', '--output-dir', draft], { EXPO_PUBLIC_DEMO_RIDE: '1' });
      await addServiceWorker(draft);
      rmSync(WEB_APP, { recursive: true, force: true });
      renameSync(draft, WEB_APP);
    },
  });
}

/** The release bundles of both phones, as Hermes bytecode with source maps. */
export async function ensurePhoneBundles(): Promise<void> {
  await ensureGazetteer();
  await buildWhenStale({
    name: 'phone bundles',
    inputs: SOURCES,
    settings: publicSettings,
    output: PHONE_BUNDLES,
    run: () =>
      runExpo([...EXPORT, '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', PHONE_BUNDLES]),
  });
}
