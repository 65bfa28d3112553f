import type { BackupPorts } from '@bike/logbook/backup/backup';
import { folderCloudStore } from '@bike/logbook/backup/client/folder-store';
import { randomUUID } from 'expo-crypto';
import { cipher } from './cipher';
import { deviceName } from './device-name';
import { files } from './files';
import { network } from './network';
import { endedSessions, keyStore, secrets } from './secrets';
import { defaultServerUrl } from './server-url';

export const cloudPorts: Omit<BackupPorts, 'http'> = {
  network,
  secrets,
  endedSessions,
  keyStore,
  cipher,
  deviceName,
  defaultServerUrl,
  cloudStore: process.env.EXPO_PUBLIC_CLOUD_FOLDER === '1' ? folderCloudStore(files, randomUUID) : undefined,
};
