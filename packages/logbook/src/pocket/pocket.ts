import type { Context } from '../context.ts';
import type { Follow } from '../follow/follow.ts';
import type { Guidance } from '../guidance/guidance.ts';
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
  const loading: { voice?: Promise<void>; lockScreen?: Promise<void> } = {};

  function load(part: keyof typeof loading, start: () => Promise<void>): void {
    loading[part] ??= start().catch(() => undefined);
  }

  function loadWhatIsNeeded(): void {
    if (loadSpeaker && settings.current().voice)
      load('voice', async () =>
        (await import('./voice.ts')).startVoice(context, await loadSpeaker(), features),
      );
    if (loadLockScreen && features.recording.current())
      load('lockScreen', async () =>
        (await import('./lock-screen.ts')).startLockScreen(context, await loadLockScreen(), features),
      );
  }

  changes.subscribe(loadWhatIsNeeded);
  features.recording.subscribe(loadWhatIsNeeded);
  loadWhatIsNeeded();
  return { ready: () => Promise.all(Object.values(loading)) };
}
