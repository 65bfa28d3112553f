import { readFileSync } from 'node:fs';
import { bytesSource } from '../../src/formats/packing/bytes.ts';
import { readRouteFile } from '../../src/formats/read.ts';
import { offsetByM } from '../../src/geo/distance.ts';
import { findPauses } from '../../src/pauses/find-pauses.ts';
import { joinTracks } from '../../src/track/edit.ts';
import { pointAt } from '../../src/track/track.ts';
import { corpusFiles } from './corpus.ts';
import { seededRandom } from './random.ts';
import { BERLIN, RIDE_START_MS } from './rides.ts';
import { trackOf } from './tracks.ts';
import { nodeZlib } from '../../src/node/zlib.ts';

export const pointsOf = (track) => Array.from({ length: track.length }, (_, i) => pointAt(track, i));

export function rideOf(points) {
  const track = trackOf([points]);
  return { track, pauses: findPauses(track) };
}

/** Every real file whose name matches, as `{ file, ride }`. */
export async function realRides(pattern = /^ride-/) {
  const chosen = corpusFiles().filter(({ file, outcome }) => outcome === 'route' && pattern.test(file));
  return Promise.all(
    chosen.map(async ({ file, path }) => {
      const { track } = await readRouteFile(bytesSource(readFileSync(path)), { zlib: nodeZlib });
      return { file, ride: { track, pauses: findPauses(track) } };
    }),
  );
}

/**
 * One point a second through `corners`, each `[east, north]` in metres. `jitterM` moves each point by up to that much
 * either way. A point's `riddenM` is the true distance so far.
 */
export function pointsThrough(
  corners,
  { speedMps = 6, jitterM = 0, seed = 1, origin = BERLIN, startMs = RIDE_START_MS, elevAt = null } = {},
) {
  const random = seededRandom(seed);
  const jitter = () => jitterM * (2 * random() - 1);
  const points = [];
  let cornerM = 0;
  for (let i = 1; i < corners.length; i++) {
    const [[x0, y0], [x1, y1]] = [corners[i - 1], corners[i]];
    const lengthM = Math.hypot(x1 - x0, y1 - y0);
    for (let riddenM; (riddenM = points.length * speedMps) <= cornerM + lengthM;) {
      const share = (riddenM - cornerM) / lengthM;
      points.push({
        ...offsetByM(origin, x0 + (x1 - x0) * share + jitter(), y0 + (y1 - y0) * share + jitter()),
        timeMs: startMs + points.length * 1000,
        elevM: elevAt?.(riddenM),
        riddenM,
      });
    }
    cornerM += lengthM;
  }
  return points;
}

/** Corners from text such as '0,0 100,0'. */
export const corners = (text) => text.split(' ').map((corner) => corner.split(',').map(Number));

const repeat = (times, phases) => Array.from({ length: times }, () => phases).flat();

/** Phases of `{ kmh, seconds, grade }`. */
export const JOURNEYS = {
  motorway: [
    { kmh: 30, seconds: 60 },
    { kmh: 115, seconds: 1200 },
    { kmh: 30, seconds: 90 },
  ],
  countryRoad: repeat(4, [
    { kmh: 80, seconds: 150, grade: 0.02 },
    { kmh: 70, seconds: 120, grade: -0.03 },
    { kmh: 40, seconds: 60 },
  ]),
  town: repeat(9, [
    { kmh: 52, seconds: 70 },
    { kmh: 25, seconds: 20 },
    { kmh: 0, seconds: 40 },
  ]),
  train: repeat(3, [
    { kmh: 140, seconds: 300 },
    { kmh: 0, seconds: 120 },
  ]),
};

/** The track, continued from its last point through `phases`, with a vehicle's acceleration and gentle bends. */
export function continued(track, phases, { elevation = true, everyS = 1 } = {}) {
  let { lat, lon, timeMs, elevM } = pointAt(track, track.length - 1);
  let speedMps = 0;
  let second = 0;
  const points = [];
  for (const { kmh, seconds, grade = 0 } of phases) {
    for (let i = 0; i < seconds; i++) {
      speedMps += Math.max(-2, Math.min(1.5, kmh / 3.6 - speedMps));
      const heading = 1 + 0.6 * Math.sin(++second / 70);
      ({ lat, lon } = offsetByM({ lat, lon }, speedMps * Math.sin(heading), speedMps * Math.cos(heading)));
      timeMs += 1000;
      elevM = (elevM ?? 100) + speedMps * grade;
      if (second % everyS === 0) points.push({ lat, lon, timeMs, elevM: elevation ? elevM : null });
    }
  }
  return { ...joinTracks([track, trackOf([points])]), segmentStarts: track.segmentStarts };
}

/** `metres` of streets at `kmh`, with a turn or a red light every few hundred metres. */
export function townStreets(metres, kmh, random) {
  const phases = [];
  for (let leftM = metres; leftM > 0;) {
    const blockM = Math.min(leftM, 200 + 500 * random());
    phases.push({ kmh, seconds: Math.ceil((3.6 * blockM) / kmh) });
    leftM -= blockM;
    if (leftM > 0)
      phases.push(random() < 0.5 ? { kmh: 15, seconds: 6 } : { kmh: 0, seconds: 10 + 50 * random() });
  }
  return phases;
}

/** The track with every point moved by up to `metres` either way. */
export function jittered(track, metres, random) {
  const shift = () => metres * (2 * random() - 1);
  const points = pointsOf(track).map((point) => ({ ...point, ...offsetByM(point, shift(), shift()) }));
  return { ...trackOf([points]), segmentStarts: track.segmentStarts };
}
