import type { Habit } from '@bike/core/segments/habit';
import { categoryOf } from '@bike/core/terrain/climbs';
import type { Climb } from '@bike/core/terrain/climbs';
import type { RankedEffort } from '@bike/logbook/segments/ride-efforts';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';

export function wordSlope(
  { lengthM, gradient }: { lengthM: number; gradient: number | null },
  format: Format,
): string {
  const length = format.distance(lengthM);
  return gradient === null
    ? length
    : i18n.t('{length} at {gradient}', { length, gradient: format.percent(gradient, 1) });
}

export function wordCategory(climb: Pick<Climb, 'lengthM' | 'gradient'>): string | null {
  const category = categoryOf(climb);
  if (category === 'HC') return i18n.t('Beyond category');
  return category && i18n.t('Category {category}', { category });
}

export function wordStanding({ rank, attempts, bestS }: RankedEffort, format: Format): string | null {
  if (rank === null) return null;
  if (attempts === 1) return i18n.t('First time');
  if (rank === 1) return i18n.t('Fastest of {attempts}', { attempts });
  return i18n.t('No. {rank} of {attempts}, best {best}', { rank, attempts, best: format.clock(bestS) });
}

export function wordTrend({ trendS }: Habit, format: Format): string | undefined {
  if (trendS === null) return undefined;
  if (trendS === 0) return i18n.t('Steady over the last five rides');
  const time = format.clock(Math.abs(trendS));
  return trendS < 0
    ? i18n.t('{time} faster over the last five rides', { time })
    : i18n.t('{time} slower over the last five rides', { time });
}
