import { generateJpeg } from '@bike/core/testing/media-files';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { tripDraft } from '@bike/logbook/testing/device';
import { memoryFile } from '@bike/logbook/testing/media-ports';
import { startTestServer } from '@bike/server/testing/test-server';
import { askForCode, declineEncryption, EMAIL, signIn, test } from './support/cloud';
import { expect, expectAccessible } from './support/fixtures';
import { seedLibrary } from './support/library';

/** Of trips and media. */
async function objectCount(cloud, { accessToken, userId }) {
  const reply = await fetch(`${cloud.url}/cloud/objects?prefix=users/${userId}/`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  return (await reply.json()).objects.filter(({ key }) => !key.endsWith('settings.json')).length;
}

test('check 12: an upload while offline stays local and syncs on reconnect; a second device restores it', async ({
  page,
  context,
  browser,
  cloud,
}) => {
  const trip = await seedLibrary(page, async ({ trips, media }) => {
    const added = await trips.add(tripDraft({ name: 'Lakeside loop' }));
    const photo = generateJpeg({ width: 320, height: 240 });
    await media.attachFiles(added.id, [
      { file: memoryFile('lake.jpg', photo), fallback: { takenAtMs: RIDE_START_MS + 60_000 } },
    ]);
    return added;
  });
  const observer = await cloud.signIn(EMAIL);
  await signIn(page, cloud);
  await page.goto(`/trips/${trip.id}`);
  const upload = page.getByRole('button', { name: /Upload to cloud/ });
  const remove = page.getByRole('button', { name: /Remove from cloud/ });
  await expect(upload).toBeVisible();

  await context.setOffline(true);
  await upload.click();
  await declineEncryption(page);
  await expect(remove).toContainText('Uploads when you are back online');
  await expect(remove).toContainText('Local');
  expect(await objectCount(cloud, observer)).toBe(0);
  await context.setOffline(false);
  await expect(remove).toContainText('Synced');
  expect(await objectCount(cloud, observer)).toBe(2);

  const other = await (await browser.newContext()).newPage();
  await signIn(other, cloud);
  await other.getByRole('button', { name: 'Restore' }).click();
  await expect(other.getByText('1 trip restored')).toBeVisible();
  await expectAccessible(other);
  await other.goto('/');
  await expect(other.getByRole('button', { name: /Lakeside loop/ }).first()).toContainText('Synced');
  await other.goto(`/trips/${trip.id}`);
  await other
    .getByRole('button', { name: /^Photo/ })
    .last()
    .click();
  await expect
    .poll(() => other.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth)))
    .toContain(320);
  await expect(other).toHaveURL(/\/media\//);
  await other.context().close();

  await remove.click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect.poll(() => objectCount(cloud, observer)).toBe(0);
  await expect(upload).toContainText('Local');
});

test('Back up all shows a full cloud, offers automatic backup, and the account can be deleted', async ({
  page,
  cloud,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await seedLibrary(page, async ({ trips }) => {
    await trips.add(tripDraft({ name: 'Fits' }));
    await trips.add(tripDraft({ name: 'Too long', ride: { points: 20_000 } }));
  });
  await signIn(page, cloud);
  await page.getByRole('button', { name: 'Back up all' }).click();
  await declineEncryption(page);
  await expect(page.getByText('Cloud storage full')).toBeVisible();
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('switch', { name: 'Back up new trips' })).toBeChecked();
  await expect(page.getByText(/KB of 98 KB/)).toBeVisible();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Every trip in your cloud is on this device')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Too long')).toBeVisible();
});

test('without a server, Account says that it cannot reach sign-in', async ({ page }) => {
  const gone = await startTestServer();
  await gone.close();
  await askForCode(page, gone.url);
  await expect(page.getByText("Can't reach sign-in")).toBeVisible();
  await expectAccessible(page);
});

test('the code form outlasts the screen, dialogs name the cloud, and a deleted account is not called Synced', async ({
  page,
  cloud,
}) => {
  const trip = await seedLibrary(page, ({ trips }) => trips.add(tripDraft({ name: 'Lakeside loop' })));
  await askForCode(page, cloud.url);
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.goto('/account');
  await page.getByLabel('Code', { exact: true }).fill(cloud.lastCode(EMAIL));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: 'Back up all' }).click();
  await declineEncryption(page);
  await expect(page.getByText('Every trip is backed up.')).toBeVisible();

  await page.goto(`/trips/${trip.id}`);
  await page.getByRole('button', { name: /^Delete/ }).click();
  await expect(page.getByText(/also deleted from the cloud and from your other devices/)).toBeVisible();

  const other = await (
    await page
      .context()
      .browser()
      .newContext({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' })
  ).newPage();
  await signIn(other, cloud);
  await expect(other.getByText('1 trip only in the cloud')).toBeVisible();
  await other.getByRole('button', { name: 'Delete account' }).click();
  await other.getByRole('button', { name: 'Delete account' }).last().click();
  await expect(other.getByRole('button', { name: 'Send code' })).toBeVisible();
  await other.context().close();

  await page.goto('/account');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByRole('button', { name: /Remove from cloud/ })).toContainText(
    'Sign in again to check',
  );
});
