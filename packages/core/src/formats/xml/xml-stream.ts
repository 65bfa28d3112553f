// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- saxen ships no types, and every project that imports this file needs them
/// <reference path="./saxen.d.ts" />
import { Parser } from 'saxen';
import type { GetContext } from 'saxen';
import { FileError } from '../file-error.ts';
import type { XmlFault } from '../file-error.ts';

export type GetAttribute = (name: string) => string | undefined;

/** Names come without their namespace prefix. Text may come in pieces, and has its entities still encoded. */
export interface XmlEvents {
  open(name: string, parent: string, attribute: GetAttribute): void;
  text(piece: string): void;
  close(name: string, parent: string): void;
}

/** Real files stay under 15. */
const MAX_DEPTH = 100;
const LONGEST_TAG = 4096;
/** XML allows any letter in a name, and saxen only ASCII. No element that matters here has another. */
const FOREIGN_NAME = /<\/?[\w:.-]*[\u00c0-\uffff][^\s/<>]*/g;
const toAscii = (name: string): string => name.replace(/[\u0080-\uffff]/g, (c) => `_.${c.charCodeAt(0)}._`);
/** In a CDATA section, what looked like a name was text. */
const fromAscii = (text: string): string =>
  text.replace(/_\.(\d{3,5})\._/g, (_, code) => String.fromCharCode(Number(code)));
const WHOLE_TAG = /^<[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*>/;

/**
 * saxen, fed so that it holds nothing back: it would keep a run of text until the next tag, and copy it again with
 * each piece, which for a KML line of 20 MB takes quadratic time. No entity definition is ever expanded.
 */
export class XmlStream {
  /** False inside a comment, a CDATA section or an unfinished tag. */
  isBetweenTags = true;
  tagCount = 0;
  private readonly path: string[] = [];
  private readonly localNames = new Map<string, string>();
  private readonly parser = new Parser();
  private readonly events: XmlEvents;
  private readonly lineOfPiece: () => number;
  private root: string | null = null;
  private piece = '';
  private parsedFrom = 0;
  private getAttributes: () => Record<string, string | undefined> = () => ({});
  private getContext: GetContext = () => ({ line: 0 });

  /** `lineOfPiece` tells where the current piece starts. Only the caller knows, since it may skip text. */
  constructor(events: XmlEvents, lineOfPiece: () => number) {
    this.lineOfPiece = lineOfPiece;
    this.events = events;
    this.parser
      .on('openTag', (name, getAttributes, _decode, _isSelfClosing, getContext) => {
        this.getAttributes = getAttributes;
        this.getContext = getContext;
        this.open(name);
      })
      .on('closeTag', () => this.close())
      .on('question', () => this.tagCount++)
      .on('text', (text) => events.text(text))
      .on('cdata', (text) => events.text(fromAscii(text).replaceAll('&', '&amp;')))
      .on('attention', (markup) => {
        if (/^<!doctype\s+html/i.test(markup)) throw new FileError('web-page');
      })
      .on('error', (error, getContext) =>
        this.fail({ code: 'bad-xml', parserSays: error.message }, getContext),
      );
  }

  write(text: string): void {
    const hasTags = text.includes('<');
    const piece = (this.piece = hasTags ? text.replace(FOREIGN_NAME, toAscii) : text);
    let restAt = 0;
    if (hasTags) {
      const lastTagAt = piece.lastIndexOf('<');
      // Text that the parser still holds goes first, or its lines would count towards the place of an error.
      const bodyAt = this.isBetweenTags ? 0 : piece.indexOf('<') + 1;
      if (bodyAt > 0) this.parse(0, bodyAt);
      this.parse(bodyAt, lastTagAt + 1);
      // The last tag goes in alone. If the parser reports it, then it was not part of a comment or a CDATA section.
      const tagsBefore = this.tagCount;
      restAt = lastTagAt + (tagLength(piece, lastTagAt) || 1);
      this.parse(lastTagAt + 1, restAt);
      this.isBetweenTags = this.tagCount > tagsBefore;
    }
    if (this.isBetweenTags) this.events.text(piece.slice(restAt));
    else this.parse(restAt, piece.length);
  }

  end(): void {
    if (this.path.length > 0 || this.root === null) throw new FileError('cut-off');
    this.parser.end();
  }

  private parse(start: number, end: number): void {
    this.parsedFrom = start;
    this.parser.write(this.piece.slice(start, end));
  }

  private open(qualifiedName: string): void {
    const { path } = this;
    if (path.length === MAX_DEPTH) this.fail({ code: 'xml-too-deep' }, this.getContext);
    let name = this.localNames.get(qualifiedName);
    if (name === undefined) {
      name = localName(qualifiedName);
      if (this.localNames.size < 1000) this.localNames.set(qualifiedName, name);
    }
    // Files that were joined end to end are read as one.
    if (path.length === 0 && (this.root ??= name) !== name)
      this.fail({ code: 'xml-after-end' }, this.getContext);
    this.tagCount++;
    this.events.open(name, path[path.length - 1] ?? '', this.attribute);
    path.push(name);
  }

  private close(): void {
    const { path } = this;
    this.tagCount++;
    this.events.close(path.pop() ?? '', path[path.length - 1] ?? '');
  }

  /** saxen skips an attribute with space around its equals sign, which XML allows. */
  private readonly attribute: GetAttribute = (name) =>
    this.getAttributes()[name] ??
    new RegExp(`[\\s:"']${name}\\s*=\\s*["']([^"']*)`).exec(this.getContext().data ?? '')?.[1];

  private fail(fault: XmlFault, getContext: GetContext): never {
    const linesIn = countLines(this.piece.slice(0, this.parsedFrom)) + getContext().line;
    const line = this.lineOfPiece() + Math.min(linesIn, countLines(this.piece));
    throw new FileError('malformed', { ...fault, line });
  }
}

export function localName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** 0 when no whole tag starts there. */
function tagLength(text: string, at: number): number {
  return WHOLE_TAG.exec(text.slice(at, at + LONGEST_TAG))?.[0].length ?? 0;
}

/** Where `text` can be cut without parting a tag. */
export function endOfWholeTags(text: string): number {
  const tail = text.slice(1 - LONGEST_TAG);
  const lastTagAt = tail.lastIndexOf('<');
  const isUnfinished = lastTagAt >= 0 && tagLength(tail, lastTagAt) === 0;
  return isUnfinished ? text.length - tail.length + lastTagAt : text.length;
}

export function countLines(text: string): number {
  return text.match(/\n/g)?.length ?? 0;
}
