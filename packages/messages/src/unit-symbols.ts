import type { UnitSymbols } from '@bike/core/units/number-format';
import type { I18n } from './i18n.ts';

/** Those that some language writes in its own way, such as the Dutch "km/u" and the French "Mo". */
export function unitSymbols(i18n: I18n): UnitSymbols {
  return {
    'km/h': i18n.t('km/h'),
    h: i18n.t('h'),
    min: i18n.t('min'),
    s: i18n.t('s'),
    B: i18n.t({ id: 'B (bytes)', message: 'B' }),
    KB: i18n.t('KB'),
    MB: i18n.t('MB'),
    GB: i18n.t('GB'),
    TB: i18n.t('TB'),
  };
}
