// Stand-ins for where Hermes differs from Node, as its source behaves. Each lasts for one test.

/** `Date.parse` adds up whatever numbers it finds. */
export function parseDatesAsHermes(t) {
  t.mock.method(Date, 'parse', (text) => {
    const parts = /^(\d{4})-(\d\d)-(\d\d)T(\d\d):(\d\d):([\d.]+)(?:Z|([+-])(\d\d):(\d\d))$/.exec(text);
    if (!parts) return NaN;
    const [year, month, day, hour, minute, second] = parts.slice(1, 7).map(Number);
    const offsetMinutes = parts[7] ? Number(`${parts[7]}1`) * (parts[8] * 60 + Number(parts[9])) : 0;
    const dayMs = new Date(0).setUTCFullYear(year, month - 1, day);
    return dayMs + (hour * 60 + minute - offsetMinutes) * 60_000 + Math.round(second * 1000);
  });
}

/** NSCalendar does not know "gregory", so the locale's tag decides, which reaches NSLocale whole. */
export function formatDatesAsIphone(t) {
  const { DateTimeFormat } = Intl;
  t.mock.method(Intl, 'DateTimeFormat', function (locale, { calendar, ...options } = {}) {
    return new DateTimeFormat(locale, calendar === 'gregory' ? options : { ...options, calendar });
  });
}
