import { timeoutManager } from '@tanstack/react-query';
import { Platform } from 'react-native';

// A toast would go on sliding after its test had ended.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

// The query cache's clean-up timers would keep Jest running for minutes after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, ms) => setInterval(callback, ms).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// Stand-ins for the native halves of the libraries that every screen rests on.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// jest-expo has stand-ins for all sensors but this one, which only Android has.
jest.mock('expo-sensors/build/ExpoLightSensor', () => ({}));
jest.mock('../../../modules/zlib', () => require('./zlib-module'));
