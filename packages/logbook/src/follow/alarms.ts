import type { Haptic, Notice, RecordingPorts } from '../recording/ports.ts';
import type { RouteEvent } from './companion.ts';

const NOTICE_ID = 'follow-route';

const ALARMS: Record<Exclude<RouteEvent, 'arrived'>, Omit<Notice, 'id'> & { haptic: Haptic }> = {
  left: { haptic: 'warning', title: 'You have left the route', body: 'Your ride is still being recorded.' },
  rejoined: { haptic: 'success', title: 'Back on the route', body: 'You are following it again.' },
};

export interface Alarms {
  tell(event: RouteEvent): void;
  withdraw(): void;
}

/** Neither fails nor waits: a refused notification must not hold up a recording. */
export function createAlarms({ notifier, haptics }: Pick<RecordingPorts, 'notifier' | 'haptics'>): Alarms {
  const ignore = (): void => undefined;
  const withdraw = (): void => void notifier.cancel(NOTICE_ID).catch(ignore);
  return {
    tell(event) {
      if (event === 'arrived') return withdraw();
      const { haptic, ...words } = ALARMS[event];
      haptics.play(haptic);
      notifier.show({ id: NOTICE_ID, ...words }).catch(ignore);
    },
    withdraw,
  };
}
