import { impactAsync, notificationAsync } from 'expo-haptics';
import { haptics } from '../../src/platform/haptics';
import { notifier } from '../../src/platform/notifier';
import { phone } from './support/location-phone';

jest.mock('expo-notifications', () => require('./support/location-phone').notifications);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('putting a warning off takes it from the screen, where it would stay for the rest of the ride', async () => {
  phone.reset({ showing: new Set(['recording-watchdog', 'other']) });
  await notifier.schedule({ kind: 'recording-died' }, 180);
  expect([[...phone.scheduled.keys()], [...phone.showing]]).toEqual([['recording-watchdog'], ['other']]);
});

test('a warning becomes a notification, which the next of its topic replaces, and a press does not', async () => {
  phone.reset();
  const titles = () => [...phone.scheduled.values()].map(({ content }) => content.title);
  await notifier.present({ kind: 'paused', isAuto: false });
  await notifier.present({ kind: 'storage-problem', problem: 'disk-full' });
  await notifier.present({ kind: 'off-route' });
  expect(titles()).toEqual(['Storage is full', 'You have left the route']);
  await notifier.present({ kind: 'back-on-route' });
  await notifier.withdraw('storage');
  expect(titles()).toEqual(['Back on the route']);
});

test('a turn reaches a locked screen in words, and goes once it is taken', async () => {
  phone.reset();
  const then = { kind: 'roundabout', exit: 2, street: null };
  await notifier.present({ kind: 'turn', turn: { kind: 'left', street: 'Mill Lane', then } });
  expect([...phone.scheduled.values()].map(({ content }) => content)).toMatchObject([
    { title: 'Turn left', body: 'Turn left onto Mill Lane. Then: At the roundabout, take exit 2' },
  ]);
  await notifier.withdraw('turn');
  expect(phone.scheduled.size).toBe(0);
});

test('presses are felt as knocks, and news as patterns', async () => {
  for (const kind of [
    'started',
    'paused',
    'resumed',
    'stopped',
    'off-route',
    'back-on-route',
    'turn',
    'saved',
  ])
    await haptics.present({ kind });
  expect(impactAsync.mock.calls.flat()).toEqual(['heavy', 'medium', 'heavy', 'rigid', 'heavy']);
  expect(notificationAsync.mock.calls.flat()).toEqual(['warning', 'success', 'success']);
});
