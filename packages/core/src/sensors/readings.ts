export const SENSOR_KINDS = ['heartRate', 'cadence', 'power', 'speed', 'radar'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

/** Something that a rear radar sees coming. */
export interface Vehicle {
  readonly id: number;
  readonly distanceM: number;
}

/** What the sensors say at one moment. Null is a sensor that is lost, or was never there. */
export interface Readings {
  readonly heartRateBpm: number | null;
  readonly cadenceRpm: number | null;
  readonly powerW: number | null;
  /** The mean of the last 3 s. */
  readonly power3sW: number | null;
  readonly wheelSpeedMps: number | null;
  /** The nearest first, and empty while the road is clear. */
  readonly vehicles: readonly Vehicle[] | null;
}

export const NO_READINGS: Readings = {
  heartRateBpm: null,
  cadenceRpm: null,
  powerW: null,
  power3sW: null,
  wheelSpeedMps: null,
  vehicles: null,
};

/** What a ride keeps of them. */
export type LoggedReadings = Pick<Readings, 'heartRateBpm' | 'cadenceRpm' | 'powerW' | 'wheelSpeedMps'>;

const LONGEST_STEP_S = 3;

/** How long a reading speaks for, which came `sinceMs` after the one before. */
export function readingLastsS(sinceMs: number): number {
  return Math.min(Math.max(sinceMs / 1000, 0), LONGEST_STEP_S);
}
