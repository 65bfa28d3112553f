import type { Pace } from '../pace.ts';
import type { IndexRange } from './track.ts';

/** A long computation that yields wherever the screen may have a turn. */
export type Steps<Result> = Generator<void, Result, void>;

/** A few milliseconds of work for an interpreter. */
export const POINTS_PER_STEP = 4096;

export function finish<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function finishPaced<Result>(steps: Steps<Result>, pace?: Pace): Promise<Result> {
  for (;;) {
    const step = steps.next();
    await pace?.();
    if (step.done) return step.value;
  }
}

/** Calls `work` for one short part of `range` after another. Its loop stays outside the generator, where it is quicker. */
export function* inSteps(
  { start, end }: IndexRange,
  work: (start: number, end: number) => void,
): Steps<void> {
  for (let from = start; from < end; from += POINTS_PER_STEP) {
    work(from, Math.min(from + POINTS_PER_STEP, end));
    yield;
  }
}
