import type { LocalFile } from '../files/ports.ts';
import type { Progress } from '../pace.ts';

export interface HttpRequest {
  readonly method: 'GET' | 'HEAD' | 'POST' | 'DELETE';
  readonly headers: Record<string, string>;
  readonly body?: string;
  /** The rider's server may stand behind a proxy that wants its cookies. Other sites get no cookies and no referrer. */
  readonly isOwnServer: boolean;
  readonly signal: AbortSignal;
}

export interface HttpHead {
  readonly status: number;
  readonly headers: { get(name: string): string | null };
}

export interface HttpResponse extends HttpHead {
  readonly body: ReadableStream<Uint8Array> | null;
}

export interface Upload {
  readonly headers: Record<string, string>;
  readonly body: Uint8Array | LocalFile;
  readonly signal: AbortSignal;
  /** In bytes. */
  readonly onProgress: (progress: Progress) => void;
}

export interface UploadResponse extends HttpHead {
  readonly text: string;
}

/** Requests resolve on any status, and reject when there is no answer. Features call it through `sendRequest`. */
export interface Http {
  /** Follows redirects, and streams the reply. */
  fetch(url: string, request: HttpRequest): Promise<HttpResponse>;
  /** A PUT to the rider's server. It stands apart because `fetch` reports no progress while it sends. */
  upload(url: string, upload: Upload): Promise<UploadResponse>;
  /** After a failed fetch: whether the site is there, but keeps a browser's pages from reading it (CORS). */
  isBlockedBySite(url: string, signal: AbortSignal): Promise<boolean>;
}

export interface HttpPorts {
  readonly http: Http;
}
