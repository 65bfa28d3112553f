import { encodePauseSteps } from '@bike/core/pauses/codec';
import { filePauseSteps } from '@bike/core/pauses/file-pauses';
import type { Ride } from '@bike/core/track/ride';
import { finishPaced } from '@bike/core/track/steps';
import { surveySteps } from '@bike/core/track/survey';
import { tripPauses } from '../../trips/schema.ts';
import type { Trip } from '../../trips/trip.ts';
import { derivation } from '../derivation.ts';

/**
 * An import's pauses are found from its track, whatever rules found those that it arrives with. A recording's
 * came from fixes and presses that are gone, so they stay, also where it was merged with an import.
 */
export function hasFoundPauses(source: Trip['source'], ride: Ride): boolean {
  return source === 'imported' && ride.pauses.every(({ kind }) => kind === 'auto');
}

export const pauses = derivation({
  name: 'pauses',
  version: 2,
  needs: {},
  async compute({ source, hasPlaces, given, pace }) {
    if (!hasFoundPauses(source, given)) return { list: given.pauses, found: null };
    const list = await finishPaced(filePauseSteps(given.track, hasPlaces), pace);
    return { list, found: await finishPaced(encodePauseSteps(list), pace) };
  },
  async store(tx, { list, found }, { trip }) {
    const row = { pauses: found ? [] : list, found };
    await tx
      .insert(tripPauses)
      .values({ tripId: trip.id, ...row })
      .onConflictDoUpdate({ target: tripPauses.tripId, set: row });
  },
});

export const survey = derivation({
  name: 'survey',
  version: 2,
  needs: { pauses },
  compute: ({ given: { track }, pace }, inputs) =>
    finishPaced(surveySteps({ track, pauses: inputs.pauses.list }), pace),
});
