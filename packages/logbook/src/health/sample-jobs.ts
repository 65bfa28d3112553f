import { eq } from 'drizzle-orm';
import { stampAfter } from '../clock.ts';
import type { Context } from '../context.ts';
import type { JobHandler } from '../outbox/outbox.ts';
import { trips as tripRows } from '../trips/schema.ts';
import type { CyclingSample, HealthStore } from './ports.ts';
import { healthSamples } from './schema.ts';

type SampleRow = typeof healthSamples.$inferSelect;
export type SampleJob = 'write' | 'remove';

type Measured = Pick<SampleRow, 'distanceM'>;

/** A rebuild of the figures has changed the trip's distance by enough to show. */
export const isOutdated = (sample: Measured, trip: Measured): boolean =>
  Math.abs(sample.distanceM - trip.distanceM) >= 1;

/** Brings the store's sample of one trip in line with the job, from whatever state a kill left it in. */
export function sampleJobHandler(
  { db, clock, settings, trips }: Context,
  store: HealthStore,
): JobHandler<SampleJob> {
  async function beginAttempt({
    tripId,
    startMs,
    endMs,
    distanceM,
    version,
  }: SampleRow): Promise<CyclingSample> {
    const attempt = {
      distanceM,
      version: stampAfter(clock, version),
      state: 'uncertain',
      receipt: null,
    } as const;
    await db.write((tx) => tx.update(healthSamples).set(attempt).where(eq(healthSamples.tripId, tripId)));
    return { tripId, startMs, endMs, distanceM, version: attempt.version };
  }

  function settle(tripId: string, receipt: string | null): Promise<void> {
    const healthWritten = receipt !== null;
    const ofTrip = eq(healthSamples.tripId, tripId);
    return db.write(async (tx) => {
      await tx
        .update(healthSamples)
        .set({ state: healthWritten ? 'written' : 'absent', receipt })
        .where(ofTrip);
      await tx.update(tripRows).set({ healthWritten }).where(eq(tripRows.id, tripId));
      if (!healthWritten && !(await trips.within(tx).find(tripId)))
        await tx.delete(healthSamples).where(ofTrip);
      tx.changed('trips');
    });
  }

  return async (tripId, job) => {
    const row = await db.read.select().from(healthSamples).where(eq(healthSamples.tripId, tripId)).get();
    if (!row) return 'done';
    // A write that was still waiting when the rider turned sync off is taken back.
    const isWanted = job === 'write' && settings.current().healthSync;
    const { distanceM } = (isWanted ? await trips.find(tripId) : null) ?? row;
    if (job === 'write' && row.state === 'written' && !isOutdated(row, { distanceM })) return 'done';
    if (!isWanted && row.state === 'absent') {
      await settle(tripId, null);
      return 'done';
    }
    if ((await store.access()) !== 'granted') return 'wait';
    const sample = await beginAttempt({ ...row, distanceM });
    if (!isWanted) await store.remove(sample, row.receipt);
    await settle(tripId, isWanted ? await store.write(sample) : null);
    return 'done';
  };
}
