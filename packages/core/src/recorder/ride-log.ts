import type { LoggedReadings } from '../sensors/readings.ts';
import type { Fix } from './fix.ts';

/** `carry-on` takes a Stop back. `relaunch` says that the app was not running before it. */
export type Press =
  | 'start'
  | 'pause'
  | 'resume'
  | 'stop'
  | 'carry-on'
  | 'auto-pause-on'
  | 'auto-pause-off'
  | 'lap'
  | 'indoors'
  | 'relaunch';

export interface SensorsSample extends LoggedReadings {
  readonly kind: 'sensors';
}

export type Sample =
  | ({ readonly kind: 'fix' } & Fix)
  | SensorsSample
  | { readonly kind: 'pressure'; readonly hPa: number }
  /** From here on a lap ends by itself at this length. Null is never. */
  | { readonly kind: 'lap-length'; readonly lengthM: number | null }
  | { readonly kind: Press };

/** When a sample reached the log. The samples of one delivery share their times. */
export interface Arrival {
  /** Rises with each sample. */
  readonly seq: number;
  /** By the phone's clock. Null for fixes that are played back faster than they were ridden. */
  readonly arrivedAtMs: number | null;
  /** Since the app's launch. Nobody can set this clock, but it may stand still while the phone sleeps. */
  readonly uptimeMs: number | null;
}

/** A recorded ride is made from these alone, in order of arrival. Fixes may be late, repeated or wrongly stamped. */
export type LogEntry = Sample & Arrival;

export type FixEntry = Extract<LogEntry, { kind: 'fix' }>;
export type PressureEntry = Extract<LogEntry, { kind: 'pressure' }>;
export type SensorsEntry = Extract<LogEntry, { kind: 'sensors' }>;
/** These have no place on the time line: they belong to the fixes of their moment. */
export type ReadingEntry = PressureEntry | SensorsEntry;

export function isReading(entry: LogEntry): entry is ReadingEntry {
  return entry.kind === 'pressure' || entry.kind === 'sensors';
}
