import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A row for each setting that the rider has changed, so that two devices' changes merge one by one. */
export const settingEntries = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
  updatedAtMs: integer().notNull(),
});
