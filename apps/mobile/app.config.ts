import { LANGUAGES } from '@bike/messages/languages';
import { i18nIn } from '@bike/messages/node/catalogues';
import { permissionTexts } from '@bike/messages/permission-texts';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.biketriprecorder.app';
const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY;
const GREEN = '#34D15F';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const USAGE = permissionTexts(i18nIn('en'));

const config: ExpoConfig = {
  name: 'Bike Trip Recorder',
  slug: 'bike-trip-recorder',
  scheme: 'biketrips',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Android words its own prompts.
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: permissionTexts(i18nIn(language)) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // Behind a locked screen sensors go on sending, and the voice speaks. expo-audio's own option would also
      // add Android's playback service.
      UIBackgroundModes: ['bluetooth-central', 'audio'],
      NSLocalNetworkUsageDescription: USAGE.NSLocalNetworkUsageDescription,
      // The App Store demands it, because react-native-image-picker links the camera's API.
      NSCameraUsageDescription: USAGE.NSCameraUsageDescription,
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
        locationWhenInUsePermission: USAGE.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: USAGE.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationFullAccuracyPermission: USAGE.ExpoLocationFullAccuracy,
        locationAlwaysPermission: false,
        // With false, this plugin would delete the barometer's text.
        motionUsagePermission: USAGE.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-sensors', { motionPermission: USAGE.NSMotionUsageDescription }],
    [
      'react-native-ble-manager',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: USAGE.NSBluetoothAlwaysUsageDescription,
      },
    ],
    'expo-task-manager',
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: '#1A9E47', enableRemoteNotifications: false }],
    [
      // react-native-image-picker has no plugin. It only opens the system's picker, which needs no permission.
      'expo-media-library',
      {
        photosPermission: USAGE.NSPhotoLibraryUsageDescription,
        // For Save Image in the share sheet.
        savePhotosPermission: USAGE.NSPhotoLibraryAddUsageDescription,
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
        NSHealthUpdateUsageDescription: USAGE.NSHealthUpdateUsageDescription,
        NSHealthShareUsageDescription: USAGE.NSHealthShareUsageDescription,
        background: false,
      },
    ],
    'react-native-health-connect',
    ['react-native-maps', { iosGoogleMapsApiKey: GOOGLE_MAPS_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: LANGUAGES }],
  ],
};

export default config;
