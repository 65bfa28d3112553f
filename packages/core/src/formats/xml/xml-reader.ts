import { getEncoding } from 'encoding-sniffer/sniffer';
import { FileError } from '../file-error.ts';
import type { RawFile, RouteReader } from '../route-file.ts';
import { PointShapes } from './point-shapes.ts';
import { RouteDocument } from './route-document.ts';
import { countLines, endOfWholeTags, XmlStream } from './xml-stream.ts';

const ANY_TAG = /</g;
const WHITE_SPACE = [0x09, 0x0a, 0x0d, 0x20];

/** Reads GPX, KML and TCX. */
export class XmlReader implements RouteReader {
  private readonly document: RouteDocument;
  private readonly stream: XmlStream;
  private readonly decoder: { decode(bytes: Uint8Array, options: { stream: boolean }): string };
  private shapes: PointShapes | null = null;
  private hasMarkup = false;
  private waiting = '';
  private waitForLength = 0;
  /** The text being read, the line that it starts on, and how far the reading has come. */
  private text = '';
  private firstLine = 1;
  private at = 0;

  constructor(head: Uint8Array, expectedBytes: number) {
    this.document = new RouteDocument(expectedBytes);
    this.stream = new XmlStream(
      this.document,
      () => this.firstLine + countLines(this.text.slice(0, this.at)),
    );
    // A declaration is only looked for at the very start, and some writers put blank lines before it.
    const start = head.findIndex((byte) => !WHITE_SPACE.includes(byte));
    const encoding = getEncoding(head.subarray(start), { defaultEncoding: 'UTF-8' });
    try {
      this.decoder = new TextDecoder(encoding);
    } catch {
      throw new FileError('encoding', { code: 'unknown-encoding', encoding });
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

  end(): void {
    this.read(this.waiting);
    if (!this.hasMarkup) throw new FileError('empty');
    this.stream.end();
    if (!this.document.dialect) throw new FileError('cut-off');
  }

  result(): RawFile | null {
    return this.document.dialect?.finish() ?? null;
  }

  private read(text: string): void {
    if (!this.hasMarkup) {
      const first = text.trimStart().charAt(0);
      if (first !== '' && first !== '<') throw new FileError('unknown-format');
      this.hasMarkup = first === '<';
    }
    this.text = text;
    for (let end = 0; end < text.length;) {
      this.at = this.readRun(text, end);
      end = this.nextRunStart(text, this.at + 1);
      this.parse(text.slice(this.at, end));
    }
    this.firstLine += countLines(text);
    this.at = 0;
  }

  private readRun(text: string, start: number): number {
    if (!this.stream.isBetweenTags) return start;
    const reader = this.document.justCollectedBy ? this.shapes : this.document.dialect;
    return reader?.readRun?.(text, start) ?? start;
  }

  /** The parser gets the text up to there, which in GPX and TCX is one point, whose shape can then be learnt. */
  private nextRunStart(text: string, from: number): number {
    const { dialect } = this.document;
    const pattern = dialect ? dialect.runStart : ANY_TAG;
    if (!pattern) return text.length;
    const sectionEnd = this.stream.isBetweenTags ? null : /-->|]]>|\?>|$/.exec(text.slice(from));
    pattern.lastIndex = from + (sectionEnd?.index ?? 0);
    return pattern.exec(text)?.index ?? text.length;
  }

  private parse(piece: string): void {
    const { document, stream } = this;
    const { dialect, pointsOpened } = document;
    const startsWithPoint = stream.isBetweenTags && dialect?.runStart && piece.search(dialect.runStart) === 0;
    stream.write(piece);
    const collector = document.justCollectedBy;
    const isOnePoint = startsWithPoint && stream.isBetweenTags && document.pointsOpened === pointsOpened + 1;
    if (isOnePoint && collector && dialect.points) {
      (this.shapes ??= new PointShapes(dialect.points.fields)).learn(piece, collector);
    }
  }
}
