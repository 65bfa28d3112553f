import type { PointCollector } from '../point-collector.ts';
import { parseNumber } from '../values.ts';

/** Far more than the longest tuple with its spacing. */
const LONGEST_TUPLE = 1024;
/** How every JSON value starts that is not a number. */
const NOT_NUMBERS = ['[', '{', '"', 't', 'f', 'n'];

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
    this.collector.addTuples(parsePlainTuples(text) ?? parseOddTuples(text));
  }
}

/** Evenly spaced tuples are nearly JSON, whose native parser is far quicker than an interpreted loop. Else null. */
function parsePlainTuples(text: string): number[][] | null {
  const trimmed = text.trim();
  const gap = /\s+/.exec(trimmed)?.[0];
  if (!gap || NOT_NUMBERS.some((mark) => trimmed.includes(mark))) return null;
  try {
    const tuples = JSON.parse(`[[${trimmed.replaceAll(gap, '],[')}]]`) as number[][];
    for (let i = 0, { length } = tuples; i < length; i++) if (tuples[i].length > 3) return null;
    return tuples;
  } catch {
    return null;
  }
}

function parseOddTuples(text: string): number[][] {
  const tuples: number[][] = [];
  for (const run of splitTuples(text)) {
    const values = run.split(',');
    if (values.at(-1) === '') values.pop();
    // Google Earth starts a new tuple after the third value, with or without a space.
    for (let i = 0; i < values.length; i += 3) tuples.push(values.slice(i, i + 3).map(parseNumber));
  }
  return tuples;
}

function splitTuples(text: string): string[] {
  const spaced = text.replace(/&#\w+;/g, ' ').replace(/\s+/g, ' ');
  if (!spaced.includes(', ') && !spaced.includes(' ,')) return spaced.split(' ');
  // "1,2, 3,4" is two tuples and a stray comma. Any other space beside a comma is within a tuple.
  return spaced
    .replace(/(,[^ ,]+), (?=[^ ,]+,[^ ])/g, '$1 ')
    .replace(/ ?, ?/g, ',')
    .split(' ');
}
