import { userPrefix } from '@bike/protocol/keys';
import { backendCloudStore } from '../../src/backup/client/backend-store.ts';
import { connectBackend } from '../../src/backup/client/backend.ts';
import { writeFile } from '../../src/files/transfer.ts';
import { TEST_NOW_MS } from './clock.ts';
import { tripDraft } from './device.ts';
import { openCloud, settle } from './riders.ts';

export const storeOf = ({ ports }) =>
  backendCloudStore(connectBackend(ports.defaultServerUrl, ports, ports.clock).send);
export const userOf = (device) => device.logbook.backup.sync.rider().userId;
export const get = (device, trip) => device.logbook.trips.get(trip.id);

/** Of its trips and media. */
export async function kindsInCloud(device) {
  return (await storeOf(device).list(userPrefix(userOf(device))))
    .map(({ key }) => key.split('/')[2])
    .filter((kind) => kind !== 'settings.json');
}

export async function mediaItem({ ports }, kind = 'photo', sizeBytes = 2000) {
  const id = ports.newId();
  const filePath = `media/${id}.bin`;
  await writeFile(ports.files, filePath, [new Uint8Array(sizeBytes).fill(7)]);
  return {
    id,
    kind,
    takenAtMs: TEST_NOW_MS,
    lat: 52.5,
    lon: 13.4,
    placedBy: 'exif',
    assetId: null,
    filePath,
  };
}

/** Two devices in step, holding one trip. */
export async function openPair(t, { kinds = [], second } = {}) {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device(second)];
  const media = await Promise.all(kinds.map((kind) => mediaItem(a, kind)));
  const trip = await a.logbook.trips.add(
    tripDraft({ media, notes: 'Headwind', ride: { sensors: true, stops: [{ atPoint: 200, seconds: 90 }] } }),
  );
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  await b.logbook.backup.sync.restore();
  await settle(b);
  return { cloud, a, b, trip, media };
}
