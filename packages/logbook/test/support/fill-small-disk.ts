// Run with the temporary folder on a small file system of its own. Prints what each step left.
import { appendFileSync, statfsSync } from 'node:fs';
import { join } from 'node:path';
import { isDiskFull } from '../../src/errors.ts';
import { openDevice, tripDraft } from './device.ts';

const device = await openDevice(null);
const { trips, room } = device.logbook;
const unlessFull = (error) => {
  if (!isDiskFull(error)) throw error;
};
function fillTheRest() {
  try {
    for (;;) appendFileSync(join(device.dir, 'other apps'), Buffer.alloc(4096));
  } catch (error) {
    unlessFull(error);
  }
}

await room.prepare();
const ids = [];
for (let seed = 1; ; seed++) {
  const trip = await trips
    .add(tripDraft({ ride: { seed, points: 20_000, sensors: true } }))
    .catch(unlessFull);
  if (!trip) break;
  ids.push(trip.id);
}
const rounds = [];
for (const some of [ids.slice(0, 1), ids.slice(1, 4), ids.slice(4)]) {
  fillTheRest();
  await trips.remove(some);
  await trips.erase(some);
  const { bavail, bsize } = statfsSync(device.dir);
  rounds.push({ left: (await trips.ids({})).length, freeBytes: bavail * bsize });
}
console.log(JSON.stringify({ saved: ids.length, rounds }));
await device.dispose();
