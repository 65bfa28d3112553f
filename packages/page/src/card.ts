import { clamp } from '@bike/core/math/clamp';
import type { PageHead, PageRide } from '@bike/protocol/links';
import { encode } from 'fast-png';
import { sketchOf } from './sketch.ts';
import type { Spot } from './sketch.ts';

const FRAME = { width: 1200, height: 630, margin: 70 };
const GROUND = [0xf2, 0xf2, 0xf7];
const HALF_WIDTH_PX = 4.5;
const SHADES = 16;
/** However the line zigzags, drawing ends after this many dabs. */
const MAX_DABS = 100_000;

/** The route as a PNG for the preview card, since chat apps show no SVG. */
export function cardOf({ lineColor }: PageHead, rides: readonly PageRide[]): Uint8Array {
  const { width, height } = FRAME;
  const data = new Uint8Array(width * height);
  let dabs = 0;

  function dab(x: number, y: number): void {
    const reach = Math.ceil(HALF_WIDTH_PX);
    for (let row = Math.round(y) - reach; row <= y + reach; row++)
      for (let column = Math.round(x) - reach; column <= x + reach; column++) {
        const cover = clamp(HALF_WIDTH_PX + 0.5 - Math.hypot(column - x, row - y), 0, 1);
        data[row * width + column] = Math.max(data[row * width + column], Math.round(cover * (SHADES - 1)));
      }
  }

  function stroke([fromX, fromY]: Spot, [toX, toY]: Spot): void {
    const steps = Math.ceil(Math.hypot(toX - fromX, toY - fromY));
    for (let step = 1; step <= steps && dabs++ < MAX_DABS; step++)
      dab(fromX + ((toX - fromX) * step) / steps, fromY + ((toY - fromY) * step) / steps);
  }

  for (const line of sketchOf(rides, FRAME).lines) line.slice(1).forEach((to, i) => stroke(line[i], to));
  const color = [1, 3, 5].map((at) => parseInt(lineColor.slice(at, at + 2), 16));
  const palette = Array.from({ length: SHADES }, (_, shade) =>
    GROUND.map((ground, i) => Math.round(ground + ((color[i] - ground) * shade) / (SHADES - 1))),
  );
  return encode({ width, height, data, palette, channels: 1 });
}
