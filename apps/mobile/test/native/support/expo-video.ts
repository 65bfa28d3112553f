// The native half of expo-video, whose own JavaScript runs unchanged above it:
// jest.mock('expo-video/build/ExpoVideo', () => require('./support/expo-video'))
import { Platform } from 'react-native';

/** Those that have not been released. */
export const players = new Set();

class VideoPlayer {
  status = 'idle';
  playing = false;
  listeners = new Map();

  constructor(source, useSynchronousReplace) {
    if (useSynchronousReplace && source?.uri.startsWith('ph://')) throw new Error('Load it asynchronously');
    this.uri = source?.uri;
    players.add(this);
  }
  play() {
    this.playing = true;
  }
  async replaceAsync({ uri }) {
    const load = () => {
      this.uri = uri;
      this.listeners.get('sourceChange')?.({ source: { uri } });
    };
    // iOS resolves first, and hands the video to the player later, on the main thread.
    if (Platform.OS === 'ios') setTimeout(load);
    else load();
  }
  async generateThumbnailsAsync() {
    return this.uri ? [{ release: jest.fn() }] : [];
  }
  addListener(name, listener) {
    this.listeners.set(name, listener);
    return { remove: () => this.listeners.delete(name) };
  }
  release() {
    players.delete(this);
  }
  fail() {
    this.status = 'error';
    this.listeners.get('statusChange')({ status: 'error', error: { message: 'Unsupported format' } });
  }
}

export default { VideoPlayer };
