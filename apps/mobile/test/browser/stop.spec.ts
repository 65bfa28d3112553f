import { generateFixes, ride } from '@bike/core/testing/fixes';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, figure } from './support/locators';
import { installReceiver } from './support/receiver';

/** Records 1 km. Gives a function that rides on for some kilometres. */
async function recordOneKm(page) {
  const deliver = await installReceiver(page);
  await page.goto('/record');
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeEnabled();
  const fixes = generateFixes([ride(400, 10)], { startMs: Date.now() });
  await deliver(fixes.splice(0, 101));
  await expect(figure(page, 'Distance')).toHaveAccessibleName(/1\.00|0\.99/);
  return (km) => deliver(fixes.splice(0, 100 * km));
}

test('riding on after Stop is warned of, survives a reload with its name, and is saved', async ({ page }) => {
  const rideOn = await recordOneKm(page);
  await button(page, 'Stop').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('To work');
  await rideOn(3);
  await expect(page.getByRole('alert').filter({ hasText: 'You are riding, but pressed Stop' })).toBeVisible();
  await expect(figure(page, 'Since Stop')).toHaveAccessibleName(/3\.0 km/);
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await button(page, 'Cancel').click();

  await page.reload();
  const prompt = page.getByRole('dialog', { name: 'Continue or Stop?' });
  await expect(prompt).toContainText('You pressed Stop at 1.0 km and rode 3.0 km more');
  await button(prompt, 'Stop').click();
  await button(page, 'Save all').click();
  await expect(page.getByRole('heading', { name: 'To work' }).first()).toBeVisible();
  await expect(figure(page, 'Distance').first()).toHaveAccessibleName(/4\.0|3\.99/);
});

test('no part of the sheet lies where Pause and Stop are, on any screen', async ({ page }) => {
  await recordOneKm(page);
  for (const [width, height] of [
    [320, 568],
    [390, 844],
    [844, 390],
    [1280, 720],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(button(page, 'Stop')).toBeEnabled();
    await button(page, 'Stop').click({ trial: true });
    const places = [await button(page, 'Pause').boundingBox(), await button(page, 'Stop').boundingBox()];
    await button(page, 'Stop').click();
    const sheet = page.getByRole('dialog', { name: 'Save your ride' });
    await button(sheet, 'Save').click({ trial: true });
    for (const { x, y, width, height } of places) {
      for (const share of [0.05, 0.5, 0.95]) await page.mouse.click(x + width / 2, y + height * share);
    }
    await expect(sheet).toBeVisible();
    await button(sheet, 'Resume').click();
    await expect(sheet).toBeHidden();
  }
});
