import type { LatLon } from '@bike/core/geo/distance';
import { createDateFormat } from '@bike/core/units/date-format';
import type { PlaceNamer } from './ports.ts';

const MAX_PLACE_LENGTH = 60;

/** "Berlin, Germany". Null when no place is near, and when the gazetteer fails: a trip is saved regardless. */
export async function placeLabelAt(placeNamer: PlaceNamer, { lat, lon }: LatLon): Promise<string | null> {
  const place = await placeNamer.nearest(lat, lon).catch(() => null);
  return place && `${place.name}, ${place.country}`;
}

/** "Berlin, Germany, 6 Jan 2027", or the date alone. It always fits a trip's 80 characters. */
export function defaultTripName(
  placeLabel: string | null,
  startMs: number,
  timeZone: string,
  locale: string,
): string {
  const date = createDateFormat(locale).date(startMs, timeZone);
  if (placeLabel === null) return date;
  const isLong = placeLabel.length > MAX_PLACE_LENGTH;
  return `${isLong ? `${placeLabel.slice(0, MAX_PLACE_LENGTH - 5)}…` : placeLabel}, ${date}`;
}
