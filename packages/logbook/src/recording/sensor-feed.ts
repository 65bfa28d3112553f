import type { LoggedReadings } from '@bike/core/sensors/readings';
import type { Clock } from '../clock.ts';
import type { ArrivedSample } from './journal.ts';

/** While fixes come, a reading goes into the commit of the next one, and costs none of its own. */
const WAITS_FOR_FIX_MS = 1_500;
/** No tunnel takes longer, and a strap that is worn all evening must not fill the log. */
const LONGEST_SILENCE_MS = 30 * 60_000;

/** What the rider's sensors read, once a second, on its way to the log. */
export interface SensorFeed {
  /** For each packet. Gives a reading if one is due and no fix is coming to take it along. */
  hear(read: () => LoggedReadings, expectsFixes: boolean): ArrivedSample[];
  /** For each good fix. Gives the reading of its moment, if there is news. */
  take(): ArrivedSample[];
  stop(): void;
}

export function createSensorFeed(clock: Clock): SensorFeed {
  let unread: (() => LoggedReadings) | null = null;
  let readInS = NaN;
  let fixAtMs: number | null = null;

  function readNow(uptimeMs: number): ArrivedSample[] {
    if (!unread) return [];
    const { heartRateBpm, cadenceRpm, powerW, wheelSpeedMps } = unread();
    unread = null;
    if ((heartRateBpm ?? cadenceRpm ?? powerW ?? wheelSpeedMps) === null) return [];
    readInS = Math.floor(uptimeMs / 1000);
    const arrivedAtMs = clock.nowMs();
    return [{ kind: 'sensors', heartRateBpm, cadenceRpm, powerW, wheelSpeedMps, arrivedAtMs, uptimeMs }];
  }

  return {
    hear(read, expectsFixes) {
      unread = read;
      const uptimeMs = clock.uptimeMs();
      const silenceMs = uptimeMs - (fixAtMs ??= uptimeMs);
      const isOnItsOwn = !expectsFixes || (silenceMs > WAITS_FOR_FIX_MS && silenceMs <= LONGEST_SILENCE_MS);
      return isOnItsOwn && Math.floor(uptimeMs / 1000) !== readInS ? readNow(uptimeMs) : [];
    },
    take: () => readNow((fixAtMs = clock.uptimeMs())),
    stop() {
      [unread, fixAtMs] = [null, null];
    },
  };
}
