import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import type { Steps } from '../track/steps.ts';
import { positionOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import { gapSteps } from './gaps.ts';
import { lengthOfM, lineSteps, vertexSteps } from './line.ts';
import type { Line } from './line.ts';
import { indexSteps } from './line-index.ts';
import type { LineIndex } from './line-index.ts';
import { cheapest, COST_PER_UNEXPECTED_METRE, matchesWithin } from './matching.ts';
import { COARSE_SPACING_M, leewayOfM } from './same-route.ts';
import type { Outline } from './same-route.ts';

/** A ride's moving seconds on each section of a route. NaN where it has a gap or went another way. */
export type Splits = Float32Array;

const MOST_SECTIONS = 48;
const SHORTEST_SECTION_M = 100;
const PASSING_M = 35;
/** By how much two rides of one section differ in length. */
const LENGTH_NOISE = { leastM: 25, share: 0.03 };

/** A border between sections, and how far along the route it lies. */
interface Border {
  readonly sample: number;
  readonly routeM: number;
}

export function* splitSteps(route: Outline, track: Track, movingS: Float64Array | null): Steps<Splits> {
  const borders = bordersOf(route);
  const splits = new Float32Array(borders.length - 1).fill(NaN);
  if (!movingS) return splits;
  const indices = yield* vertexSteps(track, COARSE_SPACING_M);
  const line = yield* lineSteps(track, indices);
  const gaps = yield* gapSteps(track, movingS, indices);
  const passedAtM = passagesOf(route, borders, line, yield* indexSteps(line));
  const places = passedAtM.map((m) => (Number.isNaN(m) ? NaN : fractionalIndexOf(line.alongM, m)));
  const vertexS = indices.map((index) => movingS[index]);

  const isRidden = Array.from(splits, (_, section) => {
    const sectionM = borders[section + 1].routeM - borders[section].routeM;
    const differenceM = Math.abs(passedAtM[section + 1] - passedAtM[section] - sectionM);
    return (
      differenceM <= LENGTH_NOISE.leastM + LENGTH_NOISE.share * sectionM &&
      !gaps.subarray(Math.floor(places[section]), Math.ceil(places[section + 1])).includes(1)
    );
  });
  // Another way begins and ends unnoticed, in the sections on either side.
  return splits.map((_, section) =>
    isRidden.slice(Math.max(0, section - 1), section + 2).every(Boolean)
      ? interpolate(vertexS, places[section + 1]) - interpolate(vertexS, places[section])
      : NaN,
  );
}

function bordersOf({ lat, lengthM }: Outline): Border[] {
  const lastSample = lat.length - 1;
  const count = Math.min(MOST_SECTIONS, Math.ceil(lengthM / SHORTEST_SECTION_M) || 1);
  return Array.from({ length: count + 1 }, (_, border) => {
    const sample = Math.round((lastSample * border) / count);
    return { sample, routeM: (lengthM * sample) / lastSample };
  });
}

/** How far along `line` each border is passed, or NaN. */
function passagesOf(route: Outline, borders: readonly Border[], line: Line, index: LineIndex): number[] {
  const lengthM = lengthOfM(line);
  let slipM = 0;
  return borders.map(({ sample, routeM }, border) => {
    const missM = (alongM: number): number => Math.abs(alongM - routeM - slipM);
    const near = matchesWithin(line, index, positionOf(route, sample), PASSING_M).filter(
      ({ alongM }) => missM(alongM) <= 2 * leewayOfM(route),
    );
    if (near.length === 0) return NaN;
    const { alongM } = cheapest(
      near,
      (match) => match.offsetM + COST_PER_UNEXPECTED_METRE * missM(match.alongM),
    );
    slipM = alongM - routeM;
    // So the splits of a whole ride add up to its moving time.
    if (border === 0 && alongM <= PASSING_M) return 0;
    return border === borders.length - 1 && alongM >= lengthM - PASSING_M ? lengthM : alongM;
  });
}
