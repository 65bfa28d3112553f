import type { LatLon } from '../geo/distance.ts';
import { LEFT_SPOT_M } from '../pauses/thresholds.ts';
import { fractionalIndexOf, interpolate, positionAt } from '../track/survey.ts';
import type { Line } from './line.ts';

/** GPS cannot tell places this close apart, so a rider within it of the ghost is level with it. */
const LEVEL_M = 6;
/** The ghost stays beside the rider this far, so that waiting at the start costs nothing. */
const START_ZONE_M = 20;
const RIDING_MPS = 2;

interface Mark {
  readonly alongM: number;
  readonly movingS: number;
}

/** The rider against the ghost of an earlier ride. Both run on moving time, so a stop costs neither of them. */
export class Race {
  aheadS = 0;

  private readonly line: Line;
  /** The ghost's moving time at each vertex. */
  private readonly pace: Float64Array;
  private readonly start: Mark;
  private hasSetOff = false;
  /** The ghost's clock minus the rider's. */
  private headStartS = 0;
  private movingS: number;
  private recent: Mark;
  private measuredAtM: number;

  /** The ghost sets off beside the rider, wherever that is. */
  constructor(line: Line, pace: Float64Array, start: Mark) {
    this.line = line;
    this.pace = pace;
    this.start = this.recent = start;
    this.movingS = start.movingS;
    this.measuredAtM = start.alongM;
    this.keepBeside(start);
  }

  /** `alongM` is null while the rider's place is not known. */
  advance(alongM: number | null, movingS: number): void {
    this.movingS = movingS;
    if (alongM === null) return;
    const now = { alongM, movingS };
    this.hasSetOff ||= alongM > this.start.alongM + START_ZONE_M;
    if (!this.hasSetOff) {
      this.keepBeside(now);
    } else if (this.isUnderWay(now)) {
      this.measuredAtM = alongM;
      this.aheadS = this.leadOver(movingS + this.headStartS, alongM);
    }
  }

  ghost(): LatLon {
    return positionAt(this.line, fractionalIndexOf(this.pace, this.movingS + this.headStartS));
  }

  private keepBeside({ alongM, movingS }: Mark): void {
    const atStartS = this.paceAt(this.start.alongM) - this.start.movingS;
    this.headStartS = atStartS + this.leadOver(movingS + atStartS, alongM);
  }

  /** Dawdling may yet turn out to be a pause. Measuring only on the move keeps its seconds out of the lead. */
  private isUnderWay(now: Mark): boolean {
    const gainedM = now.alongM - this.recent.alongM;
    const tookS = now.movingS - this.recent.movingS;
    if (Math.abs(gainedM) < LEVEL_M) return false;
    this.recent = now;
    return (
      (tookS > 0 && gainedM >= RIDING_MPS * tookS) || Math.abs(now.alongM - this.measuredAtM) >= LEFT_SPOT_M
    );
  }

  private leadOver(ghostS: number, alongM: number): number {
    const arrivalS = this.paceAt(alongM - LEVEL_M);
    const departureS = this.paceAt(alongM + LEVEL_M);
    return Math.min(departureS, Math.max(arrivalS, ghostS)) - ghostS;
  }

  private paceAt(alongM: number): number {
    return interpolate(this.pace, fractionalIndexOf(this.line.alongM, alongM));
  }
}
