import { RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { TEST_NOW_MS } from '@bike/logbook/testing/clock';
import { tripDraft } from '@bike/logbook/testing/device';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button } from './support/locators';

const storedBytes = (page) =>
  page.evaluate(async () => (await navigator.storage.estimate()).usageDetails.fileSystem);

test('Storage shows what Recently deleted takes, and erasing gives the browser that space back', async ({
  page,
}) => {
  await page.clock.setSystemTime(TEST_NOW_MS);
  await seedLibrary(page, async ({ trips }) => {
    for (let day = 0; day < 11; day++) {
      const ride = { points: 20_000, sensors: true, seed: day + 1, startMs: RIDE_START_MS + day * DAY_MS };
      const { id } = await trips.add(tripDraft({ ride }));
      if (day > 0) await trips.remove([id]);
    }
  });
  await page.goto('/settings');
  await button(page, 'Storage').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Recently deleted, [23]\.\d MB/ }).click();
  // With the reserve of 10 MiB.
  await expect.poll(() => storedBytes(page)).toBeGreaterThan(12_500_000);
  const before = await storedBytes(page);
  await button(page, 'Erase all').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Erase/ })
    .click();
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await expect.poll(() => storedBytes(page)).toBeLessThan(before - 1_800_000);
  await page.goBack();
  await expect(button(page, 'Recently deleted, 0 B')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('trip-row')).toHaveCount(1);
});
