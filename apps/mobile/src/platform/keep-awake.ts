import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForeground } from './foreground';

/** Android cannot release a tag once the app is swiped away, and then ignores new tags until it is released. */
const spentTags = new Set<string>();

async function releaseSpentTags(): Promise<void> {
  await Promise.allSettled(
    [...spentTags].map(async (tag) => {
      await deactivateKeepAwake(tag);
      spentTags.delete(tag);
    }),
  );
}

/** Keeps the screen on until the returned function is called. A device may refuse, as on low battery. */
export function keepAwake(): () => void {
  const tag = randomUUID();
  const activate = (): Promise<void> =>
    releaseSpentTags()
      .then(() => activateKeepAwakeAsync(tag))
      .catch(() => undefined);
  let activation = activate();
  // A browser drops the lock whenever its page is hidden.
  const stopWatching = onForeground(() => (activation = activate()));
  return () => {
    stopWatching();
    void activation.then(() => spentTags.add(tag)).then(releaseSpentTags);
  };
}
