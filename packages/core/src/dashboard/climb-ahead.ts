import { readingAt } from '../digest/profile.ts';
import type { Profile } from '../digest/profile.ts';
import type { Climb } from '../terrain/climbs.ts';

/** A climb shows this far before its foot, in time to change gear. */
const NOTICE_M = 150;

/** What is left of the climb that a rider is on. */
export interface ClimbAhead {
  readonly climb: Climb;
  /** Counts from 1. */
  readonly number: number;
  readonly count: number;
  /** From its foot. */
  readonly doneM: number;
  readonly remainingM: number;
  readonly gainRemainingM: number;
  readonly gradientRemaining: number;
}

export function climbAhead(profile: Profile, climbs: readonly Climb[], atM: number): ClimbAhead | null {
  const index = climbs.findIndex(({ fromM, lengthM }) => atM >= fromM - NOTICE_M && atM < fromM + lengthM);
  if (index < 0) return null;
  const climb = climbs[index];
  const doneM = Math.max(atM - climb.fromM, 0);
  const heightAt = (alongM: number): number => readingAt(profile, climb.fromM + alongM).elevM ?? NaN;
  const remainingM = climb.lengthM - doneM;
  const gainRemainingM = Math.max(heightAt(climb.lengthM) - heightAt(doneM), 0);
  return {
    ...{ climb, doneM, remainingM, gainRemainingM },
    number: index + 1,
    count: climbs.length,
    gradientRemaining: gainRemainingM / remainingM,
  };
}

/** The heights above its foot at `steps` + 1 even places along a climb. */
export function risesAlong(profile: Profile, { fromM, lengthM }: Climb, steps: number): number[] {
  const heightAt = (step: number): number => readingAt(profile, fromM + (lengthM * step) / steps).elevM ?? 0;
  return Array.from({ length: steps + 1 }, (_, step) => heightAt(step) - heightAt(0));
}
