import type { Circle } from '@bike/core/privacy/hidden-area';
import type { UnitSystem } from '@bike/core/units/units';
import type { ProfileName } from '@bike/routing/profiles';

export const MAP_PROVIDERS = ['apple', 'google', 'openfreemap', 'versatiles'] as const;
export const LINE_WIDTHS = { min: 2, max: 10 } as const;

/** A circle that shared rides leave out. */
export interface HiddenArea extends Circle {
  readonly id: string;
}

export interface SettingValues {
  readonly units: UnitSystem;
  /** As `Date.getDay` counts: 0 is Sunday. */
  readonly weekStart: number;
  /** #rrggbb */
  readonly lineColor: string;
  readonly lineWidth: number;
  readonly lineStyle: 'solid' | 'dashed';
  /** Null is the build's default. */
  readonly mapProvider: (typeof MAP_PROVIDERS)[number] | null;
  readonly autoPause: boolean;
  readonly keepAwake: boolean;
  /** Record's map turns with the rider. */
  readonly headingUp: boolean;
  /** That of the route that was planned last. */
  readonly routeProfile: ProfileName;
  readonly hiddenAreas: readonly HiddenArea[];
  readonly healthSync: boolean;
  readonly videosOnMobileData: boolean;
  /** Null is the build's default. */
  readonly serverUrl: string | null;
  /** The sign-in code that the rider has gone to look for. */
  readonly codeSent: { readonly email: string; readonly atMs: number } | null;
  /** Where in which ride the rider chose Back to start, so that it outlasts a relaunch. */
  readonly turnabout: { readonly rideId: string; readonly pointCount: number } | null;
}

/** What the device's region suggests until the rider chooses. */
export type Region = Pick<SettingValues, 'units' | 'weekStart'>;

export function defaultSettings(region: Region): SettingValues {
  return {
    ...region,
    lineColor: '#e6197a',
    lineWidth: 5,
    lineStyle: 'solid',
    mapProvider: null,
    autoPause: true,
    keepAwake: false,
    headingUp: false,
    routeProfile: 'quiet',
    hiddenAreas: [],
    healthSync: false,
    videosOnMobileData: false,
    serverUrl: null,
    codeSent: null,
    turnabout: null,
  };
}
