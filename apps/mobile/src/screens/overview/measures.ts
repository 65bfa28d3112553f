import type { Measure } from '@bike/core/records/summary';
import type { Unit } from '@bike/core/units/units';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';

interface MeasureLook {
  readonly label: string;
  /** For an axis or a field. */
  readonly unit: Unit;
  readonly show: (value: number | null) => string;
}

export function lookOfMeasure(measure: Measure, format: Format): MeasureLook {
  switch (measure) {
    case 'distanceM':
      return { label: i18n.t('Distance'), unit: format.units.distance, show: format.distance };
    case 'movingS':
      return { label: i18n.t('Time'), unit: { symbol: i18n.t('h'), inSi: 3600 }, show: format.duration };
    case 'elevGainM':
      return { label: i18n.t('Climb'), unit: format.units.elevation, show: format.elevation };
    case 'trips':
      return {
        label: i18n.t('Trips'),
        unit: { symbol: '', inSi: 1 },
        show: (count) =>
          i18n.t('{count, plural, one {# trip} other {# trips}}', { count: Math.ceil(count ?? 0) }),
      };
  }
}

export function measureOptions(
  measures: readonly Measure[],
  format: Format,
): { value: Measure; label: string }[] {
  return measures.map((value) => ({ value, label: lookOfMeasure(value, format).label }));
}
