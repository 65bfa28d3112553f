import { tripDraft } from '@bike/logbook/testing/device';
import { TEST_NOW_MS } from '@bike/logbook/testing/clock';
import { fillLibrary } from '@bike/logbook/testing/library';
import { themes } from '../../src/ui/palette';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button, tripRows } from './support/locators';
import { countMapPixels } from './support/map';
import { expectAccessibleInBothThemes } from './support/themes';

test.beforeEach(({ page }) => page.clock.setSystemTime(TEST_NOW_MS));

test('check 9: trips on three days of this week show their summed distance and three bars', async ({
  page,
}) => {
  const [lastWeekM, ...thisWeekM] = await seedLibrary(page, async ({ trips }) => {
    const distancesM = [];
    for (const day of [10, 15, 16, 17]) {
      const ride = { seed: day, points: 100 * day, startMs: Date.UTC(2026, 5, day, 8) };
      distancesM.push((await trips.add(tripDraft({ name: `Ride ${day}`, ride }))).distanceM);
    }
    const onRollers = { startMs: Date.UTC(2026, 5, 16, 14) };
    await trips.add(tripDraft({ name: 'Rollers', isIndoor: true, ride: onRollers }));
    return distancesM;
  });
  const sumM = thisWeekM.reduce((sum, each) => sum + each);
  const km = (metres) => `${(metres / 1000).toFixed(1)} km`;
  await page.goto('/');
  await button(page, 'Overview').click();
  await expect(
    page.getByRole('group', { name: `Distance: ${km(sumM)}, +${km(sumM - lastWeekM)}` }),
  ).toBeVisible();
  await expect(page.getByTestId('bar')).toHaveCount(3);
  await expect(
    page.getByRole('button', { name: /^Longest ride, Personal record\s17 Jun 2026 · Ride 17/ }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /^Scale/ })).toBeAttached();
  await expectAccessibleInBothThemes(page);

  await test.step('a bar filters Trips to the rides that it adds up, with a way back', async () => {
    await button(page, `16 Jun 2026: ${km(thisWeekM[1])}, 1 trip`).click();
    await expect(tripRows(page)).toHaveText([/Ride 16/]);
    await page.goBack();
    await button(page, 'Previous week').click();
    await expect(page.getByRole('heading', { name: '8 Jun – 14 Jun 2026' })).toBeVisible();
    await expect(button(page, 'Previous week')).toBeDisabled();
    await page.reload();
    await page.getByRole('button', { name: /^10 Jun 2026/ }).click();
    await expect(tripRows(page)).toHaveText([/Ride 10/]);
    await button(page, 'Show all trips').click();
    await expect(tripRows(page)).toHaveCount(5);
  });
});

test('the heatmap draws a month’s rides and all time’s busiest roads, and a record leads to its trip @map', async ({
  page,
}) => {
  await seedLibrary(page, (logbook) => fillLibrary(logbook, 160, { years: 0.4 }));
  await page.goto('/overview?span=month');
  await expect.poll(() => countMapPixels(page, themes.light.heat[1])).toBeGreaterThan(20);

  await test.step('a month’s bar is wide enough to tap on the smallest phone', async () => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.getByRole('radio', { name: 'Year' }).click();
    const { width } = await page.getByRole('button', { name: /^April 2026/ }).boundingBox();
    expect(width).toBeGreaterThanOrEqual(24);
  });

  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByRole('heading', { name: 'Personal records' })).toBeVisible();
  await button(page, 'Open the heatmap').click();
  await expect(page).toHaveURL(/heatmap\?span=all/);
  await expect(page.getByRole('heading', { name: 'All time', level: 1 })).toBeVisible();
  await expect.poll(() => countMapPixels(page, themes.light.heat[2])).toBeGreaterThan(100);
  await expectAccessibleInBothThemes(page);

  await page.goBack();
  await page.getByRole('button', { name: /^Fastest 40 km/ }).click();
  await expect(page).toHaveURL(/\/trips\/[\w-]+$/);
});
