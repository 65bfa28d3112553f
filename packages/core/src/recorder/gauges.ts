import type { Sensed } from './fix.ts';
import type { FixEntry, PressureEntry, ReadingEntry, SensorsEntry } from './ride-log.ts';

/** A reading that is older than this says nothing of a fix. */
const FRESH_MS = { pressure: 5_000, sensors: 2_500 };
/** A reading this little after a fix is still of its moment. */
const SAME_MOMENT_MS = 500;
/** Half an hour of them, which is more than any tunnel takes. */
const KEPT_READINGS = 1_800;
const FIXES_FOR_DELAY = 60;
const LEAST_SILENCE_MS = 5_000;
/** From the top of the highest road to the shore of the Dead Sea, in any weather. */
const POSSIBLE_HPA = { min: 400, max: 1150 };

export function isPossiblePressure(hPa: number): boolean {
  return hPa >= POSSIBLE_HPA.min && hPa <= POSSIBLE_HPA.max;
}

/**
 * Finds what the barometer and the rider's sensors read at the moment of each fix. It sees the log in order of arrival,
 * and goes by the phone's uptime, less the time by which a fix came late.
 */
export class Gauges {
  private pressures: PressureEntry[] = [];
  private sensors: SensorsEntry[] = [];
  private lagsMs: number[] = [];
  private lastFixAtMs = Infinity;

  addReading(entry: ReadingEntry): void {
    if (entry.kind === 'sensors') keep(this.sensors, entry);
    else if (isPossiblePressure(entry.hPa)) keep(this.pressures, entry);
  }

  /** Uptimes start anew with the app. */
  forget(): void {
    this.pressures = [];
    this.sensors = [];
    this.lagsMs = [];
  }

  /** `atMs` is the fix's place on the time line. */
  sensedAt({ seq, uptimeMs }: FixEntry, atMs: number): Sensed | undefined {
    const { pressures, sensors, lagsMs, lastFixAtMs } = this;
    this.lastFixAtMs = atMs;
    if (pressures.length + sensors.length === 0) return undefined;
    if (uptimeMs === null) {
      // Played back, a reading belongs to the fix that follows it.
      const latest = pressures.at(-1);
      return latest?.seq === seq - 1 ? { pressureHPa: latest.hPa } : undefined;
    }
    if (lagsMs.push(uptimeMs - atMs) > FIXES_FOR_DELAY) lagsMs.shift();
    const lagMs = Math.min(...lagsMs);
    const reading = readingAt(sensors, atMs + lagMs, FRESH_MS.sensors);
    return {
      pressureHPa: readingAt(pressures, atMs + lagMs, FRESH_MS.pressure)?.hPa,
      heartRateBpm: reading?.heartRateBpm,
      cadenceRpm: reading?.cadenceRpm,
      powerW: reading?.powerW,
      inSilence:
        atMs - lastFixAtMs < LEAST_SILENCE_MS
          ? undefined
          : sensors
              .map((entry) => ({ ...entry, timeMs: (entry.uptimeMs ?? NaN) - lagMs }))
              .filter(
                ({ timeMs }) => timeMs > lastFixAtMs + SAME_MOMENT_MS && timeMs < atMs - SAME_MOMENT_MS,
              ),
    };
  }
}

function keep<Entry>(readings: Entry[], entry: Entry): void {
  if (readings.push(entry) > 2 * KEPT_READINGS) readings.splice(0, KEPT_READINGS);
}

function readingAt<Entry extends ReadingEntry>(
  readings: readonly Entry[],
  uptimeMs: number,
  freshMs: number,
): Entry | undefined {
  const reading = readings.findLast((each) => (each.uptimeMs ?? Infinity) <= uptimeMs + SAME_MOMENT_MS);
  return reading && uptimeMs - (reading.uptimeMs ?? 0) <= freshMs ? reading : undefined;
}
