import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { LatLon } from '@bike/core/geo/distance';
import { finishPaced } from '@bike/core/track/steps';
import { distanceSteps } from '@bike/core/track/survey';
import type { Track } from '@bike/core/track/track';
import { turnOfCoursePoint } from '@bike/routing/cues/course-points';
import { emptySketch, sketchAlong } from '@bike/routing/sketch';
import type { Sketch } from '@bike/routing/sketch';
import { createBroadcast } from '../broadcast.ts';
import type { Context } from '../context.ts';
import { problemOf, RiderError } from '../errors.ts';
import type { Maps } from '../maps/maps.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { Problem } from '../problems.ts';
import type { Trip } from '../trips/trip.ts';
import type { DrawnRoute } from './drawn-route.ts';
import { History } from './history.ts';
import { saveRoute } from './save-route.ts';
import { createSketchRouter } from './sketch-router.ts';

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

type Outcome = Pick<Plan, 'route' | 'problem' | 'isBusy'>;

const NOTHING: Outcome = { route: null, problem: null, isBusy: false };

async function sketchOfTrack(track: Track, profile: Sketch['profile']): Promise<Sketch> {
  return sketchAlong({ track, distancesM: await finishPaced(distanceSteps(track), pacer()) }, profile);
}

/** With `tripId` it begins along that trip, which stays as it is. */
export async function openPlanner(context: Context, maps: Maps, tripId?: string): Promise<Planner> {
  const { trips, settings } = context;
  const { routeProfile } = settings.current();
  const updates = createBroadcast();
  const router = createSketchRouter(maps);
  const opened = tripId === undefined ? null : await trips.whole(tripId, pacer());
  // Its places go with the new route, which has turns of its own.
  const waypoints = opened?.waypoints.filter((waypoint) => !turnOfCoursePoint(waypoint)) ?? [];
  const history = new History(
    opened ? await sketchOfTrack(opened.ride.track, routeProfile) : emptySketch(routeProfile),
  );
  let work = new AbortController();
  let plan = planOf(NOTHING);

  function planOf(outcome: Outcome): Plan {
    const { current: sketch, canUndo, canRedo } = history;
    return { ...outcome, sketch, lines: sketch.links.map(router.lineOf), canUndo, canRedo };
  }

  function publish(outcome: Outcome): void {
    plan = planOf(outcome);
    updates.announce();
  }

  async function catchUp(): Promise<void> {
    work.abort();
    const { signal } = (work = new AbortController());
    if (history.current.links.length === 0) return publish(NOTHING);
    publish({ ...NOTHING, route: plan.route, isBusy: true });
    const outcome = await router.routeOf(history.current, { signal }).then(
      (route) => ({ ...NOTHING, route }),
      (error: unknown) => ({ ...NOTHING, problem: problemOf(error) }),
    );
    if (!signal.aborted) publish(outcome);
  }

  async function edit(change: (sketch: Sketch) => Sketch): Promise<void> {
    const sketch = change(history.current);
    if (sketch === history.current) return;
    history.add(sketch);
    await catchUp();
  }

  void catchUp();
  return {
    current: () => plan,
    subscribe: updates.subscribe,
    edit,
    undo() {
      history.undo();
      return catchUp();
    },
    redo() {
      history.redo();
      return catchUp();
    },
    retry: catchUp,
    async fetchTerrain() {
      work.abort();
      await router.allowTerrain();
      await catchUp();
    },
    roundTrips: (start, wantedM, job = {}) => router.roundTrips(start, wantedM, history.current.profile, job),
    async choose({ track }) {
      const sketch = await sketchOfTrack(track, history.current.profile);
      await edit(() => sketch);
    },
    async save(name) {
      const { route, isBusy, sketch } = plan;
      if (!route || isBusy || route.distanceM < MIN_TRIP_DISTANCE_M)
        throw new RiderError({ code: 'route-unfinished' });
      const trip = await saveRoute(context, route, { name, waypoints });
      // The route is saved, and the profile is only the next one's default.
      await settings.update({ routeProfile: sketch.profile }).catch(() => undefined);
      return trip;
    },
    close: () => work.abort(),
  };
}
