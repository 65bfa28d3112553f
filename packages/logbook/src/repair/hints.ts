import { findTrackFlaws } from '@bike/core/repair/track-flaws';
import type { TrackFlaw } from '@bike/core/repair/track-flaws';
import { cumulativeDistancesM } from '@bike/core/track/survey';
import { and, asc, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Reader } from '../db/database.ts';
import { pacer } from '../pace.ts';
import type { Trip } from '../trips/trip.ts';
import { repairHints } from './schema.ts';

export const REPAIR_TOPIC = 'repair';
/** Raise it when the rules change, so that no older hint cuts in the wrong place. */
const RULES_VERSION = 2;

export interface Hints {
  /** What looks wrong with a trip, spikes first. Reads a track only to renew a hint from older rules. */
  hint(tripId: string): Promise<TrackFlaw | null>;
  dismissHint(tripId: string, kind: TrackFlaw['kind']): Promise<void>;
}

export function createHints({ db, trips }: Context): Hints {
  trips.observe(async (tx, event) => {
    if (event.type !== 'added') return;
    const { trip, survey, replaces } = event;
    // A planned route's times and corners are made up, so they prove nothing.
    if (trip.kind === 'route' && survey.track.timeMs) return;
    for (const flaw of findTrackFlaws(survey, trip.source === 'imported')) {
      const isDismissed = await wasDismissed(tx, replaces, flaw.kind);
      await tx
        .insert(repairHints)
        .values({ tripId: trip.id, kind: flaw.kind, flaw, version: RULES_VERSION, isDismissed });
    }
  });

  async function findAfresh(tripId: string, kind: TrackFlaw['kind']): Promise<TrackFlaw | null> {
    const { track } = await trips.ride(tripId, pacer());
    const { source } = await trips.get(tripId);
    const flaws = findTrackFlaws({ track, distancesM: cumulativeDistancesM(track) }, source === 'imported');
    return flaws.find((flaw) => flaw.kind === kind) ?? null;
  }

  return {
    async hint(tripId) {
      const isOpen = and(eq(repairHints.tripId, tripId), eq(repairHints.isDismissed, false));
      const row = await db.read.select().from(repairHints).where(isOpen).orderBy(asc(repairHints.kind)).get();
      return row && row.version < RULES_VERSION ? findAfresh(tripId, row.kind) : (row?.flaw ?? null);
    },
    dismissHint: (tripId, kind) =>
      db.write(async (tx) => {
        const isThis = and(eq(repairHints.tripId, tripId), eq(repairHints.kind, kind));
        await tx.update(repairHints).set({ isDismissed: true }).where(isThis);
        tx.changed(REPAIR_TOPIC);
      }),
  };
}

/** A rider who has said no is not asked again after some other repair. */
async function wasDismissed(
  db: Reader,
  originals: readonly Trip[],
  kind: TrackFlaw['kind'],
): Promise<boolean> {
  const ids = originals.map(({ id }) => id);
  const isOne = and(
    inArray(repairHints.tripId, ids),
    eq(repairHints.kind, kind),
    eq(repairHints.isDismissed, true),
  );
  return (await db.select({ kind: repairHints.kind }).from(repairHints).where(isOne).get()) !== undefined;
}
