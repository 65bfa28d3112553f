import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Bike Trip Recorder',
  slug: 'bike-trip-recorder',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { hasGoogleMapsKey: false },
};

export default config;
