import type { Fix } from '@bike/core/recorder/fix';
import { RiderError } from '../errors.ts';
import type { ActiveRide } from './active-ride.ts';
import type { DeviceFix, RecordingPorts } from './ports.ts';
import { allowsRecording } from './readiness.ts';

interface FeedListener {
  readonly onFixes: (fixes: readonly DeviceFix[]) => void;
  readonly onDemoFixes: (fixes: readonly Fix[]) => void;
  /** Only a demo ride runs out. */
  readonly onEnd: () => void;
}

export interface Feed {
  start(ride: ActiveRide): Promise<void>;
  stop(): Promise<void>;
}

/** Where a ride's fixes come from: the device, or the demo ride. */
export function createFeed(
  { location, demoRide }: RecordingPorts,
  { onFixes, onDemoFixes, onEnd }: FeedListener,
): Feed {
  let stopDemo: (() => void) | undefined;
  return {
    async start(ride) {
      const { isDemo, startedAtMs } = ride.journal.session;
      stopDemo?.();
      if (isDemo) {
        stopDemo = demoRide?.play(startedAtMs, ride.latestMs(), onDemoFixes, onEnd);
        return;
      }
      if (ride.course.progress().isIndoor) {
        // Its fixes are dropped. Where location is allowed, the updates keep the app alive behind a locked screen.
        const keepAlive = async (): Promise<void> =>
          allowsRecording(await location.access()) ? location.start(onFixes) : undefined;
        return keepAlive().catch(() => undefined);
      }
      await location.start(onFixes).catch((cause: unknown) => {
        throw new RiderError(
          { code: 'location-not-started' },
          {
            cause,
          },
        );
      });
    },
    async stop() {
      stopDemo?.();
      // If updates go on, the next batch finds no ride and tries again.
      await location.stop().catch(() => undefined);
    },
  };
}
