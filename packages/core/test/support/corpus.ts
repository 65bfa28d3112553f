import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { skipUnless } from './requires.ts';

/** Real people's rides, which their licences and privacy keep out of the repository. */
export const CORPUS_DIR = resolve(fileURLToPath(import.meta.url), '../../../../../../shared/tracks');

const isPresent = existsSync(join(CORPUS_DIR, 'expected.json'));

/** For node:test's `skip` option. */
export const skipWithoutCorpus = skipUnless(isPresent, 'the folder of real tracks');

/** Each file's expected values, with its `path`. */
export function corpusFiles() {
  const entries = isPresent ? JSON.parse(readFileSync(join(CORPUS_DIR, 'expected.json'), 'utf8')) : [];
  return entries.map((entry) => ({ ...entry, path: join(CORPUS_DIR, 'files', entry.file) }));
}

/** The rides as raw location fixes: the expected values of the file that each came from, with the CSV's `path`. */
export function corpusFixFiles() {
  const files = corpusFiles();
  return (isPresent ? readdirSync(join(CORPUS_DIR, 'fixes')) : []).map((name) => ({
    ...files.find(({ file }) => file.replace(/\.\w+$/, '.csv') === name),
    path: join(CORPUS_DIR, 'fixes', name),
  }));
}
