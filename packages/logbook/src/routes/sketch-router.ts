import type { LatLon } from '@bike/core/geo/distance';
import { Terrain } from '@bike/core/terrain/terrain';
import { Network } from '@bike/routing/network';
import { positionsOfLeg } from '@bike/routing/plan';
import type { Leg, PlanOptions } from '@bike/routing/plan';
import type { ProfileName } from '@bike/routing/profiles';
import { roundTrips } from '@bike/routing/round-trips';
import { RouteError } from '@bike/routing/route-error';
import type { Link, Sketch } from '@bike/routing/sketch';
import { Mutex } from 'async-mutex';
import { RiderError } from '../errors.ts';
import type { Maps } from '../maps/maps.ts';
import { tileReader } from '../maps/tile-reader.ts';
import { pacer, throwIfCancelled } from '../pace.ts';
import type { Job } from '../pace.ts';
import { drawnRoute, legsOfLink } from './drawn-route.ts';
import type { DrawnRoute } from './drawn-route.ts';
import { trafficZoneAt } from './traffic-zone.ts';

/** Turns one planner's sketches into routes, and remembers the way of each link. */
export interface SketchRouter {
  /** Null until it has been planned, and where it cannot be. */
  readonly lineOf: (link: Link) => readonly LatLon[] | null;
  /** Plans every link that it can before it fails, so that one bad point leaves the rest on the map. */
  routeOf(sketch: Sketch, job: Job): Promise<DrawnRoute>;
  roundTrips(start: LatLon, wantedM: number, profile: ProfileName, job: Job): Promise<DrawnRoute[]>;
  /** From now on terrain is fetched outside the downloaded areas too. */
  allowTerrain(): Promise<void>;
}

type Options = Required<PlanOptions>;

export function createSketchRouter(maps: Maps): SketchRouter {
  // Each search trims the network, which must not happen under another.
  const searching = new Mutex();
  let mayFetchTerrain = false;
  const tiles = tileReader(maps, () => ({ map: true, terrain: mayFetchTerrain }));
  const network = new Network({ tile: tiles.map, heightsM: new Terrain(tiles.terrain).heightsM });
  let planned = new WeakMap<Link, { legs: readonly Leg[]; line: readonly LatLon[] }>();

  function search<Found>(
    { start, profile, job }: { start: LatLon; profile: ProfileName; job: Job },
    find: (options: Options) => Promise<Found>,
  ): Promise<Found> {
    return searching.runExclusive(async () => {
      // Without a signal, each outdated search in the queue would sit out a time-out of its own.
      throwIfCancelled(job);
      tiles.reconnect();
      return find({ profile, timeZone: trafficZoneAt(start), pace: pacer(job) }).catch((error: unknown) => {
        throw error instanceof RouteError ? new RiderError({ code: 'no-route', why: error.problem }) : error;
      });
    });
  }

  async function legsOf({ points, links }: Sketch, options: Options): Promise<Leg[]> {
    let failure: RouteError | undefined;
    for (const [i, link] of links.entries()) {
      if (planned.has(link)) continue;
      try {
        const legs = await legsOfLink(network, link, points.slice(i, i + 2), options);
        planned.set(link, { legs, line: legs.flatMap(positionsOfLeg) });
      } catch (error) {
        if (!(error instanceof RouteError)) throw error;
        failure ??= error;
      }
    }
    if (failure) throw failure;
    return links.flatMap((link) => planned.get(link)?.legs ?? []);
  }

  return {
    lineOf: (link) => planned.get(link)?.line ?? null,
    routeOf: (sketch, job) =>
      search({ start: sketch.points[0], profile: sketch.profile, job }, async (options) =>
        drawnRoute(await legsOf(sketch, options), network, options),
      ),
    roundTrips: (start, wantedM, profile, job) =>
      search({ start, profile, job }, async (options) => {
        const routes: DrawnRoute[] = [];
        for (const { steps } of await roundTrips(network, start, wantedM, options))
          routes.push(await drawnRoute([{ steps }], network, options));
        return routes;
      }),
    allowTerrain: () =>
      searching.runExclusive(() => {
        mayFetchTerrain = true;
        // Hills change the best way too.
        network.forget();
        planned = new WeakMap();
      }),
  };
}
