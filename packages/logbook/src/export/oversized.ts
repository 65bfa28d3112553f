import type { ZipInput } from '@bike/core/archive/write-zip';
import { MAX_FILE_BYTES } from '@bike/core/formats/file-error';
import type { Chunks } from '@bike/core/formats/packing/bytes';
import type { TripDocument } from '@bike/core/formats/trip-document';
import { shareLandmarks } from '@bike/core/repair/share-landmarks';
import { sliceTrack } from '@bike/core/track/edit';

/** How a file that is too large for one import goes into a ZIP. */
export type Packing = 'whole' | 'parts';

type Writing = (document: TripDocument) => Chunks;

/** The entries of that ZIP. */
export async function* packedFiles(
  document: TripDocument,
  packing: Packing,
  write: Writing,
  fileName: string,
): AsyncIterable<ZipInput> {
  if (packing === 'whole') return yield { name: fileName, content: write(document) };
  for (const [index, part] of (await partsWithinLimit(document, write)).entries()) {
    yield {
      name: `${index + 1} ${fileName}`,
      content: write({ ...part, name: `${document.name} (${index + 1})` }),
    };
  }
}

/** Room for a part's number in its name. */
const SPARE_BYTES = 1024;

/** Neighbours share a point, so that no distance is lost and a merge joins them again. */
async function partsWithinLimit(document: TripDocument, write: Writing): Promise<TripDocument[]> {
  let sizeBytes = SPARE_BYTES;
  for await (const piece of write(document)) sizeBytes += piece.length;
  const { track, waypoints = [], laps = [] } = document;
  if (sizeBytes <= MAX_FILE_BYTES || track.length < 3) return [document];
  const count = Math.ceil(sizeBytes / MAX_FILE_BYTES);
  const boundary = (part: number): number => Math.round((part * (track.length - 1)) / count);
  const tracks = Array.from({ length: count }, (_, i) =>
    sliceTrack(track, { start: boundary(i), end: boundary(i + 1) + 1 }),
  );
  const parts: TripDocument[] = [];
  for (const [i, landmarks] of shareLandmarks({ waypoints, laps }, tracks).entries()) {
    const part = { ...document, ...landmarks, track: tracks[i], media: i === 0 ? document.media : [] };
    parts.push(...(await partsWithinLimit(part, write)));
  }
  return parts;
}
