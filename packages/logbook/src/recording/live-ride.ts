import type { Progress } from '@bike/core/recorder/recorder';
import type { StorageProblem } from '../cues/cue.ts';

/** The ride under way. Every change makes a new object. After Stop its figures stand still, and its track goes on. */
export interface LiveRide extends Omit<Progress, 'state' | 'stop' | 'autoPause' | 'lapLengthM'> {
  readonly state: Progress['state'] | 'stopping';
  readonly tripId: string;
  readonly followedTripId: string | null;
  /** By the device's clock as it is now, unlike the times of the track and of `lastFix`. */
  readonly startedAtMs: number;
  /** 0 unless the rider has ridden on. */
  readonly riddenSinceStopM: number;
  /** What the rider has typed for a name. */
  readonly draftName: string | null;
  /** After a relaunch the track and the pauses are only the last minutes', until the rest has been read. */
  readonly isTrackLoading: boolean;
  /** Where the elapsed time stands: set after Stop, and for a demo ride, which outruns the clock. */
  readonly elapsedUntilMs: number | null;
  /** When `lastFix` arrived, by the device's clock. Null until one has since the app was launched. */
  readonly heardAtMs: number | null;
  /** What a wheel sensor last said, and when by the device's clock. */
  readonly wheel: { readonly speedMps: number; readonly atMs: number } | null;
  /** The app has been relaunched, and the rider has yet to choose between Continue and Stop. */
  readonly isRecovered: boolean;
  readonly isDemo: boolean;
  readonly storageProblem: StorageProblem | null;
}

const SIGNAL_LOST_AFTER_MS = 10_000;
const WHEEL_LOST_AFTER_MS = 4_000;
/** The wheel takes over sooner than GPS counts as lost, or the speed would freeze at the mouth of a tunnel. */
const WHEEL_TAKES_OVER_MS = 3_000;

export type Signal = 'searching' | 'good' | 'lost';

export function signalOf({ heardAtMs }: Pick<LiveRide, 'heardAtMs'>, nowMs: number): Signal {
  if (heardAtMs === null) return 'searching';
  return Math.abs(nowMs - heardAtMs) < SIGNAL_LOST_AFTER_MS ? 'good' : 'lost';
}

/** The wheel's where GPS is silent. Null without either, never a stale number. */
export function shownSpeedMps(ride: LiveRide, nowMs: number): number | null {
  const { state, wheel, isIndoor, heardAtMs } = ride;
  if (state === 'paused') return null;
  const wheelMps = wheel && Math.abs(nowMs - wheel.atMs) < WHEEL_LOST_AFTER_MS ? wheel.speedMps : null;
  if (isIndoor || signalOf(ride, nowMs) !== 'good') return wheelMps;
  return wheelMps !== null && nowMs - (heardAtMs ?? 0) >= WHEEL_TAKES_OVER_MS
    ? wheelMps
    : (ride.speedMps ?? 0);
}

/** Never under the moving time, whatever the device's clock says. */
export function elapsedS({ startedAtMs, elapsedUntilMs, movingS }: LiveRide, nowMs: number): number {
  return Math.max(Math.floor(((elapsedUntilMs ?? nowMs) - startedAtMs) / 1000), movingS);
}
