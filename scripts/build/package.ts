import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { GAZETTEER_PATH } from '@bike/logbook/node/gazetteer-path';
import { build, type Plugin } from 'esbuild';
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

/** Fills dist/ with the command, the gazetteer and the browser app. Node does not strip types in an installed package. */
export async function buildPackage(): Promise<void> {
  await ensureWebApp();
  rmSync(DIST, { recursive: true, force: true });
  await build({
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
  for (const path of [GAZETTEER_PATH, WEB_APP])
    cpSync(path, join(DIST, relative(ROOT, path)), { recursive: true });
}
