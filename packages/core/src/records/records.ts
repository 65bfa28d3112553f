import { vehicleSteps } from '../repair/vehicle.ts';
import type { Figures } from '../track/ride.ts';
import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';
import { credibleClimbSteps } from './credible-climb.ts';
import { straySteps } from './stray-points.ts';
import { fastestSteps, stretchSteps } from './stretches.ts';

export const SPRINT_DISTANCES_M = {
  fastest10Km: 10_000,
  fastest20Km: 20_000,
  fastest40Km: 40_000,
  fastest100Km: 100_000,
} as const;
export type Sprint = keyof typeof SPRINT_DISTANCES_M;
const SPRINTS = Object.keys(SPRINT_DISTANCES_M) as Sprint[];

export const RECORD_KINDS = ['longestRide', 'biggestClimb', ...SPRINTS] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** What one ride offers for each record: metres, or seconds for a sprint. */
export type Efforts = Partial<Record<RecordKind, number>>;

/** A ride keeps its own figure, so that both read the same, unless cleaning takes more than this share off. */
const TOLERATED_SHARE = 0.03;

export function isSprint(kind: RecordKind): kind is Sprint {
  return kind in SPRINT_DISTANCES_M;
}

export function* effortSteps(
  ride: Pick<Survey, 'track' | 'distancesM' | 'heightsM'>,
  figures: Pick<Figures, 'distanceM' | 'elevGainM'>,
): Steps<Efforts> {
  const spikes = yield* straySteps(ride);
  const driven = yield* vehicleSteps(ride.track, spikes);
  const stretches = yield* stretchSteps(ride, spikes, driven);
  const riddenM = stretches.reduce((sum, { metres }) => sum + metres[metres.length - 1], 0);
  const efforts: [RecordKind, number][] = [
    ['longestRide', cleaned(figures.distanceM, riddenM)],
    [
      'biggestClimb',
      cleaned(figures.elevGainM ?? 0, yield* credibleClimbSteps(ride, [...spikes, ...driven])),
    ],
  ];
  for (const kind of SPRINTS) {
    let bestS = Infinity;
    for (const each of stretches)
      bestS = Math.min(bestS, yield* fastestSteps(each, SPRINT_DISTANCES_M[kind]));
    efforts.push([kind, bestS]);
  }
  return Object.fromEntries(efforts.filter(([, value]) => value > 0 && value < Infinity));
}

function cleaned(stated: number, credible: number): number {
  return credible < stated * (1 - TOLERATED_SHARE) ? credible : stated;
}
