import { join } from 'node:path';
import { generateJpeg } from '@bike/core/testing/media-files';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { folderCloudStore } from '../../src/backup/client/folder-store.ts';
import { nodeFileStore } from '../../src/node/files.ts';
import { contentOf } from './archives.ts';
import { openDevice, tripDraft } from './device.ts';
import { memoryFile } from './media-ports.ts';
import { allTrips, settle } from './riders.ts';

export const photo = (seed) => ({
  file: memoryFile('photo.jpg', generateJpeg({ seed, width: 8, height: 8 })),
  fallback: { takenAtMs: RIDE_START_MS + seed * 1000 },
});

async function openWithCloud(copyOfDir) {
  const cloudStore = {};
  const device = await openDevice(null, { cloudStore }, copyOfDir);
  const cloudFiles = nodeFileStore(join(device.dir, 'server'));
  Object.assign(cloudStore, folderCloudStore(cloudFiles, device.ports.newId));
  return Object.assign(device, { cloudFiles });
}

/** Far quicker than making another. */
export async function copyOf({ dir, ids, ports }) {
  const device = await openWithCloud(dir);
  ports.healthStore.samples.forEach((sample, id) => device.ports.healthStore.samples.set(id, sample));
  return Object.assign(device, { ids });
}

/** Health sync, a cloud, a trip that is backed up with its photo, one that is not, and a deleted one. */
export async function livedInDevice() {
  const device = await openWithCloud(null);
  const { trips, media, health, backup } = device.logbook;
  const { sync } = backup;
  await health.turnOn();
  await sync.begin({ userId: device.ports.newId(), email: 'rider@example.com' });
  const add = async (name, day) => {
    const ride = { points: 40, startMs: RIDE_START_MS + day * DAY_MS };
    return (await trips.add(tripDraft({ name, bike: 'Gravel', ride }))).id;
  };
  const ids = {
    synced: await add('Synced', 0),
    local: await add('Local', 1),
    deleted: await add('Deleted', 0),
  };
  await media.attachFiles(ids.synced, [photo(1)]);
  await media.attachFiles(ids.deleted, [photo(2)]);
  await trips.remove([ids.deleted]);
  await sync.upload(ids.synced);
  await settle(device);
  return Object.assign(device, { ids });
}

/** All that the rider can find out once unfinished work is done, without the ids and stamps that differ by run. */
export async function outcomeOf(device) {
  const { logbook, ports, cloudFiles } = device;
  await logbook.resume();
  await logbook.outbox.idle();
  const sizeOf = async (item) => (await contentOf(await logbook.media.openOriginal(item))).length;
  const describe = async ({ id, name, bike, inTotals, deletedBecause, cloudState }) =>
    JSON.stringify({
      ...{ name, bike, inTotals, deletedBecause, cloudState },
      points: (await logbook.trips.ride(id)).track.length,
      media: await Promise.all((await logbook.trips.media(id)).map(sizeOf)),
      isInHealthStore: ports.healthStore.samples.has(id),
    });
  const { summary } = await logbook.overview.period('all');
  const { hiddenAreas, ...settings } = logbook.settings.current();
  return {
    trips: (await Promise.all((await allTrips(device)).map(describe))).sort(),
    totals: [summary.trips, Math.round(summary.distanceM)],
    heat: await ports.sql.query('select count(*), total(rides) from heat_edges'),
    settings: { ...settings, hiddenAreas: hiddenAreas.length },
    healthSamples: ports.healthStore.samples.size,
    cloudObjects: (await cloudFiles.list('cloud')).length,
    isSignedIn: logbook.backup.sync.rider() !== null,
    mediaFiles: (await ports.files.list('media')).length,
    importFiles: (await ports.files.list('imports')).length,
    isRecording: logbook.recording.current() !== null,
    isFollowing: await logbook.follow.caughtUp().then(() => logbook.follow.current() !== null),
  };
}
