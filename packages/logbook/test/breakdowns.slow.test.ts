import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { ride } from '@bike/core/testing/fixes';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { stravaGpx } from '@bike/core/testing/route-files';
import { problemOf } from '../src/errors.ts';
import { importAll, offer, offerContent } from './support/archives.ts';
import { breakAtWrite } from './support/breakdowns.ts';
import { copyOf, livedInDevice, outcomeOf, photo } from './support/lived-in-device.ts';
import { rideOn } from './support/recording.ts';
import { trackOfDay } from './support/strava-archive.ts';

const GPX = offerContent('ride.gpx', stravaGpx(trackOfDay(9, 40)));

async function rideAndStop(device) {
  await device.logbook.recording.start();
  await rideOn(device, [ride(30)]);
  await device.logbook.recording.stop();
}

/** As the screen does, it lets go of the files of an import that did not start. */
async function startOrLeave({ imports }, file) {
  const prepared = await imports.bulk.prepare([file]);
  await prepared.start({ otherSports: false, settings: true }).finally(prepared.discard);
}

/** Each is `act(logbook, ids, prepared)`, or that with a `prepare(device)` that is not broken. */
const ACTIONS = {
  'starting a ride': ({ recording }) => recording.start(),
  'saving a ride': { prepare: rideAndStop, act: ({ recording }) => recording.save('New') },
  'discarding a ride': { prepare: rideAndStop, act: ({ recording }) => recording.discard() },
  'editing a trip': ({ trips }, { synced }) => trips.edit(synced, { name: 'Renamed', inTotals: false }),
  'deleting a trip': ({ trips }, { synced }) => trips.remove([synced]),
  'restoring a trip': ({ trips }, { deleted }) => trips.restore([deleted]),
  'erasing a trip': ({ trips }, { deleted }) => trips.erase([deleted]),
  'renaming a bike': ({ trips }) => trips.bikes.rename('Gravel', 'Road'),
  'changing settings': ({ settings }) => settings.update({ units: 'imperial', autoPause: false }),
  'attaching a file': ({ media }, { synced }) => media.attachFiles(synced, [photo(3)]),
  'attaching from the library': {
    prepare: ({ ports }) => ports.mediaLibrary.add({ takenAtMs: RIDE_START_MS + 5000 }),
    act: ({ media }, { synced }, asset) => media.attachAssets(synced, [asset]),
  },
  'detaching a photo': async ({ media, trips }, { synced }) =>
    media.detach(synced, (await trips.media(synced))[0].id),
  'importing a file': async ({ imports }) => imports.save(await imports.preview(await GPX.open())),
  'importing many files': (logbook) => startOrLeave(logbook, GPX),
  'importing an archive': {
    async prepare({ logbook, ids }) {
      await logbook.trips.restore([ids.deleted]);
      const { file } = await logbook.exports.exportEverything();
      await logbook.trips.remove([ids.deleted]);
      await logbook.trips.erase([ids.deleted]);
      return file;
    },
    act: (logbook, _, file) => startOrLeave(logbook, offer(file)),
  },
  'undoing an import': {
    prepare: ({ logbook }) => importAll(logbook, [GPX]),
    act: ({ imports }) => imports.bulk.undo(),
  },
  'exporting a trip': ({ exports }, { synced }) => exports.exportTrip(synced, 'gpx'),
  'exporting everything': ({ exports }) => exports.exportEverything(),
  'hiding a place': ({ sharing }) => sharing.areas.hide([{ lat: 52.5, lon: 13.4 }]),
  'following a trip': ({ follow }, { synced }) => follow.start(synced),
  'splitting a trip': ({ repair }, { synced }) => repair.applyTo(synced, { type: 'split', at: 20 }),
  'uploading a trip': ({ backup }, { local }) => backup.sync.upload(local),
  'backing up all': ({ backup }) => backup.sync.backUpAll(),
  'removing from the cloud': ({ backup }, { synced }) => backup.sync.removeFromCloud(synced),
  'signing out': ({ backup }) => backup.sync.end(),
};

const original = await livedInDevice();
after(original.dispose);

/** Does the action on a fresh copy of the device, breaking its Nth write. */
async function attempt({ prepare, act }, nth, how) {
  const device = await copyOf(original);
  try {
    const prepared = await prepare?.(device);
    await device.logbook.outbox.idle();
    const breakdown = breakAtWrite(device, nth, how);
    const acted = act(device.logbook, device.ids, prepared).then(() => null, problemOf);
    const settled = acted.finally(device.logbook.outbox.idle);
    await (how === 'killed' ? Promise.race([settled, breakdown.struck]) : settled);
    const failure = await Promise.race([acted, Promise.resolve('cut short')]);
    breakdown.mend();
    if (how === 'killed') await device.relaunch();
    return { hasStruck: breakdown.hasStruck, failure, outcome: await outcomeOf(device) };
  } finally {
    await device.dispose();
  }
}

for (const [name, entry] of Object.entries(ACTIONS)) {
  const action = 'act' in entry ? entry : { act: entry };
  test(`${name} is done whole or not at all, at whichever write the disk fills or the app is killed`, async () => {
    const notDone = await attempt({ ...action, act: async () => {} }, Infinity, 'full');
    const done = await attempt(action, Infinity, 'full');
    assert.equal(done.failure, null);
    for (let nth = 1; ; nth++) {
      const full = await attempt(action, nth, 'full');
      if (!full.hasStruck) return assert.ok(nth > 1);
      if (full.failure) assert.deepEqual(full.failure, { code: 'disk-full' });
      assert.deepEqual([nth, full.outcome], [nth, (full.failure ? notDone : done).outcome]);

      const killed = await attempt(action, nth, 'killed');
      const isUndone = killed.failure && isDeepStrictEqual(killed.outcome, notDone.outcome);
      if (!isUndone) assert.deepEqual([nth, killed.outcome], [nth, done.outcome]);
    }
  });
}
