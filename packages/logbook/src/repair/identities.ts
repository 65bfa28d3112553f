import { timeSpanOf } from '@bike/core/repair/edits';
import type { Track } from '@bike/core/track/track';
import { divide, identityOf, isTimed } from '../trips/identity.ts';
import type { RideIdentity } from '../trips/identity.ts';
import type { Trip } from '../trips/trip.ts';

/** Together the results stand for all that the originals did. */
export function identitiesAfterRepair(originals: readonly Trip[], results: readonly Track[]): RideIdentity[] {
  const stretches = originals.flatMap((trip) => identityOf(trip).stretches);
  if (results.length === 1) return [{ stretches, chosenAtMs: 0 }];
  const [first, second] = results;
  const share = first.length / (first.length + second.length);
  const [secondBeginsMs] = timeSpanOf(second);
  const byTime = isTimed(originals[0]) ? divide(stretches, () => secondBeginsMs) : [[]];
  // Times that run backwards leave one part with nothing.
  const parts = byTime.every((part) => part.length > 0)
    ? byTime
    : divide(stretches, ({ from, to }) => from + (to - from) * share);
  return parts.map((part) => ({ stretches: part, chosenAtMs: 0 }));
}
