import type { Context } from '../context.ts';
import type { Follow } from '../follow/follow.ts';
import type { Guidance } from '../guidance/guidance.ts';
import { onDemand } from '../on-demand.ts';
import type { Recording } from '../recording/recording.ts';
import type { PocketPorts } from './ports.ts';

export interface RideFeatures {
  readonly recording: Recording;
  readonly follow: Follow;
  readonly guidance: Guidance;
}

/** What reaches a rider who is not looking: the voice and the lock screen. The recording never waits for either. */
export interface Pocket {
  /** Resolves once what is needed has been loaded, or has failed to. */
  ready(): Promise<unknown>;
}

export function createPocket(
  context: Context,
  { loadSpeaker, loadLockScreen }: PocketPorts,
  features: RideFeatures,
): Pocket {
  const { settings, changes } = context;
  const voice = onDemand(async () => {
    if (loadSpeaker) (await import('./voice.ts')).startVoice(context, await loadSpeaker(), features);
  });
  const lockScreen = onDemand(async () => {
    if (loadLockScreen)
      (await import('./lock-screen.ts')).startLockScreen(context, await loadLockScreen(), features);
  });

  const ready = (): Promise<unknown> =>
    Promise.allSettled([settings.current().voice && voice(), features.recording.current() && lockScreen()]);

  changes.subscribe(() => void ready());
  features.recording.subscribe(() => void ready());
  void ready();
  return { ready };
}
