import { distanceBetweenM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { covers, DEPTH_M, HIDDEN_RADIUS_M, hidesWell, resized, widened } from './hidden-area.ts';
import type { Circle, RandomDraws } from './hidden-area.ts';

export interface Area extends Circle {
  readonly id: string;
}

/** Where an area comes from for a place that lies in none. */
export interface AreaSource {
  /** A place gets a removed area back, since friends may have rides with it. */
  readonly removed: readonly Area[];
  readonly make: (place: LatLon) => Area;
}

const SAME_CENTRE_M = 5;

/**
 * The areas, changed so that each place is hidden well, and by one circle: two would narrow it down to their overlap.
 * Nothing that was hidden comes into view, and an area that needs no change stays the same object.
 */
export function withPlacesHidden(
  areas: readonly Area[],
  places: readonly LatLon[],
  source: AreaSource,
): Area[] {
  let result = [...areas];
  for (const place of places) result = withPlaceHidden(result, place, source);
  // Twins are circles that could each have been made for one of the places, or that were made round one centre.
  const reaches = [
    ...places.map((place) => ({ ...place, radiusM: HIDDEN_RADIUS_M.usual - DEPTH_M })),
    ...result.map((area) => ({ ...originOf(area), radiusM: SAME_CENTRE_M })),
  ];
  for (const reach of reaches) result = united(result, (area) => covers(reach, originOf(area)));
  return result;
}

export function resizedArea(area: Area, radiusM: number): Area {
  return resized(area, radiusM, drawsIn(area.id));
}

function withPlaceHidden(areas: Area[], place: LatLon, { removed, make }: AreaSource): Area[] {
  if (areas.some((area) => hidesWell(area, place))) return areas;
  const holdsPlace = (area: Area): boolean => distanceBetweenM(area, place) <= area.radiusM;
  const area =
    areas.find(holdsPlace) ??
    removed.find((each) => hidesWell(each, place)) ??
    removed.find(holdsPlace) ??
    make(place);
  const others = areas.filter(({ id }) => id !== area.id);
  if (hidesWell(area, place)) return [...others, area];
  // Always by as much, or the radius would tell how near the rim the place is.
  return [...others, widened(area, DEPTH_M)];
}

/** The largest of the twins takes in the others. Every device picks the same one. */
function united(areas: Area[], isTwin: (area: Area) => boolean): Area[] {
  const twins = areas.filter(isTwin).sort((a, b) => b.radiusM - a.radiusM || (a.id < b.id ? -1 : 1));
  if (twins.length < 2) return areas;
  const [kept] = twins;
  const reachM = Math.max(...twins.map((twin) => distanceBetweenM(kept, twin) + twin.radiusM));
  return [...areas.filter((area) => !twins.includes(area)), widened(kept, reachM - kept.radiusM)];
}

/** The centre that an area had before it drifted. */
function originOf(area: Area): LatLon {
  return area.radiusM > HIDDEN_RADIUS_M.usual ? resizedArea(area, HIDDEN_RADIUS_M.usual) : area;
}

/** The last twelve digits of a UUID are all random, and from a secure source. Any other id gives zeros. */
function drawsIn(uuid: string): RandomDraws {
  const fractionOf = (digits: string): number => (Number(`0x${digits}`) || 0) / 16 ** 6;
  return [fractionOf(uuid.slice(-12, -6)), fractionOf(uuid.slice(-6))];
}
