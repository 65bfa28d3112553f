import type { Progress } from '@bike/core/recorder/recorder';
import type { StorageProblem } from './journal.ts';

/** The ride under way. Every change makes a new object. */
export interface LiveRide extends Omit<Progress, 'state'> {
  readonly state: Progress['state'] | 'stopping';
  readonly tripId: string;
  readonly followedTripId: string | null;
  readonly startedAtMs: number;
  /** Where the elapsed time stands: set after Stop, and for a demo ride, which outruns the clock. */
  readonly elapsedUntilMs: number | null;
  /** When `lastFix` arrived, by the device's clock. Null until one has since the app was launched. */
  readonly heardAtMs: number | null;
  /** The app has been relaunched, and the rider has yet to choose between Continue and Stop. */
  readonly isRecovered: boolean;
  readonly isDemo: boolean;
  readonly storageProblem: StorageProblem | null;
}

const SIGNAL_LOST_AFTER_MS = 10_000;

export type Signal = 'searching' | 'good' | 'lost';

export function signalOf({ heardAtMs }: LiveRide, nowMs: number): Signal {
  if (heardAtMs === null) return 'searching';
  return nowMs - heardAtMs < SIGNAL_LOST_AFTER_MS ? 'good' : 'lost';
}

/** Never under the moving time, whatever the device's clock says. */
export function elapsedS({ startedAtMs, elapsedUntilMs, movingS }: LiveRide, nowMs: number): number {
  return Math.max(Math.floor(((elapsedUntilMs ?? nowMs) - startedAtMs) / 1000), movingS);
}
