import { addDays } from '../calendar/days.ts';
import type { Day, DayRange } from '../calendar/days.ts';
import { clamp } from '../math/clamp.ts';

export interface Thresholds {
  readonly thresholdPowerW: number | null;
  readonly maxHeartRateBpm: number | null;
  readonly restingHeartRateBpm: number;
  /** Picks Banister's weights for load from heart rate. */
  readonly isWoman: boolean;
}

export interface Exertion {
  readonly normalizedPowerW: number | null;
  readonly powerS: number;
  readonly avgHeartRateBpm: number | null;
  readonly heartRateS: number;
}

export interface Load {
  readonly value: number;
  readonly source: 'power' | 'heartRate';
}

/** From power where the meter lasted at least half as long as the strap: an hour at the threshold is 100. */
export function loadOf(ride: Exertion, thresholds: Thresholds): Load | null {
  const fromPower = powerLoad(ride, thresholds);
  const fromHeart = heartLoad(ride, thresholds);
  return fromHeart && ride.powerS < ride.heartRateS / 2 ? fromHeart : (fromPower ?? fromHeart);
}

function powerLoad({ normalizedPowerW, powerS }: Exertion, { thresholdPowerW }: Thresholds): Load | null {
  if (!normalizedPowerW || !thresholdPowerW) return null;
  return { source: 'power', value: (powerS / 3600) * (normalizedPowerW / thresholdPowerW) ** 2 * 100 };
}

/** Banister's training impulse. */
function heartLoad({ avgHeartRateBpm, heartRateS }: Exertion, thresholds: Thresholds): Load | null {
  const { maxHeartRateBpm, restingHeartRateBpm, isWoman } = thresholds;
  if (!avgHeartRateBpm || !maxHeartRateBpm || maxHeartRateBpm <= restingHeartRateBpm) return null;
  const share = clamp(
    (avgHeartRateBpm - restingHeartRateBpm) / (maxHeartRateBpm - restingHeartRateBpm),
    0,
    1,
  );
  const [scale, growth] = isWoman ? [0.86, 1.67] : [0.64, 1.92];
  return { source: 'heartRate', value: (heartRateS / 60) * share * scale * Math.exp(growth * share) };
}

const FITNESS_DAYS = 42;
const FATIGUE_DAYS = 7;
/** A load this long ago has under 1% of its weight left. */
export const WARM_UP_DAYS = 5 * FITNESS_DAYS;

export interface FitnessDay {
  readonly day: Day;
  readonly fitness: number;
  readonly fatigue: number;
}

/** `loads` must reach back `WARM_UP_DAYS` before the range. */
export function fitnessOver({ from, to }: DayRange, loads: ReadonlyMap<Day, number>): FitnessDay[] {
  const days: FitnessDay[] = [];
  let [fitness, fatigue] = [0, 0];
  for (let day = addDays(from, -WARM_UP_DAYS); day <= to; day = addDays(day, 1)) {
    const load = loads.get(day) ?? 0;
    fitness += (load - fitness) / FITNESS_DAYS;
    fatigue += (load - fatigue) / FATIGUE_DAYS;
    if (day >= from) days.push({ day, fitness, fatigue });
  }
  return days;
}
