import { heightNoiseM } from '../estimate/height-noise.ts';
import { TopSpeedMeter } from '../figures/top-speed.ts';
import { metresBetween } from '../geo/positions.ts';
import { fractionalIndexOf } from '../track/interpolation.ts';
import type { Track } from '../track/track.ts';
import { NormalizedPower } from '../training/normalized-power.ts';
import { LONGEST_STEP_MS } from '../training/seconds.ts';
import { HeightMeter } from './height-meter.ts';

/** A few frames' work for an interpreter. */
const POINTS_AT_ONCE = 3_000;
const NOISE_POINTS = { every: 128, over: 256 };

/** The figures of a ride under way that its recorder does not keep. */
export type Metered = Readonly<
  Record<
    | 'maxSpeedMps'
    | 'gainM'
    | 'lossM'
    | 'gradient'
    | 'avgHeartRateBpm'
    | 'avgCadenceRpm'
    | 'avgPowerW'
    | 'normalizedPowerW'
    | 'workKj'
    | 'lapHeartRateBpm'
    | 'lapPowerW',
    number | null
  >
>;

class Mean {
  sum = 0;
  private seconds = 0;

  get value(): number | null {
    return this.seconds > 0 ? this.sum / this.seconds : null;
  }

  /** NaN is unknown. */
  add(value: number, seconds: number): void {
    if (value !== value) return;
    this.sum += value * seconds;
    this.seconds += seconds;
  }
}

/** Null where heights are missing, which show no noise and are not clean for that. */
function noiseBefore({ elevM }: Track, timeMs: Float64Array, end: number): number | null {
  const start = Math.max(end - NOISE_POINTS.over, 0);
  const heightsM = elevM?.subarray(start, end);
  if (!heightsM || heightsM.includes(NaN)) return null;
  return heightNoiseM(heightsM, { timeMs: timeMs.subarray(start, end), length: end - start });
}

/** Reads each point of a growing track once, so that a second costs the same however long the ride is. */
export class RideMeter {
  private readonly top = new TopSpeedMeter();
  private readonly heights = new HeightMeter();
  private readonly normalized = new NormalizedPower();
  private readonly whole = { heartRate: new Mean(), cadence: new Mean(), power: new Mean() };
  private lap = { fromMs: -Infinity, heartRate: new Mean(), power: new Mean() };
  private seenUntilMs = -Infinity;
  private distanceM = 0;
  private unspentPowerS = 0;

  /** Null while it is still catching up with a long ride. */
  read(track: Track, lapFromMs = -Infinity): Metered | null {
    if (lapFromMs !== this.lap.fromMs)
      this.lap = { fromMs: lapFromMs, heartRate: new Mean(), power: new Mean() };
    const { timeMs, length } = track;
    if (timeMs && length > 1) {
      // By time rather than by index, since a backdated pause takes the last points back.
      const start = Math.floor(fractionalIndexOf(timeMs, this.seenUntilMs)) + 1;
      const end = Math.min(start + POINTS_AT_ONCE, length);
      const breaks = new Set(track.segmentStarts.filter((first) => first >= start));
      for (let i = start; i < end; i++) {
        if (i % NOISE_POINTS.every === 0) this.heights.receiverNoiseM = noiseBefore(track, timeMs, i);
        if (breaks.has(i)) this.heights.breakOff();
        else this.take(track, i, timeMs[i], timeMs[i] - timeMs[i - 1]);
        this.seenUntilMs = timeMs[i];
      }
      if (end < length) return null;
    }
    const { heights, whole, lap } = this;
    return {
      maxSpeedMps: this.top.topSpeedMps,
      ...{ gainM: heights.gainM, lossM: heights.lossM, gradient: heights.gradient },
      avgHeartRateBpm: whole.heartRate.value,
      avgCadenceRpm: whole.cadence.value,
      avgPowerW: whole.power.value,
      normalizedPowerW: this.normalized.watts,
      workKj: whole.power.value === null ? null : whole.power.sum / 1000,
      lapHeartRateBpm: lap.heartRate.value,
      lapPowerW: lap.power.value,
    };
  }

  private take(track: Track, i: number, atMs: number, stepMs: number): void {
    if (stepMs <= 0) return;
    const stepM = metresBetween(track, i - 1, i);
    this.distanceM += stepM;
    this.top.add(track.speedMps?.[i] || (stepM * 1000) / stepMs);
    // A longer step was a pause.
    const stepS = stepMs <= LONGEST_STEP_MS ? stepMs / 1000 : 1;
    this.heights.add(this.distanceM, stepS, track.elevM?.[i] ?? NaN, track.pressureHPa?.[i] ?? NaN);

    const [heartRateBpm, powerW] = [track.heartRateBpm?.[i] || NaN, track.powerW?.[i] ?? NaN];
    this.whole.cadence.add(track.cadenceRpm?.[i] || NaN, stepS);
    for (const means of atMs > this.lap.fromMs ? [this.whole, this.lap] : [this.whole]) {
      means.heartRate.add(heartRateBpm, stepS);
      means.power.add(powerW, stepS);
    }
    if (powerW !== powerW) return;
    for (this.unspentPowerS += stepS; this.unspentPowerS >= 0.5; this.unspentPowerS--)
      this.normalized.add(powerW);
  }
}
