import { UNITS, type Unit, type UnitSystem, type Units } from './units.ts';

/** Shown for a value that is not known. */
export const DASH = '–';

type Measure = number | null | undefined;

/** Takes SI values. One plain space parts each number from its unit; an unknown value is a dash. */
export interface NumberFormat {
  readonly units: Units;
  /** "1,234.5" */
  number(value: Measure, decimals?: number): string;
  /** "42.2 km", and whole units from 1,000 on, unless `decimals` says otherwise. */
  distance(metres: Measure, decimals?: number): string;
  /** "80 m" or "260 ft" when near, else as `distance`. */
  shortDistance(metres: Measure): string;
  /** "24.3 km/h" */
  speed(mps: Measure, decimals?: number): string;
  /** "1,204 m" */
  elevation(metres: Measure): string;
  /** "45 s", "12 min", "1 h 24 min" */
  duration(seconds: Measure): string;
  /** "4:05", "1:24:05" */
  clock(seconds: Measure): string;
  /** 0.052 with one decimal is "5.2%". */
  percent(fraction: Measure, decimals?: number): string;
  /** "1.2 MB" */
  bytes(count: number): string;
  /** "1 trip", "5,000 trips" */
  count(count: number, singular: string, plural?: string): string;
}

const BYTE_SYMBOLS = ['B', 'KB', 'MB', 'GB', 'TB'];
const ROUNDS_TO_1000 = { whole: 999.5, withOneDecimal: 999.95 };

const isKnown = (value: Measure): value is number => Number.isFinite(value);
const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function createNumberFormat(locale: string, system: UnitSystem): NumberFormat {
  const units = UNITS[system];
  // Making an Intl formatter costs far more than using one.
  const byDecimals: Intl.NumberFormat[] = [];

  function number(value: Measure, decimals = 0): string {
    if (!isKnown(value)) return DASH;
    byDecimals[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** decimals;
    return byDecimals[decimals].format(roundsToZero ? 0 : value);
  }

  function withUnit(si: Measure, unit: Unit, decimals: number): string {
    return isKnown(si) ? `${number(si / unit.inSi, decimals)} ${unit.symbol}` : DASH;
  }

  function distance(metres: Measure, decimals?: number): string {
    const isLong = (metres ?? 0) / units.distance.inSi >= ROUNDS_TO_1000.withOneDecimal;
    return withUnit(metres, units.distance, decimals ?? (isLong ? 0 : 1));
  }

  return {
    units,
    number,
    distance,
    shortDistance: (metres) =>
      Math.abs(metres ?? 0) / units.elevation.inSi < ROUNDS_TO_1000.whole
        ? withUnit(metres, units.elevation, 0)
        : distance(metres),
    speed: (mps, decimals = 1) => withUnit(mps, units.speed, decimals),
    elevation: (metres) => withUnit(metres, units.elevation, 0),
    duration(seconds) {
      if (!isKnown(seconds)) return DASH;
      if (seconds < 59.5) return `${number(seconds)} s`;
      const minutes = Math.max(1, Math.round(seconds / 60));
      if (minutes < 60) return `${number(minutes)} min`;
      if (minutes >= 100 * 60 || minutes % 60 === 0) return `${number(minutes / 60)} h`;
      return `${number(Math.floor(minutes / 60))} h ${number(minutes % 60)} min`;
    },
    clock(seconds) {
      if (!isKnown(seconds)) return DASH;
      const whole = Math.floor(Math.abs(seconds));
      const sign = seconds <= -1 ? '-' : '';
      const hours = Math.floor(whole / 3600);
      const minutes = Math.floor(whole / 60) % 60;
      return `${sign}${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
    },
    percent: (fraction, decimals = 0) => (isKnown(fraction) ? `${number(fraction * 100, decimals)}%` : DASH),
    bytes(count) {
      const power = Math.min(BYTE_SYMBOLS.length - 1, Math.floor(Math.log2(Math.max(1, count)) / 10));
      const value = count / 1024 ** power;
      return `${number(value, value < 10 && !Number.isInteger(value) ? 1 : 0)} ${BYTE_SYMBOLS[power]}`;
    },
    count: (count, singular, plural = `${singular}s`) =>
      `${number(count)} ${count === 1 ? singular : plural}`,
  };
}
