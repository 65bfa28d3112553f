import { offsetByM } from '../../src/geo/distance.ts';
import { TrackBuilder } from '../../src/track/builder.ts';
import { ROADS } from './phone-rides.ts';
import { seededRandom } from './random.ts';
import { BERLIN, RIDE_START_MS } from './rides.ts';

/**
 * A ride to and fro on one road, at a steady speed. `legs` are the distances along the road at which it starts, turns
 * and ends. `asideM` moves it north of the road, `stop` is a standstill, and `gap` is ridden with the recorder paused.
 */
export function hillRide({
  legs = [0, 4000],
  road = ROADS.country,
  land = () => 40,
  start = BERLIN,
  startMs = RIDE_START_MS,
  speedMps = 5,
  everyS = 1,
  seed = 1,
  jitterM = 0,
  heightNoiseM = 0,
  asideM = () => 0,
  stop = null,
  gap = null,
} = {}) {
  const places = [start];
  for (let m = 0; m < Math.max(...legs); m++)
    places.push(offsetByM(places[m], Math.sin(road(m + 0.5)), Math.cos(road(m + 0.5))));
  const random = seededRandom(seed);
  const wanderer = () => {
    let value = 0;
    return () => (value = 0.967 * value + 0.88 * (random() - 0.5));
  };
  const [east, north, up] = [wanderer(), wanderer(), wanderer()];
  const builder = new TrackBuilder(1024);
  const pauses = [];
  let [timeMs, lastMs, isBroken] = [startMs, startMs, false];
  for (let leg = 1; leg < legs.length; leg++) {
    const stepM = Math.sign(legs[leg] - legs[leg - 1]) * speedMps * everyS;
    for (let m = legs[leg - 1]; (legs[leg] - m) / stepM > 0; m += stepM, timeMs += everyS * 1000) {
      if (gap && m > gap.fromM && m < gap.toM) {
        isBroken = true;
        continue;
      }
      const position = offsetByM(places[Math.round(m)], jitterM * east(), jitterM * north() + asideM(m));
      if (isBroken) {
        pauses.push({ ...position, startMs: lastMs, endMs: timeMs, kind: 'manual' });
        builder.startSegment();
        isBroken = false;
      }
      builder.addPosition(position.lat, position.lon);
      builder.set('timeMs', (lastMs = timeMs));
      builder.set('elevM', land(m) + heightNoiseM * up());
      if (m !== stop?.atM) continue;
      pauses.push({ ...position, startMs: timeMs, endMs: (timeMs += stop.seconds * 1000), kind: 'auto' });
    }
  }
  return { track: builder.build(), pauses };
}
