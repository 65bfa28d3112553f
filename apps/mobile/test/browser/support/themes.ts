import { expect, expectAccessible } from './fixtures';

const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Runs axe on what the page shows now, dark and then light. The themes differ only in colour. */
export async function expectAccessibleInBothThemes(page) {
  const title = page.locator('h1').filter({ visible: true }).first();
  for (const [colorScheme, ink] of [
    ['dark', 'rgb(255, 255, 255)'],
    ['light', 'rgb(17, 17, 20)'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await expect(title).toHaveCSS('color', ink);
    await expectAccessible(page, colorScheme === 'dark' ? COLOUR_RULES : undefined);
  }
}
