import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Every account that has signed in on this device. */
export const cloudAccounts = sqliteTable('cloud_accounts', {
  userId: text().primaryKey(),
  email: text().notNull(),
  isSignedIn: integer({ mode: 'boolean' }).notNull(),
  /** Until the rider first backs up or restores, nothing leaves or changes the device. */
  isInUse: integer({ mode: 'boolean' }).notNull().default(false),
  /** Whether trips that appear in the cloud are fetched unasked. False after Cancel, which stops media too. */
  fetchesNew: integer({ mode: 'boolean' }),
  /** Null until the rider has answered the offer. */
  backsUpNew: integer({ mode: 'boolean' }),
  settingsEtag: text(),
});

/** What this device knows of one trip in one account's cloud. It outlives the trip. */
export const cloudLinks = sqliteTable(
  'cloud_links',
  {
    userId: text().notNull(),
    tripId: text().notNull(),
    intent: text('wish', { enum: ['keep', 'remove', 'none'] }).notNull(),
    /**
     * How many there have been, so odd means deleted. The higher count wins whatever the clocks say, so only
     * a rider's own restore brings a trip back.
     */
    deletesAndRestores: integer('life_count').notNull().default(0),
    /** Rises with each change on this device. The cloud has them all when `syncedRevision` equals it. */
    revision: integer().notNull().default(0),
    syncedRevision: integer().notNull().default(0),
    /** Of the object as last seen, null when there was none. */
    etag: text(),
    /** The media that this object names. */
    mediaIds: text({ mode: 'json' }).$type<readonly string[]>().notNull().default([]),
    /** Why the last attempt did not finish. */
    obstacle: text({ enum: ['offline', 'wifi', 'quota', 'unreadable', 'failed'] }),
  },
  (link) => [
    primaryKey({ columns: [link.userId, link.tripId] }),
    index('cloud_links_by_trip').on(link.tripId),
  ],
);

/** Media objects to delete, unless another cloud trip turns out to name them. */
export const looseMedia = sqliteTable(
  'cloud_loose_media',
  { userId: text().notNull(), mediaId: text().notNull() },
  (row) => [primaryKey({ columns: [row.userId, row.mediaId] })],
);
