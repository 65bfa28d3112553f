import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateRide } from '@bike/core/testing/rides';
import { identityOf, newIdentity, overlap } from '../../src/trips/identity.ts';
import { openDevice, tripDraft } from '../support/device.ts';

test('a route is known by its line, also against one with the same start, end and number of points', async (t) => {
  const { trips } = (await openDevice(t)).logbook;
  const [ride, detour] = [generateRide(), generateRide()];
  detour.track.lat[100] += 0.0001;
  const saved = await trips.add(tripDraft({ kind: 'route', ride }));
  assert.deepEqual(identityOf(saved), newIdentity(ride.track, saved));
  assert.ok(!overlap(identityOf(saved), newIdentity(detour.track, saved)));
});

test('a route of the first release keeps its identity under new rules for distance', async (t) => {
  const { trips } = (await openDevice(t)).logbook;
  const saved = await trips.add(tripDraft({ kind: 'route', identity: null }));
  const found = await trips.overlapping(identityOf({ ...saved, distanceM: saved.distanceM / 2 }));
  assert.deepEqual(
    found.map(({ id }) => id),
    [saved.id],
  );
});
