import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { FitEncoder } from 'fit-file-parser/encoder';
import { computeFigures } from '../../src/figures/figures.ts';
import { outingsOf } from '../../src/formats/outings.ts';
import { isPlannedRoute, looksPlanned, sportByPace } from '../../src/formats/pace-of-track.ts';
import { bytesSource } from '../../src/formats/packing/bytes.ts';
import { readRouteFile } from '../../src/formats/read.ts';
import { DAY_MS, HOUR_MS } from '../../src/time/durations.ts';
import { pickPoints } from '../../src/track/edit.ts';
import { cumulativeDistancesM } from '../../src/track/survey.ts';
import { corpusFiles, skipWithoutCorpus } from '../support/corpus.ts';
import { assertNear } from '../support/near.ts';
import { seededRandom } from '../support/random.ts';
import { generateRide, RIDE_START_MS } from '../support/rides.ts';
import { bytesOf, deviceFit, exported, garminTcx, stravaGpx, trackKml } from '../support/route-files.ts';
import { nodeZlib } from '../../src/node/zlib.ts';

const ROLLOVER_MS = 1024 * 7 * DAY_MS;
const { track } = generateRide({ points: 600 });
const read = (content, options) =>
  readRouteFile(bytesSource(bytesOf(content)), { zlib: nodeZlib, ...options });
const gpxOf = (some, { header = '', name = 'Ride' } = {}) =>
  new TextDecoder()
    .decode(bytesOf(exported('gpx', { track: some })))
    .replace('</metadata>', `${header}</metadata>`)
    .replace(/<trk>\s*<name>[^<]*/, `<trk><name>${name}`);
const joined = (...gpxs) =>
  gpxs[0].replace(
    '</gpx>',
    `${gpxs
      .slice(1)
      .map((gpx) => /<trk>.*<\/trk>/s.exec(gpx)[0])
      .join('')}</gpx>`,
  );
const shifted = (byMs) => ({ ...track, timeMs: track.timeMs.map((ms, i) => ms + byMs(i)) });

function fitOf(messages) {
  const fit = new FitEncoder();
  const types = { 1: 2, 2: 132, 4: 134, '-4': 133 };
  for (const [message, fields] of messages) {
    const values = Object.entries(fields).map(([number, [size, value]]) => ({
      number: +number,
      baseType: types[size],
      size: Math.abs(size),
      value,
    }));
    fit.writeMessage(message, values);
  }
  return fit.close();
}
const record = (second, more) => [20, { 253: [4, 1e9 + second], ...more }];
const placed = (second) => record(second, { 0: [-4, 6e8 + 600 * second], 1: [-4, 1e8] });
const session = (second, sport, subSport = 0) => [
  18,
  { 2: [4, 1e9 + second], 5: [1, sport], 6: [1, subSport] },
];
const seconds = (from, to) => Array.from({ length: to - from }, (_, i) => from + i);

const STATED = `<time>${new Date(RIDE_START_MS).toISOString()}</time>`;
for (const [name, byMs, header] of [
  ['jumps 20 days ahead', (i) => (i >= 400 ? 20 * DAY_MS : 0)],
  ['is set back an hour', (i) => (i >= 400 ? -HOUR_MS : 0)],
  ['is unset at the first point', (i) => (i === 0 ? Date.UTC(1980, 0, 6) - RIDE_START_MS : 0)],
  ['is unset for most of the ride', (i) => (i < 400 ? Date.UTC(1990, 0) - RIDE_START_MS : 0)],
  ['has last week at the first point', (i) => (i === 0 ? -7 * DAY_MS : 0)],
  ['strays an hour ahead for a point', (i) => (i === 300 ? HOUR_MS : 0)],
  ['rolls over early in the ride', (i) => (i >= 100 ? -ROLLOVER_MS : 0)],
  ['has rolled over, under a header with the date', () => -ROLLOVER_MS, STATED],
]) {
  test(`a clock that ${name} gives the ride's true times`, async () => {
    assert.deepEqual((await read(gpxOf(shifted(byMs), { header }))).track.timeMs, track.timeMs);
  });
}

test('a night at home, and an old ride exported years later, keep their times', async () => {
  const overnight = shifted((i) => (i >= 300 ? 14 * HOUR_MS : 0));
  const old = shifted(() => -15 * 365 * DAY_MS);
  for (const each of [overnight, old])
    assert.deepEqual((await read(gpxOf(each, { header: STATED }))).track.timeMs, each.timeMs);
});

test('rides days apart are outings with their own names, and a lunch break makes none', async () => {
  const later = (ms, name) =>
    gpxOf(
      shifted(() => ms),
      { name },
    );
  const file = await read(
    joined(later(0, 'Saturday'), later(2 * HOUR_MS, 'After lunch'), later(30 * DAY_MS, 'July')),
  );
  assert.deepEqual(
    outingsOf(file).map(({ name, track: { length } }) => [name, length]),
    [
      ['Saturday', 1200],
      ['July', 600],
    ],
  );
});

test('of a triathlon only the cycling is the trip, in FIT, TCX and GPX', async () => {
  const fit = fitOf([
    ...seconds(0, 300).map(placed),
    session(0, 5),
    session(50, 3),
    session(60, 2),
    session(200, 1),
  ]);
  const activity = (sport) => /<Activity .*<\/Activity>/s.exec(garminTcx(track))[0].replace('Biking', sport);
  const tcx = garminTcx(track).replace('<Activities>', `<Activities>${activity('Running')}`);
  const gpx = joined(gpxOf(track).replace('>cycling<', '>running<'), gpxOf(track));
  const files = await Promise.all([fit, tcx, gpx].map((content) => read(content)));
  assert.deepEqual(
    files.map((file) => [file.sport, file.track.length, file.leftOut.otherSportPoints]),
    [
      ['cycling', 140, 160],
      ['cycling', 600, 600],
      ['cycling', 600, 600],
    ],
  );
  assert.equal((await read(fitOf([...seconds(0, 60).map(placed), session(0, 1)]))).sport, 'running');
});

