import type { LocalFile } from '../../files/ports.ts';
import type { CloudStore } from './cloud-store.ts';

export interface HttpRequest {
  readonly method: 'GET' | 'POST' | 'DELETE';
  readonly headers: Record<string, string>;
  readonly body?: string;
  readonly signal: AbortSignal;
}

export interface HttpResponse {
  readonly status: number;
  readonly headers: { get(name: string): string | null };
  readonly body: ReadableStream<Uint8Array> | null;
}

export interface Upload {
  readonly headers: Record<string, string>;
  readonly body: Uint8Array | LocalFile;
  readonly signal: AbortSignal;
  readonly onProgress: () => void;
}

/** Both resolve on any status, and reject when there is no answer. */
export interface Http {
  fetch(url: string, request: HttpRequest): Promise<HttpResponse>;
  /** A PUT. It stands apart because `fetch` reports no progress while it sends. */
  upload(url: string, upload: Upload): Promise<{ status: number; text: string }>;
}

export type Connection = 'offline' | 'metered' | 'unmetered';

export interface Network {
  connection(): Promise<Connection>;
  /** Gives a function that unsubscribes. */
  subscribe(listener: (connection: Connection) => void): () => void;
}

/** The keychain. `read` rejects when it cannot tell, and gives null only when nothing is stored. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface CloudPorts {
  readonly http: Http;
  readonly network: Network;
  readonly secrets: SecretStore;
  /** The server that this build offers until the rider names another. */
  readonly defaultServerUrl: string | null;
  /** Holds the objects in place of the server, in development and tests. */
  readonly cloudStore?: CloudStore;
}
