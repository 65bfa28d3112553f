import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetByM } from '@bike/core/geo/distance';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { HOME, rideBetween, WORK } from '../support/between.ts';
import { openDevice, tripDraft } from '../support/device.ts';

const POTSDAM = { lat: 52.3989, lon: 13.0657 };

test('each ride gets the most remarkable fact that is true of it', async (t) => {
  const { logbook } = await openDevice(t);
  let day = -100;
  async function factOf(from, to, speedMps = 6, fields = {}) {
    const ride = rideBetween(from, to, { day: day++, speedMps });
    return (await logbook.facts()).bestOf((await logbook.trips.add(tripDraft({ ride, ...fields }))).id);
  }
  assert.deepEqual(await factOf(HOME, WORK), { kind: 'first-ride' });
  assert.equal((await factOf(HOME, WORK, 6.5)).kind, 'week');
  await factOf(HOME, WORK);
  assert.deepEqual(await factOf(HOME, WORK, 7), { kind: 'fastest-on-route', rides: 4 });
  assert.equal((await factOf(HOME, WORK, 5)).kind, 'week');
  assert.equal(await factOf(HOME, WORK, 9, { inTotals: false }), null);

  const { value, ...longest } = await factOf(HOME, offsetByM(HOME, 8000, 0));
  assert.deepEqual(
    [longest, Math.round(value / 100)],
    [{ kind: 'record', span: 'all', record: 'longestRide' }, 80],
  );
  assert.deepEqual(await factOf(POTSDAM, offsetByM(POTSDAM, 500, 0)), { kind: 'new-town', town: 'Potsdam' });

  const entry = {
    startedAtMs: RIDE_START_MS + day++ * DAY_MS,
    movingS: 80_000,
    elevGainM: null,
    isIndoor: false,
  };
  await (await logbook.manualRides()).enter({ ...entry, distanceM: 466_000 });
  assert.deepEqual(await factOf(WORK, HOME), { kind: 'milestone', distanceM: 500_000 });
});
