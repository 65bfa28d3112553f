import type { SensorsSample } from '@bike/core/recorder/ride-log';
import type { LoggedReadings } from '@bike/core/sensors/readings';
import type { Clock } from '../clock.ts';
import type { ArrivedSample } from './journal.ts';

/** While fixes come, a reading goes into the commit of the next one, and costs none of its own. */
const WAITS_FOR_FIX_MS = 2_000;
/** No tunnel takes longer, and a strap that is worn all evening must not fill the log. */
const LONGEST_SILENCE_MS = 30 * 60_000;

/** What the rider's sensors read, once a second, on its way to the log. */
export interface SensorFeed {
  /** True if a reading waits, and no fix is coming to take it along. */
  note(readings: LoggedReadings): boolean;
  /** Says that a fix has come, so that the next is due. */
  expectFixes(): void;
  take(): ArrivedSample[];
  stop(): void;
}

export function createSensorFeed(clock: Clock): SensorFeed {
  let waiting: (ArrivedSample & SensorsSample)[] = [];
  let notedInS = NaN;
  let fixAtMs: number | null = null;
  return {
    note({ heartRateBpm, cadenceRpm, powerW, wheelSpeedMps }) {
      const uptimeMs = clock.uptimeMs();
      const silenceMs = uptimeMs - (fixAtMs ??= uptimeMs);
      const isEmpty = (heartRateBpm ?? cadenceRpm ?? powerW ?? wheelSpeedMps) === null;
      if (isEmpty || silenceMs > LONGEST_SILENCE_MS) return false;
      const second = Math.floor(uptimeMs / 1000);
      // A later packet of the same second replaces the reading, unless that is logged already.
      if (second === notedInS && !waiting.pop()) return false;
      notedInS = second;
      const arrivedAtMs = clock.nowMs();
      waiting.push({
        kind: 'sensors',
        heartRateBpm,
        cadenceRpm,
        powerW,
        wheelSpeedMps,
        arrivedAtMs,
        uptimeMs,
      });
      return silenceMs > WAITS_FOR_FIX_MS;
    },
    expectFixes: () => void (fixAtMs = clock.uptimeMs()),
    take: () => waiting.splice(0),
    stop() {
      [waiting, fixAtMs] = [[], null];
    },
  };
}
