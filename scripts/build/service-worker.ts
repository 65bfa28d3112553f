import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const REGISTRATION = `addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(console.warn));\n`;

/** Lets an exported browser app open offline. The development server has no worker, so it is never stale. */
export async function addServiceWorker(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  writeFileSync(join(folder, 'register-sw.js'), REGISTRATION);
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</body>', '<script src="/register-sw.js" defer></script></body>'),
  );

  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out paths with node_modules in them, as SQLite's WebAssembly has.
    // Only shared links load the map engine by URL.
    globIgnores: ['metadata.json', 'maplibre/maplibre-gl.mjs'],
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    // The server's own addresses, and files, are not screens.
    navigateFallbackDenylist: [/^\/(auth|cloud|health|s)\b/, /^[^?]*\.\w+(\?|$)/],
    // A new version waits until the app is closed: a ride under way still loads its own version's chunks.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
}
