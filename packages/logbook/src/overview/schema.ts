import type { Summary } from '@bike/core/records/summary';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { bytes } from '../db/columns.ts';
import { tripIdColumn } from '../trips/schema.ts';

/** One row for every ride, whether it counts at present or not. */
export const rideSummaries = sqliteTable('ride_summaries', {
  tripId: tripIdColumn().primaryKey(),
  summary: text({ mode: 'json' }).$type<Summary>().notNull(),
});

/** Every ride's line for the heatmap, as one track chunk. */
export const rideTraces = sqliteTable('ride_traces', {
  tripId: tripIdColumn().primaryKey(),
  trace: bytes().notNull(),
});

/** The rides of a month that count, combined. */
export const monthSummaries = sqliteTable('month_summaries', {
  /** YYYY-MM */
  month: text().primaryKey(),
  summary: text({ mode: 'json' }).$type<Summary>().notNull(),
});

export const heatEdges = sqliteTable('heat_edges', {
  /** A scope (a year, or all time) times `EDGE_KEYS`, plus the edge's key. As the row id it needs no index. */
  id: integer().primaryKey(),
  rides: integer().notNull(),
});

/** The map squares of every ride, whether it counts at present or not. */
export const rideSquares = sqliteTable('ride_squares', {
  tripId: tripIdColumn().primaryKey(),
  squares: text({ mode: 'json' }).$type<number[]>().notNull(),
});

/** When the road rides that count were in each square. A square's first row is its first visit. */
export const squareVisits = sqliteTable(
  'square_visits',
  {
    square: integer().notNull(),
    day: text().notNull(),
    startedAtMs: integer().notNull(),
    rides: integer().notNull(),
  },
  (visit) => [primaryKey({ columns: [visit.square, visit.day, visit.startedAtMs] })],
);
