import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { Playhead, PlayheadState } from './playhead';

/** After the app was in the background, playback carries on from where it was. */
const LONGEST_FRAME_S = 0.25;
/** About 30 steps a second, however fast the display is. */
const SHORTEST_STEP_MS = 30;

/** Renders again only when what `select` gives has changed. */
export function usePlayhead<Value>(playhead: Playhead, select: (state: PlayheadState) => Value): Value {
  return useSyncExternalStore(playhead.subscribe, () => select(playhead.current()));
}

/** Drives the playhead while it plays, and pauses it when the rider leaves the screen. */
export function usePlaybackClock(playhead: Playhead): void {
  const isPlaying = usePlayhead(playhead, (state) => state.isPlaying);
  useFocusEffect(useCallback(() => playhead.pause, [playhead]));
  useEffect(() => {
    if (!isPlaying) return;
    let lastMs: number | undefined;
    let frame = requestAnimationFrame(function step(nowMs) {
      frame = requestAnimationFrame(step);
      lastMs ??= nowMs;
      if (nowMs - lastMs < SHORTEST_STEP_MS) return;
      playhead.tick(Math.min((nowMs - lastMs) / 1000, LONGEST_FRAME_S));
      lastMs = nowMs;
    });
    return () => cancelAnimationFrame(frame);
  }, [playhead, isPlaying]);
}
