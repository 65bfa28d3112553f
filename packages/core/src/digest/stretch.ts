import { ClimbMeter } from '../figures/climb.ts';
import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';
import { mapOptionalColumns, segmentsOf } from '../track/track.ts';
import type { DistanceRange, IndexRange } from '../track/track.ts';
import { sensorTotalSteps } from '../training/sensor-totals.ts';
import type { SensorTotals } from '../training/sensor-totals.ts';
import { profileSteps } from './profile.ts';
import type { Profile } from './profile.ts';

/** A part of a ride, seen close up. */
export interface Stretch extends SensorTotals {
  readonly profile: Profile;
  readonly distanceM: number;
  readonly movingS: number | null;
  readonly elevGainM: number | null;
  /** From end to end. */
  readonly gradient: number | null;
}

export function* stretchSteps(survey: Survey, { fromM, toM }: DistanceRange): Steps<Stretch> {
  const { track, distancesM, heightsM, movingS } = survey;
  const [from, to] = [fromM, toM].map((m) => fractionalIndexOf(distancesM, m));
  const range = { start: Math.floor(from), end: Math.ceil(to) + 1 };
  const cut = (column: Float64Array | null): Float64Array | null =>
    column && column.subarray(range.start, range.end);
  const change = (column: Float64Array | null): number | null => {
    const difference = column ? interpolate(column, to) - interpolate(column, from) : NaN;
    return Number.isNaN(difference) ? null : difference;
  };
  const startM = distancesM[range.start];
  const profile = yield* profileSteps({
    track: mapOptionalColumns((name) => cut(track[name])),
    distancesM: distancesM.subarray(range.start, range.end).map((m) => m - startM),
    heightsM: cut(heightsM),
    movingS: cut(movingS),
  });
  const riseM = change(heightsM);
  return {
    ...(yield* sensorTotalSteps(track, range)),
    profile: { ...profile, startM },
    distanceM: toM - fromM,
    movingS: change(movingS),
    elevGainM: yield* gainSteps(survey, range),
    gradient: riseM === null || toM <= fromM ? null : riseM / (toM - fromM),
  };
}

function* gainSteps({ track, heightsM }: Survey, range: IndexRange): Steps<number | null> {
  if (!heightsM) return null;
  const climb = new ClimbMeter();
  for (const { start, end } of segmentsOf(track)) {
    yield* inSteps({ start: Math.max(start, range.start), end: Math.min(end, range.end) }, (from, to) => {
      for (let i = from; i < to; i++) climb.add(heightsM[i]);
    });
    climb.endSegment();
  }
  return climb.gainM;
}
