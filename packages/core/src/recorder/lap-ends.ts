import type { Lap } from '../track/marks.ts';
import type { Totals } from './recorder.ts';

/** A second press sooner than this is the same one, and a lap that short would be no lap. */
const SHORTEST_LAP_S = 3;

/** Where a lap of the ride under way ended, with the ride's totals there. */
export interface LapEnd extends Totals {
  readonly atMs: number;
}

const START = { distanceM: 0, movingS: 0 };

/** What has been ridden from the end of the last of `ends` up to `totals`. */
export function lapSince(ends: readonly LapEnd[], totals: Totals): Totals {
  const from = ends.at(-1) ?? START;
  // A backdated pause may take back the last metres before an end.
  return {
    distanceM: Math.max(totals.distanceM - from.distanceM, 0),
    movingS: Math.max(totals.movingS - from.movingS, 0),
  };
}

/** Null during the first lap. */
export function lastWholeLap(ends: readonly LapEnd[]): Totals | null {
  return ends.length > 0 ? lapSince(ends.slice(-2, -1), ends[ends.length - 1]) : null;
}

export function withPressedLap(ends: readonly LapEnd[], here: LapEnd): readonly LapEnd[] {
  return lapSince(ends, here).movingS < SHORTEST_LAP_S ? ends : [...ends, here];
}

/** Ends each lap that reaches `lengthM` on the step, at that very distance, so that laps do not creep. */
export function withFullLaps(
  ends: readonly LapEnd[],
  lengthM: number,
  from: LapEnd,
  to: LapEnd,
): readonly LapEnd[] {
  const dueM = (ends.at(-1) ?? START).distanceM + lengthM;
  if (dueM > to.distanceM) return ends;
  // A lap that was longer already when the length was chosen ends here.
  if (dueM <= from.distanceM) return [...ends, to];
  const share = (dueM - from.distanceM) / (to.distanceM - from.distanceM);
  const between = (key: 'atMs' | 'movingS'): number => Math.round(from[key] + share * (to[key] - from[key]));
  const end = { atMs: between('atMs'), movingS: between('movingS'), distanceM: dueM };
  return withFullLaps([...ends, end], lengthM, end, to);
}

/** Open at both ends of the ride, to be cut to its track. A last lap of a moment joins the one before. */
export function lapsEndingAt(ends: readonly LapEnd[], totals: Totals): Lap[] {
  const inner = lapSince(ends, totals).movingS < SHORTEST_LAP_S ? ends.slice(0, -1) : ends;
  const times = [-Infinity, ...inner.map(({ atMs }) => atMs), Infinity];
  return times.slice(1).map((endMs, i) => ({ startMs: times[i], endMs }));
}
