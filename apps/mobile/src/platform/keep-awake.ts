import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const TAG = 'record';

/** Keeps the screen on until the returned function is called. A device may refuse, as on low battery. */
export function keepAwake(): () => void {
  const activate = (): Promise<void> => activateKeepAwakeAsync(TAG).catch(() => undefined);
  let activation = activate();
  // A browser drops the lock whenever its page is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') activation = activate();
  });
  return () => {
    subscription.remove();
    activation.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
  };
}
