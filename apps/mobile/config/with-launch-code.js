const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** A plugin that adds Swift to the AppDelegate, `offset` lines below where it keeps React Native's factory. */
module.exports =
  ({ newSrc, tag, offset }) =>
  (config) =>
    withAppDelegate(config, (mod) => {
      mod.modResults.contents = CodeGenerator.mergeContents({
        src: mod.modResults.contents,
        newSrc,
        tag,
        anchor: /reactNativeFactory = factory/,
        offset,
        comment: '//',
      }).contents;
      return mod;
    });
