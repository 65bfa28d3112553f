// A process that records into the database of its first argument, carrying on from what is there. After each
// batch it prints how many fixes it has been told are committed.
import { writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { openContext } from '../../src/context.ts';
import { nodePorts } from '../../src/node/ports.ts';
import { noReceiver } from '../../src/recording/no-receiver.ts';
import { createRecording } from '../../src/recording/recording.ts';
import { testClock } from './clock.ts';

const [databasePath, alreadyCommitted] = process.argv.slice(2);
const ports = { ...nodePorts(databasePath, tmpdir()), clock: testClock(RIDE_START_MS) };
await ports.sql.query('PRAGMA journal_mode = WAL', []);
await ports.sql.query('PRAGMA synchronous = FULL', []);
const recording = await createRecording(await openContext(ports), noReceiver);
await recording.start();

const fixAt = (i) => ({
  timeMs: RIDE_START_MS + i * 1000,
  lat: 10 + i / 18_000,
  lon: 10,
  elevM: 5,
  speedMps: 6,
  accuracyM: 4,
});
// As a phone may, it is handed the last few fixes again.
for (let next = Math.max(Number(alreadyCommitted) - 3, 0); ;) {
  await recording.receive(Array.from({ length: 1 + (next % 4) }, () => fixAt(next++)));
  if (recording.current().storageProblem) throw new Error('A write failed.');
  writeSync(1, `${next}\n`);
}
