import { existsSync } from 'node:fs';
import { chromium, type BrowserContextOptions, type LaunchOptions } from '@playwright/test';
import { Launcher } from 'chrome-launcher';

/** CHROME_PATH, else the machine's Chrome or Chromium, else Playwright's own. */
export function findBrowser(): string | undefined {
  return [process.env.CHROME_PATH, ...installedBrowsers(), chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );
}

function installedBrowsers(): string[] {
  try {
    return Launcher.getInstallations();
  } catch {
    return []; // On Linux, finding none is reported by throwing.
  }
}

/** A headless browser that can reach loopback and nothing else, from pages and workers alike. */
export function launchOptions(): LaunchOptions {
  return {
    executablePath: findBrowser(),
    // Without a UTF-8 locale, Chromium calls every download with a name beyond ASCII "download".
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--no-proxy-server',
      '--enable-unsafe-swiftshader',
    ],
  };
}

/** The rider of tests and benchmarks: a phone's screen, English, metric units and weeks from Monday. */
export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
  timezoneId: 'Europe/Berlin',
  serviceWorkers: 'block',
};
