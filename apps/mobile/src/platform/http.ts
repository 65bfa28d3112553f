import type { Http } from '@bike/logbook/backup/client/ports';
import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { putWithProgress } from './upload-request';

export const http: Http = {
  // Expo's own, because it streams the reply.
  fetch: (url, request) => fetch(url, request),
  async upload(url, { body, ...options }) {
    if (body instanceof Uint8Array) return putWithProgress(url, body, options);
    // A background session would wait for a lost connection in silence, where the outbox can say so and retry.
    const reply = await new File(body.uri).upload(url, {
      ...options,
      httpMethod: 'PUT',
      sessionType: 'foreground',
    });
    return { status: reply.status, text: reply.body };
  },
};
