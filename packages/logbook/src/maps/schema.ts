import type { Cell } from '@bike/core/tiles/cells';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Problem } from '../problems.ts';

export const mapAreas = sqliteTable('map_areas', {
  id: text().primaryKey(),
  name: text().notNull(),
  /** 'wanted' downloads as soon as it can. 'part-done' and 'stopped' wait for the rider. */
  state: text({ enum: ['wanted', 'part-done', 'stopped', 'complete', 'deleting'] }).notNull(),
  problem: text({ mode: 'json' }).$type<Problem>(),
  mayUseMobileData: integer({ mode: 'boolean' }).notNull(),
  /** So many of its cells, from the first, are stored, except for the gaps. */
  storedCells: integer().notNull(),
  gaps: text({ mode: 'json' }).$type<Cell[]>().notNull(),
  /** During an update, so many are new, and so are these files of later cells. */
  renewedCells: integer(),
  renewedPaths: text({ mode: 'json' }).$type<string[]>().notNull(),
  part: integer().notNull(),
  /** What this part has taken of the provider's allowance. */
  partTiles: integer().notNull(),
  partBytes: integer().notNull(),
  sizeBytes: integer().notNull(),
  completedAtMs: integer(),
});

/** Apart from the area, whose row is written after every tile. */
export const mapAreaCells = sqliteTable('map_area_cells', {
  areaId: text().primaryKey(),
  cells: text({ mode: 'json' }).$type<readonly Cell[]>().notNull(),
});
