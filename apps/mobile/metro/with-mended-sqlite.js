const path = require('node:path');

const library = path.join(path.dirname(require.resolve('expo-sqlite/package.json')), 'web/wa-sqlite');

/** Each wrapper imports what it wraps by `alias`. */
const WRAPPERS = [
  { alias: 'original-sqlite-api', original: 'sqlite-api.js', wrapper: 'sqlite-api.js' },
  { alias: 'original-file-pool', original: 'AccessHandlePoolVFS.js', wrapper: 'file-pool.js' },
].map(({ alias, original, wrapper }) => ({
  alias,
  original: path.join(library, original),
  wrapper: path.join(__dirname, wrapper),
}));

/** Gives expo-sqlite's browser worker our wrappers of two of its modules. Each says what it mends. */
module.exports = function withMendedSqlite(config) {
  config.resolver.resolveRequest = (context, name, platform) => {
    const aliased = WRAPPERS.find(({ alias }) => alias === name);
    if (aliased) return { type: 'sourceFile', filePath: aliased.original };
    const resolved = context.resolveRequest(context, name, platform);
    const wrapped = WRAPPERS.find(({ original }) => original === resolved.filePath);
    return wrapped ? { type: 'sourceFile', filePath: wrapped.wrapper } : resolved;
  };
  return config;
};
