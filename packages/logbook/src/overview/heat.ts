import { yearOf } from '@bike/core/calendar/days';
import type { Day, DayRange } from '@bike/core/calendar/days';
import type { Bounds } from '@bike/core/geo/bounds';
import {
  EDGE_KEYS,
  edgeSteps,
  GRID_SIZES,
  KEYS_PER_COLUMN,
  levelFor,
  windowOn,
} from '@bike/core/heatmap/grid';
import type { GridWindow } from '@bike/core/heatmap/grid';
import { heatLayersOf } from '@bike/core/heatmap/layers';
import type { CountedEdge, HeatLayer } from '@bike/core/heatmap/layers';
import { decodeTrack } from '@bike/core/track/codec';
import type { Steps } from '@bike/core/track/steps';
import type { Track } from '@bike/core/track/track';
import { and, desc, eq, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../db/database.ts';
import { isOutdoors } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import { passing } from './filter.ts';
import type { RideFilter } from './filter.ts';
import { heatEdges, rideTraces } from './schema.ts';

const MOST_CELLS_ACROSS = 700;
const MOST_EDGES = 20_000;

/** Every edge is counted for its year and for all time, so neither has to be added up when it is read. */
const ALL_TIME = 0;
const scopeOfYear = (day: Day): number => yearOf(day) + 1;

// In a far year a row id passes 2^53, so ids are put together in SQL, which has 64 bits.
function idOf(scope: number, key: number | SQL): SQL {
  return sql`cast(${scope} as integer) * ${sql.raw(String(EDGE_KEYS))} + cast(${key} as integer)`;
}

/** A trace's edges as `changeHeat` takes them: in JSON, and in order, which SQLite inserts fastest. */
export function* edgeListSteps(trace: Uint8Array): Steps<string> {
  const edges = Float64Array.from(yield* edgeSteps(decodeTrack([trace]))).sort();
  yield;
  return `[${edges.join()}]`;
}

/** Counts a ride's edges in, or out again. */
export async function changeHeat(tx: Transaction, day: Day, edges: string, by: 1 | -1): Promise<void> {
  for (const scope of [ALL_TIME, scopeOfYear(day)]) {
    const ids = sql`select ${idOf(scope, sql`value`)} as id from json_each(${edges})`;
    if (by > 0) {
      await tx.run(
        sql`insert into ${heatEdges} select id, 1 from (${ids}) where true on conflict do update set rides = rides + 1`,
      );
    } else {
      await tx.run(sql`delete from ${heatEdges} where rides = 1 and id in (${ids})`);
      await tx.run(sql`update ${heatEdges} set rides = rides - 1 where id in (${ids})`);
    }
  }
}

/** The latest first. */
export async function readTraces(
  reader: Reader,
  range: DayRange,
  filter: RideFilter,
  limit: number,
): Promise<Track[]> {
  const rows = await reader
    .select({ trace: rideTraces.trace })
    .from(trips)
    .innerJoin(rideTraces, eq(rideTraces.tripId, trips.id))
    .where(and(await passing(reader, filter, range), isOutdoors))
    .orderBy(desc(trips.localDate), desc(trips.startedAtMs))
    .limit(limit);
  return rows.map(({ trace }) => decodeTrack([trace]));
}

/** What is in view, at the finest level that a map draws smoothly. Without a day of some year, of all time. */
export async function readHeat(reader: Reader, dayOfYear: Day | null, view: Bounds): Promise<HeatLayer[]> {
  const scope = dayOfYear === null ? ALL_TIME : scopeOfYear(dayOfYear);
  for (let level = levelFor(view, MOST_CELLS_ACROSS); ; level++) {
    const window = windowOn(view, level);
    const edges = await readEdges(reader, scope, window);
    if (edges.length <= MOST_EDGES || level === GRID_SIZES.length - 1) return heatLayersOf(edges, window);
  }
}

async function readEdges(
  reader: Reader,
  scope: number,
  { columns, rows }: GridWindow,
): Promise<CountedEdge[]> {
  const inColumns = or(
    ...columns.map(([first, last]) => sql`id between ${idOf(scope, first)} and ${idOf(scope, last)}`),
  );
  // One JSON value crosses from SQLite to JavaScript far faster than thousands of rows do.
  const [[edges]] = await reader.values<[string]>(sql`
    select json_group_array(json_array(id - (${idOf(scope, 0)}), rides)) from (
      select id, rides from ${heatEdges}
      where ${inColumns} and id % ${KEYS_PER_COLUMN} between ${rows[0]} and ${rows[1]}
      limit ${MOST_EDGES + 1}
    )`);
  return JSON.parse(edges) as CountedEdge[];
}
