import type { CyclingSample, HealthStore } from '@bike/logbook/health/ports';
import { i18n } from '@bike/messages/i18n';
import { Linking } from 'react-native';
import {
  deleteRecordsByUuids,
  DeviceType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  type HealthConnectRecord,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  type Permission,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

const PERMISSIONS: Permission[] = [
  { accessType: 'write', recordType: 'Distance' },
  { accessType: 'write', recordType: 'ExerciseSession' },
];
const STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';
const MAX_RECORD_DISTANCE_M = 1_000_000;

type OwnRecord = HealthConnectRecord & { metadata: { clientRecordId: string } };

/** A distance has no sport, so a biking session goes with it. A tour too long for one record is divided. */
function recordsOf({ tripId, version, startMs, endMs, distanceM }: CyclingSample): OwnRecord[] {
  const interval = (part: number, parts: number) => ({
    startTime: new Date(startMs + ((endMs - startMs) * part) / parts).toISOString(),
    endTime: new Date(startMs + ((endMs - startMs) * (part + 1)) / parts).toISOString(),
    metadata: {
      clientRecordId: part === 0 ? tripId : `${tripId}/${part}`,
      clientRecordVersion: version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DeviceType.TYPE_PHONE },
    },
  });
  const parts = Math.ceil(distanceM / MAX_RECORD_DISTANCE_M);
  const distances = Array.from({ length: parts }, (_, part): OwnRecord => ({
    recordType: 'Distance',
    distance: { value: distanceM / parts, unit: 'meters' },
    ...interval(part, parts),
  }));
  return [
    ...distances,
    { recordType: 'ExerciseSession', exerciseType: ExerciseType.BIKING, ...interval(0, 1) },
  ];
}

export const healthStore: HealthStore = {
  get name() {
    return i18n.t('Health Connect');
  },

  async access() {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'outdated';
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'absent';
    await initialize();
    const granted = await getGrantedPermissions();
    const isGranted = ({ accessType, recordType }: Permission): boolean =>
      granted.some((each) => each.accessType === accessType && each.recordType === recordType);
    return PERMISSIONS.every(isGranted) ? 'granted' : 'refused';
  },

  async requestAccess() {
    await initialize();
    await requestPermission(PERMISSIONS);
  },

  async openSettings() {
    if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
    else await Linking.openURL(STORE_PAGE);
  },

  async write(sample) {
    await initialize();
    // The library takes one type of record a call.
    for (const record of recordsOf(sample)) await insertRecords([record]);
    return sample.tripId;
  },

  async remove(sample) {
    await initialize();
    for (const record of recordsOf(sample)) {
      const remove = () => deleteRecordsByUuids(record.recordType, [], [record.metadata.clientRecordId]);
      // Deleting a missing record fails like any other error. After a write, the record is sure to be there.
      await remove().catch(() => insertRecords([record]).then(remove));
    }
  },
};
