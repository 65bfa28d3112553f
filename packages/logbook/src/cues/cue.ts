import type { Totals } from '@bike/core/recorder/recorder';
import type { TurnCue } from '@bike/routing/cues/turn-cue';

export type StorageProblem = 'disk-full' | 'failing';

export interface DuePart {
  readonly name: string;
  readonly bike: string;
}

/** Something that a ride tells its rider. A cue holds values and no words: each presenter finds its own. */
export type Cue =
  | { readonly kind: 'started' | 'resumed' | 'stopped' | 'saved' }
  | { readonly kind: 'paused'; readonly isAuto: boolean }
  | { readonly kind: 'riding-while-paused' | 'riding-while-stopped' | 'recording-died' }
  | { readonly kind: 'storage-problem'; readonly problem: StorageProblem }
  | { readonly kind: 'part-worn' | 'service-date'; readonly parts: readonly DuePart[] }
  | { readonly kind: 'off-route' | 'back-on-route' }
  | ({ readonly kind: 'lap'; readonly number: number } & Totals)
  /** The radar has found one behind. */
  | { readonly kind: 'vehicle'; readonly distanceM: number }
  | { readonly kind: 'turn'; readonly turn: TurnCue; readonly inM: number };

const TOPICS = {
  started: 'state',
  paused: 'state',
  resumed: 'state',
  stopped: 'state',
  saved: 'state',
  'riding-while-paused': 'riding-on',
  'riding-while-stopped': 'riding-on',
  'recording-died': 'watchdog',
  'storage-problem': 'storage',
  'part-worn': 'part-worn',
  'service-date': 'service-date',
  'off-route': 'route',
  'back-on-route': 'route',
  lap: 'lap',
  vehicle: 'radar',
  turn: 'turn',
} as const satisfies Record<Cue['kind'], string>;

/** A cue replaces an earlier one of its topic. */
export type CueTopic = (typeof TOPICS)[Cue['kind']];

export function topicOf(cue: Cue): CueTopic {
  return TOPICS[cue.kind];
}
