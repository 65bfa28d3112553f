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
  compute: async ({ source, hasPlaces, given, pace }) =>
    hasFoundPauses(source, given)
      ? await finishPaced(filePauseSteps(given.track, hasPlaces), pace)
      : given.pauses,
  async store(tx, found, { trip }) {
    await tx
      .insert(tripPauses)
      .values({ tripId: trip.id, pauses: found })
      .onConflictDoUpdate({ target: tripPauses.tripId, set: { pauses: found } });
  },
});

export const survey = derivation({
  name: 'survey',
  version: 2,
  needs: { pauses },
  compute: ({ given: { track }, pace }, inputs) => finishPaced(surveySteps({ track, ...inputs }), pace),
});
