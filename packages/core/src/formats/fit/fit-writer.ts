import { viewOf } from '../packing/bytes.ts';
import { fitChecksum } from './checksum.ts';

const BASE_TYPES = {
  enum: { number: 0x00, bytes: 1, none: 0xff },
  uint8: { number: 0x02, bytes: 1, none: 0xff },
  uint16: { number: 0x84, bytes: 2, none: 0xffff },
  sint32: { number: 0x85, bytes: 4, none: 0x7fffffff },
  uint32: { number: 0x86, bytes: 4, none: 0xffffffff },
  uint32z: { number: 0x8c, bytes: 4, none: 0xffffffff },
  string: { number: 0x07, bytes: 64, none: 0 },
};
const HEADER = { bytes: 14, protocol: 0x20, profile: 2132 };
const PIECE_BYTES = 32 * 1024;
/** More than a definition and a message together. */
const LONGEST_MESSAGE_BYTES = 512;

/** A number that is unknown, or that its type cannot hold, is written as "none". */
export type FieldValue =
  | readonly [type: Exclude<keyof typeof BASE_TYPES, 'string'>, value: number]
  | readonly [type: 'string', value: string];

/** By their numbers in the profile. */
type Fields = Readonly<Record<number, FieldValue | undefined>>;

/** Collects messages in pieces, since the header must tell their total size. */
export class FitWriter {
  private readonly full: Uint8Array[] = [];
  private piece = new Uint8Array(PIECE_BYTES);
  private view = viewOf(this.piece);
  private at = 0;
  /** By global message number, in the order of their local types. All messages of one number have the same fields. */
  private readonly defined: number[] = [];

  add(message: number, fields: Fields): void {
    if (this.at + LONGEST_MESSAGE_BYTES > PIECE_BYTES) this.beginPiece();
    if (!this.defined.includes(message)) this.define(message, fields);
    this.piece[this.at++] = this.defined.indexOf(message);
    for (const number in fields) this.put(fields[number] as FieldValue);
  }

  *pieces(): Iterable<Uint8Array> {
    this.beginPiece();
    const header = Uint8Array.of(
      HEADER.bytes,
      HEADER.protocol,
      ...Array<number>(6).fill(0),
      0x2e,
      0x46,
      0x49,
      0x54,
      0,
      0,
    );
    viewOf(header).setUint16(2, HEADER.profile, true);
    viewOf(header).setUint32(
      4,
      this.full.reduce((sum, { length }) => sum + length, 0),
      true,
    );
    viewOf(header).setUint16(12, fitChecksum(header.subarray(0, 12)), true);
    let checksum = 0;
    for (const piece of [header, ...this.full]) {
      checksum = fitChecksum(piece, checksum);
      yield piece;
    }
    yield Uint8Array.of(checksum & 255, checksum >> 8);
  }

  private define(message: number, fields: Fields): void {
    const layout = Object.entries(fields as Record<number, FieldValue>).map(([number, [type]]) => [
      Number(number),
      BASE_TYPES[type].bytes,
      BASE_TYPES[type].number,
    ]);
    const bytes = [
      0x40 | this.defined.length,
      0,
      0,
      message & 255,
      message >> 8,
      layout.length,
      ...layout.flat(),
    ];
    this.defined.push(message);
    this.piece.set(bytes, this.at);
    this.at += bytes.length;
  }

  private put([type, value]: FieldValue): void {
    const { view, at } = this;
    const { bytes, none } = BASE_TYPES[type];
    this.at += bytes;
    if (type === 'string') return void this.piece.set(wholeLetters(value, bytes - 1), at);
    const whole = Math.round(value);
    const written = whole < none && (whole >= 0 || type === 'sint32') ? whole : none;
    if (bytes === 1) view.setUint8(at, written);
    else if (bytes === 2) view.setUint16(at, written, true);
    else view.setUint32(at, written, true);
  }

  private beginPiece(): void {
    this.full.push(this.piece.subarray(0, this.at));
    this.piece = new Uint8Array(PIECE_BYTES);
    this.view = viewOf(this.piece);
    this.at = 0;
  }
}

/** In UTF-8, cut between two letters. */
function wholeLetters(text: string, mostBytes: number): Uint8Array {
  const bytes = new TextEncoder().encode(text.replaceAll('\0', ''));
  let end = Math.min(bytes.length, mostBytes);
  while ((bytes[end] & 0xc0) === 0x80) end--;
  return bytes.subarray(0, end);
}
