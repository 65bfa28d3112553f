import type { CyclingSample, HealthStore } from '@bike/logbook/health/ports';
import { i18n } from '@bike/messages/i18n';
import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

const CYCLING_DISTANCE = 'HKQuantityTypeIdentifierDistanceCycling';
/** HealthKit raises an exception for a longer sample, which the library lets end the app. */
const LONGEST_SAMPLE_MS = 4 * 24 * 3_600_000;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

async function write({ tripId, version, startMs, endMs, distanceM }: CyclingSample): Promise<string> {
  const saved = await saveQuantitySample(
    CYCLING_DISTANCE,
    'm',
    distanceM,
    new Date(Math.max(startMs, endMs - LONGEST_SAMPLE_MS)),
    new Date(endMs),
    {
      HKSyncIdentifier: tripId,
      HKSyncVersion: version,
    },
  );
  if (!saved || !UUID.test(saved.uuid)) throw new Error('HealthKit did not confirm the sample');
  return saved.uuid;
}

export const healthStore: HealthStore = {
  get name() {
    return i18n.t('Apple Health');
  },

  async access() {
    if (!isHealthDataAvailable()) return 'absent';
    const status = authorizationStatusFor(CYCLING_DISTANCE);
    return status === AuthorizationStatus.sharingAuthorized ? 'granted' : 'refused';
  },

  async requestAccess() {
    await requestAuthorization({ toShare: [CYCLING_DISTANCE] });
  },

  openSettings: () => Linking.openURL('x-apple-health://'),

  write,

  async remove(sample, receipt) {
    // Without permission to read, the way to learn a lost UUID is to replace its sample.
    // The library drops a malformed UUID from the filter, so one is never passed on.
    const uuid = receipt !== null && UUID.test(receipt) ? receipt : await write(sample);
    await deleteObjects(CYCLING_DISTANCE, { uuid });
  },
};
