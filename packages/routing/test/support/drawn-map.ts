import { offsetByM } from '@bike/core/geo/distance';
import { seededRandom } from '@bike/core/testing/random';
import { PbfWriter } from 'pbf';
import { EXTENT, spotOf } from '../../src/tiles.ts';

const BUFFER = 64;
export const ORIGIN = { lat: 51.34, lon: 12.375 };

/** Metres east and north of the origin. */
export const at = (eastM, northM) => offsetByM(ORIGIN, eastM, northM);

/** A way through `[east, north]` metres, with the tags of the `transportation` layer and perhaps a `name`. */
export const way = (points, tags = {}) => ({
  spots: points.map(([east, north]) => spotOf(at(east, north))),
  tags: { class: 'minor', ...tags },
});

export const circle = ([east, north], radiusM, tags) =>
  way(
    Array.from({ length: 17 }, (_, i) => [
      east + radiusM * Math.cos((i * Math.PI) / 8),
      north + radiusM * Math.sin((i * Math.PI) / 8),
    ]),
    tags,
  );

/** A map source that has these ways, in tiles as a generator makes them: rounded, and with no vertex added at a junction. */
export function drawnMap(ways) {
  return { tile: async (id) => encodeTile(ways, id) };
}

/** Endless streets about `blockM` apart, a fifth of them missing, with a main road every tenth. */
export function endlessTown(blockM = 110) {
  const block = Math.round(blockM / 0.372);
  const chance = (column, row, salt) =>
    seededRandom(Math.imul(column, 73_856_093) ^ Math.imul(row, 19_349_663) ^ salt)();
  const corner = (column, row) => ({
    x: (column + 0.6 * chance(column, row, 1)) * block,
    y: (row + 0.6 * chance(column, row, 2)) * block,
  });
  return {
    async tile(id) {
      const ways = [];
      const range = (index) =>
        Array.from(
          { length: Math.ceil(EXTENT / block) + 3 },
          (_, i) => Math.floor((index * EXTENT) / block) - 2 + i,
        );
      for (const column of range(id.x))
        for (const row of range(id.y))
          for (const [east, south] of [
            [1, 0],
            [0, 1],
          ]) {
            const isMain = (east ? row : column) % 10 === 0;
            if (isMain || chance(column, row, 3 + east) > 0.2)
              ways.push({
                spots: [corner(column, row), corner(column + east, row + south)],
                tags: { class: isMain ? 'secondary' : 'minor' },
              });
          }
      return encodeTile(ways, id);
    },
  };
}

function encodeTile(ways, { x, y }) {
  const lines = ways
    .map(({ spots, tags }) => ({
      tags,
      points: spots.map((spot) => [Math.round(spot.x - x * EXTENT), Math.round(spot.y - y * EXTENT)]),
    }))
    .flatMap(({ tags, points }) => clipped(points).map((part) => ({ tags, points: part })));
  const writer = new PbfWriter();
  writer.writeMessage(3, writeLayer, { name: 'transportation', lines });
  writer.writeMessage(3, writeLayer, {
    name: 'transportation_name',
    lines: lines.filter(({ tags }) => tags.name),
  });
  return writer.finish();
}

function clipped(points) {
  const parts = [];
  for (let i = 1; i < points.length; i++) {
    const [a, b] = [points[i - 1], points[i]];
    let [enter, leave] = [0, 1];
    for (const axis of [0, 1]) {
      const [low, high] = [-BUFFER, EXTENT + BUFFER]
        .map((edge) => (edge - a[axis]) / (b[axis] - a[axis]))
        .sort((p, q) => p - q);
      [enter, leave] = [Math.max(enter, low), Math.min(leave, high)];
    }
    if (!(enter < leave)) continue;
    const [from, to] = [enter, leave].map((share) =>
      [0, 1].map((axis) => Math.round(a[axis] + share * (b[axis] - a[axis]))),
    );
    if (String(parts.at(-1)?.at(-1)) === String(from)) parts.at(-1).push(to);
    else parts.push([from, to]);
  }
  return parts;
}

function writeLayer({ name, lines }, writer) {
  const [keys, values] = [[], []];
  const indexIn = (list, item) => (list.includes(item) ? list.indexOf(item) : list.push(item) - 1);
  const zigzag = (value) => (value << 1) ^ (value >> 31);
  writer.writeVarintField(15, 2);
  writer.writeStringField(1, name);
  writer.writeVarintField(5, EXTENT);
  for (const { tags, points } of lines) {
    writer.writeMessage(2, () => {
      const steps = points.map((point, i) =>
        point.map((units, axis) => zigzag(units - (points[i - 1]?.[axis] ?? 0))),
      );
      writer.writePackedVarint(
        2,
        Object.entries(tags).flatMap(([key, value]) => [indexIn(keys, key), indexIn(values, value)]),
      );
      writer.writeVarintField(3, 2);
      writer.writePackedVarint(4, [9, ...steps[0], ((points.length - 1) << 3) | 2, ...steps.slice(1).flat()]);
    });
  }
  for (const key of keys) writer.writeStringField(3, key);
  for (const value of values)
    writer.writeMessage(4, () =>
      typeof value === 'string' ? writer.writeStringField(1, value) : writer.writeSVarintField(6, value),
    );
}
