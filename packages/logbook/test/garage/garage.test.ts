import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@bike/core/time/durations';
import { bikeForNewRide } from '../../src/garage/shelves.ts';
import { openContext } from '../../src/context.ts';
import { TEST_NOW_MS } from '../support/clock.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { settle } from '../support/riders.ts';
import { openPair } from '../support/synced-pair.ts';

const rideOf = (bike, hoursAgo, fields) =>
  tripDraft({ bike, ride: { points: 100, startMs: TEST_NOW_MS - hoursAgo * HOUR_MS }, ...fields });
const part = (bike, name, fields) => ({
  ...{ bike, name, sinceDay: '2026-06-01', extraM: 0, everyM: null, everyMonths: null },
  ...fields,
});
const namesOf = (wear) => wear.map((each) => each.part.name).sort();

test('a part wears by its bike’s rides since it was fitted, and starts afresh when serviced', async (t) => {
  const { logbook, clock } = await openDevice(t);
  const garage = await logbook.garage();
  const { distanceM } = await logbook.trips.add(rideOf('road', 2));
  await logbook.trips.add(rideOf('Road', 24 * 30));
  await logbook.trips.add(rideOf('Gravel', 3));
  await logbook.trips.add(rideOf('Road', 4, { inTotals: false }));
  await garage.savePart(part('Road', 'Chain', { extraM: 100, everyM: distanceM + 50 }));
  const [worn] = await garage.parts('Road');
  assert.deepEqual([worn.wornM, worn.isDue], [distanceM + 100, true]);

  await garage.markServiced(worn.part.id);
  const [fresh] = await garage.parts('Road');
  assert.deepEqual([fresh.wornM, fresh.part.services], [0, [{ day: '2026-06-17', afterM: worn.wornM }]]);
  clock.advance(2 * HOUR_MS);
  await garage.savePart({ ...fresh.part, name: 'Waxed chain' }, fresh.part.id);
  await logbook.trips.add(rideOf('Road', -1, { isIndoor: true }));
  assert.equal((await garage.parts('Road'))[0].wornM, distanceM);
});

test('details and parts follow a rename and a merge, and go with the bike', async (t) => {
  const { logbook } = await openDevice(t);
  const garage = await logbook.garage();
  const { distanceM } = await logbook.trips.add(rideOf('Road', 2));
  await garage.describe('ROAD', { startingM: 1000, isRetired: true });
  await garage.describe(' Spare ', { startingM: 500 });
  await garage.savePart(part('Road', 'Chain'));
  await garage.savePart(part('Spare', 'Tyres'));

  await garage.rename('Road', 'Racer');
  await garage.rename('Racer', 'RACER');
  assert.deepEqual((await garage.bikes())[0], {
    ...{ name: 'RACER', trips: 1, distanceM: distanceM + 1000, startingM: 1000, isRetired: true },
  });
  assert.equal(await garage.rename('RACER', 'spare'), 'Spare');
  assert.deepEqual(await garage.bikes(), [
    { name: 'Spare', trips: 1, distanceM: distanceM + 1500, startingM: 1500, isRetired: false },
  ]);
  assert.deepEqual(namesOf(await garage.parts('Spare')), ['Chain', 'Tyres']);

  await assert.rejects(garage.rename('Spare', ' '));
  await garage.remove('Spare');
  assert.deepEqual([await garage.bikes(), await garage.partsInUse()], [[], []]);
});

test('the ride that wears a part out says so, once', async (t) => {
  const { logbook, ports } = await openDevice(t);
  const { distanceM } = await logbook.trips.add(rideOf('Road', 9));
  await (await logbook.garage()).savePart(part('Road', 'Chain', { everyM: 2.5 * distanceM }));
  const alertsAfter = async (change) => {
    await change;
    await logbook.reminders.idle();
    return ports.presenter.presented.splice(0);
  };
  assert.deepEqual(await alertsAfter(logbook.trips.add(rideOf('Road', 7))), []);
  const other = await logbook.trips.add(rideOf('Gravel', 5));
  const worn = [{ kind: 'part-worn', parts: [{ name: 'Chain', bike: 'Road' }] }];
  assert.deepEqual(await alertsAfter(logbook.trips.bikes.assign([other.id], 'Road')), worn);
  await logbook.trips.remove([other.id]);
  assert.deepEqual(await alertsAfter(logbook.trips.add(rideOf('Road', 3))), worn);
  assert.deepEqual(await alertsAfter(logbook.trips.add(rideOf('Road', 1))), []);
});

test('imported rides that wear a part out say so, and those from before it was fitted do not', async (t) => {
  const { logbook, ports } = await openDevice(t);
  const { distanceM } = await logbook.trips.add(rideOf('Road', 9));
  await (await logbook.garage()).savePart(part('Road', 'Chain', { everyM: 2.5 * distanceM }));
  async function alertsAfterImporting(...daysAgo) {
    const drafts = daysAgo.map((days) => rideOf('Road', 24 * days, { source: 'imported' }));
    await Promise.all(drafts.map((draft) => logbook.trips.add(draft)));
    await logbook.reminders.idle();
    return ports.presenter.presented.splice(0).length;
  }
  assert.equal(await alertsAfterImporting(3, 4), 1);
  assert.equal(await alertsAfterImporting(40), 0);
});

test('a date is announced at nine that morning, and a retired bike neither reminds nor gets new rides', async (t) => {
  const device = await openDevice(t);
  const { scheduled } = device.ports.presenter;
  await device.logbook.trips.add(rideOf('Road', 2));
  let garage = await device.logbook.garage();
  await garage.savePart(part('Road', 'Sealant', { everyMonths: 1 }));
  await garage.savePart(part('Road', 'Service', { everyMonths: 6 }));
  async function next() {
    await device.logbook.reminders.idle();
    const cue = scheduled.get('service-date');
    return cue && [cue.parts[0].name, new Date(device.clock.nowMs() + cue.inS * 1000).toISOString()];
  }
  assert.deepEqual(await next(), ['Sealant', '2026-07-01T07:00:00.000Z']);

  device.clock.advance(14 * DAY_MS);
  await (await device.relaunch()).resume();
  garage = await device.logbook.garage();
  assert.deepEqual(await next(), ['Service', '2026-12-01T08:00:00.000Z']);
  assert.deepEqual(namesOf((await garage.partsInUse()).filter(({ isDue }) => isDue)), ['Sealant']);

  assert.equal(await bikeForNewRide(await openContext(device.ports)), 'Road');
  await garage.describe('Road', { isRetired: true });
  assert.deepEqual([await next(), await garage.partsInUse()], [undefined, []]);
  assert.equal(await bikeForNewRide(await openContext(device.ports)), null);
});

test('a part added on one device while another renames its bike is not lost', async (t) => {
  const { a, b } = await openPair(t);
  const [here, there] = [await a.logbook.garage(), await b.logbook.garage()];
  async function sync() {
    for (const device of [a, b, a]) {
      await device.logbook.backup.sync.syncNow();
      await settle(device);
    }
  }
  await here.describe('Road', { startingM: 1000 });
  await sync();
  await here.rename('Road', 'Racer');
  await there.savePart(part('Road', 'Chain'));
  await sync();
  assert.deepEqual(
    (await there.bikes()).map(({ name }) => name),
    ['Racer', 'Road'],
  );
  await there.rename('Road', 'Racer');
  await sync();
  assert.deepEqual(namesOf(await here.parts('Racer')), ['Chain']);
  assert.deepEqual(
    (await here.bikes()).map(({ distanceM }) => distanceM),
    [1000],
  );
});
