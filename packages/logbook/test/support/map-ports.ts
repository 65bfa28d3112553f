/** No provider until a test passes one's `sources`. A test may change `mapDisk.free` and `mapDisk.uri`. */
export function mapTestPorts() {
  const mapDisk = {
    free: 10e9,
    uri: null,
    folderUri: () => mapDisk.uri,
    freeBytes: async () => mapDisk.free,
  };
  return { mapDisk, mapSources: { tiles: '', terrain: '', glyphs: '', sprite: '', userAgent: null } };
}
