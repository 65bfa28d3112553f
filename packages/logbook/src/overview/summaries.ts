import { monthAround, monthOf } from '@bike/core/calendar/days';
import type { Day, DayRange } from '@bike/core/calendar/days';
import { asIndoor, combineSummaries } from '@bike/core/records/summary';
import type { Summary } from '@bike/core/records/summary';
import { between, eq } from 'drizzle-orm';
import type { Reader, Transaction } from '../db/database.ts';
import { trips } from '../trips/schema.ts';
import type { Trip } from '../trips/trip.ts';
import { passing } from './filter.ts';
import type { RideFilter } from './filter.ts';
import { monthSummaries, rideSummaries } from './schema.ts';

/** A ride's summary with its day, or a month's with the first of its days. */
export interface DatedSummary {
  readonly day: Day;
  readonly summary: Summary;
}

export async function readRides(
  reader: Reader,
  range: DayRange,
  filter: RideFilter = {},
): Promise<DatedSummary[]> {
  const rides = await reader
    .select({ day: trips.localDate, summary: rideSummaries.summary, isIndoor: trips.isIndoor })
    .from(trips)
    .innerJoin(rideSummaries, eq(rideSummaries.tripId, trips.id))
    .where(await passing(reader, filter, range));
  return rides.map(counted).map((ride) => (filter.indoor ? withIndoorAsMain(ride) : ride));
}

function withIndoorAsMain({ day, summary: { indoor, ...summary } }: DatedSummary): DatedSummary {
  return { day, summary: { ...summary, ...indoor } };
}

function counted({ day, summary, isIndoor }: DatedSummary & { isIndoor: boolean }): DatedSummary {
  return { day, summary: isIndoor ? asIndoor(summary) : summary };
}

/** In order. Without a range, every month that has a ride. */
export async function readMonths(reader: Reader, range?: DayRange): Promise<DatedSummary[]> {
  const rows = await reader
    .select()
    .from(monthSummaries)
    .where(range && between(monthSummaries.month, monthOf(range.from), monthOf(range.to)))
    .orderBy(monthSummaries.month);
  return rows.map(({ month, summary }) => ({ day: `${month}-01`, summary }));
}

export function combined(dated: readonly DatedSummary[]): Summary {
  return combineSummaries(dated.map(({ summary }) => summary));
}

export async function addToMonth(
  tx: Transaction,
  { localDate: day, isIndoor }: Trip,
  summary: Summary,
): Promise<void> {
  const ride = counted({ day, summary, isIndoor });
  await writeMonth(tx, day, combined([...(await readMonths(tx, monthAround(day))), ride]));
}

/** A record cannot be subtracted, so a month that loses a ride is combined again from the others. */
export async function recountMonth(tx: Transaction, day: Day): Promise<void> {
  await writeMonth(tx, day, combined(await readRides(tx, monthAround(day))));
}

async function writeMonth(tx: Transaction, day: Day, summary: Summary): Promise<void> {
  const month = monthOf(day);
  await (summary.trips === 0 && !summary.indoor
    ? tx.delete(monthSummaries).where(eq(monthSummaries.month, month))
    : tx
        .insert(monthSummaries)
        .values({ month, summary })
        .onConflictDoUpdate({ target: monthSummaries.month, set: { summary } }));
}
