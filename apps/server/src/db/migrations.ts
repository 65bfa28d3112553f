import { type Kysely, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';

/** Released migrations never change; add the next number. */
function migrations(byteOrder: string): Record<string, Migration> {
  return {
    '0001': {
      async up(db) {
        const statements = [
          sql`create table users (
            id text primary key, email text not null unique,
            used_bytes bigint not null, object_count integer not null)`,
          sql`create table sign_in_codes (
            address_hash text primary key, code_hash text, sent_at bigint not null, tries integer not null,
            day_started_at bigint not null, day_sends integer not null, day_failures integer not null)`,
          sql`create table sessions (
            id text primary key, user_id text not null references users on delete cascade,
            refreshed_at bigint not null)`,
          sql`create index sessions_by_user on sessions (user_id)`,
          sql`create table refresh_tokens (
            token_hash text primary key, session_id text not null references sessions on delete cascade,
            used_at bigint)`,
          sql`create index refresh_tokens_by_session on refresh_tokens (session_id)`,
          sql`create table client_calls (
            client_hash text primary key, calls integer not null, resets_at bigint not null)`,
          sql`create table objects (
            key text collate ${sql.id(byteOrder)} primary key, user_id text not null references users,
            blob_id text not null, size_bytes bigint not null)`,
          sql`create index objects_by_user on objects (user_id)`,
          sql`create table loose_blobs (id text primary key, keep_until bigint not null)`,
        ];
        for (const statement of statements) await statement.execute(db);
      },
    },
    '0002': {
      async up(db) {
        const statements = [
          sql`alter table users add column keyring text`,
          sql`alter table users add column is_closed integer not null default 0`,
          sql`alter table sessions add column started_at bigint`,
          sql`alter table sessions add column device_name text`,
          sql`alter table objects add column is_sealed integer not null default 0`,
          sql`alter table objects add column kept_etag text`,
          sql`create table links (
            id text primary key, user_id text not null references users, subject_id text not null,
            head text not null, created_at bigint not null, expires_at bigint)`,
          sql`create index links_by_user on links (user_id)`,
          sql`create table link_stages (
            link_id text not null references links, trip_id text not null, place bigint not null,
            version text not null, obeyed text not null, blobs text not null, size_bytes bigint not null,
            primary key (link_id, trip_id))`,
        ];
        for (const statement of statements) await statement.execute(db);
      },
    },
  };
}

/** `byteOrder` names the collation that compares bytes, which makes a key prefix an index range. */
export async function migrate<T>(db: Kysely<T>, byteOrder: 'binary' | 'C'): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations(byteOrder)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('The migration failed.', { cause: error });
}
