import type { Clock } from '../clock.ts';
import { throwIfCancelled } from '../pace.ts';
import type { Job } from '../pace.ts';

const STALL_MS = 30_000;

/** Aborts one request when a step goes too long without progress, or when its job is cancelled. */
export interface Watchdog {
  readonly signal: AbortSignal;
  /** Only waiting for the network is timed, so a slow disk between two steps is no stall. */
  watch<Result>(step: () => Promise<Result>): Promise<Result>;
  /** The step under way has moved, and gets its full time again. */
  noteProgress(): void;
  abort(): void;
}

export function createWatchdog(clock: Clock, job: Job): Watchdog {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stopTimer: (() => void) | null = null;

  return {
    signal: controller.signal,
    abort,
    noteProgress() {
      if (!stopTimer) return;
      stopTimer();
      stopTimer = clock.after(STALL_MS, abort);
    },
    async watch(step) {
      throwIfCancelled(job);
      job.signal?.addEventListener('abort', abort);
      stopTimer = clock.after(STALL_MS, abort);
      try {
        return await step();
      } catch (error) {
        throwIfCancelled(job);
        throw error;
      } finally {
        stopTimer?.();
        stopTimer = null;
        job.signal?.removeEventListener('abort', abort);
      }
    },
  };
}
