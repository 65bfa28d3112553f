import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';
import { METRES_PER_MILE } from '../units/units.ts';
import { profileSteps } from './profile.ts';
import type { Profile } from './profile.ts';
import { routeLineSteps } from './route-line.ts';
import type { RouteLine } from './route-line.ts';
import { splitsOf } from './splits.ts';
import type { Split } from './splits.ts';
import { stopSteps } from './stops.ts';
import type { Stop } from './stops.ts';

export const DIGEST_LINE_POINTS = 1500;

/** All that is shown of a saved ride. Apart from the stops, its size does not grow with the ride. */
export interface Digest {
  readonly line: RouteLine;
  readonly profile: Profile;
  readonly stops: readonly Stop[];
  readonly splits: { readonly metric: readonly Split[]; readonly imperial: readonly Split[] };
}

export function* digestSteps(survey: Survey): Steps<Digest> {
  return {
    line: yield* routeLineSteps(survey, DIGEST_LINE_POINTS),
    profile: yield* profileSteps(survey),
    stops: yield* stopSteps(survey),
    splits: { metric: splitsOf(survey, 1000), imperial: splitsOf(survey, METRES_PER_MILE) },
  };
}
