import type { Clock } from '../clock.ts';
import type { ArrivedSample } from './journal.ts';
import type { Barometer } from './ports.ts';

const READ_EVERY_MS = 900;
const SILENT_AFTER_MS = 4_000;
/** Fixes come no later than this as a rule, and hours indoors must not fill the log with readings. */
const KEPT_READINGS = 120;

/** The barometer's readings, which wait for the next good fix and are logged with it. Nothing here fails. */
export interface PressureFeed {
  /** Subscribes, also anew where the readings have stopped, as they do on Android when the screen locks. */
  keepAlive(): void;
  take(): ArrivedSample[];
  stop(): void;
}

export function createPressureFeed(barometer: Barometer | undefined, clock: Clock): PressureFeed {
  let readings: ArrivedSample[] = [];
  let unsubscribe: (() => void) | undefined;
  let subscribedAtMs = -Infinity;
  let readAtMs = -Infinity;

  function note(hPa: number): void {
    const uptimeMs = clock.uptimeMs();
    if (uptimeMs - readAtMs < READ_EVERY_MS) return;
    readAtMs = uptimeMs;
    if (readings.push({ kind: 'pressure', hPa, arrivedAtMs: clock.nowMs(), uptimeMs }) > KEPT_READINGS)
      readings.shift();
  }

  function resubscribe(watch: Barometer['watch'] | undefined): void {
    try {
      unsubscribe?.();
      unsubscribe = undefined;
      unsubscribe = watch?.(note);
    } catch {
      // The heights then come from the receiver.
    }
  }

  return {
    keepAlive() {
      if (clock.uptimeMs() - Math.max(readAtMs, subscribedAtMs) < SILENT_AFTER_MS) return;
      subscribedAtMs = clock.uptimeMs();
      resubscribe(barometer?.watch);
    },
    take: () => readings.splice(0),
    stop() {
      resubscribe(undefined);
      [readings, subscribedAtMs, readAtMs] = [[], -Infinity, -Infinity];
    },
  };
}
