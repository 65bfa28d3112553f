const { globSync, readFileSync } = require('node:fs');
const path = require('node:path');

/** Dependencies that ship ES modules or untranspiled source, beyond those that jest-expo knows. */
const UNTRANSPILED = [
  '@kingstinct',
  '@maplibre',
  '@shopify/flash-list',
  'lucide-react-native',
  ...globSync('../../node_modules/{*,@*/*}/package.json', { cwd: __dirname })
    .map((file) => JSON.parse(readFileSync(path.join(__dirname, file), 'utf8')))
    .filter(({ type }) => type === 'module')
    .map(({ name }) => `${name}/`),
];

const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const { transform, transformIgnorePatterns, displayName } = require(`jest-expo/${platform}/jest-preset`);
  const [allowList, ...ignored] = transformIgnorePatterns;
  const [babelJest, babelOptions] = transform[SCRIPTS];
  // Jest runs CommonJS, where `await import()` must become a `require`.
  const babel = [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/support/setup.ts'],
    transform: {
      [SCRIPTS]: babel,
      '\\.mjs$': babel,
      '\\.po$': '<rootDir>/test/native/support/catalogue-transformer.js',
    },
    transformIgnorePatterns: [allowList.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`), ...ignored],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testSequencer: '<rootDir>/test/native/support/sequencer.js',
  testTimeout: 60_000,
  verbose: true,
};
