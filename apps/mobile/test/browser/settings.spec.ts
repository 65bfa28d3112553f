import { tripDraft } from '@bike/logbook/testing/device';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button } from './support/locators';
import { countMapPixels } from './support/map';
import { expectAccessibleInBothThemes } from './support/themes';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) });

test('check 5: choosing mph shows miles and mph in the list and the details @map', async ({ page }) => {
  const { distanceM, avgSpeedMps } = await seedLibrary(page, ({ trips }) =>
    trips.add(tripDraft({ ride: { points: 3000 } })),
  );
  const miles = `${(distanceM / 1609.344).toFixed(1)} mi`;
  await page.goto('/');
  await expect(page.getByTestId('trip-row')).toContainText(`${(distanceM / 1000).toFixed(1)} km`);

  await button(page, 'Settings').click();
  await radio(page, 'mph').click();
  await row(page, 'Map').click();
  await radio(page, 'Violet').click();
  await page.goBack();
  await page.goBack();
  await expect(page.getByTestId('trip-row')).toContainText(miles);
  await page.getByTestId('trip-row').click();
  await expect(page.getByRole('group', { name: `Distance: ${miles}` })).toBeVisible();
  await expect(
    page.getByRole('group', { name: `Average speed: ${(avgSpeedMps * 2.236936).toFixed(1)} mph` }),
  ).toBeVisible();
  await expect(page.getByText(/\bkm\b/).filter({ visible: true })).toHaveCount(0);
  await expect.poll(() => countMapPixels(page, '#7a3ff2')).toBeGreaterThan(500);
});

test('Settings starts with safe defaults, previews the line and keeps every change', async ({ page }) => {
  await page.goto('/settings');
  await expectAccessibleInBothThemes(page);
  await button(page, 'Week starts on, Monday').click();
  await radio(page, 'Sunday').click();

  await row(page, 'Recording').click();
  const autoPause = page.getByRole('switch', { name: 'Auto-pause' });
  await expect(autoPause).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Health sync' })).not.toBeChecked();
  await expectAccessibleInBothThemes(page);
  await autoPause.press('Space');
  await expect(autoPause).not.toBeChecked();
  await page.goBack();

  await row(page, 'Map').click();
  await expectAccessibleInBothThemes(page);
  const preview = page.getByTestId('line-preview');
  for (const width of ['4', '3', '2']) {
    await button(page, 'Thinner line').click();
    await expect(preview).toHaveAttribute('stroke-width', width);
  }
  await expect(button(page, 'Thinner line')).toBeDisabled();
  await radio(page, 'Dashed').click();
  await radio(page, 'Blue').press('Space');
  await button(page, 'Map provider, OpenFreeMap').click();
  await radio(page, 'VersaTiles').click();
  await expect(button(page, 'Map provider, VersaTiles')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('img', { name: 'Preview: a dashed line, 2 wide' })).toBeVisible();
  await expect(preview).toHaveAttribute('stroke', '#0a6cff');
  await expect(button(page, 'Map provider, VersaTiles')).toBeVisible();
  await page.goto('/settings');
  await expect(button(page, 'Week starts on, Sunday')).toBeVisible();
  await row(page, 'Recording').click();
  await expect(autoPause).not.toBeChecked();
  await page.getByText('Pauses while you stand still.').click();
  await expect(autoPause).toBeChecked();
  await page.goBack();

  await button(page, 'About').click();
  await expect(page.getByRole('button', { name: /^GeoNames/ })).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await page.getByRole('button', { name: /^Privacy policy/ }).click();
  await expect(page).toHaveURL(/\/privacy$/);
  await expect(page.getByRole('heading', { name: 'What leaves this device' })).toBeVisible();
  await expectAccessibleInBothThemes(page);
});
