import { execFileSync } from 'node:child_process';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { boundsOfCell, cellAt, tileOf } from '@bike/core/tiles/cells';
import { fillTile, tilePath } from '@bike/logbook/maps/layout';
import { openDevice } from '@bike/logbook/testing/device';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setConnected } from '../support/expo-network';
import { showMap } from '../support/map-screen';
import { mapLibre } from '../support/maplibre-native';
import { platformMap } from '../support/react-native-maps';

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('../support/maplibre-native'));
jest.mock('react-native-maps', () => jest.requireActual('../support/react-native-maps'));
jest.mock('expo-network', () => jest.requireActual('../support/expo-network'));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { hasGoogleMapsKey: true } } },
}));

const PROVIDERS = [...(Platform.OS === 'ios' ? ['apple'] : []), 'google', 'openfreemap', 'versatiles'];
const AREA = { south: 52.37, north: 52.43, west: 13.02, east: 13.09 };
const POTSDAM = { lat: 52.4, lon: 13.06 };
const IN_AREA = { south: 52.398, north: 52.402, west: 13.055, east: 13.065 };
const ROUND_AREA = { south: 52.3, north: 52.5, west: 12.6, east: 13.5 };
const ELSEWHERE = { south: 48.1, north: 48.2, west: 11.5, east: 11.6 };

let device;
let asked;
let downloadedDir;

beforeAll(() => {
  const script = require.resolve('../support/download-area.mjs');
  downloadedDir = execFileSync(process.execPath, [script, JSON.stringify(AREA)], { encoding: 'utf8' });
});
afterAll(() => rmSync(downloadedDir, { recursive: true }));

