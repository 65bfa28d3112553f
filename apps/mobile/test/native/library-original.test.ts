import { generateMp4 } from '@bike/core/testing/media-files';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from '../../src/platform/files';
import { mediaLibrary } from '../../src/platform/media-library';
import { phone, shoot } from './support/expo-media-library';

jest.mock('expo-file-system', () => require('./support/expo-file-system'));
jest.mock('expo-file-system/legacy', () => require('./support/expo-file-system-legacy'));
jest.mock('expo-media-library', () => require('./support/expo-media-library'));
jest.mock('expo-crypto', () => require('node:crypto'));

phone.privileges = 'all';
const copies = () => files.list('scratch/originals');

test('a library video is read whole, though iOS 18 bars its path, and leaves no copy behind', async () => {
  const bytes = new Uint8Array(await generateMp4());
  const stored = new File(Paths.document, 'video.mp4');
  // A path in the library of iOS 18 gives nothing without its sandbox key.
  if (Platform.OS === 'android') await stored.write(bytes);
  const assetId = shoot(1, { mediaType: 'video', bytes, fileUri: stored.uri });

  const [first, second] = [await mediaLibrary.open(assetId), await mediaLibrary.open(assetId)];
  await first.discard?.();
  expect(await second.read(0, second.sizeBytes)).toEqual(bytes);
  await second.discard?.();
  expect(await copies()).toEqual([]);
  expect(stored.exists).toBe(Platform.OS === 'android');
});

test('an original that cannot be fetched is an error, and leaves no stump', async () => {
  const fileUri = new File(Paths.document, 'absent.mp4').uri;
  const assetId = shoot(2, { mediaType: 'video', bytes: new Uint8Array(100), isOnlyInCloud: true, fileUri });
  await expect(mediaLibrary.open(assetId)).rejects.toThrow(/library/);
  expect(await copies()).toEqual([]);
});
