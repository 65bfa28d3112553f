import { existsSync, readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { cellsIn } from '@bike/core/tiles/cells';
import { openDevice } from './device.ts';
import { startMapProvider } from './map-provider.ts';

/** The cells of a box `degrees` wide whose north-west corner is in Utrecht, or `eastward` of it. */
export const boxCells = (degrees = 0.05, eastward = 0) =>
  cellsIn({ north: 52.1, south: 52.1 - degrees / 2, west: 5.1 + eastward, east: 5.1 + eastward + degrees });

/** A device and the provider that it downloads from. */
export async function withProvider(t, options) {
  const provider = await startMapProvider(t, options);
  const device = await openDevice(t, { mapSources: provider.sources });
  const settled = async () => (await device.logbook.outbox.idle(), device.logbook.maps.areas().at(-1));
  return {
    provider,
    device,
    /** The newest area, once nothing runs. */
    settled,
    async download(cells = boxCells(), options = {}) {
      await device.logbook.maps.download({ name: 'Utrecht', cells, ...options });
      return settled();
    },
    tileRequests: () => provider.requests.filter((path) => /\d\/\d+\.(pbf|png)$/.test(path)),
    storedFiles() {
      const folder = join(device.dir, 'files/maps');
      return (existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [])
        .filter((entry) => entry.isFile())
        .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
        .sort();
    },
  };
}
