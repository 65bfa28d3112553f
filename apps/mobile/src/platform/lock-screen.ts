import type { LockScreen, RideCard } from '@bike/logbook/pocket/ports';
import { i18n } from '@bike/messages/i18n';
import { wordTurn } from '@bike/messages/turns';
import * as Notifications from 'expo-notifications';
import { STATUS_LOOKS } from '../screens/record/status-look';
import { formatIn } from '../ui/use-format';

// Android's. The notification of expo-location's service has no buttons and cannot be updated, so this is a second one.

const ID = 'ride-card';

/** In which language the channel and the buttons were last named. */
let namedIn: string | null = null;

async function register(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ID, {
    name: i18n.t('Ride under way'),
    // A lower one is hidden on many lock screens.
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  for (const [identifier, buttonTitle] of [
    ['pause', i18n.t('Pause')],
    ['resume', i18n.t('Resume')],
  ]) {
    const button = { identifier, buttonTitle, options: { opensAppToForeground: false } };
    await Notifications.setNotificationCategoryAsync(identifier, [button]);
  }
  namedIn = i18n.locale;
}

function wordsOf({ state, distanceM, movingS, next, units }: RideCard): { title: string; body: string } {
  const format = formatIn(units);
  return {
    title: i18n.t('{distance} · {time}', {
      distance: format.distance(distanceM),
      time: format.clock(movingS),
    }),
    body:
      next && state === 'recording'
        ? i18n.t('In {distance}: {turn}', {
            distance: format.shortDistance(next.inM),
            turn: wordTurn(next.turn),
          })
        : STATUS_LOOKS[state].word(),
  };
}

export const lockScreen: LockScreen = {
  async show(card) {
    if (namedIn !== i18n.locale) await register();
    const categoryIdentifier = card.state === 'paused' ? 'resume' : 'pause';
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: { ...wordsOf(card), categoryIdentifier, sticky: true, autoDismiss: false, sound: false },
      trigger: { channelId: ID },
    });
  },
  hide: () => Notifications.dismissNotificationAsync(ID),
  onPress(listener) {
    Notifications.addNotificationResponseReceivedListener(({ actionIdentifier: button }) => {
      if (button === 'pause' || button === 'resume') listener(button);
    });
  },
};
