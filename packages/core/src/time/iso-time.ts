const DATE = /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/;
const TIME = /(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?|24:00:00(?:\.0+)?/;
const ZONE = /Z|[+-](?:[01]\d|2[0-3]):[0-5]\d/;
const ISO_TIME = new RegExp(`^${DATE.source}T(?:${TIME.source})(?:${ZONE.source})$`);

/**
 * A time such as "2026-06-13T10:15:00.5+02:00", or NaN. Alone, `Date.parse` rolls 30 February over into March, and
 * on Hermes also month 13, hour 25 and a camera's unset zeros.
 */
export function parseIsoTimeMs(text: string): number {
  // eslint-disable-next-line no-restricted-properties
  return ISO_TIME.test(text) && monthHasDay(text) ? Date.parse(text) : NaN;
}

function monthHasDay(text: string): boolean {
  const day = +text.slice(8, 10);
  return day <= 28 || day <= new Date(Date.UTC(+text.slice(0, 4), +text.slice(5, 7), 0)).getUTCDate();
}
