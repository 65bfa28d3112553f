import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@bike/core/time/durations';
import { openDevice, tripDraft } from '../support/device.ts';

const rideOn = (day, fields) =>
  tripDraft({ ride: { points: 100, startMs: Date.parse(`${day}T08:00Z`) }, ...fields });
const rides = (span, target, countsIndoor = false) => ({ span, measure: 'trips', target, countsIndoor });

async function standings({ logbook }, ...choice) {
  const progress = await (await logbook.goals()).progress(await logbook.overview.period(...choice));
  return progress.map(({ goal, done, state }) => `${goal.span} ${done} ${state}`);
}

test('goals count their own period’s rides, outlast a restart, and judge no period from before them', async (t) => {
  const device = await openDevice(t);
  const { trips, settings } = device.logbook;
  await settings.update({ weekStart: 1 });
  for (const day of ['2026-01-05', '2026-06-10', '2026-06-15', '2026-06-16']) await trips.add(rideOn(day));
  await trips.add(rideOn('2026-06-17', { isIndoor: true }));
  await trips.add(rideOn('2026-06-17', { inTotals: false }));
  const goals = await device.logbook.goals();
  for (const goal of [rides('year', 100), rides('month', 4, true), rides('week', 3)]) await goals.set(goal);

  await device.relaunch();
  assert.deepEqual(await standings(device, 'week'), ['week 2 ahead', 'month 4 reached', 'year 4 behind']);
  assert.deepEqual(await standings(device, 'week', '2026-06-10'), []);
  device.clock.advance(7 * DAY_MS);
  assert.deepEqual(await standings(device, 'week', '2026-06-17'), ['week 2 missed']);
});

test('a changed goal takes the old one’s place, and one without a target changes nothing', async (t) => {
  const goals = await (await openDevice(t)).logbook.goals();
  await goals.set(rides('week', 3));
  await goals.set(rides('month', 12), goals.list()[0]);
  await assert.rejects(goals.set(rides('year', 0), goals.list()[0]));
  assert.deepEqual(
    goals.list().map(({ span, target }) => [span, target]),
    [['month', 12]],
  );
  await goals.remove(goals.list()[0]);
  assert.deepEqual(goals.list(), []);
});
