import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { LatLon } from '@bike/core/geo/distance';
import { Terrain } from '@bike/core/terrain/terrain';
import { finishPaced } from '@bike/core/track/steps';
import { cumulativeDistancesM, distanceSteps } from '@bike/core/track/survey';
import { Network } from '@bike/routing/network';
import { positionsOfLeg } from '@bike/routing/plan';
import type { Leg, PlanOptions } from '@bike/routing/plan';
import { roundTrips } from '@bike/routing/round-trips';
import { RouteError } from '@bike/routing/route-error';
import { emptySketch, sketchAlong } from '@bike/routing/sketch';
import type { Link, Sketch } from '@bike/routing/sketch';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { Mutex } from 'async-mutex';
import { createBroadcast } from '../broadcast.ts';
import type { Context } from '../context.ts';
import { problemOf, RiderError } from '../errors.ts';
import type { Maps } from '../maps/maps.ts';
import { tileReader } from '../maps/tile-reader.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { Problem } from '../problems.ts';
import type { Trip } from '../trips/trip.ts';
import { drawnRoute, legsOfLink } from './drawn-route.ts';
import type { DrawnRoute } from './drawn-route.ts';
import { storeGuide } from './stored-guide.ts';

export interface Plan {
  readonly sketch: Sketch;
  /** For each link. Null until it has been planned, and where it cannot be. */
  readonly lines: readonly (readonly LatLon[] | null)[];
  /** While `isBusy`, that of an earlier sketch. */
  readonly route: DrawnRoute | null;
  readonly problem: Problem | null;
  readonly isBusy: boolean;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
}

export interface Planner {
  /** Every change makes a new object. */
  readonly current: () => Plan;
  readonly subscribe: (listener: () => void) => () => void;
  /** Takes an edit of `routing/sketch`. These four resolve once the route has caught up, or a later edit has come. */
  edit(change: (sketch: Sketch) => Sketch): Promise<void>;
  undo(): Promise<void>;
  redo(): Promise<void>;
  retry(): Promise<void>;
  /** For the rider's tap: from now on terrain is fetched outside the downloaded areas too. */
  fetchTerrain(): Promise<void>;
  roundTrips(start: LatLon, wantedM: number, job?: Job): Promise<DrawnRoute[]>;
  choose(roundTrip: DrawnRoute): Promise<void>;
  save(name: string): Promise<Trip>;
  /** Stops work that is under way. */
  close(): void;
}

