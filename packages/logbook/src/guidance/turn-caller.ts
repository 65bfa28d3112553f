import type { Announcer } from '@bike/routing/cues/announcer';
import type { TurnCue } from '@bike/routing/cues/turn-cue';
import type { Cues } from '../cues/cues.ts';
import type { LiveRide } from '../recording/live-ride.ts';
import type { Lead } from './aim.ts';

export interface NextTurn {
  readonly turn: TurnCue;
  readonly inM: number;
}

/** Says a turn when it is due, and takes it back once it is passed or its line is left. Gives the turn to show. */
export type CallTurns = (lead: Lead | null, live: LiveRide | null) => NextTurn | null;

export function createTurnCaller(cues: Cues): CallTurns {
  let called: { readonly atM: number; readonly by: Announcer } | null = null;

  function withdraw(): null {
    if (called) void cues.withdraw('turn');
    return (called = null);
  }

  return (lead, live) => {
    if (!live || lead?.status.phase !== 'on-route' || lead.status.isWrongWay) return withdraw();
    const { announcer, status } = lead;
    const due = live.state === 'recording' ? announcer.advance(status.doneM, live.speedMps ?? 0) : null;
    if (due) {
      called = { atM: due.atM, by: announcer };
      void cues.present({ kind: 'turn', turn: due, inM: Math.max(due.atM - status.doneM, 0) });
    }
    const turn = announcer.nextAt(status.doneM);
    if (!turn || called?.by !== announcer || turn.atM > called.atM) withdraw();
    return turn && { turn, inM: Math.max(turn.atM - status.doneM, 0) };
  };
}
