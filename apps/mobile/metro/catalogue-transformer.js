// Makes a module of each .po file, so that a language is one more chunk and no parser is shipped.
const { parseCatalogue } = require('@bike/messages/node/catalogues');
const { getDefaultConfig } = require('expo/metro-config');

const expo = require(
  getDefaultConfig(require('node:path').dirname(__dirname)).transformer.babelTransformerPath,
);

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(
      file.filename.endsWith('.po')
        ? { ...file, src: `export default ${JSON.stringify(parseCatalogue(file.src))};` }
        : file,
    ),
};
