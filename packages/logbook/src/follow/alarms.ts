import type { Haptic, Notice, RecordingPorts } from '../recording/ports.ts';
import type { RouteAlarm } from './companion.ts';

const NOTICE_ID = 'follow-route';

const ALARMS: Record<RouteAlarm, Omit<Notice, 'id'> & { haptic: Haptic }> = {
  left: { haptic: 'warning', title: 'You have left the route', body: 'Your ride is still being recorded.' },
  rejoined: { haptic: 'success', title: 'Back on the route', body: 'You are following it again.' },
};

export interface Alarms {
  raise(alarm: RouteAlarm): void;
  withdraw(): void;
}

/** Neither fails nor waits: a refused notification must not hold up a recording. */
export function createAlarms({ notifier, haptics }: Pick<RecordingPorts, 'notifier' | 'haptics'>): Alarms {
  const ignore = (): void => undefined;
  return {
    raise(alarm) {
      const { haptic, ...words } = ALARMS[alarm];
      haptics.play(haptic);
      notifier.show({ id: NOTICE_ID, ...words }).catch(ignore);
    },
    withdraw: () => void notifier.cancel(NOTICE_ID).catch(ignore),
  };
}
