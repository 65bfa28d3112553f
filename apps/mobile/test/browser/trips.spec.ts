import { tripDraft } from '@bike/logbook/testing/device';
import { fillLibrary } from '@bike/logbook/testing/library';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button, tripRows } from './support/locators';
import { expectAccessibleInBothThemes } from './support/themes';

const answer = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const ride = (name, month, points, fields = {}) =>
  tripDraft({ name, ride: { points, startMs: Date.UTC(2026, month - 1, 10, 8) }, ...fields });

async function openThreeTrips(page) {
  await seedLibrary(page, async ({ trips }) => {
    await trips.add(ride('Müggelsee', 4, 3000, { notes: 'Crêpes at the café' }));
    await trips.add(ride('Commute', 5, 600));
    await trips.add(ride('Evening spin', 6, 1200));
  });
  await page.goto('/');
  await expect(tripRows(page)).toHaveText([/Evening spin/, /Commute/, /Müggelsee/]);
}

test('check 1: a fresh install shows "No trips yet" with Record and Import', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Import').click();
  await expect(page).toHaveURL(/\/import$/);
  await page.goBack();
  // The bar of tabs has a Record too, after this one.
  await expect(button(page, 'Record')).toHaveCount(2);
  await button(page, 'Record').first().click();
  await expect(page).toHaveURL(/\/record$/);
});

test('a swipe deletes a trip after a question, and Recently deleted restores or erases it', async ({
  page,
}) => {
  await openThreeTrips(page);
  async function swipe(name) {
    const { x, y, width } = await tripRows(page).filter({ hasText: name }).boundingBox();
    await page.mouse.move(x + width - 30, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 40, y + 30, { steps: 6 });
    await page.mouse.up();
    await expect(page.getByRole('heading', { name: `Delete “${name}”?` })).toBeVisible();
  }
  await swipe('Evening spin');
  await expectAccessibleInBothThemes(page);
  await answer(page, 'Cancel');
  for (const name of ['Müggelsee', 'Commute']) {
    await swipe(name);
    await answer(page, 'Delete');
    await expect(tripRows(page).filter({ hasText: name })).toHaveCount(0);
  }
  await expect(tripRows(page)).toHaveText([/Evening spin/]);

  await button(page, 'Settings').click();
  await button(page, 'Recently deleted').click();
  await expect(tripRows(page)).toHaveText([/Commute.*Deleted · 30 days left/, /Müggelsee/]);
  await expectAccessibleInBothThemes(page);
  await tripRows(page).first().click();
  await answer(page, 'Restore');
  await expect(tripRows(page)).toHaveText([/Müggelsee/]);
  await button(page, 'Erase all').click();
  await answer(page, 'Erase');
  await expect(page.getByRole('heading', { name: 'Nothing deleted' })).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: /^Week starts on/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog'), 'a question does not outlast its screen').toHaveCount(0);
  await expect(tripRows(page)).toHaveText([/Evening spin/, /Commute/]);
});

test('trips are searched, sorted and selected, and a bike adds up its distance', async ({ page }) => {
  await openThreeTrips(page);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['June 2026', 'May 2026', 'April 2026']);
  await expectAccessibleInBothThemes(page);
  await page.getByRole('textbox').pressSequentially('CREPES');
  await expect(tripRows(page)).toHaveText([/Müggelsee/]);
  await page.keyboard.type('x');
  await expect(page.getByRole('heading', { name: 'No trips found' })).toBeVisible();
  await button(page, 'Clear search').click();

  await button(page, 'Sort trips').click();
  await page.getByRole('radio', { name: 'Longest distance' }).click();
  await expect(tripRows(page)).toHaveText([/Müggelsee/, /Evening spin/, /Commute/]);

  await button(page, 'Select trips').click();
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: /^Commute/, checked: true }).click();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Bike').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Gravel');
  await answer(page, 'Save');

  await button(page, 'Settings').click();
  await button(page, 'Bikes').click();
  await page.getByRole('button', { name: /^Gravel, 2 trips, 27\.\d km$/ }).click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Old faithful');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Old faithful' })).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Show its trips').click();
  await expect(tripRows(page)).toHaveText([/Evening spin/, /Müggelsee/]);
});

test('a long list reads on as it scrolls, and keeps few rows', async ({ page }) => {
  await seedLibrary(page, async (logbook) => {
    await logbook.trips.add(tripDraft({ name: 'The very first', ride: { startMs: Date.UTC(2020, 0, 1) } }));
    await fillLibrary(logbook, 70, { years: 1 });
  });
  await page.goto('/');
  await tripRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('The very first')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => tripRows(page).count()).toBeLessThan(40);
});
