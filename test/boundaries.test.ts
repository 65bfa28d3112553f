import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Linter } from 'eslint';
import { boundaries } from '../scripts/lib/eslint-boundaries.js';

const CASES = [
  ['packages/core/src/a.js', "import '@bike/logbook/logbook'", false],
  ['packages/core/src/a.js', "import '../../logbook/src/logbook.ts'", false],
  ['packages/core/src/a.js', "import 'node:fs'", false],
  ['packages/core/src/a.js', "Buffer.from('')", false],
  ['packages/core/src/a.js', "import '@bike/messages/i18n'", false],
  ['packages/logbook/src/a.js', "import '@bike/messages/i18n'", false],
  ['packages/logbook/src/a.js', "import 'expo-sqlite'", false],
  ['packages/logbook/src/a.js', "import './node/sql.ts'", false],
  ['packages/logbook/src/a.js', "import '@bike/core/testing/rides'", false],
  ['packages/logbook/src/a.js', "import '@bike/protocol/auth'", true],
  ['packages/logbook/src/node/a.js', "import 'node:fs'", true],
  ['packages/logbook/src/serialization/a.js', "import '../backup/sync/links.ts'", false],
  ['packages/logbook/src/export/a.js', "import '../backup/sync/links.ts'", false],
  ['packages/logbook/src/import/bulk/a.js', "import '../../backup/sync/links.ts'", false],
  ['packages/logbook/src/backup/sync/a.js', "import '../../serialization/versioned.ts'", true],
  ['apps/server/src/a.js', "import '@bike/logbook/logbook'", false],
  ['apps/mobile/src/screens/a.js', "import { Platform } from 'react-native'", false],
  ['apps/mobile/src/screens/a.js', "import 'drizzle-orm'", false],
  ['apps/mobile/src/screens/a.js', "import { View } from 'react-native'", true],
  ['apps/mobile/src/platform/a.js', "import { Platform } from 'react-native'", true],
] as const;

for (const [file, code, allowed] of CASES) {
  test(`the linter ${allowed ? 'allows' : 'refuses'} \`${code}\` in ${file.replace('/a.js', '')}`, () => {
    const rules = new Linter().verify(code, boundaries, file).map(({ ruleId }) => ruleId);
    assert.match(rules.join(), allowed ? /^$/ : /^no-restricted-/);
  });
}
