const { readFileSync } = require('node:fs');
const { default: Sequencer } = require('@jest/test-sequencer');

/** A test is about an adapter if it reaches into src/platform, or asks which platform it is on. */
const isAboutAdapter = (file) => /src\/platform\/|\bPlatform\b/.test(readFileSync(file, 'utf8'));

/**
 * Runs every test as iOS, and those about adapters as Android too. A list of files in the configuration would do the
 * same, but each new file would then empty Jest's cache of transformed modules.
 */
module.exports = class AdaptersOnBothPhones extends Sequencer {
  sort(tests) {
    return super.sort(
      tests.filter(({ path, context }) => context.config.displayName.name === 'iOS' || isAboutAdapter(path)),
    );
  }
};
