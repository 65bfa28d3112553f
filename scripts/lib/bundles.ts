import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PHONE_BUNDLES, WEB_APP } from './paths.ts';

export const PHONES = ['ios', 'android'] as const;

function filesIn(folder: string, extension: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith(extension))
    .map((name) => join(folder, name));
}

export function phoneBundle(platform: (typeof PHONES)[number]): string {
  return filesIn(join(PHONE_BUNDLES, '_expo/static/js', platform), '.hbc')[0];
}

export function webScripts(): string[] {
  return filesIn(join(WEB_APP, '_expo/static/js/web'), '.js');
}

/** The scripts that the page loads before it shows anything. */
export function webStartupScripts(app = WEB_APP): string[] {
  const page = readFileSync(join(app, 'index.html'), 'utf8');
  return [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => join(app, path));
}
