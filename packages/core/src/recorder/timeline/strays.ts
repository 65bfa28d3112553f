import { distanceBetweenM } from '../../geo/distance.ts';
import type { HeardFix } from './heard-fix.ts';
import { FIXES_TO_TRUST, lastOf } from './threads.ts';

/** More than jitter can add to a line. */
const CLEARLY_SHORTER_M = 30;
/** Keeps fixes on one spot apart in time. */
const LEAST_STEP_M = 1;

/**
 * Restamps the few fixes that arrived between two neighbours in time and lie between them, while their stamps would
 * put them elsewhere. It goes by the way alone, so it holds however sparse or irregular the fixes are.
 * `fixes` are in order of arrival.
 */
export function restampStrays(fixes: readonly HeardFix[]): void {
  const arrivals = fixes.map((_, i) => i).sort((a, b) => fixes[a].timeMs - fixes[b].timeMs);
  const ranks = new Int32Array(fixes.length);
  arrivals.forEach((arrival, rank) => (ranks[arrival] = rank));
  const atRank = (rank: number): HeardFix | undefined => fixes[arrivals[rank]];

  const ways = arrivals.flatMap((from, rank) => {
    const to = arrivals[rank + 1];
    if (!(to > from + 1) || to - from > FIXES_TO_TRUST || fixes[to].timeMs === fixes[from].timeMs) return [];
    const isAstray = (arrival: number): boolean => {
      const isAmongThem = (other: number): boolean => arrivals[other] > from && arrivals[other] < to;
      let [earlier, later] = [ranks[arrival], ranks[arrival]];
      while (isAmongThem(earlier)) earlier--;
      while (isAmongThem(later)) later++;
      const byArrivalM = detourM(fixes[from], fixes[arrival], fixes[to]);
      return byArrivalM + CLEARLY_SHORTER_M < detourM(atRank(earlier), fixes[arrival], atRank(later));
    };
    const way = fixes.slice(from, to + 1);
    return way.slice(1, -1).every((_, i) => isAstray(from + 1 + i)) ? [way] : [];
  });
  ways.forEach(stampAlong);
}

/** What a fix adds to the line between two others. At an end of the line there is only one. */
function detourM(before: HeardFix | undefined, fix: HeardFix, after: HeardFix | undefined): number {
  const [inM, outM] = [before, after].map((end) => (end ? distanceBetweenM(end, fix) : 0));
  return inM + outM - (before && after ? distanceBetweenM(before, after) : 0);
}

/** Shares the time from the first fix to the last among the steps between, by their lengths. */
function stampAlong(way: readonly HeardFix[]): void {
  const [fromMs, toMs] = [way[0].timeMs, lastOf(way).timeMs];
  let totalM = 0;
  const alongM = way.map(
    (fix, i) => (totalM += i > 0 ? distanceBetweenM(way[i - 1], fix) + LEAST_STEP_M : 0),
  );
  way.forEach((fix, i) => (fix.timeMs = Math.round(fromMs + ((toMs - fromMs) * alongM[i]) / totalM)));
}
