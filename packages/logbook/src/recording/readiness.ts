import { createBroadcast } from '../broadcast.ts';
import type { Clock } from '../clock.ts';
import { signalOf } from './live-ride.ts';
import type { LiveRide } from './live-ride.ts';
import type { LocationAccess, LocationSource, Position, RecordingPorts } from './ports.ts';

/** Android's quick settings and a browser's site settings change access while the app stays in front. */
const CHECK_EVERY_MS = 3000;

export interface Permissions {
  readonly location: LocationAccess;
  readonly areNoticesRefused: boolean;
}

export interface HeardPosition extends Position {
  readonly heardAtMs: number;
}

/**
 * Whether this device can record, and asking for what it lacks. It is for a screen that is in front, and whenever it
 * finds a ride that may have fixes but gets none, it starts the updates again: the system allows that only from there.
 */
export interface Readiness extends Pick<LocationSource, 'openSettings'> {
  /** Tells the permissions now, and again after each check or request, and when they change. */
  watchPermissions(listener: (permissions: Permissions) => void): () => void;
  /** For when the app comes to the front, since the rider may have been in the system's settings. Never fails. */
  check(): Promise<void>;
  /** Asks for location and then for notifications. Resolves to whether a ride can be recorded. */
  request(): Promise<boolean>;
  requestAlways(): Promise<void>;
  /** Where the rider is before Start. It also lets the receiver settle, so that the first fixes are good. */
  watchPosition(listener: (position: HeardPosition) => void): () => void;
}

interface RideUnderWay {
  current(): LiveRide | null;
  restartUpdates(): Promise<void>;
}

/** "While using" warns and never blocks. Approximate location is as good as none. */
export function allowsRecording(access: LocationAccess): boolean {
  return access === 'always' || access === 'while-using' || access === 'in-front-only';
}

export function createReadiness(
  { location, noticeAccess }: RecordingPorts,
  clock: Clock,
  recording: RideUnderWay,
): Readiness {
  const updates = createBroadcast<Permissions>();
  let known: LocationAccess | null = null;

  function hasFixes(): boolean {
    const ride = recording.current();
    return ride !== null && signalOf(ride, clock.nowMs()) === 'good';
  }

  async function adopt(access: LocationAccess): Promise<void> {
    known = access;
    updates.announce({
      location: access,
      areNoticesRefused: await noticeAccess.isRefused().catch(() => true),
    });
    const ride = recording.current();
    const isStarved = ride && !ride.isRecovered && ride.state !== 'stopping' && !hasFixes();
    if (isStarved && allowsRecording(access)) await recording.restartUpdates();
  }

  async function check(adoptWhen: 'always' | 'changed'): Promise<void> {
    await location
      .access()
      .then((access) => (adoptWhen === 'always' || access !== known ? adopt(access) : undefined))
      .catch(() => undefined);
  }

  return {
    openSettings: location.openSettings,
    check: () => check('always'),
    watchPermissions(listener) {
      const unsubscribe = updates.subscribe(listener);
      const tick = (): void => {
        if (!hasFixes()) void check('changed');
        cancel = clock.after(CHECK_EVERY_MS, tick);
      };
      let cancel = clock.after(CHECK_EVERY_MS, tick);
      void check('always');
      return () => {
        cancel();
        unsubscribe();
      };
    },
    async request() {
      const access = await location.requestAccess();
      if (allowsRecording(access)) await noticeAccess.request().catch(() => undefined);
      await adopt(access);
      return allowsRecording(access);
    },
    async requestAlways() {
      await location.requestAlways();
      await adopt(await location.access());
    },
    watchPosition: (listener) => location.watch((heard) => listener({ ...heard, heardAtMs: clock.nowMs() })),
  };
}
