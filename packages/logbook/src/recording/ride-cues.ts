import { lastWholeLap } from '@bike/core/recorder/lap-ends';
import { topicOf } from '../cues/cue.ts';
import type { Cue } from '../cues/cue.ts';
import type { Cues } from '../cues/cues.ts';
import type { LiveRide } from './live-ride.ts';

/** What needs the rider's hand, the most urgent first. A warning stands until its cause is gone. */
export function warningsOf(ride: LiveRide | null): Cue[] {
  if (!ride) return [];
  const { storageProblem: problem, hasRiddenOff, state } = ride;
  const warnings: Cue[] = problem ? [{ kind: 'storage-problem', problem }] : [];
  if (hasRiddenOff)
    warnings.push({ kind: state === 'stopping' ? 'riding-while-stopped' : 'riding-while-paused' });
  return warnings;
}

/** Tells the rider of a change of state, and of each warning once. */
export async function cueChange(cues: Cues, before: LiveRide | null, after: LiveRide | null): Promise<void> {
  if (after && after.state !== before?.state) await cues.present(stateCue(after.state, before === null));
  if (before && after && after.state !== 'stopping' && after.lapEnds.length > before.lapEnds.length) {
    const lap = lastWholeLap(after.lapEnds);
    if (lap) await cues.present({ kind: 'lap', number: after.lapEnds.length, ...lap });
  }
  const [earlier, standing] = [warningsOf(before), warningsOf(after)];
  for (const cue of earlier) {
    if (!standing.some((other) => topicOf(other) === topicOf(cue))) await cues.withdraw(topicOf(cue));
  }
  for (const cue of standing) {
    if (!earlier.some((other) => JSON.stringify(other) === JSON.stringify(cue))) await cues.present(cue);
  }
}

function stateCue(state: LiveRide['state'], isFirst: boolean): Cue {
  if (state === 'recording') return { kind: isFirst ? 'started' : 'resumed' };
  return state === 'stopping' ? { kind: 'stopped' } : { kind: 'paused', isAuto: state === 'auto-paused' };
}
