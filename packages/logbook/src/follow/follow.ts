import type { Direction } from '@bike/core/follow/direction';
import type { FollowStatus } from '@bike/core/follow/follower';
import { routeOf } from '@bike/core/follow/route';
import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import { createBroadcast } from '../broadcast.ts';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import type { RecordingPorts } from '../recording/ports.ts';
import type { Recording } from '../recording/recording.ts';
import { createAlarms } from './alarms.ts';
import { Companion } from './companion.ts';
import type { FollowPlan } from './companion.ts';
import { fileUnderRoute } from './known-routes.ts';
import { findSameRoute } from './same-route.ts';
import type { SameRoute } from './same-route.ts';
import { followPlans } from './schema.ts';

/** Every change makes a new object. */
export interface Following extends FollowStatus {
  readonly tripId: string;
  readonly direction: Direction;
}

export interface Follow {
  current(): Following | null;
  subscribe(listener: () => void): () => void;
  /** Before or during a ride. Following ends with that ride, or when the followed trip is deleted. */
  start(tripId: string, direction?: Direction): Promise<void>;
  /** Judges the ride so far afresh, so a rider who set off the other way round loses nothing. */
  setDirection(direction: Direction): Promise<void>;
  /** Puts a rider who joined part-way on the next pass of that road, and after the last on the first. */
  skipPass(): Promise<void>;
  stop(): Promise<void>;
  sameRoute(tripId: string): Promise<SameRoute | null>;
}

export async function createFollow(
  context: Context,
  recording: Recording,
  ports: RecordingPorts,
): Promise<Follow> {
  const { db, trips } = context;
  const mutex = new Mutex();
  const alarms = createAlarms(ports);
  const updates = createBroadcast();
  let companion: Companion | null = null;
  let following: Following | null = null;

  function publish(): void {
    following = companion && {
      ...companion.status(),
      tripId: companion.plan.tripId,
      direction: companion.plan.direction,
    };
    updates.announce();
  }

  async function prepare(plan: FollowPlan): Promise<Companion> {
    const { kind, deletedAtMs } = await trips.get(plan.tripId);
    if (deletedAtMs !== null) throw new RiderError('This trip has been deleted. Restore it to follow it.');
    return new Companion(plan, routeOf(await trips.ride(plan.tripId), plan.direction, kind === 'ride'));
  }

  /** The ride so far is replayed in silence: the rider has had its alarms. */
  function adopt(prepared: Companion): void {
    const live = recording.current();
    if (live) prepared.catchUp(live);
    companion = prepared.plan.tripId === recording.followedTripId() ? prepared : null;
    publish();
  }

  async function begin(plan: FollowPlan): Promise<void> {
    const prepared = await prepare(plan);
    await db.write(async (tx) => {
      await tx.delete(followPlans);
      await tx.insert(followPlans).values(plan);
    });
    await recording.follow(plan.tripId);
    adopt(prepared);
  }

  async function recover(tripId: string): Promise<void> {
    const plan = await db.read.select().from(followPlans).where(eq(followPlans.tripId, tripId)).get();
    adopt(await prepare(plan ?? { tripId, direction: 'forward', sinceMs: 0, passesSkipped: 0 }));
  }

  trips.observe(fileUnderRoute);
  recording.subscribe((live) => {
    if (!companion) return;
    if (companion.plan.tripId !== recording.followedTripId()) {
      companion = null;
      alarms.withdraw();
    } else if (live && live.state !== 'stopping') {
      for (const alarm of companion.catchUp(live)) alarms.raise(alarm);
    }
    publish();
  });

  const followedId = recording.followedTripId();
  // A followed trip that cannot be read must not keep the logbook, and so the recording, from opening.
  if (followedId !== null) await recover(followedId).catch(() => undefined);

  return {
    current: () => following,
    subscribe: updates.subscribe,
    start: (tripId, direction = 'forward') =>
      mutex.runExclusive(() =>
        begin({ tripId, direction, sinceMs: recording.current()?.lastFix?.timeMs ?? 0, passesSkipped: 0 }),
      ),
    setDirection: (direction) =>
      mutex.runExclusive(async () => {
        if (companion) await begin({ ...companion.plan, direction, passesSkipped: 0 });
      }),
    skipPass: () =>
      mutex.runExclusive(async () => {
        if (companion) await begin({ ...companion.plan, passesSkipped: companion.plan.passesSkipped + 1 });
      }),
    stop: () => mutex.runExclusive(() => recording.follow(null)),
    sameRoute: (tripId) => findSameRoute(db.read, tripId),
  };
}
