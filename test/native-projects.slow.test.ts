import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { MAPS_FOLDER } from '@bike/logbook/maps/layout';
import { LANGUAGES } from '@bike/messages/languages';
import { ROOT } from '../scripts/lib/paths.ts';
import { generateNativeProjects, mergedPermissions, nameOf } from './support/native-projects.ts';

const {
  appDelegate,
  infoPlist,
  entitlements,
  mainActivity,
  manifest,
  podfile,
  gradleProperties,
  permissionStrings,
  androidLocales,
} = await generateNativeProjects({
  GOOGLE_MAPS_API_KEY: '',
});
const [application] = manifest.application;
const intentFilters = application.activity[0]['intent-filter'];
const googleKeyIn = ({ application: [{ 'meta-data': entries }] }) =>
  entries.find((entry) => nameOf(entry) === 'com.google.android.geo.API_KEY')?.$['android:value'];

test('iOS has a text for each access that the app or its libraries can ask for, and for no other', () => {
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter((key) => key.includes('UsageDescription'))
      .sort(),
    [
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationTemporaryUsageDescriptionDictionary',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
  assert.doesNotMatch(
    JSON.stringify(infoPlist),
    /Allow \$\(PRODUCT_NAME\)|Expo Dev Launcher/,
    'a library’s stock wording',
  );
});

test('both phones list the app’s languages, and iOS has each permission’s text in each', () => {
  assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGES);
  const english = {
    ...Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))),
    ...infoPlist.NSLocationTemporaryUsageDescriptionDictionary,
  };
  for (const language of LANGUAGES) {
    assert.ok(androidLocales.includes(`android:name="${language}"`));
    const texts = new Map(
      [...permissionStrings[language].matchAll(/^"(.+)" = "(.+)";$/gm)].map(([, key, text]) => [key, text]),
    );
    assert.deepEqual([...texts.keys()].sort(), Object.keys(english).sort());
    for (const [key, text] of texts)
      assert.equal(text === english[key], language === 'en', `${language} ${key}`);
  }
});

test('iOS runs in the background for location, sensors and the voice', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), ['audio', 'bluetooth-central', 'location']);
});

