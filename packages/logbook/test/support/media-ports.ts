import { generateJpeg } from '@bike/core/testing/media-files';

export function memoryFile(name, bytes) {
  return {
    uri: `memory:${name}`,
    name,
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/**
 * `mediaLibrary.add({ takenAtMs, position?, kind?, bytes? })` gives an asset, `assets.delete(assetId)` deletes it,
 * and `current` is the access. `thumbnailer.decoded` lists the files that it has decoded.
 */
export function mediaTestPorts() {
  const assets = new Map();
  let added = 0;
  const visible = (assetId) =>
    ['full', 'limited'].includes(mediaLibrary.current) ? assets.get(assetId) : undefined;
  const mediaLibrary = {
    assets,
    current: 'full',
    add({ takenAtMs, position = null, kind = 'photo', bytes }) {
      const seed = ++added;
      const asset = { assetId: `asset-${seed}`, uri: `library:${seed}`, kind, takenAtMs };
      assets.set(asset.assetId, { asset, position, read: () => bytes ?? generateJpeg({ seed }) });
      return asset;
    },
    access: async () => mediaLibrary.current,
    requestAccess: async () => void (mediaLibrary.current = 'full'),
    widenAccess: async () => undefined,
    subscribe: () => () => undefined,
    takenBetween: async (startMs, endMs) =>
      [...assets.values()]
        .map(({ asset }) => asset)
        .filter(({ takenAtMs }) => takenAtMs >= startMs && takenAtMs <= endMs)
        .sort((a, b) => a.takenAtMs - b.takenAtMs),
    positionOf: async (assetId) => visible(assetId).position,
    uriOf: async (assetId) => visible(assetId)?.asset.uri ?? null,
    open: async (assetId) => memoryFile(`${assetId}.jpg`, visible(assetId).read()),
  };
  const thumbnail = generateJpeg({ width: 8, height: 8 });
  async function thumbnailer(file) {
    thumbnailer.decoded.push(file.name);
    return thumbnail;
  }
  thumbnailer.decoded = [];
  return { mediaLibrary, thumbnailer };
}
