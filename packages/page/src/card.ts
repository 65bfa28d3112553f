import { clamp } from '@bike/core/math/clamp';
import { interpolate } from '@bike/core/track/interpolation';
import type { PageHead, PageRide } from '@bike/protocol/links';
import { encode } from 'fast-png';
import { readingsOf, reliefOf } from './readings.ts';
import { sketchOf } from './sketch.ts';
import type { Spot } from './sketch.ts';

const SIZE = { width: 1200, height: 630 };
const MARGIN = 50;
const HILLS = { base: 30, relief: 110, cover: 0.25 };
const GROUND = [0xf2, 0xf2, 0xf7];
const RADIUS_PX = { line: 4.5, end: 12 };
const SHADES = 16;
/** However the line zigzags, drawing ends after this many dabs. */
const MAX_DABS = 100_000;

/** The route above its profile, as a PNG for the preview card, since chat apps show no SVG. */
export function cardOf({ lineColor }: PageHead, rides: readonly PageRide[]): Uint8Array {
  const { width, height } = SIZE;
  const data = new Uint8Array(width * height);
  let dabs = 0;

  function tint(column: number, row: number, cover: number): void {
    data[row * width + column] = Math.max(data[row * width + column], Math.round(cover * (SHADES - 1)));
  }

  function dab(x: number, y: number, radius = RADIUS_PX.line): void {
    const reach = Math.ceil(radius);
    for (let row = Math.round(y) - reach; row <= y + reach; row++)
      for (let column = Math.round(x) - reach; column <= x + reach; column++)
        tint(column, row, clamp(radius + 0.5 - Math.hypot(column - x, row - y), 0, 1));
  }

  function stroke([fromX, fromY]: Spot, [toX, toY]: Spot): void {
    const steps = Math.ceil(Math.hypot(toX - fromX, toY - fromY));
    for (let step = 1; step <= steps && dabs++ < MAX_DABS; step++)
      dab(fromX + ((toX - fromX) * step) / steps, fromY + ((toY - fromY) * step) / steps);
  }

  const relief = rides.length > 0 && reliefOf(readingsOf(rides), 'elevM');
  for (let column = 0; relief && column < width; column++) {
    const ridge =
      height - HILLS.base - HILLS.relief * interpolate(relief, (column / width) * (relief.length - 1));
    for (let row = Math.floor(ridge); row < height; row++)
      tint(column, row, HILLS.cover * Math.min(1, row + 1 - ridge));
  }
  const frame = { width, height: relief ? height - HILLS.relief : height, margin: MARGIN };
  const { lines } = sketchOf(rides, frame);
  for (const line of lines) line.slice(1).forEach((to, i) => stroke(line[i], to));
  for (const end of [lines.at(0)?.at(0), lines.at(-1)?.at(-1)]) if (end) dab(...end, RADIUS_PX.end);
  const color = [1, 3, 5].map((at) => parseInt(lineColor.slice(at, at + 2), 16));
  const palette = Array.from({ length: SHADES }, (_, shade) =>
    GROUND.map((ground, i) => Math.round(ground + ((color[i] - ground) * shade) / (SHADES - 1))),
  );
  return encode({ width, height, data, palette, channels: 1 });
}
