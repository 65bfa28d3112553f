import type { Digest } from '@bike/core/digest/digest';
import { Timeline } from '@bike/core/digest/playback';
import type { Moment } from '@bike/core/digest/playback';
import { createBroadcast } from '@bike/logbook/broadcast';

export interface PlayheadState {
  /** Null until the rider scrubs or plays. */
  readonly moment: Moment | null;
  readonly isPlaying: boolean;
  readonly rate: number;
}

/** The one position that the map, the charts and the clock share. It lives outside React, so that a step redraws only its subscribers. */
export interface Playhead {
  readonly fastestRate: number;
  readonly current: () => PlayheadState;
  readonly subscribe: (listener: () => void) => () => void;
  readonly scrubTo: (distanceM: number) => void;
  readonly play: () => void;
  readonly pause: () => void;
  readonly nextRate: () => void;
  /** Moves on by `realS` seconds of playback. */
  readonly tick: (realS: number) => void;
}

export function createPlayhead({ profile, stops }: Digest): Playhead {
  const timeline = new Timeline(profile, stops);
  const { rates, totalS } = timeline;
  const updates = createBroadcast();
  let state: PlayheadState = { moment: null, isPlaying: false, rate: rates[1] };

  function update(change: Partial<PlayheadState>): void {
    state = { ...state, ...change };
    updates.announce();
  }

  return {
    fastestRate: Math.max(...rates),
    current: () => state,
    subscribe: updates.subscribe,
    scrubTo: (distanceM) => update({ moment: timeline.atDistance(distanceM), isPlaying: false }),
    play() {
      const { moment } = state;
      update({ isPlaying: true, moment: moment && moment.elapsedS < totalS ? moment : timeline.atTime(0) });
    },
    pause: () => update({ isPlaying: false }),
    nextRate: () => update({ rate: rates[(rates.indexOf(state.rate) + 1) % rates.length] }),
    tick(realS) {
      if (!state.isPlaying || !state.moment) return;
      const moment = timeline.advance(state.moment, realS, state.rate);
      update({ moment, isPlaying: moment.elapsedS < totalS });
    },
  };
}
