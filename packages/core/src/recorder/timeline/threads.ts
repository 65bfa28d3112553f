import { distanceBetweenM } from '../../geo/distance.ts';
import { MAX_SPEED_MPS } from '../jump-filter.ts';
import { CLOCK_TOLERANCE_MS, wallClock } from './heard-fix.ts';
import type { HeardFix } from './heard-fix.ts';

const USUAL_INTERVAL_MS = 1_000;
const LONGEST_INTERVAL_MS = 120_000;
const USUAL_SHARE = 0.9;
/** One missed fix does not break a thread. */
const REGULAR_INTERVALS = 2.5;
const JITTER_M = 30;
/** Fewer fixes than this may be cached or stray, and say nothing about a clock. */
export const FIXES_TO_TRUST = 5;
const LIVE_FOR_MS = 3_000;
const MAX_STRAY_THREADS = 4;

/** Fixes whose stamps follow each other without a gap, so that they are surely on one clock. In time order. */
export type Thread = readonly HeardFix[];

/** Fixes that followed each other in arrival, in their stamps and in space. */
interface Run {
  readonly fixes: HeardFix[];
  /** The fix that it follows in all but space. It is a GPS jump, or a late batch whose stamps fit by chance. */
  readonly leapsFrom: HeardFix | null;
}

export const lastOf = (thread: Thread): HeardFix => thread[thread.length - 1];

export const isShort = (thread: Thread): boolean => thread.length < FIXES_TO_TRUST;

/** It kept arriving as time passed, as no late or cached batch does. Without arrival times, its length must do. */
export function isSustained(thread: Thread): boolean {
  return !isShort(thread) && !(wallClock(lastOf(thread)) - wallClock(thread[0]) < LIVE_FOR_MS);
}

/** The time within which a fix usually follows the last. A median would shred the log of a receiver that skips at will. */
export function intervalOf(fixes: readonly HeardFix[]): number {
  const stamps = Float64Array.from(fixes, (fix) => fix.timeMs).sort();
  const steps = stamps.map((ms, i) => ms - stamps[i - 1]).filter((ms) => ms > 0);
  if (steps.length < FIXES_TO_TRUST) return USUAL_INTERVAL_MS;
  const usualMs = steps.sort()[Math.floor(USUAL_SHARE * (steps.length - 1))];
  return Math.min(Math.max(usualMs, USUAL_INTERVAL_MS), LONGEST_INTERVAL_MS);
}

export function isRegular(stepMs: number, intervalMs: number): boolean {
  return stepMs > 0 && stepMs <= REGULAR_INTERVALS * intervalMs;
}

/** The threads of fixes that are in order of arrival, themselves in the order in which they began to arrive. */
export function threadsOf(fixes: readonly HeardFix[], intervalMs: number): Thread[] {
  const runs: Run[] = [];
  fixes.forEach((fix, i) => {
    const before = fixes[i - 1];
    const isNext = i > 0 && isRegular(fix.timeMs - before.timeMs, intervalMs);
    if (isNext && isInReach(before, fix)) runs[runs.length - 1].fixes.push(fix);
    else runs.push({ fixes: [fix], leapsFrom: isNext ? before : null });
  });
  return withStraysMended(joinRuns(runs, intervalMs), intervalMs);
}

function isInReach(from: HeardFix, to: HeardFix, inMs = to.timeMs - from.timeMs): boolean {
  return inMs > 0 && distanceBetweenM(from, to) <= JITTER_M + (MAX_SPEED_MPS * inMs) / 1000;
}

/** Puts late batches back: each run goes on from the nearest one that ends just before it. */
function joinRuns(runs: Run[], intervalMs: number): Thread[] {
  const threads: { fixes: HeardFix[]; firstSeq: number }[] = [];
  let open: typeof threads = [];
  for (const { fixes: run, leapsFrom } of runs.sort((a, b) => a.fixes[0].timeMs - b.fixes[0].timeMs)) {
    const [first] = run;
    open = open.filter(({ fixes }) => first.timeMs - lastOf(fixes).timeMs <= REGULAR_INTERVALS * intervalMs);
    const stepM = ({ fixes }: (typeof threads)[number]): number => distanceBetweenM(lastOf(fixes), first);
    const [earlier] = open
      .filter(({ fixes }) => lastOf(fixes) === leapsFrom || isInReach(lastOf(fixes), first))
      .sort((a, b) => stepM(a) - stepM(b));
    if (earlier) {
      for (const fix of run) earlier.fixes.push(fix);
      earlier.firstSeq = Math.min(earlier.firstSeq, first.entry.seq);
    } else {
      const thread = { fixes: run, firstSeq: first.entry.seq };
      threads.push(thread);
      open.push(thread);
    }
  }
  return threads.sort((a, b) => a.firstSeq - b.firstSeq).map(({ fixes }) => fixes);
}

/** Where the stamps stray for a while and come back, the fixes between are spread over the time that they left free. */
function withStraysMended(threads: readonly Thread[], intervalMs: number): Thread[] {
  const mended: Thread[] = [];
  for (let i = 0; i < threads.length; i++) {
    let thread = threads[i];
    for (let back = i + 2; back < threads.length && back <= i + 1 + MAX_STRAY_THREADS; back++) {
      const between = threads.slice(i + 1, back);
      if (!fillsGap(lastOf(thread), between, threads[back][0], intervalMs)) continue;
      const strays = between.flat();
      spreadOver(strays, lastOf(thread).timeMs, threads[back][0].timeMs);
      thread = thread.concat(strays, threads[back]);
      i = back++;
    }
    mended.push(thread);
  }
  return mended;
}

function fillsGap(before: HeardFix, strays: readonly Thread[], after: HeardFix, intervalMs: number): boolean {
  const [first, last] = [strays[0][0], lastOf(strays[strays.length - 1])];
  const isInOrder = (a: HeardFix, b: HeardFix): boolean => a.entry.seq < b.entry.seq;
  const isAstray = ([{ timeMs }]: Thread): boolean =>
    timeMs < before.timeMs - CLOCK_TOLERANCE_MS || timeMs > after.timeMs;
  if (!isInOrder(before, first) || !isInOrder(last, after) || !strays.some(isAstray)) return false;
  const neededMs = (strays.reduce((sum, { length }) => sum + length, 0) + 1) * intervalMs;
  return (
    Math.abs(after.timeMs - before.timeMs - neededMs) <= intervalMs &&
    isInReach(before, first, intervalMs) &&
    isInReach(last, after, intervalMs)
  );
}

function spreadOver(fixes: readonly HeardFix[], fromMs: number, toMs: number): void {
  fixes.forEach(
    (fix, i) => (fix.timeMs = Math.round(fromMs + ((toMs - fromMs) * (i + 1)) / (fixes.length + 1))),
  );
}
