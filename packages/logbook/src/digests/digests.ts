import { decodeDigest, encodeDigest } from '@bike/core/digest/codec';
import { digestOf } from '@bike/core/digest/digest';
import type { Digest } from '@bike/core/digest/digest';
import { routeLineOf } from '@bike/core/digest/route-line';
import type { RouteLine } from '@bike/core/digest/route-line';
import { finishPaced } from '@bike/core/track/steps';
import { surveySteps } from '@bike/core/track/survey';
import type { Survey } from '@bike/core/track/survey';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import { pacer } from '../pace.ts';
import { tripDigests } from './schema.ts';

const FINE_LINE_POINTS = 20_000;

export interface Digests {
  /** Reads no track. */
  get(tripId: string): Promise<Digest>;
  /** The line in more detail, for a long trip seen close up. Reads the full track. */
  fineLine(tripId: string): Promise<RouteLine>;
}

export function createDigests({ db, trips }: Context): Digests {
  trips.observe(async (tx, event) => {
    if (event.type === 'added') await store(tx, event.trip.id, digestOf(event.survey));
  });

  async function surveyOf(tripId: string): Promise<Survey> {
    const pace = pacer();
    return finishPaced(surveySteps(await trips.ride(tripId, pace)), pace);
  }

  return {
    async get(tripId) {
      const row = await db.read.select().from(tripDigests).where(eq(tripDigests.tripId, tripId)).get();
      const stored = row && decodeDigest(row.data);
      if (stored) return stored;
      const digest = digestOf(await surveyOf(tripId));
      // Keeping it only saves time later, so a full disk must not stop the trip from opening.
      await db.write((tx) => store(tx, tripId, digest)).catch(() => undefined);
      return digest;
    },
    fineLine: async (tripId) => routeLineOf(await surveyOf(tripId), FINE_LINE_POINTS),
  };
}

async function store(tx: Transaction, tripId: string, digest: Digest): Promise<void> {
  const data = encodeDigest(digest);
  await tx
    .insert(tripDigests)
    .values({ tripId, data })
    .onConflictDoUpdate({ target: tripDigests.tripId, set: { data } });
}
