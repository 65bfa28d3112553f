import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { ride, stand } from '@bike/core/testing/fixes';
import { corners, pointsThrough, rideOf } from '@bike/core/testing/journeys';
import { assertNear } from '@bike/core/testing/near';
import { createSpeechQueue } from '../../src/pocket/speech-queue.ts';
import { testClock } from '../support/clock.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { loggedStamps, rideOn } from '../support/recording.ts';

const EVERY_KM = { voice: true, voiceEvery: { count: 1, of: 'distance' } };

async function openSpeaking(t, settings, say = async () => {}) {
  const said = [];
  const speaker = { say: (announcement) => (said.push(announcement), say()) };
  const device = await openDevice(t, { loadSpeaker: async () => speaker });
  await device.logbook.settings.update(settings);
  await device.logbook.pocket.ready();
  return { device, said, kinds: () => said.map(({ kind }) => kind) };
}

test('the voice is silent until it is chosen, and again once it is turned off', async (t) => {
  const { device, kinds } = await openSpeaking(t, { voiceEvery: EVERY_KM.voiceEvery });
  const { recording, settings, pocket } = device.logbook;
  await recording.start();
  await rideOn(device, [ride(150, 10)]);
  await settings.update({ voice: true });
  await pocket.ready();
  await rideOn(device, [ride(100, 10)]);
  await settings.update({ voice: false });
  await rideOn(device, [ride(100, 10)]);
  await recording.pause();
  assert.deepEqual(kinds(), ['figures']);
});

test('figures come at each kilometre once, also over a kill, between pauses and laps', async (t) => {
  const { device, said, kinds } = await openSpeaking(t, EVERY_KM);
  await device.logbook.recording.start();
  await rideOn(device, [ride(120, 10), stand(40), ride(30, 10)]);
  await (await device.relaunch()).pocket.ready();
  await rideOn(device, [ride(70, 10)]);
  await device.logbook.recording.endLap();
  await settle();
  assert.deepEqual(kinds(), ['started', 'figures', 'paused', 'resumed', 'figures', 'lap']);
  assertNear(said[4].distanceM, 2050, 55);
});

test('figures by the minute count riding time, and a subject that is left out stays unsaid', async (t) => {
  const settings = { voice: true, voiceEvery: { count: 5, of: 'minutes' }, voiceOmits: ['pauses'] };
  const { device, said } = await openSpeaking(t, settings);
  await device.logbook.recording.start();
  await rideOn(device, [ride(200), stand(600), ride(450)]);
  assert.deepEqual(
    said.map(({ kind, movingS }) => [kind, Math.floor(movingS / 60)]),
    [
      ['figures', 5],
      ['figures', 10],
    ],
  );
});

test('on a followed ride it tells the lead on the ghost, and leaving the route', async (t) => {
  const { device, said } = await openSpeaking(t, { ...EVERY_KM, voiceOmits: ['pauses'] });
  const { trips, follow, recording } = device.logbook;
  const old = await trips.add(
    tripDraft({ ride: rideOf(pointsThrough(corners('0,0 3000,0'), { speedMps: 5 })) }),
  );
  await follow.start(old.id);
  await recording.start();
  const startMs = device.clock.nowMs() + 1000;
  for (const point of pointsThrough(corners('0,0 1200,0 1200,400'), { speedMps: 10, startMs })) {
    device.clock.advance(point.timeMs - device.clock.nowMs());
    await recording.receive([{ elevM: null, ...point, speedMps: 10, accuracyM: 5 }]);
  }
  assert.deepEqual(
    said.map(({ kind }) => kind),
    ['figures', 'off-route'],
  );
  assertNear(said[0].aheadS, 100, 3);
});

for (const [fault, say] of Object.entries({
  hangs: () => new Promise(() => {}),
  rejects: () => Promise.reject(new Error('No engine')),
  throws: () => assert.fail('No module'),
})) {
  test(`a voice that ${fault} costs no fix`, async (t) => {
    const { device, said } = await openSpeaking(t, EVERY_KM, say);
    await device.logbook.recording.start();
    const fixes = await rideOn(device, [ride(250, 10)]);
    assert.equal((await loggedStamps(device)).length, fixes.length);
    assert.equal(said.length, 3);
  });
}

function slowQueue() {
  const clock = testClock();
  const log = [];
  let finish;
  const queue = createSpeechQueue(clock, ({ kind }, signal) => {
    log.push(kind);
    signal.onabort = () => (log.push(`${kind} cut short`), finish());
    return new Promise((resolve) => (finish = resolve));
  });
  async function finishAfter(seconds) {
    clock.advance(1000 * seconds);
    finish();
    await settle();
  }
  return { queue, log, finishAfter };
}

test('what went stale, was overtaken or was withdrawn while another was spoken is dropped', async () => {
  const { queue, log, finishAfter } = slowQueue();
  for (const kind of ['started', 'figures', 'off-route', 'back-on-route', 'paused', 'riding-while-paused'])
    queue.add({ kind });
  queue.withdraw('riding-on');
  for (const seconds of [9, 1, 1, 1]) await finishAfter(seconds);
  assert.deepEqual(log, ['started', 'back-on-route', 'figures']);
});

test('a turn cuts the figures short', async () => {
  const { queue, log } = slowQueue();
  for (const kind of ['figures', 'turn']) queue.add({ kind });
  await settle();
  assert.deepEqual(log, ['figures', 'figures cut short', 'turn']);
});

test('a voice that could not be loaded at first speaks later in the ride', async (t) => {
  const said = [];
  let isOffline = true;
  const loadSpeaker = async () => (assert.ok(!isOffline), { say: async ({ kind }) => void said.push(kind) });
  const device = await openDevice(t, { loadSpeaker });
  const { settings, recording, pocket } = device.logbook;
  await settings.update({ voice: true });
  await pocket.ready();
  isOffline = false;
  await recording.start();
  await pocket.ready();
  await recording.pause();
  await settle();
  assert.equal(said.at(-1), 'paused');
});
