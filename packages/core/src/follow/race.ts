import type { LatLon } from '../geo/distance.ts';
import { fractionalIndexOf, interpolate, positionAt } from '../track/survey.ts';
import type { Line } from './line.ts';

/** GPS cannot tell places this close apart, so a rider within it of the ghost is level with it. */
const LEVEL_M = 6;

/** The rider against the ghost of an earlier ride. Both run on moving time, so a stop costs neither of them. */
export class Race {
  aheadS = 0;

  private readonly line: Line;
  /** The ghost's moving time at each vertex. */
  private readonly pace: Float64Array;
  /** The ghost's clock minus the rider's. */
  private headStartS: number;
  private ghostS: number;
  private measuredAtM: number;

  /** The ghost sets off beside the rider, wherever that is. */
  constructor(line: Line, pace: Float64Array, alongM: number, movingS: number) {
    this.line = line;
    this.pace = pace;
    this.measuredAtM = alongM;
    this.ghostS = this.paceAt(alongM);
    this.headStartS = this.ghostS - movingS;
  }

  /** `alongM` is null while the rider's place is not known. */
  advance(alongM: number | null, movingS: number): void {
    this.ghostS = movingS + this.headStartS;
    if (alongM === null) return;
    if (this.measuredAtM < LEVEL_M && alongM < LEVEL_M) {
      // The ghost waits on the start line.
      const leadS = this.leadAt(alongM);
      this.headStartS += leadS;
      this.ghostS += leadS;
    } else if (Math.abs(alongM - this.measuredAtM) >= LEVEL_M) {
      // A stop only turns into a pause after some seconds. Measuring on the move keeps them out of the lead.
      this.measuredAtM = alongM;
      this.aheadS = this.leadAt(alongM);
    }
  }

  ghost(): LatLon {
    return positionAt(this.line, fractionalIndexOf(this.pace, this.ghostS));
  }

  private leadAt(alongM: number): number {
    const arrivalS = this.paceAt(alongM - LEVEL_M);
    const departureS = this.paceAt(alongM + LEVEL_M);
    return Math.min(departureS, Math.max(arrivalS, this.ghostS)) - this.ghostS;
  }

  private paceAt(alongM: number): number {
    return interpolate(this.pace, fractionalIndexOf(this.line.alongM, alongM));
  }
}
