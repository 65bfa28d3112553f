import { expect, test } from './support/fixtures';

const heading = (page, name) => page.getByRole('heading', { name }).first();

test('the first screen loads without the gazetteer or the map engine', async ({ page }) => {
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await page.goto('/');
  await expect(page.getByText('No trips yet')).toBeVisible();
  expect(requested.filter((url) => /gazetteer|maplibre/.test(url))).toEqual([]);
});

test.describe('the built app', () => {
  test.use({ serviceWorkers: 'allow' });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    const isDevelopment = await page.locator('script[src*="dev=true"]').count();
    test.skip(isDevelopment > 0, 'The development server has no service worker.');
  });

  test('can be installed', async ({ playwright, launchOptions, baseURL }) => {
    // Chromium installs nothing from a private window, which Playwright's usual contexts are.
    const profile = await playwright.chromium.launchPersistentContext('', launchOptions);
    const page = await profile.newPage();
    await page.goto(baseURL);
    const devtools = await profile.newCDPSession(page);
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    await profile.close();
    expect(installabilityErrors).toEqual([]);
  });

  test('opens offline, on screens that were never visited', async ({ page, context }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devtools = await context.newCDPSession(page);
    await devtools.send('Network.clearBrowserCache');
    await context.setOffline(true);

    await page.reload();
    await expect(page.getByText('No trips yet')).toBeVisible();
    await page.goto('/settings');
    await expect(heading(page, 'Settings')).toBeVisible();
    await expect(page.getByText('Week starts on')).toBeVisible();

    const kept = await page.evaluate(async () => {
      const cache = await caches.open((await caches.keys())[0]);
      return (await cache.keys()).map(({ url }) => url).join('\n');
    });
    expect(kept).toMatch(/gazetteer.*\.db/);
    expect(kept).toMatch(/maplibre-gl-worker/);
    await expect(page.evaluate(() => fetch('/health'))).rejects.toThrow('Failed to fetch');
  });
});
