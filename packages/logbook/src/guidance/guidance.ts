import type { FollowStatus } from '@bike/core/follow/follower';
import type { Route } from '@bike/core/follow/route';
import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { positionOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import type { Announcer } from '@bike/routing/cues/announcer';
import type { TurnCue } from '@bike/routing/cues/turn-cue';
import { Mutex } from 'async-mutex';
import { createBroadcast } from '../broadcast.ts';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import type { Follow } from '../follow/follow.ts';
import type { Maps } from '../maps/maps.ts';
import type { LiveRide } from '../recording/live-ride.ts';
import type { Recording } from '../recording/recording.ts';
import type { Detour } from './detour.ts';
import type { Pathfinder } from './pathfinder.ts';
import type { TurnsAhead } from './turns-ahead.ts';

/** Whoever has left a detour, or has none, gets the next try after this much riding. */
const NEXT_TRY_M = 60;

export interface Directions {
  readonly next: { readonly turn: TurnCue; readonly inM: number } | null;
  /** The way back to the route, or to the start. */
  readonly detour: Track | null;
  /** Set while the rider is led back to the start. */
  readonly homeward: FollowStatus | null;
}

/** Turn by turn along whatever is followed. It needs no screen, and no failure of it reaches the recording. */
export interface Guidance {
  /** Every change makes a new object. */
  readonly current: () => Directions;
  readonly subscribe: (listener: () => void) => () => void;
  /** Resolves once the map has been asked all that the ride so far calls for. */
  settled(): Promise<void>;
  /** Ends any following. */
  backToStart(): Promise<void>;
  endBackToStart(): void;
}

const NONE: Directions = { next: null, detour: null, homeward: null };

export function createGuidance(
  context: Context,
  { recording, follow, maps }: { recording: Recording; follow: Follow; maps: Maps },
): Guidance {
  const updates = createBroadcast();
  const asking = new Mutex();
  let directions = NONE;
  let pathfinder: Pathfinder | null = null;
  /** What is being led along. A new object outdates the answers that are still on their way. */
  let aim: {
    route: Route | null;
    homeOfRide: string | null;
    turns?: TurnsAhead;
    detour?: Detour | null;
    triedAt?: LatLon;
  } = { route: null, homeOfRide: null };
  let announced: TurnCue | null = null;

  function ask(question: (pathfinder: Pathfinder) => Promise<unknown>): Promise<void> {
    return asking
      .runExclusive(async () => {
        pathfinder ??= (await import('./pathfinder.ts')).createPathfinder(context, maps);
        await question(pathfinder);
      })
      .then(update);
  }

  /** Asks one thing at a time. A failure is tried again at the next fix. */
  function keepAhead(live: LiveRide | null): void {
    const [current, following, fix] = [aim, follow.current(), live?.lastFix];
    const { route, turns, detour, triedAt, homeOfRide } = current;
    if (asking.isLocked()) return;
    const inBackground = (question: Parameters<typeof ask>[0]): void =>
      void ask(question).catch(() => undefined);
    const isLost = (homeOfRide !== null || following?.phase === 'off-route') && (!detour || detour.isLeft);
    if (live && fix && isLost && (!triedAt || distanceBetweenM(triedAt, fix) >= NEXT_TRY_M)) {
      current.triedAt = fix;
      inBackground(async (finder) => {
        current.detour = await (route && following
          ? finder.wayBack(fix, route, following.doneM)
          : finder.wayHome(fix, live.track));
      });
    } else if (route && following && !turns)
      inBackground(async (finder) => (current.turns = await finder.turnsOf(following.tripId, route)));
    else if (following && turns?.isStaleAt(following.doneM))
      inBackground((finder) => finder.renew(turns, following.doneM));
  }

  function nextTurn(
    announcer: Announcer | undefined,
    status: FollowStatus,
    live: LiveRide,
  ): Directions['next'] {
    if (!announcer || status.phase !== 'on-route' || status.isWrongWay) return null;
    const due = live.state === 'recording' ? announcer.advance(status.doneM, live.speedMps ?? 0) : null;
    if (due) {
      announced = due;
      void context.cues.present({ kind: 'turn', turn: due });
    }
    const turn = announcer.nextAt(status.doneM);
    return turn && { turn, inM: Math.max(turn.atM - status.doneM, 0) };
  }

  function update(): void {
    const [live, following, route] = [recording.current(), follow.current(), follow.route()];
    if (route !== aim.route || (aim.homeOfRide !== null && aim.homeOfRide !== live?.tripId))
      aim = { route, homeOfRide: null };
    const isHomeward = aim.homeOfRide !== null;
    if (!isHomeward && following?.phase !== 'off-route') aim.detour = aim.triedAt = undefined;
    if (!live && !route && !asking.isLocked()) pathfinder = null;
    if (following?.isCatchingUp || live?.isTrackLoading) return;
    const { detour, turns } = aim;
    if (live?.lastFix) detour?.advance(live.lastFix, live.movingS);
    keepAhead(live);

    const status = detour?.status ?? following;
    const next = live && status && nextTurn((detour ?? turns)?.announcer, status, live);
    if (announced && !(next && next.turn.atM <= announced.atM)) {
      announced = null;
      void context.cues.withdraw('turn');
    }
    const before = directions;
    directions =
      next || detour ? { next, detour: detour?.track ?? null, homeward: isHomeward ? status : null } : NONE;
    if (directions !== before) updates.announce();
  }

  follow.subscribe(update);
  // While a trip is followed, it passes each fix on.
  recording.subscribe(() => follow.route() === null && update());

  return {
    current: () => directions,
    subscribe: updates.subscribe,
    async settled() {
      await follow.caughtUp();
      // An answer may lead to the next question.
      do await asking.waitForUnlock();
      while (await new Promise((resolve) => setTimeout(() => resolve(asking.isLocked()), 0)));
    },
    async backToStart() {
      const live = recording.current();
      const fix = live?.lastFix;
      if (
        !live ||
        !fix ||
        live.isTrackLoading ||
        live.track.length < 2 ||
        distanceBetweenM(positionOf(live.track, 0), fix) < MIN_TRIP_DISTANCE_M
      )
        throw new RiderError({ code: 'nowhere-to-return' });
      await follow.stop();
      await ask(async (finder) => {
        aim = {
          route: null,
          homeOfRide: live.tripId,
          detour: await finder.wayHome(fix, live.track),
          triedAt: fix,
        };
      });
    },
    endBackToStart() {
      aim = { route: follow.route(), homeOfRide: null };
      update();
    },
  };
}
