import { i18n } from '@bike/messages/i18n';
import type { Format } from '../ui/use-format';

export type ChartSeries = 'elevM' | 'speedMps' | 'heartRateBpm' | 'cadenceRpm' | 'powerW';

interface SeriesLook {
  readonly title: () => string;
  readonly color: { readonly light: string; readonly dark: string };
  /** The axis spans at least this much, so that noise on a flat ride does not look like hills. */
  readonly leastSpan: number;
  readonly startsAtZero: boolean;
  /** The size of the rider's unit, in the series' own. */
  readonly unitSize: (format: Format) => number;
  readonly write: (value: number | null, format: Format) => string;
}

const counted = (symbol: () => string): Pick<SeriesLook, 'unitSize' | 'write'> => ({
  unitSize: () => 1,
  write: (value, format) => (value === null ? format.number(null) : `${format.number(value)} ${symbol()}`),
});

export const SERIES: Readonly<Record<ChartSeries, SeriesLook>> = {
  elevM: {
    title: () => i18n.t('Elevation'),
    color: { light: '#1A9E47', dark: '#34D15F' },
    leastSpan: 40,
    startsAtZero: false,
    unitSize: (format) => format.units.elevation.inSi,
    write: (value, format) => format.elevation(value),
  },
  speedMps: {
    title: () => i18n.t('Speed'),
    color: { light: '#1673E6', dark: '#58A6FF' },
    leastSpan: 3,
    startsAtZero: true,
    unitSize: (format) => format.units.speed.inSi,
    write: (value, format) => format.speed(value),
  },
  heartRateBpm: {
    title: () => i18n.t('Heart rate'),
    color: { light: '#DD3344', dark: '#FF6B76' },
    leastSpan: 30,
    startsAtZero: false,
    ...counted(() => i18n.t('bpm')),
  },
  cadenceRpm: {
    title: () => i18n.t('Cadence'),
    color: { light: '#8A4BD6', dark: '#BB8CFF' },
    leastSpan: 30,
    startsAtZero: true,
    ...counted(() => i18n.t('rpm')),
  },
  powerW: {
    title: () => i18n.t('Power'),
    color: { light: '#C97A00', dark: '#FFB63D' },
    leastSpan: 50,
    startsAtZero: true,
    ...counted(() => i18n.t('W')),
  },
};