test('a trainer’s files are indoor, and one without positions is a workout when asked for', async () => {
  const virtual = fitOf([...seconds(0, 60).map(placed), session(0, 2, 58)]);
  const zwift = gpxOf(track).replace('Bike Trip Recorder', 'Zwift');
  for (const content of [virtual, zwift]) assert.equal((await read(content)).isIndoor, true);
  assert.equal((await read(gpxOf(track))).isIndoor, false);

  const workout = fitOf([
    ...seconds(0, 601).map((s) => record(s, { 5: [4, 800 * s], 7: [2, 200] })),
    session(0, 2, 6),
  ]);
  await assert.rejects(read(workout), { fault: 'no-route', holdsWorkout: true });
  const file = await read(workout, { workout: true });
  const { distanceM, totalS } = computeFigures({ track: file.track, pauses: [] });
  assert.deepEqual(
    [file.origin, file.isIndoor, Math.round(distanceM), totalS, file.track.powerW[9]],
    ['workout', true, 4800, 600, 200],
  );
});

test('a pulse in TCX points of its own joins the points nearest in time', async () => {
  const pulse = (ms) =>
    `<Trackpoint><Time>${new Date(ms).toISOString()}</Time><HeartRateBpm><Value>128</Value></HeartRateBpm></Trackpoint>`;
  const tcx = garminTcx(track)
    .replace(
      '</Track>',
      `${seconds(0, 120)
        .map((i) => pulse(RIDE_START_MS + 5000 * i + 500))
        .join('')}</Track>`,
    )
    .replace(/<HeartRateBpm><Value>NaN.*?<\/HeartRateBpm>/g, '');
  assert.deepEqual(new Set((await read(tcx)).track.heartRateBpm), new Set([128]));
});

test('a file that was never closed is refused, and can be rescued', async () => {
  const fit = deviceFit(track);
  const unsized = fit.slice(0, -2).fill(0, 4, 8);
  const sizedEarly = fitOf(seconds(0, 600).map(placed)).slice(0, -2);
  sizedEarly.set(fitOf(seconds(0, 100).map(placed)).subarray(4, 8), 4);
  assert.equal((await read(sizedEarly, { rescue: true })).track.length, 600);
  const cut = (content) => bytesOf(content).slice(0, 0.8 * bytesOf(content).length);
  const inZeros = Uint8Array.from([...cut(stravaGpx(track)), ...new Uint8Array(500)]);
  for (const bytes of [
    unsized,
    inZeros,
    ...[fit, stravaGpx(track), garminTcx(track), trackKml(track), gzipSync(stravaGpx(track))].map(cut),
  ]) {
    await assert.rejects(read(bytes), { fault: 'cut-off', canRescue: true });
    const { damage, track: rescued } = await read(bytes, { rescue: true });
    assert.equal(damage, 'cut-off');
    assert.ok(rescued.length > 250, `${rescued.length} points`);
    assertNear(rescued.lat.at(-1), track.lat[rescued.length - 1], 1e-6);
  }
  await assert.rejects(read('<gpx><trk><trkseg><trkp', { rescue: true }), {
    fault: 'cut-off',
    canRescue: false,
  });
});

test('estimated and senseless times are told from ridden ones', () => {
  const random = seededRandom(3);
  const corners = pickPoints(
    generateRide({ points: 6000 }).track,
    seconds(0, 6000).filter(() => random() < 0.1),
  );
  const timed = (timeMs) => ({ origin: 'track', track: { ...corners, timeMs } });
  const metres = cumulativeDistancesM(corners);
  const atOneSpeed = metres.map((m) => RIDE_START_MS + m * 200);
  const dealtOut = metres.map((_, i) => RIDE_START_MS + i * 10_000);
  for (const timeMs of [atOneSpeed, atOneSpeed.map((ms) => ms - (ms % 1000)), dealtOut])
    assert.equal(looksPlanned(timed(timeMs)), true);
  assert.equal(looksPlanned(timed(corners.timeMs), RIDE_START_MS - 2 * DAY_MS), true);
  assert.deepEqual(
    [looksPlanned(timed(corners.timeMs)), isPlannedRoute(timed(corners.timeMs))],
    [false, false],
  );
  for (const timeMs of [corners.timeMs.toReversed(), metres.map((_, i) => RIDE_START_MS + i)])
    assert.equal(isPlannedRoute(timed(timeMs)), true);
});

test('the pace tells a walk and a ride, and leaves a run open', () => {
  assert.deepEqual(
    [1.3, 3.2, 6.5].map((speedMps) => sportByPace(generateRide({ speedMps }).track)),
    ['walking', null, 'cycling'],
  );
});

test('no real ride looks planned, indoor or like several', { skip: skipWithoutCorpus }, async () => {
  for (const { path, file: name } of corpusFiles().filter(({ isRide }) => isRide)) {
    const file = await read(readFileSync(path));
    const verdicts = [
      isPlannedRoute(file),
      looksPlanned(file),
      file.isIndoor,
      file.damage,
      outingsOf(file).length,
    ];
    assert.deepEqual(verdicts, [false, false, false, null, 1], name);
  }
});
