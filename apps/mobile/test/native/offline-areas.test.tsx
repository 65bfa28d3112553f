import { writeFile } from '@bike/logbook/files/transfer';
import { openDevice } from '@bike/logbook/testing/device';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { files } from '../../src/platform/files';
import { mapDisk } from '../../src/platform/map-disk';
import { mapSources } from '../../src/platform/map-sources';
import { TripMapSection } from '../../src/screens/offline-maps/TripMapSection';
import { press, renderScreen } from './support/render';

jest.mock('expo-file-system', () => require('./support/expo-file-system'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '9.8.7' } } }));

const LINE = { lat: [52.09, 52.1], lon: [5.1, 5.15] };

test('the folder that an engine is given is where tiles and empty glyph files are written', async () => {
  for (const [path, chunks] of [
    ['tiles/0/0/0.pbf', [Uint8Array.of(1)]],
    ['fonts/Sans/0-255.pbf', []],
  ])
    expect((await writeFile(files, `maps/${path}`, chunks)).uri).toBe(`${mapDisk.folderUri()}/${path}`);
  expect(await mapDisk.freeBytes()).toBe(2 ** 34);
});

test('requests name the app', () => {
  expect(mapSources.userAgent).toBe(`BikeTripRecorder/9.8.7 (${Platform.OS})`);
});

test('on mobile data Download map waits, until the rider says otherwise', async () => {
  const device = await openDevice(null);
  device.ports.network.set('metered');
  device.ports.mapDisk.free = 0;
  await renderScreen(device.logbook, () => <TripMapSection name="Commute" line={LINE} />);
  await press(/^Download map, Not covered offline · About \d+\sMB/);
  await screen.findByText('Waiting for Wi-Fi');
  await press('Use mobile data');
  await screen.findByText(/too little room for a map/);
  await device.dispose();
});
