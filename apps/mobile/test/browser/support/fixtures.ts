import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { leaveMapsOut } from './map';

export { expect };

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Playwright's `test`, failing on any error that a page leaves uncaught. Only a title with `@map` starts the map engine. */
export const test = base.extend<{ pageErrors: Error[] }>({
  async context({ context }, provide, { tags }) {
    if (!tags.includes('@map')) await leaveMapsOut(context);
    await provide(context);
  },
  /** A test that provokes an uncaught error takes it out of this list. */
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await provide(errors);
      expect(
        errors.map((error) => error.stack ?? error.message),
        'uncaught page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],
});

/** Fails on any breach of WCAG 2.2 A or AA that axe finds in what the page shows now. */
export async function expectAccessible(page: Page, runOnly = WCAG_TAGS) {
  // The legacy mode opens no second page, and lacks only frames from other origins.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly, resultTypes: ['violations'] })
    .analyze();
  const breaches = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(breaches, 'accessibility breaches').toEqual([]);
}
