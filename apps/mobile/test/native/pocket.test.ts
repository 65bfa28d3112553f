import { ride } from '@bike/core/testing/fixes';
import { openDevice } from '@bike/logbook/testing/device';
import { rideOn } from '@bike/logbook/testing/recording';
import { i18n } from '@bike/messages/i18n';
import { Platform } from 'react-native';
import { speechOf } from '../../src/cues/spoken';
import { readBattery } from '../../src/platform/battery';
import { lockScreen } from '../../src/platform/lock-screen';
import { pocketPorts } from '../../src/platform/pocket-ports';
import { speaker } from '../../src/platform/speech';
import { phone } from './support/location-phone';
import { sound } from './support/phone-audio';

jest.mock('expo-speech', () => require('./support/phone-audio').speech);
jest.mock('expo-audio', () => require('./support/phone-audio').audio);
jest.mock('../../modules/calls', () => require('./support/phone-audio').calls);
jest.mock('../../modules/voice', () => require('./support/phone-audio').voice);
jest.mock('expo-notifications', () => require('./support/location-phone').notifications);
jest.mock('expo-battery', () => ({
  BatteryState: jest.requireActual('expo-battery').BatteryState,
  getPowerStateAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const TURN = { kind: 'left', street: 'Mill Lane', then: null };
const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Resolves once it is under way. */
async function beginSaying(control = new AbortController()) {
  const done = speaker.say({ kind: 'resumed' }, 'metric', control.signal);
  await settle();
  return { done };
}

beforeEach(() => sound.reset());
afterEach(() => {
  jest.useRealTimers();
  i18n.activate('en');
});

test('it speaks the app’s language over lowered music, also locked and muted, and the music comes back', async () => {
  sound.reset({ refusals: 1 });
  i18n.loadAndActivate({ locale: 'pt-BR', messages: { Resumed: 'Retomado' } });
  const { done } = await beginSaying();
  sound.end();
  await done;
  expect(sound.said).toEqual([{ text: 'Retomado', language: 'pt-BR', music: 'low' }]);
  expect(sound.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
  expect(sound.music()).toBe('loud');
});

test('it goes on speaking after the app has been swiped away', async () => {
  sound.reset({ isSwipedAway: true });
  const { done } = await beginSaying();
  expect(sound.said).toMatchObject([{ text: 'Resumed' }]);
  sound.end();
  await done;
});

test('nothing is said during a call, and a call that begins ends the sentence', async () => {
  const { done } = await beginSaying();
  sound.isInCall = true;
  sound.utterance.onBoundary();
  await done;
  await (
    await beginSaying()
  ).done;
  expect([sound.said.length, sound.utterance, sound.music()]).toEqual([1, null, 'loud']);
});

test('the music comes back after a sentence that is cut short, fails or never begins', async () => {
  const control = new AbortController();
  const cut = await beginSaying(control);
  control.abort();
  await cut.done;
  expect([sound.utterance, sound.music()]).toEqual([null, 'loud']);

  const failing = await beginSaying();
  sound.end('onError', new Error('No voice'));
  await expect(failing.done).rejects.toThrow(isIos ? 'No voice' : 'The speech engine failed.');
  expect(sound.music()).toBe('loud');

  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  sound.isEngineDead = true;
  const silent = await beginSaying();
  expect(sound.music()).toBe('low');
  jest.advanceTimersByTime(5_000);
  await silent.done;
  expect(sound.music()).toBe('loud');
});

test.each([
  [
    { kind: 'figures', distanceM: 25_000, movingS: 3_660, aheadS: -75 },
    'metric',
    '25 kilometres in 1 hour 1 minute. Average 24.6 kilometres per hour. You are 1 minute 15 seconds behind.',
  ],
  [
    { kind: 'lap', number: 2, distanceM: 1609.344, movingS: 240 },
    'imperial',
    'Lap 2. 1 mile in 4 minutes. Average 15 miles per hour.',
  ],
  [{ kind: 'figures', distanceM: 0, movingS: 600, aheadS: null }, 'metric', '10 minutes.'],
  [{ kind: 'turn', turn: TURN, inM: 83 }, 'metric', 'In 80 metres: Turn left onto Mill Lane'],
  [{ kind: 'turn', turn: TURN, inM: 83 }, 'imperial', 'In 250 feet: Turn left onto Mill Lane'],
  [{ kind: 'turn', turn: TURN, inM: 10 }, 'metric', 'Turn left onto Mill Lane'],
  [{ kind: 'off-route' }, 'metric', 'You have left the route'],
  [{ kind: 'saved' }, 'metric', null],
])('%j in %s units is said in words', (announcement, units, words) => {
  expect(speechOf(announcement, units)).toBe(words);
});

test('Android keeps a silent card whose buttons pause and resume without opening the app, and iOS has none', async () => {
  phone.reset();
  const device = await openDevice(null, pocketPorts);
  const { recording, pocket } = device.logbook;
  const card = () => phone.scheduled.get('ride-card')?.content;
  async function pressButton(title) {
    const [button] = phone.categories.get(card().categoryIdentifier);
    expect(button).toMatchObject({ buttonTitle: title, options: { opensAppToForeground: false } });
    for (const listener of phone.responseListeners) listener({ actionIdentifier: button.identifier });
    while (card().categoryIdentifier === button.identifier) await settle();
  }
  try {
    await recording.start();
    await pocket.ready();
    await rideOn(device, [ride(121, 10)]);
    device.clock.advance(5_000);
    if (isIos) return expect(card()).toBeUndefined();
    await pressButton('Pause');
    expect(card()).toMatchObject({ title: '1.2 km · 2:00', body: 'Paused', sticky: true, sound: false });
    await pressButton('Resume');
    expect(recording.current().state).toBe('recording');

    await lockScreen.show({
      state: 'recording',
      distanceM: 0,
      movingS: 0,
      units: 'metric',
      next: { turn: TURN, inM: 340 },
    });
    expect(card().body).toBe('In 340 m: Turn left onto Mill Lane');
    await recording.stop();
    await settle();
    expect(card()).toBeUndefined();
  } finally {
    await device.dispose();
  }
});

test('the battery is unknown where the system gives -1, and a full one on its cable is charging', async () => {
  const { getPowerStateAsync, BatteryState } = require('expo-battery');
  getPowerStateAsync.mockResolvedValueOnce({ batteryLevel: -1, batteryState: BatteryState.UNKNOWN });
  getPowerStateAsync.mockResolvedValueOnce({ batteryLevel: 1, batteryState: BatteryState.FULL });
  expect([await readBattery(), await readBattery()]).toEqual([null, { level: 1, isCharging: true }]);
});
