/** A JPEG that holds its pixels and nothing else. */
export interface BareJpeg {
  readonly jpeg: Uint8Array;
  readonly width: number;
  readonly height: number;
}

const MARKER = 0xff;
const [START_OF_IMAGE, END_OF_IMAGE, START_OF_SCAN] = [0xd8, 0xd9, 0xda];
/** Baseline, extended and progressive. */
const FRAMES = [0xc0, 0xc1, 0xc2];
/** Huffman tables, quantisation tables and the restart interval. */
const TABLES = [0xc4, 0xdb, 0xdd];

/**
 * Keeps only what a decoder needs, so that EXIF, XMP, comments, thumbnails and whatever follows the image all go,
 * with any kind that is yet to be invented. Null for what is not a whole JPEG.
 */
export function bareJpeg(bytes: Uint8Array): BareJpeg | null {
  if (bytes[0] !== MARKER || bytes[1] !== START_OF_IMAGE) return null;
  const wordAt = (at: number): number => bytes[at] * 256 + bytes[at + 1];
  const kept = new Uint8Array(bytes.length);
  let length = 0;
  const keep = (from: number, to: number): void => {
    kept.set(bytes.subarray(from, to), length);
    length += to - from;
  };
  let size: { width: number; height: number } | null = null;
  keep(0, 2);
  for (let at = 2; bytes[at] === MARKER;) {
    while (bytes[at + 1] === MARKER) at++;
    const kind = bytes[at + 1];
    if (kind === END_OF_IMAGE) {
      keep(at, at + 2);
      return size && { jpeg: kept.slice(0, length), ...size };
    }
    const headerEnd = at + 2 + wordAt(at + 2);
    const end = kind === START_OF_SCAN ? endOfScan(bytes, headerEnd) : headerEnd;
    if (!(end < bytes.length)) return null;
    if (FRAMES.includes(kind)) size = { height: wordAt(at + 5), width: wordAt(at + 7) };
    if (kind === START_OF_SCAN || FRAMES.includes(kind) || TABLES.includes(kind)) keep(at, end);
    at = end;
  }
  return null;
}

/** Within a scan, 0xFF is followed by zero or by one of the eight restart markers. */
function endOfScan(bytes: Uint8Array, from: number): number {
  let at = bytes.indexOf(MARKER, from);
  while (at >= 0 && (bytes[at + 1] === 0 || (bytes[at + 1] & 0xf8) === 0xd0))
    at = bytes.indexOf(MARKER, at + 2);
  return at < 0 ? bytes.length : at;
}
