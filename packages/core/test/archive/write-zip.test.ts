import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { writeZip } from '../../src/archive/write-zip.ts';
import { bytesSource, collectBytes, concatBytes } from '../../src/formats/packing/bytes.ts';
import { entryChunks, zipEntries } from '../../src/formats/packing/zip.ts';
import { nodeZlib } from '../../src/node/zlib.ts';

test('what is written is read back, however it is cut up', async () => {
  const input = fc.record({
    content: fc.array(fc.uint8Array({ maxLength: 3000, size: 'max' })),
    isPacked: fc.boolean(),
  });
  const roundTrip = fc.asyncProperty(fc.array(input), async (inputs) => {
    const named = inputs.map((each, i) => ({ ...each, name: `Größe/${i} 🚲` }));
    const zip = bytesSource(await collectBytes(writeZip(named, nodeZlib)));
    const read = [];
    for await (const entry of zipEntries(zip))
      read.push([entry.name, await collectBytes(entryChunks(zip, entry, nodeZlib))]);
    assert.deepEqual(
      read,
      named.map(({ name, content }) => [name, concatBytes(content)]),
    );
  });
  await fc.assert(roundTrip, { seed: 1, numRuns: 30 });
});

test('a large entry leaves in pieces before its end has been read', async () => {
  let piecesRead = 0;
  function* content() {
    for (; piecesRead < 1000; piecesRead++) yield new Uint8Array(65_536);
  }
  const zip = writeZip([{ name: 'video', content: content(), isPacked: true }], nodeZlib);
  await zip[Symbol.asyncIterator]().next();
  assert.ok(piecesRead < 10);
});
