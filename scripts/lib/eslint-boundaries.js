// Who may import what. Imports run one way: apps → messages → logbook → routing → core, and logbook → protocol ← server.
// Only apps and the shared page may import messages: core and the logbook speak in codes.
import { builtinModules } from 'node:module';

const ban = (regex, message) => ({ regex, message });

const onlyWorkspaces = (...allowed) =>
  ban(
    allowed.length > 0 ? `^@bike/(?!(${allowed.join('|')})/)` : '^@bike/',
    `This workspace may import ${allowed.join(', ') || 'no other'}.`,
  );
const SIDE_DOOR = ban(
  '^(\\.\\./)+((packages|apps)/|(core|logbook|messages|protocol|routing|server|cli|mobile)/src/)',
  'Reach another workspace by its name.',
);
const TEST_CODE = ban('^@bike/\\w+/testing/|^(\\.\\./)+test/', 'Test support is for tests.');
const REACT = ban('^(@?react|@?expo)', 'React and Expo belong in apps/mobile.');
const NODE = ban(
  `^(node:|(${builtinModules.join('|')}|better-sqlite3)$|@bike/(core|logbook|messages)/node/|(\\.\\.?/)+node/)`,
  'This code also runs on phones and in browsers. Node adapters live in src/node.',
);
const SQL = {
  ...ban('^(drizzle-orm|expo-sqlite)|^@bike/logbook/(db/|.*/schema$)', 'Screens ask the logbook.'),
  allowTypeImports: true,
};
const PLATFORM = {
  regex: '^react-native$',
  importNames: ['Platform'],
  message: 'What differs between platforms goes in an adapter under src/platform.',
};
const PRESSABLE = {
  regex: '^react-native$',
  importNames: ['Pressable'],
  message: 'The one in src/ui is safe from double taps.',
};

const BACKUP = ban(
  '/backup/',
  'Files and archives work without backup. Share formats through serialization.',
);

const importsOf = (folder, ...patterns) => ({
  files: [`${folder}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns: [SIDE_DOOR, TEST_CODE, ...patterns] }] },
});

const LOGBOOK = [onlyWorkspaces('core', 'protocol', 'routing'), REACT];
const APP = [onlyWorkspaces('core', 'logbook', 'messages', 'page', 'routing'), NODE, PRESSABLE];

export const boundaries = [
  importsOf('packages/{core,protocol}/src', onlyWorkspaces(), REACT, NODE),
  importsOf('packages/core/src/node', onlyWorkspaces(), REACT),
  importsOf('packages/messages/src', onlyWorkspaces('core', 'logbook', 'routing'), REACT, NODE),
  importsOf('packages/messages/src/node', onlyWorkspaces(), REACT),
  importsOf('packages/routing/src', onlyWorkspaces('core'), REACT, NODE),
  importsOf('packages/logbook/src', ...LOGBOOK, NODE),
  importsOf('packages/logbook/src/{serialization,import,export}', ...LOGBOOK, NODE, BACKUP),
  importsOf('packages/logbook/src/node', ...LOGBOOK),
  importsOf('packages/page/src', onlyWorkspaces('core', 'messages', 'protocol'), REACT, NODE),
  importsOf('apps/server/src', onlyWorkspaces('core', 'messages', 'page', 'protocol'), REACT),
  importsOf('apps/cli/src', onlyWorkspaces('core', 'logbook', 'messages', 'routing', 'server'), REACT),
  importsOf('apps/mobile/src', ...APP),
  importsOf('apps/mobile/src/screens', ...APP, SQL, PLATFORM),
  {
    // What Hermes, the phones' JavaScript engine, lacks.
    files: ['packages/*/src/**', 'apps/mobile/src/**'],
    ignores: ['packages/*/src/node/**', '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Buffer',
        'crypto',
        'DOMParser',
        'WebAssembly',
        'CompressionStream',
        'DecompressionStream',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Date', property: 'parse', message: 'Hermes checks no ranges. Use parseIsoTimeMs.' },
      ],
    },
  },
];
