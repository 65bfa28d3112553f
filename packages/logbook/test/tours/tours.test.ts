import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateJpeg } from '@bike/core/testing/media-files';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { dayOfTour } from '../../src/tours/tour.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { memoryFile } from '../support/media-ports.ts';
import { openCloud, settle } from '../support/riders.ts';

const names = (stages) => stages.map(({ name }) => name);

async function withTour({ logbook, clock }) {
  const tours = await logbook.tours();
  const added = [];
  for (const [name, day] of [
    ['Two', 1],
    ['One', 0],
    ['Three', 3],
  ])
    added.push(
      await logbook.trips.add(
        tripDraft({ name, ride: { seed: day + 1, startMs: RIDE_START_MS + day * DAY_MS } }),
      ),
    );
  for (const [name, seed] of [
    ['Pass', 8],
    ['Coast', 9],
  ]) {
    clock.advance(1000);
    added.push(await logbook.trips.add(tripDraft({ name, kind: 'route', ride: { seed } })));
  }
  const [two, one, three, pass, coast] = added;
  const id = await tours.create(' Alps ');
  await tours.add(
    id,
    added.map((trip) => trip.id),
  );
  return { tours, id, one, two, three, pass, coast };
}

test('a tour has its stages in order, their totals and their photos', async (t) => {
  const device = await openDevice(t);
  const { tours, id, one, two, three, pass, coast } = await withTour(device);
  await device.logbook.trips.add(tripDraft({ name: 'Not in it', ride: { seed: 20 } }));
  await device.logbook.trips.edit(three.id, { inTotals: false });
  await device.logbook.media.attachFiles(two.id, [
    { file: memoryFile('col.jpg', generateJpeg({})), fallback: { takenAtMs: two.startedAtMs + 60_000 } },
  ]);
  const tour = await tours.find(id);
  assert.deepEqual(
    [tour.name, names(tour.rides), names(tour.routes)],
    ['Alps', ['One', 'Two', 'Three'], ['Pass', 'Coast']],
  );
  assert.deepEqual(
    tour.rides.map(({ localDate }) => dayOfTour(tour.days, localDate)),
    [1, 2, 4],
  );
  assert.equal(tour.ridden.distanceM, one.distanceM + two.distanceM);
  assert.equal(tour.planned.distanceM, pass.distanceM + coast.distanceM);
  assert.deepEqual(
    (await tours.photos(id)).map(({ stage }) => stage.name),
    ['Two'],
  );
  assert.deepEqual(await tours.list(), [tour]);
  await assert.rejects(tours.create(' '), { problem: { code: 'name-empty' } });

  await tours.remove(id);
  assert.deepEqual([await tours.find(id), await tours.list()], [null, []]);
  assert.equal((await device.logbook.trips.ids({})).length, 6);
});

test('stages stay through a split, a merge, their undo, and deleting and restoring', async (t) => {
  const device = await openDevice(t);
  const { trips, repair } = device.logbook;
  const { tours, id, one, two, three, pass, coast } = await withTour(device);
  const stages = async () => {
    const { rides, routes } = await tours.find(id);
    return names([...rides, ...routes]).join();
  };
  await tours.orderRoutes(id, [coast, pass]);
  await tours.takeOut(id, [one.id]);

  const [merged] = await repair.apply(await repair.planMerge([one.id, two.id]));
  await repair.applyTo(coast.id, { type: 'split', at: 300 });
  assert.equal(await stages(), 'One,Three,Coast (1),Coast (2),Pass');
  await repair.undo(merged.id);
  await trips.remove([three.id]);
  assert.equal(await stages(), 'Two,Coast (1),Coast (2),Pass');
  await trips.restore([three.id]);
  assert.equal(await stages(), 'Two,Three,Coast (1),Coast (2),Pass');
});

test('what two devices do to a tour at the same time is all kept', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  const { tours: onA, id, one, two, three } = await withTour(a);
  await onA.editNotes(id)('Pack light');
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  await b.logbook.backup.sync.restore();
  await settle(b);
  const onB = await b.logbook.tours();
  assert.equal((await onB.find(id)).notes, 'Pack light');

  const saveOnB = onB.editNotes(id);
  await onA.rename(id, 'Across the Alps');
  await onA.editNotes(id)('Rain in Chur');
  await onA.takeOut(id, [three.id]);
  await onA.add(await onA.create('Best days'), [one.id]);
  await settle(a);
  await onB.add(await onB.create('With Kim'), [one.id]);
  await b.logbook.repair.applyTo(two.id, { type: 'split', at: 300 });
  await settle(b);
  await saveOnB('Hut is closed');
  await settle(b, a, b, a);

  for (const tours of [onA, onB]) {
    const all = await tours.list();
    assert.deepEqual(
      all.map(({ name, rides }) => [name, ...names(rides)]),
      [
        ['Across the Alps', 'One', 'Two (1)', 'Two (2)'],
        ['Best days', 'One'],
        ['With Kim', 'One'],
      ],
    );
    assert.deepEqual(all[0].notes.split('\n\n').sort(), ['Hut is closed', 'Rain in Chur']);
  }
});
