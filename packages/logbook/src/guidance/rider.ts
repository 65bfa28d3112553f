import { latestHeadingDeg } from '@bike/core/track/heading';
import type { Rider } from '@bike/routing/under-way';
import type { LiveRide } from '../recording/live-ride.ts';

/** Where the rider is, and which way they face. */
export function riderOf(live: LiveRide | null): Rider | null {
  return live?.lastFix ? { ...live.lastFix, headingDeg: latestHeadingDeg(live.track) } : null;
}
