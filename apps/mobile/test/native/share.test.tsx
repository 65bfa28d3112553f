import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { BERLIN } from '@bike/core/testing/rides';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { outing } from '@bike/logbook/testing/outings';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { HiddenAreasScreen } from '../../src/screens/hidden-areas/HiddenAreasScreen';
import { ShareScreen } from '../../src/screens/share/ShareScreen';
import { renderScreen } from './support/render';

jest.mock('expo-network', () => jest.requireActual('./support/expo-network'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  StaticMapImageManager: { createImage: async () => 'data:,' },
}));
jest.mock('../../src/map/MapView', () => ({ MapView: () => null }));

const SLOW = { timeout: 30_000 };
let device;
beforeEach(async () => {
  jest.clearAllMocks();
  device = await openDevice(null);
  await device.logbook.settings.update({ units: 'metric' });
});
afterEach(() => device.dispose());

async function openShare() {
  const trip = await device.logbook.trips.add(tripDraft({ ride: { points: 1500 } }));
  await renderScreen(device.logbook, ShareScreen, { tripId: trip.id });
  await fireEvent.press(await screen.findByLabelText('File', {}, SLOW));
}

async function pressWhenReady(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }, SLOW));
}

async function share(button = 'Share') {
  jest.mocked(shareAsync).mockClear();
  await pressWhenReady(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1), SLOW);
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  return { ...options, content: readFileSync(fileURLToPath(uri), 'utf8') };
}

function nearestM({ content }, place = BERLIN) {
  const points = [...content.matchAll(/lat="([^"]+)" lon="([^"]+)"/g)];
  return Math.min(...points.map(([, lat, lon]) => distanceBetweenM(place, { lat: +lat, lon: +lon })));
}

test('the start goes out only while the switch is on and the button says so', async () => {
  await openShare();
  expect(nearestM(await share())).toBeGreaterThan(249);
  const flip = (isOn) => fireEvent(screen.getByLabelText('Show start and end'), 'valueChange', isOn);
  await flip(true);
  expect(nearestM(await share('Share with start and end'))).toBeLessThan(0.1);
  await flip(false);
  expect(nearestM(await share())).toBeGreaterThan(249);
});

test('a stay goes out only while its switch is on and the button says so', async () => {
  const cafe = offsetByM(BERLIN, 2000, 0);
  const ride = outing([{ to: [2000, 0] }, { stayS: 1800 }, { to: [4000, 0] }]).ride;
  const trip = await device.logbook.trips.add(tripDraft({ ride }));
  await renderScreen(device.logbook, ShareScreen, { tripId: trip.id });
  await fireEvent.press(await screen.findByLabelText('File', {}, SLOW));
  expect(nearestM(await share(), cafe)).toBeGreaterThan(249);
  await fireEvent(screen.getByLabelText(/^Show the stay at 10:0/), 'valueChange', true);
  const shared = await share('Share with 1 stay');
  expect(nearestM(shared, cafe)).toBeLessThan(10);
  expect(nearestM(shared)).toBeGreaterThan(249);
});

test('an area is resized, and removed after a question', async () => {
  const { sharing, settings } = device.logbook;
  await sharing.areas.hide([BERLIN]);
  await renderScreen(device.logbook, HiddenAreasScreen);
  await pressWhenReady(/500 m radius/);
  await pressWhenReady('Larger area');
  await screen.findByText('600 m radius');
  await pressWhenReady('Remove area');
  expect(settings.current().hiddenAreas).toMatchObject([{ radiusM: 600 }]);
  await pressWhenReady('Remove');
  await screen.findByText(/No hidden areas yet/);
  expect(settings.current().hiddenAreas).toEqual([]);
});
