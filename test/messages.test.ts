import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { extractor, getCatalogs } from '@lingui/cli/api';
import { getConfig, type ExtractedMessage } from '@lingui/conf';
import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage';
import { Linter } from 'eslint';
import ts from 'typescript-eslint';
import { codesOnly, messages as lintRules } from '../scripts/lib/eslint-messages.js';
import { ROOT } from '../scripts/lib/paths.ts';

const linguiConfig = getConfig({ cwd: ROOT });

async function messagesIn(file: string, code: string): Promise<ExtractedMessage[]> {
  const found: ExtractedMessage[] = [];
  await extractor.extract(file, code, (message) => found.push(message), { linguiConfig });
  return found;
}

function placeholdersOf(tokens: CompiledMessage): string[] {
  return tokens.flatMap((token) => {
    if (typeof token === 'string') return [];
    const [name, type, choices] = token;
    if (!type) return [name];
    assert.match(type, /^(plural|select|selectordinal)$/, 'Figures and dates are written by the formatters.');
    const branches = Object.entries(choices as object).filter(([choice]) => choice !== 'offset');
    assert.ok(
      branches.some(([choice]) => choice === 'other'),
      `${name} has no "other".`,
    );
    return [name, ...branches.flatMap(([, branch]) => placeholdersOf(branch))];
  });
}

function check({ id, message = id, placeholders = {} }: ExtractedMessage): void {
  const needed = new Set(placeholdersOf(compileMessageOrThrow(message)));
  assert.deepEqual(new Set(Object.keys(placeholders)), needed);
}

test('every message is extracted, is well formed, and gets just the values that it names', async () => {
  let total = 0;
  const [catalogue] = await getCatalogs(linguiConfig);
  for (const file of catalogue.sourcePaths) {
    const code = readFileSync(file, 'utf8');
    const calls = code.match(/(?<!`)\bi18n\.t\(/g)?.length;
    if (!calls) continue;
    const found = await messagesIn(file, code);
    assert.equal(found.length, calls, `A message in ${file} is not a literal.`);
    for (const message of found) assert.doesNotThrow(() => check(message), `${file}: ${message.id}`);
    total += calls;
  }
  assert.ok(total > 400);
});

for (const call of [
  "'{count, plural, one {# trip} other {# trips}', { count }",
  "'{count, plural, one {# trip}}', { count }",
  "'{count, plural, single {# trip} other {# trips}}', { count }",
  "'Delete {name}?'",
  "'Delete {name}?', { title }",
  `"Delete '{name}'?", { name }`,
]) {
  test(`i18n.t(${call}) is malformed`, async () => {
    const [message] = await messagesIn('a.ts', `i18n.t(${call})`);
    assert.ok(message);
    assert.throws(() => check(message));
  });
}

for (const [code, allowed] of [
  ['() => <Row title={i18n.t(\'Trips\')} tone="accent" testID="trip-row" />', true],
  ["() => navigation.navigate('Record')", true],
  ['() => <Row title="Trips" />', false],
  ['() => <Row note="unchanged" />', false],
  ["() => ({ note: 'unchanged' })", false],
  ['() => <Text>{count} left</Text>', false],
  ["() => showToast('Moved to Recently deleted')", false],
  ["() => showToast('Done.')", false],
  ['() => `${count} trips`', false],
  ["const TITLES = { a: 'Auto-paused' }", false],
  ["const TITLE = i18n.t('Trips')", false],
  ['() => i18n.t(`Delete ${name}?`)', false],
  ["() => format.distance(metres).split(' ')", false],
] as const) {
  test(`the linter ${allowed ? 'allows' : 'refuses'} ${code}`, () => {
    const config = [{ ...lintRules, languageOptions: { parser: ts.parser } }] as Linter.Config[];
    const rules = new Linter().verify(code, config, 'apps/mobile/src/a.tsx').map(({ ruleId }) => ruleId);
    assert.match(rules.join(), allowed ? /^$/ : /^(lingui|no-restricted-syntax)/);
  });
}

for (const [code, allowed] of [
  ["throw new RiderError({ code: 'trip-gone' })", true],
  ["sql.query('PRAGMA user_version')", true],
  ["throw new RiderError('This trip is gone.')", false],
  ['const detail = `${count} photos are missing`', false],
  ["const name = typed || 'Ride'", false],
] as const) {
  test(`in core and the logbook, the linter ${allowed ? 'allows' : 'refuses'} ${code}`, () => {
    const config = [{ ...codesOnly, languageOptions: { parser: ts.parser } }] as Linter.Config[];
    for (const file of ['packages/core/src/a.ts', 'packages/logbook/src/a.ts']) {
      const rules = new Linter().verify(code, config, file).map(({ ruleId }) => ruleId);
      assert.match(rules.join(), allowed ? /^$/ : /^lingui/);
    }
  });
}
