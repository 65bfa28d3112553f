import { generateFixes, ride } from '@bike/core/testing/fixes';
import { corners, pointsThrough, rideOf } from '@bike/core/testing/journeys';
import { tripDraft } from '@bike/logbook/testing/device';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button, figure } from './support/locators';
import { installReceiver } from './support/receiver';

const pageMark = (page, name) => page.getByRole('img', { name });
const map = (page) => button(page, 'Choose a route');

let deliver;
test.beforeEach(async ({ page }) => {
  deliver = await installReceiver(page);
});

/** Presses Start, and gives a function that rides at 10 m/s up to a second. */
async function start(page, seconds = 600) {
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeEnabled();
  const fixes = generateFixes([ride(seconds, 10)], { startMs: Date.now(), speedErrorMps: 0 });
  let next = 0;
  return async (untilS) => deliver(fixes.slice(next, (next = untilS + 1)));
}

async function swipe(page, byPt) {
  const { x, y, width, height } = await page.getByTestId('pages').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + byPt, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** The texts of the page in view that are cut off, or lie outside their cell or the window. */
const misfits = (page) =>
  page.getByTestId('pages').evaluate((pager) =>
    [...pager.querySelectorAll('[role=group] > *')]
      .filter((text) => {
        const [box, cell] = [text.getBoundingClientRect(), text.parentElement.getBoundingClientRect()];
        const isOutside = box.top < cell.top - 1 || box.bottom > Math.min(cell.bottom + 1, innerHeight);
        return isOutside || text.scrollWidth > text.clientWidth;
      })
      .map((text) => text.textContent),
  );

test('pages turn by swipe and by button, and their figures fit upright and on the side', async ({ page }) => {
  await page.goto('/record');
  await (
    await start(page, 4000)
  )(4000);
  await expect(figure(page, 'Moving time')).toHaveAccessibleName('Moving time: 1:06:40');
  await expect(figure(page, 'Average speed')).toHaveAccessibleName('Average speed: 36.0 km/h');
  await expect(page.getByRole('heading', { name: 'Record' })).toHaveCount(0);
  await expect(figure(page, 'Heart rate')).toHaveCount(0);
  await expectAccessible(page);

  await swipe(page, -120);
  await expect(figure(page, 'Top speed')).toHaveAccessibleName('Top speed: 36.0 km/h');
  await expect(figure(page, 'Sunset')).toHaveAccessibleName(/\d:\d\d/);
  await expect(map(page)).toHaveCount(0);
  await swipe(page, 120);
  await expect(map(page)).toBeVisible();

  for (const [width, height] of [
    [320, 568],
    [390, 844],
    [568, 320],
    [844, 390],
    [1280, 800],
  ]) {
    await page.setViewportSize({ width, height });
    for (const number of [1, 2, 3]) {
      await expect(pageMark(page, `Page ${number} of 3`)).toBeInViewport();
      await expect.poll(() => misfits(page), `${width} wide, page ${number}`).toEqual([]);
      await button(page, 'Next page').click();
    }
    const speedPt = () => figure(page, 'Speed').evaluate((cell) => parseFloat(cell.lastChild.style.fontSize));
    if (height > width) await expect.poll(speedPt).toBeGreaterThanOrEqual(72);
  }
});

test('large text makes no figure smaller, and stays inside the buttons of a small phone', async ({
  page,
}) => {
  const numberPt = () => figure(page, 'Distance').evaluate((cell) => cell.lastChild.style.fontSize);
  await page.setViewportSize({ width: 390, height: 568 });
  await page.goto('/record');
  await (
    await start(page)
  )(30);
  await expect(figure(page, 'Distance')).toHaveAccessibleName('Distance: 0.30 km');
  const usualPt = await numberPt();
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await button(page, 'Continue').click();
  await expect.poll(numberPt).toBe(usualPt);
  await page.setViewportSize({ width: 320, height: 568 });
  for (const name of ['Pause', 'Lap', 'Stop']) {
    const spareWidth = (button) => button.offsetWidth - button.lastChild.offsetWidth;
    await expect.poll(() => button(page, name).evaluate(spareWidth)).toBeGreaterThanOrEqual(16);
  }
});

test('a rider arranges the pages, and they outlast a reload', async ({ page }) => {
  await page.goto('/record');
  await button(page, 'Arrange the pages').click();
  await button(page, 'Add a page').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Commute/ })
    .click();
  for (const number of [4, 3, 2]) {
    await button(page, `Move page ${number} up`).click();
    await expect(page.getByRole('heading', { name: `${number - 1}. Commute` })).toBeVisible();
  }
  await button(page, 'Remove Distance').first().click();
  await button(page, 'Add a figure').first().click();
  await expect(button(page, 'Cadence')).toHaveCount(0);
  await button(page, 'Gradient').click();
  await button(page, 'Move Time of day up').first().click();
  await expect(button(page, 'Move Time of day up').first()).toBeDisabled();
  await expectAccessible(page);

  await page.goto('/record');
  await expect(pageMark(page, 'Page 1 of 4')).toBeVisible();
  await expect(page.getByTestId('pages').getByRole('group')).toHaveText([
    /^Time of day/,
    /^Speed/,
    /^Moving time/,
    /^Gradient/,
  ]);
});

