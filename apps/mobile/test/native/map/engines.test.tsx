import { act, fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, View } from 'react-native';
import { setConnected } from '../support/expo-network';
import { MAP_SIZE, POTSDAM_ROAD, showMap } from '../support/map-screen';
import { mapLibre } from '../support/maplibre-native';
import { platformMap } from '../support/react-native-maps';

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('../support/maplibre-native'));
jest.mock('react-native-maps', () => jest.requireActual('../support/react-native-maps'));
jest.mock('expo-network', () => jest.requireActual('../support/expo-network'));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { hasGoogleMapsKey: true } } },
}));

const [GREY, PINK, CASING, GRID] = ['#85858B', '#E6197A', '#FFFFFF', '#D9E0D6'];
const followed = () => ({ id: 'followed', paths: [...POTSDAM_ROAD], color: GREY, width: 12, casing: false });
const current = { id: 'current', paths: POTSDAM_ROAD, color: PINK, width: 4 };
const pinCalled = (id) => ({ id, label: id, position: { lat: 52.4, lon: 13.1 }, content: <View /> });
const pinZIndexes = () => screen.getAllByTestId('marker').map(({ props }) => props.zIndex);

const PLATFORM = {
  lines: () =>
    platformMap.lines().map(({ strokeColor, lineDashPattern, lineCap }) => ({
      color: strokeColor,
      dashes: lineDashPattern,
      cap: lineCap,
    })),
  load: () => act(async () => [platformMap.props.onMapReady(), platformMap.props.onMapLoaded()]),
  tap: (latitude, longitude) =>
    platformMap.props.onPress({ nativeEvent: { coordinate: { latitude, longitude } } }),
  drag: () => act(async () => platformMap.props.onPanDrag()),
  upDeg: () => platformMap.heading,
  moves: () => platformMap.regions.map(({ longitude }) => longitude),
};
const MAPLIBRE = {
  lines: () =>
    mapLibre.layers
      .filter(({ source }) => source)
      .map(({ style }) => ({
        color: style['line-color'],
        dashes: style['line-dasharray'],
        cap: style['line-cap'],
      })),
  load: () => act(async () => mapLibre.props.onDidFinishLoadingStyle()),
  tap: (lat, lon) => mapLibre.props.onPress({ nativeEvent: { lngLat: [lon, lat] } }),
  drag: () => act(async () => mapLibre.props.onRegionWillChange({ nativeEvent: { userInteraction: true } })),
  upDeg: () => mapLibre.cameras.at(-1).bearing,
  moves: () => mapLibre.cameras.map(({ center }) => center[0]),
};
const ENGINES = [
  ...(Platform.OS === 'ios' ? [['apple', PLATFORM]] : []),
  ['google', PLATFORM],
  ['openfreemap', MAPLIBRE],
];

const colorsOn = (engine) => [...new Set(engine.lines().map(({ color }) => color))];
const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  setConnected(true);
  mapLibre.providerAnswers = false;
});
afterEach(() => jest.useRealTimers());

