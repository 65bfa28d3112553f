import { allowsReading } from '@bike/logbook/media/ports';
import type { LibraryAsset, MediaLibrary } from '@bike/logbook/media/ports';
import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import { openLibraryOriginal } from './library-original';

const WRITE_ONLY = false;
const KINDS: ('photo' | 'video')[] = ['photo', 'video'];

/** An asset's id is a `ph://` or `content://` URI, which expo-image and expo-video load themselves. */
export const mediaLibrary: MediaLibrary = {
  async access() {
    const { granted, canAskAgain, accessPrivileges } = await getPermissionsAsync(WRITE_ONLY, KINDS);
    if (accessPrivileges === 'limited') return 'limited';
    if (granted) return 'full';
    return canAskAgain ? 'unasked' : 'refused';
  },

  async requestAccess() {
    await requestPermissionsAsync(WRITE_ONLY, KINDS);
  },

  widenAccess: () => presentPermissionsPicker(KINDS),

  subscribe(listener) {
    const subscription = addListener(listener);
    return () => subscription.remove();
  },

  async takenBetween(startMs, endMs) {
    // The native side takes whole numbers only.
    const found = await new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .gte(AssetField.CREATION_TIME, Math.floor(startMs))
      .lte(AssetField.CREATION_TIME, Math.ceil(endMs))
      .orderBy({ key: AssetField.CREATION_TIME, ascending: true })
      .exeForMetadata();
    return found.flatMap(({ id, mediaType, creationTime }): LibraryAsset[] => {
      const kind = mediaType === MediaType.VIDEO ? 'video' : 'photo';
      return creationTime === null ? [] : [{ assetId: id, uri: id, kind, takenAtMs: creationTime }];
    });
  },

  async positionOf(assetId) {
    const location = await new Asset(assetId).getLocation();
    return location ? { lat: location.latitude, lon: location.longitude } : null;
  },

  async uriOf(assetId) {
    // Looking an asset up before the rider has answered would make iOS ask.
    if (!allowsReading(await mediaLibrary.access())) return null;
    // The cheapest call that fails for a missing asset on both phones.
    return new Asset(assetId).getFilename().then(
      () => assetId,
      () => null,
    );
  },

  open: openLibraryOriginal,
};
