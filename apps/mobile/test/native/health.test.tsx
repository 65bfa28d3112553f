import { randomUUID } from 'node:crypto';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { HealthRow } from '../../src/screens/health/HealthRow';
import { healthConnect, resetStore, store } from './support/health-stores';
import { renderScreen } from './support/render';

jest.mock('react-native-nitro-modules', () => require('./support/health-stores').nitroModules);
NativeModules.HealthConnect = healthConnect;
const { healthStore } = require('../../src/platform/health-store');

const isAndroid = Platform.OS === 'android';
const ONE_RIDE = isAndroid ? ['Distance', 'ExerciseSession'] : ['Distance'];
const draft = tripDraft({ id: randomUUID(), startPlace: null, ride: { points: 60 } });

let device;
async function launch({ isOn = true } = {}) {
  await device?.dispose();
  resetStore();
  device = await openDevice(null, { healthStore });
  if (isOn) await device.logbook.health.turnOn();
  return device.logbook;
}
afterAll(() => device.dispose());

/** Android's native switch has its own names for these. */
function switchProps() {
  const { on, enabled, value = on, disabled = !enabled } = screen.getByLabelText('Health sync').props;
  return { value, disabled };
}

async function storedTypes() {
  await device.logbook.outbox.idle();
  return store.records.map(({ type }) => type).sort();
}

test('check 11: with health sync on, saving a trip adds a cycling sample, and deleting the trip removes it', async () => {
  const { trips } = await launch({ isOn: false });
  await renderScreen(device.logbook, HealthRow);
  expect(store.requests).toEqual([]);
  await fireEvent(await screen.findByLabelText('Health sync'), 'valueChange', true);
  await waitFor(() => expect(switchProps().value).toBe(true));
  expect(new Set(store.requests)).toEqual(new Set(['write']));
  await screen.unmount();

  const { id, startedAtMs, endedAtMs, distanceM } = await trips.add(draft);
  expect(await storedTypes()).toEqual(ONE_RIDE);
  expect(store.records[0]).toMatchObject({ startMs: startedAtMs, endMs: endedAtMs, distanceM });
  expect(store.records[1]?.exerciseType).toBe(isAndroid ? 8 : undefined);
  expect((await trips.get(id)).healthWritten).toBe(true);
  await trips.remove([id]);
  expect(await storedTypes()).toEqual([]);
  await trips.restore([id]);
  expect(await storedTypes()).toEqual(ONE_RIDE);
});

/** Each kills the app at the Nth step of what `act` sets off, and tells whether there were that many. */
const KILLS = {
  async 'call to the store'(n, act) {
    const killed = new Promise((resolve) => {
      store.step = async () => (--n === 0 ? new Promise(() => resolve(true)) : undefined);
    });
    await act();
    return Promise.race([killed, device.logbook.outbox.idle().then(() => false)]);
  },
  async 'database write'(n, act) {
    device.ports.sql.failWrite(n, { andLater: true });
    await act().catch(() => undefined);
    await device.logbook.outbox.idle();
    return device.ports.sql.failures > 0;
  },
};

describe.each(Object.keys(KILLS))('a kill at each %s', (kind) => {
  let id;
  const save = ({ trips }) => trips.add({ ...draft, id });
  const remove = ({ trips }) => trips.remove([id]);
  const restore = ({ trips }) => trips.restore([id]);
  const nothing = async () => undefined;

  test.each([
    ['saving', nothing, save, nothing],
    ['saving, then deleting', nothing, save, remove],
    ['deleting', save, remove, nothing],
    ['deleting, then restoring', save, remove, restore],
  ])('check 11: %s neither doubles nor orphans a sample', async (_, before, interrupted, after) => {
    await launch();
    let step = 0;
    for (let wasKilled = true; wasKilled;) {
      const { logbook } = device;
      id = randomUUID();
      await before(logbook);
      await logbook.outbox.idle();
      wasKilled = await KILLS[kind](++step, () => interrupted(logbook));
      store.step = nothing;

      const relaunched = await device.relaunch();
      await after(relaunched);
      await relaunched.resume();
      const types = await storedTypes();
      const trip = await relaunched.trips.find(id);
      const isLive = trip?.deletedAtMs === null;
      expect([step, types, trip?.healthWritten ?? false]).toEqual([step, isLive ? ONE_RIDE : [], isLive]);
      await remove(relaunched);
      expect([step, await storedTypes()]).toEqual([step, []]);
    }
    expect(step).toBeGreaterThan(2);
  });
});

test('a sample that the store never confirmed is still removed, and no other with it', async () => {
  const { trips } = await launch();
  const kept = await trips.add({ ...draft, id: undefined });
  await storedTypes();
  store.isSilent = true;
  await trips.add(draft);
  await storedTypes();
  store.isSilent = false;
  await trips.remove([draft.id]);
  expect(await storedTypes()).toEqual(ONE_RIDE);
  expect(store.records[0].id).toBe(kept.id);
});

test('a tour of ten days and 2,400 km is written in full, and removed whatever its receipt says', async () => {
  await launch();
  const tour = { tripId: draft.id, version: 1, startMs: 1e12, endMs: 1e12 + 9e8, distanceM: 2_400_000 };
  await healthStore.write(tour);
  expect(store.records.reduce((sum, { distanceM = 0 }) => sum + distanceM, 0)).toBe(tour.distanceM);
  await healthStore.remove({ ...tour, version: 2 }, 'not-a-uuid');
  expect(store.records).toEqual([]);
});

test('the switch stays off and says why when permission is refused', async () => {
  await launch({ isOn: false });
  store.answer = false;
  await renderScreen(device.logbook, HealthRow);
  await fireEvent(await screen.findByLabelText('Health sync'), 'valueChange', true);
  await screen.findByText(/does not let this app write/);
  expect(switchProps().value).toBe(false);
  expect(screen.getByText(isAndroid ? 'Open Health Connect' : 'Open Apple Health')).toBeOnTheScreen();
});

test('the switch says so where there is no health store', async () => {
  await launch({ isOn: false });
  store.isPresent = false;
  await renderScreen(device.logbook, HealthRow);
  await screen.findByText('This device has no health store.');
  expect(switchProps().disabled).toBe(true);
});
