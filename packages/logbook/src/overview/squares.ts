import type { Day } from '@bike/core/calendar/days';
import { eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../db/database.ts';
import type { Trip } from '../trips/trip.ts';
import { rideSquares, squareVisits } from './schema.ts';

type Visitor = Pick<Trip, 'id' | 'localDate' | 'startedAtMs'>;

export async function storedSquares(reader: Reader, tripId: string): Promise<number[]> {
  const row = await reader.select().from(rideSquares).where(eq(rideSquares.tripId, tripId)).get();
  return row?.squares ?? [];
}

/** Counts a ride's visits in, or out again. */
export async function changeVisits(
  tx: Transaction,
  { localDate, startedAtMs }: Visitor,
  squares: readonly number[],
  by: 1 | -1,
): Promise<void> {
  const visits = sql`select value, ${localDate}, ${startedAtMs} from json_each(${JSON.stringify(squares)})`;
  if (by > 0) {
    await tx.run(
      sql`insert into ${squareVisits} select *, 1 from (${visits}) where true on conflict do update set rides = rides + 1`,
    );
  } else {
    const areIts = sql`(square, day, started_at_ms) in (${visits})`;
    await tx.run(sql`delete from ${squareVisits} where rides = 1 and ${areIts}`);
    await tx.run(sql`update ${squareVisits} set rides = rides - 1 where ${areIts}`);
  }
}

/** It leaps from square to square in the index, so a thousand visits to one cost no more than one. */
const withVisited = sql`
    with recursive visited(id) as (
      select min(square) from ${squareVisits}
      union all
      select (select min(square) from ${squareVisits} where square > id) from visited where id is not null
    )`;

const visitedBefore = (square: SQL, { localDate, startedAtMs }: Visitor): SQL => sql`exists (
  select 1 from ${squareVisits} where square = ${square} and (day, started_at_ms) < (${localDate}, ${startedAtMs})
)`;

export async function readFirstVisits(reader: Reader): Promise<[square: number, day: Day][]> {
  const [[visits]] = await reader.values<[string]>(sql`${withVisited}
    select json_group_array(json_array(id, (select min(day) from ${squareVisits} where square = id)))
    from visited where id is not null`);
  return JSON.parse(visits) as [number, Day][];
}

export async function readSquaresBefore(reader: Reader, ride: Visitor): Promise<number[]> {
  const query = sql`${withVisited} select id from visited where ${visitedBefore(sql`id`, ride)}`;
  return (await reader.values<[number]>(query)).flat();
}

/** Those of its squares that no earlier ride has visited. */
export async function readNewSquares(reader: Reader, ride: Visitor): Promise<number[]> {
  const query = sql`
    select value from ${rideSquares}, json_each(squares)
    where trip_id = ${ride.id} and not ${visitedBefore(sql`value`, ride)}`;
  return (await reader.values<[number]>(query)).flat();
}
