import { weekAround, yearAround } from '@bike/core/calendar/days';
import type { DayRange } from '@bike/core/calendar/days';
import type { RecordKind } from '@bike/core/records/records';
import { UNITS } from '@bike/core/units/units';
import { and, gt, lt, ne, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { findSameRoute } from '../follow/same-route.ts';
import { createOverview } from '../overview/overview.ts';
import { combined, readMonths } from '../overview/summaries.ts';
import { countsWithin } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import { totalsWhere } from '../trips/totals.ts';
import type { Trip } from '../trips/trip.ts';

type Finder<Fact> = (context: Context, trip: Trip) => Promise<Fact | null>;

/** Among fewer rides, being the best says little. */
const LEAST_RIVALS = 3;
/** The same way measures this much longer on some days, which makes no record. */
const NOISE = 0.02;
/** Below this, nearly every ride raises it. */
const LEAST_EDDINGTON = 10;
const MILESTONE_UNITS = 500;
const RECORDS: readonly RecordKind[] = [
  'longestRide',
  'biggestClimb',
  'fastest100Km',
  'fastest40Km',
  'fastest20Km',
  'fastest10Km',
];

const ridesBefore = (trip: Trip, days?: DayRange): SQL | undefined =>
  and(countsWithin(days), lt(trips.startedAtMs, trip.startedAtMs));

const isAny = async ({ db }: Context, condition: SQL | undefined): Promise<boolean> =>
  (await db.read.select({ id: trips.id }).from(trips).where(condition).limit(1)).length > 0;

export const firstRide: Finder<{ kind: 'first-ride' }> = async (context, { id }) =>
  (await isAny(context, and(countsWithin(), ne(trips.id, id)))) ? null : { kind: 'first-ride' };

export const record =
  (span: 'all' | 'year'): Finder<{ kind: 'record'; span: typeof span; record: RecordKind; value: number }> =>
  async (context, trip) => {
    const months = await readMonths(context.db.read);
    const { bests, trips: rides } = combined(
      months.filter(({ day }) => span === 'all' || day.startsWith(trip.localDate.slice(0, 4))),
    );
    for (const kind of rides > LEAST_RIVALS ? RECORDS : []) {
      const best = bests[kind];
      if (best?.tripId !== trip.id) continue;
      const column = kind === 'longestRide' ? trips.distanceM : kind === 'biggestClimb' && trips.elevGainM;
      const rivals = ridesBefore(trip, span === 'year' ? yearAround(trip.localDate) : undefined);
      if (column && (await isAny(context, onRoad(and(rivals, gt(column, best.value * (1 - NOISE)))))))
        continue;
      return { kind: 'record', span, record: kind, value: best.value };
    }
    return null;
  };

export const fastestOnRoute: Finder<{ kind: 'fastest-on-route'; rides: number }> = async (context, trip) => {
  const same = await findSameRoute(context, trip.id);
  return same?.rank === 1 && same.rides.length > LEAST_RIVALS
    ? { kind: 'fastest-on-route', rides: same.rides.length }
    : null;
};

export const milestone: Finder<{ kind: 'milestone'; distanceM: number }> = async ({ db, settings }, trip) => {
  const stepM = MILESTONE_UNITS * UNITS[settings.current().units].distance.inSi;
  const before = await totalsWhere(db.read, onRoad(ridesBefore(trip, yearAround(trip.localDate))));
  const distanceM = Math.floor((before.distanceM + trip.distanceM) / stepM) * stepM;
  return !trip.isIndoor && distanceM > before.distanceM ? { kind: 'milestone', distanceM } : null;
};

export const eddington: Finder<{ kind: 'eddington'; number: number }> = async (context, trip) => {
  const { eddington: number } = await createOverview(context).gains(trip);
  return number !== null && number >= LEAST_EDDINGTON ? { kind: 'eddington', number } : null;
};

export const newSquares: Finder<{ kind: 'new-squares'; count: number }> = async (context, trip) => {
  const { newSquares: count } = await createOverview(context).gains(trip);
  return count > 0 ? { kind: 'new-squares', count } : null;
};

export const newTown: Finder<{ kind: 'new-town'; town: string }> = async (context, trip) => {
  const others = and(countsWithin(), ne(trips.id, trip.id));
  // An old ride that awaits its rebuild may have been anywhere.
  for (const town of trip.isIndoor ? [] : [...(trip.towns ?? [])].reverse()) {
    const wasThere = sql`coalesce(instr(${trips.towns}, ${JSON.stringify(town)}), 1) > 0`;
    if (!(await isAny(context, and(others, wasThere)))) return { kind: 'new-town', town };
  }
  return null;
};

export const rideOfWeek: Finder<{ kind: 'week'; rides: number; distanceM: number }> = async (
  { db, settings },
  trip,
) => {
  const week = weekAround(trip.localDate, settings.current().weekStart);
  const before = await totalsWhere(db.read, ridesBefore(trip, week));
  return { kind: 'week', rides: before.trips + 1, distanceM: before.distanceM + trip.distanceM };
};

/** As Overview's totals, which keep trainer rides apart. */
const onRoad = (condition: SQL | undefined): SQL | undefined => and(condition, sql`not ${trips.isIndoor}`);
