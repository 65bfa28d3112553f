import { metresBetween } from '../geo/positions.ts';
import { jitterM, secondsBetween } from './samples.ts';
import type { Samples } from './samples.ts';
import { CREEP_MPS, MIN_PAUSE_MS } from './thresholds.ts';

/** Under more jitter than this, a few metres of creeping cannot be told from wandering. */
const MOST_JITTER_M = 1.5;
const STANDS_WITHIN = { metres: 1, jitters: 2 };
const LEAST_STANDS = 2;
/** Wandering positions go nowhere, and a queue goes nearly straight. */
const LEAST_STRAIGHTNESS = 0.9;
/** A queue gets clear of its spot in this time. What takes longer is a stop. */
const LONGEST_QUEUE_S = 600;

export type Span = readonly [first: number, last: number];

/** The stands of a queue that crept on between them, if the positions from `first` to `last` show one. */
export function standsOfQueue(samples: Samples, first: number, last: number): Span[] | null {
  if (secondsBetween(samples, first, last) > LONGEST_QUEUE_S) return null;
  const jitter = jitterM(samples, first, last);
  if (jitter > MOST_JITTER_M) return null;
  const withinM = STANDS_WITHIN.metres + STANDS_WITHIN.jitters * jitter;
  const stands: Span[] = [];
  for (let from = first; from < last; from++) {
    let to = from;
    while (to < last && metresBetween(samples, from, to + 1) <= withinM) to++;
    if (secondsBetween(samples, from, to) * 1000 < MIN_PAUSE_MS) continue;
    stands.push([from, to]);
    from = to;
  }
  if (stands.length < LEAST_STANDS) return null;
  const movesM = stands.slice(1).map(([from], i) => metresBetween(samples, stands[i][0], from));
  const isBrisk = ([from]: Span, i: number): boolean =>
    movesM[i] > 3 * withinM &&
    metresBetween(samples, stands[i][1], from) > CREEP_MPS * secondsBetween(samples, stands[i][1], from);
  const progressM = metresBetween(samples, stands[0][0], stands[stands.length - 1][0]);
  const isStraight = progressM >= LEAST_STRAIGHTNESS * movesM.reduce((sum, metres) => sum + metres);
  return isStraight && stands.slice(1).every(isBrisk) ? stands : null;
}
