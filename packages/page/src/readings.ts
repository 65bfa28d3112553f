import { haversineM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { fractionalIndexOf, interpolate, positionAt } from '@bike/core/track/interpolation';
import type { PageRide } from '@bike/protocol/links';

const STEPS = 300;

export interface Reading extends LatLon {
  readonly distanceM: number;
  readonly elevM: number | null;
  readonly speedMps: number | null;
}

/** Gives the place at a share of the way. The gaps between lines take none of it. */
function placesOf({ lines }: PageRide): (share: number) => LatLon {
  const points = lines.flat();
  const positions = {
    length: points.length,
    lat: Float64Array.from(points, ([lat]) => lat),
    lon: Float64Array.from(points, ([, lon]) => lon),
  };
  let totalM = 0;
  const distancesM = lines.flatMap((line) =>
    line.map(([lat, lon], i) => (totalM += i && haversineM(line[i - 1][0], line[i - 1][1], lat, lon))),
  );
  return (share) => positionAt(positions, fractionalIndexOf(distancesM, share * totalM));
}

function valueAt(series: readonly (number | null)[] | null, share: number): number | null {
  const known = series?.map((value) => value ?? NaN);
  const value = known ? interpolate(known, share * (known.length - 1)) : NaN;
  return Number.isNaN(value) ? null : value;
}

/** What the scrubber shows at each of its steps, evenly spread over the rides one after the other. */
export function readingsOf(rides: readonly PageRide[]): Reading[] {
  let totalM = 0;
  const boundsM = [0, ...rides.map(({ totals }) => (totalM += totals.distanceM))];
  const places = rides.map(placesOf);
  return Array.from({ length: STEPS + 1 }, (_, step) => {
    const distanceM = (totalM * step) / STEPS;
    const at = fractionalIndexOf(boundsM, distanceM);
    const index = Math.min(Math.floor(at), rides.length - 1);
    const { elevM, speedMps } = rides[index].profile;
    const share = at - index;
    return {
      ...places[index](share),
      distanceM,
      elevM: valueAt(elevM, share),
      speedMps: valueAt(speedMps, share),
    };
  });
}
