import { tripDraft } from '@bike/logbook/testing/device';
import { startMapProvider } from '@bike/logbook/testing/map-provider';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { expectAccessibleInBothThemes } from './support/themes';

let provider;
test.beforeEach(async ({ context }) => {
  provider = await startMapProvider(null, { delayMs: 20 });
  await provider.standInFor(context);
});
test.afterEach(() => provider.stop());

const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
const seedTrip = (page) =>
  seedLibrary(page, ({ trips }) => trips.add(tripDraft({ ride: { points: 3_000 } })));

test('a trip’s map downloads in one tap, survives a cancel, a bad tile and a reload, and is then covered', async ({
  page,
}) => {
  await seedTrip(page);
  await page.goto('/');
  await page.getByText('Morning ride').click();
  const row = page.getByRole('button', { name: /^Download map, Not covered offline · About \d+\sMB/ });
  await expect(row).toBeVisible();
  expect(provider.requests.filter((path) => path !== '/planet')).toEqual([]);

  const held = Promise.withResolvers();
  provider.intercept = (path) => (path.includes('/build/3/') ? held.promise : undefined);
  await row.click();
  await expect(page.getByRole('progressbar', { name: 'Downloading' })).toBeVisible();
  await expect.poll(() => provider.requests.join()).toContain('/build/3/');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Continue')).toBeVisible();
  held.resolve({ body: Buffer.from('<html>Sign in</html>') });
  await button(page, 'Continue').click();
  await expect(page.getByText('1 piece of the map was missing or damaged')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  provider.intercept = () => undefined;
  provider.requests.length = 0;
  await page.reload();
  await button(page, 'Try again').click();
  await expect(page.getByText('Map downloaded')).toBeVisible();
  expect(provider.requests.filter((path) => path !== '/planet')).toEqual(['/planet/build/3/4/2.pbf']);
});

test('the area in view is named, downloaded, renamed, updated and deleted', async ({ page }) => {
  await seedTrip(page);
  await page.goto('/settings');
  await button(page, 'Offline maps').click();
  await expect(page.getByText(/^About \d+\sMB/)).toBeVisible();
  await button(page, 'Download area in view').click();
  await page.getByLabel('Name', { exact: true }).fill('Home');
  await button(page, 'Download').click();
  await page.getByRole('button', { name: /^Home, .* · Downloaded/ }).click({ timeout: 90_000 });
  await expect(page.getByText(/on this device/)).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('Round the house');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /^Round the house/ })).toBeVisible();
  provider.nextDownload();
  await button(page, 'Update').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Update' }).click();
  await expect(page.getByRole('progressbar', { name: 'Updating' })).toBeVisible();
  await button(page, 'Delete map').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No offline maps yet')).toBeVisible();
});

test('the estimate follows the map, until the view is too large @map', async ({ page }) => {
  await seedTrip(page);
  await page.goto('/offline-maps');
  const estimate = page.getByText(/^About \d+\sMB/);
  const first = await estimate.textContent();
  const zoomOutUntil = (check) =>
    expect(async () => {
      await page.locator('canvas').hover();
      await page.mouse.wheel(0, 400);
      await check({ timeout: 1_000 });
    }).toPass();
  await zoomOutUntil((briefly) => expect(page.getByText(first, { exact: true })).toBeHidden(briefly));
  await zoomOutUntil((briefly) => expect(page.getByText('Zoom in to choose an area')).toBeVisible(briefly));
  await expect(button(page, 'Download area in view')).toBeDisabled();
});
