import type { Cue } from '@bike/logbook/cues/cue';
import type { CuePresenter } from '@bike/logbook/cues/ports';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const heavy = (): Promise<void> => impactAsync(ImpactFeedbackStyle.Heavy);
const warning = (): Promise<void> => notificationAsync(NotificationFeedbackType.Warning);
const success = (): Promise<void> => notificationAsync(NotificationFeedbackType.Success);

const PATTERNS: Record<Cue['kind'], () => Promise<void>> = {
  started: heavy,
  resumed: heavy,
  paused: () => impactAsync(ImpactFeedbackStyle.Medium),
  stopped: () => impactAsync(ImpactFeedbackStyle.Rigid),
  saved: success,
  'riding-while-paused': warning,
  'riding-while-stopped': warning,
  'recording-died': warning,
  'storage-problem': warning,
  'part-worn': warning,
  'service-date': warning,
  'off-route': warning,
  'back-on-route': success,
  lap: success,
  vehicle: warning,
  turn: heavy,
};

export const haptics: CuePresenter = { present: (cue) => PATTERNS[cue.kind]() };
