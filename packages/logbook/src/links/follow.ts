import { identityOf } from '../trips/identity.ts';
import type { Trip, TripEvent } from '../trips/trip.ts';
import type { KeptLink } from './shelf.ts';

const ridingOf = (trip: Trip): string => JSON.stringify(identityOf(trip).stretches);

/**
 * The link, moved to the trip that takes its trip's place. Null where that trip may show riding that the rider has
 * not seen in a preview, as after a merge, or is only a part of it.
 */
export function followed(link: KeptLink, before: Trip, { type, trip }: TripEvent): KeptLink | null {
  const hasSamePoints = trip.pointCount === before.pointCount;
  const isKnown = type === 'added' || hasSamePoints || link.formerIds.includes(trip.id);
  if (!isKnown || ridingOf(trip) !== ridingOf(before)) return null;
  return {
    ...link,
    subjectId: trip.id,
    formerIds: [...new Set([...link.formerIds, before.id])],
    // A trimmed ride may end at another door than the one that the rider chose to show.
    choice: hasSamePoints ? link.choice : { ...link.choice, showsEnds: false, stayIds: [] },
  };
}
