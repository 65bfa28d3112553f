import { decodeDigestSteps } from '@bike/core/digest/codec';
import type { Digest } from '@bike/core/digest/digest';
import { profileSteps } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import { routeLineSteps } from '@bike/core/digest/route-line';
import type { RouteLine } from '@bike/core/digest/route-line';
import { finishPaced } from '@bike/core/track/steps';
import { surveySteps } from '@bike/core/track/survey';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { digest } from '../derived/entries/digest.ts';
import { pacer } from '../pace.ts';
import { trips } from '../trips/schema.ts';
import { tripDigests } from './schema.ts';

const FINE_LINE_POINTS = 20_000;

export interface Digests {
  /** Reads a track only to renew a digest from older rules. */
  get(tripId: string): Promise<Digest>;
  /** The line in more detail, for a long trip seen close up. Reads the full track. */
  fineLine(tripId: string): Promise<RouteLine>;
  /** For a ride without distance: a profile whose distances are seconds of moving time. Reads the full track. */
  timeProfile(tripId: string): Promise<Profile>;
}

export function createDigests(context: Context): Digests {
  const { db, derived } = context;
  return {
    async get(tripId) {
      const row = await db.read
        .select({ data: tripDigests.data })
        .from(tripDigests)
        .innerJoin(trips, eq(trips.id, tripDigests.tripId))
        .where(and(eq(trips.id, tripId), derived.isCurrent(digest)))
        .get();
      const stored = row && (await finishPaced(decodeDigestSteps(row.data), pacer()));
      return stored ?? (await derived.renew(tripId, digest)).content;
    },
    async timeProfile(tripId) {
      const pace = pacer();
      const survey = await finishPaced(surveySteps(await context.trips.ride(tripId, pace)), pace);
      return finishPaced(profileSteps({ ...survey, distancesM: survey.movingS ?? survey.distancesM }), pace);
    },
    async fineLine(tripId) {
      const pace = pacer();
      const survey = await finishPaced(surveySteps(await context.trips.ride(tripId, pace)), pace);
      return finishPaced(routeLineSteps(survey, FINE_LINE_POINTS), pace);
    },
  };
}
