import type { PointCollector } from '../point-collector.ts';
import { parseNumber } from '../values.ts';

/** Far more than the longest tuple with its spacing. */
const LONGEST_TUPLE = 4096;

/** Reads the text of a `coordinates` element, `lon,lat[,alt]` tuples parted by white space, in pieces of any size. */
export class CoordinatesReader {
  private waiting = '';
  private readonly collector: PointCollector;

  constructor(collector: PointCollector) {
    this.collector = collector;
  }

  readonly write = (piece: string): void => {
    const text = this.waiting + piece;
    const tailAt = Math.max(0, text.length - LONGEST_TUPLE);
    const lastGap = /^[^]*[^\s,]\s+(?=[^\s,])/.exec(text.slice(tailAt));
    // Tuples that are parted by commas alone have no safe place to cut at.
    const cutAt = lastGap ? tailAt + lastGap[0].length : 0;
    this.read(text.slice(0, cutAt));
    this.waiting = text.slice(cutAt);
  };

  end(): void {
    this.read(this.waiting);
  }

  private read(text: string): void {
    const { collector } = this;
    for (const tuple of splitTuples(text)) {
      const values = tuple.split(',');
      // Google Earth starts a new tuple after the third value, with or without a space.
      for (let i = 0; i < values.length; i += 3) {
        if (values[i] === '' && i === values.length - 1) break;
        if (collector.add(parseNumber(values[i + 1]), parseNumber(values[i]))) {
          collector.setIfPlausible('elevM', parseNumber(values[i + 2]));
        }
      }
    }
  }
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
