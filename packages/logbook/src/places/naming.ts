import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import type { Place } from './ports.ts';

export const NEAR_M = 5_000;
/** A smaller town has no suburbs, and ends well within `NEAR_M`. */
export const LEAST_CITY_POPULATION = 100_000;

const PEOPLE_PER_M2 = 0.006;
const WIDEST_TOWN_M = 22_000;
/** Suburbs lie within this many of a city's radii, and are this many times smaller. */
const SUBURBS = { radii: 1.75, timesSmaller: 5 };
export const CITY_REACH_M = WIDEST_TOWN_M * SUBURBS.radii;

/** The gazetteer has only a town's centre, so its extent is guessed from its population. */
const radiusM = ({ population }: Place): number =>
  Math.min(Math.sqrt(population / PEOPLE_PER_M2 / Math.PI), WIDEST_TOWN_M);

const radiiFrom = (place: Place, point: LatLon): number => distanceBetweenM(point, place) / radiusM(place);

/** The closest place within 5 km, unless the point lies outside it and inside a larger town of that country. */
export function placeAt(point: LatLon, places: readonly Place[]): Place | null {
  const closest = least(places, (place) => distanceBetweenM(point, place), NEAR_M);
  const isDistrict = closest?.population === 0;
  if (closest && (isDistrict || radiiFrom(closest, point) <= 1)) return closest;
  const towns = places.filter(({ country }) => !closest || country === closest.country);
  return least(towns, (town) => radiiFrom(town, point), 1) ?? closest;
}

/** The largest city of which `place` is a suburb. */
export function cityOf(place: Place, places: readonly Place[]): Place | null {
  const leastPopulation = Math.max(LEAST_CITY_POPULATION, place.population * SUBURBS.timesSmaller);
  const cities = places.filter(
    (city) =>
      city.population >= leastPopulation &&
      city.country === place.country &&
      radiiFrom(city, place) <= SUBURBS.radii,
  );
  return least(cities, (city) => -city.population, 0);
}

function least(places: readonly Place[], measure: (place: Place) => number, atMost: number): Place | null {
  let best: Place | null = null;
  for (const place of places) {
    const value = measure(place);
    if (value <= atMost) [best, atMost] = [place, value];
  }
  return best;
}
