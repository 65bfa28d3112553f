import { generateFixes, ride } from '@bike/core/testing/fixes';
import { Platform } from 'react-native';
import { location } from '../../src/platform/location';
import '../../src/platform/location-task';
import { phone } from './support/location-phone';

const mockReceive = jest.fn();
jest.mock('expo-location', () => require('./support/location-phone').location);
jest.mock('expo-task-manager', () => require('./support/location-phone').taskManager);
jest.mock('expo-device', () => require('./support/location-phone').device);
jest.mock('../../src/state/logbook-instance', () => ({
  getLogbook: async () => ({ recording: { receive: mockReceive } }),
}));

const [fix] = generateFixes([ride(1)]);
const onAndroid = Platform.OS === 'android' ? test : test.skip;

/** Android's TaskService.java, with no screen. */
function taskService() {
  const service = {
    pending: 0,
    timesDestroyed: 0,
    timersRunUntilMs: 0,
    async deliver(thenWaitMs = 1000) {
      if (service.pending++ === 0) service.timersRunUntilMs = Date.now() + 10 * 60_000;
      void Promise.allSettled([phone.deliver([fix])]).then(() => {
        if (--service.pending > 0) return;
        service.timersRunUntilMs = 0;
        setTimeout(() => service.pending === 0 && service.timesDestroyed++, 2000);
      });
      await jest.advanceTimersByTimeAsync(thenWaitMs);
    },
  };
  return service;
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockReceive.mockReset();
  await location.start();
});
afterEach(async () => {
  await location.stop();
  jest.useRealTimers();
});

onAndroid('the app lives through a ride with a tunnel and a failed write, and its timers run', async () => {
  const service = taskService();
  let secondsWithoutTimers = 0;
  for (let second = 0; second < 900; second++) {
    if (second === 50) mockReceive.mockRejectedValueOnce(new Error('The disk is full'));
    await service.deliver(second === 100 ? 90_000 : 1000);
    if (service.timersRunUntilMs < Date.now()) secondsWithoutTimers++;
  }
  expect([service.timesDestroyed, mockReceive.mock.calls.length]).toEqual([0, 900]);
  expect(secondsWithoutTimers).toBeLessThanOrEqual(3);
});

test('no task stays pending after the ride', async () => {
  const service = taskService();
  await service.deliver();
  await location.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(service.pending).toBe(0);
});

test('no task stays pending when its own batch shows that there is no ride', async () => {
  const service = taskService();
  mockReceive.mockImplementation(() => location.stop());
  await service.deliver();
  expect(service.pending).toBe(0);
});
