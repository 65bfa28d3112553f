import { createDateFormat, type DateFormat } from '@bike/core/units/date-format';
import { createNumberFormat, type NumberFormat } from '@bike/core/units/number-format';
import { useLocales } from 'expo-localization';
import { useSettings } from '../state/use-settings';

export type Format = NumberFormat & DateFormat;

// Shared by all components, so that the rows of a list do not each make their own Intl formatters.
const formats = new Map<string, Format>();

/** Numbers and dates in the device's locale and the rider's units. */
export function useFormat(): Format {
  const [{ languageTag }] = useLocales();
  const { units } = useSettings();
  const key = `${languageTag} ${units}`;
  const format = formats.get(key) ?? {
    ...createNumberFormat(languageTag, units),
    ...createDateFormat(languageTag),
  };
  formats.set(key, format);
  return format;
}
