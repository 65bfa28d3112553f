import { nativeVoice } from '../../modules/voice';
import type { SpeechOptions } from './speech-engine';

let latest: { readonly id: string; readonly options: SpeechOptions } | null = null;
let count = 0;

nativeVoice.addListener('progress', ({ id, stage }) => {
  if (id !== latest?.id) return;
  const { onStart, onBoundary, onDone, onStopped, onError } = latest.options;
  if (stage === 'error') onError(new Error('The speech engine failed.'));
  else ({ start: onStart, word: onBoundary, done: onDone, stopped: onStopped })[stage]();
});

export function speak(text: string, options: SpeechOptions): void {
  latest = { id: String(++count), options };
  nativeVoice.speak(latest.id, text, options.language).catch(options.onError);
}

export const stop = (): Promise<void> => nativeVoice.stop();
