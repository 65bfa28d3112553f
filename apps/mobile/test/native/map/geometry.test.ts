import { generateRide } from '@bike/core/testing/rides';
import { sliceTrack } from '@bike/core/track/edit';
import { UNITS } from '@bike/core/units/units';
import * as fc from 'fast-check';
import { clustered } from '../../../src/map/cluster';
import { contentBounds } from '../../../src/map/content-bounds';
import { LiveLine } from '../../../src/map/live-line';
import { layOutTowns } from '../../../src/map/grid/town-layout';
import { exactPathsOf } from '../../../src/map/paths';
import { cameraFitting, metresPerPoint, offsetOf, positionAt } from '../../../src/map/projection';
import { providersFor } from '../../../src/map/providers';
import { scaleLengthM } from '../../../src/map/scale';

const SIZE = { width: 390, height: 300 };

test('every build offers at least two providers, with Apple, else Google, else OpenFreeMap first', () => {
  const ids = (os, hasKey) =>
    providersFor(os, hasKey)
      .map(({ id }) => id)
      .join(' ');
  expect(ids('ios', true)).toBe('apple google openfreemap versatiles');
  expect(ids('ios', false)).toBe('apple openfreemap versatiles');
  expect(ids('android', true)).toBe('google openfreemap versatiles');
  expect(ids('android', false)).toBe('openfreemap versatiles');
  expect(ids('web', true)).toBe('openfreemap versatiles');
});

test('fitting shows a whole route inside the insets, anywhere on earth, with a scale bar of a readable length', async () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  const insets = { top: 10, right: 20, bottom: 90, left: 40 };
  await fc.assert(
    fc.property(
      degrees(-70, 60),
      degrees(-180, 180),
      degrees(0, 15),
      degrees(0, 40),
      (lat, lon, north, east) => {
        const path = [
          [lon, lat],
          [lon + east, lat + north],
        ];
        const camera = cameraFitting(contentBounds([{ paths: [path] }], []), SIZE, insets);
        const [from, to] = path.map((point) => offsetOf({ lon: point[0], lat: point[1] }, camera));
        const slack = [from.x + 195 - 40, 195 - 20 - to.x, to.y + 150 - 10, 150 - 90 - from.y];
        expect(Math.min(...slack)).toBeGreaterThan(-0.01);
        expect(camera.zoom === 16 || Math.min(...slack) < 0.01).toBe(true);
        for (const units of Object.values(UNITS)) {
          const barPt = scaleLengthM(camera, units) / metresPerPoint(camera);
          expect(barPt > 35 && barPt <= 96).toBe(true);
        }
      },
    ),
    { seed: 2 },
  );
});

test('crowded items share a marker until the zoom parts them, across the date line too', () => {
  const items = [179.999, 179.9995, -179.99].map((lon) => ({ lat: -16.8, lon }));
  const source = clustered(items, 60, (members, zoomToSplit) => ({ members, zoomToSplit }));
  const at = (zoom) => source({ centre: { lat: -16.8, lon: 179.9995 }, zoom, ...SIZE });
  const pair = at(12).find(({ members }) => members.length === 2);
  expect(at(12)).toHaveLength(2);
  expect(pair.position).toBe(items[0]);
  expect(at(pair.zoomToSplit).map(({ members }) => members.length)).toEqual([1, 1]);
});

test.each([0, 4])(
  'town names keep off the route and the pins, %i zoom steps closer than the whole',
  (closer) => {
    const { track } = generateRide({ points: 12_000 });
    const lines = [{ paths: exactPathsOf(track), width: 4 }];
    const points = Array.from(track.lat, (lat, i) => ({ lat, lon: track.lon[i] }));
    const whole = cameraFitting(contentBounds(lines, []), SIZE, { top: 40, right: 40, bottom: 40, left: 40 });
    const view = { centre: points[6000], zoom: whole.zoom + closer, ...SIZE };
    const pin = { position: view.centre, anchor: 'bottom', size: { width: 160, height: 44 } };
    const towns = [
      { ...view.centre, name: 'Potsdam' },
      ...points.filter((_, i) => i % 80 === 0).map((point) => ({ ...point, name: 'Werder' })),
    ];

    const labels = layOutTowns(towns, view, { lines, markers: [pin] });
    expect(labels[0]).toMatchObject({ town: { name: 'Potsdam' }, anchor: 'center' });
    for (const { position } of labels) {
      const { x, y } = offsetOf(position, view);
      const covered = points
        .map((point) => offsetOf(point, view))
        .filter((on) => Math.abs(on.x - x) < 22 && Math.abs(on.y - y) < 8);
      expect(covered).toEqual([]);
      expect(Math.abs(x) > 80 + 22 || Math.abs(y + 22) > 22 + 8).toBe(true);
    }
  },
);

test.each([0, 90])('no town is named under the scale bar, with %i pt of the map covered below', (bottom) => {
  const view = { centre: { lat: 52, lon: 13 }, zoom: 6, ...SIZE };
  const obstacles = { lines: [], markers: [], insets: { top: 0, right: 0, bottom, left: 0 } };
  const namedAt = (upPt) => {
    const place = positionAt({ x: 60 - SIZE.width / 2, y: SIZE.height / 2 - bottom - upPt }, view);
    return layOutTowns([{ ...place, name: 'Werder' }], view, obstacles).length;
  };
  expect([45, 55, 90].map(namedAt)).toEqual([0, 0, 1]);
});

describe('the live line', () => {
  const { track } = generateRide({ points: 6200 });
  const upTo = (end) => sliceTrack(track, { start: 0, end });

  test('stays joined from the first point to the last, and sends as little late in a ride as early', () => {
    const line = new LiveLine();
    const sent = [];
    let before = [];
    for (let length = 2; length <= track.length; length++) {
      const parts = line.partsOf(upTo(length));
      sent.push(parts.filter((part, i) => part !== before[i]).flat(2).length);
      before = parts;
    }
    const paths = before.flat();
    expect([paths[0][0], paths.at(-1).at(-1)]).toEqual(
      [0, track.length - 1].map((i) => [track.lon[i], track.lat[i]]),
    );
    expect(paths.slice(1).map((path) => path[0])).toEqual(paths.slice(0, -1).map((path) => path.at(-1)));
    const total = (from) => sent.slice(from, from + 1024).reduce((sum, points) => sum + points);
    expect(total(5120)).toBeLessThan(1.1 * total(0));
  });

  test('takes in a long track a little at a time, and shows its end meanwhile', () => {
    const line = new LiveLine();
    const end = [track.lon[6199], track.lat[6199]];
    expect([line.partsOf(track).flat(2).at(-1), line.isBehind]).toEqual([end, true]);
    expect(line.catchUp(track)).toBe(true);
    const paths = line.partsOf(track).flat();
    expect(paths.slice(1).map((path) => path[0])).toEqual(paths.slice(0, -1).map((path) => path.at(-1)));
    expect([paths.at(-1).at(-1), line.isBehind]).toEqual([end, false]);
  });

  test('follows a track whose past was revised', () => {
    const line = new LiveLine();
    line.partsOf(upTo(3000));
    for (const revised of [upTo(2990), upTo(1500), sliceTrack(track, { start: 5, end: 1600 }), upTo(0)]) {
      expect(line.partsOf(revised)).toEqual(new LiveLine().partsOf(revised));
    }
  });
});
