import { profileSteps } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import { figureSteps } from '@bike/core/figures/figures';
import type { LatLon } from '@bike/core/geo/distance';
import type { Pace } from '@bike/core/pace';
import { sliceTrack } from '@bike/core/track/edit';
import { fractionalIndexOf } from '@bike/core/track/interpolation';
import { finishPaced } from '@bike/core/track/steps';
import { distanceSteps, surveySteps } from '@bike/core/track/survey';
import type { Track } from '@bike/core/track/track';
import { legsAlong } from '@bike/routing/match';
import type { Network } from '@bike/routing/network';
import { planLeg } from '@bike/routing/plan';
import type { Leg, PlanOptions } from '@bike/routing/plan';
import { routeOf } from '@bike/routing/route';
import type { PlannedRoute } from '@bike/routing/route';
import type { Link } from '@bike/routing/sketch';

/** A route with what the planner shows of it. It has heights everywhere or nowhere. */
export interface DrawnRoute extends PlannedRoute {
  readonly climbM: number | null;
  readonly profile: Profile;
  /** Where the bike is walked. */
  readonly walks: readonly Track[];
}

/** Throws a `RouteError`. */
export async function legsOfLink(
  network: Network,
  link: Link,
  [from, to]: readonly LatLon[],
  options: PlanOptions,
): Promise<readonly Leg[]> {
  if (link.kind !== 'kept')
    return [link.kind === 'straight' ? { line: [from, to] } : await planLeg(network, from, to, options)];
  const distancesM = await finishPaced(distanceSteps(link.line), options.pace);
  return legsAlong(network, { track: link.line, distancesM }, options);
}

export async function drawnRoute(
  legs: readonly Leg[],
  network: Network,
  options: PlanOptions & { pace: Pace },
): Promise<DrawnRoute> {
  const { pace } = options;
  const route = await routeOf(legs, network.source, options);
  const track = route.track.elevM?.some(Number.isNaN) ? { ...route.track, elevM: null } : route.track;
  const survey = await finishPaced(surveySteps({ track, pauses: [] }), pace);
  const indexAt = (metres: number): number => Math.round(fractionalIndexOf(survey.distancesM, metres));
  return {
    ...route,
    track,
    climbM: (await finishPaced(figureSteps(survey), pace)).elevGainM,
    profile: await finishPaced(profileSteps(survey), pace),
    walks: route.sections
      .filter(({ isWalk }) => isWalk)
      .map(({ fromM, toM }) => sliceTrack(track, { start: indexAt(fromM), end: indexAt(toM) + 1 })),
  };
}
