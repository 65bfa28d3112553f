import type { Haptic, Haptics } from '@bike/logbook/recording/ports';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const PATTERNS: Record<Haptic, () => Promise<void>> = {
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  resume: () => impactAsync(ImpactFeedbackStyle.Heavy),
  pause: () => impactAsync(ImpactFeedbackStyle.Medium),
  stop: () => impactAsync(ImpactFeedbackStyle.Rigid),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  play: (haptic) => void PATTERNS[haptic]().catch(() => undefined),
};
