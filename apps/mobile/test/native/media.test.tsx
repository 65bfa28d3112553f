import { writeFileSync } from 'node:fs';
import { cameraTime, generateJpeg, generateMp4 } from '@bike/core/testing/media-files';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import { Platform } from 'react-native';
import { mediaPorts } from '../../src/platform/media-ports';
import { AttachMediaScreen } from '../../src/screens/media/AttachMediaScreen';
import { MediaStrip } from '../../src/screens/media/MediaStrip';
import { phone, presentPermissionsPicker, shoot } from './support/expo-media-library';
import { players } from './support/expo-video';
import { press, renderScreen } from './support/render';

jest.mock('expo-file-system', () => require('./support/expo-file-system'));
jest.mock('expo-file-system/legacy', () => require('./support/expo-file-system-legacy'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-media-library', () => require('./support/expo-media-library'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video/build/ExpoVideo', () => require('./support/expo-video'));

const at = (seconds) => RIDE_START_MS + seconds * 1000;

function cachedFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  writeFileSync(file.path, bytes);
  return file;
}

let device, trip;
beforeEach(async () => {
  Object.assign(phone, { assets: [], privileges: 'all', answer: 'all', downloads: 0 });
  device = await openDevice(null, mediaPorts);
  trip = await device.logbook.trips.add(tripDraft());
});
afterEach(async () => {
  await device.dispose();
});

const attached = () => device.logbook.trips.media(trip.id);
const openAttach = () => renderScreen(device.logbook, AttachMediaScreen, { tripId: trip.id });
const openStrip = () => renderScreen(device.logbook, () => <MediaStrip trip={trip} />);
const changeLibrary = (change) =>
  act(async () => (change(), phone.listeners.forEach((listener) => listener())));

test('Attach Media asks for access, shows what was taken during the ride, and attaches the selection', async () => {
  phone.privileges = 'undetermined';
  shoot(300, { mediaType: 'video' });
  shoot(100, { location: { latitude: 52.53, longitude: 13.41 } });
  shoot(200, { location: { latitude: 0, longitude: 0 } });
  shoot(250, { mediaType: 'audio' });
  shoot(900);
  await openAttach();
  await press('Allow access');
  await screen.findByText('2 photos and 1 video from this ride');
  await press('Select all');
  await fireEvent.press(screen.getAllByRole('checkbox')[2]);
  await press('Attach 2 photos');
  await screen.findByText('2 items attached');
  expect(await attached()).toMatchObject([
    { lat: 52.53, lon: 13.41, placedBy: 'exif' },
    { placedBy: 'interpolated' },
  ]);
  await waitFor(() => expect(screen.getAllByText('Attached')).toHaveLength(2));
  expect(phone.downloads).toBe(0);
});

test('with limited access, the grid grows as the rider shares more', async () => {
  phone.privileges = 'limited';
  shoot(100, { isPicked: true });
  shoot(200);
  await openAttach();
  await screen.findByText('1 photo from this ride');
  await press('Share more photos');
  expect(presentPermissionsPicker).toHaveBeenCalled();
  await changeLibrary(() => (phone.assets[1].isPicked = true));
  await screen.findByText('2 photos from this ride');
});

test('with access refused, chosen files are copied into the app, with thumbnails', async () => {
  phone.privileges = 'none';
  // Outside the cache lie the picker's copies on iOS, and the rider's own files on Android.
  const picked = [
    cachedFile('a.jpg', generateJpeg({ time: cameraTime(at(100), 2) })),
    cachedFile('b.mp4', generateMp4({ createdMs: at(200) })),
    cachedFile('../c.jpg', generateJpeg()),
  ];
  launchImageLibrary.mockResolvedValue({ assets: picked.map(({ uri, name }) => ({ uri, fileName: name })) });
  const image = { release: jest.fn(), saveAsync: async () => cachedFile('small.jpg', generateJpeg()) };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
  await openAttach();
  await screen.findByText('No access to your photos');
  await press('Choose files');
  await screen.findByText('c.jpg has no location and no time, so it cannot be placed.');

  await waitFor(() =>
    expect(picked.map(({ exists }) => exists)).toEqual([false, false, Platform.OS === 'android']),
  );
  const items = await attached();
  expect(items.map(({ kind }) => kind)).toEqual(['photo', 'video']);
  for (const item of items) expect((await device.logbook.media.thumbnailOf(item)).uri).toMatch(/thumbnails/);
  expect(ImageManipulator.manipulate.mock.calls.map(([, { maxWidth }]) => maxWidth)).toEqual([384, 384]);
  expect(players.size).toBe(0);
});

test('Trip Detail offers the photos of the ride, and marks one that is deleted later', async () => {
  [100, 200, 300, 400].forEach((seconds) => shoot(seconds));
  await openStrip();
  await screen.findByText('4 photos from this ride');
  await press('Attach all');
  await screen.findByText('4 photos');
  expect(screen.queryByText('4 photos from this ride')).toBeNull();
  await changeLibrary(() => phone.assets.pop());
  await screen.findByRole('button', { name: /unavailable$/ });
  expect(screen.getAllByRole('button', { name: /^Photo taken at/ })).toHaveLength(4);
});

test('Trip Detail never touches the library before the rider has given access', async () => {
  phone.privileges = 'undetermined';
  shoot(100);
  await openStrip();
  await screen.findByText('Attach media');
  expect(await device.logbook.media.offer(trip.id)).toEqual([]);
  expect([phone.privileges, phone.listeners.size]).toEqual(['undetermined', 0]);
});

test("an asset's original opens until the asset is deleted", async () => {
  const { media } = device.logbook;
  shoot(100, { bytes: generateJpeg(), fileUri: cachedFile('original.jpg', generateJpeg()).uri });
  await media.attachAssets(trip.id, await media.candidates(trip.id));
  const [item] = await attached();
  expect((await media.openOriginal(item)).sizeBytes).toBe(generateJpeg().length);
  phone.assets = [];
  expect(await media.openOriginal(item)).toBeNull();
});
