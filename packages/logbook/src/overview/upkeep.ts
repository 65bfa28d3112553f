import { boundsOf } from '@bike/core/geo/bounds';
import { traceOf } from '@bike/core/heatmap/trace';
import { effortsOf } from '@bike/core/records/records';
import type { Summary } from '@bike/core/records/summary';
import { decodeTrack, encodeTrack } from '@bike/core/track/codec';
import type { Survey } from '@bike/core/track/survey';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database.ts';
import type { Trip, TripEvent } from '../trips/trip.ts';
import { changeHeat } from './heat.ts';
import { rideSummaries } from './schema.ts';
import { addToMonth, recountMonth } from './summaries.ts';

type RideRow = typeof rideSummaries.$inferSelect;

/** Keeps Overview's tables in step with the trips, in the transaction that changes one. */
export async function keepUp(tx: Transaction, event: TripEvent): Promise<void> {
  const { trip } = event;
  if (trip.kind !== 'ride') return;
  const added = event.type === 'added' ? rowOf(trip, event.survey) : null;
  if (added) await tx.insert(rideSummaries).values(added);
  if (counts(trip) === countedBefore(event)) return;

  const [ride] = added
    ? [added]
    : await tx.select().from(rideSummaries).where(eq(rideSummaries.tripId, trip.id));
  await changeHeat(tx, trip.localDate, decodeTrack([ride.trace]), counts(trip) ? 1 : -1);
  await (counts(trip)
    ? addToMonth(tx, { day: trip.localDate, summary: ride.summary })
    : recountMonth(tx, trip.localDate));
}

function counts(trip: Trip): boolean {
  return trip.inTotals && trip.deletedAtMs === null;
}

function countedBefore(event: TripEvent): boolean {
  if (event.type === 'edited') return counts(event.before);
  return event.type === 'deleted' && event.trip.inTotals;
}

function rowOf(trip: Trip, survey: Survey): RideRow {
  const { id: tripId, startedAtMs, distanceM, movingS, elevGainM } = trip;
  const trace = traceOf(survey);
  const efforts = Object.entries(effortsOf(survey, trip));
  const bests: Summary['bests'] = Object.fromEntries(
    efforts.map(([kind, value]) => [kind, { value, tripId, startedAtMs }]),
  );
  return {
    tripId,
    summary: { trips: 1, distanceM, movingS, elevGainM, bests, bounds: boundsOf(trace) },
    trace: encodeTrack(trace)[0],
  };
}
