import { signalOf } from '@bike/logbook/recording/live-ride';
import { allowsRecording } from '@bike/logbook/recording/readiness';
import type { Permissions } from '@bike/logbook/recording/readiness';
import { useEffect, useEffectEvent, useState } from 'react';
import { onForeground } from '../../platform/foreground';
import { useLogbook } from '../../state/use-logbook';

export interface PermissionState {
  /** Null until they are known. */
  readonly permissions: Permissions | null;
  /** Resolves to whether a ride can be recorded. */
  readonly request: () => Promise<boolean>;
  readonly requestAlways: () => Promise<void>;
}

/** Android's quick settings and a browser's site settings change access while the app stays in front. */
const CHECK_EVERY_MS = 3000;

/** Checked again whenever the app comes to the front, since the rider may have been in the system's settings. */
export function usePermissions(): PermissionState {
  const { recording, clock } = useLogbook();
  const { readiness } = recording;
  const [permissions, setPermissions] = useState<Permissions | null>(null);

  async function adopt(found: Permissions): Promise<void> {
    setPermissions(found);
    const ride = recording.current();
    const isStarved = ride && !ride.isRecovered && signalOf(ride, clock.nowMs()) !== 'good';
    // Updates that the system ended can only be restarted from the front.
    if (isStarved && ride.state !== 'stopping' && allowsRecording(found.location)) await recording.carryOn();
  }

  const check = useEffectEvent(
    (adoptWhen: 'always' | 'changed') =>
      void readiness
        .check()
        .then(async (found) => {
          if (adoptWhen === 'always' || found.location !== permissions?.location) await adopt(found);
        })
        .catch(() => undefined),
  );
  useEffect(() => {
    check('always');
    return onForeground(() => check('always'));
  }, []);
  useEffect(() => {
    const tick = (): void => {
      const ride = recording.current();
      // Fixes that arrive are proof enough.
      if (!ride || signalOf(ride, clock.nowMs()) !== 'good') check('changed');
      cancel = clock.after(CHECK_EVERY_MS, tick);
    };
    let cancel = clock.after(CHECK_EVERY_MS, tick);
    return () => cancel();
  }, [clock, recording]);

  return {
    permissions,
    async request() {
      const found = await readiness.request();
      await adopt(found);
      return allowsRecording(found.location);
    },
    async requestAlways() {
      await readiness.requestAlways();
      await adopt(await readiness.check());
    },
  };
}
