import { ride, stand } from '@bike/core/testing/fixes';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { rideOn } from '@bike/logbook/testing/recording';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';
import { recordingPorts } from '../../src/platform/recording-ports';
import { RecordingBanner } from '../../src/screens/record/RecordingBanner';
import { RecordScreen } from '../../src/screens/record/RecordScreen';
import { RecoveryPrompt } from '../../src/screens/record/RecoveryPrompt';
import { phone } from './support/location-phone';
import { renderScreen } from './support/render';

jest.mock('expo-location', () => require('./support/location-phone').location);
jest.mock('expo-notifications', () => require('./support/location-phone').notifications);
jest.mock('expo-device', () => require('./support/location-phone').device);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-network', () => require('./support/expo-network'));
jest.mock('react-native-maps', () => require('./support/react-native-maps'));
jest.mock('@maplibre/maplibre-react-native', () => require('./support/maplibre-native'));

let device;
beforeEach(async () => {
  jest.clearAllMocks();
  phone.reset();
  device = await openDevice(null, recordingPorts);
});
afterEach(() => device.dispose());

const button = (name) => screen.findByRole('button', { name, disabled: false });
const press = async (name) => fireEvent.press(await button(name));
const pedal = (...legs) => act(() => rideOn(device, legs));

function openRecord(settings) {
  phone.reset(settings);
  return renderScreen(device.logbook, RecordScreen);
}

async function openMidRide() {
  await device.logbook.recording.start();
  await rideOn(device, [ride(60)]);
  return renderScreen(device.logbook, RecordScreen);
}

