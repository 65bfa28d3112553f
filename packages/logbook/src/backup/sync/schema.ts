import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { History } from '../../trips/history.ts';
import type { RideIdentity } from '../../trips/identity.ts';
import { tripIdColumn } from '../../trips/schema.ts';

/** Media that a device lacks, and that no other may delete from the cloud. */
export type Hold = 'all' | readonly string[];

/** A deletion that the cloud has yet to confirm. */
export interface PendingDeletion {
  /** The version that the rider deleted. A later one is spared. */
  readonly history: History;
  readonly identity: RideIdentity;
}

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
  serverUrl: text(),
  /** The server has refused the session, so nothing is known of the cloud until the rider signs in again. */
  hasSessionEnded: integer({ mode: 'boolean' }).notNull().default(false),
  /** Names this device's hold on the media that it has yet to fetch. */
  holdId: text(),
  /** The hold as the cloud has it. */
  hold: text({ mode: 'json' }).$type<Hold>(),
});

/** What this device knows of one trip in one account's cloud. It outlives the trip. */
export const cloudLinks = sqliteTable(
  'cloud_links',
  {
    userId: text().notNull(),
    tripId: text().notNull(),
    /** 'removed': taken out of the cloud on purpose. 'away': deleted on this device only, until the next Restore. */
    intent: text('wish', { enum: ['keep', 'remove', 'removed', 'away', 'none'] }).notNull(),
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
    /** Those of them that this device has yet to send. */
    owedMediaIds: text({ mode: 'json' }).$type<readonly string[]>().notNull().default([]),
    /** The object's format. The first release left no note when it removed one. */
    version: integer().notNull().default(1),
    pendingDeletion: text({ mode: 'json' }).$type<PendingDeletion>(),
    /** It was deleted because other trips took its place, as after a repair. */
    isReplaced: integer({ mode: 'boolean' }).notNull().default(false),
    /** Those trips may lack edits that it has. */
    hasBequest: integer({ mode: 'boolean' }).notNull().default(false),
    /** Why the last attempt did not finish. */
    obstacle: text({ enum: ['offline', 'wifi', 'quota', 'unreadable', 'damaged', 'heirs', 'failed'] }),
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

/** Trips that were saved while signed out, for the next account that backs up new trips. */
export const unclaimedTrips = sqliteTable('cloud_unclaimed_trips', { tripId: tripIdColumn().primaryKey() });

/** The account that each hidden area and shelved item belongs to, by the key of its setting. */
export const entryOwners = sqliteTable('cloud_entry_owners', {
  key: text().primaryKey(),
  userId: text().notNull(),
});
