import type { Speaker } from '@bike/logbook/pocket/ports';
import { i18n } from '@bike/messages/i18n';
import { speechOf } from '../cues/spoken';
import * as Speech from './speech-engine';
import { isInCall, whileDucked } from './speech-session';

/** An engine that has not begun by then never will, and the music must come back. */
const START_WITHIN_MS = 5_000;

function utter(text: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const waiting = setTimeout(cutShort, START_WITHIN_MS);
    function end(error?: Error): void {
      clearTimeout(waiting);
      signal.removeEventListener('abort', cutShort);
      if (error) reject(error);
      else resolve();
    }
    function cutShort(): void {
      Speech.stop().then(() => end(), end);
    }
    signal.addEventListener('abort', cutShort);
    Speech.speak(text, {
      language: i18n.locale,
      onStart: () => clearTimeout(waiting),
      onBoundary: () => void (isInCall() && cutShort()),
      onDone: () => end(),
      onStopped: () => end(),
      onError: end,
    });
  });
}

export const speaker: Speaker = {
  async say(announcement, units, signal) {
    const text = speechOf(announcement, units);
    if (text === null || isInCall()) return;
    await whileDucked(async () => (signal.aborted ? undefined : utter(text, signal)));
  },
};
