import { chunksOf } from '@bike/core/formats/packing/bytes';
import { webCipher } from '../../src/backup/encryption/web-cipher.ts';

function keychainEntry() {
  let secret = null;
  return {
    read: async () => secret,
    write: async (next) => void (secret = next),
    clear: async () => void (secret = null),
  };
}

/** Real HTTP through Node's fetch, a network that the test switches, and a keychain in memory. */
export function cloudTestPorts() {
  const listeners = new Set();
  let connection = 'unmetered';

  const http = {
    /** Each request so far, as "METHOD path". */
    requests: [],
    /** A test replaces this to delay, lose or spoil a request or its reply. */
    around: (send) => send(),
    fetch(url, request) {
      if (connection === 'offline') return Promise.reject(new TypeError('The network is down.'));
      const line = `${request.method} ${new URL(url).pathname}`;
      http.requests.push(line);
      return http.around(() => fetch(url, request), line, request);
    },
    async upload(url, { headers, body, signal, onProgress }) {
      const isFile = !(body instanceof Uint8Array);
      const response = await http.fetch(url, {
        method: 'PUT',
        headers: isFile ? { ...headers, 'Content-Length': String(body.sizeBytes) } : headers,
        body: isFile ? chunksOf(body) : body,
        duplex: 'half',
        signal,
        onProgress,
      });
      return { status: response.status, headers: response.headers, text: await response.text() };
    },
    // Node's fetch knows no CORS.
    isBlockedBySite: async () => false,
  };

  return {
    http,
    defaultServerUrl: null,
    network: {
      connection: async () => connection,
      subscribe: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
      set(next) {
        connection = next;
        listeners.forEach((listener) => listener(next));
      },
    },
    secrets: keychainEntry(),
    endedSessions: keychainEntry(),
    keyStore: keychainEntry(),
    cipher: webCipher(crypto),
    deviceName: 'Test phone',
  };
}
