import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { expectAccessibleInBothThemes } from './support/themes';

const tabs = (page) => page.getByRole('navigation');

async function openTab(page, name, path) {
  await button(tabs(page), name).click();
  await expect(page).toHaveURL(path);
  await expect(button(tabs(page), name)).toHaveAttribute('aria-current', 'page');
}

test('Back leads from any tab to Trips, and Forward returns', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Routes', '/routes');
  await openTab(page, 'Settings', '/settings');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
  await page.goForward();
  await expect(page).toHaveURL('/settings');
  await button(page, 'Bikes').click();
  await expect(tabs(page), 'the bar lies under the tabs’ own screens only').toBeHidden();
});

test('the sidebar of a wide window leads out of a deeper screen', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  await openTab(page, 'Settings', '/settings');
  await button(page, 'Bikes').click();
  await expect(page).toHaveURL('/bikes');
  await openTab(page, 'Routes', '/routes');
  await expectAccessibleInBothThemes(page);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
});
