import type { Route } from '@bike/core/follow/route';
import type { LatLon } from '@bike/core/geo/distance';
import { Terrain } from '@bike/core/terrain/terrain';
import { reverseTrack } from '@bike/core/track/edit';
import { positionOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import { cuesOfCourse } from '@bike/routing/cues/course-points';
import { matchLine } from '@bike/routing/match';
import { Network } from '@bike/routing/network';
import { planLeg } from '@bike/routing/plan';
import type { PlanOptions } from '@bike/routing/plan';
import { wayBack } from '@bike/routing/rejoin';
import { routeOf } from '@bike/routing/route';
import { RouteError } from '@bike/routing/route-error';
import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Context } from '../context.ts';
import type { Maps } from '../maps/maps.ts';
import { tileReader } from '../maps/tile-reader.ts';
import { pacer } from '../pace.ts';
import { storedGuide } from '../routes/stored-guide.ts';
import { Detour } from './detour.ts';
import { stretchOf, TurnsAhead } from './turns-ahead.ts';

/** No way back meets the route further ahead. */
const REJOINS_WITHIN_M = 50_000;

/** All that guidance asks of the map during one ride. Terrain comes only from downloaded areas. */
export interface Pathfinder {
  turnsOf(tripId: string, route: Route): Promise<TurnsAhead>;
  renew(turns: TurnsAhead, atM: number): Promise<void>;
  /** Null where the map has none. */
  wayBack(from: LatLon, route: Route, leftAtM: number): Promise<Detour | null>;
  /** Without a map, the way that the rider came. */
  wayHome(from: LatLon, ridden: Track): Promise<Detour>;
}

export function createPathfinder({ db, trips, settings }: Context, maps: Maps): Pathfinder {
  const tiles = tileReader(maps, () => ({ map: true, terrain: false }));
  const network = new Network({ tile: tiles.map, heightsM: new Terrain(tiles.terrain).heightsM });

  function optionsAt({ lat, lon }: LatLon): Required<PlanOptions> {
    tiles.reconnect();
    return { profile: settings.current().routeProfile, timeZone: lookUpTimeZone(lat, lon), pace: pacer() };
  }

  return {
    async turnsOf(tripId, route) {
      if (route.direction === 'reverse') return new TurnsAhead(route, [], false);
      const stored = await storedGuide(db.read, tripId);
      if (stored) return new TurnsAhead(route, stored.cues, true);
      const { waypoints } = await trips.get(tripId);
      const own =
        waypoints.length > 0 ? await cuesOfCourse(waypoints, stretchOf(route, 0, Infinity), pacer()) : [];
      return new TurnsAhead(route, own, false);
    },
    renew: (turns, atM) =>
      turns.renew(atM, (line) => matchLine(network, line, optionsAt(positionOf(line.track, 0)))),
    async wayBack(from, route, leftAtM) {
      const options = optionsAt(from);
      const ahead = stretchOf(route, leftAtM, leftAtM + REJOINS_WITHIN_M);
      const way = await wayBack(network, from, ahead, leftAtM, options).catch(nullIfNoRoute);
      if (!way || way.track.length < 2) return null;
      return Detour.along(way, options.pace);
    },
    async wayHome(from, ridden) {
      const options = optionsAt(from);
      const leg = await planLeg(network, from, positionOf(ridden, 0), options).catch(nullIfNoRoute);
      const way = leg && (await routeOf([leg], network.source, options));
      const retraced = (): { track: Track; cues: [] } => ({
        track: { ...reverseTrack(ridden), timeMs: null },
        cues: [],
      });
      return Detour.along(way && way.track.length > 1 ? way : retraced(), options.pace);
    },
  };
}

function nullIfNoRoute(error: unknown): null {
  if (error instanceof RouteError) return null;
  throw error;
}
