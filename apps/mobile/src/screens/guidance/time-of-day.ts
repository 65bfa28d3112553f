import type { Parts } from '@bike/core/units/number-format';
import type { Format } from '../../ui/use-format';

/** With "PM" as its unit. */
export function timeOfDay(atMs: number | null, format: Format): Parts | null {
  if (atMs === null) return null;
  const [number, unit] = format.time(atMs).split(/(?<=\d)\s/);
  return [{ number, unit }];
}
