import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { nativeCalls } from '../../modules/calls';
import { SPEECH_MODE } from './speech-mode';

/** The synthesiser reports its end before it has let go of the session, which until then refuses to close. */
const LET_GO_MS = 300;

export const isInCall = (): boolean => nativeCalls.isInCall();

/** The music stays low for as long as the session is active. */
export async function whileDucked(speak: () => Promise<void>): Promise<void> {
  // Each time, since playing a video sets another mode.
  await setAudioModeAsync(SPEECH_MODE);
  await setIsAudioActiveAsync(true);
  try {
    await speak();
  } finally {
    await setIsAudioActiveAsync(false).catch(async () => {
      await new Promise((resolve) => setTimeout(resolve, LET_GO_MS));
      await setIsAudioActiveAsync(false);
    });
  }
}
