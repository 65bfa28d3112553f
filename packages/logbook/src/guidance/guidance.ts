import type { FollowStatus } from '@bike/core/follow/follower';
import type { Route, ToGo } from '@bike/core/follow/route';
import type { Track } from '@bike/core/track/track';
import { Mutex } from 'async-mutex';
import { createBroadcast } from '../broadcast.ts';
import type { Context } from '../context.ts';
import type { Follow } from '../follow/follow.ts';
import type { Maps } from '../maps/maps.ts';
import type { Recording } from '../recording/recording.ts';
import type { SettingValues } from '../settings/values.ts';
import type { Aim, Question } from './aim.ts';
import { alongRoute } from './along-route.ts';
import { homeward, turnaboutOf } from './homeward.ts';
import type { Pathfinder } from './pathfinder.ts';
import { createTurnCaller } from './turn-caller.ts';
import type { NextTurn } from './turn-caller.ts';

export interface Directions {
  readonly next: NextTurn | null;
  /** The way back to the route, or to the start. */
  readonly detour: Track | null;
  /** Set while the rider is led back to the start. */
  readonly homeward: FollowStatus | null;
  /** Set while the rider is off the followed route: the way back to it, and the rest of it. */
  readonly toGo: ToGo | null;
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

const NONE: Directions = { next: null, detour: null, homeward: null, toGo: null };

export function createGuidance(
  context: Context,
  { recording, follow, maps }: { recording: Recording; follow: Follow; maps: Maps },
): Guidance {
  const { settings } = context;
  const updates = createBroadcast();
  const callTurns = createTurnCaller(context.cues);
  const asking = new Mutex();
  let pathfinder: Pathfinder | null = null;
  const unfinished = settings.current().turnabout;
  let aim: Aim | null = unfinished && homeward(unfinished);
  let directions = NONE;

  async function ask(question: Question): Promise<void> {
    await asking.runExclusive(async () => {
      pathfinder ??= (await import('./pathfinder.ts')).createPathfinder(context, maps);
      await question(pathfinder);
    });
    update();
  }

  /** On a full disk this only costs the way home, after a relaunch. */
  const remember = (turnabout: SettingValues['turnabout']): Promise<void> =>
    settings.update({ turnabout }).catch(() => undefined);

  function aimAt(route: Route | null): void {
    if (aim?.isHomeward) void remember(null);
    aim = route && alongRoute(route, follow);
  }

  function steer(): void {
    const [live, route] = [recording.current(), follow.route()];
    if (!aim?.holdsFor(live, route)) aimAt(route);
    // It holds the graphs of its tiles, and one ride's allowance with the provider.
    if (!live && !aim && !asking.isLocked()) pathfinder = null;
    if (follow.current()?.isCatchingUp || live?.isTrackLoading) return;

    const lead = aim?.advance(live) ?? null;
    const question = asking.isLocked() ? null : aim?.takeQuestion(live);
    // After a failure, a later fix raises the question again.
    if (question) ask(question).catch(() => undefined);

    const next = callTurns(lead, live);
    publish(
      lead && (next || lead.detour || lead.toGo)
        ? {
            next,
            detour: lead.detour,
            homeward: aim?.isHomeward ? lead.status : null,
            toGo: lead.toGo ?? null,
          }
        : NONE,
    );
  }

  function publish(latest: Directions): void {
    if (latest === directions) return;
    directions = latest;
    updates.announce();
  }

  function update(): void {
    try {
      steer();
    } catch {
      // This runs inside the recording's handling of a fix, which must go on. The next fix tries again.
    }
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
      const turnabout = turnaboutOf(recording.current());
      await follow.stop();
      aim = homeward(turnabout);
      const question = aim.takeQuestion(recording.current());
      await Promise.all([question && ask(question), remember(turnabout)]);
    },
    endBackToStart() {
      if (aim?.isHomeward) aimAt(null);
      update();
    },
  };
}
