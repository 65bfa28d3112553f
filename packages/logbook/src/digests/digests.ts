import { decodeDigestSteps } from '@bike/core/digest/codec';
import type { Digest } from '@bike/core/digest/digest';
import { profileSteps } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import { routeLineSteps } from '@bike/core/digest/route-line';
import type { RouteLine } from '@bike/core/digest/route-line';
import type { Stretch } from '@bike/core/digest/stretch';
import { finishPaced } from '@bike/core/track/steps';
import { surveySteps } from '@bike/core/track/survey';
import type { Survey } from '@bike/core/track/survey';
import type { DistanceRange } from '@bike/core/track/track';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { digest } from '../derived/entries/digest.ts';
import { pacer } from '../pace.ts';
import { trips } from '../trips/schema.ts';
import { tripDigests } from './schema.ts';

const FINE_LINE_POINTS = 20_000;
const KEPT_MS = 30_000;

export interface Digests {
  /** Reads a track only to renew a digest from older rules. */
  get(tripId: string): Promise<Digest>;
  /** The line in more detail, for a long trip seen close up. Reads the full track. */
  fineLine(tripId: string): Promise<RouteLine>;
  /** Reads the full track, and keeps it for a while, since the rider goes on to move the ends. */
  stretch(tripId: string, range: DistanceRange): Promise<Stretch>;
  /** For a ride without distance: a profile whose distances are seconds of moving time. Reads the full track. */
  timeProfile(tripId: string): Promise<Profile>;
}

export function createDigests(context: Context): Digests {
  const { db, derived, clock } = context;
  let kept: {
    readonly tripId: string;
    readonly survey: Promise<Survey>;
    readonly cancel: () => void;
  } | null = null;

  async function readSurvey(tripId: string): Promise<Survey> {
    const pace = pacer();
    return finishPaced(surveySteps(await context.trips.ride(tripId, pace)), pace);
  }

  function keptSurvey(tripId: string): Promise<Survey> {
    kept?.cancel();
    const survey = kept?.tripId === tripId ? kept.survey : readSurvey(tripId);
    const forget = (): void => void (kept = null);
    survey.catch(forget);
    kept = { tripId, survey, cancel: clock.after(KEPT_MS, forget) };
    return survey;
  }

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
      const survey = await readSurvey(tripId);
      return finishPaced(
        profileSteps({ ...survey, distancesM: survey.movingS ?? survey.distancesM }),
        pacer(),
      );
    },
    fineLine: async (tripId) =>
      finishPaced(routeLineSteps(await readSurvey(tripId), FINE_LINE_POINTS), pacer()),
    async stretch(tripId, range) {
      const { stretchSteps } = await import('@bike/core/digest/stretch');
      return finishPaced(stretchSteps(await keptSurvey(tripId), range), pacer());
    },
  };
}
