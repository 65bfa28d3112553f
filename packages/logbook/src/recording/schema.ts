import { DIRECTIONS } from '@bike/core/follow/direction';
import type { Sample } from '@bike/core/recorder/ride-log';
import type { Seam } from '@bike/core/recorder/stage';
import type { Pause } from '@bike/core/track/ride';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tripIdColumn } from '../trips/schema.ts';
import type { Trip } from '../trips/trip.ts';

/** What the rider says of a ride when saving it, besides its name. */
export type RideLabels = Pick<Trip, 'bike' | 'tags' | 'notes'>;

/** One row from Start until the ride is saved or discarded. */
export const recordingSessions = sqliteTable('recording_sessions', {
  tripId: text().primaryKey(),
  startedAtMs: integer().notNull(),
  timeZone: text().notNull(),
  isDemo: integer({ mode: 'boolean' }).notNull(),
  draftName: text(),
  draftLabels: text({ mode: 'json' }).$type<Partial<RideLabels>>(),
});

/** Every sample of that ride, unfiltered, in order of arrival. */
export const rideLog = sqliteTable(
  'ride_log',
  {
    seq: integer().primaryKey(),
    arrivedAtMs: integer(),
    uptimeMs: integer(),
    isUsable: integer({ mode: 'boolean' }).notNull(),
    sample: text({ mode: 'json' }).$type<Sample>().notNull(),
  },
  // Days indoors give nothing but poor fixes, and a relaunch must not have to go through them.
  ({ seq, isUsable }) => [
    index('ride_log_usable')
      .on(seq)
      .where(sql`${isUsable}`),
  ],
);

/** The settled stages of that ride. They only save time: without them the ride is made from the log again. */
export const rideStages = sqliteTable('ride_stages', {
  endSeq: integer().primaryKey(),
  seam: text({ mode: 'json' }).$type<Seam>().notNull(),
  /** Of the whole ride up to the seam. */
  pointCount: integer().notNull(),
  pauses: text({ mode: 'json' }).$type<readonly Pause[]>().notNull(),
  /** Track chunks in Base64. */
  track: text({ mode: 'json' }).$type<readonly string[]>().notNull(),
});

/** At most one row: the trip that the current or next ride follows, and how. Progress is not stored: it follows from the ride so far. */
export const followPlans = sqliteTable('follow_plans', {
  tripId: tripIdColumn().primaryKey(),
  direction: text({ enum: DIRECTIONS }).notNull(),
  /** Points up to this time were ridden before the following began. */
  sinceMs: integer().notNull(),
  /** How many passes later than the guessed one the rider joined. */
  passesSkipped: integer().notNull().default(0),
});

export type FollowPlan = Readonly<typeof followPlans.$inferSelect>;
export type Session = Readonly<typeof recordingSessions.$inferSelect>;
export type StoredStage = Readonly<typeof rideStages.$inferSelect>;