test('check 4: without GPS, Start is disabled and the screen says so, while trips can still be added and read', async () => {
  await openRecord({ hasGps: false });
  expect(await screen.findByText('This device cannot record trips.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.queryByText(/demo/i)).toBeNull();
  const { id } = await device.logbook.trips.add(tripDraft({ source: 'imported' }));
  expect((await device.logbook.trips.ride(id)).track.length).toBe(600);
});

test.each([
  ['refused', { foreground: 'undetermined', answer: 'denied' }, 'Location is not allowed'],
  ['approximate', { isPrecise: false }, 'Precise location is off'],
  ['switched off', { isSwitchedOn: false }, 'Location is switched off'],
])(
  'location that is %s starts nothing, is explained, and leads to the settings',
  async (_, settings, title) => {
    await openRecord(settings);
    await press('Start');
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    await button('Start');
    expect([device.logbook.recording.current(), phone.updates]).toEqual([null, null]);
  },
);

test('"While using" warns but records, and the warning goes once "Always" is given', async () => {
  await openRecord({ foreground: 'undetermined', background: 'undetermined' });
  await press('Start');
  await button('Pause');
  expect(screen.getByText(/tracking may stop/)).toBeOnTheScreen();
  expect(phone.updates).not.toBeNull();
  await press('Allow always');
  // Play's disclosure comes before the system's prompt.
  await screen.findByText(/collects location data .* even when the app is closed or not in use/);
  expect(screen.getByText(/tracking may stop/, { includeHiddenElements: true })).toBeOnTheScreen();
  await press('Continue');
  await waitFor(() => expect(screen.queryByText(/tracking may stop/)).toBeNull());
});

test('a rider who has refused notifications is warned before the ride', async () => {
  await openRecord({ notices: 'denied' });
  expect(await screen.findByText(/you will not be told if recording stops/)).toBeOnTheScreen();
});

test('each state shows in a word, and Save needs a name and opens the trip', async () => {
  const { navigations } = await openMidRide();
  expect(screen.getByText('Recording')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 0.35 km')).toBeOnTheScreen();
  await pedal(stand(15));
  expect(screen.getByText('Auto-paused')).toBeOnTheScreen();
  await press('Pause');
  await screen.findByText('Paused');
  await pedal(ride(60));
  expect(screen.getByText('You are riding, but still paused')).toBeOnTheScreen();
  await press('Stop');

  await fireEvent.changeText(await screen.findByDisplayValue('Berlin, Germany, 17 Jun 2026'), ' ');
  await press('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Name'), 'To work');
  await press('Save');
  await waitFor(() =>
    expect(navigations).toMatchObject([{ type: 'REPLACE', payload: { name: 'TripDetail' } }]),
  );
  expect((await device.logbook.trips.get(navigations[0].payload.params.tripId)).name).toBe('To work');
});

test('lost GPS says so instead of a stale speed, and coming to the front restarts updates', async () => {
  await openMidRide();
  expect(screen.getByLabelText(/^Speed: 2\d\.\d km\/h/)).toBeOnTheScreen();
  phone.updates = null;
  device.clock.advance(11_000);
  expect(await screen.findByText('GPS lost', {}, { timeout: 5000 })).toBeOnTheScreen();
  expect(screen.getByLabelText('Speed: not known')).toBeOnTheScreen();
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await waitFor(() => expect(phone.updates).not.toBeNull());
});

test('location that is switched off and on again with the app in front is explained, and restarts updates', async () => {
  await openMidRide();
  Object.assign(phone, { isSwitchedOn: false, updates: null });
  await act(async () => device.clock.advance(11_000));
  await screen.findByText('Location is switched off');
  phone.isSwitchedOn = true;
  await act(async () => device.clock.advance(3000));
  await waitFor(() => expect(phone.updates).not.toBeNull());
  expect(screen.queryByText('Location is switched off')).toBeNull();
});

test('a short ride is offered for discarding', async () => {
  await device.logbook.recording.start();
  await renderScreen(device.logbook, RecordScreen);
  await press('Stop');
  expect(await screen.findByText('Too short to save')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await press('Discard');
  await button('Start');
});

test('a full disk shows at once, and a failed save keeps the ride and its name', async () => {
  const { navigations } = await openMidRide();
  device.ports.sql.failWrite(1, { andLater: true });
  await pedal(ride(1));
  expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  await press('Stop');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Full');
  await press('Save');
  await screen.findByText('Not saved yet');
  device.ports.sql.heal();
  await press('Save');
  await waitFor(() => expect(navigations).toHaveLength(1));
  expect(await device.logbook.trips.get(navigations[0].payload.params.tripId)).toMatchObject({
    name: 'Full',
    totalS: 60,
  });
});

test('the screen is kept awake only while the rider wants it', async () => {
  await openMidRide();
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await act(() => device.logbook.settings.update({ keepAwake: true }));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  await act(() => device.logbook.settings.update({ keepAwake: false }));
  await waitFor(() =>
    expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]),
  );
});

test.each([
  ['Continue', 'recording'],
  ['Stop', 'stopping'],
])('after a kill the rider is asked, and %s leads to Record', async (choice, state) => {
  await device.logbook.recording.start();
  const logbook = await device.relaunch();
  const { navigations } = await renderScreen(logbook, RecoveryPrompt);
  expect(screen.getByText('Continue or Stop?')).toBeOnTheScreen();
  await press(choice);
  await waitFor(() => expect(screen.queryByText('Continue or Stop?')).toBeNull());
  expect([logbook.recording.current().state, navigations[0].payload.name]).toEqual([state, 'Record']);
});

test('the banner shows a ride under way and leads back to it', async () => {
  const { navigations } = await renderScreen(device.logbook, RecordingBanner);
  expect(screen.queryByRole('button')).toBeNull();
  await act(() => device.logbook.recording.start());
  await pedal(ride(101));
  await press(/Recording.*0\.6 km/);
  expect(navigations[0].payload.name).toBe('Record');
});

test('Lap starts the lap page afresh, and a screen reader opens the touch lock without holding', async () => {
  await openMidRide();
  await press('Lap');
  await press('Next page');
  await press('Next page');
  await pedal(ride(20));
  expect(await screen.findByLabelText('Lap time: 0:20')).toBeTruthy();
  expect(screen.getByLabelText('Last lap: 0:59')).toBeTruthy();
  await press('Lock the screen');
  await fireEvent(await button('Hold to unlock'), 'accessibilityAction');
  expect(screen.queryByText('Hold to unlock')).toBeNull();
});
