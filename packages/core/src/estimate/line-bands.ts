import { medianOf } from '../math/median.ts';
import { finish } from '../track/steps.ts';
import { meanSteps } from './moving-mean.ts';

// A line is split into bands of ever coarser wiggles (an undecimated wavelet transform). Each is kept as far as it
// stands out from the noise, as at a corner, and dropped elsewhere.
const REACHES = [1, 2, 4, 8];
const NEARBY_REACHES = 7;
const CLEAN = { metres: 0.2, steps: 0.035 };
const POINTS_FOR_NOISE = 128;
/** Noise that is large beside the steps adds so much length that less of it may slip through. */
const CAUTION = 20;

/** In metres from its first point. */
export interface Line {
  readonly east: Float64Array;
  readonly north: Float64Array;
}

export interface Band extends Line {
  /** At each point, the noise's share of the energy around it. */
  readonly doubt: Float64Array;
}

/** Whether the finest wiggles are too small to add length, in every part of the line. */
export function isClean(line: Line, axis: Float64Array): boolean {
  const limitM = Math.max(CLEAN.metres, CLEAN.steps * usualStepM(line));
  return noiseOf(energyOf(bandOf(line, axis, 1)), []).every((energy) => energy < limitM ** 2);
}

/** `axis` is what the points are evenly spaced along, such as time. A point of poor `accuracyM` is doubted more. */
export function bandsOf(line: Line, axis: Float64Array, accuracyM: Float64Array | null): Band[] {
  const { length } = axis;
  const usualAccuracyM = accuracyM ? medianOf(accuracyM.slice()) : NaN;
  const indices = axis.map((_, i) => i);
  const stepM = usualStepM(line);
  const noises: Float64Array[] = [];
  let rest = line;
  return REACHES.filter((reach) => 2 * reach < length).map((reach) => {
    const band = bandOf(rest, axis, reach);
    const energy = energyOf(band);
    const noise = noiseOf(energy, noises);
    noises.unshift(noise);
    rest = {
      east: rest.east.map((m, i) => m - band.east[i]),
      north: rest.north.map((m, i) => m - band.north[i]),
    };
    const doubt = finish(meanSteps(energy, indices, NEARBY_REACHES * reach + 1)).map((nearby, i) => {
      const usual = noise[Math.floor((i * noise.length) / length)];
      const worse = accuracyM && accuracyM[i] > usualAccuracyM ? (accuracyM[i] / usualAccuracyM) ** 2 : 1;
      return (usual * worse * (1 + (CAUTION * usual) / (reach * stepM) ** 2)) / nearby;
    });
    return { ...band, doubt };
  });
}

/** Takes `strength` times the noise's energy out of each band. A wiggle adds length as its energy, so the length comes right. */
export function withoutNoise(line: Line, bands: readonly Band[], strength: number): Line {
  const [east, north] = [line.east.slice(), line.north.slice()];
  for (const band of bands) {
    for (let i = 0; i < east.length; i++) {
      const doubt = strength * band.doubt[i];
      const dropped = doubt < 1 ? 1 - Math.sqrt(1 - doubt) : 1;
      east[i] -= dropped * band.east[i];
      north[i] -= dropped * band.north[i];
    }
  }
  return { east, north };
}

export function metresApart({ east, north }: Line, from: number, to: number): number {
  return Math.sqrt((east[to] - east[from]) ** 2 + (north[to] - north[from]) ** 2);
}

function usualStepM(line: Line): number {
  const span = Math.min(8, line.east.length - 1);
  const chords = Float64Array.from({ length: (line.east.length - 1) / span }, (_, i) =>
    metresApart(line, i * span, (i + 1) * span),
  );
  return Math.max(medianOf(chords) / span, 1);
}

/** The wiggles of the wiggles, to which an even bend adds next to nothing. */
function bandOf(line: Line, axis: Float64Array, reach: number): Line {
  return wigglesOf(wigglesOf(line, axis, reach), axis, reach);
}

/** Half of how far each point lies from where the points `reach` before and after it would put it. */
function wigglesOf({ east, north }: Line, axis: Float64Array, reach: number): Line {
  const last = axis.length - 1;
  const wiggles = { east: new Float64Array(last + 1), north: new Float64Array(last + 1) };
  for (let i = 1; i < last; i++) {
    const before = i > reach ? i - reach : 0;
    const after = i + reach < last ? i + reach : last;
    const share = (axis[i] - axis[before]) / (axis[after] - axis[before]);
    wiggles.east[i] = (east[i] - east[before] - share * (east[after] - east[before])) / 2;
    wiggles.north[i] = (north[i] - north[before] - share * (north[after] - north[before])) / 2;
  }
  return wiggles;
}

function energyOf({ east, north }: Line): Float64Array {
  return east.map((m, i) => m * m + north[i] * north[i]);
}

/** The usual energy of each part of the line, but no more than the finer bands lead one to expect: that is the road's. */
function noiseOf(energy: Float64Array, [finer, finest]: readonly Float64Array[]): Float64Array {
  const parts = Math.ceil(energy.length / POINTS_FOR_NOISE);
  const size = energy.length / parts;
  return Float64Array.from({ length: parts }, (_, part) => {
    const usual = medianOf(energy.slice(part * size, (part + 1) * size));
    if (!finer) return usual;
    return Math.min(usual, finer[part] * (finest ? finer[part] / finest[part] || 0 : 1));
  });
}
