import type { SensorTotals } from '@bike/core/training/sensor-totals';
import type { Histogram } from '@bike/core/training/zones';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tripIdColumn } from '../trips/schema.ts';

/** A row for each ride with a sensor. Nothing in it depends on the rider's thresholds. */
export const rideTraining = sqliteTable('ride_training', {
  tripId: tripIdColumn().primaryKey(),
  normalizedPowerW: real(),
  powerS: integer().notNull(),
  avgHeartRateBpm: real(),
  heartRateS: integer().notNull(),
  totals: text({ mode: 'json' }).$type<SensorTotals>().notNull(),
  histograms: text({ mode: 'json' }).$type<Record<'heartRate' | 'power', Histogram>>().notNull(),
});

export const powerBests = sqliteTable(
  'power_bests',
  { tripId: tripIdColumn(), durationS: integer().notNull(), powerW: real().notNull() },
  (best) => [
    primaryKey({ columns: [best.tripId, best.durationS] }),
    index('power_bests_by_duration').on(best.durationS, best.powerW),
  ],
);
