import type { Http } from '@bike/logbook/http/ports';
import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { putWithProgress } from './upload-request';

export const http: Http = {
  // Expo's own, because it streams the reply.
  fetch: (url, { isOwnServer, ...request }) =>
    fetch(url, { ...request, credentials: isOwnServer ? 'include' : 'omit' }),
  async upload(url, { body, ...options }) {
    if (body instanceof Uint8Array) return putWithProgress(url, body, options);
    // A background session would wait for a lost connection in silence, where the outbox can say so and retry.
    const reply = await new File(body.uri).upload(url, {
      ...options,
      onProgress: ({ bytesSent, totalBytes }) => options.onProgress({ done: bytesSent, total: totalBytes }),
      httpMethod: 'PUT',
      sessionType: 'foreground',
    });
    return { status: reply.status, headers: new Headers(reply.headers), text: reply.body };
  },
  isBlockedBySite: () => Promise.resolve(false),
};
