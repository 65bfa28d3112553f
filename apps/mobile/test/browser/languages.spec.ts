import { hillRide } from '@bike/core/testing/hill-rides';
import { tripDraft } from '@bike/logbook/testing/device';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button, tripRows } from './support/locators';

test.use({ locale: 'de-AT' });

test('the app speaks the device’s language, changes at once, keeps the choice, and loads no other', async ({
  page,
}) => {
  const ride = hillRide({ land: () => 300, speedMps: 5, everyS: 2, startMs: Date.UTC(2026, 0, 15, 12) });
  await seedLibrary(page, ({ trips }) => trips.add(tripDraft({ ride })));
  const loaded = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .flatMap(({ name }) => /\/web\/(\w\w)-\w+\.js/.exec(name)?.[1] ?? []),
    );

  await page.goto('/');
  await expect(page.getByText('Jänner 2026')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  expect(await loaded()).toEqual(['de']);

  await button(page, 'Einstellungen').click();
  await page.getByRole('button', { name: /^Sprache/ }).click();
  await page.getByText('Polski').click();
  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
  await button(page, 'Jazdy').click();
  await expect(page.getByText('styczeń 2026')).toBeVisible();

  await page.reload();
  await page.getByPlaceholder(/^Szukaj/).fill('luty');
  await expect(tripRows(page)).toHaveCount(0);
  await page.getByPlaceholder(/^Szukaj/).fill('styczen');
  await expect(tripRows(page)).toHaveCount(1);
  expect(await loaded()).toEqual(['pl']);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('an installed app changes its language offline', async ({ page, context }) => {
    await page.goto('/settings');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.getByRole('button', { name: /^Sprache/ }).click();
    await page.getByText('日本語').click();
    await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  });
});
