import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LineChart } from 'react-native-wagmi-charts';
import { TripDetailScreen } from '../../src/screens/trip-detail/TripDetailScreen';
import { startMap } from './support/map-screen';
import { renderScreen } from './support/render';
import { platformMap } from './support/react-native-maps';

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('./support/maplibre-native'));
jest.mock('react-native-maps', () => jest.requireActual('./support/react-native-maps'));
jest.mock('expo-network', () => jest.requireActual('./support/expo-network'));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { hasGoogleMapsKey: true } } },
}));

let device;
beforeEach(async () => (device = await openDevice(null)));
afterEach(() => device.dispose());

async function openTrip(draft, beforeOpening = async (_trip) => {}) {
  const trip = await device.logbook.trips.add(tripDraft(draft));
  await beforeOpening(trip);
  const rendered = await renderScreen(device.logbook, TripDetailScreen, { tripId: trip.id });
  await startMap();
  for (const chart of await screen.findAllByTestId('profile-chart')) {
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300, height: 100 } } });
  }
  return { trip, ...rendered };
}

test('a screen reader scrubs a chart, which renders neither the map nor a path again', async () => {
  const paths = jest.spyOn(LineChart, 'Path');
  const { trip } = await openTrip({ ride: { points: 2000 } });
  const before = { map: platformMap.props, paths: paths.mock.calls.length };
  expect(before.paths).toBeGreaterThan(0);
  for (let step = 0; step < 10; step++) {
    await fireEvent(screen.getByLabelText('Speed chart'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  expect(screen.getByLabelText('Elevation chart')).toHaveAccessibilityValue({
    now: Math.round(trip.distanceM / 10),
  });
  expect(screen.getByTestId('rider-dot')).toBeTruthy();
  expect(platformMap.props).toBe(before.map);
  expect(paths).toHaveBeenCalledTimes(before.paths);
  paths.mockRestore();
});

test('a long trip opens without its track, which is read for a finer line once the rider zooms in', async () => {
  const { trip } = await openTrip({ ride: { points: 40_000 } }, async ({ id }) => {
    // Timing its climbs reads it, once in its life.
    await (await device.logbook.segments()).ofTrip(id);
    device.ports.sql.statements.length = 0;
  });
  const drawnPoints = () => platformMap.lines().at(-1).coordinates.length;
  expect(device.ports.sql.statements.filter((sql) => /^select.*track_chunks/.test(sql))).toEqual([]);
  expect(drawnPoints()).toBe(1500);
  const street = {
    latitude: trip.startLat,
    longitude: trip.startLon,
    latitudeDelta: 0.002,
    longitudeDelta: 0.003,
  };
  await act(async () => platformMap.props.onRegionChangeComplete(street));
  await waitFor(() => expect(drawnPoints()).toBeGreaterThan(1500), { timeout: 20_000 });
});

test('a route has no speed chart, splits or totals switch, and shows how long it will take', async () => {
  await openTrip({ kind: 'route', ride: { times: false } });
  expect(screen.getByLabelText('Elevation chart')).toBeTruthy();
  await screen.findByLabelText(/^At a usual pace: [1-9]\d*\smin/);
  for (const text of ['Moving time', 'Speed', 'Average speed', 'Splits', 'Count in totals'])
    expect(screen.queryByText(text)).toBeNull();
});

test('two quick taps step the playback speed twice', async () => {
  await openTrip({ ride: { points: 2000 } });
  const speed = () => screen.getByRole('button', { name: /^Playback speed/ });
  const seen = new Set([speed().props.accessibilityLabel]);
  for (const timestamp of [1000, 1200]) {
    await fireEvent.press(speed(), { nativeEvent: { pageX: 340, pageY: 800, timestamp } });
    seen.add(speed().props.accessibilityLabel);
  }
  expect(seen.size).toBe(3);
});

test('a rename that cannot be saved says so, and keeps the typed name', async () => {
  await openTrip({});
  device.ports.sql.failWrite(1, { andLater: true });
  await fireEvent.press(screen.getByLabelText('Rename'));
  await fireEvent.changeText(await screen.findByDisplayValue('Morning ride'), 'Over the pass');
  await fireEvent.press(screen.getByLabelText('Save'));
  expect(await screen.findByText(/full/i)).toBeTruthy();
  device.ports.sql.heal();
  await fireEvent.press(await screen.findByLabelText('Save'));
  expect(await screen.findByText('Over the pass')).toBeTruthy();
});

test('a trip that is not on the device leads back to Trips', async () => {
  const { navigations } = await renderScreen(device.logbook, TripDetailScreen, { tripId: 'gone' });
  await fireEvent.press(await screen.findByLabelText('Back to Trips'));
  expect(navigations).toMatchObject([{ payload: { name: 'Trips' } }]);
});
