import type { Context } from './context.ts';
import type { Facts } from './facts/facts.ts';
import type { Garage } from './garage/garage.ts';
import type { Goals } from './goals/goals.ts';
import type { ManualRides } from './manual/manual.ts';
import type { Maps } from './maps/maps.ts';
import { onDemand } from './on-demand.ts';
import type { OnDemand } from './on-demand.ts';
import type { RecordingPorts } from './recording/ports.ts';
import type { Repairs } from './repair/repair.ts';
import type { Segments } from './segments/segments.ts';
import type { Storage } from './storage/usage.ts';
import type { Tours } from './tours/tours.ts';
import type { Training } from './training/training.ts';

/** What neither a ride nor the first screen needs. */
export interface LazyFeatures {
  readonly facts: OnDemand<Facts>;
  readonly garage: OnDemand<Garage>;
  readonly goals: OnDemand<Goals>;
  readonly manualRides: OnDemand<ManualRides>;
  readonly segments: OnDemand<Segments>;
  readonly storage: OnDemand<Storage>;
  readonly tours: OnDemand<Tours>;
  readonly training: OnDemand<Training>;
}

export function lazyFeatures(
  context: Context,
  ports: RecordingPorts,
  { maps, repair }: { maps: Maps; repair: Repairs },
): LazyFeatures {
  const features: LazyFeatures = {
    facts: onDemand(async () => {
      const [segments, training] = await Promise.all([features.segments(), features.training()]);
      return (await import('./facts/facts.ts')).createFacts({ ...context, segments, training });
    }),
    garage: onDemand(async () => (await import('./garage/garage.ts')).openGarage(context, ports)),
    goals: onDemand(async () => (await import('./goals/goals.ts')).openGoals(context)),
    manualRides: onDemand(async () =>
      (await import('./manual/manual.ts')).createManualRides(context, repair),
    ),
    segments: onDemand(async () => (await import('./segments/segments.ts')).createSegments(context)),
    storage: onDemand(async () => (await import('./storage/usage.ts')).createStorage(context, maps)),
    tours: onDemand(async () => (await import('./tours/tours.ts')).createTours(context)),
    training: onDemand(async () => (await import('./training/training.ts')).createTraining(context)),
  };
  return features;
}
