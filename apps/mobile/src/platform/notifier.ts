import { topicOf } from '@bike/logbook/cues/cue';
import type { Cue } from '@bike/logbook/cues/cue';
import type { CuePresenter } from '@bike/logbook/cues/ports';
import type { NoticeAccess } from '@bike/logbook/recording/ports';
import { i18n } from '@bike/messages/i18n';
import * as Notifications from 'expo-notifications';
import { wordsOf } from '../cues/wording';

const CHANNEL = 'ride-alerts';

// While the app is in front its screen may be in a pocket, so a notice shows there too. Android needs the sound for that.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const idOf = (topic: string): string => `recording-${topic}`;

async function post(cue: Cue, trigger: Notifications.NotificationTriggerInput): Promise<void> {
  const words = wordsOf(cue);
  if (!words) return;
  await Notifications.scheduleNotificationAsync({
    identifier: idOf(topicOf(cue)),
    content: { ...words, sound: true },
    trigger,
  });
}

export const noticeAccess: NoticeAccess = {
  async request() {
    // Android asks only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('Ride alerts'),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },
  async isRefused() {
    // Not by `status`, which Android gives as denied before it has ever asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return !granted && !canAskAgain;
  },
};

export const notifier: CuePresenter = {
  present: (cue) => post(cue, { channelId: CHANNEL }),
  async schedule(cue, seconds) {
    await post(cue, {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds,
      channelId: CHANNEL,
    });
    // Scheduling replaces one that waits, but not one that is showing.
    await Notifications.dismissNotificationAsync(idOf(topicOf(cue)));
  },
  async withdraw(topic) {
    await Notifications.cancelScheduledNotificationAsync(idOf(topic));
    await Notifications.dismissNotificationAsync(idOf(topic));
  },
};
