// Stands in for expo-media-library, and refuses what its Swift and Kotlin sources refuse.
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { Platform } from 'react-native';

export const AssetField = { CREATION_TIME: 'creationTime', MEDIA_TYPE: 'mediaType' };
export const MediaType = { IMAGE: 'image', VIDEO: 'video', AUDIO: 'audio' };

export const phone = {
  /** Each has `id`, `mediaType` and `creationTime`, and may have `location`, `fileUri`, `bytes`, `isOnlyInCloud` and `isPicked`. */
  assets: [],
  /** 'undetermined', 'none', 'limited' or 'all'. */
  privileges: 'undetermined',
  answer: 'all',
  listeners: new Set(),
  downloads: 0,
};

function visible() {
  if (phone.privileges === 'undetermined') throw new Error('Reading now would make iOS ask for access');
  return phone.assets.filter(
    ({ isPicked }) => phone.privileges === 'all' || (phone.privileges === 'limited' && isPicked),
  );
}

export async function getPermissionsAsync(writeOnly, kinds) {
  if (writeOnly || kinds?.join() !== 'photo,video') throw new Error('The manifest lacks that permission');
  const granted = ['all', 'limited'].includes(phone.privileges);
  return {
    granted,
    canAskAgain: phone.privileges !== 'none',
    accessPrivileges: granted ? phone.privileges : 'none',
  };
}

export async function requestPermissionsAsync(writeOnly, kinds) {
  phone.privileges = phone.answer;
  return getPermissionsAsync(writeOnly, kinds);
}

/** As on iOS, it resolves before the rider has picked anything. */
export const presentPermissionsPicker = jest.fn(async () => undefined);

export function addListener(listener) {
  visible();
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}

export class Query {
  tests = [];
  where(test, bound = 0) {
    if (!Number.isInteger(bound)) throw new Error('Cannot convert to Int');
    this.tests.push(test);
    return this;
  }
  within = (field, values) => this.where((asset) => values.includes(asset[field]));
  gte = (field, bound) => this.where((asset) => asset[field] >= bound, bound);
  lte = (field, bound) => this.where((asset) => asset[field] <= bound, bound);
  orderBy({ key, ascending }) {
    this.compare = (a, b) => (a[key] - b[key]) * (ascending ? 1 : -1);
    return this;
  }
  exeForMetadata = async () =>
    visible()
      .filter((asset) => this.tests.every((test) => test(asset)))
      .sort(this.compare);
}

export class Asset {
  constructor(id) {
    this.id = id;
  }
  find() {
    const asset = visible().find(({ id }) => id === this.id);
    if (!asset) throw new Error(`Asset not found: ${this.id}`);
    return asset;
  }
  getFilename = async () => `${this.find().creationTime}.jpg`;
  getLocation = async () => this.find().location ?? null;
  async getUri() {
    phone.downloads++;
    return this.find().fileUri;
  }
}

/** Adds a photo that was taken `seconds` into the generated ride, and gives its id. */
export function shoot(seconds, fields = {}) {
  const id =
    Platform.OS === 'ios' ? `ph://${seconds}/L0/001` : `content://media/external/images/media/${seconds}`;
  phone.assets.push({ id, mediaType: 'image', creationTime: RIDE_START_MS + seconds * 1000, ...fields });
  return id;
}
