import { DAY_MS } from '@bike/core/time/durations';
import { TEST_NOW_MS } from '@bike/logbook/testing/clock';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notifier } from '../../src/platform/notifier';
import { OverviewScreen } from '../../src/screens/overview/OverviewScreen';
import { phone } from './support/location-phone';
import { renderScreen } from './support/render';

jest.mock('expo-network', () => require('./support/expo-network'));
jest.mock('expo-notifications', () => require('./support/location-phone').notifications);
jest.mock('react-native-maps', () => require('./support/react-native-maps'));
jest.mock('@maplibre/maplibre-react-native', () => require('./support/maplibre-native'));

let device;
beforeEach(async () => (device = await openDevice(null, { cuePresenters: [notifier] })));
afterEach(() => device.dispose());

const ride = (name, daysAgo, points) =>
  device.logbook.trips.add(
    tripDraft({ name, bike: 'Road', ride: { points, startMs: TEST_NOW_MS - daysAgo * DAY_MS } }),
  );

test('a year’s heading never stands over a week’s records, however slowly its own come', async () => {
  await ride('Short', 0.2, 100);
  await ride('Long', 60, 300);
  await renderScreen(device.logbook, OverviewScreen);
  await screen.findByRole('button', { name: /^Longest ride.*Short/s });

  const { overview } = device.logbook;
  const { records } = overview;
  const { promise: released, resolve: release } = Promise.withResolvers();
  const slowRecords = jest
    .spyOn(overview, 'records')
    .mockImplementation((of) => released.then(() => records(of)));
  await fireEvent.press(screen.getByRole('radio', { name: 'Year' }));
  await waitFor(() => expect(slowRecords).toHaveBeenCalled());
  expect(screen.queryByText('Best of the year')).toBeNull();

  release();
  await screen.findByText('Best of the year');
  expect(screen.getByRole('button', { name: /^Longest ride.*Long/s })).toBeTruthy();
  await screen.findByText(/^An Eddington number of 1 /);
});

test('a worn part becomes a notification, and a date waits with the system beside it', async () => {
  phone.reset();
  const garage = await device.logbook.garage();
  const part = { bike: 'Road', sinceDay: '2026-06-01', extraM: 0, everyM: null, everyMonths: null };
  await garage.savePart({ ...part, name: 'Sealant', everyMonths: 1 });
  await garage.savePart({ ...part, name: 'Chain', everyM: 100 });
  await ride('Spin', 0.2, 100);
  await device.logbook.reminders.idle();
  expect([...phone.scheduled.values()]).toMatchObject([
    { content: { title: 'Service is due', body: 'Sealant · Road' }, trigger: { seconds: 331 * 3600 } },
    { content: { title: 'Service is due', body: 'Chain · Road' } },
  ]);
});
