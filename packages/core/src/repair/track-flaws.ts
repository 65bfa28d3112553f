import type { Steps } from '../track/steps.ts';
import type { Measured } from '../track/survey.ts';
import type { IndexRange } from '../track/track.ts';
import type { Repair } from './repair.ts';
import { spikeSteps } from '../estimate/spikes.ts';
import { vehicleSteps } from './vehicle.ts';

export type VehiclePlace = 'start' | 'middle' | 'end' | 'several';

/** Something that looks wrong with a ride, and the repair for it. */
export type TrackFlaw = { readonly repair: Repair } & (
  | { readonly kind: 'spikes'; readonly count: number }
  | {
      readonly kind: 'vehicle';
      readonly place: VehiclePlace;
      readonly distanceM: number;
      /** Where the longest stretch lies. */
      readonly fromM: number;
      readonly toM: number;
    }
);

/** The recorder drops jumps by itself, so only `isImported` rides are offered the removal of spikes. */
export function* flawSteps(ride: Measured, isImported: boolean): Steps<TrackFlaw[]> {
  const spikes = yield* spikeSteps(ride.track);
  const stretches = yield* vehicleSteps(ride.track, spikes);
  const flaws: TrackFlaw[] = [];
  if (isImported && spikes.length > 0) {
    flaws.push({ kind: 'spikes', count: spikes.length, repair: { type: 'despike', ranges: spikes } });
  }
  if (stretches.length > 0) flaws.push(vehicleFlaw(ride, stretches));
  return flaws;
}

function vehicleFlaw({ track, distancesM }: Measured, ranges: readonly IndexRange[]): TrackFlaw {
  const spans = ranges
    .map(({ start, end }) => ({
      fromM: distancesM[Math.max(start - 1, 0)],
      toM: distancesM[Math.min(end, track.length - 1)],
    }))
    .sort((a, b) => b.toM - b.fromM - (a.toM - a.fromM));
  return {
    kind: 'vehicle',
    place: placeOf(ranges, track.length),
    distanceM: spans.reduce((sum, { fromM, toM }) => sum + toM - fromM, 0),
    ...spans[0],
    repair: { type: 'cut', ranges },
  };
}

function placeOf(ranges: readonly IndexRange[], length: number): VehiclePlace {
  if (ranges.length > 1) return 'several';
  if (ranges[0].end === length) return 'end';
  return ranges[0].start === 0 ? 'start' : 'middle';
}
