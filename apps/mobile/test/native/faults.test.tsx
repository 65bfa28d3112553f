import { DAY_MS } from '@bike/core/time/durations';
import { TEST_NOW_MS } from '@bike/logbook/testing/clock';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Text } from 'react-native';
import { AppBoundary, ScreenBoundary } from '../../src/navigation/ScreenBoundary';
import { surviveUncaughtErrors } from '../../src/platform/uncaught-errors';
import { BikeScreen } from '../../src/screens/bikes/BikeScreen';
import { OverviewScreen } from '../../src/screens/overview/OverviewScreen';
import { RecentlyDeletedScreen } from '../../src/screens/recently-deleted/RecentlyDeletedScreen';
import { Button } from '../../src/ui/Button';
import { IconButton } from '../../src/ui/IconButton';
import { lazyComponent } from '../../src/ui/lazy-component';
import { press, renderScreen } from './support/render';

jest.mock('expo-network', () => require('./support/expo-network'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => require('./support/react-native-maps'));
jest.mock('@maplibre/maplibre-react-native', () => require('./support/maplibre-native'));

let device;
beforeEach(async () => (device = await openDevice(null)));
afterEach(async () => {
  jest.restoreAllMocks();
  await device.dispose();
});

const addTrip = (fields = {}) => device.logbook.trips.add(tripDraft({ ride: { points: 20 }, ...fields }));
const tap = async (name, timestamp) =>
  fireEvent.press(await screen.findByRole('button', { name }), {
    nativeEvent: { pageX: 250, pageY: 700, timestamp },
  });

test('a double tap presses a button once, and an icon button, which may step, twice', async () => {
  const [onSave, onNext] = [jest.fn(), jest.fn()];
  await renderScreen(device.logbook, () => (
    <>
      <Button label="Save" onPress={onSave} />
      <IconButton label="Next" icon={ChevronRight} onPress={onNext} />
    </>
  ));
  for (const atMs of [1000, 1100]) await tap('Save', atMs);
  for (const atMs of [2000, 2100]) await tap('Next', atMs);
  expect([onSave.mock.calls.length, onNext.mock.calls.length]).toEqual([1, 2]);
});

test('the second half of a double tap does not answer the question that the first half asked', async () => {
  await device.logbook.trips.remove([(await addTrip()).id]);
  const erase = jest.spyOn(device.logbook.trips, 'erase');
  await renderScreen(device.logbook, RecentlyDeletedScreen);
  await tap('Erase all', 3000);
  await tap('Erase', 3150);
  expect(erase).not.toHaveBeenCalled();
  await tap('Erase', 4000);
  await screen.findByText('Nothing deleted');
});

test('long work on many trips shows its progress, and can be cancelled', async () => {
  await device.logbook.trips.remove([(await addTrip()).id]);
  let signal;
  const { promise: stopped, resolve: stop } = Promise.withResolvers();
  jest.spyOn(device.logbook.repair, 'restoreOnce').mockImplementation((_, job) => {
    signal = job.signal;
    job.onProgress({ done: 4, total: 10 });
    return stopped;
  });
  await renderScreen(device.logbook, RecentlyDeletedScreen);
  await press('Restore all');
  await press('Restore');
  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
  await press('Cancel');
  expect(signal.aborted).toBe(true);
  await act(async () => stop());
  expect(screen.queryByText('Restoring 1 trip')).toBeNull();
});

test('a bike’s new name outlasts a full disk', async () => {
  await addTrip({ bike: 'Gravel' });
  await renderScreen(device.logbook, BikeScreen, { name: 'Gravel' });
  await press('Rename');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Road');
  device.ports.sql.failWrite(1);
  await press('Save');
  await screen.findByText(/storage is full/);
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  await screen.findByLabelText('Trips: 1');
  expect(await device.logbook.trips.bikes.list()).toMatchObject([{ name: 'Road' }]);
});

test('Overview pages by the span just chosen, before its figures have come', async () => {
  await addTrip({ ride: { points: 20, startMs: TEST_NOW_MS - 90 * DAY_MS } });
  await renderScreen(device.logbook, OverviewScreen);
  await screen.findByRole('button', { name: 'Previous week' });
  const period = jest.spyOn(device.logbook.overview, 'period').mockReturnValue(new Promise(() => {}));
  await fireEvent.press(screen.getByRole('radio', { name: 'Month' }));
  await press(/^Previous/);
  await press(/^Previous/);
  await waitFor(() => expect(period).toHaveBeenLastCalledWith('month', '2026-04-30', {}));
});

test('a screen that failed to load is loaded again at Try again, and not before', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const load = jest.fn(async () => () => <Text>Loaded</Text>).mockRejectedValueOnce(new Error('offline'));
  const Lazy = lazyComponent(load);
  await renderScreen(device.logbook, () => (
    <ScreenBoundary>
      <Lazy />
    </ScreenBoundary>
  ));
  await screen.findByText('This screen could not be shown');
  expect(load).toHaveBeenCalledTimes(1);
  await press('Try again');
  await screen.findByText('Loaded');
});

test('what throws outside every screen shows a way back too', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Header() {
    if (isBroken) throw new Error('broken');
    return <Text>Mended</Text>;
  }
  await render(
    <AppBoundary>
      <Header />
    </AppBoundary>,
  );
  isBroken = false;
  await press('Try again');
  await screen.findByText('Mended');
});

test('an uncaught error is reported and shown, but is not fatal to the process', () => {
  const [before, report, show] = [ErrorUtils.getGlobalHandler(), jest.fn(), jest.fn()];
  ErrorUtils.setGlobalHandler(report);
  surviveUncaughtErrors(show);
  const error = new Error('in a handler');
  ErrorUtils.reportFatalError(error);
  ErrorUtils.setGlobalHandler(before);
  expect([report.mock.calls, show.mock.calls]).toEqual([[[error, false]], [[error]]]);
});
