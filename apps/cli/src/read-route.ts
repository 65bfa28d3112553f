import { stat } from 'node:fs/promises';
import { FileError } from '@bike/core/formats/file-error';
import { readRouteFile } from '@bike/core/formats/read';
import type { RouteFile } from '@bike/core/formats/route-file';
import { systemClock } from '@bike/logbook/clock';
import { draftOf } from '@bike/logbook/import/draft';
import type { ImportedDraft } from '@bike/logbook/import/draft';
import { openNodeFile } from '@bike/logbook/node/files';
import { nodePlaceNamer } from '@bike/logbook/node/place-namer';
import { explainFailure } from './explain-failure.ts';
import type { Failure } from './summary.ts';

const naming = { placeNamer: nodePlaceNamer(), clock: systemClock, locale: 'en-GB' };

/** Reads a file with the app's own import code. */
export async function readRoute(path: string): Promise<{ file: RouteFile; draft: ImportedDraft }> {
  // A pipe has no size, and would pass for an empty file.
  if ((await stat(path)).isFIFO())
    throw new Error('A pipe cannot be read. Save its content to a file first.');
  const file = await readRouteFile(await openNodeFile(path));
  return { file, draft: await draftOf(file, naming) };
}

/** A file that is missing or may not be read counts as invalid. */
export function failureOf(path: string, error: unknown): Failure {
  const problem = error instanceof FileError ? error.problem : null;
  return {
    file: path,
    error: problem === 'no-route' || problem === 'too-large' ? problem : 'invalid',
    message: explainFailure(error, 'read'),
  };
}
