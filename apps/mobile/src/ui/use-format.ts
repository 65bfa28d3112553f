import { createDateFormat, type DateFormat } from '@bike/core/units/date-format';
import { createNumberFormat, type NumberFormat } from '@bike/core/units/number-format';
import type { UnitSystem } from '@bike/core/units/units';
import { i18n } from '@bike/messages/i18n';
import { unitSymbols } from '@bike/messages/unit-symbols';
import { currentLocale } from '../state/language';
import { useSettings } from '../state/use-settings';

export type Format = NumberFormat & DateFormat;

// Shared by all components, so that the rows of a list do not each make their own Intl formatters.
const formats = new Map<UnitSystem, Format>();
i18n.on('change', () => formats.clear());

/** Numbers and dates in the rider's language and units. */
export function useFormat(): Format {
  return formatIn(useSettings().units);
}

export function formatIn(units: UnitSystem): Format {
  const format = formats.get(units) ?? {
    ...createNumberFormat(currentLocale(), units, unitSymbols(i18n)),
    ...createDateFormat(currentLocale()),
  };
  formats.set(units, format);
  return format;
}
