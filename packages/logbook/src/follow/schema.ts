import type { Outline } from '@bike/core/follow/same-route';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { bytes } from '../db/columns.ts';
import { tripIdColumn } from '../trips/schema.ts';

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