beforeEach(async () => {
  setConnected(true);
  asked = [];
  mapLibre.ask = async (url) => (asked.push(url), { ok: true });
  const folderUri = () => pathToFileURL(join(downloadedDir, 'files/maps')).href;
  device = await openDevice(null, { mapDisk: { folderUri } }, downloadedDir);
  expect(device.logbook.maps.areas()).toMatchObject([{ state: 'complete' }]);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(async () => jest.advanceTimersByTimeAsync(ms));
const drawsDownloads = () =>
  screen.queryByTestId('maplibre') !== null && mapLibre.props.mapStyle.sources?.downloaded !== undefined;
const gridPoints = () =>
  mapLibre.layers.some(({ id }) => id === 'overlay:line:grid')
    ? mapLibre.sources['overlay:line:grid'].geometry.coordinates
    : [];

async function expectEngine(isDownloaded) {
  await screen.findByTestId(/^(maplibre|platform-map)$/);
  expect(drawsDownloads()).toBe(isDownloaded);
}

describe.each(PROVIDERS)('with %s chosen', (provider) => {
  test('a map hands over to the downloads while offline, without a grid or a toast', async () => {
    await showMap(provider, { fit: IN_AREA }, device);
    await expectEngine(false);
    await act(async () => setConnected(false));
    await expectEngine(true);
    expect(gridPoints()).toEqual([]);
    expect(screen.queryByText('Map unavailable')).toBeNull();
    await act(async () => setConnected(true));
    await expectEngine(false);
  });

  test('a map hands over while the connection carries no data, though its engine reports no fault', async () => {
    const { ask } = mapLibre;
    mapLibre.ask = (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
    await showMap(provider, { fit: IN_AREA }, device);
    await act(async () =>
      screen.queryByTestId('maplibre')
        ? mapLibre.props.onDidFinishLoadingStyle()
        : platformMap.props.onMapLoaded(),
    );
    await wait(4500);
    await expectEngine(true);
    mapLibre.ask = ask;
    await wait(31_000);
    await expectEngine(false);
    expect(asked).toEqual(['https://tiles.openfreemap.org/planet']);
  });

  test('a map that follows the rider asks for nothing inside the area, and for the provider well outside', async () => {
    const update = await showMap(provider, { follow: null }, device);
    await expectEngine(true);
    await update({ follow: POTSDAM });
    await wait(60_000);
    await expectEngine(true);
    expect(asked).toEqual([]);

    const { east } = boundsOfCell(device.logbook.maps.areas()[0].cells.at(-1));
    for (const [beyond, isDownloaded] of [
      [0.0003, true],
      [0.02, false],
      [0.0003, false],
      [-0.0003, true],
    ]) {
      await update({ follow: { ...POTSDAM, lon: east + beyond } });
      await expectEngine(isDownloaded);
    }
  });
});

test('the style names only files, and each kind is where it says', async () => {
  await showMap('google', { follow: POTSDAM }, device);
  const { sources, glyphs, sprite } = mapLibre.props.mapStyle;
  const { downloaded, 'downloaded-terrain': terrain } = sources;
  const urls = [
    ...[0, 9, 14].map((z) => fillTile(downloaded.tiles[0], tileOf(cellAt(POTSDAM), z))),
    ...[terrain.minzoom, terrain.maxzoom].map((z) => fillTile(terrain.tiles[0], tileOf(cellAt(POTSDAM), z))),
    ...mapLibre.props.mapStyle.layers
      .flatMap(({ layout }) => layout?.['text-font'] ?? [])
      .flatMap((font) =>
        ['0-255', '65280-65535'].map((range) =>
          glyphs.replace('{fontstack}', font).replace('{range}', range),
        ),
      ),
    ...['.json', '@2x.png'].map((ending) => sprite + ending),
  ];
  expect(Object.keys(sources)).toHaveLength(2);
  expect(urls.filter((url) => !existsSync(fileURLToPath(url)))).toEqual([]);
  expect(downloaded).toMatchObject({ maxzoom: 14, attribution: expect.stringContaining('© OpenStreetMap') });
  expect(terrain.attribution).toContain('Mapzen');
});

test('online, hills are shaded from the downloads alone', async () => {
  await showMap('openfreemap', { fit: IN_AREA }, device);
  expect(mapLibre.props.mapStyle.sources).toMatchObject({
    openmaptiles: { url: 'https://tiles.openfreemap.org/planet' },
    'downloaded-terrain': { tiles: [expect.stringMatching(/^file:/)] },
  });
});

test('the grid and its towns keep to where no tile is drawn', async () => {
  setConnected(false);
  await showMap('google', { fit: ROUND_AREA }, device);
  await expectEngine(true);
  const { zoom } = screen.getByTestId('camera').props;
  const isDrawn = (position) =>
    device.logbook.maps.coverage().hasTile(tileOf(cellAt(position), Math.floor(zoom)));
  const middles = gridPoints().flatMap((path) =>
    path.slice(1).map(([lon, lat], i) => ({ lon: (lon + path[i][0]) / 2, lat: (lat + path[i][1]) / 2 })),
  );
  expect(middles.length).toBeGreaterThan(20);
  expect(middles.filter(isDrawn)).toEqual([]);
  await waitFor(() => expect(screen.getAllByTestId('marker').length).toBeGreaterThan(0));
  const towns = screen.getAllByTestId('marker').map(({ props }) => props.lngLat);
  expect(towns.filter(([lon, lat]) => isDrawn({ lat, lon }))).toEqual([]);
});

test('far from every area, the provider keeps what it has, under the grid', async () => {
  setConnected(false);
  await showMap('google', { fit: ELSEWHERE }, device);
  await expectEngine(false);
  expect(platformMap.lines().length).toBeGreaterThan(0);
});

test('a tile that MapLibre cannot draw is given up only if it is damaged, and the map stays', async () => {
  const tile = tileOf(cellAt(POTSDAM) + 1);
  const file = join(device.dir, 'files/maps', tilePath(tile));
  const hasProblem = () => device.logbook.maps.areas().some(({ problem }) => problem);
  // The timers are fake, so reads of a real file let the check of the tile go on.
  async function fail(turns) {
    const message = `Failed to load tile 14/${tile.x}/${tile.y}=>15 for source downloaded: unknown pbf field type`;
    await act(async () => mapLibre.log({ message }));
    for (let turn = 0; turn < turns && !hasProblem(); turn++)
      await act(() => device.logbook.maps.read('sprites/sprite.json'));
  }
  await showMap('google', { follow: POTSDAM }, device);
  await fail(100);
  expect(device.logbook.maps.areas()).toMatchObject([{ state: 'complete' }]);

  writeFileSync(file, '<html>');
  await fail(10_000);
  expect(device.logbook.maps.areas()).toMatchObject([{ problem: { code: 'map-files-lost' } }]);
  await wait(1000);
  await expectEngine(true);
  expect(screen.queryByText('Map unavailable')).toBeNull();
});
