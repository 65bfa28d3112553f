import open from 'open';
import { outputOf, reportingSetupErrors } from '../bootstrap/shell.js';
import { ensureWebApp } from '../build/app.ts';
import { ensureBrowser } from '../lib/install-browser.ts';
import { CLI } from '../lib/paths.ts';
import { startServer } from '../lib/serve-app.ts';

async function openInBrowser(url: string): Promise<void> {
  if (process.platform !== 'linux' || outputOf('xdg-settings', ['get', 'default-web-browser'])) {
    await open(url);
  } else if (process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY) {
    const asRoot = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
    await open(url, { app: { name: ensureBrowser(), arguments: asRoot } });
  }
}

await ensureWebApp();
await reportingSetupErrors(async () => {
  const server = await startServer([CLI, 'serve', ...process.argv.slice(2)], { echo: true });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void server.stop());
  if (process.env.BROWSER !== 'none') await openInBrowser(server.url);
});
