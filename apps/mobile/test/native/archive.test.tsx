import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fillVariedLibrary, tripsOf } from '@bike/logbook/testing/archives';
import { openDevice } from '@bike/logbook/testing/device';
import { STRAVA_OUTCOME, stravaEntries, zipOf } from '@bike/logbook/testing/strava-archive';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { files } from '../../src/platform/files';
import { foreignFile } from '../../src/platform/foreign-file';
import { localFileOf } from '../../src/platform/local-file';
import { BulkImportScreen } from '../../src/screens/import/bulk/BulkImportScreen';
import { ExportEverythingScreen } from '../../src/screens/export/ExportEverythingScreen';
import { handOver } from '../../src/screens/import/handover';
import { contentProvider, File, Paths } from './support/expo-file-system';
import { renderScreen } from './support/render';

jest.mock('expo-file-system', () => require('./support/expo-file-system'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../src/platform/keep-awake', () => ({ keepAwake: () => () => undefined }));

/** Loading the readers and the gazetteer takes a while. */
const SLOW = { timeout: 60_000 };
let device;

beforeEach(async () => {
  device = await openDevice(null, { files });
});
afterEach(() => device.dispose());

test(
  'a Strava export is moved out of the cache, imported, and let go',
  async () => {
    contentProvider.set('content://downloads/1', zipOf(stravaEntries()));
    const offered = foreignFile('content://downloads/1', 'export_1.zip');
    await renderScreen(device.logbook, BulkImportScreen, { files: handOver([offered]) });
    const start = await screen.findByRole('button', { name: 'Import' }, SLOW);
    expect(existsSync(fileURLToPath((await offered.open()).uri))).toBe(false);

    await fireEvent.press(start);
    // The screen also takes indoor rides and what can be rescued, unless told otherwise.
    const names = [...STRAVA_OUTCOME.names, 'Trainer'];
    await screen.findByText(`${names.length} trips imported`, {}, SLOW);
    await screen.unmount();
    await device.logbook.outbox.idle();
    expect((await tripsOf(device)).map(({ name }) => name).sort()).toEqual(names.sort());
    expect(await files.list('imports')).toEqual([]);
  },
  SLOW.timeout,
);

test('a file that is not the app’s to move is copied', async () => {
  const theirs = new File(Paths.document, 'theirs.zip');
  theirs.create({ intermediates: true });
  writeFileSync(theirs.path, 'content');
  expect((await files.adopt('kept/0', localFileOf(theirs))).sizeBytes).toBe(7);
  expect(theirs.exists).toBe(true);
});

test(
  'Export everything hands one ZIP to the share sheet',
  async () => {
    await fillVariedLibrary(device.logbook);
    await renderScreen(device.logbook, ExportEverythingScreen);
    await fireEvent.press(screen.getByRole('button', { name: 'Make the archive' }));
    await fireEvent.press(await screen.findByRole('button', { name: 'Save the archive' }, SLOW));
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    const [uri, { mimeType }] = shareAsync.mock.calls[0];
    expect(mimeType).toBe('application/zip');
    const names = Object.keys(unzipSync(new Uint8Array(readFileSync(fileURLToPath(uri)))));
    expect(names.filter((name) => name.endsWith('.gpx'))).toHaveLength(5);
  },
  SLOW.timeout,
);
