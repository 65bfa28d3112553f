import { CHANNELS, fullUuid } from '@bike/core/sensors/channels';
import { launchOptions } from '../../../../../scripts/lib/browser.ts';
import { expect, expectAccessible } from './fixtures';
import { button } from './locators';

const ADDRESS = '09:09:09:09:09:09';

/** A sensor in Chromium's own Bluetooth emulation, which the page chooses whenever it asks. Call it before going to the page. */
export async function emulateSensor(page, name, channels) {
  const browser = await page.context().browser().newBrowserCDPSession();
  const emulate = (command, params) => browser.send(`BluetoothEmulation.${command}`, params);
  const channelsById = new Map();
  const values = { battery: [87] };
  let isInRange = true;

  async function addServices() {
    for (const channel of [...channels, 'battery']) {
      const { service, characteristic } = CHANNELS[channel];
      const { serviceId } = await emulate('addService', { address: ADDRESS, serviceUuid: service });
      const { characteristicId } = await emulate('addCharacteristic', {
        serviceId,
        characteristicUuid: characteristic,
        properties: { read: true, notify: true },
      });
      await emulate('addDescriptor', { characteristicId, descriptorUuid: fullUuid('2902') });
      channelsById.set(characteristicId, channel);
    }
  }

  async function switchOn() {
    await emulate('disable');
    await emulate('enable', { state: 'powered-on', leSupported: true });
    await emulate('simulatePreconnectedPeripheral', {
      ...{ address: ADDRESS, name, manufacturerData: [] },
      knownServiceUuids: channels.map((channel) => CHANNELS[channel].service),
    });
  }

  // The browser has one emulated adapter, which the next test needs.
  page.on('close', () => void browser.detach().catch(() => undefined));
  await switchOn();
  // Answers that come after the page has gone are refused.
  const answer = (command, params) => emulate(command, params).catch(() => undefined);
  browser.on('BluetoothEmulation.gattOperationReceived', async ({ type }) => {
    // Every disconnection erases the services.
    if (type === 'connection' && isInRange) await addServices().catch(() => undefined);
    await answer('simulateGATTOperationResponse', { address: ADDRESS, type, code: isInRange ? 0 : 8 });
  });
  browser.on('BluetoothEmulation.characteristicOperationReceived', ({ characteristicId, type }) => {
    const data =
      type === 'read'
        ? Buffer.from(values[channelsById.get(characteristicId)]).toString('base64')
        : undefined;
    void answer('simulateCharacteristicOperationResponse', { characteristicId, type, code: 0, data });
  });

  const prompts = await page.context().newCDPSession(page);
  await prompts.send('DeviceAccess.enable');
  // A prompt is reported again as its list changes, and a second answer crashes the browser.
  let answeredId;
  prompts.on('DeviceAccess.deviceRequestPrompted', ({ id, devices }) => {
    if (devices.length === 0 || id === answeredId) return;
    answeredId = id;
    void prompts.send('DeviceAccess.selectPrompt', { id, deviceId: devices[0].id });
  });

  // No command sends a notification, but reading a characteristic fires the same event.
  await page.addInitScript(() => {
    const { prototype } = BluetoothRemoteGATTCharacteristic;
    const { startNotifications } = prototype;
    window.subscribed = {};
    prototype.startNotifications = async function () {
      return (window.subscribed[this.uuid] = await startNotifications.call(this));
    };
  });

  return {
    /** It is lost, as a notification is, unless the page has subscribed. */
    async send(channel, bytes) {
      values[channel] = bytes;
      const read = (uuid) => window.subscribed[uuid]?.readValue().catch(() => undefined);
      await page.evaluate(read, CHANNELS[channel].characteristic);
    },
    async leave() {
      isInRange = false;
      await emulate('simulateGATTDisconnection', { address: ADDRESS });
    },
    /** Kills the app. The emulated adapter goes with the page, and is made anew. */
    async reloadPage() {
      await page.reload();
      await switchOn();
    },
    comeBack: () => void (isInRange = true),
  };
}

/** For `test.use`. */
export function withFeatures(...features) {
  const options = launchOptions();
  return { launchOptions: { ...options, args: [...options.args, `--enable-features=${features.join()}`] } };
}

/** Repeats `step`, as a sensor does, until `locator` shows. */
export const until = (locator, step) =>
  expect.poll(() => step().then(() => locator.isVisible()), { intervals: [300] }).toBe(true);

/** Pairs it once it shows `values`, and opens Record. */
export async function pair(page, name, values, step) {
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
