import type { LatLon } from '../geo/distance.ts';
import { clamp } from '../math/clamp.ts';
import { fractionalIndexOf, interpolate, positionAt } from '../track/interpolation.ts';
import { edgeAt } from './line.ts';
import type { Line } from './line.ts';

/** GPS cannot tell places this close apart, so a rider within it of the ghost is level with it. */
const LEVEL_M = 6;
/** The ghost stays beside the rider this far, so that waiting at the start costs nothing. */
const START_ZONE_M = 20;
/** Slowing down may yet turn out to be part of a pause, so lost time only shows once the rider is this far on. */
const LOSS_SHOWS_AFTER_M = 28;

interface Lead {
  readonly alongM: number;
  readonly aheadS: number;
}

interface Mark {
  readonly alongM: number;
  readonly movingS: number;
}

/**
 * The rider against the ghost of an earlier ride. Both run on moving time, so a stop costs neither of them. Only what
 * both rode is compared: over any other stretch the lead is carried unchanged.
 */
export class Race {
  aheadS = 0;
  /** Whether the rider has been timed all the way since the start. */
  isUnbroken = true;

  private readonly line: Line;
  /** The ghost's moving time at each vertex. */
  private readonly pace: Float64Array;
  private readonly gaps: Uint8Array;
  private readonly start: Mark;
  private hasSetOff = false;
  /** The ghost's clock minus the rider's. */
  private headStartS = 0;
  private movingS: number;
  private isSuspended = false;
  /** The lead before the rider turned back, if they did. */
  private furthest: Lead;
  /** The leads measured nearby that no later one has equalled, the best first. */
  private leads: Lead[] = [];

  /** The ghost sets off beside the rider, wherever that is. */
  constructor(line: Line, pace: Float64Array, gaps: Uint8Array, start: Mark) {
    this.gaps = gaps;
    this.furthest = { alongM: start.alongM, aheadS: 0 };
    this.line = line;
    this.pace = pace;
    this.start = start;
    this.movingS = start.movingS;
    this.keepBeside(start);
  }

  /** `alongM` is null while the rider is not on the ghost's road. */
  advance(alongM: number | null, movingS: number): void {
    this.movingS = movingS;
    if (alongM === null) return this.suspend();
    const now = { alongM, movingS };
    if (this.isSuspended || this.crossesGap(alongM)) this.resumeAt(now);
    this.hasSetOff ||= alongM > this.start.alongM + START_ZONE_M;
    if (this.hasSetOff) this.measure(now);
    else this.keepBeside(now);
  }

  /** The way to the rider's next place was not timed. */
  skip(): void {
    this.isUnbroken = false;
    this.suspend();
  }

  ghost(): LatLon {
    return positionAt(this.line, fractionalIndexOf(this.pace, this.movingS + this.headStartS));
  }

  private suspend(): void {
    this.isSuspended = true;
    this.aheadS = this.furthest.aheadS;
  }

  private crossesGap(alongM: number): boolean {
    const { line, furthest } = this;
    for (let edge = edgeAt(line, furthest.alongM); line.alongM[edge] < alongM; edge++)
      if (this.gaps[edge]) return true;
    return false;
  }

  private resumeAt({ alongM, movingS }: Mark): void {
    const { aheadS } = this.furthest;
    this.headStartS = this.paceAt(alongM - Math.sign(aheadS) * LEVEL_M) - aheadS - movingS;
    this.furthest = { alongM, aheadS };
    this.leads = [];
    this.hasSetOff = true;
    this.isSuspended = this.isUnbroken = false;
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
    if (alongM >= this.furthest.alongM) this.furthest = { alongM, aheadS: this.aheadS };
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
