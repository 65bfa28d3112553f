import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.biketriprecorder.app';
const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY;
const GREEN = '#34D15F';
const NOTIFICATION_ICON = './assets/notification-icon.png';
// expo-location's plugin sets the same key, and would delete it.
const MOTION_USAGE = 'The barometer measures how much you climb, far better than GPS can.';

const config: ExpoConfig = {
  name: 'Bike Trip Recorder',
  slug: 'bike-trip-recorder',
  scheme: 'biketrips',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // Behind a locked screen sensors go on sending, and the voice speaks. expo-audio's own option would also
      // add Android's playback service.
      UIBackgroundModes: ['bluetooth-central', 'audio'],
      NSLocalNetworkUsageDescription: 'Your trips can be backed up to a server on your own network.',
      // The App Store demands it, because react-native-image-picker links the camera's API.
      NSCameraUsageDescription:
        'The app never opens the camera. It attaches photos and videos that you have taken.',
    },
  },
  android: {
    package: APP_ID,
    // Trips leave the phone only through the rider's own backup or shares.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GREEN,
    },
    permissions: ['android.permission.health.WRITE_DISTANCE', 'android.permission.health.WRITE_EXERCISE'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Otherwise all code that two lazy screens share is loaded at start-up.
  experiments: { chunking: { mode: 'granular' } },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY), eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    // The first plugin's changes are applied last.
    './config/with-least-access',
    './config/with-file-types',
    './config/with-background-launch',
    './config/with-maps-out-of-backup',
    './config/with-privacy-link',
    // Health Connect needs Android 8. Plain HTTP is for a backup server on the rider's own network.
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#000000' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location draws your route and measures your ride.',
        locationAlwaysAndWhenInUsePermission:
          'Choose Always so that your ride keeps recording while the screen is locked or you use another app.',
        locationFullAccuracyPermission: 'A route can only be recorded with your precise location.',
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_USAGE }],
    [
      'react-native-ble-manager',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Bluetooth connects your heart rate strap, power meter and other bike sensors.',
      },
    ],
    'expo-task-manager',
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: '#1A9E47', enableRemoteNotifications: false }],
    [
      // react-native-image-picker has no plugin. It only opens the system's picker, which needs no permission.
      'expo-media-library',
      {
        photosPermission: 'Photos and videos taken during a ride can be pinned to its map.',
        // For Save Image in the share sheet.
        savePhotosPermission: 'A picture of your ride is added to Photos when you choose to save it.',
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: ['photo', 'video'],
      },
    ],
    // Told that it plays nothing in the background, it would take the voice's background mode away.
    'expo-video',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthUpdateUsageDescription: 'The distance of each ride you record is added to Health.',
        NSHealthShareUsageDescription:
          'The app reads nothing from Health. It only removes the distance of a ride you delete.',
        background: false,
      },
    ],
    'react-native-health-connect',
    ['react-native-maps', { iosGoogleMapsApiKey: GOOGLE_MAPS_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    '@maplibre/maplibre-react-native',
    'expo-localization',
  ],
};

export default config;