test('iOS starts React Native when a launch brings no scene, and a later scene starts no second one', () => {
  const launch = /didFinishLaunchingWithOptions launchOptions[^]*?return super\.application/.exec(
    appDelegate,
  )[0];
  assert.match(
    launch,
    /reactNativeFactory = factory[^]*guard self\.window == nil else \{ return \}\s+factory\.rootViewFactory\.initializeReactHost\(/,
  );
  assert.deepEqual(appDelegate.match(/initializeReactHost|startReactNative|ExpoReactNativeFactory\(/g), [
    'ExpoReactNativeFactory(',
    'initializeReactHost',
  ]);

  // What that rests on in the libraries: the scene uses the same factory, which keeps the host that it has.
  const sourceOf = (pattern) => readFileSync(globSync(join(ROOT, 'node_modules', pattern))[0], 'utf8');
  assert.match(
    sourceOf('expo/ios/**/ExpoAppSceneDelegate.swift'),
    /factory = provider\.reactNativeFactory[^]*provider\.window = window[^]*factory\.startReactNative\(/,
  );
  const factory = sourceOf('react-native/Libraries/AppDelegate/RCTRootViewFactory.mm');
  assert.match(
    factory,
    /\(void\)initializeReactHostWithLaunchOptions:\S+ \S+\s+bundleConfiguration:\S+ \S+\s+devMenuConfiguration:[^}]+createReactHostIfNeeded/,
  );
  assert.match(factory, /\(void\)createReactHostIfNeeded:[^{]+\{\s+if \(self\.reactHost\) \{\s+return;/);
});

test('iOS is entitled to HealthKit alone', () => {
  assert.deepEqual({ ...entitlements }, { 'com.apple.developer.healthkit': true });
});

test('iOS allows plain HTTP on the local network alone, and installs on devices without GPS', () => {
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
  assert.deepEqual(infoPlist.UIRequiredDeviceCapabilities, ['arm64']);
});

test('iOS offers the app for track files and archives, and hands over a copy', () => {
  const opened = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
  const extensions = infoPlist.UTImportedTypeDeclarations.filter((type) =>
    opened.includes(type.UTTypeIdentifier),
  ).flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']);
  assert.deepEqual(extensions, ['gpx', 'kml', 'kmz', 'fit', 'tcx']);
  assert.ok(opened.includes('public.zip-archive') && opened.includes('org.gnu.gnu-zip-archive'));
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
});

test('Android asks for what the app uses and nothing else, its libraries included', async () => {
  assert.deepEqual(
    await mergedPermissions(manifest),
    [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'health.WRITE_DISTANCE',
      'health.WRITE_EXERCISE',
    ].map((name) => `android.permission.${name}`),
  );
});

test('Android scans for sensors without using that for location, and location keeps its own permission', () => {
  const request = (name) =>
    manifest['uses-permission'].find((each) => nameOf(each) === `android.permission.${name}`).$;
  assert.equal(request('BLUETOOTH_SCAN')['android:usesPermissionFlags'], 'neverForLocation');
  assert.equal(request('ACCESS_FINE_LOCATION')['android:maxSdkVersion'], undefined);
  assert.equal(manifest['uses-permission-sdk-23'], undefined);
});

test('Android installs on devices without GPS, plays nothing in the background and makes no backup of its own', () => {
  const required = Object.fromEntries(
    manifest['uses-feature'].map((each) => [nameOf(each), each.$['android:required']]),
  );
  assert.deepEqual(required, {
    'android.hardware.bluetooth': 'false',
    'android.hardware.bluetooth_le': 'false',
    'android.hardware.location': 'false',
    'android.hardware.location.gps': 'false',
    'android.hardware.location.network': 'false',
  });
  assert.doesNotMatch(JSON.stringify(application), /mediaPlayback/);
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('Android offers the app for an attachment with no extension and no precise type', () => {
  const data = intentFilters.find((filter) =>
    filter.data?.some(({ $ }) => $['android:scheme'] === 'content'),
  ).data;
  const types = data.map(({ $ }) => $['android:mimeType']);
  for (const type of ['gpx+xml', 'vnd.google-earth.kml+xml', 'xml', 'zip', 'gzip', 'octet-stream']) {
    assert.ok(types.includes(`application/${type}`), type);
  }
  assert.doesNotMatch(JSON.stringify(data), /android:path/);
});

test('Android meets the conditions of Health Connect', () => {
  assert.match(gradleProperties, /^android\.minSdkVersion=26$/m);
  assert.ok(
    intentFilters.some(
      ({ action }) => nameOf(action[0]) === 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    ),
  );
  assert.deepEqual(application['activity-alias'].map(nameOf), ['ViewPermissionUsageActivity']);
});

test('both of Health Connect’s links open the privacy policy, at launch and while running', () => {
  const [{ action }] = application['activity-alias'][0]['intent-filter'];
  for (const name of ['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', nameOf(action[0])])
    assert.ok(mainActivity.includes(`intent.action == "${name}"`), name);
  assert.match(mainActivity, /Uri\.parse\("biketrips:\/\/privacy"\)/);
  assert.match(mainActivity, /linkToPrivacy\(intent\)\s+\/\/.*\s+super\.onCreate/);
  assert.match(mainActivity, /linkToPrivacy\(intent\)\s+super\.onNewIntent/);
  assert.equal(mainActivity.match(/override fun onNewIntent/g).length, 1);
});

test('no library links the microphone’s prompt, for which the app has no text', () => {
  const sources = globSync(join(ROOT, 'node_modules/{expo-,react-native-}*/ios/**/*.{swift,m,mm}'));
  assert.ok(sources.some((path) => path.includes('expo-audio')));
  assert.deepEqual(
    sources.filter((path) => /[. ]requestRecordPermission\b/.test(readFileSync(path, 'utf8'))),
    [],
  );
});

test('Google Maps is set up only in a build that has a key', async () => {
  assert.deepEqual([infoPlist.GMSApiKey, googleKeyIn(manifest)], [undefined, undefined]);
  assert.doesNotMatch(podfile, /react-native-maps\/Google/);

  const keyed = await generateNativeProjects({ GOOGLE_MAPS_API_KEY: 'a-key' });
  assert.deepEqual([keyed.infoPlist.GMSApiKey, googleKeyIn(keyed.manifest)], ['a-key', 'a-key']);
  assert.match(keyed.podfile, /react-native-maps\/Google/);
});

test('the app’s own modules are linked on both phones', () => {
  for (const [platform, ...names] of [
    ['apple', 'BikeZlibModule', 'BikeCallsModule'],
    ['android', 'bike.zlib.BikeZlibModule', 'bike.calls.BikeCallsModule', 'bike.voice.BikeVoiceModule'],
  ]) {
    const linked = execFileSync(
      join(ROOT, 'node_modules/.bin/expo-modules-autolinking'),
      ['resolve', '--json', '--platform', platform],
      { cwd: join(ROOT, 'apps/mobile'), encoding: 'utf8' },
    );
    for (const name of names) assert.ok(linked.includes(`"${name}"`), name);
  }
});

test('iOS leaves the maps folder out of its backup from every launch on', () => {
  const launch = /didFinishLaunchingWithOptions[^]*?return super\.application/.exec(appDelegate)[0];
  assert.match(launch, new RegExp(`documentDirectory[^]*appendingPathComponent\\("${MAPS_FOLDER}"`));
  assert.match(launch, /isExcludedFromBackup = true[^]*createDirectory[^]*mapsFolder\.setResourceValues/);
});
