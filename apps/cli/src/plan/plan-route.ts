import { computeFigures } from '@bike/core/figures/figures';
import type { TripDocument } from '@bike/core/formats/trip-document';
import type { LatLon } from '@bike/core/geo/distance';
import { Terrain, TERRAIN_ZOOM } from '@bike/core/terrain/terrain';
import { i18n } from '@bike/messages/i18n';
import { wordRouteProblem, wordTurn } from '@bike/messages/turns';
import { coursePointOf } from '@bike/routing/cues/course-points';
import { trafficZoneOf } from '@bike/routing/driving-side';
import type { TurnCue } from '@bike/routing/cues/turn-cue';
import { Network } from '@bike/routing/network';
import { planLegs } from '@bike/routing/plan';
import type { ProfileName } from '@bike/routing/profiles';
import { RouteError } from '@bike/routing/route-error';
import { routeOf } from '@bike/routing/route';
import { ROUTING_ZOOM } from '@bike/routing/tiles';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { openTiles } from './tile-source.ts';

export interface Sources {
  readonly tiles: string;
  readonly terrain?: string;
  readonly profile: ProfileName;
}

export interface Plan {
  readonly distanceM: number;
  readonly elevGainM: number | null;
  readonly walkM: number;
  readonly cues: readonly (TurnCue & { readonly text: string })[];
  readonly points: readonly (readonly [lat: number, lon: number])[];
}

export async function planRoute(
  places: readonly string[],
  { tiles, terrain, profile }: Sources,
): Promise<{ plan: Plan; document: TripDocument }> {
  const points = places.map(positionOf);
  if (points.length < 2) throw new Error(i18n.t('Give a start and a goal, each as LAT,LON.'));
  const source = {
    tile: await openTiles(tiles, ROUTING_ZOOM),
    heightsM: terrain ? new Terrain(await openTiles(terrain, TERRAIN_ZOOM)).heightsM : undefined,
  };
  const options = {
    profile,
    timeZone: trafficZoneOf(lookUpTimeZone(points[0].lat, points[0].lon), points[0]),
  };
  const { track, distanceM, walkM, cues } = await routeOf(
    await planLegs(new Network(source), points, options),
    source,
    options,
  );
  if (track.length < 2) throw new Error(i18n.t('The points lie at one place.'));
  const rounded = (degrees: number): number => Number(degrees.toFixed(7));
  return {
    plan: {
      distanceM,
      elevGainM: computeFigures({ track, pauses: [] }).elevGainM,
      walkM,
      cues: cues.map((cue) => ({ ...cue, text: wordTurn(cue) })),
      points: Array.from(track.lat, (lat, i) => [rounded(lat), rounded(track.lon[i])]),
    },
    document: {
      track,
      isRoute: true,
      name: i18n.t('Planned route'),
      waypoints: cues.map((cue) => coursePointOf(cue, wordTurn(cue))),
    },
  };
}

export function failureOf(error: unknown): { error: string; message: string } {
  if (error instanceof RouteError)
    return { error: error.problem.code, message: wordRouteProblem(error.problem) };
  return { error: 'invalid', message: error instanceof Error ? error.message : String(error) };
}

function positionOf(place: string): LatLon {
  const [, lat, lon] =
    /^\s*([-+]?\d+(?:\.\d+)?)\s*,\s*([-+]?\d+(?:\.\d+)?)\s*$/.exec(place)?.map(Number) ?? [];
  if (Math.abs(lat) <= 85 && Math.abs(lon) <= 180) return { lat, lon };
  throw new Error(i18n.t('"{place}" is no position. Write LAT,LON, such as 52.09,5.12.', { place }));
}
