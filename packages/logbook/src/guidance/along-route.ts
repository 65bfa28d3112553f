import type { FollowStatus } from '@bike/core/follow/follower';
import type { Route, ToGo } from '@bike/core/follow/route';
import type { Follow } from '../follow/follow.ts';
import type { Aim, Question } from './aim.ts';
import type { Rejoining } from './pathfinder.ts';
import { riderOf } from './rider.ts';
import { Tries } from './tries.ts';
import type { TurnsAhead } from './turns-ahead.ts';

/** From leaving the route until being back on it. */
interface Excursion {
  readonly tries: Tries;
  wayBack: Rejoining | null;
}

/** Straight to a line, along the rest of it, and then what lies `beyond` it. */
function toGoBy({ awayM, remainingM, climbRemainingM }: FollowStatus, beyond?: ToGo): ToGo {
  const toEndM = (awayM ?? 0) + remainingM;
  if (!beyond) return { remainingM: toEndM, climbRemainingM };
  return {
    remainingM: toEndM + beyond.remainingM,
    climbRemainingM: beyond.climbRemainingM === null ? null : beyond.climbRemainingM + (climbRemainingM ?? 0),
  };
}

/** Leads along a followed route, and back to it. */
export function alongRoute(route: Route, follow: Follow): Aim {
  let turns: TurnsAhead | null = null;
  let excursion: Excursion | null = null;

  function askForTurns(tripId: string, atM: number): Question | null {
    const known = turns;
    if (!known) return async (pathfinder) => void (turns = await pathfinder.turnsOf(tripId, route));
    return known.isStaleAt(atM) ? (pathfinder) => pathfinder.renew(known, atM) : null;
  }

  return {
    isHomeward: false,
    holdsFor: (_live, followed) => followed === route,
    advance(live) {
      const status = follow.current();
      excursion = status?.phase === 'off-route' ? (excursion ?? { tries: new Tries(), wayBack: null }) : null;
      if (excursion?.wayBack && live) {
        const lead = excursion.wayBack.detour.advance(live);
        return { ...lead, toGo: toGoBy(lead.status, excursion.wayBack.beyond) };
      }
      if (!status || !turns) return null;
      return {
        announcer: turns.announcer,
        status,
        detour: null,
        toGo: excursion ? toGoBy(status) : undefined,
      };
    },
    takeQuestion(live) {
      const [following, here, away] = [follow.current(), riderOf(live), excursion];
      if (!following) return null;
      // One that ended short of the route, as where that runs off the map, leads nowhere any more.
      const lacksWay = !away?.wayBack || away.wayBack.detour.isLeft || away.wayBack.detour.isFinished;
      if (!away || !here || !lacksWay || !away.tries.take(here))
        return askForTurns(following.tripId, following.doneM);
      return async (pathfinder) => {
        away.wayBack = await pathfinder.wayBack(here, route, following.doneM);
      };
    },
  };
}
