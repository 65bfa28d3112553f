import { isUsable } from '@bike/core/recorder/fix';
import { signalOf } from './live-ride.ts';
import type { LiveRide } from './live-ride.ts';
import type { LocationAccess } from './ports.ts';
import { allowsRecording } from './readiness.ts';
import type { HeardPosition } from './readiness.ts';

/** The one thing that Record says about itself. */
export type RecordStatus =
  | 'no-gps'
  | 'ready'
  | 'no-location'
  | 'searching'
  | 'gps-ready'
  | 'weak-gps'
  | 'recording'
  | 'auto-paused'
  | 'paused'
  | 'gps-lost'
  | 'no-sensors'
  | 'interrupted'
  | 'stopped'
  | 'stopped-but-rode-on';

export function idleStatus(
  access: LocationAccess | undefined,
  position: HeardPosition | null,
  nowMs: number,
): RecordStatus {
  if (access === 'no-gps') return 'no-gps';
  if (!access || access === 'unasked') return 'ready';
  if (!allowsRecording(access)) return 'no-location';
  if (!position || signalOf(position, nowMs) !== 'good') return 'searching';
  return isUsable(position) ? 'gps-ready' : 'weak-gps';
}

export function rideStatus(ride: LiveRide, nowMs: number): RecordStatus {
  if (ride.state === 'stopping') return ride.riddenSinceStopM > 0 ? 'stopped-but-rode-on' : 'stopped';
  if (ride.state === 'paused') return 'paused';
  const signal = signalOf(ride, nowMs);
  if (ride.isIndoor && signal !== 'good') return ride.isRecovered ? 'interrupted' : 'no-sensors';
  if (signal === 'searching') return ride.isRecovered ? 'interrupted' : 'searching';
  return signal === 'lost' ? 'gps-lost' : ride.state;
}
