import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import silence from '../../assets/silence.wav';
import { nativeCalls } from '../../modules/calls';
import { SPEECH_MODE } from './speech-mode';

export const isInCall = (): boolean => nativeCalls.isInCall();

/** Speech takes no audio focus, so a player of silence holds it. */
export async function whileDucked(speak: () => Promise<void>): Promise<void> {
  await setAudioModeAsync(SPEECH_MODE);
  const player = createAudioPlayer(silence);
  try {
    player.loop = true;
    player.play();
    await speak();
  } finally {
    player.release();
  }
}
