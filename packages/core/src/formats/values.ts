import { parseIsoTimeMs } from '../time/iso-time.ts';

/** NaN for anything but one number. A decimal comma, which some writers take from their locale, is accepted. */
export function parseNumber(text: string | undefined): number {
  if (text === undefined) return NaN;
  const value = +text;
  if (value) return value;
  return text.trim() === '' ? NaN : +text.replace(',', '.');
}

const LOOSE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?Z?)?$/i;

/** An ISO 8601 time, or NaN. One without a zone is UTC, as GPX and TCX prescribe. The start of 1970 is an unset clock. */
export function parseTimeMs(text: string): number {
  const timeMs = parseIsoTimeMs(text);
  if (timeMs) return timeMs;
  const parts = LOOSE_TIME.exec(text.trim());
  if (!parts) return NaN;
  const [, date, minute, second = ':00', fraction = '', zoneHours = '+00', zoneMinutes = '00'] = parts;
  return (
    parseIsoTimeMs(
      `${date}T${minute}${second}.${fraction.padEnd(3, '0').slice(0, 3)}${zoneHours}:${zoneMinutes}`,
    ) || NaN
  );
}
