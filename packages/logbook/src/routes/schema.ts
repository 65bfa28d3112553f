import type { Matched } from '@bike/routing/match';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tripIdColumn } from '../trips/schema.ts';

/** What the map said of a route. Any device can find it again, so it stays out of backups. */
export const routeGuides = sqliteTable('route_guides', {
  tripId: tripIdColumn().primaryKey(),
  guide: text({ mode: 'json' }).$type<Matched>().notNull(),
});
