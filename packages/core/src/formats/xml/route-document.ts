import { FileError } from '../file-error.ts';
import { GpxDialect } from '../gpx/gpx-dialect.ts';
import { KmlDialect } from '../kml/kml-dialect.ts';
import type { FilePoints } from '../file-points.ts';
import { TcxDialect } from '../tcx/tcx-dialect.ts';
import type { Dialect, PointField, TextSink } from './dialect.ts';
import { addPoint, layoutOf } from './point-shapes.ts';
import { decodeText } from './text.ts';
import type { GetAttribute, XmlEvents } from './xml-stream.ts';

/** No name, note or number is longer. */
const LONGEST_TEXT = 65_536;

interface OpenPoint {
  readonly collector: FilePoints;
  readonly fields: PointField[];
  /** From index 1 on, as `layoutOf` expects. */
  readonly texts: string[];
  depth: number;
}

/** Chooses the dialect by the root element, collects text for it, and reads its point elements. */
export class RouteDocument implements XmlEvents {
  dialect: Dialect | null = null;
  pointsOpened = 0;
  /** The collector that took a point, while that point's end is the last tag seen. */
  justCollectedBy: FilePoints | null = null;
  private point: OpenPoint | null = null;
  private sink: TextSink | void = undefined;
  private collected = '';
  private readonly expectedBytes: number;

  constructor(expectedBytes: number) {
    this.expectedBytes = expectedBytes;
  }

  open(name: string, parent: string, attribute: GetAttribute): void {
    this.collected = '';
    this.justCollectedBy = null;
    if (this.point) {
      this.point.depth++;
      return;
    }
    const dialect = (this.dialect ??= dialectOf(name, this.expectedBytes));
    const collector = dialect.points?.collectors.get(name);
    if (collector) {
      this.pointsOpened++;
      this.point = { collector, fields: [], texts: [''], depth: 0 };
      if (!dialect.points?.hasAttributes) return;
      keep(this.point, 'lat', attribute('lat'));
      keep(this.point, 'lon', attribute('lon'));
    } else {
      this.sink = dialect.open(name, parent, attribute);
    }
  }

  text(piece: string): void {
    if (this.sink) this.sink(piece);
    else if (this.collected.length < LONGEST_TEXT) this.collected += piece;
  }

  close(name: string, parent: string): void {
    const { point, collected } = this;
    this.collected = '';
    this.justCollectedBy = null;
    if (!point) {
      this.sink = undefined;
      this.dialect?.close(name, parent, collected);
    } else if (point.depth-- > 0) {
      keep(point, this.dialect?.points?.fields.get(name), collected);
    } else {
      addPoint(point.collector, point.texts, layoutOf(point.fields));
      this.justCollectedBy = point.collector;
      this.point = null;
    }
  }
}

function keep(point: OpenPoint, field: PointField | undefined, encoded: string | undefined): void {
  if (!field || point.fields.includes(field)) return;
  const text = decodeText(encoded);
  if (text === null) return;
  point.fields.push(field);
  point.texts.push(text);
}

function dialectOf(root: string, expectedBytes: number): Dialect {
  if (root === 'gpx') return new GpxDialect();
  if (root === 'TrainingCenterDatabase') return new TcxDialect();
  // Google Earth opens a bare feature, so some writers leave the kml element out.
  if (/^(kml|Document|Folder|Placemark)$/.test(root)) return new KmlDialect(expectedBytes);
  const isHtml = /^(html|head|body|title|meta|script|div|h1|p|br)$/i.test(root);
  throw new FileError(isHtml ? 'web-page' : 'unknown-format');
}
