import { startTestServer } from '@bike/server/testing/test-server';
import { expect, test as base } from './fixtures';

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
