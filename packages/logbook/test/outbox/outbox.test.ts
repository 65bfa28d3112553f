import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openContext } from '../../src/context.ts';
import { nodePorts } from '../../src/node/ports.ts';
import { createOutbox } from '../../src/outbox/outbox.ts';
import { testClock } from '../support/clock.ts';

async function open(handle) {
  const clock = testClock();
  const { db, outbox } = await openContext({ ...nodePorts(':memory:', 'unused'), clock });
  const calls = [];
  const queue = outbox.queue('test', async (key, payload) => (calls.push(payload), handle(calls.length)));
  const add = (payload) => db.write((tx) => queue.add(tx, 'key', payload));
  return { db, clock, outbox, queue, calls, add };
}

test('a job runs only if its cause commits', async () => {
  const { db, outbox, queue, calls, add } = await open(() => 'done');
  await assert.rejects(
    db.write((tx) => queue.add(tx, 'key', 'undone').then(() => Promise.reject(new Error('No.')))),
  );
  await add('kept');
  await outbox.idle();
  await queue.wake();
  assert.deepEqual(calls, ['kept']);
});

test('a failing job backs off from 5 s, doubling up to 15 minutes', async () => {
  const { clock, outbox, calls, add } = await open(() => Promise.reject(new Error('No.')));
  await add(1);
  for (const [failures, waitS] of [5, 10, 20, 40, 80, 160, 320, 640, 900, 900].entries()) {
    await outbox.idle();
    clock.advance(waitS * 1000 - 1);
    await outbox.idle();
    assert.equal(calls.length, failures + 1);
    clock.advance(1);
  }
});

test('a job that is queued again or woken while it runs, runs again', async () => {
  const { outbox, queue, calls, add } = await open(async (run) => {
    if (run === 1) await add('second');
    if (run === 2) void queue.wake();
    return run === 2 ? 'wait' : 'done';
  });
  await add('first');
  await outbox.idle();
  assert.deepEqual(calls, ['first', 'second', 'second']);
});

test('a waiting job is taken up by the next launch', async () => {
  const { db, clock, outbox, add } = await open(() => 'wait');
  await add({ tripId: 'a' });
  await outbox.idle();
  const payloads = [];
  const next = createOutbox(db, clock);
  next.queue('test', async (_, payload) => (payloads.push(payload), 'done'));
  await next.wakeAll();
  assert.deepEqual(payloads, [{ tripId: 'a' }]);
});

test('a launch without jobs opens no transaction', async (t) => {
  const { db, outbox } = await open(() => 'done');
  const write = t.mock.method(db, 'write');
  await outbox.wakeAll();
  assert.equal(write.mock.callCount(), 0);
});
