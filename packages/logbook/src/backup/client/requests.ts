import { errorReply } from '@bike/protocol/errors';
import type { z } from 'zod';
import type { Clock } from '../../clock.ts';
import type { LocalFile } from '../../files/ports.ts';
import { CloudError, textOf } from './cloud-store.ts';
import type { Http, HttpRequest } from './ports.ts';

const STALL_MS = 30_000;

export type Request = {
  readonly path: string;
  readonly headers?: Record<string, string>;
  readonly signal?: AbortSignal;
} & (
  | { readonly method: HttpRequest['method']; readonly json?: unknown }
  | { readonly method: 'PUT'; readonly body: Uint8Array | LocalFile }
);

export interface Reply {
  readonly etag: string | null;
  readonly pieces: AsyncIterable<Uint8Array>;
  json<Shape>(schema: z.ZodType<Shape>): Promise<Shape>;
}

/** Resolves only for success. A refusal, or 30 s without progress, is a `CloudError`. */
export type Send = (request: Request) => Promise<Reply>;

export function sender(serverUrl: string, http: Http, clock: Clock): Send {
  return async (request) => {
    const url = serverUrl + request.path;
    const { signal, watch, onProgress } = watchdog(clock, request.signal);
    const headers = { 'Content-Type': 'application/octet-stream', ...request.headers };

    if (request.method === 'PUT') {
      const { status, text } = await watch(() =>
        http.upload(url, { headers, body: request.body, signal, onProgress }),
      );
      return replyOf(status, null, toPieces(text));
    }
    const body = request.json === undefined ? undefined : JSON.stringify(request.json);
    const response = await watch(() =>
      http.fetch(url, {
        method: request.method,
        headers: { ...request.headers, ...(body && { 'Content-Type': 'application/json' }) },
        body,
        signal,
      }),
    );
    return replyOf(response.status, response.headers.get('etag'), readStream(response.body, watch));
  };
}

type Watch = <Result>(step: () => Promise<Result>) => Promise<Result>;

/** Aborts a request when one of its steps goes too long without progress, or when the caller cancels. */
function watchdog(
  clock: Clock,
  cancelled?: AbortSignal,
): { signal: AbortSignal; watch: Watch; onProgress: () => void } {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stopTimer: (() => void) | undefined;
  const restartTimer = (): void => {
    stopTimer?.();
    stopTimer = clock.after(STALL_MS, abort);
  };
  return {
    signal: controller.signal,
    onProgress: restartTimer,
    async watch(step) {
      if (cancelled?.aborted) abort();
      cancelled?.addEventListener('abort', abort);
      restartTimer();
      try {
        return await step();
      } catch (cause) {
        throw unreachable(cause);
      } finally {
        stopTimer?.();
        cancelled?.removeEventListener('abort', abort);
      }
    },
  };
}

async function* readStream(
  body: ReadableStream<Uint8Array> | null,
  watch: Watch,
): AsyncGenerator<Uint8Array> {
  if (!body) return;
  const reader = body.getReader();
  try {
    for (;;) {
      const piece = await watch(() => reader.read());
      if (piece.done) return;
      yield piece.value;
    }
  } finally {
    await reader.cancel().catch(() => undefined);
  }
}

async function* toPieces(text: string): AsyncGenerator<Uint8Array> {
  yield await Promise.resolve(new TextEncoder().encode(text));
}

async function replyOf(
  status: number,
  etag: string | null,
  pieces: AsyncIterable<Uint8Array>,
): Promise<Reply> {
  async function json<Shape>(schema: z.ZodType<Shape>): Promise<Shape> {
    const text = await textOf(pieces);
    try {
      return schema.parse(JSON.parse(text));
    } catch (cause) {
      // A proxy, a captive portal or another site answered.
      throw unreachable(cause);
    }
  }
  if (status >= 200 && status < 300) return { etag, pieces, json };
  const { error, message } = await json(errorReply);
  throw new CloudError(error, message);
}

export function unreachable(cause?: unknown): CloudError {
  return new CloudError('unreachable', 'Can’t reach the server. Check your connection and try again.', {
    cause,
  });
}
