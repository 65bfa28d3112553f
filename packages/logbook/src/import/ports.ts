export interface WebAnswer {
  readonly status: number;
  readonly headers: { get(name: string): string | null };
  readonly body: { getReader(): { read(): Promise<{ done: boolean; value?: Uint8Array }> } } | null;
}

/** Fetches straight from the device. The app's server never does it on its behalf. */
export interface Downloader {
  /** A GET without cookies that follows redirects, and whose body streams. */
  fetch(url: string, signal: AbortSignal): Promise<WebAnswer>;
  /** After a failed fetch: whether the site is there, but keeps a browser's pages from reading it (CORS). */
  isBlockedBySite(url: string, signal: AbortSignal): Promise<boolean>;
}

export interface ImportPorts {
  readonly downloader: Downloader;
}
