import type { TripColumn } from '../../track/track.ts';
import type { FilePoints } from '../file-points.ts';
import { parseNumber, parseTimeMs } from '../values.ts';
import type { PointElements, PointField } from './dialect.ts';
import { localName } from './xml-stream.ts';

/** Where a point's fields are in a list of texts. */
export interface Layout {
  readonly lat: number;
  readonly lon: number;
  readonly odometer: number;
  readonly columns: readonly TripColumn[];
  readonly columnIndices: readonly number[];
}

/** `fields` names the texts from index 1 on, like the groups of a match. */
export function layoutOf(fields: readonly PointField[]): Layout {
  const columns = fields.filter((field) => field !== 'lat' && field !== 'lon' && field !== 'odometerM');
  const indexOf = (field: PointField): number => fields.indexOf(field) + 1 || -1;
  return {
    lat: indexOf('lat'),
    lon: indexOf('lon'),
    odometer: indexOf('odometerM'),
    columns,
    columnIndices: columns.map(indexOf),
  };
}

export function addPoint(collector: FilePoints, texts: readonly string[], layout: Layout): void {
  const isPlaced = collector.add(parseNumber(texts[layout.lat]), parseNumber(texts[layout.lon]));
  if (!isPlaced && layout.lat > 0) return;
  const target = isPlaced ? collector : collector.addLoose(parseNumber(texts[layout.odometer]));
  const { columns, columnIndices } = layout;
  for (let i = 0; i < columns.length; i++) {
    const column = columns[i];
    const text = texts[columnIndices[i]];
    target.setIfPlausible(column, column === 'timeMs' ? parseTimeMs(text) : parseNumber(text));
  }
}

interface Shape {
  readonly pattern: RegExp;
  readonly layout: Layout;
  readonly collector: FilePoints;
}

const MAX_SHAPES = 24;
const LONGEST_SAMPLE = 4096;
/** What no value is read from may hold anything, so such sections and entities do not make a point another shape. */
const UNREAD_TEXT = '[^<]*(?:<!\\[CDATA\\[[^\\]]*\\]\\]>[^<]*)?';
const ESCAPED = /<!\[CDATA\[[^\]]*\]\]>|&#?\w+;(?=[^<>]*<\/)/g;
/** An entity, a comment, CDATA, a quoted >, or an attribute whose name only ends in lat or lon. */
const NOT_PLAIN = /&|<[!?]|>[^<]*>|[^\w\s](?:lat|lon)\s*=/;

/**
 * A program writes all of its points alike but for their values. So a point that the XML parser has accepted is
 * turned into a pattern, and those that follow are read with one match each. Whatever fits the pattern has the
 * same tags and is therefore well-formed too; anything else goes back to the parser.
 */
export class PointShapes {
  private readonly shapes: Shape[] = [];
  private readonly fields: PointElements['fields'];

  constructor(fields: PointElements['fields']) {
    this.fields = fields;
  }

  /** `element` is one whole point element. One that is not plain is left to the parser. */
  learn(element: string, collector: FilePoints): void {
    if (this.shapes.length === MAX_SHAPES || element.length > LONGEST_SAMPLE) return;
    const sample = element.replace(ESCAPED, 'x');
    if (NOT_PLAIN.test(sample)) return;
    const captured: PointField[] = [];
    const capture = (field: PointField | undefined, characters: string): string => {
      if (!field || captured.includes(field)) return characters;
      captured.push(field);
      return `(${characters})`;
    };
    let source = '\\s*';
    for (const { 1: tag, 2: name, 3: text, index } of sample
      .trimEnd()
      .matchAll(/(<(\/?[^\s/>]+)[^>]*>)([^<]*)/g)) {
      source += escapeRegExp(tag).replace(/\b(\w+)(\s*=\s*)(["'])[^"']*\3/g, (_, key, equals, quote) => {
        const field = index === 0 && (key === 'lat' || key === 'lon') ? key : undefined;
        return `${key}${equals}${quote}${capture(field, `[^${quote}<&]*`)}${quote}`;
      });
      const holdsValue =
        text.trim() !== '' && sample.startsWith(`</${name}`, index + tag.length + text.length);
      const field = this.fields.get(localName(name));
      source += holdsValue ? capture(field, field ? '\\s*[^\\s<&][^<&]*' : UNREAD_TEXT) : escapeRegExp(text);
    }
    const pattern = new RegExp(source, 'y');
    if (this.shapes.some((shape) => shape.pattern.source === pattern.source)) return;
    this.shapes.unshift({ pattern, layout: layoutOf(captured), collector });
  }

  /** Reads the points of known shapes that start at `start`, and returns where they end. */
  readRun(text: string, start: number): number {
    const { shapes } = this;
    let at = start;
    for (let i = 0; i < shapes.length; i++) {
      const { pattern, layout, collector } = shapes[i];
      const runStart = (pattern.lastIndex = at);
      for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
        addPoint(collector, match, layout);
        at = pattern.lastIndex;
      }
      if (at > runStart && i > 0) {
        shapes.unshift(...shapes.splice(i, 1));
        i = 0;
      }
    }
    return at;
  }
}

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
