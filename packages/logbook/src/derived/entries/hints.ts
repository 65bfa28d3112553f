import { flawSteps } from '@bike/core/repair/track-flaws';
import { finishPaced } from '@bike/core/track/steps';
import { and, eq, inArray } from 'drizzle-orm';
import { repairHints } from '../../repair/schema.ts';
import { derivation } from '../derivation.ts';
import { survey } from './ride.ts';

export const hints = derivation({
  name: 'hints',
  version: 1,
  needs: { survey },
  compute: async ({ kind, source, given, pace }, inputs) =>
    // The times and corners of a planned route, or of a ride entered by hand, are made up, so they prove nothing.
    (kind === 'route' && given.track.timeMs) || source === 'manual'
      ? []
      : await finishPaced(flawSteps(inputs.survey, source === 'imported'), pace),
  /** A rider who has said no is not asked again, neither by new rules nor after some other repair. */
  async store(tx, flaws, { trip: { id: tripId }, replaces }) {
    await tx
      .delete(repairHints)
      .where(and(eq(repairHints.tripId, tripId), eq(repairHints.isDismissed, false)));
    if (flaws.length === 0) return;
    const originalIds = replaces.map(({ id }) => id);
    const dismissed = await tx
      .select({ kind: repairHints.kind })
      .from(repairHints)
      .where(and(inArray(repairHints.tripId, originalIds), eq(repairHints.isDismissed, true)));
    const rows = flaws.map((flaw) => ({
      ...{ tripId, flaw, kind: flaw.kind },
      isDismissed: dismissed.some(({ kind }) => kind === flaw.kind),
    }));
    await tx.insert(repairHints).values(rows).onConflictDoNothing();
  },
});
