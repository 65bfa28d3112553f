import { encodeDigest } from '@bike/core/digest/codec';
import { digestOf } from '@bike/core/digest/digest';
import { tripDigests } from '../../digests/schema.ts';
import { derivation } from '../derivation.ts';
import { survey } from './ride.ts';

export const digest = derivation({
  name: 'digest',
  version: 1,
  needs: { survey },
  async compute(_, inputs) {
    const content = digestOf(inputs.survey);
    return { content, data: encodeDigest(content) };
  },
  async store(tx, { data }, { trip }) {
    await tx
      .insert(tripDigests)
      .values({ tripId: trip.id, data })
      .onConflictDoUpdate({ target: tripDigests.tripId, set: { data } });
  },
});
