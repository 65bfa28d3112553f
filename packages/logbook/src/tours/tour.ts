import { daysBetween } from '@bike/core/calendar/days';
import type { Day, DayRange } from '@bike/core/calendar/days';
import { whyUncounted } from '../overview/counting.ts';
import { inOrder } from './stages.ts';
import type { Stage } from './stages.ts';

export interface StageTotals {
  readonly distanceM: number;
  readonly movingS: number;
  readonly elevGainM: number | null;
}

export interface Tour {
  readonly id: string;
  readonly name: string;
  readonly notes: string;
  /** In order of time. */
  readonly rides: readonly Stage[];
  /** In the rider's order. */
  readonly routes: readonly Stage[];
  /** Null before the first ride. */
  readonly days: DayRange | null;
  /** Without drives and whatever else Overview leaves out. */
  readonly ridden: StageTotals;
  readonly planned: StageTotals;
}

export function tourOf(
  labels: Pick<Tour, 'id' | 'name' | 'notes'>,
  stages: readonly Stage[],
  routeOrder: readonly number[],
): Tour {
  const rides = stages.filter(({ kind }) => kind === 'ride');
  const routes = inOrder(
    stages.filter(({ kind }) => kind === 'route'),
    routeOrder,
  );
  const dates = rides.map(({ localDate }) => localDate).sort();
  return {
    ...{ ...labels, rides, routes },
    days: dates.length > 0 ? { from: dates[0], to: dates[dates.length - 1] } : null,
    ridden: totalsOf(rides.filter((ride) => !whyUncounted(ride))),
    planned: totalsOf(routes),
  };
}

/** From 1. Rest days count. */
export const dayOfTour = ({ from }: DayRange, day: Day): number => daysBetween(from, day) + 1;

function totalsOf(stages: readonly Stage[]): StageTotals {
  const sumOf = (figure: keyof StageTotals): number =>
    stages.reduce((sum, stage) => sum + (stage[figure] ?? 0), 0);
  return {
    distanceM: sumOf('distanceM'),
    movingS: sumOf('movingS'),
    elevGainM: stages.some(({ elevGainM }) => elevGainM !== null) ? sumOf('elevGainM') : null,
  };
}
