import { bytesSource, chunksOf } from '@bike/core/formats/packing/bytes';
import type { Chunks } from '@bike/core/formats/packing/bytes';
import type { Clock } from '../clock.ts';
import { RiderError } from '../errors.ts';
import type { Job } from '../pace.ts';
import type { Http, HttpHead, HttpRequest, HttpResponse, Upload } from './ports.ts';
import type { HttpProblem } from './problems.ts';
import { createWatchdog } from './watchdog.ts';
import type { Watchdog } from './watchdog.ts';

export interface HttpNeeds {
  readonly http: Http;
  readonly clock: Clock;
}

type Fetching = Partial<Omit<HttpRequest, 'signal'>>;
type Uploading = { readonly method: 'PUT' } & Pick<Upload, 'body'> & Partial<Pick<Upload, 'headers'>>;

/** By default a GET, without cookies. */
export type Request = Fetching | Uploading;

export interface Reply extends HttpHead {
  /** The body as it arrives, to be read once. `writeFile` streams it to a file. */
  readonly chunks: Chunks;
  /** Drops a body that will not be read. */
  close(): void;
}

/** No answer came, or it ended part-way. 30 s without progress count as that. */
export class HttpError extends RiderError {
  override name = 'HttpError';

  constructor(code: HttpProblem['code'], cause: unknown) {
    super({ code }, { cause });
  }
}

/**
 * Resolves on any status. It and the reply's chunks throw an `HttpError` or a `CancelledError`. The job hears the bytes
 * that a PUT has sent, or else those of the reply that have arrived.
 */
export function sendRequest(
  { http, clock }: HttpNeeds,
  url: string,
  request: Request = {},
  job: Job = {},
): Promise<Reply> {
  const watchdog = createWatchdog(clock, job);
  return watchdog.watch(() =>
    request.method === 'PUT'
      ? upload(http, url, request, watchdog, job)
      : fetchReply(http, url, request, watchdog, job),
  );
}

/** The length that a reply claims, which is the packed one if it is compressed. */
export function statedBytesOf({ headers }: HttpHead): number | null {
  return Number(headers.get('content-length')) || null;
}

async function upload(
  http: Http,
  url: string,
  { headers = {}, body }: Uploading,
  { signal, noteProgress, abort }: Watchdog,
  job: Job,
): Promise<Reply> {
  const onProgress: Upload['onProgress'] = (progress) => {
    noteProgress();
    job.onProgress?.(progress);
  };
  const { text, ...head } = await http
    .upload(url, { headers, body, signal, onProgress })
    .catch((cause: unknown) => Promise.reject(new HttpError('http-unreachable', cause)));
  return { ...head, chunks: chunksOf(bytesSource(new TextEncoder().encode(text))), close: abort };
}

async function fetchReply(
  http: Http,
  url: string,
  { method = 'GET', headers = {}, body, isOwnServer = false }: Fetching,
  watchdog: Watchdog,
  job: Job,
): Promise<Reply> {
  const { signal } = watchdog;
  const response = await http
    .fetch(url, { method, headers, body, isOwnServer, signal })
    .catch(async (cause: unknown) => {
      const isBlocked = !isOwnServer && (await http.isBlockedBySite(url, signal));
      throw new HttpError(isBlocked ? 'http-blocked' : 'http-unreachable', cause);
    });
  const chunks = receive(response, watchdog, job);
  return { status: response.status, headers: response.headers, chunks, close: watchdog.abort };
}

async function* receive(response: HttpResponse, { watch }: Watchdog, { onProgress }: Job): Chunks {
  if (!response.body) return;
  const reader = response.body.getReader();
  const statedBytes = statedBytesOf(response) ?? 0;
  let done = 0;

  async function next(): Promise<Uint8Array | undefined> {
    const { value } = await reader
      .read()
      .catch((cause: unknown) => Promise.reject(new HttpError('http-broken-off', cause)));
    if (!value) return undefined;
    done += value.length;
    onProgress?.({ done, total: done <= statedBytes ? statedBytes : null });
    return value;
  }

  try {
    for (let chunk = await watch(next); chunk; chunk = await watch(next)) yield chunk;
  } finally {
    await reader.cancel().catch(() => undefined);
  }
}
