import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import FitParser from 'fit-file-parser';
import { computeFigures } from '../../src/figures/figures.ts';
import { writeRouteFile } from '../../src/formats/write.ts';
import { pointAt } from '../../src/track/track.ts';
import { assertNear } from '../support/near.ts';
import { needs } from '../support/requires.ts';
import { generateRide } from '../support/rides.ts';
import { readContent } from '../support/route-files.ts';

const ride = generateRide({ points: 3000, sensors: true, stops: [{ atPoint: 1000, seconds: 90 }] });
const { track } = ride;
const laps = [
  [0, 1500],
  [1500, 2999],
].map(([from, to]) => ({ startMs: track.timeMs[from], endMs: track.timeMs[to] }));
const waypointAt = (index, name, kind) => ({
  lat: track.lat[index],
  lon: track.lon[index],
  name,
  kind,
  note: null,
  elevM: null,
});
const waypoints = [waypointAt(2000, 'Café <&> 峠'.repeat(9), 'Food'), waypointAt(500, 'Turn', 'Sharp Left')];
const written = (format, more) =>
  Buffer.concat([...writeRouteFile(format, { name: 'Tour', ...ride, laps, waypoints, ...more })]);
/** Another program's reading, which also checks both checksums. */
const decoded = async (bytes) => (await new FitParser({ force: false }).parseAsync(bytes)).messages;

test('a FIT activity holds the points, sensors, segments, laps and totals', async () => {
  const bytes = written('fit');
  const file = await readContent(bytes);
  assert.deepEqual([file.origin, file.sport, file.damage, file.laps], ['track', 'cycling', null, laps]);
  for (const name of ['segmentStarts', 'timeMs', 'heartRateBpm', 'cadenceRpm', 'powerW'])
    assert.deepEqual(file.track[name], track[name]);
  assertNear(pointAt(file.track, 77).lat, track.lat[77], 1e-7);
  assertNear(pointAt(file.track, 77).elevM, track.elevM[77], 0.11);
  const { session, lap, record, activity } = await decoded(bytes);
  const { distanceM, movingS, totalS } = computeFigures(ride);
  assert.deepEqual([record.length, lap.length, activity.length], [3000, 2, 1]);
  assert.deepEqual(
    [session[0].sport, session[0].total_timer_time, session[0].total_elapsed_time],
    ['cycling', movingS, totalS],
  );
  assertNear(session[0].total_distance, distanceM, 0.01);
  assertNear(lap[0].total_distance + lap[1].total_distance, distanceM, 0.02);
});

test('a FIT course has its points in the order of the way, in types that old devices draw, and an id of its own', async () => {
  const bytes = written('fit', { isRoute: true });
  const file = await readContent(bytes);
  assert.deepEqual([file.origin, file.name, file.track.length], ['course', 'Tour', 3000]);
  assert.deepEqual(
    file.waypoints.map(({ kind }) => kind),
    ['Left', 'Food'],
  );
  assert.ok(waypoints[0].name.startsWith(file.waypoints[1].name));
  const { course_point: points, record, file_id: ids } = await decoded(bytes);
  assert.deepEqual(
    points.map(({ distance }) => distance),
    [record[500].distance, record[2000].distance],
  );
  const other = await decoded(written('fit', { isRoute: true, name: 'Another' }));
  assert.notEqual(other.file_id[0].serial_number, ids[0].serial_number);
});

test('sport and indoor survive FIT and GPX, a workout gets no places, and waypoints survive GPX and KML', async () => {
  for (const format of ['fit', 'gpx']) {
    assert.equal((await readContent(written(format, { sport: 'running' }))).sport, 'running');
    assert.equal((await readContent(written(format, { isIndoor: true }))).isIndoor, true);
  }
  await assert.rejects(readContent(written('fit', { isIndoor: true, hasPlaces: false })), {
    holdsWorkout: true,
  });
  const names = async (format) => (await readContent(written(format))).waypoints.map(({ name }) => name);
  for (const format of ['gpx', 'kml'])
    assert.deepEqual(
      await names(format),
      waypoints.map(({ name }) => name),
    );
});

test('gpsbabel reads every point of our FIT files', { skip: needs('gpsbabel', '-V') }, (t) => {
  const dir = mkdtempSync(join(tmpdir(), 'bike-fit-'));
  t.after(() => rmSync(dir, { recursive: true }));
  for (const isRoute of [false, true]) {
    writeFileSync(join(dir, 'ride.fit'), written('fit', { isRoute, waypoints: [] }));
    const gpx = execFileSync(
      'gpsbabel',
      ['-t', '-i', 'garmin_fit', '-f', join(dir, 'ride.fit'), '-o', 'gpx', '-F', '-'],
      { maxBuffer: 1e8 },
    );
    assert.equal(String(gpx).match(/<trkpt /g).length, 3000);
  }
});
