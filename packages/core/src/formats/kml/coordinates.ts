import type { PointCollector } from '../point-collector.ts';
import { parseNumber } from '../values.ts';
import { decodeText } from '../xml/text.ts';

/** Far more than the longest tuple with its spacing. */
const LONGEST_TUPLE = 1024;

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
    for (const run of splitTuples(text)) {
      const texts = run.split(',');
      if (texts.at(-1) === '') texts.pop();
      // Google Earth starts a new tuple after the third value, with or without a space.
      for (let i = 0; i < texts.length; i += 3) {
        this.collector.add(parseNumber(texts[i + 1]), parseNumber(texts[i]), parseNumber(texts[i + 2]));
      }
    }
  }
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
