import { distanceBetweenM } from '@bike/core/geo/distance';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { mapOptionalColumns } from '@bike/core/track/track';

export const HOME = { lat: 52.5, lon: 13.35 };
export const WORK = { lat: 52.52, lon: 13.41 };

/** A straight ride with a point every 5 s, `day` days after the usual start of test rides. */
export function rideBetween(
  from,
  to,
  { day = 0, speedMps = 6, startMs = RIDE_START_MS + day * DAY_MS } = {},
) {
  const steps = Math.ceil(distanceBetweenM(from, to) / speedMps / 5);
  const column = (first, last) =>
    Float64Array.from({ length: steps + 1 }, (_, i) => first + ((last - first) * i) / steps);
  const track = {
    ...mapOptionalColumns(() => null),
    ...{
      length: steps + 1,
      segmentStarts: [0],
      lat: column(from.lat, to.lat),
      lon: column(from.lon, to.lon),
    },
    timeMs: column(startMs, startMs + steps * 5000),
  };
  return { track, pauses: [] };
}

export async function nameHomeAndWork({ commutes, outbox }) {
  await commutes.name({ ...HOME, name: 'Home', rideName: 'Back home', tag: 'Commute' });
  await commutes.name({ ...WORK, name: 'Work', rideName: 'To work', tag: 'Commute' });
  await outbox.idle();
}
