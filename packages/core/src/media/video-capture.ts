import type { ByteSource } from '../formats/packing/bytes.ts';
import type { LatLon } from '../geo/distance.ts';
import { type Capture, UNKNOWN_CAPTURE } from './capture.ts';

const QUICKTIME_EPOCH_MS = Date.UTC(1904, 0, 1);
const MAX_BOXES = 1000;
const MAX_METADATA_BYTES = 64 * 1024;
const ISO_6709 = /([+-]\d{1,2}\.\d+)([+-]\d{1,3}\.\d+)/;

interface Extent {
  readonly start: number;
  readonly end: number;
}

/** The creation time and location of an MP4 or QuickTime file (ISO/IEC 14496-12), from its headers alone. */
export async function readVideoCapture(file: ByteSource): Promise<Capture> {
  const movie = (await boxesIn(file, { start: 0, end: file.sizeBytes })).get('moov');
  if (!movie) return UNKNOWN_CAPTURE;
  const boxes = await boxesIn(file, movie);
  const [header, userData, metadata] = await Promise.all(
    ['mvhd', 'udta', 'meta'].map(async (type) => {
      const box = boxes.get(type);
      return box ? file.read(box.start, Math.min(box.end - box.start, MAX_METADATA_BYTES)) : new Uint8Array();
    }),
  );
  // Android writes the location among the user data, and iOS among the metadata.
  return { takenAtMs: creationTimeOf(header), position: locationIn(userData) ?? locationIn(metadata) };
}

async function boxesIn(file: ByteSource, { start, end }: Extent): Promise<Map<string, Extent>> {
  const boxes = new Map<string, Extent>();
  for (let offset = start, count = 0; offset + 16 <= end && count < MAX_BOXES; count++) {
    const header = await file.read(offset, 16);
    const view = viewOf(header);
    const isLarge = view.getUint32(0) === 1;
    const size = isLarge ? Number(view.getBigUint64(8)) : view.getUint32(0) || end - offset;
    const contentStart = offset + (isLarge ? 16 : 8);
    if (offset + size < contentStart || offset + size > end) break;
    offset += size;
    boxes.set(new TextDecoder().decode(header.subarray(4, 8)), { start: contentStart, end: offset });
  }
  return boxes;
}

function creationTimeOf(header: Uint8Array): number | null {
  if (header.length < 12) return null;
  const view = viewOf(header);
  const seconds = header[0] === 1 ? Number(view.getBigUint64(4)) : view.getUint32(4);
  const timeMs = QUICKTIME_EPOCH_MS + seconds * 1000;
  return timeMs > 0 && timeMs < Date.UTC(9999, 0) ? timeMs : null;
}

function locationIn(bytes: Uint8Array): LatLon | null {
  const parts = ISO_6709.exec(new TextDecoder().decode(bytes));
  return parts && { lat: Number(parts[1]), lon: Number(parts[2]) };
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
