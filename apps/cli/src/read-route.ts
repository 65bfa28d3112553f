import { stat } from 'node:fs/promises';
import { FileError } from '@bike/core/formats/file-error';
import type { RouteFile } from '@bike/core/formats/route-file';
import { nodeZlib } from '@bike/core/node/zlib';
import { systemClock } from '@bike/logbook/clock';
import { draftOf, judgeFile, readFile } from '@bike/logbook/import/draft';
import type { ImportedDraft } from '@bike/logbook/import/draft';
import { openNodeFile } from '@bike/logbook/node/files';
import { nodePlaceNamer } from '@bike/logbook/node/place-namer';
import { i18n } from '@bike/messages/i18n';
import { wordRemarks } from '@bike/messages/import';
import { explainFailure } from './explain-failure.ts';
import { tongue } from './language.ts';
import type { Failure } from './summary.ts';

const locale = (): string => tongue.locale;
const naming = { placeNamer: nodePlaceNamer(undefined, locale), clock: systemClock, locale };

/** Reads a file with the app's own import code. */
export async function readRoute(
  path: string,
  { rescue }: { rescue?: boolean } = {},
): Promise<{ file: RouteFile; draft: ImportedDraft }> {
  // A pipe has no size, and would pass for an empty file.
  if ((await stat(path)).isFIFO())
    throw new Error(i18n.t('A pipe cannot be read. Save its content to a file first.'));
  const file = await readFile(await openNodeFile(path), { rescue, zlib: nodeZlib });
  if (file.damage) console.error(`${path}: ${wordRemarks([{ code: `damage-${file.damage}` }])}`);
  return { file, draft: await draftOf(file, judgeFile(file, systemClock.nowMs()).nature, naming) };
}

/** A file that is missing or may not be read counts as invalid. */
export function failureOf(path: string, error: unknown): Failure {
  const fault = error instanceof FileError ? error.fault : null;
  const message = explainFailure(error, 'read');
  const canRescue = error instanceof FileError && error.canRescue;
  return {
    file: path,
    error: fault === 'no-route' || fault === 'too-large' ? fault : 'invalid',
    message: canRescue
      ? i18n.t('{message}. With --rescue, inspect and convert read what is there.', { message })
      : message,
  };
}
