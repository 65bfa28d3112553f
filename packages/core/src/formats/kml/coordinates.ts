import type { PointCollector } from '../point-collector.ts';
import { parseNumber } from '../values.ts';
import { decodeText } from '../xml/text.ts';

/** Far more than the longest tuple with its spacing. */
const LONGEST_TUPLE = 1024;
/** How every JSON value starts that is not a number. */
const NOT_NUMBERS = ['[', '{', '"', 't', 'f', 'n'];
/** Put after each tuple. Where it takes the place of an altitude, it is too low to be one. */
const END_OF_TUPLE = -9999;

/** Reads the text of a `coordinates` element, `lon,lat[,alt]` tuples parted by white space, in pieces of any size. */
export class CoordinatesReader {
  private waiting = '';
  private readonly collector: PointCollector;

  constructor(collector: PointCollector) {
    this.collector = collector;
  }

  readonly write = (piece: string): void => {
    const tailAt = Math.max(0, piece.length - LONGEST_TUPLE);
    const toLastGap = /^[^]*[^\s,]\s+(?=[^\s,])/.exec(piece.slice(tailAt));
    if (toLastGap) {
      const cutAt = tailAt + toLastGap[0].length;
      this.read(this.waiting + piece.slice(0, cutAt));
      this.waiting = piece.slice(cutAt);
    } else {
      this.waiting += piece;
    }
  };

  end(): void {
    this.read(this.waiting);
  }

  private read(text: string): void {
    const plain = parsePlainTuples(text);
    if (plain) this.collector.addTuples(plain.values, plain.stride);
    else this.collector.addTuples(parseOddTuples(text), 3);
  }
}

/** Evenly spaced tuples of one length are nearly JSON, whose native parser is far quicker than an interpreted loop. */
function parsePlainTuples(text: string): { values: number[]; stride: number } | null {
  const trimmed = text.trim();
  const gap = /\s+/.exec(trimmed)?.[0];
  if (!gap || NOT_NUMBERS.some((mark) => trimmed.includes(mark))) return null;
  const mark = `,${END_OF_TUPLE},`;
  const marked = trimmed.replaceAll(gap, mark + gap);
  const tupleCount = (marked.length - trimmed.length) / mark.length + 1;
  let values: number[];
  try {
    values = JSON.parse(`[${marked},${END_OF_TUPLE}]`) as number[];
  } catch {
    return null;
  }
  const { length } = values;
  const stride = length / tupleCount;
  if (stride !== 3 && stride !== 4) return null;
  for (let i = stride - 1; i < length; i += stride) if (values[i] !== END_OF_TUPLE) return null;
  return { values, stride };
}

/** Three values for each tuple. */
function parseOddTuples(text: string): number[] {
  const values: number[] = [];
  for (const run of splitTuples(text)) {
    const texts = run.split(',');
    if (texts.at(-1) === '') texts.pop();
    // Google Earth starts a new tuple after the third value, with or without a space.
    for (let i = 0; i < texts.length; i += 3) {
      values.push(parseNumber(texts[i]), parseNumber(texts[i + 1]), parseNumber(texts[i + 2]));
    }
  }
  return values;
}

function splitTuples(text: string): string[] {
  const spaced = (decodeText(text) ?? '').replace(/\s+/g, ' ');
  if (!spaced.includes(', ') && !spaced.includes(' ,')) return spaced.split(' ');
  // "1,2, 3,4" is two tuples and a stray comma. Any other space beside a comma is within a tuple.
  return spaced
    .replace(/(,[^ ,]+), (?=[^ ,]+,[^ ])/g, '$1 ')
    .replace(/ ?, ?/g, ',')
    .split(' ');
}
