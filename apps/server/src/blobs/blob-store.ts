import type { Readable } from 'node:stream';

/** Bytes under random ids. A blob is written once and never changed; the database says which are objects. */
export interface BlobStore {
  /** Uses the chunks up, and resolves once they are durable. After a failure, `eraseAbandoned` clears what is left. */
  write(id: string, chunks: AsyncIterable<Buffer>): Promise<void>;
  /** Null when there is no such blob. */
  read(id: string, sizeBytes: number): Promise<Buffer | Readable | null>;
  /** Erasing what is not there succeeds. */
  erase(id: string): Promise<void>;
  /** As `erase`, for a blob whose writer failed or may have died part-way. */
  eraseAbandoned(id: string): Promise<void>;
  close(): Promise<void>;
}
