import type { DeviceFix, LocationAccess, LocationSource } from '@bike/logbook/recording/ports';
import { deviceFixOf } from './device-fix';

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const ACCESS = { granted: 'in-front-only', prompt: 'unasked', denied: 'denied' } as const;
/** Counted from the rider's answer. Running out of it still tells that the answer was yes. */
const ASKING_TIMEOUT_MS = 500;

let stopRecording: (() => void) | undefined;
/** Safari goes on reporting `prompt` whatever the rider answered. */
let answer: LocationAccess | undefined;

async function access(): Promise<LocationAccess> {
  if (!navigator.geolocation) return 'no-gps';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' && answer ? answer : ACCESS[state];
}

function watch(onFix: (fix: DeviceFix) => void): () => void {
  // The standard says ellipsoid height; Apple's browsers give sea level.
  const heightAbove = navigator.vendor.startsWith('Apple') ? 'sea' : 'ellipsoid';
  const id = navigator.geolocation.watchPosition(
    // Unlike a phone's 0, a browser's does not mark a bad fix: it is a position that states no accuracy.
    (position) =>
      onFix({ ...deviceFixOf(position, heightAbove), accuracyM: position.coords.accuracy || null }),
    null,
    OPTIONS,
  );
  return () => navigator.geolocation.clearWatch(id);
}

export const location: LocationSource = {
  access,
  async requestAccess() {
    if ((await access()) === 'in-front-only') return 'in-front-only';
    answer = await new Promise<LocationAccess>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('in-front-only'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'in-front-only'),
        { timeout: ASKING_TIMEOUT_MS },
      ),
    );
    return answer;
  },
  requestAlways: () => Promise.resolve(),
  openSettings: null,
  async start(onFixes) {
    // Without this a browser that runs short of space may clear the trips. Firefox asks, so do not wait.
    void navigator.storage.persist();
    stopRecording?.();
    stopRecording = watch((fix) => onFixes([fix]));
  },
  async stop() {
    stopRecording?.();
  },
  watch,
};
