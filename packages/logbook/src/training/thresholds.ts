import { isDay } from '@bike/core/calendar/days';
import type { Day } from '@bike/core/calendar/days';
import type { Thresholds } from '@bike/core/training/load';
import { z } from 'zod';
import type { Settings } from '../settings/settings.ts';
import { openShelf } from '../settings/shelves.ts';
import type { Shelf } from '../settings/shelves.ts';

export const THRESHOLD_LIMITS = {
  thresholdPowerW: { min: 30, max: 700 },
  maxHeartRateBpm: { min: 110, max: 240 },
  restingHeartRateBpm: { min: 25, max: 105 },
} as const;

const within = ({ min, max }: { min: number; max: number }): z.ZodNumber => z.int().min(min).max(max);

/** Its id is the day from which it holds. */
export type DatedThresholds = Thresholds & { readonly id: Day };

const schema = z.object({
  id: z.string().refine(isDay),
  thresholdPowerW: within(THRESHOLD_LIMITS.thresholdPowerW).nullable(),
  maxHeartRateBpm: within(THRESHOLD_LIMITS.maxHeartRateBpm).nullable(),
  restingHeartRateBpm: within(THRESHOLD_LIMITS.restingHeartRateBpm),
  isWoman: z.boolean(),
});

const UNSET: Thresholds = {
  thresholdPowerW: null,
  maxHeartRateBpm: null,
  restingHeartRateBpm: 60,
  isWoman: false,
};

export interface ThresholdHistory extends Shelf<DatedThresholds> {
  /** Those in force. A value also holds for the rides before the first day that has one. */
  on(day: Day): Thresholds;
}

export function openThresholds(settings: Settings): ThresholdHistory {
  const shelf = openShelf<DatedThresholds>(settings, 'thresholds', schema);
  return {
    ...shelf,
    on(day) {
      const all = shelf.list();
      const nearestFirst = [
        ...all.filter(({ id }) => id <= day).reverse(),
        ...all.filter(({ id }) => id > day),
      ];
      const withPower = nearestFirst.find(({ thresholdPowerW }) => thresholdPowerW !== null) ?? UNSET;
      const withHeart = nearestFirst.find(({ maxHeartRateBpm }) => maxHeartRateBpm !== null) ?? UNSET;
      const { maxHeartRateBpm, restingHeartRateBpm, isWoman } = withHeart;
      return { thresholdPowerW: withPower.thresholdPowerW, maxHeartRateBpm, restingHeartRateBpm, isWoman };
    },
  };
}
