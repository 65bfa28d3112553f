import { generateFixes, ride } from '@bike/core/testing/fixes';
import '../../src/platform/location-task';
import { getLogbook } from '../../src/state/logbook-instance';
import { phone } from './support/location-phone';

jest.mock('expo-location', () => require('./support/location-phone').location);
jest.mock('expo-task-manager', () => require('./support/location-phone').taskManager);
jest.mock('expo-notifications', () => require('./support/location-phone').notifications);
jest.mock('expo-device', () => require('./support/location-phone').device);
jest.mock('expo-sqlite', () => require('./support/expo-sqlite'));
jest.mock('expo-file-system', () => require('./support/expo-file-system'));
jest.mock('expo-network', () => require('./support/expo-network'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../../src/platform/health-ports', () => ({
  healthPorts: require('@bike/logbook/testing/health-ports').healthTestPorts(),
}));
jest.mock('../../src/platform/media-ports', () => ({
  mediaPorts: require('@bike/logbook/testing/media-ports').mediaTestPorts(),
}));

const launches = [];
afterAll(() => Promise.all(launches.map((logbook) => logbook.close())));

/** On Android a batch's task ends only when the next arrives, so an empty one follows. */
async function deliverInBatches(fixes) {
  const tasks = [];
  for (let i = 0; i < fixes.length; i += 15) tasks.push(phone.deliver(fixes.slice(i, i + 15)));
  void phone.deliver([]);
  await Promise.all(tasks);
}

test('check 2: two minutes with the screen locked, and no screen mounted, save a trip that moved', async () => {
  const logbook = await getLogbook();
  launches.push(logbook);
  const { recording } = logbook;
  const told = jest.fn();
  const stopWatching = recording.readiness.watchPermissions(told);
  expect(await recording.readiness.request()).toBe(true);
  stopWatching();
  expect(told).toHaveBeenLastCalledWith({ location: 'always', areNoticesRefused: false });
  expect(phone.notices).toBe('granted');
  await recording.start();
  expect(phone.updates.options).toMatchObject({
    accuracy: 6,
    distanceInterval: 0,
    timeInterval: 1000,
    activityType: 3,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { killServiceOnDestroy: false },
  });

  await phone.fail();
  await deliverInBatches(generateFixes([ride(120)], { startMs: Date.now(), reports: 'nothing' }));
  expect(phone.scheduled.get('recording-watchdog').trigger).toEqual({
    type: 'timeInterval',
    seconds: 180,
    channelId: phone.channels[0],
  });

  await recording.stop();
  const { id } = await recording.save('Locked');
  const trip = await logbook.trips.get(id);
  expect(trip).toMatchObject({ name: 'Locked', movingS: 120, pointCount: 121 });
  expect([trip.distanceM, trip.minElevM].map(Math.round)).toEqual([720, 60]);
  expect([phone.updates, phone.scheduled.size]).toEqual([null, 0]);
});

test('woken after a kill, the task opens the database by itself and records on, in the rider’s language', async () => {
  await (await getLogbook()).recording.start();
  await (await getLogbook()).settings.update({ language: 'de' });
  const fixes = generateFixes([ride(90)], { startMs: Date.now() });
  await deliverInBatches(fixes.slice(0, 30));

  // A new process: the app's modules start afresh, while the phone and its files stay.
  const [sqlite, device] = [require('./support/expo-sqlite'), require('./support/location-phone')];
  const fileSystem = require('./support/expo-file-system');
  jest.resetModules();
  jest.doMock('./support/expo-sqlite', () => sqlite);
  jest.doMock('./support/expo-file-system', () => fileSystem);
  jest.doMock('./support/location-phone', () => device);
  require('../../src/platform/location-task');
  await deliverInBatches(fixes.slice(30));
  const woken = await require('../../src/state/logbook-instance').getLogbook();
  launches.push(woken);
  expect(woken).not.toBe(launches[0]);
  expect(woken.recording.current()).toMatchObject({ isRecovered: true, movingS: 90 });
  expect(phone.scheduled.get('recording-watchdog').content.title).toBe('Aufzeichnung womöglich gestoppt');
});
