import type { Upload, UploadResponse } from '@bike/logbook/http/ports';

/** XMLHttpRequest, because it alone reports progress while it sends. */
export function putWithProgress(
  url: string,
  body: Blob | Uint8Array,
  { headers, signal, onProgress }: Omit<Upload, 'body'>,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The upload got no answer.'));
    if (signal.aborted) return fail();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress({ done: loaded, total: total || null });
    request.onload = () =>
      resolve({
        status: request.status,
        headers: { get: (name) => request.getResponseHeader(name) },
        text: request.responseText,
      });
    request.onerror = request.onabort = request.ontimeout = fail;
    signal.addEventListener('abort', () => request.abort());
    request.send(body as XMLHttpRequestBodyInit);
  });
}
