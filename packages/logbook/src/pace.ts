export interface Progress {
  /** Bytes, files, trips, or a share of 1: whatever the work counts. */
  readonly done: number;
  /** Null while the whole is unknown. */
  readonly total: number | null;
}

/** How all long work reports progress and is cancelled. Once `signal` aborts, the work throws a `CancelledError`. */
export interface Job {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: Progress) => void;
}

export class CancelledError extends Error {
  override name = 'CancelledError';
}

export function throwIfCancelled({ signal }: Job): void {
  if (signal?.aborted) throw new CancelledError();
}

export function fractionOf({ done, total }: Progress): number | null {
  return total ? done / total : null;
}

const LONGEST_STRETCH_MS = 40;

/**
 * For long work on the screen's thread to await between its steps. Now and then it reports progress and lets the
 * screen draw and take taps, which awaiting a promise does not. It throws once the job is cancelled.
 */
export function pacer(job: Job = {}): (fraction?: number) => Promise<void> {
  let restedAtMs = performance.now();
  return async (fraction) => {
    if (performance.now() - restedAtMs >= LONGEST_STRETCH_MS) {
      job.onProgress?.({ done: fraction ?? 0, total: fraction === undefined ? null : 1 });
      await new Promise((resolve) => setTimeout(resolve, 0));
      restedAtMs = performance.now();
    }
    throwIfCancelled(job);
  };
}
