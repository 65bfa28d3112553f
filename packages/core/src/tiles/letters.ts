import { PbfReader } from 'pbf';

export const GLYPHS_PER_RANGE = 256;
/** What the map may write. Tiles also name places in a hundred other languages. */
const LABEL_KEYS = new Set([
  'name',
  'name:latin',
  'name:nonlatin',
  'name_en',
  'name:en',
  'ref',
  'housenumber',
]);
const ARABIC = 0x600;
/** Arabic is drawn in its joined forms. */
const ARABIC_FORMS = [0xfb00, 0xfe00];

// A field's number and wire type, as in the Mapbox Vector Tile specification.
const LAYER = (3 << 3) | 2;
const [FEATURE, KEY, VALUE] = [2, 3, 4].map((field) => (field << 3) | 2);
const TAGS = (2 << 3) | 2;
const STRING = (1 << 3) | 2;
const FONT_STACK = (1 << 3) | 2;

/** The first letter of each glyph range that a vector tile's labels use, or null if it is no whole tile. */
export function glyphRangesOf(tile: Uint8Array): Set<number> | null {
  const ranges = new Set([0]);
  const pbf = new PbfReader(tile);
  try {
    while (pbf.pos < tile.length) {
      if (pbf.readVarint() !== LAYER) return null;
      const end = pbf.readVarint() + pbf.pos;
      if (end > tile.length) return null;
      for (const label of labelsOf(pbf, end)) addRanges(ranges, label + label.toUpperCase());
      pbf.pos = end;
    }
  } catch {
    return null;
  }
  if (ranges.has(ARABIC)) ARABIC_FORMS.forEach((range) => ranges.add(range));
  return ranges;
}

function addRanges(ranges: Set<number>, text: string): void {
  for (const letter of text) {
    const code = letter.charCodeAt(0);
    if (letter.length === 1) ranges.add(code - (code % GLYPHS_PER_RANGE));
  }
}

/** The labels beyond ASCII, which are few. Geometry is most of a tile, and is passed over unread. */
function labelsOf(pbf: PbfReader, end: number): string[] {
  const { buf: bytes } = pbf;
  const features: number[] = [];
  const values: number[] = [];
  const isLabel: boolean[] = [];
  // A city's tile has tens of thousands of fields, and an interpreter spends its time on calls. Most fields start with two single bytes.
  let at = pbf.pos;
  while (at < end) {
    const field = bytes[at++];
    if (field === FEATURE) features.push(at);
    else if (field === VALUE) values.push(at);
    if ((field === FEATURE || field === VALUE) && bytes[at] < 0x80) at += bytes[at] + 1;
    else {
      pbf.pos = at;
      if (field === KEY) isLabel.push(LABEL_KEYS.has(pbf.readString()));
      else pbf.skip(field);
      at = pbf.pos;
    }
  }
  if (at !== end) throw new RangeError('A field runs past its layer.');
  if (!isLabel.includes(true)) return [];

  const isWanted = values.map((value) => mayBeBeyondAscii(bytes, value));
  const labels: string[] = [];
  for (const feature of isWanted.includes(true) ? features : []) {
    if (!seek(pbf, feature, TAGS)) continue;
    const tagsEnd = Math.min(pbf.readVarint() + pbf.pos, end);
    for (at = pbf.pos; at < tagsEnd;) {
      let key = bytes[at++];
      if (key >= 0x80) key += (bytes[at++] - 1) << 7;
      let value = bytes[at++];
      for (let shift = 7; bytes[at - 1] >= 0x80; shift += 7) value += (bytes[at++] - 1) << shift;
      if (!isWanted[value] || !isLabel[key]) continue;
      isWanted[value] = false;
      if (seek(pbf, values[value], STRING)) labels.push(pbf.readString());
    }
  }
  return labels;
}

function mayBeBeyondAscii(bytes: Uint8Array, value: number): boolean {
  const length = bytes[value];
  if (length >= 0x80) return true;
  if (bytes[value + 1] !== STRING) return false;
  for (let at = value + length; at > value + 2; at--) if (bytes[at] >= 0x80) return true;
  return false;
}

/** Moves to a field of the message at `at`, if it has one. */
function seek(pbf: PbfReader, at: number, wanted: number): boolean {
  pbf.pos = at;
  for (const end = pbf.readVarint() + pbf.pos; pbf.pos < end;) {
    const field = pbf.readVarint();
    if (field === wanted) return true;
    pbf.skip(field);
  }
  return false;
}

/** Whether these bytes are whole font stacks, and nothing else. */
export function isGlyphRange(bytes: Uint8Array): boolean {
  const pbf = new PbfReader(bytes);
  try {
    while (pbf.pos < bytes.length && pbf.readVarint() === FONT_STACK) pbf.skip(FONT_STACK);
    return pbf.pos === bytes.length;
  } catch {
    return false;
  }
}
