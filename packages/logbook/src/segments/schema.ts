import type { Course } from '@bike/core/segments/course';
import type { Climb } from '@bike/core/terrain/climbs';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { bytes } from '../db/columns.ts';
import { tripIdColumn, trips } from '../trips/schema.ts';

/** Where each ride went, and what it climbed. */
export const rideReaches = sqliteTable('ride_reaches', {
  /** Never used twice, so one number tells which rides a course has been matched against. */
  seq: integer().primaryKey({ autoIncrement: true }),
  tripId: tripIdColumn().unique(),
  south: real().notNull(),
  north: real().notNull(),
  cells: bytes().notNull(),
  climbs: text({ mode: 'json' }).$type<readonly Climb[]>().notNull(),
  /** The course of each climb, or null for one that has no time. Set when the ride is first looked at. */
  climbCourseIds: text({ mode: 'json' }).$type<readonly (string | null)[]>(),
});

/** The roads on which rides are timed: the rider's segments, under their ids, and the climbs found so far. */
export const courses = sqliteTable(
  'courses',
  {
    id: text().primaryKey(),
    /** The ride that a climb was found on. Erasing it leaves no trace of where it went. */
    foundOnTripId: text().references(() => trips.id, { onDelete: 'cascade' }),
    startLat: real().notNull(),
    lengthM: real().notNull(),
    gradient: real(),
    matchedToSeq: integer().notNull().default(0),
    road: text({ mode: 'json' }).$type<Course>().notNull(),
  },
  (course) => [index('courses_by_trip').on(course.foundOnTripId)],
);

export const efforts = sqliteTable(
  'efforts',
  {
    tripId: tripIdColumn(),
    courseId: text()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    fromM: real().notNull(),
    toM: real().notNull(),
    timeS: real().notNull(),
  },
  (effort) => [
    primaryKey({ columns: [effort.tripId, effort.courseId, effort.fromM] }),
    index('efforts_by_time').on(effort.courseId, effort.timeS, effort.tripId),
  ],
);
