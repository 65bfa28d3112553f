import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { generateRide } from '@bike/core/testing/rides';
import { bytesOf, deviceFit, stravaGpx } from '@bike/core/testing/route-files';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';
import { Linking, Platform } from 'react-native';
import { files } from '../../src/platform/files';
import { http } from '../../src/platform/http';
import { ExportRows } from '../../src/screens/export/ExportRows';
import { filesOf } from '../../src/screens/import/handover';
import { ImportScreen } from '../../src/screens/import/ImportScreen';
import { IncomingFiles } from '../../src/screens/import/IncomingFiles';
import { contentProvider, File, Paths } from './support/expo-file-system';
import { renderScreen } from './support/render';

jest.mock('expo-file-system', () => require('./support/expo-file-system'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('../../src/map/MapView', () => ({ MapView: () => null }));

const { track } = generateRide({ points: 321 });
/** Loading the readers and the gazetteer takes a while. */
const SLOW = { timeout: 30_000 };
let device;
let handedOver = 0;

beforeEach(async () => {
  device = await openDevice(null, { files, http });
});
afterEach(() => device.dispose());

/** As a mail app or the picker hands a file over: a copy in the Inbox on iOS, a bare content URI on Android. */
function attachment(content) {
  if (Platform.OS === 'android') {
    const uri = `content://mail.provider/attachments/${++handedOver}`;
    contentProvider.set(uri, bytesOf(content));
    return uri;
  }
  const file = new File(Paths.document, 'Inbox', `My ride ${++handedOver}.gpx`);
  file.create({ intermediates: true });
  writeFileSync(file.path, content);
  return file.uri;
}

const openUrl = (url) =>
  act(() => Linking.addEventListener.mock.calls.forEach(([, onUrl]) => onUrl({ url })));

async function launch(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const { navigations } = await renderScreen(device.logbook, IncomingFiles);
  return { navigations, open: openUrl };
}

test.each(['at a cold start', 'while the app runs', 'while the app records with no screen'])(
  'check 6: a GPX mail attachment opened %s shows a preview, and Save adds a trip with its points',
  async (when) => {
    const uri = attachment(stravaGpx(track));
    if (when !== 'while the app runs') await openUrl(uri);
    const app = await launch(when === 'at a cold start' ? uri : null);
    await app.open('biketrips://settings');
    if (when === 'while the app runs') await app.open(uri);
    await waitFor(() => expect(app.navigations.map(({ payload }) => payload.name)).toEqual(['Import']));

    const { navigations } = await renderScreen(
      device.logbook,
      ImportScreen,
      app.navigations[0].payload.params,
    );
    await screen.findByLabelText('Points: 321', {}, SLOW);
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitFor(() => expect(navigations).toHaveLength(1), SLOW);
    expect(await device.logbook.trips.get(navigations[0].payload.params.tripId)).toMatchObject({
      name: 'Morning Ride',
      pointCount: 321,
    });
    // The Inbox copy is ours to delete. A mail app's own attachment is not.
    expect(new File(uri).exists).toBe(Platform.OS === 'android');
  },
);

test('the picker takes any type: one file is previewed, several go on to the bulk import', async () => {
  const pick = async (...contents) => {
    const assets = contents.map((content, i) => ({ uri: attachment(content), name: `${i}.fit` }));
    getDocumentAsync.mockResolvedValue(
      assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null },
    );
    await fireEvent.press(screen.getByRole('button', { name: 'Choose files' }));
  };
  await renderScreen(device.logbook, ImportScreen);
  await pick();
  await pick('<gpx/>');
  await screen.findByText('No route found in file', {}, SLOW);
  await pick(deviceFit(track));
  await screen.findByLabelText('Points: 321', {}, SLOW);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*', multiple: true }));

  const { navigations } = await renderScreen(device.logbook, ImportScreen);
  await pick('a', 'bc');
  await waitFor(() => expect(navigations[0]?.payload.name).toBe('BulkImport'));
  const opened = await Promise.all(filesOf(navigations[0].payload.params.files).map((file) => file.open()));
  expect(opened).toMatchObject([
    { name: '0.fit', sizeBytes: 1 },
    { name: '1.fit', sizeBytes: 2 },
  ]);
});

test('a link is fetched without cookies, and a failure is never blamed on CORS', async () => {
  fetch.mockRejectedValue(new Error('The Internet connection appears to be offline.'));
  await renderScreen(device.logbook, ImportScreen);
  await fireEvent.changeText(screen.getByLabelText('Link to a file'), 'rides.test/a.gpx');
  await fireEvent.press(screen.getByRole('button', { name: 'Download' }));
  await screen.findByText('Can’t reach this address');
  expect(fetch).toHaveBeenCalledWith(
    'https://rides.test/a.gpx',
    expect.objectContaining({ credentials: 'omit' }),
  );
});

test('Export GPX hands a named file in the cache to the share sheet', async () => {
  const trip = await device.logbook.trips.add(tripDraft({ name: '../50% up & [#1]' }));
  await renderScreen(device.logbook, () => <ExportRows trip={trip} />);
  await fireEvent.press(screen.getByText('Export GPX'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), SLOW);
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([mimeType, uri.startsWith(Paths.cache.uri), new File(uri).name]).toEqual([
    'application/gpx+xml',
    true,
    '50 up & 1.gpx',
  ]);
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toContain('<name>../50% up &amp; [#1]</name>');
});
