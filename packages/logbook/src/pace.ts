export interface Job {
  readonly signal?: AbortSignal;
  /** The share that is done, or null while the whole is unknown. */
  readonly onProgress?: (fraction: number | null) => void;
}

export class CancelledError extends Error {
  override name = 'CancelledError';
}

const LONGEST_STRETCH_MS = 40;

/**
 * For long work on the screen's thread to await between its steps. Now and then it reports progress and lets the
 * screen draw and take taps, which awaiting a promise does not. It throws once the job is cancelled.
 */
export function pacer({ signal, onProgress }: Job = {}): (fraction?: number) => Promise<void> {
  let restedAtMs = performance.now();
  return async (fraction) => {
    if (performance.now() - restedAtMs >= LONGEST_STRETCH_MS) {
      onProgress?.(fraction ?? null);
      await new Promise((resolve) => setTimeout(resolve, 0));
      restedAtMs = performance.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}
