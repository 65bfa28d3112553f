import { cellsIn } from '@bike/core/tiles/cells';
import { addPoint } from '@bike/routing/sketch';
import { openDevice } from './device.ts';
import { at, startTownProvider } from './drawn-town.ts';

export async function openDeviceInTown(t) {
  const provider = await startTownProvider(t);
  const device = await openDevice(t, { mapSources: provider.sources });
  return { device, provider };
}

export async function downloadTown({ logbook: { maps } }) {
  const [southWest, northEast] = [at(-900, -900), at(3300, 3300)];
  await maps.download({
    name: 'Town',
    cells: cellsIn({ south: southWest.lat, west: southWest.lon, north: northEast.lat, east: northEast.lon }),
  });
  while (maps.areas().some(({ activity }) => activity !== null))
    await new Promise((resolve) => setTimeout(resolve, 5));
}

export async function plan({ logbook }, corners) {
  const planner = await logbook.routes.openPlanner();
  for (const corner of corners) await planner.edit((sketch) => addPoint(sketch, at(...corner), 'routed'));
  return planner;
}
