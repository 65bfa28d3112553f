import { compareFixes } from './fix.ts';
import type { Fix } from './fix.ts';
import { Recorder } from './recorder.ts';
import type { Mark } from './recorder.ts';

/** All that a recorded ride is made from. Fixes may be in any order, and may repeat. */
export interface RideLog {
  readonly startedAtMs: number;
  readonly fixes: readonly Fix[];
  readonly marks: readonly Mark[];
}

/** A recorder that has been through the whole log. */
export function recorderOf({ startedAtMs, fixes, marks }: RideLog): Recorder {
  const recorder = new Recorder(startedAtMs);
  const waiting = [...marks].sort((a, b) => a.atMs - b.atMs);
  let next = 0;
  const markUntil = (timeMs: number): void => {
    while (next < waiting.length && waiting[next].atMs < timeMs) recorder.addMark(waiting[next++]);
  };
  for (const fix of [...fixes].sort(compareFixes)) {
    markUntil(fix.timeMs);
    recorder.addFix(fix);
  }
  markUntil(Infinity);
  return recorder;
}
