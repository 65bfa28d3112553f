import { unwrapLons } from '@bike/core/geo/bounds';
import type { LatLon } from '@bike/core/geo/distance';
import { wrapLon } from '@bike/core/geo/distance';
import { mercatorY } from '@bike/core/geo/mercator';
import { extentOf } from '@bike/core/math/extent';
import type { PageRide } from '@bike/protocol/links';

export type Spot = readonly [x: number, y: number];

export interface Frame {
  readonly width: number;
  readonly height: number;
  readonly margin: number;
}

/** The rides' lines, laid flat and fitted into a frame. */
export interface Sketch {
  readonly lines: readonly (readonly Spot[])[];
  spotOf(place: LatLon): Spot;
}

/** Each line as GeoJSON has it. Longitudes run on past the date line, so that no line goes round the world. */
export function coordinatesOf(rides: readonly PageRide[]): [lon: number, lat: number][][] {
  const lines = rides.flatMap((ride) => ride.lines);
  const lons = unwrapLons(lines.flat().map(([, lon]) => lon));
  let next = 0;
  return lines.map((line) => line.map(([lat]) => [lons[next++], lat]));
}

export function sketchOf(rides: readonly PageRide[], { width, height, margin }: Frame): Sketch {
  const lines = coordinatesOf(rides).map((line) => line.map(([lon, lat]) => [lon / 360, mercatorY(lat)]));
  const [xs, ys] = [0, 1].map(
    (axis) => extentOf(Float64Array.from(lines.flat(), (spot) => spot[axis])) ?? { min: 0, max: 0 },
  );
  const scale = Math.min(
    (width - 2 * margin) / (xs.max - xs.min),
    (height - 2 * margin) / (ys.max - ys.min),
    1e10,
  );
  const [middleX, middleY] = [xs, ys].map(({ min, max }) => (min + max) / 2);
  const fitted = ([x, y]: number[]): Spot => [
    Math.round(width / 2 + (x - middleX) * scale),
    Math.round(height / 2 + (y - middleY) * scale),
  ];
  return {
    lines: lines.map((line) => line.map(fitted)),
    spotOf: ({ lat, lon }) => fitted([middleX + wrapLon(lon - middleX * 360) / 360, mercatorY(lat)]),
  };
}

/** In relative steps, which are the shortest to write. */
export function pathOf(lines: Sketch['lines']): string {
  return lines
    .map((line) => {
      const steps = line.slice(1).map(([x, y], i) => `${x - line[i][0]} ${y - line[i][1]}`);
      return `M${line[0].join(' ')}l${['0 0', ...steps.filter((step) => step !== '0 0')].join(' ')}`;
    })
    .join('');
}
