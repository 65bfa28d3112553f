import { folderCloudStore } from '@bike/logbook/backup/client/folder-store';
import type { CloudPorts } from '@bike/logbook/backup/client/ports';
import { randomUUID } from 'expo-crypto';
import { files } from './files';
import { network } from './network';
import { secrets } from './secrets';
import { defaultServerUrl } from './server-url';

export const cloudPorts: Omit<CloudPorts, 'http'> = {
  network,
  secrets,
  defaultServerUrl,
  cloudStore: process.env.EXPO_PUBLIC_CLOUD_FOLDER === '1' ? folderCloudStore(files, randomUUID) : undefined,
};
