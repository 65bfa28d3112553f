import { riddenInSteps, sameLineSteps } from '@bike/core/formats/same-ride';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { extentOf } from '@bike/core/math/extent';
import type { Pace } from '@bike/core/pace';
import { DAY_MS } from '@bike/core/time/durations';
import { sliceTrack } from '@bike/core/track/edit';
import { finishPaced, inSteps } from '@bike/core/track/steps';
import type { Steps } from '@bike/core/track/steps';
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
    if (await finishPaced(sameLineSteps(track, (await context.trips.ride(trip.id, pace)).track), pace))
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
    const ours = await finishPaced(duringSteps(ride.track, fromMs, toMs), pace);
    if (toMs - fromMs < HANDOVER.mostMs && spanM(ours) < HANDOVER.mostM) continue;
    // A game and a bike computer record one trainer ride at different places, and an entry by hand has none.
    if ((isIndoor && trip.isIndoor) || (isEntered(trip) && !isEntered({ source }))) {
      alike.push(trip);
      continue;
    }
    const known = (await context.trips.ride(trip.id, pace)).track;
    isWhole ||= await finishPaced(riddenInSteps(ride.track, known), pace);
    const theirs = await finishPaced(duringSteps(known, fromMs, toMs), pace);
    const isAlike = async (a: Track, b: Track): Promise<boolean> =>
      a.length > 1 && finishPaced(riddenInSteps(a, b), pace);
    if ((await isAlike(ours, known)) || (await isAlike(theirs, ride.track))) alike.push(trip);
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

function* duringSteps(track: Track, fromMs: number, toMs: number): Steps<Track> {
  const times = track.timeMs ?? [];
  const range = { start: 0, end: 0 };
  yield* inSteps({ start: 0, end: times.length }, (start, end) => {
    for (let i = start; i < end; i++) {
      if (!(times[i] >= fromMs && times[i] <= toMs)) continue;
      if (range.end === 0) range.start = i;
      range.end = i + 1;
    }
  });
  return sliceTrack(track, range);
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
