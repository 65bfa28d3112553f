import type { Direction } from '@bike/core/follow/direction';
import type { FollowStatus } from '@bike/core/follow/follower';
import { routeSteps } from '@bike/core/follow/route';
import type { Route } from '@bike/core/follow/route';
import { finishPaced } from '@bike/core/track/steps';
import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import { createBroadcast } from '../broadcast.ts';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { pacer } from '../pace.ts';
import type { LiveRide } from '../recording/live-ride.ts';
import type { Recording } from '../recording/recording.ts';
import { followPlans } from '../recording/schema.ts';
import type { FollowPlan } from '../recording/schema.ts';
import { LiveFollower } from './live-follower.ts';
import { findSameRoute } from './same-route.ts';
import type { SameRoute } from './same-route.ts';

/** Every change makes a new object. */
export interface Following extends FollowStatus {
  readonly tripId: string;
  readonly direction: Direction;
  /** The ride so far is still being replayed, so the status is not yet the rider's. */
  readonly isCatchingUp: boolean;
}

export interface Follow {
  current(): Following | null;
  subscribe(listener: () => void): () => void;
  /** The followed trip in riding order. */
  route(): Route | null;
  /** Resolves once `current` accounts for the ride so far. A relaunch does not wait for that. */
  caughtUp(): Promise<void>;
  /** Before or during a ride. Following ends with that ride, or when the followed trip is deleted. */
  start(tripId: string, direction?: Direction): Promise<void>;
  /** Judges the ride so far afresh, so a rider who set off the other way round loses nothing. */
  setDirection(direction: Direction): Promise<void>;
  /** Puts a rider who joined part-way on the next pass of that road, and after the last on the first. */
  skipPass(): Promise<void>;
  stop(): Promise<void>;
  sameRoute(tripId: string): Promise<SameRoute | null>;
}

function originOf(live: LiveRide | null): number | undefined {
  return live?.isTrackLoading ? undefined : live?.track.timeMs?.[0];
}

export function createFollow(context: Context, recording: Recording): Follow {
  const { db, trips, cues } = context;
  const mutex = new Mutex();
  const updates = createBroadcast();
  let follower: LiveFollower | null = null;
  let following: Following | null = null;
  let isReplaying = false;
  /** The time of the ride's first point, which changes with the ride, and when its opening is dated anew. */
  let originMs = originOf(recording.current());

  function publish(): void {
    following = follower && {
      ...follower.status(),
      tripId: follower.plan.tripId,
      direction: follower.plan.direction,
      isCatchingUp: isBehind(),
    };
    updates.announce();
  }

  function isBehind(): boolean {
    const live = recording.current();
    return live !== null && follower !== null && (live.isTrackLoading || follower.isBehind(live));
  }

  /** True if there is more to take. Each step reads the ride afresh, since it goes on meanwhile. */
  function step(): boolean {
    const live = recording.current();
    if (!live || live.isTrackLoading || !follower) return false;
    for (const event of follower.advance(live))
      void (event === 'arrived' ? cues.withdraw('route') : cues.present({ kind: event }));
    return follower.isBehind(live);
  }

  async function replayRest(): Promise<void> {
    const pace = pacer();
    isReplaying = true;
    do await pace();
    while (step());
    isReplaying = false;
    publish();
  }

  /** A usual batch of fixes is judged at once. A backlog is worked off between the screen's frames. */
  function keepUp(): void {
    if (!isReplaying && step()) void replayRest();
    publish();
  }

  async function routeFor({ tripId, direction }: FollowPlan): Promise<Route> {
    const { kind, deletedAtMs } = await trips.get(tripId);
    if (deletedAtMs !== null) throw new RiderError({ code: 'followed-trip-deleted' });
    const pace = pacer();
    return finishPaced(routeSteps(await trips.ride(tripId, pace), direction, kind === 'ride'), pace);
  }

  function lastFixMs(): number {
    return recording.current()?.lastFix?.timeMs ?? 0;
  }

  function adopt(plan: FollowPlan, route: Route, silentUntilMs: number): void {
    follower =
      plan.tripId === recording.followedTripId() ? new LiveFollower(plan, route, silentUntilMs) : null;
    keepUp();
  }

  async function begin(makePlan: () => FollowPlan | null): Promise<void> {
    await mutex.runExclusive(async () => {
      const plan = makePlan();
      if (!plan) return;
      const route = await routeFor(plan);
      await recording.follow(plan.tripId, plan);
      adopt(plan, route, lastFixMs());
    });
    await caughtUp();
  }

  async function caughtUp(): Promise<void> {
    await mutex.waitForUnlock();
    while (following?.isCatchingUp) {
      await new Promise<void>((resolve) => {
        const unsubscribe = updates.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
  }

  async function recover(relaunchedAtMs: number): Promise<void> {
    const [plan] = await db.read.select().from(followPlans);
    if (plan) adopt(plan, await routeFor(plan), relaunchedAtMs);
  }

  /** For the ride after a false start, and for one whose times have changed. */
  function startOver({ plan, route }: LiveFollower): void {
    const fresh = { sinceMs: 0, passesSkipped: 0 };
    void cues.withdraw('route');
    adopt({ ...plan, ...fresh }, route, lastFixMs());
    // On a full disk this only costs the chosen pass, after a relaunch.
    db.write((tx) => tx.update(followPlans).set(fresh).where(eq(followPlans.tripId, plan.tripId))).catch(
      () => undefined,
    );
  }

  recording.subscribe((live) => {
    const isAnotherRide = originMs !== undefined && originOf(live) !== originMs;
    originMs = originOf(live);
    if (!follower) return;
    if (follower.plan.tripId !== recording.followedTripId()) {
      follower = null;
      void cues.withdraw('route');
      publish();
    } else if (isAnotherRide) startOver(follower);
    else if (live?.state !== 'stopping' || following?.isCatchingUp) keepUp();
  });

  const relaunchedAtMs = lastFixMs();
  // The logbook opens without waiting, and also when the followed trip cannot be read.
  if (recording.followedTripId() !== null)
    mutex.runExclusive(() => recover(relaunchedAtMs)).catch(() => undefined);

  return {
    current: () => following,
    subscribe: updates.subscribe,
    route: () => follower?.route ?? null,
    caughtUp,
    start: (tripId, direction = 'forward') =>
      begin(() => ({ tripId, direction, sinceMs: lastFixMs(), passesSkipped: 0 })),
    setDirection: (direction) => begin(() => follower && { ...follower.plan, direction, passesSkipped: 0 }),
    skipPass: () =>
      begin(() => follower && { ...follower.plan, passesSkipped: follower.plan.passesSkipped + 1 }),
    stop: () => mutex.runExclusive(() => recording.follow(null)),
    sameRoute: (tripId) => findSameRoute(context, tripId),
  };
}
