import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { GAZETTEER_PATH } from '@bike/logbook/node/gazetteer-path';
import { CATALOGUES } from '@bike/messages/node/catalogues';
import { build, type Plugin } from 'esbuild';
import { licencesOf } from '../../apps/mobile/metro/licences.js';
import { CLI, ROOT, WEB_APP } from '../lib/paths.ts';
import { ensureWebApp } from './app.ts';

const DIST = join(ROOT, 'dist');

/** dist/ mirrors the repository, so a module finds its data by the same relative path in both. */
const keepModuleUrls: Plugin = {
  name: 'keep-module-urls',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => {
      const mirrored = JSON.stringify(relative(ROOT, path).replaceAll(sep, '/'));
      const source = readFileSync(path, 'utf8');
      return {
        contents: source.replaceAll('import.meta.url', `new URL(${mirrored}, import.meta.url).href`),
        loader: 'ts',
      };
    });
  },
};

/** For the command and the server. The browser app carries its own list. */
function writeLicences(bundledFiles: string[]): void {
  const sections = licencesOf(bundledFiles).map(
    ({ id, url = '', text }) => `==== ${id} ====\n${url}\n\n${text}\n`,
  );
  writeFileSync(join(DIST, 'THIRD-PARTY-LICENCES.txt'), sections.join('\n'));
}

/** Fills dist/ with the command, its languages, the gazetteer and the browser app. Node does not strip types in an installed package. */
export async function buildPackage(): Promise<void> {
  await ensureWebApp();
  rmSync(DIST, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT,
    metafile: true,
    entryPoints: [CLI],
    outdir: DIST,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node22',
    external: ['better-sqlite3', 'pg-native'],
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
    plugins: [keepModuleUrls],
    logLevel: 'warning',
  });
  writeLicences(Object.keys(metafile.inputs).map((input) => join(ROOT, input)));
  for (const path of [CATALOGUES, GAZETTEER_PATH, WEB_APP])
    cpSync(path, join(DIST, relative(ROOT, path)), { recursive: true });
}
