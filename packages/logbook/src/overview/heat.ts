import { yearOf } from '@bike/core/calendar/days';
import type { Day, DayRange } from '@bike/core/calendar/days';
import type { Bounds } from '@bike/core/geo/bounds';
import { EDGE_KEYS, edgesOf, GRID_SIZES, KEYS_PER_COLUMN, levelFor, windowOn } from '@bike/core/heatmap/grid';
import type { GridWindow } from '@bike/core/heatmap/grid';
import { heatLayersOf } from '@bike/core/heatmap/layers';
import type { CountedEdge, HeatLayer } from '@bike/core/heatmap/layers';
import { decodeTrack } from '@bike/core/track/codec';
import type { Track } from '@bike/core/track/track';
import { eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../db/database.ts';
import { countsWithin } from '../library/conditions.ts';
import { trips } from '../trips/schema.ts';
import { heatEdges, rideSummaries } from './schema.ts';

const MOST_CELLS_ACROSS = 700;
const MOST_EDGES = 20_000;

// In a far year a row id passes 2^53, so ids are put together in SQL, which has 64 bits.
const idOf = (year: number | SQL, key: SQL): SQL =>
  sql`cast(${year} as integer) * ${sql.raw(String(EDGE_KEYS))} + ${key}`;

/** Counts a ride in, or out again. */
export async function changeHeat(tx: Transaction, day: Day, trace: Track, by: 1 | -1): Promise<void> {
  const ids = sql`select ${idOf(yearOf(day), sql`value`)} as id from json_each(${JSON.stringify(edgesOf(trace))})`;
  if (by > 0) {
    await tx.run(
      sql`insert into ${heatEdges} select id, 1 from (${ids}) order by id on conflict do update set rides = rides + 1`,
    );
  } else {
    await tx.run(sql`delete from ${heatEdges} where rides = 1 and id in (${ids})`);
    await tx.run(sql`update ${heatEdges} set rides = rides - 1 where id in (${ids})`);
  }
}

export async function readTraces(reader: Reader, range: DayRange): Promise<Track[]> {
  const rows = await reader
    .select({ trace: rideSummaries.trace })
    .from(trips)
    .innerJoin(rideSummaries, eq(rideSummaries.tripId, trips.id))
    .where(countsWithin(range));
  return rows.map(({ trace }) => decodeTrack([trace]));
}

/** What is in view, at the finest level that a map draws smoothly. */
export async function readHeat(reader: Reader, years: readonly number[], view: Bounds): Promise<HeatLayer[]> {
  for (let level = levelFor(view, MOST_CELLS_ACROSS); ; level++) {
    const window = windowOn(view, level);
    const edges = await readEdges(reader, years, window);
    if (edges.length <= MOST_EDGES || level === GRID_SIZES.length - 1) return heatLayersOf(edges, window);
  }
}

async function readEdges(
  reader: Reader,
  years: readonly number[],
  { columns, rows }: GridWindow,
): Promise<CountedEdge[]> {
  const ranges = years.flatMap((year) => columns.map((keys) => [year, ...keys]));
  // One JSON value crosses from SQLite to JavaScript far faster than thousands of rows do.
  const [[edges]] = await reader.values<[string]>(sql`
    select json_group_array(json_array(edge, rides)) from (
      select heat.id % ${EDGE_KEYS} as edge, sum(heat.rides) as rides
      from json_each(${JSON.stringify(ranges)}) as keys cross join ${heatEdges} as heat
      where heat.id between ${idOf(sql`keys.value ->> 0`, sql`(keys.value ->> 1)`)}
          and ${idOf(sql`keys.value ->> 0`, sql`(keys.value ->> 2)`)}
        and heat.id % ${KEYS_PER_COLUMN} between ${rows[0]} and ${rows[1]}
      group by edge limit ${MOST_EDGES + 1}
    )`);
  return JSON.parse(edges) as CountedEdge[];
}