describe.each(ENGINES)('the %s map', (provider, engine) => {
  test('keeps the current line on top when the followed one arrives later, and when it changes', async () => {
    const update = await showMap(provider, { lines: [current] });
    for (const line of [followed(), { ...followed(), paths: [POTSDAM_ROAD[0].slice(1)] }]) {
      await update({ lines: [line, current] });
      expect(colorsOn(engine)).toEqual([GREY, CASING, PINK]);
    }
  });

  test('dashes a line in its own unit over a solid casing, and clears the dashes again', async () => {
    const update = await showMap(provider, {
      follow: { lat: 60, lon: 13 },
      lines: [{ ...current, dashed: true }],
    });
    const metresPerPoint = 1.2;
    const unit = {
      openfreemap: 1 / current.width,
      apple: 1,
      google: Platform.OS === 'ios' ? metresPerPoint : PixelRatio.get(),
    }[provider];
    expect(engine.lines()).toEqual([
      { color: CASING, cap: 'butt' },
      { color: PINK, cap: 'butt', dashes: [expect.closeTo(10 * unit), expect.closeTo(6 * unit)] },
    ]);
    await update({ lines: [current] });
    expect(engine.lines().at(-1)).toEqual({ color: PINK, cap: 'round' });
  });

  test('offline, draws the route over a grid with towns and a scale, and says "Map unavailable"', async () => {
    await showMap(provider, { lines: [current] });
    await engine.load();
    expect(colorsOn(engine)).not.toContain(GRID);
    await act(async () => setConnected(false));
    expect(await screen.findByText('Potsdam')).toBeTruthy();
    expect(screen.getByText('Map unavailable')).toBeTruthy();
    expect(screen.getByLabelText(/^Scale: \d km|^Scale: \d mi/)).toBeTruthy();
    expect(colorsOn(engine)).toEqual([GRID, CASING, PINK]);
    await act(async () => setConnected(true));
    expect(colorsOn(engine)).not.toContain(GRID);
  });

  test('falls back to the grid when the map never says that it has loaded', async () => {
    await showMap(provider, { lines: [current] });
    await wait(10_000);
    await wait(1000);
    expect(colorsOn(engine)).toEqual([GRID, CASING, PINK]);
  });

  test('sketches the route until the engine is ready', async () => {
    const sketch = () => screen.queryByTestId('line-sketch', { includeHiddenElements: true });
    await showMap(provider, { lines: [current] });
    expect(sketch()).toBeTruthy();
    await engine.load();
    expect(sketch()).toBeNull();
  });

  test('turns with the rider’s heading, and back to north', async () => {
    const update = await showMap(provider, { follow: { lat: 52, lon: 13 } });
    await engine.load();
    await update({ follow: { lat: 52, lon: 13.001 }, headingDeg: 90 });
    expect(engine.upDeg()).toBe(90);
    await update({ follow: { lat: 52, lon: 13.001 }, headingDeg: undefined });
    expect(engine.upDeg()).toBe(0);
  });

  test('follows the rider until dragged, and again after Recentre', async () => {
    const update = await showMap(provider, { follow: { lat: 52, lon: 13 } });
    await engine.load();
    await update({ follow: { lat: 52, lon: 13.1 } });
    await engine.drag();
    await update({ follow: { lat: 52, lon: 13.2 } });
    expect(engine.moves().at(-1)).toBeCloseTo(13.1);
    await fireEvent.press(screen.getByLabelText('Recentre the map'));
    expect(engine.moves().at(-1)).toBeCloseTo(13.2);
  });

  test('reports a tap on the map and a press on a marker', async () => {
    const [onPress, onPin] = [jest.fn(), jest.fn()];
    const pin = { ...pinCalled('Photo'), onPress: onPin };
    await showMap(provider, { lines: [current], markers: [pin], onPress });
    engine.tap(52.39, 13.05);
    await fireEvent.press(screen.getByLabelText('Photo'));
    expect(onPress.mock.calls).toEqual([[{ lat: 52.39, lon: 13.05 }]]);
    expect(onPin).toHaveBeenCalledTimes(1);
  });

  test('keeps a pin on top of those that arrive beneath it', async () => {
    const update = await showMap(provider, { markers: [pinCalled('top')] });
    await update({ markers: ['lowest', 'middle', 'top'].map(pinCalled) });
    const [lowest, ...others] = pinZIndexes();
    expect(others).toEqual([lowest + 1, lowest + 2]);
  });
});

