import type { DeviceFix } from '@bike/logbook/recording/ports';
import type { LocationObject } from 'expo-location';

/** expo-location's readings have the shape of the browser's. iOS gives an unknown speed as a negative one. */
export function deviceFixOf(
  { coords, timestamp }: LocationObject,
  heightAbove: DeviceFix['heightAbove'],
): DeviceFix {
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    accuracyM: coords.accuracy,
    heightM: coords.altitude,
    heightAccuracyM: coords.altitudeAccuracy ?? null,
    heightAbove,
  };
}