/** With `tripId` it begins along that trip, which stays as it is. */
export async function openPlanner(context: Context, maps: Maps, tripId?: string): Promise<Planner> {
  const { db, trips, settings } = context;
  const updates = createBroadcast();
  // Each search trims the network, which must not happen under another.
  const searching = new Mutex();
  let mayFetchTerrain = false;
  const tiles = tileReader(maps, () => ({ map: true, terrain: mayFetchTerrain }));
  const network = new Network({ tile: tiles.map, heightsM: new Terrain(tiles.terrain).heightsM });
  let planned = new WeakMap<Link, { legs: readonly Leg[]; line: readonly LatLon[] }>();
  let history = [await firstSketch()];
  let at = 0;
  let work = new AbortController();
  let plan = planOf({ route: null, problem: null, isBusy: false });

  async function firstSketch(): Promise<Sketch> {
    const { routeProfile } = settings.current();
    if (tripId === undefined) return emptySketch(routeProfile);
    const pace = pacer();
    const { track } = await trips.ride(tripId, pace);
    return sketchAlong({ track, distancesM: await finishPaced(distanceSteps(track), pace) }, routeProfile);
  }

  function planOf(outcome: Pick<Plan, 'route' | 'problem' | 'isBusy'>): Plan {
    const sketch = history[at];
    const lines = sketch.links.map((link) => planned.get(link)?.line ?? null);
    return { ...outcome, sketch, lines, canUndo: at > 0, canRedo: at < history.length - 1 };
  }

  function publish(outcome: Pick<Plan, 'route' | 'problem' | 'isBusy'>): void {
    plan = planOf(outcome);
    updates.announce();
  }

  async function search<Found>(
    start: LatLon,
    job: Job,
    find: (options: Required<PlanOptions>) => Promise<Found>,
  ): Promise<Found> {
    const options = {
      profile: history[at].profile,
      timeZone: lookUpTimeZone(start.lat, start.lon),
      pace: pacer(job),
    };
    return searching.runExclusive(async () => {
      tiles.reconnect();
      return find(options).catch((error: unknown) => {
        throw error instanceof RouteError ? new RiderError({ code: 'no-route', why: error.problem }) : error;
      });
    });
  }

  /** Plans every link that it can, so that one bad point leaves the rest on the map. */
  async function routeFor({ points, links }: Sketch, options: Required<PlanOptions>): Promise<DrawnRoute> {
    const failures: RouteError[] = [];
    for (const [i, link] of links.entries()) {
      if (planned.has(link)) continue;
      try {
        const legs = await legsOfLink(network, link, points.slice(i, i + 2), options);
        planned.set(link, { legs, line: legs.flatMap(positionsOfLeg) });
      } catch (error) {
        if (!(error instanceof RouteError)) throw error;
        failures.push(error);
      }
    }
    if (failures.length > 0) throw failures[0];
    return drawnRoute(
      links.flatMap((link) => planned.get(link)?.legs ?? []),
      network,
      options,
    );
  }

  async function catchUp(): Promise<void> {
    work.abort();
    const { signal } = (work = new AbortController());
    const sketch = history[at];
    if (sketch.links.length === 0) return publish({ route: null, problem: null, isBusy: false });
    publish({ route: plan.route, problem: null, isBusy: true });
    try {
      const route = await search(sketch.points[0], { signal }, (options) => routeFor(sketch, options));
      if (!signal.aborted) publish({ route, problem: null, isBusy: false });
    } catch (error) {
      if (!signal.aborted) publish({ route: null, problem: problemOf(error), isBusy: false });
    }
  }

  async function edit(change: (sketch: Sketch) => Sketch): Promise<void> {
    const sketch = change(history[at]);
    if (sketch === history[at]) return;
    history = [...history.slice(0, ++at), sketch];
    await catchUp();
  }

  function goTo(index: number): Promise<void> {
    at = Math.min(Math.max(index, 0), history.length - 1);
    return catchUp();
  }

  void catchUp();
  return {
    current: () => plan,
    subscribe: updates.subscribe,
    edit,
    undo: () => goTo(at - 1),
    redo: () => goTo(at + 1),
    retry: catchUp,
    async fetchTerrain() {
      mayFetchTerrain = true;
      work.abort();
      // Hills change the best way too.
      await searching.runExclusive(() => {
        network.forget();
        planned = new WeakMap();
      });
      await catchUp();
    },
    roundTrips: (start, wantedM, job = {}) =>
      search(start, job, async (options) => {
        const routes: DrawnRoute[] = [];
        for (const { steps } of await roundTrips(network, start, wantedM, options))
          routes.push(await drawnRoute([{ steps }], network, options));
        return routes;
      }),
    choose: ({ track }) =>
      edit(({ profile }) => sketchAlong({ track, distancesM: cumulativeDistancesM(track) }, profile)),
    async save(name) {
      const { route, isBusy, sketch } = plan;
      if (!route || isBusy || route.distanceM < MIN_TRIP_DISTANCE_M)
        throw new RiderError({ code: 'route-unfinished' });
      const ride = { track: route.track, pauses: [] };
      const timeZone = lookUpTimeZone(sketch.points[0].lat, sketch.points[0].lon);
      const prepared = await trips.prepare(
        { name, ride, timeZone, kind: 'route', source: 'imported', inTotals: false },
        pacer(),
      );
      const trip = await db.write(async (tx) => {
        const added = await trips.within(tx).add(prepared);
        await storeGuide(tx, added.id, route);
        return added;
      });
      await settings.update({ routeProfile: sketch.profile }).catch(() => undefined);
      return trip;
    },
    close: () => work.abort(),
  };
}
