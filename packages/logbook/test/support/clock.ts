export const TEST_NOW_MS = Date.UTC(2026, 5, 17, 12);

/** A clock that moves only when told to. */
export function testClock(startMs = TEST_NOW_MS, timeZone = 'Europe/Berlin') {
  let nowMs = startMs;
  let uptimeMs = 0;
  const timers = new Set();
  return {
    nowMs: () => nowMs,
    uptimeMs: () => uptimeMs,
    /** As when someone sets the clock: no time passes. */
    step: (ms) => void (nowMs += ms),
    timeZone: () => timeZone,
    after(delayMs, action) {
      const timer = { atMs: nowMs + delayMs, action };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Moves time on, or back, and fires the timers that fall due. */
    advance(ms) {
      nowMs += ms;
      uptimeMs += Math.max(ms, 0);
      for (const timer of [...timers].sort((a, b) => a.atMs - b.atMs)) {
        if (timer.atMs <= nowMs && timers.delete(timer)) timer.action();
      }
    },
  };
}
