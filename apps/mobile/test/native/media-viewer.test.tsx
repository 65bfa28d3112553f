import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { configureReanimatedLogger, getAnimatedStyle, ReanimatedLogLevel } from 'react-native-reanimated';
import { mediaLibrary } from '../../src/platform/media-library';
import { MediaViewerScreen } from '../../src/screens/media/MediaViewerScreen';
import { phone, shoot } from './support/expo-media-library';
import { players } from './support/expo-video';
import { press, renderScreen } from './support/render';

jest.mock('expo-media-library', () => require('./support/expo-media-library'));
jest.mock('expo-video/build/ExpoVideo', () => require('./support/expo-video'));
// The gallery passes dependencies that only the web needs, and Reanimated warns of each.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const STAGE = { nativeEvent: { layout: { width: 390, height: 600 } } };

let device, trip;
beforeEach(async () => {
  Object.assign(phone, { assets: [], privileges: 'all', downloads: 0 });
  device = await openDevice(null, { mediaLibrary });
  trip = await device.logbook.trips.add(tripDraft());
});
afterEach(async () => {
  jest.useRealTimers();
  await device.dispose();
});

async function attachAll() {
  const { media } = device.logbook;
  await media.attachAssets(trip.id, await media.candidates(trip.id));
}

async function openViewer() {
  const [first] = await device.logbook.trips.media(trip.id);
  await renderScreen(device.logbook, MediaViewerScreen, { tripId: trip.id, mediaId: first.id });
  await fireEvent(await screen.findByTestId('media-stage'), 'layout', STAGE);
  await fireEvent(screen.getByTestId('root'), 'layout', STAGE);
}

/** Lets the animation that follows it run out. */
async function gesture(name, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(name), events));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

const zoomOf = (index) =>
  getAnimatedStyle(screen.getByTestId(`child-${index}`).children[0]).transform.at(-1).scale;
const playing = () => [...players].map(({ uri, playing: isPlaying }) => isPlaying && uri);

test('a photo is decoded at 4,096 px whatever its size, and fits the stage', async () => {
  const uri = shoot(100);
  await attachAll();
  await openViewer();
  const photo = await screen.findByLabelText(/^Photo taken at/);
  await waitFor(() => expect(photo.props.source).toMatchObject([{ uri }]));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await fireEvent(photo, 'load', { nativeEvent: { source: { width: 12_000, height: 9000 } } });

  const { width, height } = StyleSheet.flatten(photo.props.style);
  expect([width, height].map(PixelRatio.getPixelSizeForLayoutSize)).toEqual([4096, 4096]);
  expect(photo.props.allowDownscaling).not.toBe(false);
  expect(width * StyleSheet.flatten(photo.parent.props.style).transform[0].scale).toBeCloseTo(390);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(phone.downloads).toBe(0);
});

test('a pinch and a double tap zoom, and a swipe turns the page', async () => {
  [100, 200].forEach((seconds) => shoot(seconds));
  await attachAll();
  await openViewer();
  await waitFor(() => expect(screen.getAllByLabelText(/^Photo taken at/)[1].props.source).toHaveLength(1));
  jest.useFakeTimers();
  await gesture('pinch', [{ state: State.BEGAN }, { state: State.ACTIVE, scale: 1 }, { scale: 5 }]);
  expect(zoomOf(0)).toBe(5);
  await gesture('doubleTap', [{ x: 195, y: 300 }]);
  expect(zoomOf(0)).toBe(1);
  await gesture('pan', [{ state: State.BEGAN }, { state: State.ACTIVE }, { translationX: -300 }]);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a tapped video plays at once and stops when it is left, and the next waits to be started', async () => {
  const [first, second] = [100, 200].map((seconds) => shoot(seconds, { mediaType: 'video' }));
  await attachAll();
  await openViewer();
  await waitFor(() => expect(playing()).toEqual([first]));
  await press('Next');
  await screen.findByText('2 of 2');
  await waitFor(() => expect(playing()).toEqual([]));
  await press('Play video');
  expect(playing()).toEqual([second]);
  await act(async () => [...players][0].fail());
  await screen.findByText('This video cannot be played');
});

test('the viewer tells a deleted asset from a file that has yet to come from the backup', async () => {
  shoot(100);
  await attachAll();
  const [item] = await device.logbook.trips.media(trip.id);
  await device.logbook.trips.edit(trip.id, { attach: [{ ...item, id: 'restored', assetId: null }] });
  phone.assets = [];
  await openViewer();
  await screen.findByText('This photo was deleted, or the app no longer has access to it.');
  await screen.findByText(/^This photo is not on this device/);
  expect(screen.getAllByText('Unavailable')).toHaveLength(2);
});
