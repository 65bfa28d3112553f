import assert from 'node:assert/strict';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { after, describe, test } from 'node:test';
import { Worker } from 'node:worker_threads';
import { openDevice } from '../../support/device.ts';
import { isEncrypted } from '../../support/simulation/simulate.ts';

const SEEDS = Number(process.env.SYNC_SEEDS ?? (process.env.CI ? 500 : 12));
const SEEDS_WORTH_A_THREAD = 20;
const concurrency = Math.min(availableParallelism(), Math.ceil(SEEDS / SEEDS_WORTH_A_THREAD));

// Seeds run in threads, also because the test runner's own thread tracks every promise.
const blank = await openDevice(null);
const script = new URL('../../support/simulation/worker.ts', import.meta.url);
const workers = Array.from(
  { length: concurrency },
  () => new Worker(script, { workerData: { blankDir: blank.dir } }),
);
const idle = [...workers];
after(async () => {
  await Promise.all(workers.map((worker) => worker.terminate()));
  await blank.dispose();
});

async function simulate(seed) {
  const worker = idle.pop();
  worker.postMessage(seed);
  const [{ log, failure }] = await once(worker, 'message');
  idle.push(worker);
  assert.ok(log, failure);
  return log;
}

test('a seed makes the same requests every time', async () => {
  assert.deepEqual(await simulate(1), await simulate(1));
});

describe('nothing is lost, doubled or crosses accounts, and Synced is true', { concurrency }, () => {
  for (let seed = 1; seed <= SEEDS; seed++)
    test(`seed ${seed}${isEncrypted(seed) ? ', encrypted' : ''}`, () => simulate(seed));
});
