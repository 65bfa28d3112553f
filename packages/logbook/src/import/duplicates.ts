import { isRiddenIn, isSameLine } from '@bike/core/formats/same-ride';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { extentOf } from '@bike/core/math/extent';
import { DAY_MS } from '@bike/core/time/durations';
import { finishPaced } from '@bike/core/track/steps';
import type { Pace } from '@bike/core/pace';
import { distanceSteps } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import { and, between, eq, gte } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { isKept } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import type { Trip, TripDraft } from '../trips/trip.ts';

/** Bounds the search, so that it reads a short run of the index however many years there are. */
const LONGEST_TRIP_MS = 30 * DAY_MS;
const SAME_LENGTH = 0.002;
const SAME_START_M = 50;
const MOST_TRACKS_TO_READ = 5;

/**
 * The saved trip that a draft repeats: for a ride, one at the same places at the same times; for a route, any trip
 * along the very same line. Names play no part, and neither does Recently deleted.
 */
export async function findDuplicate(
  context: Pick<Context, 'db' | 'trips'>,
  { kind, ride: { track } }: Pick<TripDraft, 'kind' | 'ride'>,
  pace?: Pace,
): Promise<Trip | null> {
  const times = kind === 'route' ? null : extentOf(track.timeMs);
  const candidates = await (times
    ? ridesDuring(context, times.min, times.max)
    : tripsAsLong(context, track, pace));
  for (const trip of candidates.slice(0, MOST_TRACKS_TO_READ)) {
    const known = (await context.trips.ride(trip.id)).track;
    await pace?.();
    if (times ? isRiddenIn(track, known) : isSameLine(track, known)) return trip;
  }
  return null;
}

/** The closest in time come first. */
async function ridesDuring({ db }: Pick<Context, 'db'>, startMs: number, endMs: number): Promise<Trip[]> {
  const overlaps = and(
    between(trips.startedAtMs, startMs - LONGEST_TRIP_MS, endMs),
    gte(trips.endedAtMs, startMs),
  );
  const found = await db.read
    .select()
    .from(trips)
    .where(and(isKept, overlaps, eq(trips.kind, 'ride')));
  const apartMs = (trip: Trip): number =>
    Math.abs(trip.startedAtMs - startMs) + Math.abs(trip.endedAtMs - endMs);
  return found.sort((a, b) => apartMs(a) - apartMs(b));
}

/** Those that start at the same place, the closest in length first. */
async function tripsAsLong({ db }: Pick<Context, 'db'>, track: Track, pace?: Pace): Promise<Trip[]> {
  const distanceM = (await finishPaced(distanceSteps(track), pace))[track.length - 1];
  const isAsLong = between(trips.distanceM, distanceM * (1 - SAME_LENGTH), distanceM * (1 + SAME_LENGTH));
  const found = await db.read.select().from(trips).where(and(isKept, isAsLong));
  const start = positionOf(track, 0);
  return found
    .filter((trip) => distanceBetweenM(start, { lat: trip.startLat, lon: trip.startLon }) <= SAME_START_M)
    .sort((a, b) => Math.abs(a.distanceM - distanceM) - Math.abs(b.distanceM - distanceM));
}
