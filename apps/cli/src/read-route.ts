import { stat } from 'node:fs/promises';
import { FileError } from '@bike/core/formats/file-error';
import { nodeZlib } from '@bike/core/node/zlib';
import { systemClock } from '@bike/logbook/clock';
import { draftFromFile } from '@bike/logbook/import/draft';
import type { DraftedFile } from '@bike/logbook/import/draft';
import { openNodeFile } from '@bike/logbook/node/files';
import { nodePlaceNamer } from '@bike/logbook/node/place-namer';
import { i18n } from '@bike/messages/i18n';
import { explainFailure } from './explain-failure.ts';
import type { Failure } from './summary.ts';

const naming = { placeNamer: nodePlaceNamer(), clock: systemClock, locale: 'en-GB' };

/** Reads a file with the app's own import code. */
export async function readRoute(path: string): Promise<DraftedFile> {
  // A pipe has no size, and would pass for an empty file.
  if ((await stat(path)).isFIFO())
    throw new Error(i18n.t('A pipe cannot be read. Save its content to a file first.'));
  return draftFromFile(await openNodeFile(path), { ...naming, zlib: nodeZlib });
}

/** A file that is missing or may not be read counts as invalid. */
export function failureOf(path: string, error: unknown): Failure {
  const fault = error instanceof FileError ? error.fault : null;
  return {
    file: path,
    error: fault === 'no-route' || fault === 'too-large' ? fault : 'invalid',
    message: explainFailure(error, 'read'),
  };
}
