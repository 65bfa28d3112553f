const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The browser's map engine loads its worker by URL, so the file is served as it is, outside the bundle.
const mapWorker = 'maplibre-gl-worker.mjs';
cpSync(require.resolve(`maplibre-gl/dist/${mapWorker}`), path.join(__dirname, 'public/maplibre', mapWorker));

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// These settings are compiled into the code, so cached modules must not outlive them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
