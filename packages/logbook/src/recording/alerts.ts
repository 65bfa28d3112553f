import { isUsable } from '@bike/core/recorder/fix';
import type { Clock } from '../clock.ts';
import type { StorageProblem } from './journal.ts';
import type { LiveRide } from './live-ride.ts';
import type { Haptic, Notice, Position, RecordingPorts } from './ports.ts';

const WATCHDOG_AHEAD_S = 180;
const WATCHDOG_PUSH_EVERY_MS = 30_000;
/** A roof makes a fix poor, but only approximate location or a mast alone makes it this poor. */
const APPROXIMATE_M = 500;

const WATCHDOG: Notice = {
  id: 'recording-watchdog',
  title: 'Recording may have stopped',
  body: 'No good position has arrived for a few minutes. Open the app to check. The ride so far is safe.',
};

export const RIDING_WHILE_PAUSED: Notice = {
  id: 'riding-while-paused',
  title: 'You are riding, but still paused',
  body: 'Nothing is recorded until you press Resume.',
};

export const RIDING_WHILE_STOPPED: Notice = {
  id: 'riding-while-stopped',
  title: 'You are riding, but pressed Stop',
  body: 'Press Resume to go on. What you have ridden since Stop is kept.',
};

const STORAGE_ID = 'recording-storage';

export const STORAGE_NOTICES: Record<StorageProblem, Notice> = {
  'disk-full': {
    id: STORAGE_ID,
    title: 'Storage is full',
    body: 'What was recorded is safe. Free some space and leave this app open, and the rest is saved too.',
  },
  failing: {
    id: STORAGE_ID,
    title: 'The ride cannot be written',
    body: 'What was recorded is safe. Leave this app open: it holds the rest and keeps trying.',
  },
};

export interface Alerts {
  /** Tells the rider of a change of state, by touch and, where it needs their hand, by a notification. */
  onChange(before: LiveRide | null, after: LiveRide | null): Promise<void>;
  /** Pushes back a notification that the system holds, and shows if the app dies. */
  feedWatchdog(): Promise<void>;
  stopWatchdog(): Promise<void>;
}

/** Fixes that are all dropped record no more than none, though a pause indoors is no cause for alarm. */
export function showsLife(fixes: readonly Position[], state: LiveRide['state']): boolean {
  if (state === 'stopping') return false;
  return fixes.some((fix) => (state === 'recording' ? isUsable(fix) : (fix.accuracyM ?? 0) < APPROXIMATE_M));
}

/** Nothing here fails: a refused notification must not stop a recording. */
export function createAlerts({ notifier, haptics }: RecordingPorts, clock: Clock): Alerts {
  const ignore = (): void => undefined;
  let fedAtMs = -Infinity;

  async function warn(before: Notice | null, after: Notice | null): Promise<void> {
    if (after && after !== before) {
      haptics.play('warning');
      await notifier.show(after).catch(ignore);
    } else if (before && !after) {
      await notifier.cancel(before.id).catch(ignore);
    }
  }

  return {
    async onChange(before, after) {
      const haptic = after && hapticFor(before?.state, after.state);
      if (haptic) haptics.play(haptic);
      await warn(pausedNotice(before), pausedNotice(after));
      await warn(stoppedNotice(before), stoppedNotice(after));
      await warn(storageNotice(before), storageNotice(after));
    },
    async feedWatchdog() {
      if (Math.abs(clock.nowMs() - fedAtMs) < WATCHDOG_PUSH_EVERY_MS) return;
      fedAtMs = clock.nowMs();
      await notifier.schedule(WATCHDOG, WATCHDOG_AHEAD_S).catch(ignore);
    },
    async stopWatchdog() {
      fedAtMs = -Infinity;
      await notifier.cancel(WATCHDOG.id).catch(ignore);
    },
  };
}

function hapticFor(before: LiveRide['state'] | undefined, after: LiveRide['state']): Haptic | null {
  if (before === after) return null;
  if (after === 'recording') return before ? 'resume' : 'start';
  return after === 'stopping' ? 'stop' : 'pause';
}

function pausedNotice(ride: LiveRide | null): Notice | null {
  return ride?.state === 'paused' && ride.hasRiddenOff ? RIDING_WHILE_PAUSED : null;
}

function stoppedNotice(ride: LiveRide | null): Notice | null {
  return ride?.state === 'stopping' && ride.hasRiddenOff ? RIDING_WHILE_STOPPED : null;
}

function storageNotice(ride: LiveRide | null): Notice | null {
  return ride?.storageProblem ? STORAGE_NOTICES[ride.storageProblem] : null;
}
