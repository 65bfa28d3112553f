import type { TripOrder } from '@bike/logbook/trips/list';

export const ORDER_LABELS: Readonly<Record<TripOrder, string>> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  distance: 'Longest distance',
  movingTime: 'Longest moving time',
  climb: 'Most climbing',
};
