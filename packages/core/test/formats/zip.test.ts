import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { bytesSource, collectBytes } from '../../src/formats/packing/bytes.ts';
import { entryChunks, zipEntries } from '../../src/formats/packing/zip.ts';
import { bytesOf } from '../support/route-files.ts';
import { nodeZlib } from '../../src/node/zlib.ts';

async function unzip(bytes) {
  const source = bytesSource(bytes);
  const texts = {};
  for await (const entry of zipEntries(source))
    texts[entry.name] = new TextDecoder().decode(await collectBytes(entryChunks(source, entry, nodeZlib)));
  return texts;
}

test('stored and deflated entries are read from a directory longer than one window', async () => {
  const texts = Object.fromEntries(
    Array.from({ length: 1200 }, (_, i) => [`Größe/${'n'.repeat(200)}${i}`, `text ${i}`]),
  );
  const entries = Object.entries(texts).map(([name, text], i) => [
    name,
    [bytesOf(text), { level: i % 20 === 0 ? 6 : 0 }],
  ]);
  assert.deepEqual(
    await unzip(zipSync({ 'folder/': new Uint8Array(), ...Object.fromEntries(entries) })),
    texts,
  );
});

test('ZIP64 records take the place of the sizes and offsets that point to them', async () => {
  const plain = Buffer.from(zipSync({ a: [bytesOf('hello'), { level: 0 }] }));
  const directoryAt = plain.indexOf('PK\x01\x02');
  const uint64s = (...values) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
  const entry = Buffer.concat([plain.subarray(directoryAt, -22), Buffer.of(1, 0, 24, 0), uint64s(5, 5, 0)]);
  entry.fill(255, 20, 28).fill(255, 42, 46).writeUInt16LE(28, 30);
  const end64 = Buffer.concat([
    Buffer.from('PK\x06\x06'),
    uint64s(44),
    Buffer.alloc(12),
    uint64s(1, 1, entry.length, directoryAt),
  ]);
  const locator = Buffer.concat([
    Buffer.from('PK\x06\x07\0\0\0\0'),
    uint64s(directoryAt + entry.length),
    Buffer.of(1, 0, 0, 0),
  ]);
  const end = Buffer.from(plain.subarray(-22)).fill(255, 8, 20);
  assert.deepEqual(await unzip(Buffer.concat([plain.subarray(0, directoryAt), entry, end64, locator, end])), {
    a: 'hello',
  });
});

test('a password and an unknown compression are named', async () => {
  for (const [field, value, detail] of [
    [8, 1, { code: 'password' }],
    [10, 14, { code: 'unknown-compression', method: 14 }],
  ]) {
    const zip = Buffer.from(zipSync({ a: bytesOf('hello') }));
    zip[zip.indexOf('PK\x01\x02') + field] = value;
    await assert.rejects(unzip(zip), { detail });
  }
});

test('one changed bit in an entry is found, stored or deflated', async () => {
  const noise = Uint8Array.from({ length: 40 }, (_, i) => (i * 167) % 251);
  for (const level of [0, 6]) {
    const zip = Buffer.from(zipSync({ a: [noise, { level }] }));
    zip[zip.indexOf('PK\x01\x02') - 10] ^= 1;
    await assert.rejects(unzip(zip), { detail: { code: 'bad-checksum' } });
  }
});
