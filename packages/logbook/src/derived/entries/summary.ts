import { boundsOf } from '@bike/core/geo/bounds';
import { effortSteps } from '@bike/core/records/records';
import type { Efforts } from '@bike/core/records/records';
import type { Summary } from '@bike/core/records/summary';
import { finishPaced } from '@bike/core/track/steps';
import { eq } from 'drizzle-orm';
import type { Reader } from '../../db/database.ts';
import { tallyBefore, tallyOf } from '../../overview/counting.ts';
import { rideSummaries } from '../../overview/schema.ts';
import { addToMonth, recountMonth } from '../../overview/summaries.ts';
import { derivation } from '../derivation.ts';
import { figures } from './figures.ts';
import { trace } from './heat.ts';
import { survey } from './ride.ts';

export const records = derivation({
  name: 'records',
  version: 1,
  needs: { survey, figures },
  async compute({ kind, source, pace }, inputs): Promise<Efforts> {
    if (kind === 'route') return {};
    // The pace and slopes of a ride entered by hand are made up.
    if (source === 'manual') return { longestRide: inputs.figures.distanceM };
    return finishPaced(effortSteps(inputs.survey, inputs.figures), pace);
  },
});

export const summary = derivation({
  name: 'summary',
  version: 1,
  needs: { figures, records, trace },
  compute: async ({ hasPlaces }, inputs) =>
    inputs.trace && { ...inputs, bounds: hasPlaces ? boundsOf(inputs.trace) : null },
  async store(tx, value, { trip }) {
    if (!value) return;
    const { id: tripId, startedAtMs, localDate: day } = trip;
    const { distanceM, movingS, elevGainM } = value.figures;
    const bests: Summary['bests'] = Object.fromEntries(
      Object.entries(value.records).map(([kind, best]) => [kind, { value: best, tripId, startedAtMs }]),
    );
    const ride: Summary = { trips: 1, distanceM, movingS, elevGainM, bests, bounds: value.bounds };
    const before = await storedSummary(tx, tripId);
    if (JSON.stringify(before) === JSON.stringify(ride)) return;
    await tx
      .insert(rideSummaries)
      .values({ tripId, summary: ride })
      .onConflictDoUpdate({ target: rideSummaries.tripId, set: { summary: ride } });
    if (tallyOf(trip)) await (before ? recountMonth(tx, day) : addToMonth(tx, trip, ride));
  },
  async onChange(tx, event) {
    const { trip } = event;
    const before = tallyBefore(event);
    if (before === tallyOf(trip)) return;
    if (before) return recountMonth(tx, trip.localDate);
    const ride = await storedSummary(tx, trip.id);
    if (ride) await addToMonth(tx, trip, ride);
  },
});

async function storedSummary(db: Reader, tripId: string): Promise<Summary | undefined> {
  return (await db.select().from(rideSummaries).where(eq(rideSummaries.tripId, tripId)).get())?.summary;
}
