import { keepAwake } from '../../src/platform/keep-awake';

// As on Android: only the first tag sets the window's flag, and nothing works without a window.
const mockPhone = { window: { isKeptOn: false }, tags: new Set() };
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockPhone.tags.size === 0) mockPhone.window.isKeptOn = true;
    mockPhone.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!mockPhone.window) throw new Error('The current activity is no longer available');
    mockPhone.tags.delete(tag);
    if (mockPhone.tags.size === 0) mockPhone.window.isKeptOn = false;
  },
}));
jest.mock('../../src/platform/foreground', () => ({ onForeground: () => () => undefined }));

const settled = () => new Promise((resolve) => setImmediate(resolve));

test('the screen stays on again after the app was swiped away and reopened', async () => {
  const releaseFirst = keepAwake();
  await settled();
  mockPhone.window = null;
  releaseFirst();
  await settled();

  mockPhone.window = { isKeptOn: false };
  const releaseSecond = keepAwake();
  await settled();
  expect(mockPhone.window.isKeptOn).toBe(true);
  releaseSecond();
  await settled();
  expect(mockPhone.window.isKeptOn).toBe(false);
});
