import type { ToGo } from '@bike/core/follow/route';
import { useFollowing } from '../follow/use-following';
import { useDirections } from './use-directions';

/** What lies between the rider and wherever they are led. */
export function useToGo(): ToGo | null {
  const [homeward, offRoute, following] = [useDirections('homeward'), useDirections('toGo'), useFollowing()];
  return homeward ?? (following?.isCatchingUp ? null : (offRoute ?? following));
}
