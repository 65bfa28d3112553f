import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '@bike/core/testing/near';
import { needsMetBy, usableFields } from '../../src/dashboard/fields.ts';
import { openPages, PRESETS } from '../../src/dashboard/pages.ts';
import { sunsetMs } from '../../src/dashboard/sunset.ts';
import { portableEntries } from '../../src/serialization/portable-settings.ts';
import { openDevice } from '../support/device.ts';

const presetsOf = (pages) => pages.list().map(({ preset }) => preset);

test('the first page has the five figures and average speed, and more only for a rider with sensors', () => {
  const shownWith = (kinds) =>
    usableFields(PRESETS.standard.fields, new Set(['places', ...needsMetBy(kinds)]));
  const plain = ['speed', 'distance', 'movingTime', 'avgSpeed', 'elevation', 'elapsedTime'];
  assert.deepEqual(shownWith(['speed', 'radar']), plain);
  assert.deepEqual(shownWith(['power']), [...plain, 'cadence', 'power']);
});

test('arranged pages reach another device, with a later release’s field, and reset brings the first ones back', async (t) => {
  const [one, other] = [(await openDevice(t)).logbook.settings, (await openDevice(t)).logbook.settings];
  const [pages, theirs] = [openPages(one), openPages(other)];
  await pages.add('road');
  await pages.add('road');
  await pages.move('road-1', -1);
  await pages.move('standard', -1);
  await pages.remove('tour');
  await pages.change('road-2', { fields: ['wind', 'clock', 'constructor'] });
  await other.merge(portableEntries(one.entries()));
  assert.deepEqual(presetsOf(theirs), ['standard', 'road', 'laps', 'road']);
  assert.deepEqual(usableFields(theirs.list()[3].fields, new Set()), ['clock']);
  await pages.reset();
  await other.merge(portableEntries(one.entries()));
  assert.deepEqual(presetsOf(theirs), ['standard', 'tour', 'laps']);
});

test('sunset is that of the rider’s own day, east and west, and there is none in a polar summer', () => {
  for (const [lat, lon, now, sunset] of [
    [52.52, 13.405, '2026-06-21T06:00+02:00', '2026-06-21T21:33+02:00'],
    [52.52, 13.405, '2026-06-21T23:00+02:00', '2026-06-21T21:33+02:00'],
    [-36.85, 174.76, '2026-06-21T08:00+12:00', '2026-06-21T17:12+12:00'],
    [37.77, -122.42, '2026-06-21T19:00-07:00', '2026-06-21T20:35-07:00'],
  ])
    assertNear(sunsetMs({ lat, lon }, Date.parse(now)), Date.parse(sunset), 120_000);
  assert.equal(sunsetMs({ lat: 69.65, lon: 18.96 }, Date.parse('2026-06-21T12:00Z')), null);
});
