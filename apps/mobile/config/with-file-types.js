// Offers the app under "open with". A file's format is told by its content, so the lists only have to be wide enough.
const { withInfoPlist } = require('expo/config-plugins');

/** Types that iOS does not know by itself. */
const TRACK_TYPES = [
  {
    name: 'GPX',
    id: 'com.topografix.gpx',
    parent: 'public.xml',
    mime: ['application/gpx+xml', 'application/gpx'],
  },
  {
    name: 'KML',
    id: 'com.google.earth.kml',
    parent: 'public.xml',
    mime: ['application/vnd.google-earth.kml+xml'],
  },
  {
    name: 'KMZ',
    id: 'com.google.earth.kmz',
    parent: 'public.data',
    mime: ['application/vnd.google-earth.kmz'],
  },
  { name: 'FIT', id: 'com.garmin.fit', parent: 'public.data', mime: ['application/vnd.ant.fit'] },
  {
    name: 'TCX',
    id: 'com.garmin.tcx',
    parent: 'public.xml',
    mime: ['application/vnd.garmin.tcx+xml', 'application/tcx+xml'],
  },
];
const IOS_CONTAINERS = ['public.xml', 'public.zip-archive', 'org.gnu.gnu-zip-archive'];
// Mail apps hand over an attachment as octet-stream, at an address with no extension.
const ANDROID_CONTAINERS = [
  'application/xml',
  'text/xml',
  'application/zip',
  'application/x-zip-compressed',
  'application/gzip',
  'application/x-gzip',
  'application/octet-stream',
];

const withIosTypes = (config) =>
  withInfoPlist(config, (mod) => {
    Object.assign(mod.modResults, {
      LSSupportsOpeningDocumentsInPlace: false,
      UTImportedTypeDeclarations: TRACK_TYPES.map(({ name, id, parent, mime }) => ({
        UTTypeIdentifier: id,
        UTTypeDescription: `${name} file`,
        UTTypeConformsTo: [parent],
        UTTypeTagSpecification: {
          'public.filename-extension': [name.toLowerCase()],
          'public.mime-type': mime,
        },
      })),
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Trips and routes',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [...TRACK_TYPES.map(({ id }) => id), ...IOS_CONTAINERS],
        },
      ],
    });
    return mod;
  });

function withAndroidTypes(config) {
  const mimeTypes = [...TRACK_TYPES.flatMap(({ mime }) => mime), ...ANDROID_CONTAINERS];
  const view = {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [{ scheme: 'content' }, ...mimeTypes.map((mimeType) => ({ mimeType }))],
  };
  return { ...config, android: { ...config.android, intentFilters: [view] } };
}

module.exports = (config) => withIosTypes(withAndroidTypes(config));
