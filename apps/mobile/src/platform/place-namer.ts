import gazetteerAsset from '@bike/logbook/gazetteer.db';
import { createGazetteer } from '@bike/logbook/places/gazetteer';
import type { PlaceNamer } from '@bike/logbook/places/ports';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { currentLocale } from '../state/language';
import { readAssetBytes } from './asset-bytes';
import { connectionOf } from './sqlite-connection';

/** Read into memory on first use, so there is no copy on disk to go stale, be cut short or fill a backup. */
export const placeNamer: PlaceNamer = createGazetteer(
  async () => connectionOf(await deserializeDatabaseAsync(await readAssetBytes(gazetteerAsset))),
  currentLocale,
);
