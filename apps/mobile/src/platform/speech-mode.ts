import type { AudioMode } from 'expo-audio';

/** Over the music, with the ringer off, and with the screen locked. */
export const SPEECH_MODE: Partial<AudioMode> = {
  interruptionMode: 'duckOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};
