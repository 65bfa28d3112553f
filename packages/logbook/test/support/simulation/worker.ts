import { inspect } from 'node:util';
import { parentPort, workerData } from 'node:worker_threads';
import { simulate } from './simulate.ts';

parentPort.on('message', (seed) =>
  simulate(seed, workerData.blankDir).then(
    (log) => parentPort.postMessage({ log }),
    (error) => parentPort.postMessage({ failure: inspect(error) }),
  ),
);
