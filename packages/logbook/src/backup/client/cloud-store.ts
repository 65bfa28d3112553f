import type { ErrorCode } from '@bike/protocol/errors';
import type { ObjectInfo } from '@bike/protocol/objects';
import { RiderError } from '../../errors.ts';
import type { LocalFile } from '../../files/ports.ts';

export interface CloudObject {
  readonly etag: string;
  readonly pieces: AsyncIterable<Uint8Array>;
}

export interface WriteOptions {
  /** Writes only over this version; null, only where there is no object. Otherwise 'precondition_failed'. */
  readonly ifMatch?: string | null;
  readonly signal?: AbortSignal;
}

/** Whole objects by key. Failures are `CloudError`s. */
export interface CloudStore {
  /** Gives the new ETag. */
  putObject(key: string, body: Uint8Array | LocalFile, options?: WriteOptions): Promise<string>;
  getObject(key: string, signal?: AbortSignal): Promise<CloudObject | null>;
  /** In the order of the keys. */
  list(prefix: string): Promise<ObjectInfo[]>;
  /** A missing object is no error, unless `ifMatch` expects one. */
  delete(key: string, ifMatch?: string): Promise<void>;
}

export type CloudErrorCode = ErrorCode | 'unreachable';

export class CloudError extends RiderError {
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function failedWith(error: unknown, ...codes: CloudErrorCode[]): error is CloudError {
  return error instanceof CloudError && codes.includes(error.code);
}

export async function textOf(pieces: AsyncIterable<Uint8Array>): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  for await (const piece of pieces) text += decoder.decode(piece, { stream: true });
  return text + decoder.decode();
}
