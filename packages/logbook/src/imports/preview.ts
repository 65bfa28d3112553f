import { computeFigures, isTooShortToSave } from '@bike/core/figures/figures';
import type { ByteSource } from '@bike/core/formats/packing/bytes';
import { readRouteFile } from '@bike/core/formats/read';
import type { RouteFile } from '@bike/core/formats/route-file';
import type { Figures } from '@bike/core/track/ride';
import type { Context } from '../context.ts';
import type { Trip } from '../trips/trip.ts';
import { draftOf } from './draft.ts';
import type { ImportedDraft } from './draft.ts';
import { findDuplicate } from './duplicates.ts';
import { pacer } from './pace.ts';
import type { Job } from './pace.ts';

/** A file that has been read, and of which nothing is saved yet. */
export interface ImportPreview {
  readonly file: RouteFile;
  readonly draft: ImportedDraft & { readonly id: string };
  readonly figures: Figures;
  readonly isTooShort: boolean;
  readonly duplicateOf: Trip | null;
}

const SHARE_OF_READING = 0.85;

export async function previewFile(context: Context, source: ByteSource, job: Job): Promise<ImportPreview> {
  const pace = pacer(job);
  const file = await readRouteFile(source, { onProgress: (fraction) => pace(fraction * SHARE_OF_READING) });
  const draft = { ...(await draftOf(file, context)), id: context.newId() };
  await pace(0.9);
  const figures = computeFigures(draft.ride);
  await pace(0.95);
  const isTooShort = isTooShortToSave(file.track.length, figures.distanceM);
  const duplicateOf = isTooShort ? null : await findDuplicate(context, draft);
  await pace(1);
  return { file, draft, figures, isTooShort, duplicateOf };
}
