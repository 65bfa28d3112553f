import { squaresOf } from '@bike/core/heatmap/squares';
import { tallyBefore, tallyOf } from '../../overview/counting.ts';
import { rideSquares } from '../../overview/schema.ts';
import { changeVisits, storedSquares } from '../../overview/squares.ts';
import { derivation } from '../derivation.ts';
import { trace } from './heat.ts';

export const squares = derivation({
  name: 'squares',
  version: 1,
  needs: { trace },
  compute: async ({ hasPlaces }, inputs) => (hasPlaces && inputs.trace ? squaresOf(inputs.trace) : []),
  async store(tx, value, { trip }) {
    const before = await storedSquares(tx, trip.id);
    if (before.join() === value.join()) return;
    await tx
      .insert(rideSquares)
      .values({ tripId: trip.id, squares: value })
      .onConflictDoUpdate({ target: rideSquares.tripId, set: { squares: value } });
    if (tallyOf(trip) !== 'road') return;
    if (before.length > 0) await changeVisits(tx, trip, before, -1);
    await changeVisits(tx, trip, value, 1);
  },
  async onChange(tx, event) {
    const isIn = tallyOf(event.trip) === 'road';
    if (isIn === (tallyBefore(event) === 'road')) return;
    await changeVisits(tx, event.trip, await storedSquares(tx, event.trip.id), isIn ? 1 : -1);
  },
});
