import { generateFixes, ride, stand } from '@bike/core/testing/fixes';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, figure } from './support/locators';
import { installReceiver } from './support/receiver';

const status = (page, word) => page.getByRole('status').filter({ hasText: word });

async function metresShown(page) {
  return 1000 * Number(/[\d.]+/.exec(await figure(page, 'Distance').getAttribute('aria-label'))[0]);
}

test('a ride on the browser’s own geolocation survives a reload, continues, and is saved and opened', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.hasAskedToPersist = true)));
  const startMs = Date.now();
  // The position follows the real time, as its stamps do: 20 m/s northwards.
  const move = () =>
    context.setGeolocation({
      latitude: 52.52 + (Date.now() - startMs) * 1.8e-7,
      longitude: 13.405,
      accuracy: 5,
    });
  const rideUntil = (metres) =>
    expect
      .poll(() => move().then(() => metresShown(page)), { intervals: [400], timeout: 40_000 })
      .toBeGreaterThanOrEqual(metres);

  await move();
  await page.goto('/record');
  await expect(page.getByText('A browser cannot record in the background')).toBeVisible();
  await button(page, 'Start').click();
  await rideUntil(40);
  expect(await page.evaluate(() => window.hasAskedToPersist)).toBe(true);
  const beforeReload = await metresShown(page);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Continue or Stop?' })).toBeVisible();
  await button(page, 'Continue').click();
  expect(await metresShown(page)).toBeGreaterThanOrEqual(beforeReload);
  await rideUntil(beforeReload + 40);

  await button(page, 'Stop').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(/^Berlin, Germany, \d+ \w+ \d{4}$/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Reloaded');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/trips\//);
  await expect(page.getByRole('heading', { name: 'Reloaded' }).first()).toBeVisible();
});

test('check 3: a 30 s stop auto-pauses, and the saved trip has its marker and 30 s less moving time @map', async ({
  page,
}) => {
  const deliver = await installReceiver(page);
  await page.goto('/');
  await button(page, 'Record').first().click();
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeEnabled();
  const fixes = generateFixes([ride(60), stand(31, 2), ride(59)], { startMs: Date.now(), memory: 0.9 });
  await deliver(fixes.slice(0, 90));
  await expect(status(page, 'Auto-paused')).toBeVisible();
  await deliver(fixes.slice(90));
  await expect(status(page, 'Recording')).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await page.getByRole('button', { name: /Back to your ride/ }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(button(page, 'Stop')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Stop').click();
  await expect(button(page, 'Save')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByLabel(/^Pause.*30 s/)).toBeVisible();
  await expect(figure(page, 'Total time')).toHaveAccessibleName(/2:30|2 min 30 s/);
  await expect(figure(page, 'Moving time')).toHaveAccessibleName(/2:00|2 min$/);
});

test('without permission the browser explains itself, and the labelled demo ride still records', async ({
  page,
}) => {
  await page.goto('/record');
  await button(page, 'Start').click();
  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try a demo ride').click();
  await expect(status(page, 'Recording · demo, sped up')).toBeVisible();
  await expect.poll(() => metresShown(page)).toBeGreaterThan(100);
  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: /^Demo ride, / }).first()).toBeVisible();
  await expect(page.getByText(/ · Not in totals$/).filter({ visible: true })).toBeVisible();
  await page.goto('/overview?span=all');
  await expect(page.getByText('No rides yet')).toBeVisible();
});

test('on a phone on its side, every figure and both controls are in view', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const deliver = await installReceiver(page);
  await page.goto('/record');
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeEnabled();
  await deliver(generateFixes([ride(20)], { startMs: Date.now() }));
  const figures = ['Speed', 'Distance', 'Moving time', 'Elevation', 'Elapsed time'].map((label) =>
    figure(page, label),
  );
  for (const part of [...figures, button(page, 'Pause'), button(page, 'Stop')])
    await expect(part).toBeInViewport({ ratio: 1 });
});
