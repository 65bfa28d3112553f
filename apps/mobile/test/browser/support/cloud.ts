import { TEST_NOW_MS } from '@bike/logbook/testing/clock';
import { startTestServer } from '@bike/server/testing/test-server';
import { expect, test as base } from './fixtures';
import { button } from './locators';

export const EMAIL = 'rider@example.com';

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  cloud: async ({}, provide) => {
    const clock = { offsetMs: 0 };
    const server = await startTestServer({ now: () => Date.now() + clock.offsetMs, quotaBytes: 100_000 });
    await provide({ ...server, skipMinute: () => (clock.offsetMs += 61_000) });
    await server.close();
  },
});

export async function askForCode(page, serverUrl) {
  await page.goto('/account');
  await page.getByRole('button', { name: /^Server/ }).click();
  await page.getByLabel('Server address').fill(serverUrl);
  await page.getByLabel('Server address').press('Enter');
  await expect(page.getByRole('button', { name: /^Server/ })).toContainText(serverUrl);
  await page.getByLabel('E-mail address').fill(` ${EMAIL.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function signIn(page, cloud) {
  cloud.skipMinute();
  await askForCode(page, cloud.url);
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(cloud.lastCode(EMAIL));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Back up all' })).toBeVisible();
}

/** Answers the offer that comes before the first backup. */
export const declineEncryption = (page) =>
  page.getByRole('button', { name: /^Back up without encryption/ }).click();

/** Backs everything up, and gives a second device that has restored it. */
export async function restoredElsewhere(page, browser, cloud, nowMs = TEST_NOW_MS) {
  await signIn(page, cloud);
  await button(page, 'Back up all').click();
  await declineEncryption(page);
  await expect(page.getByText('Every trip is backed up.')).toBeVisible();
  const other = await (await browser.newContext()).newPage();
  await other.clock.setSystemTime(nowMs);
  await signIn(other, cloud);
  await button(other, 'Restore').click();
  await expect(other.getByText(/^\d+ trips? restored/)).toBeVisible();
  return other;
}
