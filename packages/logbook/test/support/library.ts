import { offsetByM } from '@bike/core/geo/distance';
import { seededRandom } from '@bike/core/testing/random';
import { BERLIN, generateRide } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { pickPoints } from '@bike/core/track/edit';
import { TEST_NOW_MS } from './clock.ts';

const YEAR_MS = 365.25 * DAY_MS;
const NAMES = [
  'Morning commute',
  'Müggelsee loop',
  'Café ride',
  'Evening spin',
  'Grunewald hills',
  'Along the Havel',
  'Sunday century',
];
const BIKES = ['Commuter', 'Gravel', 'Road'];
const ROUTES = 60;
/** Few points keep a large library quick to make. */
const SECONDS_BETWEEN_POINTS = 40;

function route(index) {
  const random = seededRandom(index + 1);
  const { track } = generateRide({
    seed: index + 1,
    points: Math.round(1500 + 200 * index * random()),
    speedMps: 5.5 + 2.5 * random(),
    start: index % 3 === 0 ? offsetByM(BERLIN, 9000 * (random() - 0.5), 9000 * (random() - 0.5)) : BERLIN,
    startMs: 0,
  });
  const every = Array.from(
    { length: Math.ceil(track.length / SECONDS_BETWEEN_POINTS) },
    (_, i) => i * SECONDS_BETWEEN_POINTS,
  );
  return pickPoints(track, every);
}

const routes = [];
function thinRide(index, startMs) {
  const track = (routes[index] ??= route(index));
  return { ...track, timeMs: track.timeMs.map((ms) => startMs + ms) };
}

/** Adds `count` rides round Berlin, some routes far more often than others, over the `years` up to `endMs`. */
export async function fillLibrary(
  logbook,
  count,
  { years = 10, endMs = TEST_NOW_MS, rideOf = thinRide } = {},
) {
  const random = seededRandom(7);
  for (let age = count - 1; age >= 0; age--) {
    const index = Math.floor(random() ** 2.5 * ROUTES);
    const day = Math.floor((endMs - (age * years * YEAR_MS) / count) / DAY_MS) - 1;
    const startMs = day * DAY_MS + Math.round((6 + 9 * random()) * 3_600_000);
    await logbook.trips.add({
      name: NAMES[index % NAMES.length],
      notes: age % 10 === 3 ? 'Headwind all the way home.' : '',
      bike: BIKES[index % BIKES.length],
      startPlace: 'Berlin, Germany',
      source: 'recorded',
      timeZone: 'Europe/Berlin',
      ride: { track: rideOf(index, startMs, (age * 0.618) % 1), pauses: [] },
    });
  }
}
