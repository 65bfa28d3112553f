import { readFileSync } from 'node:fs';
import { hillRide } from '@bike/core/testing/hill-rides';
import { DAY_MS } from '@bike/core/time/durations';
import { TEST_NOW_MS } from '@bike/logbook/testing/clock';
import { tripDraft } from '@bike/logbook/testing/device';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { cutTexts, lengthen, speakLongWords } from './support/long-words';

/** What to tap on a screen, in English, to see its sheets and other states. */
const TAPS = {
  '': [['Sort trips'], ['Select trips'], ['Date'], ['Distance']],
  plan: [['Find a town']],
  record: [['Try a demo ride', 'Pause', 'Stop']],
  'trips/:tripId': [['Map options'], ['Add notes'], ['Tags'], ['Sport'], ['Add to a tour']],
  'trips/:tripId/repair': [['Cut out'], ['Split']],
  'trips/:tripId/share': [['Page'], ['Link'], ['File']],
  overview: [['Set a goal'], ['Filter'], ['Year']],
  settings: [['Language'], ['Week starts on']],
  'settings/recording': [['Automatic laps'], ['Ride without the map']],
  'settings/map': [['Map provider']],
  pages: [['Add a figure'], ['Add a page']],
  voice: [['Speak while riding', 'Distance, time and speed']],
  account: [['Server']],
  bikes: [['Add a bike']],
  bike: [['Starting distance'], ['Rename'], ['Add a part', 'Chain']],
  tours: [['New tour']],
  'tours/:tourId': [['Delete tour']],
  'recently-deleted': [['Erase all']],
};

const stack = readFileSync(new URL('../../src/navigation/screens.ts', import.meta.url), 'utf8');
const PATHS = [...stack.matchAll(/(?:linking|path): '(.*?)'/g)].map(([, path]) => path);
const GROUPS = Object.groupBy(
  PATHS,
  (path) => ['the first', 'the second', 'the last'][PATHS.indexOf(path) % 3],
);

test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

async function fill(logbook) {
  const { trips } = logbook;
  const tours = await logbook.tours();
  const land = (m) => 300 + 0.06 * Math.min(Math.max(m - 1000, 0), 2000);
  const ids = [];
  for (const day of [1, 2, 3]) {
    const ride = hillRide({ land, speedMps: 4 + day, everyS: 2, startMs: TEST_NOW_MS - day * DAY_MS });
    ids.push((await trips.add(tripDraft({ name: 'Hill', bike: 'Red', ride }))).id);
  }
  await trips.remove([ids[2]]);
  const tourId = await tours.create('Alps');
  await tours.add(tourId, [ids[0]]);
  return { tripId: ids[0], tourId, queries: { merge: `?tripIds=${ids[0]},${ids[1]}`, bike: '?name=Red' } };
}

for (const [group, paths] of Object.entries(GROUPS)) {
  test(`with long words at 320 pt, no text is cut in ${group} third of the screens and their sheets`, async ({
    page,
    context,
  }) => {
    test.slow();
    await page.clock.setSystemTime(TEST_NOW_MS);
    const seeded = await seedLibrary(page, fill);
    await speakLongWords(context);

    async function look(where) {
      let before;
      const isSettled = async () => before === (before = await page.locator('body').textContent());
      await expect.poll(isSettled, { intervals: [100] }).toBe(true);
      await expect(page.getByRole('progressbar', { name: lengthen('Loading') })).toHaveCount(0);
      await page.waitForFunction(() =>
        document
          .getAnimations()
          .every(
            ({ effect, playState }) => playState !== 'running' || effect.getTiming().iterations === Infinity,
          ),
      );
      expect.soft(await cutTexts(page), where).toEqual([]);
    }

    // A ride under way would be asked about at each later launch.
    for (const path of paths.toSorted((a, b) => Number(a === 'record') - Number(b === 'record'))) {
      const address = `/${path.replace(/:(\w+)/g, (_, name) => seeded[name] ?? 'none')}${seeded.queries[path] ?? ''}`;
      for (const taps of TAPS[path] ?? [[]]) {
        await page.goto(address);
        await expect(page).toHaveTitle(new RegExp(`· ${lengthen('Bike Trip Recorder')}$`));
        await look(`/${path}`);
        for (const label of taps) {
          const name = new RegExp(`^${lengthen(label)}`);
          const [button, radio, toggle] = ['button', 'radio', 'switch'].map((role) =>
            page.getByRole(role, { name }),
          );
          const tap = button.or(radio).or(toggle).last().click({ timeout: 10_000 });
          await expect.soft(tap, `/${path}, ${label}`).resolves.toBeUndefined();
          await look(`/${path}, ${label}`);
        }
      }
    }
  });
}

test('an ellipsis, a clamp, a broken word and one that leaves the window all count as cut', async ({
  page,
}) => {
  await page.setContent(`<body style="overflow: hidden"><p>Fits</p>
    <p style="width: 30px; overflow: hidden; text-overflow: ellipsis">Ellipsis</p>
    <p style="width: 50px; height: 1.2em; overflow: hidden">One line only</p>
    <p style="width: 30px; overflow-wrap: anywhere">Broken</p>
    <p style="margin-left: 300px; width: max-content">Beyond</p>`);
  expect(await cutTexts(page)).toEqual(['Ellipsis', 'One line only', 'Broken', 'Beyond']);
});
