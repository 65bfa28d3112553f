import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { NotesAndBike } from '../../src/screens/bikes/NotesAndBike';
import { RecordingScreen } from '../../src/screens/settings/RecordingScreen';
import * as tripRow from '../../src/screens/trips/TripRow';
import { TripsScreen } from '../../src/screens/trips/TripsScreen';
import { press, renderScreen } from './support/render';

jest.mock('expo-network', () => jest.requireActual('./support/expo-network'));

let device;
beforeEach(async () => (device = await openDevice(null)));
afterEach(() => device.dispose());

const actOn = async (name, actionName) =>
  fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test('check 1: a fresh install shows "No trips yet" with Record and Import', async () => {
  const { navigations } = await renderScreen(device.logbook, TripsScreen);
  await screen.findByText('No trips yet');
  await press('Record');
  await press('Import');
  expect(navigations.map(({ payload }) => payload.name)).toEqual(['Record', 'Import']);
});

test('a screen reader deletes a trip, is asked once however often it asks, and learns of a full disk', async () => {
  await device.logbook.trips.add(tripDraft());
  await renderScreen(device.logbook, TripsScreen);
  device.ports.sql.failWrite(1);
  await actOn(/^Morning ride/, 'delete');
  await actOn(/^Morning ride/, 'delete');
  await press('Delete');
  await screen.findByText(/storage is full/);
  expect(screen.queryByText('Delete “Morning ride”?')).toBeNull();

  await actOn(/^Morning ride/, 'delete');
  await press('Delete');
  await screen.findByText('No trips yet');
});

test('selected trips go to Merge, and Back ends a selection', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const first = await device.logbook.trips.add(tripDraft({ name: 'First' }));
  const second = await device.logbook.trips.add(tripDraft({ name: 'Second' }));
  const { navigations } = await renderScreen(device.logbook, TripsScreen);
  await actOn(/^First/, 'select');
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  await act(() => listen.mock.lastCall[1]());
  expect(screen.queryByRole('checkbox')).toBeNull();

  await actOn(/^First/, 'select');
  await fireEvent.press(screen.getByRole('checkbox', { name: /^Second/ }));
  await press('Merge');
  expect(navigations[0].payload).toMatchObject({ name: 'Merge', params: { tripIds: [first.id, second.id] } });
});

test('notes that cannot be saved stay in their field', async () => {
  const trip = await device.logbook.trips.add(tripDraft());
  await renderScreen(device.logbook, () => <NotesAndBike trip={trip} />);
  await press('Add notes');
  await fireEvent.changeText(screen.getByLabelText('How was the ride?'), 'Headwind');
  device.ports.sql.failWrite(1);
  await press('Save');
  await screen.findByText(/storage is full/);
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('How was the ride?')).toBeNull());
  expect((await device.logbook.trips.get(trip.id)).notes).toBe('Headwind');
});

test('the phone’s own switch changes a setting', async () => {
  await renderScreen(device.logbook, RecordingScreen);
  await fireEvent(await screen.findByLabelText('Keep screen awake'), 'valueChange', true);
  await waitFor(() => expect(device.logbook.settings.current().keepAwake).toBe(true));
});

test('typing a search leaves the rows that still match as they are', async () => {
  for (const name of ['Morning ride', 'Evening spin']) await device.logbook.trips.add(tripDraft({ name }));
  const rendered = jest.spyOn(tripRow, 'TripRow');
  await renderScreen(device.logbook, TripsScreen);
  await screen.findByText('Morning ride');
  expect(rendered).toHaveBeenCalled();
  rendered.mockClear();
  await fireEvent.changeText(screen.getByPlaceholderText('Search'), 'i');
  expect(rendered).not.toHaveBeenCalled();
  await fireEvent.changeText(screen.getByPlaceholderText('Search'), 'spin');
  await waitFor(() => expect(screen.queryByText('Morning ride')).toBeNull());
  rendered.mockRestore();
});
