import type { Surface, WayKind } from './graph/ways.ts';

export const PROFILE_NAMES = ['quiet', 'road', 'gravel', 'shortest'] as const;
export type ProfileName = (typeof PROFILE_NAMES)[number];

/** What a way costs, in metres of the best way. No factor is under 1, or the search could miss the best route. */
export interface Profile {
  readonly kinds: Readonly<Record<WayKind, number>>;
  readonly surfaces: Readonly<Record<Surface, number>>;
  /** On top, where the bike is walked: on a footway, or against a one-way street. */
  readonly walking: number;
  /** For each metre of climb. */
  readonly climbM: number;
  /** For a right-angled turn at a junction. */
  readonly turnM: number;
  /** What a route usually costs for each metre as the crow flies. A long search aims by it. */
  readonly usual: number;
}

const kinds = (
  ...[trunk, primary, secondary, tertiary, minor, service, track, cycleway, path, footway, steps]: number[]
): Profile['kinds'] => ({
  ...{ trunk, primary, secondary, tertiary, minor, service },
  ...{ track, cycleway, path, footway, steps },
});

// prettier-ignore
export const PROFILES: Record<ProfileName, Profile> = {
  //                       trunk primary secondary tertiary minor service track cycleway path footway steps
  quiet:    { kinds: kinds(8,    3,      2,        1.4,     1.1,  1.3,    1.2,  1,       1.6, 1.4,    8), surfaces: { paved: 1,    unknown: 1,   unpaved: 1.5 }, walking: 3.5, climbM: 12, turnM: 15, usual: 1.6 },
  road:     { kinds: kinds(6,    1.7,    1.15,     1,       1.1,  1.7,    1.6,  1.1,     2,   2.5,   12), surfaces: { paved: 1,    unknown: 1,   unpaved: 8   }, walking: 4,   climbM: 5,  turnM: 30, usual: 1.55 },
  gravel:   { kinds: kinds(8,    3,      2,        1.5,     1.2,  1.3,    1,    1,       1.2, 1.5,    8), surfaces: { paved: 1.35, unknown: 1.2, unpaved: 1   }, walking: 3.5, climbM: 5,  turnM: 10, usual: 1.7 },
  shortest: { kinds: kinds(1,    1,      1,        1,       1,    1,      1,    1,       1,   1,      3), surfaces: { paved: 1,    unknown: 1,   unpaved: 1   }, walking: 1.5, climbM: 0,  turnM: 0,  usual: 1.25 },
};
