import { createPressureFeed } from '@bike/logbook/recording/pressure-feed';
import { testClock } from '@bike/logbook/testing/clock';
import { Platform } from 'react-native';
import { barometer } from '../../src/platform/barometer';

// The native half starts with its first listener and stops with its last. Android also stops it with the activity.
const mockSensor = { listeners: new Set(), isRunning: false };
jest.mock('expo-sensors/build/ExpoBarometer', () => ({
  setUpdateInterval: async () => {},
  addListener(event, listener) {
    if (event !== 'barometerDidUpdate') throw new Error(`Unknown event ${event}`);
    if (mockSensor.listeners.size === 0) mockSensor.isRunning = true;
    mockSensor.listeners.add(listener);
    return {
      remove() {
        mockSensor.listeners.delete(listener);
        if (mockSensor.listeners.size === 0) mockSensor.isRunning = false;
      },
    };
  },
}));

test('pressure is read about once a second, also after the screen has locked, until the ride ends', () => {
  const clock = testClock();
  const feed = createPressureFeed(barometer, clock);
  for (let second = 0; second < 60; second++) {
    if (second === 20 && Platform.OS === 'android') mockSensor.isRunning = false;
    feed.keepAlive();
    clock.advance(1000);
    if (mockSensor.isRunning)
      mockSensor.listeners.forEach((tell) => tell({ pressure: 1000 + second, timestamp: second }));
  }
  const readings = feed.take();
  expect(readings).toHaveLength(Platform.OS === 'android' ? 56 : 60);
  expect(readings.at(-1)).toMatchObject({ kind: 'pressure', hPa: 1059 });
  feed.stop();
  expect(mockSensor.isRunning).toBe(false);
});
