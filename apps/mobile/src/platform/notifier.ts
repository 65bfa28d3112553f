import type { Notice, Notifier } from '@bike/logbook/recording/ports';
import * as Notifications from 'expo-notifications';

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

async function post(
  { id, title, body }: Notice,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger,
  });
}

export const notifier: Notifier = {
  async requestAccess() {
    // Android asks only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Ride alerts',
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
  show: (notice) => post(notice, { channelId: CHANNEL }),
  async schedule(notice, seconds) {
    await post(notice, {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds,
      channelId: CHANNEL,
    });
    // Scheduling replaces one that waits, but not one that is showing.
    await Notifications.dismissNotificationAsync(notice.id);
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};
