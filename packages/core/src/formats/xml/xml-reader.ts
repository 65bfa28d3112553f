import { getEncoding } from 'encoding-sniffer/sniffer';
import { FileError } from '../file-error.ts';
import type { RouteFile, RouteReader } from '../route-file.ts';
import { PointShapes } from './point-shapes.ts';
import { RouteDocument } from './route-document.ts';
import { countLines, endOfWholeTags, XmlStream } from './xml-stream.ts';

const POINT_TAG = /<(?:[\w.-]+:)?(?:trkpt|rtept|wpt|Trackpoint)[\s/>]/g;

/** Reads GPX, KML and TCX. */
export class XmlReader implements RouteReader {
  private readonly document = new RouteDocument();
  private readonly stream = new XmlStream(this.document);
  private readonly decoder: { decode(bytes: Uint8Array, options: { stream: boolean }): string };
  private shapes: PointShapes | null = null;
  private hasMarkup = false;
  private isAfterPoint = false;
  private waiting = '';
  private waitForLength = 0;
  private linesRead = 0;

  constructor(head: Uint8Array) {
    const encoding = getEncoding(head, { defaultEncoding: 'UTF-8' });
    try {
      this.decoder = new TextDecoder(encoding);
    } catch {
      throw new FileError('malformed', `the encoding ${encoding} is not supported`);
    }
  }

  write(bytes: Uint8Array): void {
    this.waiting += this.decoder.decode(bytes, { stream: true });
    if (this.waiting.length < this.waitForLength) return;
    const text = this.waiting.slice(0, endOfWholeTags(this.waiting));
    this.waiting = this.waiting.slice(text.length);
    const tagsBefore = this.stream.tagCount;
    this.read(text);
    // The parser searches an unfinished comment or CDATA section from its start each time, so it gets ever more at once.
    const isStuck = !this.stream.isBetweenTags && this.stream.tagCount === tagsBefore;
    this.waitForLength = isStuck ? 2 * text.length : 0;
  }

  end(): RouteFile {
    this.read(this.waiting);
    if (!this.hasMarkup) throw new FileError('empty');
    this.stream.end();
    if (!this.document.dialect) throw new FileError('cut-off');
    return this.document.dialect.finish();
  }

  private read(text: string): void {
    if (!this.hasMarkup) {
      const first = text.trimStart().charAt(0);
      if (first !== '' && first !== '<') throw new FileError('unknown-format');
      this.hasMarkup = first === '<';
    }
    let at = 0;
    this.stream.linesBefore = () => this.linesRead + countLines(text.slice(0, at));
    while (at < text.length) {
      if (this.isAfterPoint && this.shapes) at = this.shapes.readRun(text, at);
      const end = this.nextPointTag(text, at + 1);
      this.parse(text.slice(at, end));
      at = end;
    }
    this.linesRead += countLines(text);
  }

  /** The parser gets one point at a time, so that its shape can be learnt. Inside a comment that would only cost time. */
  private nextPointTag(text: string, from: number): number {
    const { dialect } = this.document;
    if (dialect && !dialect.points) return text.length;
    const sectionEnd = this.stream.isBetweenTags ? null : /-->|]]>|\?>|$/.exec(text.slice(from));
    POINT_TAG.lastIndex = from + (sectionEnd?.index ?? 0);
    return POINT_TAG.exec(text)?.index ?? text.length;
  }

  private parse(piece: string): void {
    const { document, stream } = this;
    const pointsBefore = document.pointsOpened;
    const startsWithPoint = stream.isBetweenTags && piece.search(POINT_TAG) === 0;
    stream.write(piece);
    const collector = stream.isBetweenTags ? document.justCollectedBy : null;
    const points = document.dialect?.points;
    this.isAfterPoint = collector !== null;
    if (collector && points && startsWithPoint && document.pointsOpened === pointsBefore + 1) {
      (this.shapes ??= new PointShapes(points.fields)).learn(piece, collector);
    }
  }
}
