import { isUsable } from '@bike/core/recorder/fix';
import { signalOf } from '@bike/logbook/recording/live-ride';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import type { LocationAccess } from '@bike/logbook/recording/ports';
import { allowsRecording } from '@bike/logbook/recording/readiness';
import type { HeardPosition } from './use-position';

/** A state in a word and a colour. */
export interface Status {
  readonly word: string;
  readonly tone: 'info' | 'accent' | 'warning' | 'danger';
}

const SEARCHING: Status = { word: 'Waiting for GPS', tone: 'warning' };

export function idleStatus(
  access: LocationAccess | undefined,
  position: HeardPosition | null,
  nowMs: number,
): Status {
  if (access === 'no-gps') return { word: 'No GPS', tone: 'info' };
  if (!access || access === 'unasked') return { word: 'Ready', tone: 'info' };
  if (!allowsRecording(access)) return { word: 'No location', tone: 'info' };
  if (!position || signalOf(position, nowMs) !== 'good') return SEARCHING;
  return isUsable(position) ? { word: 'GPS ready', tone: 'info' } : { word: 'Weak GPS', tone: 'warning' };
}

export function rideStatus(ride: LiveRide, nowMs: number): Status {
  if (ride.state === 'stopping') {
    return ride.hasRiddenOff
      ? { word: 'Stopped, but you rode on', tone: 'danger' }
      : { word: 'Stopped', tone: 'info' };
  }
  if (ride.state === 'paused') return { word: 'Paused', tone: 'warning' };
  const signal = signalOf(ride, nowMs);
  if (signal === 'searching') return ride.isRecovered ? { word: 'Interrupted', tone: 'warning' } : SEARCHING;
  if (signal === 'lost') return { word: 'GPS lost', tone: 'danger' };
  return ride.state === 'auto-paused'
    ? { word: 'Auto-paused', tone: 'warning' }
    : { word: 'Recording', tone: 'accent' };
}
