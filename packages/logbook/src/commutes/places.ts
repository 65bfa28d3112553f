import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { z } from 'zod';
import type { Settings } from '../settings/settings.ts';
import { openShelf } from '../settings/shelves.ts';
import type { Shelf } from '../settings/shelves.ts';
import { nameProblem } from '../trips/labels.ts';
import type { Trip } from '../trips/trip.ts';

/** Wide enough for a receiver that finds itself a street later. */
export const PLACE_RADIUS_M = 300;
export const PLACES_SHELF = 'places';

const label = z.string().refine((text) => nameProblem(text) === null);

/** It holds its own words, so that devices in different languages file a ride alike. */
const placeSchema = z.object({
  id: z.string(),
  name: label,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** What a ride to it from another named place is called and tagged. */
  rideName: label,
  tag: label,
});

export type NamedPlace = z.output<typeof placeSchema>;

export const openPlaces = (settings: Settings): Shelf<NamedPlace> =>
  openShelf(settings, PLACES_SHELF, placeSchema);

export function placeNear<Spot extends LatLon>(places: readonly Spot[], point: LatLon): Spot | undefined {
  return places
    .filter((place) => distanceBetweenM(place, point) <= PLACE_RADIUS_M)
    .sort((a, b) => distanceBetweenM(a, point) - distanceBetweenM(b, point))[0];
}

export type Ends = Pick<Trip, 'startLat' | 'startLon' | 'endLat' | 'endLon'>;

/** Where a ride goes, if it leads from one named place to another. */
export function destinationOf(places: readonly NamedPlace[], ride: Ends): NamedPlace | null {
  if (ride.endLat === null || ride.endLon === null) return null;
  const start = { lat: ride.startLat, lon: ride.startLon };
  const end = { lat: ride.endLat, lon: ride.endLon };
  const [from, to] = [start, end].map((point) => placeNear(places, point));
  // Two doors may share a name, and a loop may end nearer to a neighbouring place than to its own.
  const isAway = from && to && from.name !== to.name && distanceBetweenM(start, end) > PLACE_RADIUS_M;
  return isAway ? to : null;
}

export const isMisfiled = (places: readonly NamedPlace[], ride: Ends & Pick<Trip, 'filing'>): boolean =>
  ride.filing?.name !== destinationOf(places, ride)?.rideName;
