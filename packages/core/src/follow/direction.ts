import type { Profile } from '../digest/profile.ts';

export const DIRECTIONS = ['forward', 'reverse'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** The elevation profile as the rider will meet it. */
export function elevationAhead(profile: Profile, direction: Direction): Profile {
  return direction === 'forward' ? profile : { ...profile, elevM: profile.elevM?.slice().reverse() ?? null };
}
