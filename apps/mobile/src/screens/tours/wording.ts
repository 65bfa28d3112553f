import { rangeLabel } from '@bike/core/calendar/range-label';
import type { Tour } from '@bike/logbook/tours/tour';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';

/** "8 Jun – 14 Jun 2026 · 6 stages" */
export function aboutTour({ days, rides, routes }: Tour, format: Format): string {
  const count = (days ? rides : routes).length;
  if (count === 0) return i18n.t('No stages yet');
  const stages = i18n.t('{count, plural, one {# stage} other {# stages}}', { count });
  return `${days ? rangeLabel(days, format) : i18n.t('Planned')} · ${stages}`;
}
