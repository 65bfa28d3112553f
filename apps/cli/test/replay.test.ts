import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { corpusFixFiles, skipWithoutCorpus } from '@bike/core/testing/corpus';
import { generateFixes, ride, stand } from '@bike/core/testing/fixes';
import { median } from '@bike/core/testing/median';
import { assertNear } from '@bike/core/testing/near';
import { LANDS, phoneRide } from '@bike/core/testing/phone-rides';
import { readFixesCsv } from '../src/replay/fixes-csv.ts';

const dir = mkdtempSync(join(tmpdir(), 'bike-replay-'));
after(() => rmSync(dir, { recursive: true }));

const HEADER = ['timeMs', 'lat', 'lon', 'elevM', 'speedMps', 'accuracyM'];
const csvOf = (fixes) => [HEADER, ...fixes.map((fix) => HEADER.map((name) => fix[name] ?? ''))].join('\n');
const FIXES = generateFixes([ride(100), stand(60, 3), ride(100)]);

function file(name, text) {
  writeFileSync(join(dir, name), text);
  return join(dir, name);
}

function replay(...args) {
  const main = join(import.meta.dirname, '../src/main.ts');
  const result = spawnSync(process.execPath, [main, 'replay', ...args], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'UTC' },
  });
  return {
    ...result,
    lines:
      args.includes('--json') &&
      result.stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
  };
}

test('replay prints a line a file, whatever the order of its rows or a cached first fix', () => {
  const cached = { ...FIXES[0], lat: 52.5, timeMs: FIXES[0].timeMs - 600_000 };
  const files = [FIXES, [...FIXES.slice(90), ...FIXES.slice(0, 120)], [cached, ...FIXES]];
  const early = (seconds) => ({ ...FIXES[0], lat: 52.518, timeMs: FIXES[0].timeMs - seconds * 1000 });
  files.push([early(15), ...FIXES], [early(602), early(601), early(600), ...FIXES]);
  const { status, lines } = replay('--json', ...files.map((fixes, i) => file(`${i}.csv`, csvOf(fixes))));
  assert.equal(status, 0);
  const [line] = lines;
  assert.equal(
    Object.keys(line).join(' '),
    'file name points segments pauses laps startedAt distanceM totalS movingS avgSpeedMps maxSpeedMps elevGainM elevLossM minElevM maxElevM avgHeartRateBpm maxHeartRateBpm avgCadenceRpm avgPowerW maxPowerW normalizedPowerW workKj',
  );
  assert.deepEqual([line.name, line.startedAt], ['Berlin, Germany, 13 Jun 2026', '2026-06-13T08:00:00.000Z']);
  assert.deepEqual([line.segments, line.pauses, line.totalS], [2, 1, 260]);
  assertNear(line.distanceM, 1200, 20);
  for (const other of lines) assert.deepEqual({ ...other, file: line.file }, line);
});

test('a bad file gets its own error line and exit code 1, and the rest are replayed', () => {
  const bad = [
    join(dir, 'missing.csv'),
    file('empty.csv', csvOf([])),
    file('short.csv', csvOf(FIXES.slice(0, 4))),
  ];
  const { status, lines } = replay('--json', ...bad, file('good.csv', csvOf(FIXES)));
  assert.equal(status, 1);
  assert.deepEqual(
    lines.map(({ error }) => error),
    ['invalid', 'no-route', 'too-short', undefined],
  );
});

test('without --json it prints a table', () => {
  const { stdout } = replay(file('table.csv', csvOf(FIXES)));
  assert.match(
    stdout,
    /^File +Name +Points +Pauses +km +Total +Moving .*\n.*Berlin.* 1\.2\d +0:04:20 +0:03:2\d/,
  );
});

test('a file of fixes reads the same as a spreadsheet saves it', () => {
  const plain = csvOf(FIXES.slice(0, 5));
  const german = `Meine Fahrt\r\n\r\n${plain.replaceAll(',', ';').replaceAll('.', ',').replaceAll('\n', '\r\n')}\r\n;;;;;\r\n`;
  for (const bytes of [Buffer.from(plain), Buffer.from(german), Buffer.from(`\uFEFF${plain}`, 'utf16le')]) {
    assert.deepEqual(readFixesCsv(bytes), FIXES.slice(0, 5));
  }
});

