import type { TurnCue } from './turn-cue.ts';

const CLOSE_TURNS_M = 40;

/** Two close turns come as one cue, or the second would replace the first before it is ridden. */
export function withCloseTurnsJoined<Cue extends TurnCue>(cues: readonly Cue[]): Cue[] {
  const joined: Cue[] = [];
  for (const cue of cues) {
    const previous = joined.at(-1);
    if (!previous || cue.atM - previous.atM >= CLOSE_TURNS_M || previous.then || cue.then) joined.push(cue);
    // Two carriageways are one crossing, and a turn says more than the crossing that goes with it.
    else if (previous.kind === 'cross') joined[joined.length - 1] = cue.kind === 'cross' ? previous : cue;
    else if (cue.kind !== 'cross') {
      const then = cue.kind === 'roundabout' ? { kind: cue.kind, exit: cue.exit } : { kind: cue.kind };
      joined[joined.length - 1] = { ...previous, then: { ...then, street: cue.street } };
    }
  }
  return joined;
}
