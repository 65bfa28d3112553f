import { boundsOf } from '@bike/core/geo/bounds';
import type { Bounds } from '@bike/core/geo/bounds';
import {
  distanceBetweenM,
  type LatLon,
  METRES_PER_DEGREE,
  lonScaleAt,
  wrapLon,
} from '@bike/core/geo/distance';
import type { SqlConnection } from '../db/connection.ts';
import { onDemand } from '../on-demand.ts';
import { anySpellingOf } from './any-spelling.ts';
import { CITY_REACH_M, cityOf, LEAST_CITY_POPULATION, NEAR_M, placeAt } from './naming.ts';
import type { Place, PlaceNamer } from './ports.ts';

const NEARBY_M = 50_000;
const TOWNS_WEIGHED = 2_000;

/** Coordinates are stored as whole numbers, to 11 m. */
export const UNITS_PER_DEGREE = 1e4;

/** Rows are stored in order of latitude, so the table is its own index. */
export const GAZETTEER_SCHEMA = `
  PRAGMA user_version = 1;
  CREATE TABLE countries (id INTEGER, language TEXT, name TEXT NOT NULL, PRIMARY KEY (id, language)) WITHOUT ROWID;
  CREATE TABLE places (
    lat INTEGER, lon INTEGER, name TEXT NOT NULL, country INTEGER NOT NULL, population INTEGER NOT NULL,
    PRIMARY KEY (lat, lon)
  ) WITHOUT ROWID;`;

const COUNTRY = `SELECT name FROM countries WHERE id = country AND language IN (?, 'en') ORDER BY language = 'en'`;
const PLACES = `SELECT lat, lon, name, (${COUNTRY}), population FROM places`;

/** Measuring longitude eastwards from the western edge makes the date line no special case. */
const PLACES_IN_BOUNDS = `${PLACES}
  WHERE lat BETWEEN ? AND ? AND (lon - ? + ${360 * UNITS_PER_DEGREE}) % ${360 * UNITS_PER_DEGREE} <= ?`;

const TOWNS_NAMED = `${PLACES} WHERE population > 0 AND name GLOB ? ORDER BY population DESC LIMIT ?`;

type PlaceRow = [lat: number, lon: number, name: string, country: string, population: number];

/** Opens the gazetteer on first use, and again after a failure to open it. Countries are named in the locale's language. */
export function createGazetteer(open: () => Promise<SqlConnection>, locale = () => 'en'): PlaceNamer {
  const connection = onDemand(open);

  async function select(sql: string, params: (number | string)[]): Promise<Place[]> {
    const rows = (await (await connection()).query(sql, [locale().split('-')[0], ...params])) as PlaceRow[];
    return rows.map(([lat, lon, name, country, population]) => ({
      lat: lat / UNITS_PER_DEGREE,
      lon: lon / UNITS_PER_DEGREE,
      name,
      country,
      population,
    }));
  }

  /** Every place that may name one of the points, or be its city. */
  async function placesAround(points: readonly LatLon[]): Promise<Place[]> {
    const bounds = boundsOf({ lat: points.map(({ lat }) => lat), lon: points.map(({ lon }) => lon) });
    const [near, far] = [NEAR_M, NEAR_M + CITY_REACH_M].map((reachM) => paramsOf(widened(bounds, reachM)));
    return [
      ...(await select(`${PLACES_IN_BOUNDS} AND population < ?`, [...near, LEAST_CITY_POPULATION])),
      ...(await select(`${PLACES_IN_BOUNDS} AND population >= ?`, [...far, LEAST_CITY_POPULATION])),
    ];
  }

  return {
    nearest: async (lat, lon) => placeAt({ lat, lon }, await placesAround([{ lat, lon }])),

    async townsAlong(points) {
      const places = await placesAround(points);
      const passed = new Set(points.flatMap((point) => placeAt(point, places) ?? []));
      const towns = [...passed].flatMap((place) => [place, cityOf(place, places) ?? place]);
      return [...new Set(towns.map(({ name }) => name))];
    },

    async named(text, near, limit) {
      if (text.trim() === '') return [];
      const towns: Place[] = [];
      for (const pattern of anySpellingOf(text.trim()))
        towns.push(...(await select(TOWNS_NAMED, [`${pattern}*`, TOWNS_WEIGHED])));
      const weightOf = (town: Place): number =>
        town.population / (1 + (near ? distanceBetweenM(near, town) / NEARBY_M : 0)) ** 2;
      return towns.sort((a, b) => weightOf(b) - weightOf(a)).slice(0, limit);
    },

    largestWithin: (bounds, limit) =>
      select(`${PLACES_IN_BOUNDS} AND population > 0 ORDER BY population DESC LIMIT ?`, [
        ...paramsOf(bounds),
        limit,
      ]),
  };
}

function widened({ south, west, north, east }: Bounds, reachM: number): Bounds {
  const latReach = reachM / METRES_PER_DEGREE;
  const polewardLat = Math.max(-south, north) + latReach;
  const lonReach = polewardLat >= 90 ? 180 : latReach / lonScaleAt(polewardLat);
  return { south: south - latReach, north: north + latReach, west: west - lonReach, east: east + lonReach };
}

function paramsOf({ south, west, north, east }: Bounds): number[] {
  return [
    Math.floor(south * UNITS_PER_DEGREE),
    Math.ceil(north * UNITS_PER_DEGREE),
    Math.floor(wrapLon(west) * UNITS_PER_DEGREE),
    Math.ceil((east - west) * UNITS_PER_DEGREE) + 1,
  ];
}
