// The native halves of expo-speech, expo-audio and the app's calls and voice modules, as their sources behave.
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

export const sound = {
  reset(settings = {}) {
    Object.assign(sound, {
      isInCall: false,
      /** The engine takes an utterance and never begins. */
      isEngineDead: false,
      /** iOS refuses to close a session so often, while the synthesiser still holds it. */
      refusals: 0,
      /** On Android expo-speech has then shut its engine down. */
      isSwipedAway: false,
      mode: null,
      holdsFocus: false,
      utterance: null,
      said: [],
      ...settings,
    });
  },
  music: () =>
    !sound.holdsFocus ? 'loud' : sound.mode?.interruptionMode === 'duckOthers' ? 'low' : 'stopped',
  end(callback = 'onDone', error = undefined) {
    const options = sound.utterance;
    sound.utterance = null;
    options?.[callback](error);
  },
};

const engine = {
  speak(text, options) {
    if (sound.isEngineDead) return;
    // iOS activates the app's session by itself, and Android takes no focus.
    sound.holdsFocus ||= isIos;
    sound.said.push({ text, language: options.language, music: sound.music() });
    sound.utterance = options;
    options.onStart();
  },
  stop: async () => sound.end('onStopped'),
};

export const speech = {
  ...engine,
  speak: (text, options) => (!isIos && sound.isSwipedAway) || engine.speak(text, options),
};

const STAGES = {
  onStart: 'start',
  onBoundary: 'word',
  onDone: 'done',
  onStopped: 'stopped',
  onError: 'error',
};
let onProgress;

export const voice = {
  nativeVoice: {
    addListener: (_event, listener) => (onProgress = listener),
    async speak(id, text, language) {
      const reports = Object.entries(STAGES).map(([name, stage]) => [name, () => onProgress({ id, stage })]);
      engine.speak(text, { language, ...Object.fromEntries(reports) });
    },
    stop: engine.stop,
  },
};

export const audio = {
  setAudioModeAsync: async (mode) => void (sound.mode = mode),
  async setIsAudioActiveAsync(isActive) {
    if (!isActive && sound.refusals-- > 0) throw new Error('Session deactivation failed');
    if (isIos) sound.holdsFocus = isActive;
  },
  createAudioPlayer: () => ({
    play: () => (sound.holdsFocus = true),
    release: () => (sound.holdsFocus = false),
  }),
};

export const calls = { nativeCalls: { isInCall: () => sound.isInCall } };
