import type { LatLon } from '../geo/distance.ts';
import { clamp } from '../math/clamp.ts';
import { fractionalIndexOf, interpolate, positionAt } from '../track/interpolation.ts';
import type { Line } from './line.ts';

/** GPS cannot tell places this close apart, so a rider within it of the ghost is level with it. */
const LEVEL_M = 6;
/** The ghost stays beside the rider this far, so that waiting at the start costs nothing. */
const START_ZONE_M = 20;
/** Slowing down may yet turn out to be part of a pause, so lost time only shows once the rider is this far on. */
const LOSS_SHOWS_AFTER_M = 28;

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
  /** The leads measured nearby that no later one has equalled, the best first. */
  private leads: { alongM: number; aheadS: number }[] = [];

  /** The ghost sets off beside the rider, wherever that is. */
  constructor(line: Line, pace: Float64Array, start: Mark) {
    this.line = line;
    this.pace = pace;
    this.start = start;
    this.movingS = start.movingS;
    this.keepBeside(start);
  }

  /** `alongM` is null while the rider's place is not known. */
  advance(alongM: number | null, movingS: number): void {
    this.movingS = movingS;
    if (alongM === null) return;
    const now = { alongM, movingS };
    this.hasSetOff ||= alongM > this.start.alongM + START_ZONE_M;
    if (this.hasSetOff) this.measure(now);
    else this.keepBeside(now);
  }

  ghost(): LatLon {
    return positionAt(this.line, fractionalIndexOf(this.pace, this.movingS + this.headStartS));
  }

  private keepBeside({ alongM, movingS }: Mark): void {
    const atStartS = this.paceAt(this.start.alongM) - this.start.movingS;
    this.headStartS = atStartS + this.leadOver(movingS + atStartS, alongM);
  }

  private measure({ alongM, movingS }: Mark): void {
    const aheadS = this.leadOver(movingS + this.headStartS, alongM);
    const better = this.leads.filter(
      (lead) => lead.aheadS > aheadS && Math.abs(lead.alongM - alongM) < LOSS_SHOWS_AFTER_M,
    );
    this.leads = [...better, { alongM, aheadS }];
    this.aheadS = this.leads[0].aheadS;
  }

  private leadOver(ghostS: number, alongM: number): number {
    const arrivalS = this.paceAt(alongM - LEVEL_M);
    const departureS = this.paceAt(alongM + LEVEL_M);
    return clamp(ghostS, arrivalS, departureS) - ghostS;
  }

  private paceAt(alongM: number): number {
    return interpolate(this.pace, fractionalIndexOf(this.line.alongM, alongM));
  }
}
