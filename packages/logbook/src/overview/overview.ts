import { monthOf } from '@bike/core/calendar/days';
import type { Day, DayRange } from '@bike/core/calendar/days';
import type { Span } from '@bike/core/calendar/periods';
import type { Bounds } from '@bike/core/geo/bounds';
import type { HeatLayer } from '@bike/core/heatmap/layers';
import type { DayTotals } from '@bike/core/progress/running-totals';
import { RECORD_KINDS } from '@bike/core/records/records';
import type { RecordKind } from '@bike/core/records/records';
import type { Summary } from '@bike/core/records/summary';
import { localDateOf } from '@bike/core/time/local-time';
import type { Track } from '@bike/core/track/track';
import { UNITS } from '@bike/core/units/units';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { countsWithin } from '../trips/conditions.ts';
import { trips as tripTable } from '../trips/schema.ts';
import type { Trip } from '../trips/trip.ts';
import { readDays } from './days.ts';
import { inTotals, isFiltered } from './filter.ts';
import type { RideFilter } from './filter.ts';
import { readHeat, readTraces } from './heat.ts';
import type { Milestones, RideGains, Squares } from './milestones.ts';
import { reportPeriod } from './period-report.ts';
import type { PeriodReport } from './period-report.ts';
import { combined, readMonths } from './summaries.ts';

/** Up to here, drawing every ride is quick, and truer than the grid. */
export const MOST_TRACES = 100;

const loadMilestones = () => import('./milestones.ts');

export interface PersonalRecord {
  readonly kind: RecordKind;
  /** Metres, or seconds for a sprint. */
  readonly value: number;
  readonly trip: Trip;
  /** No ride of any period is better. */
  readonly isAllTime: boolean;
}

/** The grid knows no filter, so one that passes more than `MOST_TRACES` rides gets the latest, and `hasMore`. */
export type Heatmap =
  | { readonly traces: readonly Track[]; readonly hasMore?: boolean }
  | { readonly layers: readonly HeatLayer[] };

/** Nothing here reads a track. */
export interface Overview {
  /** The period that holds `day`, which is today unless given. */
  period(span: Span, day?: Day, filter?: RideFilter): Promise<PeriodReport>;
  /** Every riding day, in order. */
  days(filter: RideFilter): Promise<DayTotals[]>;
  hasIndoorRides(): Promise<boolean>;
  records(summary: Summary): Promise<PersonalRecord[]>;
  heatmap(period: PeriodReport, view: Bounds): Promise<Heatmap>;
  /** Where the heatmap opens. */
  busiestArea(period: PeriodReport): Promise<Bounds | null>;
  /** The Eddington number is in the rider's unit of distance, here and in `gains`. */
  milestones(period: DayRange): Promise<Milestones>;
  gains(trip: Trip): Promise<RideGains>;
  squaresOf(trip: Trip): Promise<Squares>;
  /** By YYYY-MM. */
  monthlyDistancesM(): Promise<Record<string, number>>;
}

/** Whether the heatmap of a period comes from the grid, and so depends on what is in view. */
export function usesHeatGrid({ span, summary, filter }: PeriodReport): boolean {
  return (span === 'year' || span === 'all') && summary.trips > MOST_TRACES && !isFiltered(filter);
}

export function createOverview({ db, trips, settings, clock }: Context): Overview {
  const unitM = (): number => UNITS[settings.current().units].distance.inSi;
  return {
    period(span, day, filter = {}) {
      const today = localDateOf(clock.nowMs(), clock.timeZone());
      return reportPeriod(db.read, {
        span,
        day: day ?? today,
        today,
        filter,
        weekStart: settings.current().weekStart,
      });
    },
    days: async (filter) => readDays(db.read, await inTotals(db.read, filter)),
    async hasIndoorRides() {
      const isIndoor = and(countsWithin(), eq(tripTable.isIndoor, true));
      return (
        (await db.read.select({ day: tripTable.localDate }).from(tripTable).where(isIndoor).limit(1)).length >
        0
      );
    },
    async records({ bests }) {
      const allTime = combined(await readMonths(db.read)).bests;
      const records: PersonalRecord[] = [];
      for (const kind of RECORD_KINDS) {
        const best = bests[kind];
        const trip = best && (await trips.find(best.tripId));
        if (trip)
          records.push({ kind, value: best.value, trip, isAllTime: allTime[kind]?.tripId === trip.id });
      }
      return records;
    },
    async heatmap(period, view) {
      if (usesHeatGrid(period))
        return { layers: await readHeat(db.read, period.span === 'all' ? null : period.from, view) };
      const limit = isFiltered(period.filter) ? MOST_TRACES : period.summary.trips;
      const traces = await readTraces(db.read, period, period.filter, limit + 1);
      return { traces: traces.slice(0, limit), hasMore: traces.length > limit };
    },
    busiestArea: async (period) => (await import('./busiest.ts')).readBusiestArea(db.read, period),
    milestones: async (period) => (await loadMilestones()).readMilestones(db.read, period, unitM()),
    gains: async (trip) => (await loadMilestones()).readGains(db.read, trip, unitM()),
    squaresOf: async (trip) => (await loadMilestones()).readRideSquares(db.read, trip),
    async monthlyDistancesM() {
      const months = await readMonths(db.read);
      return Object.fromEntries(months.map(({ day, summary }) => [monthOf(day), summary.distanceM]));
    },
  };
}
