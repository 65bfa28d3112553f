import { corners, pointsThrough, rideOf } from '@bike/core/testing/journeys';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FollowPanel } from '../../src/screens/follow/FollowPanel';
import { ordinal } from '../../src/screens/follow/wording';
import { RepairScreen } from '../../src/screens/repair/RepairScreen';
import { renderScreen } from './support/render';

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('./support/maplibre-native'));
jest.mock('react-native-maps', () => jest.requireActual('./support/react-native-maps'));
jest.mock('expo-network', () => jest.requireActual('./support/expo-network'));

const ROAD = corners('0,0 4000,0');

let device;
let trip;
beforeEach(async () => {
  device = await openDevice(null);
  await device.logbook.settings.update({ units: 'metric' });
  trip = await device.logbook.trips.add(tripDraft({ ride: rideOf(pointsThrough(ROAD, { speedMps: 5 })) }));
});
afterEach(() => device.dispose());

test('the panel follows the ride, and goes when the followed trip is deleted', async () => {
  const { follow, recording, trips } = device.logbook;
  await follow.start(trip.id);
  await recording.start();
  await renderScreen(device.logbook, FollowPanel);
  const points = pointsThrough(ROAD, { speedMps: 10, startMs: device.clock.nowMs() }).slice(0, 101);
  device.clock.advance(100_000);
  await act(() =>
    recording.receive(points.map((point) => ({ ...point, elevM: null, speedMps: 10, accuracyM: 5 }))),
  );
  expect(screen.getByLabelText('To go: 3.0 km')).toBeTruthy();
  expect(screen.getByLabelText('To climb: not known')).toBeTruthy();
  expect(screen.getByLabelText(/^Ahead: 1:3\d/)).toBeTruthy();

  await act(() => trips.remove([trip.id]));
  expect(screen.queryByTestId('follow-panel')).toBeNull();
});

test('a screen reader splits a trip, and a full disk says so and changes nothing', async () => {
  const { navigations } = await renderScreen(device.logbook, RepairScreen, { tripId: trip.id });
  await fireEvent.press(await screen.findByLabelText('Split'));
  await fireEvent(screen.getByTestId('profile-chart'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  for (let step = 0; step < 10; step++) {
    await fireEvent(screen.getByLabelText('Where to split'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  await screen.findByLabelText('Distance: 2.4 km');

  device.ports.sql.failWrite(1);
  await fireEvent.press(screen.getByText('Split in two'));
  await screen.findByText(/storage is full/);
  expect(await device.logbook.trips.get(trip.id)).toEqual(trip);

  await fireEvent.press(screen.getByText('Split in two'));
  await waitFor(() => expect(navigations).toHaveLength(1));
  const first = await device.logbook.trips.get(navigations[0].payload.params.tripId);
  expect(first.distanceM).toBeCloseTo(2400, -1);
});

test('places are written as ordinals', () => {
  expect([2, 3, 4, 11, 12, 13, 21, 102, 111].map(ordinal).join(' ')).toBe(
    '2nd 3rd 4th 11th 12th 13th 21st 102nd 111th',
  );
});
