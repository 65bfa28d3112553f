import type { MapDisk } from '@bike/logbook/maps/ports';

export const mapDisk: MapDisk = {
  folderUri: () => null,
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
