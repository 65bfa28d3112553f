import type { TrackFlaw } from '@bike/core/repair/track-flaws';
import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { hints } from '../derived/entries/hints.ts';
import { trips } from '../trips/schema.ts';
import { repairHints } from './schema.ts';

export const REPAIR_TOPIC = 'repair';

export interface Hints {
  /** What looks wrong with a trip, spikes first. Reads a track only to renew a hint from older rules. */
  hint(tripId: string): Promise<TrackFlaw | null>;
  dismissHint(tripId: string, kind: TrackFlaw['kind']): Promise<void>;
}

export function createHints({ db, derived }: Context): Hints {
  return {
    async hint(tripId) {
      const isOutdated = and(eq(trips.id, tripId), not(derived.isCurrent(hints)));
      const outdated = await db.read.select({ id: trips.id }).from(trips).where(isOutdated).get();
      // A hint from older rules might cut in the wrong place.
      const renewed = outdated && (await derived.renew(tripId, hints));
      const rows = await db.read
        .select()
        .from(repairHints)
        .where(eq(repairHints.tripId, tripId))
        .orderBy(repairHints.kind);
      const isOpen = ({ kind }: TrackFlaw): boolean =>
        !rows.some((row) => row.kind === kind && row.isDismissed);
      return (renewed ?? rows.map((row) => row.flaw)).find(isOpen) ?? null;
    },
    dismissHint: (tripId, kind) =>
      db.write(async (tx) => {
        const isThis = and(eq(repairHints.tripId, tripId), eq(repairHints.kind, kind));
        await tx.update(repairHints).set({ isDismissed: true }).where(isThis);
        tx.changed(REPAIR_TOPIC);
      }),
  };
}
