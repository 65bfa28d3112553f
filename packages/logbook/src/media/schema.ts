import { sqliteTable } from 'drizzle-orm/sqlite-core';
import { tripIdColumn } from '../trips/schema.ts';

/** Trips whose photos are no longer offered, because the rider has chosen among them or declined. */
export const answeredMediaOffers = sqliteTable('answered_media_offers', {
  tripId: tripIdColumn().primaryKey(),
});
