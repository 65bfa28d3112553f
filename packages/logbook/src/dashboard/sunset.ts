import type { LatLon } from '@bike/core/geo/distance';
import { getTimes } from 'suncalc';

/** That of the solar day around `nowMs`, so it is past in the evening. Null in a polar day or night. */
export function sunsetMs({ lat, lon }: LatLon, nowMs: number): number | null {
  return getTimes(new Date(nowMs), lat, lon).sunset?.getTime() ?? null;
}
