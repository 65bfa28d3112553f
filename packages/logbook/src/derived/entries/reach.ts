import { extent } from '@bike/core/math/extent';
import { reachSteps } from '@bike/core/segments/reach';
import { rideClimbSteps } from '@bike/core/terrain/climbs';
import { finishPaced } from '@bike/core/track/steps';
import { eq } from 'drizzle-orm';
import { rideReaches } from '../../segments/schema.ts';
import { derivation } from '../derivation.ts';
import { survey } from './ride.ts';

/** Raising its version also times every ride on every course again. */
export const reach = derivation({
  name: 'reach',
  version: 1,
  needs: { survey },
  async compute({ kind, hasPlaces, given: { track }, pace }, inputs) {
    if (kind !== 'ride' || !hasPlaces) return null;
    const [south, north] = extent(track.lat);
    const cells = new Uint8Array((await finishPaced(reachSteps(track), pace)).buffer);
    return { south, north, cells, climbs: await finishPaced(rideClimbSteps(inputs.survey), pace) };
  },
  async store(tx, value, { trip }) {
    if (!value) return;
    await tx.delete(rideReaches).where(eq(rideReaches.tripId, trip.id));
    await tx.insert(rideReaches).values({ tripId: trip.id, ...value });
  },
});
