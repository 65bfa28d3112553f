import { isRiddenIn, isSameLine } from '@bike/core/formats/same-ride';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { extentOf } from '@bike/core/math/extent';
import type { Pace } from '@bike/core/pace';
import { DAY_MS } from '@bike/core/time/durations';
import { sliceTrack } from '@bike/core/track/edit';
import { finishPaced } from '@bike/core/track/steps';
import { distanceSteps } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import { and, between, eq, gte } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { whyUncounted } from '../overview/counting.ts';
import { pacer } from '../pace.ts';
import { isKept } from '../trips/conditions.ts';
import { identityOf, newIdentity, overlap, without } from '../trips/identity.ts';
import type { RideIdentity, Stretch } from '../trips/identity.ts';
import { trips } from '../trips/schema.ts';
import type { Trip, TripDraft } from '../trips/trip.ts';

/** Bounds the search, so that it reads a short run of the index however many years there are. */
const LONGEST_TRIP_MS = 30 * DAY_MS;
const SAME_LENGTH = 0.002;
const SAME_START_M = 50;
const MOST_TRACKS_TO_READ = 20;
/** One device may start just before another stops. At a standstill that repeats no riding. */
const HANDOVER = { mostMs: 30_000, mostM: 5 };
/** Two devices on one bike start and stop at different moments. */
const NEARLY_ALL = 0.85;

/** The live trips that hold riding which is about to be added, the closest first. */
export interface Repeat {
  readonly trips: readonly Trip[];
  /** They stand for all of it, or did until the rider repaired them. */
  readonly isWhole: boolean;
}

type Needs = Pick<Context, 'db' | 'trips'>;
type Newcomer = Pick<TripDraft, 'kind' | 'ride' | 'isIndoor' | 'identity' | 'source'>;

const isEntered = ({ source }: Pick<Trip, 'source'>): boolean => source === 'manual';

/**
 * A ride repeats the forms of its own identity, and rides at the same places at the same times. A route repeats any
 * trip along the very same line. Names play no part, and neither does Recently deleted.
 */
export async function findRepeat(context: Needs, newcomer: Newcomer, pace?: Pace): Promise<Repeat | null> {
  const { track } = newcomer.ride;
  const times = newcomer.kind === 'route' ? null : extentOf(track.timeMs);
  const identity =
    newcomer.identity ??
    newIdentity(track, {
      kind: times ? 'ride' : 'route',
      startedAtMs: times?.min ?? 0,
      endedAtMs: times?.max ?? 0,
    });
  const forms = await liveFormsOf(context, identity);
  const hasForm = (stretch: Stretch): boolean =>
    forms.some((form) => overlap(identityOf(form), { ...identity, stretches: [stretch] }));
  if (forms.length > 0) return { trips: forms, isWhole: identity.stretches.every(hasForm) };
  if (times) return repeatedRides(context, newcomer, times, pace);
  const distanceM = (await finishPaced(distanceSteps(track), pace))[track.length - 1];
  for (const trip of (await tripsAsLong(context, track, distanceM)).slice(0, MOST_TRACKS_TO_READ)) {
    if (isSameLine(track, (await context.trips.ride(trip.id, pace)).track))
      return { trips: [trip], isWhole: true };
  }
  return null;
}

/** What the rider has made of a ride by repairs, or the ride itself. */
export async function liveFormsOf(context: Needs, identity: RideIdentity): Promise<Trip[]> {
  return (await context.trips.overlapping(identity))
    .filter(({ deletedAtMs }) => deletedAtMs === null)
    .sort((a, b) => a.startedAtMs - b.startedAtMs);
}

/** The other trips in the totals that hold some of a saved trip's riding. */
export async function countedTwinsOf(context: Needs, trip: Trip): Promise<Trip[]> {
  const pace = pacer();
  const ride = await context.trips.ride(trip.id, pace);
  const times = { min: trip.startedAtMs, max: trip.endedAtMs };
  const repeat = await repeatedRides(context, { ...trip, ride }, times, pace);
  // A typed start is too rough to keep a trip from being restored or merged.
  return (
    repeat?.trips.filter((other) => other.id !== trip.id && !whyUncounted(other) && !isEntered(other)) ?? []
  );
}

/** The live rides that another device recorded along with this one, for all of it or for a part. */
async function repeatedRides(
  context: Needs,
  { ride, isIndoor, source }: Pick<Newcomer, 'ride' | 'isIndoor' | 'source'>,
  { min: startMs, max: endMs }: { min: number; max: number },
  pace?: Pace,
): Promise<Repeat | null> {
  const alike: Trip[] = [];
  let isWhole = false;
  for (const trip of (await ridesDuring(context, startMs, endMs)).slice(0, MOST_TRACKS_TO_READ)) {
    const [fromMs, toMs] = [Math.max(startMs, trip.startedAtMs), Math.min(endMs, trip.endedAtMs)];
    const ours = during(ride.track, fromMs, toMs);
    if (toMs - fromMs < HANDOVER.mostMs && spanM(ours) < HANDOVER.mostM) continue;
    // A game and a bike computer record one trainer ride at different places, and an entry by hand has none.
    if ((isIndoor && trip.isIndoor) || (isEntered(trip) && !isEntered({ source }))) {
      alike.push(trip);
      continue;
    }
    const known = (await context.trips.ride(trip.id, pace)).track;
    isWhole ||= isRiddenIn(ride.track, known);
    const theirs = during(known, fromMs, toMs);
    const isAlike = (a: Track, b: Track): boolean => a.length > 1 && isRiddenIn(a, b);
    if (isAlike(ours, known) || isAlike(theirs, ride.track)) alike.push(trip);
    await pace?.();
  }
  if (alike.length === 0) return null;
  // An identity also holds the time that a repair has cut away. An entry by hand never stands for a recording.
  const covered = alike
    .filter((trip) => isEntered({ source }) || !isEntered(trip))
    .flatMap((trip) => identityOf(trip).stretches)
    .map((each) => ({ ...each, outing: '' }));
  const newMs = without([{ outing: '', from: startMs, to: endMs }], covered).reduce(
    (sum, { from, to }) => sum + to - from,
    0,
  );
  return { trips: alike, isWhole: isWhole || newMs <= (1 - NEARLY_ALL) * (endMs - startMs) };
}

function spanM(track: Track): number {
  return track.length > 1 ? distanceBetweenM(positionOf(track, 0), positionOf(track, track.length - 1)) : 0;
}

function during(track: Track, fromMs: number, toMs: number): Track {
  const isThen = (timeMs: number): boolean => timeMs >= fromMs && timeMs <= toMs;
  const start = Math.max(0, track.timeMs?.findIndex(isThen) ?? 0);
  return sliceTrack(track, { start, end: (track.timeMs?.findLastIndex(isThen) ?? -1) + 1 });
}

/** The closest in time come first. */
export async function ridesDuring(
  { db }: Pick<Context, 'db'>,
  startMs: number,
  endMs: number,
): Promise<Trip[]> {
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
async function tripsAsLong({ db }: Needs, track: Track, distanceM: number): Promise<Trip[]> {
  const isAsLong = between(trips.distanceM, distanceM * (1 - SAME_LENGTH), distanceM * (1 + SAME_LENGTH));
  const found = await db.read.select().from(trips).where(and(isKept, isAsLong));
  const start = positionOf(track, 0);
  return found
    .filter((trip) => distanceBetweenM(start, { lat: trip.startLat, lon: trip.startLon }) <= SAME_START_M)
    .sort((a, b) => Math.abs(a.distanceM - distanceM) - Math.abs(b.distanceM - distanceM));
}
