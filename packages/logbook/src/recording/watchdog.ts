import { isUsable } from '@bike/core/recorder/fix';
import type { Context } from '../context.ts';
import type { LiveRide } from './live-ride.ts';
import type { Position } from './ports.ts';

const AHEAD_S = 180;
const PUSH_EVERY_MS = 30_000;
/** A roof makes a fix poor, but only approximate location or a mast alone makes it this poor. */
const APPROXIMATE_M = 500;

/** A cue that the system holds, and presents if the app dies or no more fixes come. */
export interface Watchdog {
  pushBack(): Promise<void>;
  stop(): Promise<void>;
}

/** Fixes that are all dropped record no more than none, though a pause indoors is no cause for alarm. */
export function showsLife(fixes: readonly Position[], { state, isIndoor }: LiveRide): boolean {
  if (state === 'stopping') return false;
  if (isIndoor) return true;
  return fixes.some((fix) => (state === 'recording' ? isUsable(fix) : (fix.accuracyM ?? 0) < APPROXIMATE_M));
}

export function createWatchdog({ cues, clock }: Context): Watchdog {
  let pushedAtMs = -Infinity;
  return {
    async pushBack() {
      if (Math.abs(clock.nowMs() - pushedAtMs) < PUSH_EVERY_MS) return;
      pushedAtMs = clock.nowMs();
      await cues.schedule({ kind: 'recording-died' }, AHEAD_S);
    },
    async stop() {
      pushedAtMs = -Infinity;
      await cues.withdraw('watchdog');
    },
  };
}
