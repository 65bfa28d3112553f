import type { Mark } from '@bike/core/recorder/recorder';
import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row from Start until the ride is saved or discarded. */
export const recordingSessions = sqliteTable('recording_sessions', {
  tripId: text().primaryKey(),
  startedAtMs: integer().notNull(),
  /** Set while Stop asks for a name. */
  stoppedAtMs: integer(),
  timeZone: text().notNull(),
  isDemo: integer({ mode: 'boolean' }).notNull(),
  marks: text({ mode: 'json' }).$type<readonly Mark[]>().notNull(),
});

/** Every fix of that ride, unfiltered. The key makes a repeated batch harmless. */
export const recordingFixes = sqliteTable(
  'recording_fixes',
  {
    timeMs: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    elevM: real(),
    speedMps: real(),
    accuracyM: real(),
  },
  (fix) => [primaryKey({ columns: [fix.timeMs, fix.lat, fix.lon] })],
);

/** At most one row: the trip that the current or next ride follows. */
export const recordingFollows = sqliteTable('recording_follows', { tripId: text().primaryKey() });

export type Session = Readonly<typeof recordingSessions.$inferSelect>;
