import { ReadableStream } from 'node:stream/web';
import { ZLIB_CONTRACT } from '@bike/core/testing/zlib-contract';
import { zlib } from '../../src/platform/zlib';
import { zlib as webZlib } from '../../src/platform/zlib.web';
import { nativeZlib } from './support/zlib-module';

test.each(Object.entries(ZLIB_CONTRACT))('%s', async (_, check) => {
  await check(zlib);
  expect(nativeZlib.openInflaters).toBe(0);
});

// Expo's stand-in for phones does not pipe through Node's `CompressionStream`.
Object.defineProperty(globalThis, 'ReadableStream', { value: ReadableStream });

test.each(Object.entries(ZLIB_CONTRACT))('in a browser, %s', (_, check) => check(webZlib));
