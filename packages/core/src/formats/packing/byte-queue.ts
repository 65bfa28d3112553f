import { FileError } from '../file-error.ts';
import { concatBytes } from './bytes.ts';
import type { Chunks } from './bytes.ts';

/** Reads a stream in pieces of the reader's choosing. */
export class ByteQueue {
  private readonly chunks: AsyncIterator<Uint8Array>;
  private held: Uint8Array = new Uint8Array(0);

  constructor(chunks: Chunks) {
    this.chunks = chunks[Symbol.asyncIterator]();
  }

  /** What comes next: at least `length` bytes, unless the stream ends first. */
  async peek(length = 1): Promise<Uint8Array> {
    while (this.held.length < length) {
      const next = await this.chunks.next();
      if (next.done) break;
      this.held = this.held.length === 0 ? next.value : concatBytes([this.held, next.value]);
    }
    return this.held;
  }

  async take(length: number): Promise<Uint8Array> {
    const bytes = await this.peek(length);
    if (bytes.length < length) throw new FileError('cut-off');
    this.held = bytes.subarray(length);
    return bytes.subarray(0, length);
  }

  /** Reads to the end, where the stream may have a check of its own to make. */
  async skipRest(): Promise<void> {
    while ((await this.peek()).length > 0) await this.take(this.held.length);
  }

  async close(): Promise<void> {
    await this.chunks.return?.();
  }
}
