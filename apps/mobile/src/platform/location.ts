import type { LocationAccess, LocationSource } from '@bike/logbook/recording/ports';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { hasGpsReceiver } from './gps-receiver';

export const LOCATION_TASK = 'record-ride';

// Unfiltered, one a second: iOS ignores the time, Android needs both, and a distance would silence a standstill.
const EVERY_FIX = { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0, timeInterval: 1000 };

const RECORDING: Location.LocationTaskOptions = {
  ...EVERY_FIX,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your ride',
    notificationBody: 'Tap to see it, pause or stop.',
    killServiceOnDestroy: false,
  },
};

async function access(): Promise<LocationAccess> {
  if (!(await hasGpsReceiver())) return 'no-gps';
  if (!(await Location.hasServicesEnabledAsync())) return 'switched-off';
  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'while-using';
}

export const location: LocationSource = {
  access,
  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
    return access();
  },
  async requestAlways() {
    const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
    await (canAskAgain ? Location.requestBackgroundPermissionsAsync() : Linking.openSettings());
  },
  openSettings: () => Linking.openSettings(),
  start: () => Location.startLocationUpdatesAsync(LOCATION_TASK, RECORDING),
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
  },
  watch(onPosition) {
    const watching = Location.watchPositionAsync(EVERY_FIX, ({ coords }) =>
      onPosition({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
    ).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};
