// Without a screen, expo-task-manager destroys JavaScript if no task is pending two seconds after the last one ended,
// and the next fix boots the app anew. So each task stays pending until the next batch arrives.

/** The library keeps timers running for ten minutes from when tasks began to be pending, so they must end at times. */
const LONGEST_HOLD_MS = 5 * 60_000;

let hold: { readonly sinceMs: number; readonly end: () => void } | undefined;

export async function holdHost(): Promise<void> {
  const nowMs = performance.now();
  const sinceMs = hold?.sinceMs ?? nowMs;
  releaseHost();
  // The next fix, a second later, takes hold again in time.
  if (nowMs - sinceMs >= LONGEST_HOLD_MS) return;
  await new Promise<void>((end) => (hold = { sinceMs, end }));
}

export function releaseHost(): void {
  hold?.end();
  hold = undefined;
}
