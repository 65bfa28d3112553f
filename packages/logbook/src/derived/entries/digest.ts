import { encodeDigestSteps } from '@bike/core/digest/codec';
import { digestSteps } from '@bike/core/digest/digest';
import { finishPaced } from '@bike/core/track/steps';
import { tripDigests } from '../../digests/schema.ts';
import { derivation } from '../derivation.ts';
import { survey } from './ride.ts';

export const digest = derivation({
  name: 'digest',
  version: 2,
  needs: { survey },
  async compute({ pace }, inputs) {
    const content = await finishPaced(digestSteps(inputs.survey), pace);
    return { content, data: await finishPaced(encodeDigestSteps(content), pace) };
  },
  async store(tx, { data }, { trip }) {
    await tx
      .insert(tripDigests)
      .values({ tripId: trip.id, data })
      .onConflictDoUpdate({ target: tripDigests.tripId, set: { data } });
  },
});
