import type { LatLon } from '@bike/core/geo/distance';
import type { Pace } from '@bike/core/pace';
import { drivesOnLeftIn } from './driving-side.ts';
import type { Network } from './network.ts';
import { PROFILES } from './profiles.ts';
import type { ProfileName } from './profiles.ts';
import { findSteps } from './search/search.ts';
import type { SearchOptions, Step } from './search/search.ts';
import { snap } from './search/snap.ts';
import { spotsOf } from './search/step-shape.ts';
import { positionOfSpot } from './tiles.ts';

export interface PlanOptions {
  readonly profile: ProfileName;
  /** The IANA zone at the start, which tells the side of the road. */
  readonly timeZone: string;
  readonly pace?: Pace;
}

/** The way from one of a route's points to the next. A planner keeps these, and plans again only what an edit touches. */
export type Leg =
  { readonly steps: readonly Step[] } | { readonly steps?: undefined; readonly line: readonly LatLon[] };

export function positionsOfLeg(leg: Leg): readonly LatLon[] {
  return leg.steps ? leg.steps.flatMap((step) => spotsOf(step).map(positionOfSpot)) : leg.line;
}

export function searchOptionsOf({ profile, timeZone, pace }: PlanOptions): SearchOptions {
  return { profile: PROFILES[profile], drivesOnLeft: drivesOnLeftIn(timeZone), pace };
}

/** Throws a `RouteError`. */
export async function planLeg(
  network: Network,
  from: LatLon,
  to: LatLon,
  options: PlanOptions,
  adjust?: SearchOptions['adjust'],
): Promise<{ readonly steps: readonly Step[] }> {
  network.trim();
  const [start, goal] = [await snap(network, from, options.pace), await snap(network, to, options.pace)];
  return { steps: await findSteps(network, start, goal, { ...searchOptionsOf(options), adjust }) };
}

export async function planLegs(
  network: Network,
  points: readonly LatLon[],
  options: PlanOptions,
): Promise<Leg[]> {
  const legs: Leg[] = [];
  for (let i = 1; i < points.length; i++)
    legs.push(await planLeg(network, points[i - 1], points[i], options));
  return legs;
}
