import { tripDraft } from '@bike/logbook/testing/device';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';

test("the app opens after a reload that left only the first file of SQLite's pool", async ({ page }) => {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await page.goto('/');
  await expect(page.getByText('No trips yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('a pool that holds the database and no spare file is filled up, and keeps its trips', async ({
  page,
}) => {
  await seedLibrary(page, ({ trips }) => trips.add(tripDraft({ name: 'Kept' })));
  const filesLeft = () =>
    page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      const HEADER_BYTES = 4096;
      for (const file of await Array.fromAsync(pool.values()))
        if ((await file.getFile()).size <= HEADER_BYTES) await pool.removeEntry(file.name).catch(() => null);
      return (await Array.fromAsync(pool.keys())).length;
    });
  await expect.poll(filesLeft).toBe(1);
  await page.goto('/');
  await expect(page.getByTestId('trip-row')).toContainText('Kept');
});
