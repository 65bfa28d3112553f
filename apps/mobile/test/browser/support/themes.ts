import { expect, expectAccessible } from './fixtures';

/** Runs axe on what the page shows now, dark and then light. */
export async function expectAccessibleInBothThemes(page) {
  const title = page.locator('h1').filter({ visible: true }).first();
  for (const [colorScheme, ink] of [
    ['dark', 'rgb(255, 255, 255)'],
    ['light', 'rgb(17, 17, 20)'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await expect(title).toHaveCSS('color', ink);
    await expectAccessible(page);
  }
}
