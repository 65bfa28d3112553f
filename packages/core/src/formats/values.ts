/** NaN for anything but one number. A decimal comma, which some writers take from their locale, is accepted. */
export function parseNumber(text: string | undefined): number {
  if (text === undefined) return NaN;
  const value = +text;
  if (value) return value;
  return text.trim() === '' ? NaN : +text.replace(',', '.');
}

const LETTER_T = 84;
const LETTER_Z = 90;
const LOOSE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?Z?)?$/i;

/** An ISO 8601 time, or NaN. One without a zone is UTC, as GPX and TCX prescribe. The start of 1970 is an unset clock. */
export function parseTimeMs(text: string): number {
  if (text.charCodeAt(10) === LETTER_T && text.charCodeAt(text.length - 1) === LETTER_Z) {
    const timeMs = Date.parse(text);
    if (timeMs) return timeMs;
  }
  const parts = LOOSE_TIME.exec(text.trim());
  if (!parts) return NaN;
  const [, date, minute, second = ':00', fraction = '', zoneHours = '+00', zoneMinutes = '00'] = parts;
  return (
    Date.parse(
      `${date}T${minute}${second}.${fraction.padEnd(3, '0').slice(0, 3)}${zoneHours}:${zoneMinutes}`,
    ) || NaN
  );
}
