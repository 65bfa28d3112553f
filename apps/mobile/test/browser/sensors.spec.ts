import { readFileSync } from 'node:fs';
import { heartPacket, powerPacket, radarPacket, steadyWheelPacket } from '@bike/core/testing/packets';
import { launchOptions } from '../../../../scripts/lib/browser.ts';
import { emulateSensor } from './support/bluetooth';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, figure } from './support/locators';
import { installReceiver } from './support/receiver';

const options = launchOptions();
test.use({ launchOptions: { ...options, args: [...options.args, '--enable-features=WebBluetooth'] } });

/** Repeats `step`, as a sensor does, until `locator` shows. */
const until = (locator, step) =>
  expect.poll(() => step().then(() => locator.isVisible()), { intervals: [300] }).toBe(true);

async function pair(page, name, values, step) {
  await page.goto('/settings');
  await button(page, 'Sensors').click();
  await button(page, 'Add a sensor').click();
  await until(page.getByText(values), step);
  await expectAccessible(page);
  await button(page, `Add ${name}`).click();
  await expect(page.getByText('On every ride')).toBeVisible();
  await page.goBack();
  await button(page, 'Record').first().click();
}

test('a strap is paired, lost and regained, outlasts a kill, and is in the chart and the exported file', async ({
  page,
}) => {
  const deliver = await installReceiver(page);
  const strap = await emulateSensor(page, 'Polar H10', ['heartRate']);
  const startMs = Date.now();
  /** Northwards at 10 m/s, in real time. */
  async function rideWith(bpm) {
    if (bpm) await strap.send('heartRate', heartPacket(bpm));
    const timeMs = Date.now();
    await deliver([
      { timeMs, lat: 52.52 + (timeMs - startMs) * 9e-8, lon: 13.405, speedMps: 10, accuracyM: 5 },
    ]);
  }
  async function rideAt(bpm) {
    const shown = page.getByRole('group', {
      name: bpm ? new RegExp(`^Heart rate: ${bpm}`) : /^Heart rate: \D*$/,
    });
    await until(shown.first(), () => rideWith(bpm));
    for (let second = 0; second < 4; second++) await page.waitForTimeout(1000).then(() => rideWith(bpm));
  }

  await pair(page, 'Polar H10', '72 bpm · Battery 87%', () => strap.send('heartRate', heartPacket(72)));
  await button(page, 'Start').click();
  await rideAt(131);
  await strap.leave();
  await rideAt(null);
  strap.comeBack();
  await rideAt(142);

  await page.reload();
  await button(page, 'Continue').click();
  // This browser gives a new page no device that the rider has not chosen there.
  await button(page, 'Connect').click();
  await rideAt(153);

  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Heart rate' })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export GPX').click()]);
  const points = readFileSync(await download.path(), 'utf8')
    .split('<trkpt')
    .slice(1);
  const rates = points.map((point) => /:hr>(\d+)/.exec(point)?.[1] ?? 'none');
  expect(rates.filter((rate, i) => rate !== rates[i - 1]).join(' ')).toMatch(/131 none 142 (none )?153$/);
});

test('without GPS a trainer records an indoor ride, and a radar shows at the edge', async ({ page }) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.geolocation;
    // Both clocks can be put forward, so that a minute's ride takes seconds.
    window.skippedMs = 0;
    for (const clock of [Date, performance]) {
      const now = clock.now.bind(clock);
      clock.now = () => now() + window.skippedMs;
    }
  });
  const trainer = await emulateSensor(page, 'Trainer', ['power', 'speedAndCadence', 'radar']);
  let second = 0;
  async function pedal() {
    await page.evaluate(() => (window.skippedMs += 1000));
    await trainer.send('power', powerPacket(210, 90, ++second));
    await trainer.send('speedAndCadence', steadyWheelPacket(4, second));
    await trainer.send('radar', radarPacket([130, 35], [131, 100]));
  }
  await pair(page, 'Trainer', /210 W · 30.3 km\/h · 90 rpm · 2 vehicles behind/, pedal);
  await until(page.getByRole('img', { name: '2 vehicles behind' }), pedal);
  await expectAccessible(page);
  await button(page, 'Ride indoors').click();
  await expect(button(page, 'Pause')).toBeVisible();
  for (let i = 0; i < 65; i++) await pedal();
  await expect(figure(page, 'Speed').first()).toHaveAccessibleName(/30.3/);
  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Power', exact: true })).toBeVisible();
  await expect(page.getByText(/–.* · Indoor/)).toBeVisible();
});
