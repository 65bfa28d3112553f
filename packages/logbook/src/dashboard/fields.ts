import type { SensorKind } from '@bike/core/sensors/readings';

/** What a field has nothing to show without. `places` is a ride out of doors, and `route` a rider who is being led. */
export type Need = Exclude<SensorKind, 'speed' | 'radar'> | 'places' | 'route' | 'ghost' | 'battery';

const NEEDS = {
  speed: null,
  avgSpeed: null,
  maxSpeed: null,
  distance: null,
  movingTime: null,
  elapsedTime: null,
  pausedTime: null,
  clock: null,
  sunset: 'places',
  daylight: 'places',
  battery: 'battery',
  elevation: 'places',
  gradient: 'places',
  climb: 'places',
  descent: 'places',
  heartRate: 'heartRate',
  heartRateZone: 'heartRate',
  avgHeartRate: 'heartRate',
  cadence: 'cadence',
  avgCadence: 'cadence',
  power: 'power',
  avgPower: 'power',
  normalizedPower: 'power',
  work: 'power',
  lapNumber: null,
  lapTime: null,
  lapDistance: null,
  lapSpeed: null,
  lapHeartRate: 'heartRate',
  lapPower: 'power',
  lastLapTime: null,
  toGo: 'route',
  toClimb: 'route',
  arrival: 'route',
  ghost: 'ghost',
} as const satisfies Record<string, Need | null>;

export type FieldId = keyof typeof NEEDS;
export const FIELD_IDS = Object.keys(NEEDS) as FieldId[];

/** Leaves out what this rider has no use for now, and the fields of a later release. */
export function usableFields(ids: readonly string[], at: ReadonlySet<Need>): FieldId[] {
  return ids.filter((id): id is FieldId => {
    const need = (NEEDS as Record<string, Need | null | undefined>)[id];
    return need === null || (need !== undefined && at.has(need));
  });
}

/** A power meter counts the cranks' turns too. */
export function needsMetBy(kinds: readonly SensorKind[]): Need[] {
  return kinds.flatMap((kind): Need[] =>
    kind === 'power' ? [kind, 'cadence'] : kind === 'speed' || kind === 'radar' ? [] : [kind],
  );
}
