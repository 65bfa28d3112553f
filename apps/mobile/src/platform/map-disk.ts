import { MAPS_FOLDER } from '@bike/logbook/maps/layout';
import type { MapDisk } from '@bike/logbook/maps/ports';
import { Directory, Paths } from 'expo-file-system';

export const mapDisk: MapDisk = {
  folderUri: () => new Directory(Paths.document, MAPS_FOLDER).uri.replace(/\/$/, ''),
  freeBytes: async () => Paths.availableDiskSpace,
};