describe('the phone’s own map', () => {
  const provider = Platform.OS === 'ios' ? 'apple' : 'google';
  const canRecentre = () => screen.queryByLabelText('Recentre the map') !== null;

  test('sorts every pin after every line', async () => {
    await showMap(provider, { lines: [followed(), current], markers: [pinCalled('Start')] });
    expect(pinZIndexes()[0]).toBeGreaterThan(Math.max(...platformMap.lines().map(({ zIndex }) => zIndex)));
  });

  test('jumps to a first fix, where any duration but 0 would glide', async () => {
    const update = await showMap(provider, { follow: null });
    await PLATFORM.load();
    await update({ follow: { lat: 52, lon: 13 } });
    expect(platformMap.regions.at(-1)).toMatchObject({ longitude: 13, durationMs: 0 });
  });

  test('stops following after a double tap, which zooms', async () => {
    await showMap(provider, { follow: { lat: 52, lon: 13 } });
    await act(async () => platformMap.props.onDoublePress?.());
    expect(canRecentre()).toBe(true);
  });

  test('takes no drag for a gesture when it cannot be moved', async () => {
    await showMap(provider, { follow: { lat: 52, lon: 13 }, interactive: false });
    await act(async () => platformMap.props.onPanDrag?.());
    expect(canRecentre()).toBe(false);
  });

  test('shows the latest geometry after it is reopened', async () => {
    const update = await showMap('google', { lines: [{ ...current, paths: [POTSDAM_ROAD[0].slice(1)] }] });
    await PLATFORM.load();
    await update({ lines: [current] });
    await act(async () => platformMap.reopen());
    expect(platformMap.lines().map(({ coordinates }) => coordinates.length)).toEqual([3, 3]);
  });

  test('draws a new pin again until a thumbnail has had time to load, and then no more', async () => {
    await showMap('google', { markers: [pinCalled('Photo')] });
    const isRedrawnWithin = async (ms) => {
      platformMap.redraws = 0;
      await wait(ms);
      return Platform.OS === 'ios'
        ? screen.getByTestId('marker').props.tracksViewChanges
        : platformMap.redraws > 0;
    };
    expect(await isRedrawnWithin(1000)).toBe(true);
    await wait(3000);
    expect(await isRedrawnWithin(1000)).toBe(false);
  });

  test('reads Google’s region, whose latitude is the mean of its edges, as the camera that it was made from', async () => {
    const onCameraSettled = jest.fn();
    await showMap('google', { follow: null, onCameraSettled });
    await act(async () => platformMap.props.onRegionChangeComplete(platformMap.props.initialRegion));
    expect(onCameraSettled.mock.lastCall[0].centre).toEqual({ lat: expect.closeTo(30), lon: 0 });
  });
});

