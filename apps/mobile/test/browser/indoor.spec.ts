import { powerPacket, radarPacket, steadyWheelPacket } from '@bike/core/testing/packets';
import { emulateSensor, pair, until, withFeatures } from './support/bluetooth';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, figure } from './support/locators';

test.use(withFeatures('WebBluetooth'));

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
  // This browser gives a new page no device that the rider has not chosen there.
  await trainer.reloadPage();
  await button(page, 'Connect').click();
  await until(page.getByRole('img', { name: '2 vehicles behind' }), pedal);
  await button(page, 'Ride indoors').click();
  await expect(button(page, 'Pause')).toBeVisible();
  for (let i = 0; i < 65; i++) await pedal();
  await expect(figure(page, 'Speed').first()).toHaveAccessibleName(/30.3/);
  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Power', exact: true })).toBeVisible();
  await expect(page.getByText(/–.* · Indoor/)).toBeVisible();
});
