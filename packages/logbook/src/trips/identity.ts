import { extentOf } from '@bike/core/math/extent';
import { STEPS_PER_DEGREE } from '@bike/core/track/codec';
import { positionOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import { z } from 'zod';
import { checksumOf } from './checksum.ts';

/** A part of one outing, up to but without `to`: in milliseconds for a ride, and from 0 to 1 where it has no times. */
const stretchSchema = z.object({
  outing: z.string().max(100),
  /** For an outing of a file that holds several: the outing that the whole file is, where it was saved undivided. */
  partOf: z.string().max(100).optional(),
  from: z.number(),
  to: z.number(),
});

/**
 * The riding that a trip stands for. The same file gives the same outing on every device, and a repair shares its
 * originals' stretches out among its results, including what it cuts away. Trips that overlap count a ride twice.
 */
export const identitySchema = z.object({
  stretches: z.array(stretchSchema).min(1),
  /** When the rider last chose this form of the ride, by a repair or a restore, else 0. The later choice wins. */
  chosenAtMs: z.number(),
});

export type Stretch = z.output<typeof stretchSchema>;
export type RideIdentity = z.output<typeof identitySchema>;

interface Times {
  readonly kind: 'ride' | 'route';
  readonly startedAtMs: number;
  readonly endedAtMs: number;
}

/** The columns that an identity is read from. None is derived, since new rules would change it. */
export interface Identifiable extends Times {
  readonly id: string;
  readonly identity: RideIdentity | null;
  readonly startLat: number;
  readonly startLon: number;
}

const MOST_POINTS_TO_SUM = 1000;

export const isTimed = (trip: Times): boolean => trip.kind === 'ride' && trip.endedAtMs > trip.startedAtMs;

const allOf = (stretch: Stretch): RideIdentity => ({ stretches: [stretch], chosenAtMs: 0 });

const asStored = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

function timedOuting(
  { lat, lon }: Record<'lat' | 'lon', number>,
  { startedAtMs, endedAtMs }: Times,
): Stretch {
  const spot = checksumOf([lat, lon].map((degrees) => asStored(degrees).toFixed(4))).toString(36);
  const seconds = (ms: number): number => Math.floor(ms / 1000);
  return {
    outing: `${spot}-${seconds(startedAtMs)}-${seconds(endedAtMs)}`,
    from: startedAtMs,
    to: endedAtMs + 1,
  };
}

/** Positions are rounded as they are stored, so that a file and the trip made from it agree. */
function untimedOuting({ lat, lon, length }: Track): Stretch {
  const steps: number[] = [];
  for (let i = length - 1; i >= 0; i -= Math.ceil(length / MOST_POINTS_TO_SUM))
    steps.push(Math.round(lat[i] * STEPS_PER_DEGREE), Math.round(lon[i] * STEPS_PER_DEGREE));
  return { outing: `${checksumOf(steps).toString(36)}-line-${length}`, from: 0, to: 1 };
}

/** The identity of a track that comes from no other trip. */
export function newIdentity(track: Track, times: Times): RideIdentity {
  return allOf(isTimed(times) ? timedOuting(positionOf(track, 0), times) : untimedOuting(track));
}

function outingOfRide(track: Track): Stretch | null {
  const times = extentOf(track.timeMs);
  return (
    times && timedOuting(positionOf(track, 0), { kind: 'ride', startedAtMs: times.min, endedAtMs: times.max })
  );
}

/**
 * Each part of a ride's track is the outing that it would be in a file of its own, so that it is the same riding
 * whether the parts become one trip or several, or come one by one. Null where there is nothing to divide.
 */
export function stretchesOfParts(whole: Track, parts: readonly Track[]): Stretch[] | null {
  if (parts.length < 2) return null;
  const all = outingOfRide(whole);
  const outings = parts.flatMap((part) => outingOfRide(part) ?? []);
  if (!all || outings.length < parts.length) return null;
  return outings.map((each) => ({ ...each, partOf: all.outing }));
}

/** A trip that has none stored is an outing of its own. Without times, its columns do not tell it from another. */
export function identityOf(trip: Identifiable): RideIdentity {
  if (trip.identity) return trip.identity;
  const start = { lat: trip.startLat, lon: trip.startLon };
  return allOf(isTimed(trip) ? timedOuting(start, trip) : { outing: trip.id, from: 0, to: 1 });
}

/** The outings that a stretch lies in. */
export const namesOf = ({ outing, partOf }: Stretch): string[] => (partOf ? [outing, partOf] : [outing]);

const meet = (a: Stretch, b: Stretch): boolean =>
  a.from < b.to && b.from < a.to && namesOf(a).some((name) => namesOf(b).includes(name));
const isSome = ({ from, to }: Stretch): boolean => from < to;

export function overlap(a: RideIdentity, b: RideIdentity): boolean {
  return a.stretches.some((one) => b.stretches.some((other) => meet(one, other)));
}

/** What is left of `stretches` without `taken`. */
export function without(stretches: readonly Stretch[], taken: readonly Stretch[]): Stretch[] {
  return taken.reduce<Stretch[]>(
    (left, gap) =>
      left.flatMap((each) =>
        meet(each, gap)
          ? [
              { ...each, to: gap.from },
              { ...each, from: gap.to },
            ].filter(isSome)
          : [each],
      ),
    [...stretches],
  );
}

/** Shares `stretches` out among the parts of a split. `boundaryIn` gives where the second begins. */
export function divide(stretches: readonly Stretch[], boundaryIn: (stretch: Stretch) => number): Stretch[][] {
  return [
    stretches.map((each) => ({ ...each, to: Math.min(each.to, boundaryIn(each)) })).filter(isSome),
    stretches.map((each) => ({ ...each, from: Math.max(each.from, boundaryIn(each)) })).filter(isSome),
  ];
}
