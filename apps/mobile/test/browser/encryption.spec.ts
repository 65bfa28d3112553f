import { readFile } from 'node:fs/promises';
import { addRideWithPhoto, onServer, spoil } from '@bike/logbook/testing/encrypted';
import { signIn, test } from './support/cloud';
import { expect, expectAccessible } from './support/fixtures';
import { seedLibrary } from './support/library';

const button = (page, name) => page.getByRole('button', { name });
const sealedForms = (server) =>
  onServer({ server }, "select is_sealed from objects where key not like '%settings%'").map(
    (row) => row.is_sealed,
  );

/** Saves the key that is shown as a file, and confirms it. */
async function saveKey(page, confirmLabel) {
  const download = page.waitForEvent('download');
  await button(page, 'Save as a file').click();
  const key = (await readFile(await (await download).path(), 'utf8')).trim();
  await expect(page.getByTestId('recovery-key')).toContainText(key.slice(-19));
  await expectAccessible(page);
  await button(page, 'I have saved it').click();
  await page.getByLabel('Last four characters').fill('UUUU');
  await button(page, confirmLabel).click();
  await expect(page.getByText('That is not how the key ends')).toBeVisible();
  await page.getByLabel('Last four characters').fill(key.slice(-4).toLowerCase());
  await button(page, confirmLabel).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return key;
}

test('a rider encrypts the first backup, unlocks a second browser, signs it out and switches off', async ({
  page,
  browser,
  cloud,
}) => {
  const { trip } = await seedLibrary(page, (logbook) => addRideWithPhoto({ logbook }));
  await signIn(page, cloud);
  await button(page, 'Back up all').click();
  await expect(page.getByText('Encrypt your backup?')).toBeVisible();
  await button(page, /^Encrypt end to end/).click();
  const lostKey = await saveKey(page, 'Turn on encryption');
  await expect(page.getByText('Only your devices can read your backup')).toBeVisible();
  await expect.poll(() => sealedForms(cloud)).toEqual([1, 1]);
  await button(page, /^New recovery key/).click();
  const key = await saveKey(page, 'Use this key');

  const other = await (await browser.newContext()).newPage();
  await signIn(other, cloud);
  await expect(button(other, 'Enter recovery key')).toBeVisible();
  await button(other, /^Restore/).click();
  await other.getByRole('textbox', { name: 'Recovery key' }).fill(lostKey);
  await button(other, 'Unlock').click();
  await expect(other.getByText('That key does not open this backup')).toBeVisible();
  await other.getByRole('textbox', { name: 'Recovery key' }).fill(key);
  await button(other, 'Unlock').click();
  await expect(other.getByText('1 trip restored')).toBeVisible();
  await other.goto(`/trips/${trip.id}`);
  await expect(other.getByText(trip.name).filter({ visible: true }).first()).toBeVisible();
  await expect(button(other, /^Photo/).last()).toBeVisible();

  await page.reload();
  await expect(button(page, /Last seen/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Last seen/).click();
  await button(page, 'Sign it out').click();
  await expect(button(page, /Last seen/)).toBeHidden();
  await other.goto('/account');
  await expect(button(other, /Sign in/).first()).toBeVisible();
  await other.context().close();

  await page.getByRole('switch', { name: 'End-to-end encryption' }).click();
  await button(page, 'Turn off').click();
  await expect(page.getByText('Whoever runs the server can read your backup')).toBeVisible();
  expect(sealedForms(cloud)).toEqual([0, 0]);
});

test('encryption switched on later covers earlier backups, and a change on the server is reported', async ({
  page,
  cloud,
}) => {
  await seedLibrary(page, (logbook) => addRideWithPhoto({ logbook }));
  await signIn(page, cloud);
  await button(page, 'Back up all').click();
  await button(page, /^Back up without encryption/).click();
  await expect.poll(() => sealedForms(cloud)).toEqual([0, 0]);
  await page.getByRole('switch', { name: 'End-to-end encryption' }).click();
  await saveKey(page, 'Turn on encryption');
  await expect(page.getByText('Only your devices can read your backup')).toBeVisible();
  expect(sealedForms(cloud)).toEqual([1, 1]);

  spoil({ server: cloud }, 'trips');
  await page.reload();
  await expect(page.getByText('1 item was changed on the server')).toBeVisible();
});

test('a locked device offers automatic backups only once it is unlocked', async ({
  page,
  browser,
  cloud,
}) => {
  const offer = page.getByText('Back up new trips automatically?');
  await seedLibrary(page, (logbook) => addRideWithPhoto({ logbook }));
  await signIn(page, cloud);
  await button(page, 'Back up all').click();
  await button(page, /^Back up without encryption/).click();
  await expect(offer).toBeVisible();

  const other = await (await browser.newContext()).newPage();
  await signIn(other, cloud);
  await other.getByRole('switch', { name: 'End-to-end encryption' }).click();
  const key = await saveKey(other, 'Turn on encryption');
  await expect(other.getByText('Only your devices can read your backup')).toBeVisible();
  await other.context().close();

  await page.reload();
  await expect(button(page, 'Enter recovery key')).toBeVisible();
  await expect(offer).toBeHidden();
  await button(page, 'Enter recovery key').click();
  await page.getByRole('textbox', { name: 'Recovery key' }).fill(key);
  await button(page, 'Unlock').click();
  await expect(offer).toBeVisible();
});
