export interface Clock {
  nowMs(): number;
  /** Cannot be set, but starts anew with the app and may stand still while the device sleeps. */
  uptimeMs(): number;
  /** The device's IANA time zone. */
  timeZone(): string;
  /** Gives a function that cancels the timer. */
  after(delayMs: number, action: () => void): () => void;
}

export const systemClock: Clock = {
  nowMs: () => Date.now(),
  uptimeMs: () => Math.round(performance.now()),
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  after(delayMs, action) {
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
};

/** The time of a change. It always follows the one before, so a wrong clock cannot make an edit look old. */
export function stampAfter(clock: Clock, previousMs: number): number {
  return Math.max(clock.nowMs(), previousMs + 1);
}
