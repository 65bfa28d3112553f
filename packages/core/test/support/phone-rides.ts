import { offsetByM } from '../../src/geo/distance.ts';
import { seededRandom } from './random.ts';
import { BERLIN, RIDE_START_MS } from './rides.ts';

/** Each gives the heading at a distance. */
export const ROADS = {
  country: (m) => 1 + 0.5 * Math.sin(m / 400) + 0.3 * Math.sin(m / 130),
  /** A right angle of 6 m radius every 150 m. */
  town: (m) =>
    (Math.floor(m / 150) % 2 ? 1 - turned(m % 150, 3 * Math.PI) : turned(m % 150, 3 * Math.PI)) *
    (Math.PI / 2),
  /** Hairpins of 10 m radius with `straightM` between them. */
  switchbacks: (m, straightM = 80) => {
    const legM = straightM + 10 * Math.PI;
    const share = turned(m % legM, 10 * Math.PI);
    return Math.PI * (Math.floor(m / legM) % 2 ? 1 - share : share);
  },
};
const turned = (m, lengthM) => Math.min(m / lengthM, 1);

/** Each gives the height at a distance. */
export const LANDS = {
  flat: () => 40,
  rolling: (m) => 200 + 20 * Math.sin(m / 573),
  uneven: (m) => 200 + 30 * Math.sin(m / 1300) + 14 * Math.sin(m / 410 + 1),
  mountain: (m) => 1300 - 600 * Math.cos(m / 6875),
};

const pressureAt = (heightM) => 1013.25 * (1 - heightM / 44_330) ** (1 / 0.1903);

/**
 * A ride as a phone measures it, with the true distance and climb. `speedAt` takes the second. Errors of position and
 * height wander, with `memoryS`. `air` gives the barometer's error in metres at a second, or null while it is silent.
 */
export function phoneRide({
  seconds = 3600,
  seed = 1,
  speedAt = () => 6,
  road = ROADS.country,
  land = LANDS.flat,
  jitterM = 0,
  memoryS = 30,
  heightNoiseM = 0,
  verticalAccuracyM = null,
  reports = 'speed',
  air = null,
  isSilent = () => false,
}) {
  const random = seededRandom(seed);
  const gauss = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const wanderer = (overS) => {
    const kept = Math.exp(-1 / overS);
    let value = gauss();
    return () => (value = kept * value + Math.sqrt(1 - kept * kept) * gauss());
  };
  const [east, north, up] = [wanderer(memoryS), wanderer(memoryS), wanderer(60)];
  const weatherHPa = 20 * random() - 10;
  const driftHPa = random() < 0.5 ? 0.5 : -0.5;
  const fixes = [];
  let [position, distanceM, gainM] = [BERLIN, 0, 0];
  for (let s = 0; s <= seconds; s++) {
    const speedMps = speedAt(s);
    for (let part = 0; part < 4 && s > 0; part++) {
      const stepM = speedAt(s - 0.875 + part / 4) / 4;
      const heading = road(distanceM + stepM / 2);
      position = offsetByM(position, stepM * Math.sin(heading), stepM * Math.cos(heading));
      gainM += Math.max(land(distanceM + stepM) - land(distanceM), 0);
      distanceM += stepM;
    }
    const airErrorM = air?.(s) ?? null;
    const fix = {
      ...offsetByM(position, jitterM * east(), jitterM * north()),
      timeMs: RIDE_START_MS + s * 1000,
      elevM: land(distanceM) + heightNoiseM * up(),
      speedMps: { speed: Math.abs(speedMps + 0.15 * gauss()), nothing: null, zero: 0 }[reports],
      accuracyM: 6,
      verticalAccuracyM,
      pressureHPa:
        airErrorM === null
          ? null
          : pressureAt(land(distanceM) + airErrorM + 0.3 * gauss()) + weatherHPa + (driftHPa * s) / 3600,
    };
    if (!isSilent(s)) fixes.push(fix);
  }
  return { fixes, distanceM, gainM };
}
