import type { Chunks } from '@bike/core/formats/packing/bytes';
import { errorReply } from '@bike/protocol/errors';
import type { z } from 'zod';
import type { LocalFile } from '../../files/ports.ts';
import type { HttpRequest } from '../../http/ports.ts';
import { HttpError, sendRequest } from '../../http/request.ts';
import type { HttpNeeds, Request } from '../../http/request.ts';
import type { Job } from '../../pace.ts';
import { CloudError, textOf } from './cloud-store.ts';

export type ApiRequest = { readonly path: string; readonly headers?: Record<string, string> } & (
  | { readonly method: HttpRequest['method']; readonly json?: unknown }
  | { readonly method: 'PUT'; readonly body: Uint8Array | LocalFile }
);

export interface ApiReply {
  readonly etag: string | null;
  readonly chunks: Chunks;
  json<Shape>(schema: z.ZodType<Shape>): Promise<Shape>;
}

/** Resolves only for success. A refusal, or no answer, is a `CloudError`. */
export type Send = (request: ApiRequest, job?: Job) => Promise<ApiReply>;

export function sender(serverUrl: string, needs: HttpNeeds): Send {
  return async (request, job) => {
    const reply = await sendRequest(needs, serverUrl + request.path, encode(request), job).catch(rethrow);
    const chunks = withCloudErrors(reply.chunks);

    async function json<Shape>(schema: z.ZodType<Shape>): Promise<Shape> {
      const text = await textOf(chunks);
      try {
        return schema.parse(JSON.parse(text));
      } catch (cause) {
        // A proxy, a captive portal or another site answered.
        throw unreachable(cause);
      }
    }

    if (reply.status >= 200 && reply.status < 300) return { etag: reply.headers.get('etag'), chunks, json };
    const { error, message } = await json(errorReply);
    throw new CloudError(error, message);
  };
}

function encode(request: ApiRequest): Request {
  if (request.method === 'PUT') {
    const headers = { 'Content-Type': 'application/octet-stream', ...request.headers };
    return { method: 'PUT', headers, body: request.body };
  }
  const body = request.json === undefined ? undefined : JSON.stringify(request.json);
  const headers = { ...request.headers, ...(body && { 'Content-Type': 'application/json' }) };
  return { method: request.method, headers, body, isOwnServer: true };
}

async function* withCloudErrors(chunks: Chunks): Chunks {
  try {
    yield* chunks;
  } catch (error) {
    rethrow(error);
  }
}

function rethrow(error: unknown): never {
  throw error instanceof HttpError ? unreachable(error) : error;
}

export function unreachable(cause?: unknown): CloudError {
  return new CloudError('unreachable', null, { cause });
}
