import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importAll, libraryOf, offer } from '../support/archives.ts';
import { HOME, nameHomeAndWork, rideBetween, WORK } from '../support/between.ts';
import { openDevice, tripDraft } from '../support/device.ts';

test('Export everything holds tours, tags, named places and rides entered by hand', async (t) => {
  const [source, wiped] = [await openDevice(t), await openDevice(t)];
  const { trips, exports } = source.logbook;
  const commute = await trips.add(tripDraft({ name: 'Morning Ride', ride: rideBetween(HOME, WORK) }));
  await nameHomeAndWork(source.logbook);
  const entry = { startedAtMs: 1e12, distanceM: 42_000, movingS: 7200, elevGainM: 380, isIndoor: false };
  const entered = await (await source.logbook.manualRides()).enter(entry, { tags: ['Club'] });
  const tours = await source.logbook.tours();
  const id = await tours.create('Alps');
  await tours.add(id, [commute.id, entered.id]);
  await tours.editNotes(id)('Pack light');

  await importAll(wiped.logbook, [offer((await exports.exportEverything()).file)]);
  await wiped.logbook.outbox.idle();
  assert.deepEqual(await libraryOf(wiped), await libraryOf(source));
  assert.deepEqual(wiped.logbook.commutes.places(), source.logbook.commutes.places());
  const tour = await (await wiped.logbook.tours()).find(id);
  assert.deepEqual(tour, await tours.find(id));
  assert.deepEqual(
    tour.rides.map(({ tags }) => tags),
    [['Club'], ['Commute']],
  );
});
