import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { getContrast } from 'color2k';
import { mapSources } from '../../../src/platform/map-sources';
import { cyclingStyle } from '../../../src/map/style/cycling-style';
import { downloadedFiles, downloadedTerrain, providerFiles } from '../../../src/map/style/files';
import { PALETTES } from '../../../src/map/style/palette';

const FOLDER = 'file:///maps';
const styleOf = (scheme, files = downloadedFiles(FOLDER)) =>
  cyclingStyle({ scheme, groundColor: '#888888' }, files, downloadedTerrain(FOLDER));

/** The layers that draw a feature at the zoom at which Record opens. */
const layersFor = (sourceLayer, type, properties) =>
  styleOf('light').layers.filter(
    (layer) =>
      layer['source-layer'] === sourceLayer &&
      layer.minzoom <= 15 &&
      featureFilter(layer.filter, 'filter').filter({ zoom: 15 }, { type, properties }),
  );

describe.each(['light', 'dark'])('the %s style', (scheme) => {
  test('is valid, and online differs only in where its files are', () => {
    const [offline, online] = [styleOf(scheme), styleOf(scheme, providerFiles(mapSources))];
    expect([...validateStyleMin(offline), ...validateStyleMin(online)]).toEqual([]);
    const looks = ({ layers }) => layers.map((layer) => ({ ...layer, source: null }));
    expect(looks(online)).toEqual(looks(offline));
  });

  test('has readable names, and cycleways that stand out from any land', () => {
    const palette = PALETTES[scheme];
    for (const ink of ['place', 'label', 'waterLabel'])
      expect(getContrast(palette[ink], palette.halo)).toBeGreaterThan(4.5);
    for (const land of ['built', 'wood', 'grass', 'bare'])
      expect(getContrast(palette.cycleway, palette[land])).toBeGreaterThan(3);
  });
});

test.each([
  [{ class: 'path', subclass: 'cycleway' }, 'cycleway', 'solid'],
  [{ class: 'path', subclass: 'path', bicycle: 'designated' }, 'cycleway', 'solid'],
  [{ class: 'path', subclass: 'cycleway', surface: 'unpaved' }, 'cycleway', 'dashed'],
  [{ class: 'path', subclass: 'footway' }, 'footway', 'dashed'],
  [{ class: 'path', subclass: 'path' }, 'unpaved', 'dashed'],
  [{ class: 'track' }, 'unpaved', 'dashed'],
  [{ class: 'track', surface: 'paved' }, 'street', 'solid'],
  [{ class: 'minor' }, 'street', 'solid'],
  [{ class: 'minor', surface: 'unpaved' }, 'unpaved', 'dashed'],
  [{ class: 'secondary', surface: 'unpaved' }, 'unpaved', 'dashed'],
])('the way %j has the colour for %s, %s', (properties, color, stroke) => {
  const strokes = layersFor('transportation', 2, properties)
    .filter(({ id }) => !id.endsWith('casing'))
    .map(({ paint }) => [paint['line-color'], paint['line-dasharray'] ? 'dashed' : 'solid']);
  expect(strokes).toEqual([[PALETTES.light[color], stroke]]);
});

test.each([
  ['drinking_water', 'drinking_water', ['drinking_water']],
  ['bicycle', 'bicycle', ['bicycle']],
  ['campsite', 'camp_site', ['campsite']],
  ['railway', 'halt', ['railway']],
  ['railway', 'tram_stop', []],
  ['bicycle_parking', 'bicycle_parking', []],
])('a place of class %s, %s gets the icons %j', (kind, subclass, icons) => {
  const layers = layersFor('poi', 1, { class: kind, subclass });
  expect(layers.flatMap(({ layout }) => layout?.['icon-image'] ?? [])).toEqual(icons);
});

test('a build’s own style URL takes the place of the app’s style', () => {
  process.env.EXPO_PUBLIC_OPENFREEMAP_STYLE = 'https://example.org/style.json';
  const { resolveProvider } = require('../../../src/map/providers');
  delete process.env.EXPO_PUBLIC_OPENFREEMAP_STYLE;
  expect(resolveProvider('openfreemap').styleUrls).toEqual({ light: 'https://example.org/style.json' });
});
