export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const SECONDS_PER_HOUR = 3600;

/** A display unit. Divide an SI value by `inSi` to show it. */
export interface Unit {
  readonly symbol: string;
  readonly inSi: number;
}

export type Units = Readonly<Record<'distance' | 'speed' | 'elevation', Unit>>;

export const UNITS: Readonly<Record<UnitSystem, Units>> = {
  metric: {
    distance: { symbol: 'km', inSi: 1000 },
    speed: { symbol: 'km/h', inSi: 1000 / SECONDS_PER_HOUR },
    elevation: { symbol: 'm', inSi: 1 },
  },
  imperial: {
    distance: { symbol: 'mi', inSi: METRES_PER_MILE },
    speed: { symbol: 'mph', inSi: METRES_PER_MILE / SECONDS_PER_HOUR },
    elevation: { symbol: 'ft', inSi: METRES_PER_FOOT },
  },
};
