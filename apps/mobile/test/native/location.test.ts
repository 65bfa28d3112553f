import { Linking, Platform } from 'react-native';
import { location } from '../../src/platform/location';
import { phone } from './support/location-phone';

jest.mock('expo-location', () => require('./support/location-phone').location);
jest.mock('expo-device', () => require('./support/location-phone').device);

beforeEach(() => Linking.openSettings.mockClear());

test('"Allow always" leaves it at the system’s prompt, also when the rider says no', async () => {
  phone.reset({ background: 'undetermined', answer: 'denied' });
  await location.requestAlways();
  expect([phone.background, Linking.openSettings.mock.calls.length]).toEqual(['denied', 0]);
});

test('"Allow always" opens the settings at the first press once the system will not ask again', async () => {
  phone.reset({ background: Platform.OS === 'ios' ? 'undetermined' : 'denied', hasShownAlwaysPrompt: true });
  await location.requestAlways();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the position is watched with GPS alone, without asking for more', () => {
  phone.reset({ hasNetworkLocation: false });
  location.watch(() => {});
  expect(phone.isWatched).toBe(true);
});
