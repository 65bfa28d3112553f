import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../lib/browser.ts';
import { ensureBrowser } from '../lib/install-browser.ts';
import { logoSvg, type Logo } from '../lib/logo.ts';
import { MOBILE } from '../lib/paths.ts';

// Android crops an adaptive icon to a circle of 61% of its width, and a maskable web icon to one of 80%.
const PICTURES: Record<string, Logo & { sizePx: number }> = {
  'assets/icon.png': { sizePx: 1024, scale: 0.7, ground: 'square' },
  'assets/adaptive-icon.png': { sizePx: 1024, scale: 0.48, ground: 'none' },
  'assets/splash.png': { sizePx: 768, scale: 0.7, ground: 'rounded' },
  'assets/notification-icon.png': { sizePx: 96, scale: 0.92, ground: 'none', colour: '#FFFFFF' },
  'assets/favicon.png': { sizePx: 96, scale: 0.8, ground: 'rounded' },
  'public/icons/192.png': { sizePx: 192, scale: 0.7, ground: 'rounded' },
  'public/icons/512.png': { sizePx: 512, scale: 0.7, ground: 'rounded' },
  'public/icons/maskable-512.png': { sizePx: 512, scale: 0.62, ground: 'square' },
};

ensureBrowser();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const [file, { sizePx, ...logo }] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<body style="margin: 0; display: grid">${logoSvg(logo)}</body>`);
  await page.screenshot({ path: join(MOBILE, file), omitBackground: true });
}
await browser.close();
