import { rideOf } from '@bike/core/testing/journeys';
import { tripDraft } from '@bike/logbook/testing/device';
import { at, fixesThrough, startTownProvider } from '@bike/logbook/testing/drawn-town';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button, figure, tripRows } from './support/locators';
import { installReceiver } from './support/receiver';

let provider;
test.beforeEach(async ({ context }) => {
  provider = await startTownProvider(null);
  await provider.standInFor(context);
});
test.afterEach(() => provider.stop());

const seedRide = (page, corners) =>
  seedLibrary(page, ({ trips }) => trips.add(tripDraft({ ride: rideOf(fixesThrough(corners, 1.7e12)) })));
const middleOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

/** Gives the place on the screen of `[east, north]` metres. The map opens on 4 km round the latest ride's start. */
async function openPlanner(page) {
  await button(page, 'Routes').click();
  await button(page, 'Plan a route').click();
  await expect(page.locator('canvas')).toBeVisible();
  await expect(page.getByTestId('line-sketch')).toBeHidden();
  const { x, y, width, height } = await page.getByTestId('map').boundingBox();
  const room = { left: x + 36, top: y + 40, width: width - 36 - 68, height: height - 40 - 50 };
  const ptPerM = Math.min(room.width, room.height) / 4000;
  return (east, north) => [
    room.left + room.width / 2 + east * ptPerM,
    room.top + room.height / 2 - north * ptPerM,
  ];
}

async function drag(page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 4 });
  await page.mouse.up();
}

