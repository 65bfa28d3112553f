import { expect, test } from './support/fixtures';
import { expectAccessibleInBothThemes } from './support/themes';

const MIT = 'Permission is hereby granted, free of charge';

test('About leads to the libraries’ licences, which are loaded only then', async ({ page }) => {
  const scripts: string[] = [];
  page.on('request', (request) => request.url().endsWith('.js') && scripts.push(request.url()));
  async function hasLoadedLicences() {
    const texts = await Promise.all(scripts.map(async (url) => (await page.request.get(url)).text()));
    return texts.some((text) => text.includes(MIT));
  }

  await page.goto('/about');
  const licences = page.getByRole('button', { name: /^Third-party licences/ });
  await expect(licences).toBeVisible();
  expect(await hasLoadedLicences()).toBe(false);

  await licences.click();
  const library = page.getByRole('button', { name: /^@react-navigation\/native, [\d.]+ · MIT$/ });
  await expect(page.getByRole('button', { name: /^@.* · / }).first()).toBeVisible();
  expect(await hasLoadedLicences()).toBe(true);
  await expectAccessibleInBothThemes(page);

  await library.click();
  await expect(page.getByText(MIT)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/^Copyright .* React Navigation Contributors/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Source code, https:\/\/github.com\// })).toBeVisible();
  await expectAccessibleInBothThemes(page);
});
