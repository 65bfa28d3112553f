import type { Bounds } from '@bike/core/geo/bounds';
import { busiestArea } from '@bike/core/heatmap/busiest-area';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { isOutdoors } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import { passing } from './filter.ts';
import type { PeriodReport } from './period-report.ts';
import { rideSummaries } from './schema.ts';

const SAMPLED_RIDES = 100;
/** Multiples of it spread evenly, whatever pattern the order of adding has. */
const GOLDEN_FRACTION = 0.6180339887;

/** Where most of a period's rides are, to judge by a sample of them. */
export async function readBusiestArea(reader: Reader, period: PeriodReport): Promise<Bounds | null> {
  const sample = reader
    .select({ row: sql`rowid` })
    .from(trips)
    .where(and(await passing(reader, period.filter, period), isOutdoors))
    .orderBy(sql`rowid * ${GOLDEN_FRACTION} - cast(rowid * ${GOLDEN_FRACTION} as integer)`)
    .limit(SAMPLED_RIDES);
  const rides = await reader
    .select({ summary: rideSummaries.summary })
    .from(trips)
    .innerJoin(rideSummaries, eq(rideSummaries.tripId, trips.id))
    .where(sql`${trips}.rowid in ${sample}`)
    .orderBy(desc(trips.startedAtMs));
  return busiestArea(rides.flatMap(({ summary }) => summary.bounds ?? []));
}
