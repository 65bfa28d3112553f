import { createDateFormat, type DateFormat } from '@bike/core/units/date-format';
import { createNumberFormat, type NumberFormat } from '@bike/core/units/number-format';
import type { UnitSystem } from '@bike/core/units/units';
import { deviceLocale } from '../platform/region';
import { useSettings } from '../state/use-settings';

export type Format = NumberFormat & DateFormat;

// Shared by all components, so that the rows of a list do not each make their own Intl formatters.
const formats = new Map<UnitSystem, Format>();

/** Numbers and dates in the device's locale and the rider's units. */
export function useFormat(): Format {
  return formatIn(useSettings().units);
}

export function formatIn(units: UnitSystem): Format {
  const format = formats.get(units) ?? {
    ...createNumberFormat(deviceLocale(), units),
    ...createDateFormat(deviceLocale()),
  };
  formats.set(units, format);
  return format;
}
