import { toGoAfter } from '@bike/core/follow/route';
import type { Route, ToGo } from '@bike/core/follow/route';
import type { LatLon } from '@bike/core/geo/distance';
import { Terrain } from '@bike/core/terrain/terrain';
import { reverseTrack } from '@bike/core/track/edit';
import { positionOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import { cuesOfCourse } from '@bike/routing/cues/course-points';
import { matchLine } from '@bike/routing/match';
import { Network } from '@bike/routing/network';
import type { PlanOptions } from '@bike/routing/plan';
import { wayBack } from '@bike/routing/rejoin';
import type { PlannedRoute } from '@bike/routing/route';
import { nullIfNoRoute } from '@bike/routing/route-error';
import { wayTo } from '@bike/routing/under-way';
import type { Rider } from '@bike/routing/under-way';
import type { Context } from '../context.ts';
import type { Maps } from '../maps/maps.ts';
import { tileReader } from '../maps/tile-reader.ts';
import { pacer } from '../pace.ts';
import { storedGuide } from '../routes/stored-guide.ts';
import { trafficZoneAt } from '../routes/traffic-zone.ts';
import { Detour } from './detour.ts';
import { stretchOf, TurnsAhead } from './turns-ahead.ts';

/** No way back meets the route further ahead. */
const REJOINS_WITHIN_M = 50_000;

export interface Rejoining {
  readonly detour: Detour;
  /** What is left of the route at its end. */
  readonly beyond: ToGo;
}

/** All that guidance asks of the map during one ride. Terrain comes only from downloaded areas. */
export interface Pathfinder {
  turnsOf(tripId: string, route: Route): Promise<TurnsAhead>;
  renew(turns: TurnsAhead, atM: number): Promise<void>;
  /** These two give null where the map has no way. */
  wayBack(from: Rider, route: Route, leftAtM: number): Promise<Rejoining | null>;
  wayTo(from: Rider, to: LatLon): Promise<Detour | null>;
  /** The way that the rider came, which needs no map. */
  retrace(ridden: Track): Promise<Detour>;
}

export function createPathfinder({ db, trips, settings }: Context, maps: Maps): Pathfinder {
  const tiles = tileReader(maps, () => ({ map: true, terrain: false }));
  const network = new Network({ tile: tiles.map, heightsM: new Terrain(tiles.terrain).heightsM });

  function optionsAt(place: LatLon): Required<PlanOptions> {
    tiles.reconnect();
    return { profile: settings.current().routeProfile, timeZone: trafficZoneAt(place), pace: pacer() };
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
      const ahead = stretchOf(route, leftAtM, leftAtM + REJOINS_WITHIN_M);
      const way = await wayBack(network, from, ahead, leftAtM, optionsAt(from)).catch(nullIfNoRoute);
      const detour = await detourOf(way);
      return way && detour && { detour, beyond: toGoAfter(route, way.endsAtM) };
    },
    wayTo: async (from, to) => detourOf(await wayTo(network, from, to, optionsAt(from)).catch(nullIfNoRoute)),
    retrace: (ridden) =>
      Detour.along({ track: { ...reverseTrack(ridden), timeMs: null }, cues: [] }, pacer()),
  };
}

async function detourOf(way: PlannedRoute | null): Promise<Detour | null> {
  return way && way.track.length > 1 ? Detour.along(way, pacer()) : null;
}
