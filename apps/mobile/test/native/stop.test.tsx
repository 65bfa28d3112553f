import { ride, stand } from '@bike/core/testing/fixes';
import { BERLIN } from '@bike/core/testing/rides';
import { openDevice } from '@bike/logbook/testing/device';
import { rideOn } from '@bike/logbook/testing/recording';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RecordScreen } from '../../src/screens/record/RecordScreen';
import { RecoveryPrompt } from '../../src/screens/record/RecoveryPrompt';
import { renderScreen } from './support/render';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: async () => {}, deactivateKeepAwake() {} }));
jest.mock('expo-network', () => require('./support/expo-network'));
jest.mock('react-native-maps', () => require('./support/react-native-maps'));
jest.mock('@maplibre/maplibre-react-native', () => require('./support/maplibre-native'));

const WARNING = 'You are riding, but pressed Stop';

let device;
let lastFix;
let tripId;
beforeEach(async () => {
  device = await openDevice(null);
  lastFix = undefined;
});
afterEach(() => device.dispose());

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const later = (text) => screen.findByText(text, {}, { timeout: 5000 });

function pedal(...legs) {
  return act(async () => {
    lastFix = (await rideOn(device, legs, { start: lastFix, batchSize: 50 })).at(-1);
  });
}

const km = (distance) => ride(distance * 100, 10);

async function startAndRide(...legs) {
  await device.logbook.recording.start();
  ({ tripId } = device.logbook.recording.current());
  await pedal(...legs);
}

async function stopAfter(...legs) {
  await startAndRide(...legs);
  await renderScreen(device.logbook, RecordScreen);
  await press('Stop');
  await screen.findByRole('button', { name: 'Discard' });
}

async function relaunch() {
  await screen.unmount();
  await renderScreen(await device.relaunch(), () => (
    <>
      <RecordScreen />
      <RecoveryPrompt />
    </>
  ));
}

async function endedTrip() {
  await waitFor(() => expect(device.logbook.recording.current()).toBeNull());
  const { name, distanceM, deletedAtMs } = await device.logbook.trips.get(tripId);
  return { name, km: Math.round(distanceM / 100) / 10, isDeleted: deletedAtMs !== null };
}

test.each([
  ['Save all', 6],
  ['Save up to Stop', 1],
])('5 km after an unnoticed Stop are warned of, and "%s" saves %i km', async (choice, distance) => {
  await stopAfter(km(1));
  await fireEvent.changeText(screen.getByLabelText('Name'), 'To work');
  await pedal(km(5));
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
  expect(screen.getByLabelText('Up to Stop: 1.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Since Stop: 5.0 km')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await press(choice);
  expect(await endedTrip()).toEqual({ name: 'To work', km: distance, isDeleted: false });
});

test('standing about after Stop warns of nothing', async () => {
  await stopAfter(km(1));
  await pedal(stand(300, 5));
  expect(screen.queryByText(WARNING)).toBeNull();
  await press('Save');
  expect(await endedTrip()).toMatchObject({ km: 1 });
});

test('Resume keeps what was ridden since Stop', async () => {
  await stopAfter(km(1));
  await pedal(km(2));
  await press('Resume');
  expect(await screen.findByLabelText(/^Distance: (2\.99|3\.00) km/)).toBeOnTheScreen();
  expect(screen.queryByText(WARNING)).toBeNull();
});

test('riding on after a Stop in the first 50 m makes a ride that can be saved', async () => {
  await stopAfter(ride(3));
  expect(screen.getByText('Too short to save')).toBeOnTheScreen();
  await pedal(km(5));
  await screen.findByText('Save your ride');
  expect(screen.queryByRole('button', { name: 'Save up to Stop' })).toBeNull();
  await press('Save all');
  expect(await endedTrip()).toMatchObject({ km: 5, isDeleted: false });
});

test('Discard asks about riding since Stop, and puts it in Recently deleted', async () => {
  await stopAfter(ride(3));
  await pedal(km(5));
  await screen.findByText('Save your ride');
  await press('Discard');
  expect(await screen.findByText(/includes the 5\.0 km that you rode since Stop/)).toBeOnTheScreen();
  await press('Cancel');
  await screen.findByRole('button', { name: 'Discard', busy: false });
  expect(device.logbook.recording.current().state).toBe('stopping');
  await press('Discard');
  await press('Discard all');
  expect(await endedTrip()).toMatchObject({ km: 5, isDeleted: true });
  expect(await screen.findByText('Ride moved to Recently deleted')).toBeOnTheScreen();
});

test('after a kill the prompt tells the ride from the riding since Stop, and all of it can be saved', async () => {
  await stopAfter(km(1));
  await fireEvent.changeText(screen.getByLabelText('Name'), 'To work');
  await pedal(km(3));
  await relaunch();
  expect(screen.getByText(/pressed Stop at 1\.0 km and rode 3\.0 km more/)).toBeOnTheScreen();
  await fireEvent.press(screen.getAllByRole('button', { name: 'Stop' }).at(-1));
  await press('Save all');
  expect(await endedTrip()).toEqual({ name: 'To work', km: 4, isDeleted: false });
});

test('a typed name survives Resume', async () => {
  await stopAfter(km(1));
  await fireEvent.changeText(screen.getByLabelText('Name'), 'To work');
  await press('Resume');
  await screen.findByText('Recording');
  await pedal(km(1));
  await press('Stop');
  expect(await screen.findByDisplayValue('To work')).toBeOnTheScreen();
});

test.each([
  ['Resume', ['Resume', 'Stop', 'Save']],
  ['Save all', ['Save all']],
])('after Pause and Stop, %s keeps the riding since Stop', async (_, presses) => {
  await startAndRide(km(1));
  await renderScreen(device.logbook, RecordScreen);
  await press('Pause');
  await screen.findByText('Paused');
  await press('Stop');
  await screen.findByRole('button', { name: 'Discard' });
  await pedal(km(2));
  for (const name of presses) {
    await press(name);
    if (name === 'Resume') await screen.findByText('Recording');
  }
  expect(await endedTrip()).toMatchObject({ km: 3 });
});

test('with auto-pause off, a minute without fixes never shows "Auto-paused"', async () => {
  await device.logbook.settings.update({ autoPause: false });
  await startAndRide(km(1));
  await renderScreen(device.logbook, RecordScreen);
  await act(async () => device.clock.advance(60_000));
  await later('GPS lost');
  await pedal(stand(5));
  expect(await later('Recording')).toBeOnTheScreen();
});

test('"GPS ready" lasts only while positions arrive', async () => {
  const watch = jest.spyOn(device.ports.location, 'watch');
  await renderScreen(device.logbook, RecordScreen);
  await waitFor(() => expect(watch).toHaveBeenCalled());
  const hear = () => act(async () => watch.mock.lastCall[0]({ ...BERLIN, accuracyM: 5 }));
  await hear();
  expect(screen.getByText('GPS ready')).toBeOnTheScreen();
  await act(async () => device.clock.advance(11_000));
  await later('Waiting for GPS');
  await hear();
  expect(screen.getByText('GPS ready')).toBeOnTheScreen();
});
