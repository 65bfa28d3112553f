import { ZLIB_CONTRACT } from '@bike/core/testing/zlib-contract';
import { zlib } from '../../src/platform/zlib';
import { zlib as webZlib } from '../../src/platform/zlib.web';
import { nativeZlib } from './support/zlib-module';

test.each(Object.entries(ZLIB_CONTRACT))('%s', async (_, check) => {
  await check(zlib);
  expect(nativeZlib.openInflaters).toBe(0);
});

test.each(Object.entries(ZLIB_CONTRACT))('in a browser, %s', (_, check) => check(webZlib));
