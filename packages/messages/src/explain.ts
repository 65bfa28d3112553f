import { problemOf } from '@bike/logbook/errors';
import type { Problem } from '@bike/logbook/problems';
import { nameProblem } from '@bike/logbook/trips/labels';
import { backup } from './problems/backup.ts';
import { device } from './problems/device.ts';
import { files } from './problems/files.ts';
import { http } from './problems/http.ts';
import { imports } from './problems/imports.ts';
import { maps } from './problems/maps.ts';
import { recording } from './problems/recording.ts';
import { repair } from './problems/repair.ts';
import { routes } from './problems/routes.ts';
import { sensors } from './problems/sensors.ts';
import { segments } from './problems/segments.ts';
import { serialization } from './problems/serialization.ts';
import { trips } from './problems/trips.ts';
import { word, type Wording } from './wording.ts';

export const PROBLEMS: Wording<Problem> = {
  ...backup(wordProblem),
  ...device,
  ...files,
  ...http,
  ...imports,
  ...maps,
  ...recording,
  ...repair,
  ...routes,
  ...sensors,
  ...segments,
  ...serialization,
  ...trips,
};

/** A failure in an app's own code, whose message comes from the catalogue. */
export class WordedError extends Error {
  override name = 'WordedError';
}

/** What happened, and what to do. */
export function wordProblem(problem: Problem): string {
  return word(PROBLEMS, problem);
}

/** A sentence to show for any failure. */
export function explain(failure: unknown): string {
  return failure instanceof WordedError ? failure.message : wordProblem(problemOf(failure));
}

/** Why a typed name cannot be saved, or null when it can. */
export function whyNotAName(name: string): string | null {
  const problem = nameProblem(name);
  return problem && wordProblem(problem);
}
