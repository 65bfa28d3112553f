import { figureSteps } from '@bike/core/figures/figures';
import type { ByteSource } from '@bike/core/formats/packing/bytes';
import type { ReadOptions } from '@bike/core/formats/read';
import { outingsOf } from '@bike/core/formats/outings';
import type { RouteFile } from '@bike/core/formats/route-file';
import type { Pace } from '@bike/core/pace';
import { pickPoints } from '@bike/core/track/edit';
import type { Figures } from '@bike/core/track/ride';
import { finishPaced } from '@bike/core/track/steps';
import { segmentsOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import type { Context } from '../context.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import { isTooShortToKeep } from '../trips/too-short.ts';
import type { Trip } from '../trips/trip.ts';
import { draftOf, judgeFile, outingDraftsOf, readFile } from './draft.ts';
import type { ImportedDraft, Judgement, Nature } from './draft.ts';
import { findRepeat } from './duplicates.ts';

/** What the rider has agreed to, after a file was refused with that offer. */
export type Leniency = Pick<ReadOptions, 'rescue' | 'workout'>;

export interface PreviewedTrip {
  readonly draft: ImportedDraft & { readonly id: string };
  readonly figures: Figures;
  readonly isTooShort: boolean;
  readonly duplicateOf: Trip | null;
  /** Some of the riding is not in the library yet. */
  readonly isDuplicateInPart: boolean;
}

/** A file that has been read, as one trip. Nothing of it is saved yet. */
export interface ImportPreview extends PreviewedTrip, Judgement {
  readonly file: RouteFile;
  /** For the map: few enough points to draw without a wait. */
  readonly outline: Track;
  /** The same as separate trips. Empty for a file of one outing. */
  readonly outings: readonly PreviewedTrip[];
}

const SHARE_OF_READING = 0.85;
const OUTLINE_POINTS = 4000;

export async function previewFile(
  context: Context,
  source: ByteSource,
  job: Job,
  leniency: Leniency,
): Promise<ImportPreview> {
  const pace = pacer(job);
  const file = await readFile(source, {
    ...leniency,
    zlib: context.zlib,
    pace: (fraction = 0) => pace(fraction * SHARE_OF_READING),
  });
  const judgement = judgeFile(file, context.clock.nowMs());
  await pace(SHARE_OF_READING);
  const trips = await previewAs(context, file, judgement.nature, () => pace(0.9));
  await pace(1);
  return { file, outline: outlineOf(file.track), ...judgement, ...trips };
}

export async function previewAs(
  context: Context,
  file: RouteFile,
  nature: Nature,
  pace: Pace,
): Promise<PreviewedTrip & Pick<ImportPreview, 'nature' | 'outings'>> {
  async function previewed(unsaved: ImportedDraft): Promise<PreviewedTrip> {
    const draft = { ...unsaved, id: context.newId() };
    const figures = await finishPaced(figureSteps(draft.ride), pace);
    const isTooShort = isTooShortToKeep(draft, figures);
    const repeat = isTooShort ? null : await findRepeat(context, draft, pace);
    return {
      ...{ draft, figures, isTooShort },
      duplicateOf: repeat?.trips[0] ?? null,
      isDuplicateInPart: repeat?.isWhole === false,
    };
  }

  const outings: PreviewedTrip[] = [];
  if (nature.kind === 'ride' && outingsOf(file).length > 1) {
    for (const draft of await outingDraftsOf(file, nature, context, pace))
      outings.push(await previewed(draft));
  }
  await pace();
  return { ...(await previewed(await draftOf(file, nature, context, pace))), nature, outings };
}

/** Every nth point and the ends of each segment. Simplifying by shape would look at all of them. */
function outlineOf(whole: Track): Track {
  // Among so many segments the gaps are too small to see.
  const track = whole.segmentStarts.length > OUTLINE_POINTS / 2 ? { ...whole, segmentStarts: [0] } : whole;
  const stride = Math.ceil(track.length / OUTLINE_POINTS);
  const indices: number[] = [];
  for (const { start, end } of segmentsOf(track)) {
    for (let index = start; index < end - 1; index += stride) indices.push(index);
    indices.push(end - 1);
  }
  return pickPoints(track, indices);
}
