import { outlineClearOf } from '@bike/core/privacy/visible-part';
import { localDateOf } from '@bike/core/time/local-time';
import { mostSignificant, significanceSteps } from '@bike/core/track/simplify';
import { finishPaced } from '@bike/core/track/steps';
import { segmentsOf } from '@bike/core/track/track';
import type { PageRide } from '@bike/protocol/links';
import { pacer } from '../pace.ts';
import type { SharedRide, SharePreview } from '../sharing/shared-ride.ts';

/** Enough to follow a long day's ride, and few enough for a page of 150 KB. */
const RIDE_POINTS = 3500;

const rounded = (value: number | null | undefined, decimals: number): number | null =>
  value == null || Number.isNaN(value) ? null : Number(value.toFixed(decimals));

/** All that a page or a link holds of a ride, which is nothing but what its preview shows. */
export async function pageRideOf(
  ride: SharedRide,
  { areas, timeZone }: SharePreview,
  points = RIDE_POINTS,
): Promise<PageRide> {
  const { document, totals, profile, startedAtMs } = ride;
  const significanceM = await finishPaced(significanceSteps(document.track), pacer());
  const track = outlineClearOf(document.track, mostSignificant(significanceM, points), areas);
  const seriesOf = (series: Float64Array | null) =>
    series && Array.from(series, (value) => rounded(value, 1));
  return {
    name: document.name,
    date: startedAtMs === null ? null : localDateOf(startedAtMs, timeZone),
    sport: document.sport ?? 'cycling',
    isIndoor: document.isIndoor ?? false,
    totals: {
      distanceM: Math.round(totals.distanceM),
      movingS: Math.round(totals.movingS) || null,
      elevGainM: rounded(totals.elevGainM, 0),
    },
    lines: segmentsOf(track).map(({ start, end }) =>
      Array.from(track.lat.subarray(start, end), (lat, i) => [
        Number(lat.toFixed(6)),
        Number(track.lon[start + i].toFixed(6)),
        rounded(track.elevM?.[start + i], 1),
        rounded(track.timeMs?.[start + i], 0),
      ]),
    ),
    profile: { elevM: seriesOf(profile.elevM), speedMps: seriesOf(profile.speedMps) },
  };
}