test('laps by button and by distance are spoken, outlast a reload and make a table', async ({ page }) => {
  await page.addInitScript(() => {
    window.spoken = [];
    speechSynthesis.speak = (utterance) => {
      window.spoken.push(`${utterance.lang}: ${utterance.text}`);
      setTimeout(() => [utterance.onstart(), utterance.onend()]);
    };
  });
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Recording, / }).click();
  await page.getByRole('button', { name: /^Automatic laps/ }).click();
  await page.getByRole('radio', { name: 'Every 1 km' }).click();
  await page.goBack();
  await button(page, 'Voice, Off').click();
  await page.getByRole('switch', { name: 'Speak while riding' }).click();
  await expect(page.getByRole('switch', { name: 'Turns' })).toBeChecked();
  await expectAccessible(page);

  await page.goto('/record');
  const rideUntil = await start(page);
  await rideUntil(40);
  await expect(figure(page, 'Moving time')).toHaveAccessibleName('Moving time: 0:40');
  await button(page, 'Lap').click();
  await expect(page.getByText('Lap 1: 0.40 km in 0:40')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.spoken))
    .toEqual([
      'en: Recording started',
      'en: Lap 1. 0.4 kilometres in 40 seconds. Average 36 kilometres per hour.',
    ]);
  await rideUntil(170);
  await expect(page.getByText('Lap 2: 1.00 km in 1:40')).toBeVisible();
  await expect(figure(page, 'Moving time')).toHaveAccessibleName('Moving time: 2:50');

  await page.reload();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop' }).click();
  await button(page, 'Save').click();
  await expect(figure(page, 'Lap 2')).toHaveAccessibleName('Lap 2: 1.00 km, 1:40, 36.0 km/h');
  await expect(figure(page, 'Lap 3')).toHaveAccessibleName('Lap 3: 0.30 km, 0:30, 36.0 km/h');
});

test('a locked screen takes no taps, goes on showing the ride, and opens to a hold', async ({ page }) => {
  await page.goto('/record');
  const rideUntil = await start(page);
  const stop = await button(page, 'Stop').boundingBox();
  const next = await button(page, 'Next page').boundingBox();
  await button(page, 'Lock the screen').click();
  await expect(button(page, 'Hold to unlock')).toBeVisible();
  for (const { x, y } of [stop, next]) await page.mouse.click(x + 30, y + 30);
  await rideUntil(30);
  await expect(page.getByText('0.30 km')).toBeVisible();
  await button(page, 'Hold to unlock').click({ delay: 1500 });
  await expect(button(page, 'Hold to unlock')).toHaveCount(0);
  await expect(pageMark(page, 'Page 1 of 3')).toBeVisible();
  await expect(button(page, 'Pause')).toBeEnabled();
});

test('a low battery takes the map away until the rider asks for it', async ({ page }) => {
  await page.addInitScript(() => (navigator.getBattery = async () => ({ level: 0.12, charging: false })));
  await page.goto('/record');
  await expect(map(page)).toBeVisible();
  await (
    await start(page)
  )(30);
  await expect(page.getByText('The map is off to save the battery.')).toBeVisible();
  await expect(map(page)).toHaveCount(0);
  await button(page, 'Show map').click();
  await expect(map(page)).toBeVisible();
});

test('the climb page comes by itself with what is left, and goes at the top', async ({ page }) => {
  const road = corners('0,0 3000,0');
  const elevAt = (m) => 100 + 0.07 * Math.min(Math.max(m - 1000, 0), 1200);
  await seedLibrary(page, async ({ trips, follow }) => {
    const draft = tripDraft({ kind: 'route', ride: rideOf(pointsThrough(road, { elevAt })) });
    await follow.start((await trips.add(draft)).id);
  });
  await page.goto('/record');
  await start(page);
  const points = pointsThrough(road, { speedMps: 10, startMs: Date.now() });
  const rideBetween = (fromM, toM) =>
    deliver(
      points
        .filter(({ riddenM }) => riddenM >= fromM && riddenM < toM)
        .map((point) => ({ ...point, speedMps: 10, accuracyM: 5 })),
    );
  await rideBetween(0, 605);
  await expect(figure(page, 'To go')).toHaveAccessibleName('To go: 2.4 km');
  await expect(figure(page, 'To the top')).toHaveCount(0);

  await rideBetween(605, 1605);
  await expect(page.getByText('Climb 1 of 1')).toBeVisible();
  await expect(figure(page, 'To the top')).toHaveAccessibleName(/: (59|60)\d m/);
  await expect(figure(page, 'Height left')).toHaveAccessibleName(/: 4[123] m/);
  await expect(figure(page, 'Gradient left')).toHaveAccessibleName('Gradient left: 7%');
  await expectAccessible(page);
  for (const [width, height] of [
    [667, 375],
    [320, 568],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(page.getByTestId('follow-panel')).toBeInViewport({ ratio: 0.99 });
  }
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Next page').click();
  await expect(pageMark(page, 'Page 1 of 4')).toBeVisible();
  await swipe(page, 120);
  await expect(figure(page, 'To the top')).toBeVisible();

  await rideBetween(1605, 2400);
  await expect(pageMark(page, 'Page 1 of 3')).toBeVisible();
});
