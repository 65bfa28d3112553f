import { z } from 'zod';
import { checksumOf } from './checksum.ts';

/** A part of one outing, up to but without `to`: in milliseconds for a ride, and from 0 to 1 where it has no times. */
const stretchSchema = z.object({ outing: z.string().max(100), from: z.number(), to: z.number() });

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

/** The columns that an identity is read from. */
export interface Identifiable {
  readonly identity: RideIdentity | null;
  readonly kind: 'ride' | 'route';
  readonly startedAtMs: number;
  readonly endedAtMs: number;
  readonly startLat: number;
  readonly startLon: number;
  readonly pointCount: number;
  readonly distanceM: number;
}

export const isTimed = (trip: Pick<Identifiable, 'kind' | 'startedAtMs' | 'endedAtMs'>): boolean =>
  trip.kind === 'ride' && trip.endedAtMs > trip.startedAtMs;

/** A trip that has none stored is an outing of its own. */
export function identityOf(trip: Identifiable): RideIdentity {
  if (trip.identity) return trip.identity;
  const { startedAtMs, endedAtMs } = trip;
  const spot = checksumOf([trip.startLat.toFixed(4), trip.startLon.toFixed(4)]).toString(36);
  const seconds = (ms: number): number => Math.floor(ms / 1000);
  const stretch = isTimed(trip)
    ? {
        outing: `${spot}-${seconds(startedAtMs)}-${seconds(endedAtMs)}`,
        from: startedAtMs,
        to: endedAtMs + 1,
      }
    : { outing: `${spot}-${trip.kind}-${trip.pointCount}-${Math.round(trip.distanceM)}`, from: 0, to: 1 };
  return { stretches: [stretch], chosenAtMs: 0 };
}

const meet = (a: Stretch, b: Stretch): boolean => a.outing === b.outing && a.from < b.to && b.from < a.to;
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
