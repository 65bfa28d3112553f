import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { ride, stand } from '@bike/core/testing/fixes';
import { openDevice } from '../support/device.ts';
import { loggedStamps, rideOn } from '../support/recording.ts';

async function startWithCard(t, whileShowing = async () => {}) {
  const calls = [];
  const lockScreen = {
    show: (card) => (calls.push(card), whileShowing()),
    hide: async () => void calls.push('hidden'),
    onPress() {},
  };
  const device = await openDevice(t, { loadLockScreen: async () => lockScreen });
  await device.logbook.recording.start();
  await device.logbook.pocket.ready();
  return { device, calls };
}

test('the card follows the ride every five seconds, a pause at once, and comes back after a kill', async (t) => {
  const { device, calls } = await startWithCard(t);
  await rideOn(device, [ride(22)], { batchSize: 1 });
  await device.logbook.recording.pause();
  await (await device.relaunch()).pocket.ready();
  assert.deepEqual(
    calls.map(({ state, movingS }) => `${state} ${movingS}`),
    ['recording 0', 'recording 4', 'recording 9', 'recording 14', 'recording 19', 'paused 21', 'paused 21'],
  );
});

test('an update that is slow holds up no fix, and cannot bring the card back after Stop', async (t) => {
  const slow = Promise.withResolvers();
  const { device, calls } = await startWithCard(t, () => slow.promise);
  const fixes = await rideOn(device, [ride(60)]);
  await device.logbook.recording.stop();
  assert.equal((await loggedStamps(device)).length, fixes.length);
  slow.reject(new Error('Refused'));
  await settle();
  assert.deepEqual(calls.slice(1), ['hidden']);
});

test('adapters that cannot be loaded leave the ride running', async (t) => {
  const missing = () => Promise.reject(new Error('No native module'));
  const device = await openDevice(t, { loadLockScreen: missing, loadSpeaker: missing });
  await device.logbook.settings.update({ voice: true });
  await device.logbook.recording.start();
  await device.logbook.pocket.ready();
  const fixes = await rideOn(device, [ride(60)]);
  assert.equal((await loggedStamps(device)).length, fixes.length);
});

test('a card that the system refused is shown with the next fix, however little has changed', async (t) => {
  let isRefusing = false;
  const { device, calls } = await startWithCard(t, async () => assert.ok(!isRefusing));
  await rideOn(device, [ride(20)]);
  isRefusing = true;
  await device.logbook.recording.pause();
  await settle();
  isRefusing = false;
  calls.length = 0;
  await rideOn(device, [stand(3)], { batchSize: 1 });
  assert.deepEqual(
    calls.map(({ state }) => state),
    ['paused'],
  );
});
