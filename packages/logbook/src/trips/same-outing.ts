import { DAY_MS } from '@bike/core/time/durations';
import { and, between, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import { stampAfter } from '../clock.ts';
import type { Clock } from '../clock.ts';
import type { Reader } from '../db/database.ts';
import { checksumOf } from './checksum.ts';
import { identityOf, namesOf, overlap } from './identity.ts';
import type { RideIdentity } from './identity.ts';
import { trips } from './schema.ts';
import type { Trip } from './trip.ts';

/** Bounds the search among trips without a stored identity. */
const LONGEST_OUTING_MS = 30 * DAY_MS;

/** The trips that stand for some of the same riding, those in Recently deleted included. */
export async function overlappingTrips(db: Reader, identity: RideIdentity): Promise<Trip[]> {
  const found = new Map<string, Trip>();
  for (const stretch of identity.stretches) {
    const isNamed = namesOf(stretch).map((name) => sql`instr(${trips.identity}, ${name}) > 0`);
    const mayBeUnstored = or(
      eq(trips.kind, 'route'),
      between(trips.startedAtMs, stretch.from - LONGEST_OUTING_MS, stretch.to),
    );
    const candidates = db
      .select({ rowid: sql`rowid` })
      .from(trips)
      .where(or(...isNamed, and(isNull(trips.identity), mayBeUnstored)));
    for (const trip of await db
      .select()
      .from(trips)
      .where(inArray(sql`rowid`, candidates)))
      if (overlap(identity, identityOf(trip))) found.set(trip.id, trip);
  }
  return [...found.values()];
}

/**
 * The identity of a trip that the rider adds or restores in place of `replaces`. It outranks the ride's earlier
 * forms. Beside another live copy, the rider wants both, and it becomes an outing of its own.
 */
export async function chosenIdentity(
  db: Reader,
  clock: Clock,
  trip: Trip,
  replaces: readonly Pick<Trip, 'id'>[],
): Promise<RideIdentity | null> {
  const own = identityOf(trip);
  const others = (await overlappingTrips(db, own)).filter(({ id }) => id !== trip.id);
  if (others.length === 0) return trip.identity;
  const chosenAtMs = stampAfter(
    clock,
    Math.max(...[trip, ...others].map((each) => identityOf(each).chosenAtMs)),
  );
  const isSecondCopy = replaces.length === 0 && others.some((other) => other.deletedAtMs === null);
  const renamed = (outing: string): string => `${trip.id}-${checksumOf([outing, chosenAtMs]).toString(36)}`;
  const stretches = own.stretches.map((each) =>
    isSecondCopy ? { outing: renamed(each.outing), from: each.from, to: each.to } : each,
  );
  return { stretches, chosenAtMs };
}
