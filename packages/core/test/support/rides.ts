import { offsetByM } from '../../src/geo/distance.ts';
import { TrackBuilder } from '../../src/track/builder.ts';
import { seededRandom } from './random.ts';

export const BERLIN = { lat: 52.52, lon: 13.405 };
export const RIDE_START_MS = Date.UTC(2026, 5, 13, 8);

/**
 * A winding, rolling ride at one point a second. Each of `stops`, `{ atPoint, seconds }`, ends a segment with a pause.
 * `times`, `elevation` and `sensors` choose the columns.
 */
export function generateRide({
  points = 600,
  seed = 1,
  start = BERLIN,
  startMs = RIDE_START_MS,
  speedMps = 6.5,
  stops = [],
  times = true,
  elevation = true,
  sensors = false,
} = {}) {
  const random = seededRandom(seed);
  const builder = new TrackBuilder(points);
  const pauses = [];
  const stopSeconds = new Map(stops.map((stop) => [stop.atPoint, stop.seconds]));
  const phase = random() * 100;
  let heading = random() * 2 * Math.PI;
  let position = start;
  let timeMs = startMs;
  for (let i = 0; i < points; i++) {
    const elevM = 120 + 45 * Math.sin(i / 310 + phase) + 12 * Math.sin(i / 83 + 2 * phase);
    const speed = speedMps * (1 - 0.2 * Math.cos(i / 83 + 2 * phase) + 0.06 * (random() - 0.5));
    if (i > 0) {
      heading +=
        (2 * Math.PI) / points + 0.03 * Math.sin(i / 37 + phase) + (random() < 0.01 ? 2 * random() - 1 : 0);
      const seconds = stopSeconds.get(i);
      if (seconds) {
        pauses.push({ ...position, startMs: timeMs, endMs: timeMs + seconds * 1000, kind: 'auto' });
        builder.startSegment();
      }
      position = offsetByM(position, speed * Math.sin(heading), speed * Math.cos(heading));
      timeMs += (seconds ?? 1) * 1000;
    }
    builder.addPosition(position.lat, position.lon);
    if (times) builder.set('timeMs', timeMs);
    if (elevation) builder.set('elevM', elevM);
    if (sensors) {
      builder.set('heartRateBpm', Math.round(140 + 18 * Math.cos(i / 83 + 2 * phase)));
      builder.set('cadenceRpm', Math.round(82 + 8 * random()));
      builder.set('powerW', Math.round(190 + 70 * Math.cos(i / 83 + 2 * phase) + 20 * random()));
    }
  }
  return { track: builder.build(), pauses: times ? pauses : [] };
}
