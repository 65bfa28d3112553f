/** Dependencies that ship only ES modules or untranspiled source, beyond those that jest-expo knows. */
const UNTRANSPILED = [
  '@borewit',
  '@exodus',
  '@tokenizer',
  'file-type',
  'react-native-zoom-toolkit',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'uuid',
  '@kingstinct',
  '@maplibre',
  '@shopify/flash-list',
  'd3-',
  'encoding-sniffer',
  'fast-check',
  'internmap',
  'jose',
  'kdbush',
  'kysely',
  'lucide-react-native',
  'pbf',
  'pure-rand',
  'saxen',
  'supercluster',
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
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/support/setup.ts'],
    transform: { [SCRIPTS]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [allowList.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`), ...ignored],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000, verbose: true };
