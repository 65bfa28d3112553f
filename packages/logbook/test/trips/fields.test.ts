import assert from 'node:assert/strict';
import { test } from 'node:test';
import { portableFields } from '../../src/serialization/portable-trip.ts';
import { EDITABLE_FIELDS, FIELD_NAMES, INHERITED_FIELDS, pickFields } from '../../src/trips/field-values.ts';
import { tripDraft } from '../support/device.ts';
import { openCloud, settle } from '../support/riders.ts';

/** For each field a value that no default gives. */
const SAVED = {
  id: '0c000000-0000-4000-8000-000000000001',
  name: 'Coast road',
  notes: 'Headwind',
  bike: 'Tourer',
  tags: ['Coast', 'Holiday'],
  tourIds: ['coast'],
  filing: { name: 'To work', formerName: 'Berlin', tag: 'Commute' },
  inTotals: false,
  sport: 'running',
  isIndoor: true,
  isConfirmedRide: true,
  hasPlaces: true,
  kind: 'ride',
  source: 'imported',
  followedTripId: '0c000000-0000-4000-8000-000000000002',
  timeZone: 'Asia/Tokyo',
  waypoints: [{ lat: 52.5, lon: 13.4, name: 'Café', kind: 'Food', note: null, elevM: 40 }],
  laps: [{ startMs: 1, endMs: 2 }],
  startedAtMs: 1_700_000_000_000,
  startPlace: 'Somewhere',
  updatedAtMs: 1_700_000_100_000,
  identity: { stretches: [{ outing: 'coast', from: 0, to: 1e13 }], chosenAtMs: 5 },
  history: { fields: { name: [[1, 2]] }, media: {} },
};
const EDITED = {
  name: 'Hill road',
  notes: 'Tailwind',
  bike: null,
  tags: ['Hills'],
  tourIds: [],
  filing: null,
  inTotals: true,
  sport: 'cycling',
  isIndoor: false,
  isConfirmedRide: false,
};

test('every field reaches another device, and goes through edits, a split and its undo as its role says', async (t) => {
  assert.deepEqual([Object.keys(SAVED), Object.keys(EDITED)], [FIELD_NAMES, EDITABLE_FIELDS]);
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  const { id } = await a.logbook.trips.add(tripDraft(SAVED));
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  await b.logbook.backup.sync.restore();
  await settle(b);
  const { trips, repair } = b.logbook;
  assert.deepEqual(pickFields(FIELD_NAMES, await trips.get(id)), SAVED);

  const [, second] = await repair.applyTo(id, { type: 'split', at: 300 });
  const carried = [...EDITABLE_FIELDS, ...INHERITED_FIELDS];
  assert.deepEqual(pickFields(carried, second), { ...pickFields(carried, SAVED), name: 'Coast road (2)' });

  await trips.edit(second.id, { ...EDITED, timeZone: 'UTC' });
  assert.equal((await trips.get(second.id)).timeZone, SAVED.timeZone);
  await repair.undo(second.id);
  await settle(b);
  await a.logbook.resume();
  await settle(a);
  assert.deepEqual(pickFields(carried, await a.logbook.trips.get(id)), {
    ...pickFields(carried, SAVED),
    ...EDITED,
    notes: 'Headwind\n\nTailwind',
  });
});

test('an object from before a field existed gets its default, and device-local columns never travel', () => {
  const parsed = portableFields.parse({ ...SAVED, bike: undefined, cloudState: 'synced' });
  assert.deepEqual(parsed, { ...SAVED, bike: null });
});
