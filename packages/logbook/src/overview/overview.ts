import { monthOf } from '@bike/core/calendar/days';
import type { Day } from '@bike/core/calendar/days';
import type { Span } from '@bike/core/calendar/periods';
import type { Bounds } from '@bike/core/geo/bounds';
import type { HeatLayer } from '@bike/core/heatmap/layers';
import { RECORD_KINDS } from '@bike/core/records/records';
import type { RecordKind } from '@bike/core/records/records';
import type { Summary } from '@bike/core/records/summary';
import { localDateOf } from '@bike/core/time/local-time';
import type { Track } from '@bike/core/track/track';
import type { Context } from '../context.ts';
import type { Trip } from '../trips/trip.ts';
import { readHeat, readTraces } from './heat.ts';
import { reportPeriod } from './period-report.ts';
import type { PeriodReport } from './period-report.ts';
import { combined, readMonths } from './summaries.ts';

/** Up to here, drawing every ride is quick, and truer than the grid. */
const MOST_TRACES = 100;

export interface PersonalRecord {
  readonly kind: RecordKind;
  /** Metres, or seconds for a sprint. */
  readonly value: number;
  readonly trip: Trip;
  /** No ride of any period is better. */
  readonly isAllTime: boolean;
}

export type Heatmap = { readonly traces: readonly Track[] } | { readonly layers: readonly HeatLayer[] };

/** Nothing here reads a track. */
export interface Overview {
  /** The period that holds `day`, which is today unless given. */
  period(span: Span, day?: Day): Promise<PeriodReport>;
  records(summary: Summary): Promise<PersonalRecord[]>;
  heatmap(period: PeriodReport, view: Bounds): Promise<Heatmap>;
  /** By YYYY-MM. */
  monthlyDistancesM(): Promise<Record<string, number>>;
}

/** Whether the heatmap of a period comes from the grid, and so depends on what is in view. */
export function usesHeatGrid({ span, summary }: PeriodReport): boolean {
  return (span === 'year' || span === 'all') && summary.trips > MOST_TRACES;
}

export function createOverview({ db, trips, settings, clock }: Context): Overview {
  return {
    period(span, day) {
      const today = localDateOf(clock.nowMs(), clock.timeZone());
      return reportPeriod(db.read, {
        span,
        day: day ?? today,
        today,
        weekStart: settings.current().weekStart,
      });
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
      if (!usesHeatGrid(period)) return { traces: await readTraces(db.read, period) };
      return { layers: await readHeat(db.read, period.span === 'all' ? null : period.from, view) };
    },
    async monthlyDistancesM() {
      const months = await readMonths(db.read);
      return Object.fromEntries(months.map(({ day, summary }) => [monthOf(day), summary.distanceM]));
    },
  };
}
