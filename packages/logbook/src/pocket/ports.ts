import type { Totals } from '@bike/core/recorder/recorder';
import type { UnitSystem } from '@bike/core/units/units';
import type { Cue } from '../cues/cue.ts';
import type { NextTurn } from '../guidance/turn-caller.ts';
import type { LiveRide } from '../recording/live-ride.ts';

/** The ride so far, as the voice says it every so often. */
export interface SpokenFigures extends Totals {
  readonly kind: 'figures';
  /** Of the ghost. Negative when behind. */
  readonly aheadS: number | null;
}

export type Announcement = Cue | SpokenFigures;

export interface Speaker {
  /** Resolves once it is said, passed over, or cut short by `signal`. */
  say(announcement: Announcement, units: UnitSystem, signal: AbortSignal): Promise<void>;
}

export interface RideCard extends Totals {
  readonly state: Exclude<LiveRide['state'], 'stopping'>;
  readonly next: NextTurn | null;
  readonly units: UnitSystem;
}

export interface LockScreen {
  /** Replaces the card that is showing. */
  show(card: RideCard): Promise<void>;
  hide(): Promise<void>;
  onPress(listener: (button: 'pause' | 'resume') => void): void;
}

/** Each adapter is loaded when a ride first needs it. */
export interface PocketPorts {
  readonly loadSpeaker?: () => Promise<Speaker>;
  readonly loadLockScreen?: () => Promise<LockScreen>;
}
