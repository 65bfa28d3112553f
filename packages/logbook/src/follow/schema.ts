import { DIRECTIONS } from '@bike/core/follow/direction';
import type { Outline } from '@bike/core/follow/same-route';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { bytes } from '../db/columns.ts';
import { tripIdColumn } from '../trips/schema.ts';

/** How the followed trip is being followed. Progress is not stored: it follows from the ride so far. */
export const followPlans = sqliteTable('follow_plans', {
  tripId: tripIdColumn().primaryKey(),
  direction: text({ enum: DIRECTIONS }).notNull(),
  /** Points up to this time were ridden before the following began. */
  sinceMs: integer().notNull(),
  /** How many passes later than the guessed one the rider joined. */
  passesSkipped: integer().notNull().default(0),
});

/** Each distinct route, as it was first ridden. */
export const knownRoutes = sqliteTable(
  'known_routes',
  {
    id: integer().primaryKey(),
    lengthM: real().notNull(),
    landmarkLat: real().notNull(),
    landmarkLon: real().notNull(),
    outline: text({ mode: 'json' }).$type<Outline>().notNull(),
  },
  (route) => [index('known_routes_by_length').on(route.lengthM, route.landmarkLat, route.landmarkLon)],
);

export const tripRoutes = sqliteTable(
  'trip_routes',
  {
    tripId: tripIdColumn().primaryKey(),
    routeId: integer()
      .notNull()
      .references(() => knownRoutes.id),
    /** The trip's time on each section of the route, as 32-bit floats. Null until it has been measured. */
    splits: bytes(),
  },
  (link) => [index('trips_by_route').on(link.routeId, link.tripId)],
);
