import type { Fix } from '@bike/core/recorder/fix';

/** A fix whose height is still as the device gave it. */
export interface DeviceFix extends Omit<Fix, 'elevM' | 'verticalAccuracyM'> {
  readonly heightM: number | null;
  readonly heightAccuracyM: number | null;
  readonly heightAbove: 'ellipsoid' | 'sea';
}

/** `no-gps`: the device has no receiver. `in-front-only`: all that a browser can give. */
export type LocationAccess =
  | 'no-gps'
  | 'unasked'
  | 'denied'
  | 'switched-off'
  | 'approximate'
  | 'while-using'
  | 'in-front-only'
  | 'always';

export type Position = Pick<Fix, 'lat' | 'lon' | 'accuracyM'>;

export interface LocationSource {
  access(): Promise<LocationAccess>;
  /** Asks the rider, where the system still allows that. */
  requestAccess(): Promise<LocationAccess>;
  /** Asks for "Always", or opens the system's settings once it will not ask again. */
  requestAlways(): Promise<void>;
  /** Null where an app cannot open them. */
  readonly openSettings: (() => Promise<void>) | null;
  /** May be called again while running. On phones fixes come through the background task instead of `onFixes`. */
  start(onFixes: (fixes: readonly DeviceFix[]) => void): Promise<void>;
  /** Does nothing when nothing runs. */
  stop(): Promise<void>;
  /** For the map before Start. Gives a function that stops it. */
  watch(onPosition: (position: Position) => void): () => void;
}

export interface Barometer {
  /** Gives a function that unsubscribes. */
  readonly watch: (onPressure: (hPa: number) => void) => () => void;
}

/** Whether the system may show notifications, without which a dead recording goes unannounced. */
export interface NoticeAccess {
  /** Asks the rider the first time. */
  request(): Promise<void>;
  isRefused(): Promise<boolean>;
}

/** They come with the demo ride, so that a build without one holds none of them. */
export interface DemoWords {
  readonly offer: string;
  /** Follows the state's word. */
  readonly status: string;
  /** Stands for the place in the trip's name. */
  readonly place: string;
}

/** Generated fixes, which come faster than their times say. */
export interface DemoRide {
  readonly words: DemoWords;
  readonly durationMs: number;
  /** Plays from `fromMs` on. Gives a function that stops it. */
  play(
    startedAtMs: number,
    fromMs: number,
    onFixes: (fixes: readonly Fix[]) => void,
    onEnd: () => void,
  ): () => void;
}

export interface RecordingPorts {
  readonly location: LocationSource;
  readonly barometer?: Barometer;
  readonly noticeAccess: NoticeAccess;
  readonly demoRide?: DemoRide;
}
