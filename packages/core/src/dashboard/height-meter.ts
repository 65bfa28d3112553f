import { pressureHeightM } from '../estimate/barometer.ts';
import { ClimbMeter } from '../figures/climb.ts';

/** How slowly the level follows each source. A receiver's height wanders by metres, and the air's by decimetres. */
const CALM_S = { air: 4, receiver: 20 };
const CALM_FOR_NOISE = { sPerM: 10, mostS: 45 };
/** Over a shorter stretch noise swamps a gradient. */
const GRADIENT_OVER_M = { air: 50, receiver: 120 };

type Source = keyof typeof CALM_S;

/** Climb and gradient while riding. It cannot look ahead as Save does, so it lags and the saved figure may differ. */
export class HeightMeter {
  /** Null is unknown. Calming cuts the top off every hill, so heights get only as much as their noise calls for. */
  receiverNoiseM: number | null = null;
  private readonly climb = new ClimbMeter();
  private source: Source | null = null;
  private levelM = NaN;
  private trail: { readonly atM: number; readonly levelM: number }[] = [];
  private hasHeard = false;

  get gainM(): number | null {
    return this.hasHeard ? this.climb.gainM : null;
  }

  get lossM(): number | null {
    return this.hasHeard ? this.climb.lossM : null;
  }

  /** Rise over run of the last stretch. */
  get gradient(): number | null {
    const [from, to] = [this.trail[0], this.trail[this.trail.length - 1]];
    if (!this.source || to.atM - from.atM < GRADIENT_OVER_M[this.source]) return null;
    return (to.levelM - from.levelM) / (to.atM - from.atM);
  }

  /** NaN is unknown. */
  add(atM: number, stepS: number, elevM: number, pressureHPa: number): void {
    const source = pressureHPa > 0 ? 'air' : Number.isFinite(elevM) ? 'receiver' : null;
    // The two sources lie tens of metres apart.
    if (source !== this.source) this.breakOff();
    if (!source) return;
    const heightM = source === 'air' ? pressureHeightM(pressureHPa) : elevM;
    const noiseM = source === 'receiver' ? this.receiverNoiseM : null;
    const calmS =
      noiseM === null ? CALM_S[source] : Math.min(noiseM * CALM_FOR_NOISE.sPerM, CALM_FOR_NOISE.mostS);
    const share = 1 - Math.exp(-stepS / calmS);
    this.levelM = this.source ? this.levelM + share * (heightM - this.levelM) : heightM;
    this.source = source;
    this.hasHeard = true;
    this.climb.add(this.levelM);
    if (atM !== this.trail.at(-1)?.atM) this.trail.push({ atM, levelM: this.levelM });
    while (atM - this.trail[1]?.atM >= GRADIENT_OVER_M[source]) this.trail.shift();
  }

  /** What lies between the last point and the next was not ridden. */
  breakOff(): void {
    this.climb.endSegment();
    this.source = null;
    this.trail = [];
  }
}
