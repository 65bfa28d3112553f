// The native half of expo-video, whose own JavaScript runs unchanged above it:
// jest.mock('expo-video/build/ExpoVideo', () => require('./support/expo-video'))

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
    this.uri = uri;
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
