import { UNITS, type Unit, type UnitSystem, type Units } from './units.ts';

/** Shown for a value that is not known. */
export const DASH = '–';

type Measure = number | null | undefined;

/** A figure for those who set its numbers and units in different type. "1 h 24 min" has two parts. */
export type Parts = readonly { readonly number: string; readonly unit?: string }[];

export const textOf = (parts: Parts): string =>
  parts.map(({ number, unit }) => (unit ? `${number} ${unit}` : number)).join(' ');

/** Takes SI values. An unknown value is a dash. */
interface Measures<Written> {
  /** "1,234.5" */
  number(value: Measure, decimals?: number): Written;
  /** "42.2 km", and whole units from 1,000 on, unless `decimals` says otherwise. */
  distance(metres: Measure, decimals?: number): Written;
  /** "80 m" or "260 ft" when near, else as `distance`. */
  shortDistance(metres: Measure): Written;
  /** "24.3 km/h" */
  speed(mps: Measure, decimals?: number): Written;
  /** "1,204 m" */
  elevation(metres: Measure): Written;
  /** "45 s", "12 min", "1 h 24 min" */
  duration(seconds: Measure): Written;
  /** "4:05", "1:24:05" */
  clock(seconds: Measure): Written;
  /** 0.052 with one decimal is "5.2%". */
  percent(fraction: Measure, decimals?: number): Written;
  /** "1.2 MB" */
  bytes(count: number): Written;
}

export interface NumberFormat extends Measures<string> {
  readonly units: Units;
  readonly parts: Measures<Parts>;
}

/** How a language writes a symbol, where not as English does. */
export type UnitSymbols = Readonly<Partial<Record<string, string>>>;

const UNKNOWN: Parts = [{ number: DASH }];
const BYTE_SYMBOLS = ['B', 'KB', 'MB', 'GB', 'TB'];
const ROUNDS_TO_1000 = { whole: 999.5, withOneDecimal: 999.95 };

const isKnown = (value: Measure): value is number => Number.isFinite(value);
const twoDigits = (value: number): string => String(value).padStart(2, '0');

function measuresInParts(locale: string, units: Units, symbols: UnitSymbols): Measures<Parts> {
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

  const part = (value: number, unit: string, decimals = 0): Parts => [
    { number: number(value, decimals), unit: symbols[unit] ?? unit },
  ];

  function withUnit(si: Measure, unit: Unit, decimals: number): Parts {
    return isKnown(si) ? part(si / unit.inSi, unit.symbol, decimals) : UNKNOWN;
  }

  function distance(metres: Measure, decimals?: number): Parts {
    const isLong = (metres ?? 0) / units.distance.inSi >= ROUNDS_TO_1000.withOneDecimal;
    return withUnit(metres, units.distance, decimals ?? (isLong ? 0 : 1));
  }

  return {
    number: (value, decimals) => [{ number: number(value, decimals) }],
    distance,
    shortDistance: (metres) =>
      Math.abs(metres ?? 0) / units.elevation.inSi < ROUNDS_TO_1000.whole
        ? withUnit(metres, units.elevation, 0)
        : distance(metres),
    speed: (mps, decimals = 1) => withUnit(mps, units.speed, decimals),
    elevation: (metres) => withUnit(metres, units.elevation, 0),
    duration(seconds) {
      if (!isKnown(seconds)) return UNKNOWN;
      if (seconds < 59.5) return part(seconds, 's');
      const minutes = Math.max(1, Math.round(seconds / 60));
      if (minutes < 60) return part(minutes, 'min');
      if (minutes >= 100 * 60 || minutes % 60 === 0) return part(minutes / 60, 'h');
      return [...part(Math.floor(minutes / 60), 'h'), ...part(minutes % 60, 'min')];
    },
    clock(seconds) {
      if (!isKnown(seconds)) return UNKNOWN;
      const whole = Math.floor(Math.abs(seconds));
      const sign = seconds <= -1 ? '-' : '';
      const hours = Math.floor(whole / 3600);
      const minutes = Math.floor(whole / 60) % 60;
      const head = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
      return [{ number: `${sign}${head}:${twoDigits(whole % 60)}` }];
    },
    percent: (fraction, decimals = 0) =>
      isKnown(fraction) ? [{ number: `${number(fraction * 100, decimals)}%` }] : UNKNOWN,
    bytes(count) {
      const power = Math.min(BYTE_SYMBOLS.length - 1, Math.floor(Math.log2(Math.max(1, count)) / 10));
      const value = count / 1024 ** power;
      return part(value, BYTE_SYMBOLS[power], value < 10 && !Number.isInteger(value) ? 1 : 0);
    },
  };
}

export function createNumberFormat(
  locale: string,
  system: UnitSystem,
  symbols: UnitSymbols = {},
): NumberFormat {
  const units = UNITS[system];
  const { speed } = units;
  const parts = measuresInParts(locale, units, symbols);
  const inText =
    <Args extends unknown[]>(write: (...args: Args) => Parts) =>
    (...args: Args): string =>
      textOf(write(...args));
  return {
    units: { ...units, speed: { ...speed, symbol: symbols[speed.symbol] ?? speed.symbol } },
    parts,
    number: inText(parts.number),
    distance: inText(parts.distance),
    shortDistance: inText(parts.shortDistance),
    speed: inText(parts.speed),
    elevation: inText(parts.elevation),
    duration: inText(parts.duration),
    clock: inText(parts.clock),
    percent: inText(parts.percent),
    bytes: inText(parts.bytes),
  };
}
