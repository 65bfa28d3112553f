import type { LocationAccess, LocationSource } from '@bike/logbook/recording/ports';
import { i18n } from '@bike/messages/i18n';
import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';
import { hasGpsReceiver } from './gps-receiver';
import { releaseHost } from './task-host';

export const LOCATION_TASK = 'record-ride';

// Unfiltered, one a second: iOS ignores the time, Android needs both, and a distance would silence a standstill.
const EVERY_FIX = { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0, timeInterval: 1000 };

// Android would otherwise ask for location from Wi-Fi and masts each time, and give nothing after a no.
const WATCHING: Location.LocationOptions = { ...EVERY_FIX, mayShowUserSettingsDialog: false };

const recordingOptions = (): Location.LocationTaskOptions => ({
  ...EVERY_FIX,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: i18n.t('Recording your ride'),
    notificationBody: i18n.t('Tap to see it, pause or stop.'),
    killServiceOnDestroy: false,
  },
});

async function access(): Promise<LocationAccess> {
  if (!(await hasGpsReceiver())) return 'no-gps';
  if (!(await Location.hasServicesEnabledAsync())) return 'switched-off';
  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'while-using';
}

/** iOS asks once, but after a relaunch claims that it can ask again. A prompt shows by taking the app out of front. */
async function promptForAlways(): Promise<boolean> {
  if (!(await Location.getBackgroundPermissionsAsync()).canAskAgain) return false;
  let wasShown = false;
  const watching = AppState.addEventListener('change', () => (wasShown = true));
  const { granted } = await Location.requestBackgroundPermissionsAsync().finally(() => watching.remove());
  return granted || wasShown;
}

export const location: LocationSource = {
  access,
  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
    return access();
  },
  async requestAlways() {
    if (!(await promptForAlways())) await Linking.openSettings();
  },
  openSettings: () => Linking.openSettings(),
  start: () => Location.startLocationUpdatesAsync(LOCATION_TASK, recordingOptions()),
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
    releaseHost();
  },
  watch(onPosition) {
    const watching = Location.watchPositionAsync(WATCHING, ({ coords }) =>
      onPosition({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
    ).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};
