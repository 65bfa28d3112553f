import type { TripColumn } from '../../track/track.ts';
import type { FilePoints } from '../file-points.ts';
import type { Definition } from './definition.ts';
import type { MessageReader } from './fit-stream.ts';
import { ALTITUDE, EPOCH_MS, SEMICIRCLES_PER_DEGREE } from './profile.ts';

const FIELD = { lat: 0, lon: 1, distance: 5 };
/** The enhanced fields come last, and so win. */
const VALUES: readonly (readonly [field: number, column: TripColumn, scale: number, offset?: number])[] = [
  [2, 'elevM', ALTITUDE.scale, ALTITUDE.offsetM],
  [78, 'elevM', ALTITUDE.scale, ALTITUDE.offsetM],
  [6, 'speedMps', 1000],
  [73, 'speedMps', 1000],
  [3, 'heartRateBpm', 1],
  [4, 'cadenceRpm', 1],
  [7, 'powerW', 1],
];

/** Reads records of one layout straight into the columns. */
export function recordReader(definition: Definition, points: FilePoints): MessageReader {
  const [latOf, lonOf, distanceOf] = [FIELD.lat, FIELD.lon, FIELD.distance].map((field) =>
    definition.readerOf(field),
  );
  const values = VALUES.flatMap(([field, column, scale, offset = 0]) => {
    const read = definition.readerOf(field);
    return read ? [{ read, column, scale, offset }] : [];
  });
  return (view, at, timestamp) => {
    const lat = latOf ? latOf(view, at) / SEMICIRCLES_PER_DEGREE : NaN;
    const isPlaced = points.add(lat, lonOf ? lonOf(view, at) / SEMICIRCLES_PER_DEGREE : NaN);
    if (!isPlaced && lat === lat) return;
    const target = isPlaced ? points : points.addLoose(distanceOf ? distanceOf(view, at) / 100 : NaN);
    target.setIfPlausible('timeMs', EPOCH_MS + timestamp * 1000);
    for (let i = 0; i < values.length; i++) {
      const { read, column, scale, offset } = values[i];
      target.setIfPlausible(column, read(view, at) / scale - offset);
    }
  };
}
