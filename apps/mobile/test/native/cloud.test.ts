import { writeFile } from '@bike/logbook/files/transfer';
import { File } from 'expo-file-system';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { files } from '../../src/platform/files';
import { http } from '../../src/platform/http';
import { network } from '../../src/platform/network';
import { secrets } from '../../src/platform/secrets';

jest.mock('expo-file-system', () => require('./support/expo-file-system'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  const phone = { isLocked: false };
  return {
    phone,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    setItemAsync: async (key, value, options) => void items.set(key, { value, ...options }),
    deleteItemAsync: async (key) => void items.delete(key),
    async getItemAsync(key) {
      if (phone.isLocked && items.get(key).keychainAccessible !== 1)
        throw new Error('User interaction is not allowed.');
      return items.get(key)?.value ?? null;
    },
  };
});

const URL = 'http://127.0.0.1/cloud/objects/key';
const options = () => ({
  headers: { 'If-Match': '"1"' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
});

test('tokens can be read on a locked phone', async () => {
  await secrets.write('tokens');
  SecureStore.phone.isLocked = true;
  expect(await secrets.read()).toBe('tokens');
  SecureStore.phone.isLocked = false;
  await secrets.clear();
  expect(await secrets.read()).toBeNull();
});

test('only Wi-Fi and a cable are unmetered, and a repeated state is told once', async () => {
  const states = [
    { isConnected: false, type: 'NONE' },
    { isConnected: true, type: 'CELLULAR' },
    { isConnected: true, type: 'VPN' },
    { isConnected: true, type: 'WIFI', isInternetReachable: false },
  ];
  const heard = [];
  network.subscribe((connection) => heard.push(connection));
  states.forEach(Network.addNetworkStateListener.mock.calls[0][0]);
  expect(heard).toEqual(['offline', 'metered', 'unmetered']);
  Network.getNetworkStateAsync.mockResolvedValue(states[1]);
  expect(await network.connection()).toBe('metered');
});

test('a file is streamed by PUT, and a refusal is a reply', async () => {
  const body = await writeFile(files, 'media/clip.mp4', [Uint8Array.of(1, 2, 3)]);
  File.onUpload.mockImplementation(async (file, _url, { httpMethod = 'POST', headers, onProgress }) => {
    onProgress({ bytesSent: 3, totalBytes: 3 });
    return {
      status: 507,
      body: `${httpMethod} ${file.size} ${headers['If-Match']}`,
      headers: { ETag: '"2"' },
    };
  });
  const upload = { ...options(), body };
  const { status, text, headers } = await http.upload(URL, upload);
  expect([status, text, headers.get('etag')]).toEqual([507, 'PUT 3 "1"', '"2"']);
  expect(upload.onProgress).toHaveBeenCalledWith({ done: 3, total: 3 });
});

test('bytes are sent with progress, and an abort ends the request', async () => {
  const requests = [];
  globalThis.XMLHttpRequest = class {
    upload = {};
    headers = {};
    open = (method) => (this.method = method);
    setRequestHeader = (name, value) => (this.headers[name] = value);
    send = (body) => requests.push(Object.assign(this, { body }));
    abort = () => this.onabort();
  };
  const upload = { ...options(), body: Uint8Array.of(1) };
  const reply = http.upload(URL, upload);
  requests[0].upload.onprogress({ loaded: 1, total: 1 });
  Object.assign(requests[0], { status: 200, responseText: '{}' }).onload();
  expect(await reply).toMatchObject({ status: 200, text: '{}' });
  expect(requests[0]).toMatchObject({ method: 'PUT', headers: upload.headers, body: upload.body });
  expect(upload.onProgress).toHaveBeenCalledWith({ done: 1, total: 1 });

  const controller = new AbortController();
  const aborted = http.upload(URL, { ...upload, signal: controller.signal });
  controller.abort();
  await expect(aborted).rejects.toThrow('no answer');
});
