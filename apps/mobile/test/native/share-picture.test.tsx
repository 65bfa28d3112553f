import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { crosses } from '@bike/core/privacy/hidden-area';
import { cameraTime, generateJpeg } from '@bike/core/testing/media-files';
import { BERLIN, generateRide } from '@bike/core/testing/rides';
import { pointAt, positionOf } from '@bike/core/track/track';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { memoryFile } from '@bike/logbook/testing/media-ports';
import { outing } from '@bike/logbook/testing/outings';
import { StaticMapImageManager } from '@maplibre/maplibre-react-native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import * as fc from 'fast-check';
import { PixelRatio, Platform } from 'react-native';
import svgModule from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';
import { metresPerPoint, positionAt } from '../../src/map/projection';
import { uncached } from '../../src/platform/svg-picture';
import { fittedLine, layoutOf } from '../../src/screens/share/picture/layout';
import { RouteLine } from '../../src/screens/share/picture/RouteLine';
import { SendToApp } from '../../src/screens/share/SendToApp';
import { ShareScreen } from '../../src/screens/share/ShareScreen';
import { renderScreen } from './support/render';

jest.mock('expo-network', () => jest.requireActual('./support/expo-network'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => ({ StaticMapImageManager: { createImage: jest.fn() } }));
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: jest.fn() },
}));
jest.mock('../../src/map/MapView', () => ({ MapView: () => null }));

const SLOW = { timeout: 30_000 };
const MAP = 'data:image/png;base64,bWFw';
let device;
beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(StaticMapImageManager.createImage).mockResolvedValue(MAP);
  device = await openDevice(null);
});
afterEach(() => device.dispose());

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }, SLOW));
const images = () => screen.container.queryAll(({ type }) => type === 'RNSVGImage');

async function sharedBy(button) {
  await press(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1), SLOW);
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  return { ...options, content: readFileSync(fileURLToPath(uri), 'latin1') };
}

test('the picture waits for its map, is laid out at its size in pixels under the chosen name, and a failure is shown', async () => {
  const trip = await device.logbook.trips.add(tripDraft({ ride: { points: 1500 } }));
  await renderScreen(device.logbook, ShareScreen, { tripId: trip.id });
  await press(/^Shared name/);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Lakes');
  await press('Save');
  await waitFor(() => expect(images()[0].props.src.uri).toMatch(/^data:image\/png;.*base64,bWFw$/), SLOW);
  expect(StaticMapImageManager.createImage).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 540, height: 675, output: 'base64' }),
  );
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  await act(() => images()[0].props.onLoad());
  // Both phones draw the view as it is laid out when they are given no size.
  expect(screen.getByLabelText(/^Picture of Lakes/).children[0].children[0]).toHaveStyle({
    width: 1080 / PixelRatio.get(),
    height: 1350 / PixelRatio.get(),
  });

  // iOS answers with no argument when it cannot draw.
  jest.mocked(svgModule.toDataURL).mockImplementationOnce((_view, _size, answer) => answer());
  await press('Share');
  await screen.findByText('The picture could not be drawn. Try again.');

  jest
    .mocked(svgModule.toDataURL)
    .mockImplementationOnce((_view, size, answer) => answer(btoa(`size ${size}`)));
  expect(await sharedBy('Share')).toEqual({
    dialogTitle: 'Lakes.png',
    mimeType: 'image/png',
    content: 'size undefined',
  });
});

test('Android gets each image under a new address, since it says nothing of one that it has cached', () => {
  expect(uncached(MAP) === uncached(MAP)).toBe(Platform.OS !== 'android');
});

test('a photo from a stay is in the picture only while that stay is shown', async () => {
  const { ride } = outing([{ to: [2000, 0] }, { stayS: 1800 }, { to: [4000, 0] }]);
  const { id } = await device.logbook.trips.add(tripDraft({ ride }));
  const position = pointAt(ride.track, ride.track.length >> 1);
  const jpeg = generateJpeg({ time: cameraTime(position.timeMs), offset: '+00:00', position });
  await device.logbook.media.attachFiles(id, [{ file: memoryFile('cake.jpg', jpeg) }]);
  await renderScreen(device.logbook, ShareScreen, { tripId: id });
  const showStay = async (isOn) =>
    fireEvent(await screen.findByLabelText(/^Show the stay/, {}, SLOW), 'valueChange', isOn);
  const expectImage = (type) => waitFor(() => expect(images()[0].props.src.uri).toContain(type), SLOW);
  await showStay(true);
  await fireEvent.press(await screen.findByLabelText('Photo', {}, SLOW));
  await expectImage('image/jpeg');
  await showStay(false);
  await expectImage('image/png');
  expect(screen.queryByLabelText('Photo')).toBeNull();
});

test('read back from the picture, no piece of the line touches a hidden area', async () => {
  const { trips, settings, sharing } = device.logbook;
  const start = fc.constantFrom(BERLIN, { lat: -16.8, lon: 179.999 }, { lat: 78.2, lon: 15.6 });
  let legs = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      start,
      fc.nat(1199),
      fc.constantFrom('post', 'story'),
      async (seed, from, at, shape) => {
        const ride = generateRide({ seed, start: from, points: 1200 });
        await settings.update({
          hiddenAreas: [{ id: 'friend', ...positionOf(ride.track, at), radiusM: 400 }],
        });
        const shared = (await sharing.preview((await trips.add(tripDraft({ ride }))).id, false)).ride;
        if (!shared) return;
        const { outline } = shared;
        const { viewport, width, height, titleY } = layoutOf(outline, shape, 3, true);
        await render(
          <RouteLine {...{ outline, viewport }} line={{ color: 'red', width: 5 }} casing="white" />,
        );
        // The path is written to a tenth of a point.
        const roundingM = 0.1 * metresPerPoint(viewport) + 1;
        let last;
        for (const [, command, x, y] of screen
          .getByTestId('picture-route')
          .props.d.matchAll(/([ML])(\S+) ([^ML]+)/g)) {
          expect(+x > 0 && +x < width && +y > 0 && +y < titleY).toBe(true);
          const place = positionAt({ x: x - width / 2, y: y - height / 2 }, viewport);
          const previous = command === 'L' ? last : place;
          expect(
            settings.current().hiddenAreas.filter((area) => crosses(area, previous, place, -roundingM)),
          ).toEqual([]);
          last = place;
          legs++;
        }
      },
    ),
    { seed: 5, numRuns: 12 },
  );
  expect(legs).toBeGreaterThan(200);
});

test('a long name is cut between letters', () => {
  expect(fittedLine('🚲'.repeat(50), 20, 100)).toBe('🚲🚲🚲🚲…');
  expect(fittedLine('Up\nand\u0001down \ud83d', 20, 400)).toBe('Up and down ');
});

test('one tap hands the whole ride to the share sheet', async () => {
  const trip = await device.logbook.trips.add(tripDraft({ name: 'Lakes' }));
  await renderScreen(device.logbook, () => <SendToApp trip={trip} />);
  expect(await sharedBy('Send FIT')).toMatchObject({
    dialogTitle: 'Lakes.fit',
    content: expect.stringContaining('.FIT'),
  });
});
