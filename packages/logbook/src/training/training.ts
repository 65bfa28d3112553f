import { addDays } from '@bike/core/calendar/days';
import type { Day, DayRange } from '@bike/core/calendar/days';
import { fitnessOver, loadOf, WARM_UP_DAYS } from '@bike/core/training/load';
import type { FitnessDay, Load, Thresholds } from '@bike/core/training/load';
import { BEST_DURATIONS_S } from '@bike/core/training/power-bests';
import type { PowerBest } from '@bike/core/training/power-bests';
import type { SensorTotals } from '@bike/core/training/sensor-totals';
import { HEART_RATE_ZONES, POWER_ZONES, secondsInZones, zoneStarts } from '@bike/core/training/zones';
import type { Histogram } from '@bike/core/training/zones';
import { and, desc, eq, gt, max, or, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { training as trainingEntry } from '../derived/entries/training.ts';
import { countsWithin } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import { powerBests, rideTraining } from './schema.ts';
import { openThresholds } from './thresholds.ts';
import type { ThresholdHistory } from './thresholds.ts';

export interface Zones {
  /** Where the second and later zones begin. */
  readonly starts: readonly number[];
  readonly seconds: readonly number[];
}

export interface RideTraining {
  readonly totals: SensorTotals;
  /** These three are null without the sensor, or without its threshold. */
  readonly load: Load | null;
  readonly heartRateZones: Zones | null;
  readonly powerZones: Zones | null;
  readonly bests: readonly PowerBest[];
}

export interface PowerRecord extends PowerBest {
  readonly tripId: string;
  readonly day: Day;
}

/** What sensors say of rides. Indoor rides count. Topics: `trips` and `settings`. */
export interface Training {
  readonly thresholds: ThresholdHistory;
  /** Any counted ride has a heart rate or power. */
  hasSensorRides(): Promise<boolean>;
  /** Null for a ride without sensors. */
  ofTrip(tripId: string): Promise<RideTraining | null>;
  powerCurve(range?: DayRange): Promise<PowerRecord[]>;
  fitness(range: DayRange): Promise<FitnessDay[]>;
  /** What the rides of the range suggest: 95% of the best 20 minutes, and the highest heart rate. */
  suggest(range: DayRange): Promise<Pick<Thresholds, 'thresholdPowerW' | 'maxHeartRateBpm'>>;
}

const THRESHOLD_TEST = { durationS: 1200, share: 0.95 };

function zonesOf(histogram: Histogram, shares: readonly number[], threshold: number | null): Zones | null {
  if (!threshold || histogram.length === 0) return null;
  const starts = zoneStarts(shares, threshold);
  return { starts, seconds: secondsInZones(histogram, starts) };
}

export function createTraining({ db, settings, derived, trips: tripStore }: Context): Training {
  const thresholds = openThresholds(settings);
  const { normalizedPowerW, powerS, avgHeartRateBpm, heartRateS } = rideTraining;
  const isItsTrip = eq(trips.id, rideTraining.tripId);

  async function storedOf(tripId: string): ReturnType<typeof trainingEntry.compute> {
    const isCurrent = and(eq(trips.id, tripId), derived.isCurrent(trainingEntry));
    const found = await db.read
      .select({ id: trips.id, row: rideTraining })
      .from(trips)
      .leftJoin(rideTraining, isItsTrip)
      .where(isCurrent)
      .get();
    if (!found) return derived.renew(tripId, trainingEntry);
    const { durationS, powerW } = powerBests;
    const bests = db.read.select({ durationS, powerW }).from(powerBests).where(eq(powerBests.tripId, tripId));
    return found.row && { row: found.row, bests: await bests.orderBy(durationS) };
  }

  async function recordOf(durationS: number, range?: DayRange): Promise<PowerRecord[]> {
    const best = await db.read
      .select({ powerW: powerBests.powerW, tripId: trips.id, day: trips.localDate })
      .from(powerBests)
      // A cross join fixes the order, so that SQLite walks down from the highest power.
      .crossJoin(trips)
      .where(and(eq(powerBests.durationS, durationS), eq(trips.id, powerBests.tripId), countsWithin(range)))
      .orderBy(desc(powerBests.powerW))
      .limit(1);
    return best.map((record) => ({ ...record, durationS }));
  }

  return {
    thresholds,
    async hasSensorRides() {
      const isExerted = or(gt(heartRateS, 0), gt(powerS, 0));
      const rides = db.read.select({ id: trips.id }).from(rideTraining).crossJoin(trips);
      return Boolean(
        await rides
          .where(and(isItsTrip, isExerted, countsWithin()))
          .limit(1)
          .get(),
      );
    },
    async ofTrip(tripId) {
      const stored = await storedOf(tripId);
      if (!stored) return null;
      const { row, bests } = stored;
      const then = thresholds.on((await tripStore.get(tripId)).localDate);
      return {
        bests,
        totals: row.totals,
        load: loadOf(row, then),
        heartRateZones: zonesOf(row.histograms.heartRate, HEART_RATE_ZONES, then.maxHeartRateBpm),
        powerZones: zonesOf(row.histograms.power, POWER_ZONES, then.thresholdPowerW),
      };
    },
    powerCurve: async (range) => (await Promise.all(BEST_DURATIONS_S.map((s) => recordOf(s, range)))).flat(),
    async fitness(range) {
      const rides = await db.read
        .select({ day: trips.localDate, normalizedPowerW, powerS, avgHeartRateBpm, heartRateS })
        .from(trips)
        .innerJoin(rideTraining, isItsTrip)
        .where(countsWithin({ ...range, from: addDays(range.from, -WARM_UP_DAYS) }));
      const loads = new Map<Day, number>();
      for (const ride of rides)
        loads.set(ride.day, (loads.get(ride.day) ?? 0) + (loadOf(ride, thresholds.on(ride.day))?.value ?? 0));
      return fitnessOver(range, loads);
    },
    async suggest(range) {
      const best = (await recordOf(THRESHOLD_TEST.durationS, range)).at(0);
      const [{ highest }] = await db.read
        .select({ highest: max(sql`${rideTraining.totals} ->> 'maxHeartRateBpm'`).mapWith(Number) })
        .from(trips)
        .innerJoin(rideTraining, isItsTrip)
        .where(countsWithin(range));
      return {
        thresholdPowerW: best ? Math.round(best.powerW * THRESHOLD_TEST.share) : null,
        maxHeartRateBpm: highest ? Math.round(highest) : null,
      };
    },
  };
}
