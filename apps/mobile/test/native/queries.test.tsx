import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LogbookProvider } from '../../src/state/LogbookProvider';
import { useTrip } from '../../src/state/use-trip';

let device;
let trip;
let namesShown;
beforeEach(async () => {
  device = await openDevice(null);
  trip = await device.logbook.trips.add(tripDraft({ name: 'First' }));
  namesShown = new Set();
});
afterEach(() => device.dispose());

function TripName() {
  const { data } = useTrip(trip.id);
  if (data) namesShown.add(data.name);
  return <Text>{data?.name}</Text>;
}

const app = (isOpen) => <LogbookProvider logbook={device.logbook}>{isOpen && <TripName />}</LogbookProvider>;
const rename = (name) => act(() => device.logbook.trips.edit(trip.id, { name }));

async function namesOnReopening(name) {
  namesShown.clear();
  await screen.rerender(app(true));
  await screen.findByText(name);
  return [...namesShown];
}

test('a screen never opens on what changed while it was closed', async () => {
  await render(app(true));
  await screen.findByText('First');
  await screen.rerender(app(false));
  await rename('Second');
  expect(await namesOnReopening('Second')).toEqual(['Second']);
});

test('nor on what changed just before it closed, while refreshes were resting', async () => {
  await render(app(true));
  await rename('Second');
  await screen.findByText('Second');
  await rename('Third');
  await screen.rerender(app(false));
  expect(await namesOnReopening('Third')).toEqual(['Third']);
});
