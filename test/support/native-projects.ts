import { cpSync, globSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { LANGUAGES } from '@bike/messages/languages';
import { CACHE, MOBILE, ROOT } from '../../scripts/lib/paths.ts';
import { runExpo } from '../../scripts/lib/tools.ts';

const require = createRequire(import.meta.url);
const requireOfApp = createRequire(join(MOBILE, 'package.json'));
const plist = require('@expo/plist').default;
const { readAndroidManifestAsync } = requireOfApp('expo/config-plugins').AndroidConfig.Manifest;

/** What `expo prebuild` writes, in a copy of the app so that a developer's own ios/ and android/ stay as they are. */
export async function generateNativeProjects(env) {
  mkdirSync(CACHE, { recursive: true });
  const app = mkdtempSync(join(CACHE, 'prebuild-'));
  const read = (pattern) => readFileSync(join(app, globSync(pattern, { cwd: app })[0]), 'utf8');
  try {
    for (const name of ['app.config.ts', 'assets', 'config', 'package.json']) {
      cpSync(join(MOBILE, name), join(app, name), { recursive: true });
    }
    await runExpo(['prebuild', '--no-install', '-p', 'all'], { EXPO_NO_GIT_STATUS: '1', ...env }, app);
    return {
      appDelegate: read('ios/*/AppDelegate.swift'),
      infoPlist: plist.parse(read('ios/*/Info.plist')),
      permissionStrings: Object.fromEntries(
        LANGUAGES.map((language) => [language, read(`ios/**/${language}.lproj/InfoPlist.strings`)]),
      ),
      androidLocales: read('android/**/locales_config.xml'),
      entitlements: plist.parse(read('ios/*/*.entitlements')),
      mainActivity: read('android/app/src/main/java/**/MainActivity.kt'),
      podfile: read('ios/Podfile'),
      gradleProperties: read('android/gradle.properties'),
      manifest: (await readAndroidManifestAsync(join(app, 'android/app/src/main/AndroidManifest.xml')))
        .manifest,
    };
  } finally {
    rmSync(app, { recursive: true, force: true });
  }
}

export const nameOf = (element) => element.$['android:name'];

/** The permissions of a release build: the app's and every installed library's, less those that the app removes. */
export async function mergedPermissions(manifest) {
  const libraries = globSync('node_modules/{*,@*/*}/{android,ReactAndroid}/src/main/AndroidManifest*.xml', {
    cwd: ROOT,
  });
  const merged = await Promise.all(libraries.map((file) => readAndroidManifestAsync(join(ROOT, file))));
  const requests = [manifest, ...merged.map((library) => library.manifest)].flatMap(
    (each) => each['uses-permission'] ?? [],
  );
  const removed = new Set(requests.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf));
  return [...new Set(requests.map(nameOf))].filter((name) => !removed.has(name)).sort();
}
