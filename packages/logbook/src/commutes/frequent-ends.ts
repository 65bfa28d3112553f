import type { LatLon } from '@bike/core/geo/distance';
import { desc } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { trips } from '../trips/schema.ts';
import { isOnRoad } from './file-rides.ts';
import { placeNear } from './places.ts';

const RIDES_LOOKED_AT = 100;
const LEAST_RIDES = 2;
const MOST_SPOTS = 5;

export interface FrequentEnd extends LatLon {
  readonly rides: number;
}

/** Where the latest rides begin or end most often, away from the places that are `named`. */
export async function frequentEnds(reader: Reader, named: readonly LatLon[]): Promise<FrequentEnd[]> {
  const { startLat, startLon, endLat, endLon, startedAtMs } = trips;
  const rides = await reader
    .select({ start: { lat: startLat, lon: startLon }, lat: endLat, lon: endLon })
    .from(trips)
    .where(isOnRoad)
    .orderBy(desc(startedAtMs))
    .limit(RIDES_LOOKED_AT);
  const spots: (LatLon & { ends: Map<number, LatLon> })[] = [];
  for (const [index, { start, lat, lon }] of rides.entries())
    for (const end of lat === null || lon === null ? [start] : [start, { lat, lon }]) {
      const spot = placeNear(spots, end);
      if (spot) spot.ends.set(index, end);
      else spots.push({ ...end, ends: new Map([[index, end]]) });
    }
  return spots
    .map(({ ends }) => ({ ...middleOf([...ends.values()]), rides: ends.size }))
    .filter((spot) => spot.rides >= LEAST_RIDES && !placeNear(named, spot))
    .sort((a, b) => b.rides - a.rides)
    .slice(0, MOST_SPOTS);
}

function middleOf(points: readonly LatLon[]): LatLon {
  const median = (axis: keyof LatLon): number =>
    points.map((point) => point[axis]).sort((a, b) => a - b)[points.length >> 1];
  return { lat: median('lat'), lon: median('lon') };
}
