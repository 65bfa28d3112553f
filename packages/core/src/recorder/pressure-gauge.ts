import type { FixEntry, PressureEntry } from './ride-log.ts';

/** A reading that is further than this from a fix says nothing of it. */
const FRESH_MS = 5_000;
const KEPT_READINGS = 600;
const FIXES_FOR_DELAY = 60;
/** From the top of the highest road to the shore of the Dead Sea, in any weather. */
const POSSIBLE_HPA = { min: 400, max: 1150 };

export function isPossiblePressure(hPa: number): boolean {
  return hPa >= POSSIBLE_HPA.min && hPa <= POSSIBLE_HPA.max;
}

/**
 * Finds the pressure at the moment of each fix. It sees the log in order of arrival, and goes by the phone's uptime,
 * less the time by which a fix came late.
 */
export class PressureGauge {
  private readings: PressureEntry[] = [];
  private lagsMs: number[] = [];

  addReading(entry: PressureEntry): void {
    if (!isPossiblePressure(entry.hPa)) return;
    if (this.readings.push(entry) > 2 * KEPT_READINGS) this.readings.splice(0, KEPT_READINGS);
  }

  /** Uptimes start anew with the app. */
  forget(): void {
    this.readings = [];
    this.lagsMs = [];
  }

  /** `atMs` is the fix's place on the time line. */
  pressureAt({ seq, uptimeMs }: FixEntry, atMs: number): number | null {
    const { readings, lagsMs } = this;
    if (readings.length === 0) return null;
    // Played back, a reading belongs to the fix that follows it.
    if (uptimeMs === null) return readings.at(-1)?.seq === seq - 1 ? readings[readings.length - 1].hPa : null;
    if (lagsMs.push(uptimeMs - atMs) > FIXES_FOR_DELAY) lagsMs.shift();
    const takenAtMs = atMs + Math.min(...lagsMs);
    const reading = readings.findLast((each) => (each.uptimeMs ?? Infinity) <= takenAtMs + 500);
    return reading && takenAtMs - (reading.uptimeMs ?? 0) <= FRESH_MS ? reading.hPa : null;
  }
}
