import { distanceBetweenM } from '@bike/core/geo/distance';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { Network } from '@bike/routing/network';
import { planLegs } from '@bike/routing/plan';
import { routeOf } from '@bike/routing/route';
import { mapSourceOf } from '@bike/routing/testing/maps';

/** A fix each second along the streets of a real extract, through `stops`. `speedAt` takes the second. */
export async function pointsAlongStreets(area, stops, { startMs = RIDE_START_MS, speedAt = () => 6 } = {}) {
  const source = mapSourceOf(area);
  const options = { profile: 'quiet', timeZone: 'Europe/Berlin' };
  const { track } = await routeOf(await planLegs(new Network(source), stops, options), source, options);
  const points = [];
  let aheadM = 0;
  for (let i = 1; i < track.length; i++) {
    const [from, to] = [i - 1, i].map((at) => ({ lat: track.lat[at], lon: track.lon[at] }));
    const lengthM = distanceBetweenM(from, to);
    while (aheadM < lengthM) {
      const between = (key) => from[key] + ((to[key] - from[key]) * aheadM) / lengthM;
      const speedMps = speedAt(points.length);
      const timeMs = startMs + 1000 * points.length;
      points.push({ lat: between('lat'), lon: between('lon'), timeMs, speedMps, accuracyM: 5 });
      aheadM += speedMps;
    }
    aheadM -= lengthM;
  }
  return points;
}
