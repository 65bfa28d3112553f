import { heartPacket, radarPacket, wheelPacket } from '@bike/core/testing/packets';
import { openDevice } from '@bike/logbook/testing/device';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { RadarStrip } from '../../src/screens/sensors/RadarStrip';
import { SensorsScreen } from '../../src/screens/sensors/SensorsScreen';
import { nativeBleManager, radio } from './support/ble-manager';
import { press, renderScreen } from './support/render';

NativeModules.BleManager = nativeBleManager;

const isAndroid = Platform.OS === 'android';
const RADAR = '6a4e3203-667b-11e3-949a-0800200c9a66';
const SOON = { timeout: 10_000 };
let device;
let asked;

beforeEach(async () => {
  radio.devices.clear();
  radio.attempts.length = 0;
  radio.add('strap', 'Polar H10', { '2a37': '180d', '2a19': '180f' });
  radio.add('buds', 'Headphones', { '2a19': '180f' });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isAndroid ? 34 : '18.0');
  asked = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, 'granted'])));
  asked.mockClear();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  device = await openDevice(null, {
    loadBluetooth: async () => require('../../src/platform/bluetooth').bluetooth,
  });
});

afterEach(() => device.dispose());

const subscribed = (id, uuid) => waitFor(() => expect(radio.devices.get(id).notifying).toContain(uuid), SOON);

async function expectPulse(bpm) {
  await subscribed('strap', '2a37');
  radio.notify('strap', '2a37', heartPacket(bpm));
  expect(device.logbook.sensors.readings().heartRateBpm).toBe(bpm);
}

test('Bluetooth is left alone until the rider adds a sensor, which shows its values and is paired', async () => {
  await device.logbook.recording.start();
  await renderScreen(device.logbook, SensorsScreen);
  await screen.findByText('No sensors yet');
  expect([radio.isStarted, asked.mock.calls]).toEqual([false, []]);

  await press('Add a sensor');
  await subscribed('strap', '2a37');
  const permissions = ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  expect(asked.mock.calls).toEqual(isAndroid ? [[permissions]] : []);
  radio.notify('strap', '2a37', heartPacket(72));
  await screen.findByText('72 bpm · Battery 64%', {}, SOON);
  expect(screen.queryByText('Headphones')).toBeNull();
  await press('Add Polar H10');
  await screen.findByText('On every ride');
  await press('Done');
  expect(radio.scansFor).toBeNull();
  expect(device.logbook.sensors.list()).toMatchObject([{ id: 'strap', kinds: ['heartRate'] }]);
});

test('with no screen and no timer, a strap is back after a dropout, after Bluetooth was off, and after a kill', async () => {
  device.clock.after = () => () => {};
  await device.logbook.sensors.pair({ id: 'strap', name: 'Polar H10' });
  await device.logbook.recording.start();
  await expectPulse(100);

  radio.setInRange('strap', false);
  await waitFor(() => expect(radio.attempts).toHaveLength(2));
  expect(radio.attempts[1]).toEqual({ autoconnect: true });
  expect(device.logbook.sensors.readings().heartRateBpm).toBeNull();
  radio.setInRange('strap', true);
  await expectPulse(110);

  radio.setState('off');
  radio.setState('on');
  await expectPulse(120);

  device.logbook.sensors.close();
  await device.relaunch();
  await expectPulse(130);
  expect(asked).not.toHaveBeenCalled();

  await device.logbook.recording.discard();
  expect(radio.devices.get('strap').isUp).toBe(false);
});

test('a refusal, and Bluetooth that is off, say what to do', async () => {
  await renderScreen(device.logbook, SensorsScreen);
  radio.setState('off');
  await press('Add a sensor');
  await screen.findByText(/Bluetooth is off/);
  if (isAndroid) asked.mockResolvedValue({ 'android.permission.BLUETOOTH_SCAN': 'never_ask_again' });
  else radio.setState('unauthorized');
  await press('Add a sensor');
  await screen.findByText(/Bluetooth is not allowed/);
  radio.setState('on');
});

test('a permission that was taken back is not taken for a sensor out of reach', async () => {
  const { sensors, recording } = device.logbook;
  function allow(isAllowed) {
    if (isAndroid) PermissionsAndroid.check.mockResolvedValue(isAllowed);
    else radio.setState(isAllowed ? 'on' : 'unauthorized');
  }
  allow(false);
  await sensors.pair({ id: 'strap', name: 'Polar H10' });
  await recording.start();
  await waitFor(() => expect(sensors.statusOf('strap').state).toBe('unknown'));
  expect([asked.mock.calls, radio.attempts]).toEqual([[], []]);
  allow(true);
  device.clock.advance(3000);
  await expectPulse(100);
  sensors.close();
});

test('a wheel sensor takes a typed circumference and a bike, and is forgotten', async () => {
  const { sensors } = device.logbook;
  radio.add('wheel', 'Speed', { '2a5b': '1816' });
  await sensors.pair({ id: 'wheel', name: 'Speed' });
  await renderScreen(device.logbook, SensorsScreen);
  await subscribed('wheel', '2a5b');
  await act(async () => [0, 1].forEach((i) => radio.notify('wheel', '2a5b', wheelPacket(5 * i, 1024 * i))));
  await waitFor(() => expect(sensors.kinds()).toEqual(['speed']));

  await press(/^Speed/);
  await press(/^Wheel circumference/);
  await fireEvent.changeText(await screen.findByLabelText('Millimetres'), '210');
  await press('Save');
  await screen.findByText(/Enter a number from 900/);
  await fireEvent.changeText(screen.getByLabelText('Millimetres'), '2000');
  await press('Save');
  await screen.findByText('36.0 km/h', {}, SOON);

  await press(/^Speed/);
  await press(/^Belongs to/);
  await fireEvent.press(await screen.findByText('New bike'));
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Gravel');
  await press('Save');
  await waitFor(() => expect(sensors.list()[0].bike).toBe('Gravel'));

  await press(/^Speed/);
  await press('Forget this sensor');
  await screen.findByText('No sensors yet');
  expect(radio.devices.get('wheel').isUp).toBe(false);
});

test('the radar shows vehicles, and a lost radar never looks like a clear road', async () => {
  radio.add('radar', 'Varia', { [RADAR]: '6a4e3200-667b-11e3-949a-0800200c9a66' });
  await device.logbook.sensors.pair({ id: 'radar', name: 'Varia' });
  await device.logbook.recording.start();
  await renderScreen(device.logbook, RadarStrip);
  await subscribed('radar', RADAR);
  await act(async () => radio.notify('radar', RADAR, radarPacket([130, 90], [131, 30])));
  await screen.findByLabelText('2 vehicles behind', {}, SOON);
  device.clock.advance(2000);
  await screen.findByLabelText('Road is clear', {}, SOON);
  device.clock.advance(2000);
  await screen.findByLabelText('No radar', {}, SOON);
});
