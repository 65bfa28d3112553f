import { MAX_FILE_BYTES, refuseOver } from '@bike/core/formats/file-error';
import type { Context } from '../context.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import type { LocalFile } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import { CancelledError } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { Downloader } from './ports.ts';
import { DownloadError } from './problems.ts';

const LONGEST_SILENCE_MS = 30_000;

/** The web address in what a rider pasted, or null. `https://` may be left out. */
export function webAddressOf(typed: string): string | null {
  const text = typed.trim();
  const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i.test(text);
  const address = hasScheme ? text : `https://${text}`;
  const isPlausible =
    /^https?:\/\/[^\s/?#@]+([/?#].*)?$/i.test(address) && (hasScheme || /^[^/]+\.[^/]/.test(text));
  return isPlausible ? address : null;
}

/** Saves a file to the scratch folder. It stops at the size limit whatever the site claims, and after 30 s of silence. */
export async function download(
  { files, clock, newId }: Pick<Context, 'files' | 'clock' | 'newId'>,
  downloader: Downloader,
  url: string,
  { signal, onProgress }: Job,
): Promise<LocalFile> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let cancelTimer = clock.after(LONGEST_SILENCE_MS, abort);
  signal?.addEventListener('abort', abort);

  async function* body(): AsyncIterable<Uint8Array> {
    const answer = await downloader.fetch(url, request.signal).catch(async () => {
      throw new DownloadError(
        (await downloader.isBlockedBySite(url, request.signal)) ? 'blocked' : 'unreachable',
      );
    });
    if (answer.status >= 300) throw new DownloadError('refused', answer.status);
    const expectedBytes = Number(answer.headers.get('content-length'));
    refuseOver(MAX_FILE_BYTES, expectedBytes);
    const reader = answer.body?.getReader();
    for (let sizeBytes = 0; reader;) {
      cancelTimer();
      cancelTimer = clock.after(LONGEST_SILENCE_MS, abort);
      const { value } = await reader.read().catch(() => Promise.reject(new DownloadError('broken-off')));
      if (!value) return;
      sizeBytes += value.length;
      refuseOver(MAX_FILE_BYTES, sizeBytes);
      // A compressed answer states the length before unpacking.
      onProgress?.(sizeBytes <= expectedBytes ? sizeBytes / expectedBytes : null);
      yield value;
    }
  }

  try {
    if (signal?.aborted) abort();
    return await writeFile(files, `${SCRATCH_FOLDER}/downloads/${newId()}/Download`, body());
  } catch (error) {
    throw signal?.aborted ? new CancelledError() : error;
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', abort);
    abort();
  }
}
