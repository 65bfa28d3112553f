// Jest has no real fetch. This downloads an area as a phone does, and prints the folder of that device.
import { cellsIn } from '@bike/core/tiles/cells';
import { withProvider } from '@bike/logbook/testing/maps';

const { provider, device, download } = await withProvider(null);
device.ports.mapDisk.uri = 'file:///maps';
await download(cellsIn(JSON.parse(process.argv[2])));
await device.logbook.close();
provider.stop();
process.stdout.write(device.dir);
