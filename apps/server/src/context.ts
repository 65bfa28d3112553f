import type { FastifyBaseLogger } from 'fastify';
import type { KeyedHash } from './auth/secret.ts';
import type { BlobStore } from './blobs/blob-store.ts';
import type { Database } from './db/database.ts';
import type { Disk } from './disk.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Settings } from './settings.ts';
import type { Clock } from './time.ts';

/** What the server's rules are made from. Each part picks what it needs. */
export interface Context {
  settings: Settings;
  db: Database;
  blobs: BlobStore;
  disk: Disk;
  mailer: Mailer;
  hash: KeyedHash;
  now: Clock;
  log: FastifyBaseLogger;
}