test('a rider plans and saves a route, goes offline, rides it, leaves it and is led back @map', async ({
  page,
}) => {
  const deliver = await installReceiver(page);
  await seedRide(page, [
    [0, 0],
    [0, 200],
  ]);
  await page.goto('/');
  await expect(tripRows(page)).toHaveCount(1);
  const spotAt = await openPlanner(page);
  for (const corner of [
    [0, 0],
    [800, 0],
    [800, 1200],
  ]) {
    await page.mouse.click(...spotAt(...corner));
    await expect(page.getByRole('img', { name: /^Point/ }).last()).toBeVisible();
  }
  const expectKm = (km) => expect(figure(page, 'Distance')).toHaveAccessibleName(`Distance: ${km} km`);
  await expectKm('2.0');
  await drag(page, spotAt(800, 1200), spotAt(800, 1600));
  await expectKm('2.4');
  await drag(page, spotAt(800, 770), spotAt(1200, 800));
  await expectKm('3.2');
  await button(page, 'Undo').click();
  await expectKm('2.4');
  expect(provider.requests.join()).not.toContain('terrarium');
  await expect(figure(page, 'If it is flat')).toHaveAccessibleName(/7 min/);
  await page.getByRole('button', { name: /^Plan with hills/ }).click();
  await expect(figure(page, 'Climb')).toHaveAccessibleName(/Climb: 6\d m/);
  await expect(page.getByText('Paved 2.4 km')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Save route').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(/^[^,]+(, 2\skm| to [^,]+)$/);
  await page.getByLabel('Name', { exact: true }).fill('Up the hill');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Turn left onto East 800')).toBeVisible();
  await expect(page.getByText(/^1\.6 km at [34]\.\d%/)).toBeVisible();
  await expect(figure(page, 'At your pace')).toHaveAccessibleName(/1[01] min/);
  await page.getByRole('button', { name: /^Download map/ }).click();
  await expect(page.getByText('Map downloaded')).toBeVisible();

  provider.stop();
  await page.goto('/');
  await expect(tripRows(page)).toHaveText([/Morning ride/]);
  await button(page, 'Routes').click();
  await expect(tripRows(page)).toHaveText([/Up the hill/]);
  await button(page, 'Record').click();
  await button(page, 'Choose a route').click();
  await page
    .getByRole('button', { name: /^Up the hill/ })
    .last()
    .click();
  await deliver([{ ...at(-300, -300), timeMs: Date.now(), speedMps: 0, accuracyM: 5 }]);
  await expect(page.getByText(/^The route starts 4\d\d m to the north-east/)).toBeVisible();
  for (const pin of [page.getByRole('img', { name: 'Finish' }), page.getByTestId('rider-dot')])
    await expect(pin.filter({ visible: true })).toBeInViewport();
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  let nowMs = Date.now();
  async function ride(...corners) {
    const fixes = fixesThrough(corners, nowMs);
    nowMs = fixes.at(-1).timeMs;
    await deliver(fixes.filter((_, i) => i % 2 === 1));
  }

  const turn = page.getByTestId('next-turn');
  await ride([0, 0], [600, 0]);
  await expect(turn).toHaveText(/^(19|20|21)\d\s?mTurn left onto East 800$/);
  await expect(figure(page, 'Arrival')).toHaveAccessibleName(/\d:\d\d/);
  await page.setViewportSize({ width: 375, height: 667 });
  await button(page, 'Turn the map with me').click();
  await expect.poll(async () => (await page.getByTestId('map').boundingBox()).height).toBeGreaterThan(380);
  await expectAccessible(page);
  await ride([600, 0], [1080, 0]);
  await expect(turn).toHaveText(/Turn left onto East 1200/);
  await expect(page.getByText(/^Off route by/)).toBeVisible();
  await ride([1080, 0], [1200, 0], [1200, 1200], [800, 1200], [800, 1400]);
  await expect(figure(page, 'To the top'), 'the hill takes the large map’s room').toBeVisible();
  await expect(page.getByText(/^Off route|^Rejoining/)).toBeHidden();

  await button(page, 'Choose a route').click();
  await button(page, 'Back to start').click();
  await expect(figure(page, 'To go'), 'on to the next street').toHaveAccessibleName('To go: 2.6 km');
});

test('a round trip from a town is chosen from a few, and leaving it unsaved asks first @map', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  await button(page, 'Routes').click();
  await button(page, 'Plan a route').click();
  await button(page, 'Find a town').click();
  await page.getByLabel('Name', { exact: true }).fill('leipz');
  await page.getByRole('button', { name: /^Leipzig, Germany/ }).click();
  await expect(async () => {
    await page.mouse.click(...middleOf(await page.getByTestId('map').boundingBox()));
    await expect(page.getByRole('img', { name: 'Point 1' })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await button(page, 'Round trip from here').click();
  await page.getByLabel('About how far, in km?').fill('4');
  await button(page, 'Find').click();
  const choices = page.getByRole('dialog').getByRole('button', { name: /km/ });
  await expect(choices.nth(1)).toHaveText(/km.*To the (north|east|south|west)/);
  await choices.first().click();
  await expect(figure(page, 'Distance')).toHaveAccessibleName(/Distance: [34]\.\d km/);
  await expect(button(page, 'Close the loop')).toBeDisabled();
  await expect(page.getByRole('img', { name: /^Point/ }).nth(3)).toBeVisible();
  await button(page, 'Overview').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Save route')).toBeEnabled();
  await button(page, 'Overview').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/overview/);
});

test('the whole route is shown after the map was moved to draw it, and a route can start at the rider @map', async ({
  page,
}) => {
  const deliver = await installReceiver(page);
  await page.goto('/');
  const spotAt = await openPlanner(page);
  await expect(page.getByText(/^Find a town or zoom in/)).toBeVisible();
  await deliver([{ ...at(0, 0), timeMs: Date.now(), speedMps: 0, accuracyM: 5 }]);
  await button(page, 'Start where I am').click();
  const points = page.getByRole('img', { name: /^Point/ });
  await expect(points).toHaveCount(1);
  await button(page, 'Draw straight lines').click();
  await expect(async () => {
    await drag(page, spotAt(0, 1800), spotAt(0, -1800));
    await expect(points).toHaveCount(0, { timeout: 1500 });
  }).toPass();
  await page.mouse.click(...spotAt(0, 1500));
  await expect(button(page, 'Save route')).toBeEnabled();
  await button(page, 'Show the whole route').click();
  await expect(points).toHaveCount(2);
  await expect(button(page, 'Show the whole route')).toBeHidden();
});

test('a ride takes its heights from the terrain and gives them back, and opens in the planner', async ({
  page,
}) => {
  const fixes = fixesThrough(
    [
      [0, 0],
      [0, 2000],
    ],
    1.7e12,
  ).map((fix) => ({ ...fix, elevM: 300 }));
  const ride = await seedLibrary(page, ({ trips }) => trips.add(tripDraft({ ride: rideOf(fixes) })));
  await page.goto(`/trips/${ride.id}`);
  await page.getByRole('button', { name: /^Correct elevation/ }).click();
  await expect(figure(page, 'Elevation gain')).toHaveAccessibleName(/: (7[89]|8[01]) m/);
  await page.getByRole('button', { name: /^Use recorded elevation/ }).click();
  await expect(figure(page, 'Max elevation')).toHaveAccessibleName('Max elevation: 300 m');
  await page.getByRole('button', { name: /^Open in the planner/ }).click();
  await expect(page.getByText('Paved 2.0 km')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Point/ })).toHaveCount(5);
});

test('a route without heights gets its profile once its map is downloaded', async ({ page }) => {
  const line = rideOf(
    fixesThrough(
      [
        [0, 0],
        [0, 2000],
      ],
      1.7e12,
    ),
  );
  const route = await seedLibrary(page, ({ trips }) => trips.add(tripDraft({ kind: 'route', ride: line })));
  await page.goto(`/trips/${route.id}`);
  await page.getByRole('button', { name: /^Download map/ }).click();
  await expect(figure(page, 'Elevation gain')).toHaveAccessibleName(/: (7[89]|8[01]) m/);
  await expect(page.getByText('Paved 2.0 km')).toBeVisible();
  await expect(page.getByText('Map downloaded')).toBeVisible();
});
