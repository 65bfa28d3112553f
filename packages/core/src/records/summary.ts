import type { Bounds } from '../geo/bounds.ts';
import { isSprint, RECORD_KINDS } from './records.ts';
import type { RecordKind } from './records.ts';

export interface Totals {
  readonly trips: number;
  readonly distanceM: number;
  readonly movingS: number;
  /** Null when no trip has elevation. */
  readonly elevGainM: number | null;
}

export const MEASURES = ['distanceM', 'movingS', 'elevGainM', 'trips'] as const satisfies (keyof Totals)[];
export type Measure = (typeof MEASURES)[number];

export interface Best {
  readonly value: number;
  readonly tripId: string;
  readonly startedAtMs: number;
}

/** What Overview knows of one ride, or of many: two summaries combine into that of all their rides. */
export interface Summary extends Totals {
  readonly bests: Partial<Record<RecordKind, Best>>;
  readonly bounds: Bounds | null;
  /** Trainer rides, which are in none of the above. */
  readonly indoor?: Totals;
}

const NOTHING: Summary = { trips: 0, distanceM: 0, movingS: 0, elevGainM: null, bests: {}, bounds: null };

/** A ride's summary as it counts when the ride was made on a trainer. */
export function asIndoor({ trips, distanceM, movingS }: Summary): Summary {
  return { ...NOTHING, indoor: { trips, distanceM, movingS, elevGainM: null } };
}

export function sumTotals(totals: readonly Totals[]): Totals {
  return totals.reduce(sumOf, sumOf(NOTHING, NOTHING));
}

export function combineSummaries(summaries: readonly Summary[]): Summary {
  return summaries.reduce(combine, NOTHING);
}

function combine(a: Summary, b: Summary): Summary {
  const bests = { ...a.bests };
  for (const kind of RECORD_KINDS) {
    const challenger = b.bests[kind];
    if (challenger && beats(kind, challenger, bests[kind])) bests[kind] = challenger;
  }
  const indoor = a.indoor && b.indoor ? sumOf(a.indoor, b.indoor) : (a.indoor ?? b.indoor);
  return {
    ...sumOf(a, b),
    ...(indoor && { indoor }),
    bests,
    bounds: a.bounds && b.bounds ? boundsAround(a.bounds, b.bounds) : (a.bounds ?? b.bounds),
  };
}

function sumOf(a: Totals, b: Totals): Totals {
  return {
    trips: a.trips + b.trips,
    distanceM: a.distanceM + b.distanceM,
    movingS: a.movingS + b.movingS,
    elevGainM: a.elevGainM === null ? b.elevGainM : a.elevGainM + (b.elevGainM ?? 0),
  };
}

/** Of two equal efforts, the earlier keeps the record. */
function beats(kind: RecordKind, challenger: Best, holder: Best | undefined): boolean {
  if (!holder) return true;
  if (challenger.value === holder.value) return challenger.startedAtMs < holder.startedAtMs;
  return isSprint(kind) ? challenger.value < holder.value : challenger.value > holder.value;
}

/** The narrower way round the globe that holds both. */
function boundsAround(a: Bounds, b: Bounds): Bounds {
  const [left, right] = a.west <= b.west ? [a, b] : [b, a];
  const direct = { west: left.west, east: Math.max(left.east, right.east) };
  const overDateLine = { west: right.west, east: Math.max(right.east, left.east + 360) };
  const { west, east } =
    direct.east - direct.west <= overDateLine.east - overDateLine.west ? direct : overDateLine;
  return {
    south: Math.min(a.south, b.south),
    north: Math.max(a.north, b.north),
    west,
    east: Math.min(east, west + 360),
  };
}
