import type { TripOrder } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';

export const orderLabels = (): Readonly<Record<TripOrder, string>> => ({
  newest: i18n.t('Newest first'),
  oldest: i18n.t('Oldest first'),
  distance: i18n.t('Longest distance'),
  movingTime: i18n.t('Longest moving time'),
  climb: i18n.t('Most climbing'),
});
