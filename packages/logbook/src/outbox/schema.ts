import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** No key refers to a trip, since a job must outlive the trip that caused it. */
export const outboxJobs = sqliteTable(
  'outbox',
  {
    kind: text().notNull(),
    key: text().notNull(),
    payload: text({ mode: 'json' }),
    /** Rises when the job is queued again, so that a run under way does not count for the new cause. */
    revision: integer().notNull().default(0),
    failures: integer().notNull().default(0),
    /** Null while the job waits to be woken. */
    dueAtMs: integer(),
  },
  (job) => [primaryKey({ columns: [job.kind, job.key] }), index('outbox_due').on(job.kind, job.dueAtMs)],
);
