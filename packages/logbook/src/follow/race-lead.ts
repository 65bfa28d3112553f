import type { Following } from './follow.ts';

/** Negative when behind the ghost. Null where it would mislead, as off the route. */
export function raceLeadS(following: Following | null): number | null {
  if (!following || following.isCatchingUp) return null;
  const { phase, isWrongWay, aheadS } = following;
  return phase === 'finished' || (phase === 'on-route' && !isWrongWay) ? aheadS : null;
}
