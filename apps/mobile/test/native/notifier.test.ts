import { notifier } from '../../src/platform/notifier';
import { phone } from './support/location-phone';

jest.mock('expo-notifications', () => require('./support/location-phone').notifications);

test('putting a warning off takes it from the screen, where it would stay for the rest of the ride', async () => {
  phone.reset({ showing: new Set(['watchdog', 'other']) });
  await notifier.schedule({ id: 'watchdog', title: 'Recording may have stopped', body: '' }, 180);
  expect([[...phone.scheduled.keys()], [...phone.showing]]).toEqual([['watchdog'], ['other']]);
});
