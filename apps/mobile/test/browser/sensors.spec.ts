import { readFileSync } from 'node:fs';
import { heartPacket, radarPacket } from '@bike/core/testing/packets';
import { tripDraft } from '@bike/logbook/testing/device';
import { emulateSensor, pair, until, withFeatures } from './support/bluetooth';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button } from './support/locators';
import { installReceiver } from './support/receiver';

// With these a page remembers its devices, and reconnects without a tap.
test.use(withFeatures('WebBluetooth', 'WebBluetoothNewPermissionsBackend', 'WebBluetoothGetDevices'));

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

  await strap.reloadPage();
  await button(page, 'Continue').click();
  await rideAt(153);

  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Heart rate' })).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export GPX' }).click(),
  ]);
  const points = readFileSync(await download.path(), 'utf8')
    .split('<trkpt')
    .slice(1);
  const rates = points.map((point) => /:hr>(\d+)/.exec(point)?.[1] ?? 'none');
  expect(rates.filter((rate, i) => rate !== rates[i - 1]).join(' ')).toMatch(/131 none 142 (none )?153$/);
});

test('a strap leads to the thresholds for zones, and offers no indoor ride beside a route', async ({
  page,
}) => {
  await seedLibrary(page, async ({ trips, follow }) => follow.start((await trips.add(tripDraft())).id));
  const strap = await emulateSensor(page, 'Polar H10', ['heartRate']);
  await pair(page, 'Polar H10', '72 bpm', () => strap.send('heartRate', heartPacket(72)));
  await expect(page.getByTestId('follow-panel')).toBeVisible();
  await expect(button(page, 'Ride indoors')).toHaveCount(0);
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Sensors/ }).click();
  await page.getByRole('button', { name: /^Set your thresholds/ }).click();
  await expect(page.getByRole('heading', { name: 'Thresholds' })).toBeVisible();
});

test('the button of the touch lock leaves the radar in view', async ({ page }) => {
  await installReceiver(page);
  const radar = await emulateSensor(page, 'Varia', ['radar']);
  const approach = () => radar.send('radar', radarPacket([130, 135], [131, 60]));
  await pair(page, 'Varia', '2 vehicles behind', approach);
  await button(page, 'Start').click();
  const strip = page.getByRole('img', { name: '2 vehicles behind' });
  await until(strip, approach);
  const edge = await strip.boundingBox();
  await button(page, 'Lock the screen').click();
  const { x, width } = await button(page, 'Hold to unlock').boundingBox();
  expect(x + width).toBeLessThan(edge.x);
});
