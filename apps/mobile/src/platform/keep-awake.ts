import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForeground } from './foreground';

/** Keeps the screen on until the returned function is called. A device may refuse, as on low battery. */
export function keepAwake(): () => void {
  const tag = randomUUID();
  const activate = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => undefined);
  let activation = activate();
  // A browser drops the lock whenever its page is hidden.
  const stopWatching = onForeground(() => (activation = activate()));
  return () => {
    stopWatching();
    activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}
