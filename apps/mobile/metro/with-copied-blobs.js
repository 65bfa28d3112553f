const path = require('node:path');

const original = path.join(
  path.dirname(require.resolve('expo-sqlite/package.json')),
  'web/wa-sqlite/sqlite-api.js',
);
const wrapper = path.join(__dirname, 'sqlite-api.js');

/**
 * In a browser, expo-sqlite hands out BLOBs as views of SQLite's own memory, which the next row overwrites, and
 * then posts the whole heap with each reply. This gives its worker an API that copies them.
 */
module.exports = function withCopiedBlobs(config) {
  config.resolver.resolveRequest = (context, name, platform) => {
    if (name === 'original-sqlite-api') return { type: 'sourceFile', filePath: original };
    const resolved = context.resolveRequest(context, name, platform);
    return resolved.filePath === original ? { type: 'sourceFile', filePath: wrapper } : resolved;
  };
  return config;
};
