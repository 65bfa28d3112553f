import type { LatLon } from '@bike/core/geo/distance';
import { trafficZoneOf } from '@bike/routing/driving-side';
import lookUpTimeZone from '@photostructure/tz-lookup';

/** The time zone that tells the router the side of the road at a place. */
export const trafficZoneAt = (place: LatLon): string =>
  trafficZoneOf(lookUpTimeZone(place.lat, place.lon), place);
