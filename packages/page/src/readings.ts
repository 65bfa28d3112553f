import { withoutGaps } from '@bike/core/digest/profile';
import { haversineM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { extentOf } from '@bike/core/math/extent';
import { fractionalIndexOf, interpolate, positionAt } from '@bike/core/track/interpolation';
import type { PageRide } from '@bike/protocol/links';

const STEPS = 300;
/** A flat ride should look flat. */
const LEAST_SPAN = { elevM: 60, speedMps: 5 };

export type Series = keyof typeof LEAST_SPAN;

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

/** Each reading's height in a chart, from 0 to 1. Null where the rides lack the series. */
export function reliefOf(readings: readonly Reading[], series: Series): number[] | null {
  const values = Float64Array.from(readings, (reading) => reading[series] ?? NaN);
  const extent = extentOf(values);
  if (!extent) return null;
  const span = Math.max(extent.max - extent.min, LEAST_SPAN[series]);
  return Array.from(withoutGaps(values), (value) => (value - extent.min) / span);
}
