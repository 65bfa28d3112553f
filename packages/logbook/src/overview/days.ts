import type { Day } from '@bike/core/calendar/days';
import type { DayTotals } from '@bike/core/progress/running-totals';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { trips } from '../trips/schema.ts';

type DayRow = [day: Day, trips: number, distanceM: number, movingS: number, elevGainM: number | null];

/** The days on which such rides began, in order. It reads only the index `trips_by_date`, as one JSON value. */
export async function readDays(reader: Reader, rides: SQL | undefined): Promise<DayTotals[]> {
  const { localDate, distanceM, movingS, elevGainM, isIndoor } = trips;
  // As in `asIndoor`, a trainer's hills are no climb.
  const [[days]] = await reader.values<[string]>(sql`
    select json_group_array(json_array(day, rides, distance, moving, climb)) from (
      select ${localDate} as day, count(*) as rides, total(${distanceM}) as distance, total(${movingS}) as moving,
        sum(${elevGainM}) filter (where not ${isIndoor}) as climb
      from ${trips} where ${rides} group by day order by day
    )`);
  return (JSON.parse(days) as DayRow[]).map(([day, count, distance, moving, climb]) => ({
    day,
    trips: count,
    distanceM: distance,
    movingS: moving,
    elevGainM: climb,
  }));
}
