import type { TripOrder } from '@bike/logbook/library/list';

export const ORDER_LABELS: Readonly<Record<TripOrder, string>> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  distance: 'Longest distance',
  movingTime: 'Longest moving time',
  climb: 'Most climbing',
};
