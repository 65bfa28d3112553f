import type { Circle } from '@bike/core/privacy/hidden-area';
import type { Figures } from '@bike/core/track/ride';
import { UNITS } from '@bike/core/units/units';
import type { UnitSystem } from '@bike/core/units/units';
import type { ProfileName } from '@bike/routing/profiles';
import type { PairedSensor } from '../sensors/paired-sensor.ts';

export const MAP_PROVIDERS = ['apple', 'google', 'openfreemap', 'versatiles'] as const;
export const LINE_WIDTHS = { min: 2, max: 10 } as const;
/** What the voice speaks of besides its figures and warnings. */
export const VOICE_SUBJECTS = ['pauses', 'laps', 'turns', 'route', 'ghost'] as const;
export type VoiceSubject = (typeof VOICE_SUBJECTS)[number];

/** A circle that shared rides leave out. */
export interface HiddenArea extends Circle {
  readonly id: string;
}

/** What the rider has chosen for a shared picture. The rest is left to the app. */
export interface PictureLook {
  readonly background?: 'map' | 'transparent';
  readonly shape?: 'post' | 'story';
  readonly scheme?: 'light' | 'dark';
  readonly details?: readonly (keyof Figures | 'date' | 'profile')[];
}

export interface SettingValues {
  /** Such as "de". Null is the device's. */
  readonly language: string | null;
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
  /** A lap ends by itself after so many kilometres or miles. 0 is never. */
  readonly autoLap: number;
  /** Record draws no map from this share of the battery down. 0 is never, and 1 always. */
  readonly mapOffAtBattery: number;
  readonly voice: boolean;
  /** How often the voice says the figures: in kilometres or miles, or in minutes of riding. 0 is never. */
  readonly voiceEvery: { readonly count: number; readonly of: 'distance' | 'minutes' };
  readonly voiceOmits: readonly VoiceSubject[];
  /** Record's map turns with the rider. */
  readonly headingUp: boolean;
  /** That of the route that was planned last. */
  readonly routeProfile: ProfileName;
  readonly hiddenAreas: readonly HiddenArea[];
  /** That of the picture that was shared last. */
  readonly sharedPicture: PictureLook;
  readonly healthSync: boolean;
  readonly videosOnMobileData: boolean;
  /** Null is the build's default. */
  readonly serverUrl: string | null;
  /** The sign-in code that the rider has gone to look for. */
  readonly codeSent: { readonly email: string; readonly atMs: number } | null;
  readonly sensors: readonly PairedSensor[];
  /** The bike whose sensors turned in a ride. */
  readonly riddenBike: { readonly rideId: string; readonly name: string } | null;
  /** Where in which ride the rider chose Back to start, so that it outlasts a relaunch. */
  readonly turnabout: { readonly rideId: string; readonly pointCount: number } | null;
}

/** What the device's region suggests until the rider chooses. */
export type Region = Pick<SettingValues, 'units' | 'weekStart'>;

export function defaultSettings(region: Region): SettingValues {
  return {
    ...region,
    language: null,
    lineColor: '#e6197a',
    lineWidth: 5,
    lineStyle: 'solid',
    mapProvider: null,
    autoPause: true,
    keepAwake: false,
    autoLap: 0,
    mapOffAtBattery: 0.15,
    voice: false,
    voiceEvery: { count: 5, of: 'distance' },
    voiceOmits: [],
    headingUp: false,
    routeProfile: 'quiet',
    hiddenAreas: [],
    sharedPicture: {},
    healthSync: false,
    videosOnMobileData: false,
    serverUrl: null,
    codeSent: null,
    sensors: [],
    riddenBike: null,
    turnabout: null,
  };
}

export function lapLengthOf({ autoLap, units }: SettingValues): number | null {
  return autoLap > 0 ? autoLap * UNITS[units].distance.inSi : null;
}
