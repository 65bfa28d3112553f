import { finishPaced } from '@bike/core/track/steps';
import { distanceSteps } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import { cuesOfCourse, withCourseCues } from '@bike/routing/cues/course-points';
import { matchLine } from '@bike/routing/match';
import type { Matched } from '@bike/routing/match';
import { Network } from '@bike/routing/network';
import type { Context } from '../context.ts';
import type { Maps } from '../maps/maps.ts';
import { tileReader } from '../maps/tile-reader.ts';
import { pacer } from '../pace.ts';
import { storedGuide, storeGuide } from './stored-guide.ts';
import { trafficZoneAt } from './traffic-zone.ts';

export interface Guide extends Matched {
  /** False where some of the map could not be had. */
  readonly isWhole: boolean;
}

export async function guideOf(
  { db, trips }: Context,
  maps: Maps,
  tripId: string,
  mayFetch: boolean,
): Promise<Guide> {
  const stored = await storedGuide(db.read, tripId);
  if (stored) return { ...stored, isWhole: true };
  const pace = pacer();
  const { ride, waypoints } = await trips.whole(tripId, pace);
  const timeZone = trafficZoneAt(positionOf(ride.track, 0));
  const line = { track: ride.track, distancesM: await finishPaced(distanceSteps(ride.track), pace) };
  const network = new Network({ tile: tileReader(maps, () => ({ map: mayFetch, terrain: false })).map });
  const { cues, sections, isWhole } = await matchLine(network, line, { timeZone, pace });
  const guide = { sections, cues: withCourseCues(cues, await cuesOfCourse(waypoints, line, pace)) };
  // Keeping it only saves time, so a full disk or a trip that was erased meanwhile is no failure.
  if (isWhole) await db.write((tx) => storeGuide(tx, tripId, guide)).catch(() => undefined);
  return { ...guide, isWhole };
}
