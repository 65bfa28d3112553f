import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { generateRide } from '@bike/core/testing/rides';
import { skipUnless } from '@bike/core/testing/requires';
import { deviceFit, garminTcx, readContent, stravaGpx } from '@bike/core/testing/route-files';

const dir = mkdtempSync(join(tmpdir(), 'bike-cli-'));
after(() => rmSync(dir, { recursive: true }));

const MAIN = join(import.meta.dirname, '../src/main.ts');
const cli = (...args) =>
  spawnSync(process.execPath, [MAIN, ...args], {
    cwd: dir,
    encoding: 'utf8',
  });
const { track } = generateRide({ stops: [{ atPoint: 300, seconds: 60 }] });
const FILES = {
  'ride.gpx': stravaGpx(track),
  'misnamed.kml': gzipSync(deviceFit(track)),
  'short.tcx': garminTcx(generateRide({ points: 3 }).track),
  'empty.gpx': '<gpx/>',
  'cut.gpx': '<gpx><trk>',
  'large.gpx': Buffer.alloc(21 * 2 ** 20),
};
for (const [name, content] of Object.entries(FILES)) writeFileSync(join(dir, name), content);

test('inspect prints a line for each file, and goes on after a failure', () => {
  const { status, stdout } = cli('inspect', '--json', ...Object.keys(FILES), 'missing.gpx');
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.equal(status, 1);
  assert.deepEqual(
    lines.map((line) => line.error ?? line.format),
    ['gpx', 'fit', 'tcx', 'no-route', 'invalid', 'too-large', 'invalid'],
  );
  assert.partialDeepStrictEqual(lines[0], {
    file: 'ride.gpx',
    name: 'Morning Ride',
    points: 600,
    segments: 2,
    pauses: 1,
    totalS: 658,
    movingS: 598,
  });
  assert.equal(lines[1].name, 'Berlin, Germany, 13 Jun 2026');
  assert.ok(lines[2].distanceM > 0 && lines[2].distanceM < 50);
});

test("inspect's table names the sport, and tells a route and an indoor ride", () => {
  const typed = (type) =>
    stravaGpx(track)
      .replace(/<type>.*?<\/type>/, '')
      .replace('<trkseg>', `<type>${type}</type><trkseg>`);
  const files = {
    'run.gpx': typed('running'),
    'zwift.gpx': typed('VirtualRide'),
    'plan.gpx': '<gpx><rte><rtept lat="52" lon="13"/><rtept lat="52.1" lon="13"/></rte></gpx>',
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(dir, name), content);
  const rows = cli('inspect', 'ride.gpx', ...Object.keys(files))
    .stdout.trimEnd()
    .split('\n');
  assert.deepEqual(
    rows.map((row) => row.split('  ').at(-1)),
    ['Type', 'cycling', 'running', 'cycling, indoor', 'cycling, route'],
  );
});

test('convert writes the format that the extension names', async () => {
  for (const [name, format] of [
    ['out.GPX', 'gpx'],
    ['out.kml.gz', 'kml'],
    ['out.kmz', 'kmz'],
  ]) {
    assert.equal(cli('convert', 'misnamed.kml', name).status, 0);
    const file = await readContent(readFileSync(join(dir, name)));
    assert.deepEqual([file.format, file.track.length, file.track.segmentStarts], [format, 600, [0, 300]]);
  }
});

test('a file that cannot be read or written is explained in plain words', () => {
  mkdirSync(join(dir, 'folder.gpx'));
  for (const command of ['inspect', 'replay']) {
    assert.equal(
      cli(command, 'missing.gpx', 'folder.gpx').stderr,
      'missing.gpx: The file cannot be read: there is no such file or folder.\n' +
        'folder.gpx: The file cannot be read: it is a folder.\n',
    );
  }
  assert.equal(
    cli('convert', 'ride.gpx', 'folder.gpx').stderr,
    'error: folder.gpx: The file cannot be written: it is a folder.\n',
  );
  assert.deepEqual(
    readdirSync(dir).filter((name) => name.endsWith('.part')),
    [],
  );
});

test('convert writes nothing for an unknown extension or a bad file', () => {
  for (const [input, output, message] of [
    ['ride.gpx', 'no.csv', /must end in \.gpx/],
    ['cut.gpx', 'no.kml', /cut\.gpx: The file is cut off/],
  ]) {
    const { status, stderr } = cli('convert', input, output);
    assert.match(stderr, message);
    assert.deepEqual([status, existsSync(join(dir, output))], [1, false]);
  }
});

test(
  'convert leaves the file that is there when the new one does not fit',
  { skip: skipUnless(spawnSync('prlimit', ['--version']).status === 0, 'prlimit') },
  () => {
    const original = stravaGpx(generateRide({ points: 600 }).track);
    writeFileSync(join(dir, 'only.gpx'), original);
    const command = ['--fsize=1000', process.execPath, MAIN, 'convert', 'only.gpx', 'only.gpx'];
    const { status, stderr } = spawnSync('prlimit', command, { cwd: dir, encoding: 'utf8' });
    assert.equal(status, 1);
    assert.match(stderr, /only\.gpx: The file cannot be written/);
    assert.equal(readFileSync(join(dir, 'only.gpx'), 'utf8'), original);
    assert.deepEqual(
      readdirSync(dir).filter((name) => name.startsWith('only')),
      ['only.gpx'],
    );
  },
);

test('convert writes a ride as an activity and keeps a course a course, and inspect tells them apart', () => {
  writeFileSync(join(dir, 'course.fit'), deviceFit(track, { fileType: 6 }));
  writeFileSync(join(dir, 'run.gpx'), stravaGpx(track, { sport: 'running' }));
  for (const [input, output, expected] of [
    ['run.gpx', 'run.fit', { format: 'fit', sport: 'running', isRoute: false, indoor: false, trips: 1 }],
    ['course.fit', 'course.gpx', { isRoute: true, waypoints: 0 }],
    ['course.gpx', 'again.fit', { format: 'fit', isRoute: true }],
  ]) {
    assert.equal(cli('convert', input, output).status, 0);
    assert.partialDeepStrictEqual(JSON.parse(cli('inspect', '--json', output).stdout), {
      points: 600,
      ...expected,
    });
  }
});

test('a file that is cut off names --rescue, which converts what is there and says so', () => {
  writeFileSync(join(dir, 'dead.gpx'), FILES['ride.gpx'].slice(0, -500));
  assert.match(cli('inspect', 'dead.gpx').stderr, /cut off.*--rescue/);
  const { status, stderr } = cli('convert', '--rescue', 'dead.gpx', 'rescued.gpx');
  assert.deepEqual([status, /cut off/.test(stderr)], [0, true]);
  assert.ok(JSON.parse(cli('inspect', '--json', 'rescued.gpx').stdout).points > 590);
});

test('the command speaks the language of its environment', () => {
  const env = { ...process.env, LC_ALL: 'de_DE.UTF-8' };
  const { stdout } = spawnSync(process.execPath, [MAIN, 'inspect', '--help'], { env, encoding: 'utf8' });
  assert.match(stdout, /eine JSON-Zeile je Datei/);
});
