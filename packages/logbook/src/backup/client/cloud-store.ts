import type { Chunks } from '@bike/core/formats/packing/bytes';
import type { ObjectInfo } from '@bike/protocol/objects';
import { RiderError } from '../../errors.ts';
import type { LocalFile } from '../../files/ports.ts';
import type { Job } from '../../pace.ts';
import type { CloudProblem } from '../problems.ts';

export interface CloudObject {
  readonly etag: string;
  readonly chunks: Chunks;
}

export interface WriteOptions extends Job {
  /** Writes only over this version; null, only where there is no object. Otherwise 'precondition_failed'. */
  readonly ifMatch?: string | null;
}

/** Whole objects by key. Failures are `CloudError`s. */
export interface CloudStore {
  /** Gives the new ETag. */
  putObject(key: string, body: Uint8Array | LocalFile, options?: WriteOptions): Promise<string>;
  getObject(key: string, job?: Job): Promise<CloudObject | null>;
  /** In the order of the keys. */
  list(prefix: string): Promise<ObjectInfo[]>;
  /** A missing object is no error, unless `ifMatch` expects one. */
  delete(key: string, ifMatch?: string): Promise<void>;
}

export class CloudError extends RiderError {
  constructor(code: CloudProblem['code'], serverSays: string | null = null, options?: ErrorOptions) {
    super({ code, serverSays }, options);
  }
}

export function failedWith(error: unknown, ...codes: CloudProblem['code'][]): error is CloudError {
  return error instanceof CloudError && codes.some((code) => code === error.code);
}

export async function textOf(chunks: Chunks): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  for await (const chunk of chunks) text += decoder.decode(chunk, { stream: true });
  return text + decoder.decode();
}
