const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const withLicences = require('./metro/with-licences');
const withMendedSqlite = require('./metro/with-mended-sqlite');

// The browser's map engine and shared links load these by URL, so they are served as they are, outside the bundle.
for (const file of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs', 'maplibre-gl.css']) {
  cpSync(require.resolve(`maplibre-gl/dist/${file}`), path.join(__dirname, 'public/maplibre', file));
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('./metro/catalogue-transformer');
// These settings are compiled into the code, so cached modules must not outlive them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = withLicences(withMendedSqlite(config));
