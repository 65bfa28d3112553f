const { existsSync } = require('node:fs');
const path = require('node:path');
const { licencesOf, manifestIn, packageFolder } = require('./licences');

const APP = path.dirname(__dirname);
const PLACEHOLDER = '__BUNDLED_LIBRARIES__';

/** What ships without being imported: the service worker's runtime, and modules that are linked natively. */
function unimportedOn(platform) {
  const folders = (names) => names.map((name) => packageFolder(name, APP));
  return platform === 'web'
    ? folders(['core', 'precaching', 'routing', 'strategies'].map((part) => `workbox-${part}`))
    : folders(Object.keys(manifestIn(APP).dependencies)).filter((folder) =>
        existsSync(path.join(folder, 'expo-module.config.json')),
      );
}

/** A copy of the graph, since the development server keeps its own for the next bundle. */
function withPlaceholderFilled(graph, preModules) {
  const holder = [...graph.dependencies.values()].find(({ output }) =>
    output[0]?.data.code.includes(PLACEHOLDER),
  );
  if (!holder) return graph;
  const list = JSON.stringify(
    licencesOf([
      ...[...preModules, ...graph.dependencies.values()].map((module) => module.path),
      ...unimportedOn(graph.transformOptions.platform),
    ]),
  );
  const output = holder.output.map((part) => ({
    ...part,
    data: { ...part.data, code: part.data.code.replace(PLACEHOLDER, () => list) },
  }));
  return { ...graph, dependencies: new Map(graph.dependencies).set(holder.path, { ...holder, output }) };
}

/** Writes the licences of all that a bundle holds into that bundle, however it is built. */
module.exports = function withLicences(config) {
  const { customSerializer } = config.serializer;
  config.serializer.customSerializer = (entryPoint, preModules, graph, options) =>
    customSerializer(entryPoint, preModules, withPlaceholderFilled(graph, preModules), options);

  // The development server would bundle each lazy screen alone, and the list would hold only that screen's libraries.
  const { rewriteRequestUrl } = config.server;
  config.server.rewriteRequestUrl = (url) => rewriteRequestUrl(url).replace(/\blazy=true\b/, 'lazy=false');
  return config;
};