test('MapLibre draws on a style of its own until the provider’s answers', async () => {
  await showMap('versatiles', { lines: [current] });
  expect(mapLibre.props.mapStyle).toMatch(/^https:\/\/tiles\.versatiles\.org\//);
  await act(async () => mapLibre.props.onDidFailLoadingMap());
  await MAPLIBRE.load();
  await wait(1000);
  expect(mapLibre.props.mapStyle).toMatchObject({ version: 8, sources: {} });
  expect(colorsOn(MAPLIBRE)).toEqual([GRID, CASING, PINK]);

  await wait(60_000);
  expect(mapLibre.props.mapStyle).toMatchObject({ sources: {} });
  mapLibre.providerAnswers = true;
  await wait(60_000);
  expect(mapLibre.props.mapStyle).toMatch(/^https:/);
  await MAPLIBRE.load();
  expect(colorsOn(MAPLIBRE)).toEqual([CASING, PINK]);
});

test('MapLibre goes to a first fix that came before its style', async () => {
  const update = await showMap('openfreemap', { follow: null });
  await update({ follow: { lat: 52, lon: 13 } });
  mapLibre.cameras.length = 0;
  await MAPLIBRE.load();
  expect(mapLibre.cameras).toMatchObject([{ center: [13, expect.closeTo(52)], zoom: 15 }]);
});

test('MapLibre stays where the rider dragged it when a style arrives', async () => {
  const update = await showMap('openfreemap', { follow: null });
  await update({ follow: { lat: 52, lon: 13 } });
  await MAPLIBRE.drag();
  mapLibre.cameras.length = 0;
  await MAPLIBRE.load();
  expect(mapLibre.cameras).toEqual([]);
});

describe('MapLibre’s log', () => {
  const prefix = Platform.OS === 'ios' ? '[event]:Style [code]:-1 [message]:' : '{RenderThread}[Style]: ';
  const log = (words) => act(async () => mapLibre.log({ message: prefix + words }));
  const failTile = () => log('Failed to load tile 10/549/336=>10 for source openmaptiles: timeout');
  const showsGrid = () => colorsOn(MAPLIBRE).includes(GRID);
  beforeEach(async () => {
    await showMap('openfreemap', { lines: [current] });
    await MAPLIBRE.load();
  });

  test('brings no grid for a tile that fails once, or for a font', async () => {
    await failTile();
    await log('Failed to load glyph range 0-255 for font stack Noto Sans: timeout');
    await wait(1000);
    expect(showsGrid()).toBe(false);
  });

  test('brings the grid while a tile keeps failing, at ever longer intervals, and no longer', async () => {
    await failTile();
    for (const seconds of [1, 2, 4, 8, 16, 32]) {
      await wait(seconds * 1000);
      expect(showsGrid()).toBe(seconds > 1);
      await failTile();
    }
    await wait(1000);
    await wait(140_000);
    expect(showsGrid()).toBe(false);
  });

  test('keeps the grid after a refusal, which is never tried again', async () => {
    await log('Failed to load source openmaptiles: HTTP status code 403');
    await wait(1000);
    await wait(600_000);
    expect(showsGrid()).toBe(true);
  });
});

test('MapLibre is sent only the geometry that changed', async () => {
  const underneath = followed();
  const update = await showMap('openfreemap', { follow: { lat: 52, lon: 13 }, lines: [underneath, current] });
  mapLibre.sent.length = 0;
  await update({ lines: [{ ...underneath }, { ...current, paths: [...POTSDAM_ROAD] }] });
  expect(mapLibre.sent).toEqual(['overlay:line:current']);
});

test('the phone’s own map fits a route across the date line, and gets it in two pieces', async () => {
  await showMap('google', {
    lines: [
      {
        ...current,
        casing: false,
        paths: [
          [
            [179.9, -16.8],
            [180.3, -16.6],
          ],
        ],
      },
    ],
  });
  const { longitude, longitudeDelta } = platformMap.props.initialRegion;
  expect(longitude).toBeCloseTo(-179.9);
  expect(longitudeDelta).toBeCloseTo((0.4 * MAP_SIZE.width) / (MAP_SIZE.width - 72));
  const pieces = platformMap.lines().map(({ coordinates }) => coordinates.map((point) => point.longitude));
  expect(pieces).toEqual([
    [179.9, 180],
    [-180, expect.closeTo(-179.7)],
  ]);
});

test('offline, a town’s name gives way to a line while the map follows a rider', async () => {
  setConnected(false);
  const rider = { lat: 52.3989, lon: 13.0657 };
  const update = await showMap('openfreemap', { follow: rider });
  expect(await screen.findByText('Potsdam')).toBeTruthy();
  const road = [-0.1, 0.1].map((east) => [rider.lon + east, rider.lat]);
  await update({ lines: [{ ...current, paths: [road], width: MAP_SIZE.height }] });
  expect(screen.queryByText('Potsdam')).toBeNull();
});

test('an engine that is reopened in the middle of a glide has the scale of the view that it opens on', async () => {
  await showMap('openfreemap', { lines: [current] });
  const scale = () => screen.getByLabelText(/^Scale/).props['aria-label'];
  const fitted = scale();
  await act(async () => mapLibre.props.onRegionDidChange({ nativeEvent: { center: [13, 52.4], zoom: 3 } }));
  expect(scale()).not.toBe(fitted);
  await act(async () => setConnected(false));
  await act(async () => setConnected(true));
  expect(scale()).toBe(fitted);
});
