import { pathToFileURL } from 'node:url';
import { GAZETTEER_PATH } from '@bike/logbook/node/gazetteer-path';
import { Asset } from 'expo-asset';
import { placeNamer } from '../../src/platform/place-namer';

jest.mock('@bike/logbook/gazetteer.db', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => require('./support/expo-file-system'));
jest.mock('expo-sqlite', () => require('./support/expo-sqlite'));

test('the bundled gazetteer is read on first use, and only once', async () => {
  expect(Asset.fromModule).not.toHaveBeenCalled();
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({ localUri: pathToFileURL(GAZETTEER_PATH).href }),
  });
  const places = await Promise.all([placeNamer.nearest(52.52, 13.405), placeNamer.nearest(30, -40)]);
  expect(places).toMatchObject([{ name: 'Berlin', country: 'Germany' }, null]);
  expect(Asset.fromModule).toHaveBeenCalledTimes(1);
});
