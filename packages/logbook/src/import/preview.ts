import { figureSteps, isTooShortToSave } from '@bike/core/figures/figures';
import type { ByteSource } from '@bike/core/formats/packing/bytes';
import type { RouteFile } from '@bike/core/formats/route-file';
import { pickPoints } from '@bike/core/track/edit';
import type { Figures } from '@bike/core/track/ride';
import { finishPaced } from '@bike/core/track/steps';
import { segmentsOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import type { Context } from '../context.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { Trip } from '../trips/trip.ts';
import { draftFromFile } from './draft.ts';
import type { ImportedDraft } from './draft.ts';
import { findDuplicate } from './duplicates.ts';

/** A file that has been read, and of which nothing is saved yet. */
export interface ImportPreview {
  readonly file: RouteFile;
  readonly draft: ImportedDraft & { readonly id: string };
  /** For the map: few enough points to draw without a wait. */
  readonly outline: Track;
  readonly figures: Figures;
  readonly isTooShort: boolean;
  readonly duplicateOf: Trip | null;
}

const SHARE_OF_READING = 0.85;
const OUTLINE_POINTS = 4000;

export async function previewFile(context: Context, source: ByteSource, job: Job): Promise<ImportPreview> {
  const pace = pacer(job);
  const { file, draft: unsaved } = await draftFromFile(source, context, {
    pace: (fraction = 0) => pace(fraction * SHARE_OF_READING),
  });
  const draft = { ...unsaved, id: context.newId() };
  await pace(0.9);
  const figures = await finishPaced(figureSteps(draft.ride), () => pace(0.9));
  const isTooShort = isTooShortToSave(file.track.length, figures.distanceM);
  const duplicateOf = isTooShort ? null : await findDuplicate(context, draft, () => pace(0.95));
  await pace(1);
  return { file, draft, outline: outlineOf(file.track), figures, isTooShort, duplicateOf };
}

/** Every nth point and the ends of each segment. Simplifying by shape would look at all of them. */
function outlineOf(track: Track): Track {
  const stride = Math.ceil(track.length / OUTLINE_POINTS);
  const indices: number[] = [];
  for (const { start, end } of segmentsOf(track)) {
    for (let index = start; index < end - 1; index += stride) indices.push(index);
    indices.push(end - 1);
  }
  return pickPoints(track, indices);
}
