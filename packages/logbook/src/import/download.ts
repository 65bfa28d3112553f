import { MAX_FILE_BYTES, refuseOver } from '@bike/core/formats/file-error';
import type { Chunks } from '@bike/core/formats/packing/bytes';
import { isZip } from '@bike/core/formats/packing/zip';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import type { LocalFile } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import { sendRequest, statedBytesOf } from '../http/request.ts';
import type { HttpNeeds } from '../http/request.ts';
import type { Job } from '../pace.ts';

/** The web address in what a rider pasted, or null. `https://` may be left out. */
export function webAddressOf(typed: string): string | null {
  const text = typed.trim();
  const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i.test(text);
  const address = hasScheme ? text : `https://${text}`;
  const isPlausible =
    /^https?:\/\/[^\s/?#@]+([/?#].*)?$/i.test(address) && (hasScheme || /^[^/]+\.[^/]/.test(text));
  return isPlausible ? address : null;
}

/** Saves a file to the scratch folder, straight from its site. It stops at the size limit whatever the site claims. */
export async function download(
  needs: HttpNeeds & Pick<Context, 'files' | 'newId'>,
  url: string,
  job: Job,
): Promise<LocalFile> {
  const reply = await sendRequest(needs, url, { method: 'GET' }, job);
  try {
    if (reply.status >= 300) throw new RiderError({ code: 'download-refused', status: reply.status });
    const path = `${SCRATCH_FOLDER}/downloads/${needs.newId()}/Download`;
    return await writeFile(needs.files, path, withinLimit(reply.chunks, statedBytesOf(reply) ?? 0));
  } finally {
    reply.close();
  }
}

/** A large ZIP is refused in its own words, since the same file can be imported once it is saved. */
async function* withinLimit(chunks: Chunks, statedBytes: number): Chunks {
  let head: Uint8Array | undefined;
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    head ??= chunk.slice(0, 4);
    sizeBytes += chunk.length;
    const atLeastBytes = Math.max(statedBytes, sizeBytes);
    if (atLeastBytes > MAX_FILE_BYTES && isZip(head)) throw new RiderError({ code: 'download-large-zip' });
    refuseOver(MAX_FILE_BYTES, atLeastBytes);
    yield chunk;
  }
}
