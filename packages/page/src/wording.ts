import { utcMsOf } from '@bike/core/calendar/days';
import { createDateFormat } from '@bike/core/units/date-format';
import { createNumberFormat, textOf } from '@bike/core/units/number-format';
import type { NumberFormat, Parts } from '@bike/core/units/number-format';
import type { I18n } from '@bike/messages/i18n';
import { unitSymbols } from '@bike/messages/unit-symbols';
import type { PageHead, PageRide } from '@bike/protocol/links';

export interface Figure {
  readonly label: string;
  readonly parts: Parts;
}

/** The words and numbers of a page, in its sharer's language, region and units. */
export interface Wording {
  readonly i18n: I18n;
  readonly format: NumberFormat;
  dates(rides: readonly PageRide[]): string;
  figures(rides: readonly PageRide[]): Figure[];
  /** One line, for a stage and for the preview card. */
  summary(rides: readonly PageRide[]): string;
}

export function wordingOf({ locale, units }: PageHead, i18n: I18n): Wording {
  const format = createNumberFormat(locale, units, unitSymbols(i18n));
  const dateFormat = createDateFormat(locale);

  function figures(rides: readonly PageRide[]): Figure[] {
    const sumOf = (name: keyof PageRide['totals'], some = rides): number =>
      some.reduce((sum, { totals }) => sum + (totals[name] ?? 0), 0);
    const timed = rides.filter(({ totals }) => totals.movingS);
    const { parts } = format;
    return [
      { label: i18n.t('Distance'), parts: parts.distance(sumOf('distanceM')) },
      timed.length > 0 && { label: i18n.t('Moving time'), parts: parts.duration(sumOf('movingS')) },
      rides.some(({ totals }) => totals.elevGainM !== null) && {
        label: i18n.t('Elevation gain'),
        parts: parts.elevation(sumOf('elevGainM')),
      },
      timed.length > 0 && {
        label: i18n.t('Average speed'),
        parts: parts.speed(sumOf('distanceM', timed) / sumOf('movingS')),
      },
    ].filter((figure) => figure !== false);
  }

  function dates(rides: readonly PageRide[]): string {
    const daysMs = [...new Set(rides.flatMap(({ date }) => date ?? []))].sort().map(utcMsOf);
    if (daysMs.length < 2) return daysMs.map((ms) => dateFormat.longDate(ms, 'UTC')).join('');
    return [daysMs[0], daysMs[daysMs.length - 1]].map((ms) => dateFormat.date(ms, 'UTC')).join(' – ');
  }

  return {
    ...{ i18n, format, figures, dates },
    summary: (rides) =>
      figures(rides)
        .slice(0, 3)
        .map(({ parts }) => textOf(parts))
        .join(' · '),
  };
}
