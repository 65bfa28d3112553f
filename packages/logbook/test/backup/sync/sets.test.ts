import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settle } from '../../support/riders.ts';
import { get, openPair } from '../../support/synced-pair.ts';

/** Both devices hold `before`, and then each makes its edits without a connection. */
async function editedApart(t, field, before, editsOfA, editsOfB) {
  const { a, b, trip } = await openPair(t);
  await a.logbook.trips.edit(trip.id, { [field]: before });
  await settle(a, b);
  for (const [device, edits] of [
    [a, editsOfA],
    [b, editsOfB],
  ]) {
    device.ports.network.set('offline');
    for (const members of edits) await device.logbook.trips.edit(trip.id, { [field]: members });
  }
  return { a, b, trip };
}

async function meet(a, b) {
  for (const device of [a, b]) {
    device.ports.network.set('unmetered');
    await settle(device);
  }
  await settle(a, b, a, b);
}

for (const [what, field, before, editsOfA, editsOfB, expected] of [
  [
    'a removed tag stays removed',
    'tags',
    ['Club', 'Rain'],
    [['Club']],
    [['Club', 'Rain', 'Sun']],
    ['Club', 'Sun'],
  ],
  ['each removes one tag', 'tags', ['Club', 'Rain'], [['Club']], [['Rain']], []],
  ['a tag that was put back stays', 'tags', ['Club'], [['Sun']], [[], ['Club']], ['Club', 'Sun']],
  ['a respelt tag stays', 'tags', ['Club'], [['club']], [['Club', 'Sun']], ['Sun', 'club']],
  ['a stage stays out of its tour', 'tourIds', ['alps'], [['alps', 'coast']], [[]], ['coast']],
])
  test(`when two devices change a set apart, ${what}`, async (t) => {
    const { a, b, trip } = await editedApart(t, field, before, editsOfA, editsOfB);
    await meet(a, b);
    for (const device of [a, b]) assert.deepEqual((await get(device, trip))[field], expected);
  });

test('a removed tag stays removed when the trip was also repaired', async (t) => {
  const { a, b, trip } = await editedApart(
    t,
    'tags',
    ['Club', 'Rain'],
    [['Club']],
    [['Club', 'Rain', 'Sun']],
  );
  const [trimmed] = await a.logbook.repair.applyTo(trip.id, { type: 'cut', ranges: [{ start: 0, end: 10 }] });
  await meet(a, b);
  for (const device of [a, b]) assert.deepEqual((await get(device, trimmed)).tags, ['Club', 'Sun']);
});
