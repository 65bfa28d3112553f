import { isPosition } from '../geo/distance.ts';
import { TrackBuilder } from '../track/builder.ts';
import type { TripColumn } from '../track/track.ts';
import { FileError } from './file-error.ts';

/** Outside these a value is a writer's mark for "unknown", such as year 1, a pulse of 0 or an elevation of 1e25. */
const PLAUSIBLE: Record<TripColumn, readonly [number, number]> = {
  timeMs: [Date.UTC(1900, 0, 2), Date.UTC(2200, 0)],
  elevM: [-9000, 50_000],
  speedMps: [0, 400],
  accuracyM: [0.01, 10_000],
  heartRateBpm: [1, 254],
  cadenceRpm: [0, 254],
  powerW: [0, 9999],
};

const [LOWEST_M, HIGHEST_M] = PLAUSIBLE.elevM;

/** Three weeks at a point a second. KML can say a point in four bytes, so a file's size alone bounds too little. */
const MAX_POINTS = 2_000_000;

/** Builds a track from a file's points, and counts those that have no position. */
export class PointCollector extends TrackBuilder {
  emptyPoints = 0;

  /** False when this is no position. The point's other values must then be left out too. */
  add(lat: number, lon: number, elevM = NaN): boolean {
    if (isPosition(lat, lon)) {
      this.addAnywhere(lat, lon);
      if (elevM >= LOWEST_M && elevM <= HIGHEST_M) this.set('elevM', elevM);
      return true;
    }
    this.emptyPoints++;
    return false;
  }

  addAnywhere(lat: number, lon: number): void {
    if (this.length === MAX_POINTS) throw new FileError('too-large', { code: 'over-points' });
    this.addPosition(lat, lon);
  }

  setIfPlausible(column: TripColumn, value: number | undefined, index = this.length - 1): void {
    const range = PLAUSIBLE[column];
    if (value !== undefined && value >= range[0] && value <= range[1]) this.set(column, value, index);
  }
}
