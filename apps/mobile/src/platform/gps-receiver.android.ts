import { hasPlatformFeatureAsync } from 'expo-device';

export function hasGpsReceiver(): Promise<boolean> {
  return hasPlatformFeatureAsync('android.hardware.location.gps');
}