test('what cannot be read for sure is refused with its line', () => {
  const read = (row) => () => readFixesCsv(Buffer.from(`${HEADER}\n\n${row}\n`));
  assert.throws(read('1781337600000,north,13,,,'), /Line 3: lat is "north"/);
  assert.throws(read('1781337600,52,13,,,'), /Line 3: timeMs must be a time in milliseconds/);
  assert.throws(read('1781337600000,52,5,13,4,30,5,6,0,4'), /Line 3 has 10 values/);
  assert.throws(read('1781337600000'), /Line 3 has 1 value,/);
  assert.throws(() => readFixesCsv(Buffer.from('timeMs,lat\n')), /does not name lon/);
});

test(
  'real rides land within 0.6% of the devices’ distance and 1.5% of their moving time',
  { skip: skipWithoutCorpus },
  () => {
    const rides = corpusFixFiles().filter(({ device }) => device);
    const { lines } = replay('--json', ...rides.map(({ path }) => path));
    const medianError = (figure, expectedOf) =>
      median(
        rides.flatMap(({ device }, i) =>
          expectedOf(device) ? [Math.abs(lines[i][figure] / expectedOf(device) - 1)] : [],
        ),
      );
    assertNear(
      medianError('distanceM', ({ distanceM }) => distanceM),
      0,
      0.006,
    );
    const stoppedTimerS = ({ movingS, timerS, elapsedS }) => movingS ?? (elapsedS > timerS && timerS);
    assertNear(medianError('movingS', stoppedTimerS), 0, 0.015);
  },
);

test('wrong stamps, late batches and repeats leave 9 km in 1,500 s as they are', () => {
  const fixes = generateFixes([ride(1500)]);
  const stamped = (isHit, byMs) =>
    fixes.map((fix, i) => (isHit(i) ? { ...fix, timeMs: fix.timeMs + byMs } : fix));
  const logs = {
    'one an hour ahead': stamped((i) => i === 700, 3_600_000),
    'the first an hour ahead': stamped((i) => i === 0, 3_600_000),
    'the last a day ahead': stamped((i) => i === 1500, 86_400_000),
    'five minutes an hour ahead': stamped((i) => i >= 700 && i < 1000, 3_600_000),
    'set back an hour': stamped((i) => i >= 700, -3_600_000),
    'set back 40 s': stamped((i) => i >= 700, -40_000),
    'set back 5 s': stamped((i) => i >= 700, -5_000),
    'rolled over': stamped((i) => i >= 700, -1024 * 7 * 86_400_000),
    'rolled over at first': stamped((i) => i < 700, -1024 * 7 * 86_400_000),
    'three in 1970': stamped((i) => i >= 700 && i < 703, -fixes[700].timeMs),
    'the first three in 1970': stamped((i) => i < 3, -fixes[0].timeMs),
    late: [...fixes.slice(0, 300), ...fixes.slice(360, 900), ...fixes.slice(300, 360), ...fixes.slice(900)],
    repeated: [...fixes.slice(0, 900), ...fixes.slice(300, 360), ...fixes.slice(880)],
    reversed: fixes.toReversed(),
  };
  const { lines } = replay(
    '--json',
    ...Object.entries(logs).map(([name, log]) => file(`${name}.csv`, csvOf(log))),
  );
  assert.deepEqual(
    lines.map(({ distanceM, totalS, movingS, startedAt }) => [
      Math.round(distanceM),
      totalS,
      movingS,
      startedAt,
    ]),
    Object.keys(logs).map(() => [9000, 1500, 1500, '2026-06-13T08:00:00.000Z']),
  );
});

test('replay takes the climb from a pressure column, and refuses one in pascals', () => {
  const { fixes, gainM } = phoneRide({
    seconds: 1800,
    land: LANDS.uneven,
    heightNoiseM: 4,
    air: () => 0,
    verticalAccuracyM: 6,
  });
  const columns = [...HEADER, 'verticalAccuracyM', 'pressureHPa'];
  const table = (factor) =>
    [
      columns,
      ...fixes.map((fix) => columns.map((name) => fix[name] * (name === 'pressureHPa' ? factor : 1))),
    ].join('\n');
  const { lines } = replay('--json', file('hpa.csv', table(1)), file('pa.csv', table(100)));
  assertNear(lines[0].elevGainM, gainM, 4);
  assert.match(lines[1].message, /must be in hectopascals/);
});
