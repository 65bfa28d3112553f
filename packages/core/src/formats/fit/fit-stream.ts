import { FileError } from '../file-error.ts';
import { concatBytes, viewOf } from '../packing/bytes.ts';
import { fitChecksum } from './checksum.ts';
import { Definition } from './definition.ts';

const LONG_HEADER_BYTES = 14;
const CHECKSUM_BYTES = 2;
const IS_COMPRESSED = 0x80;
const IS_DEFINITION = 0x40;

/** Takes the message at `at`. `timestamp` is its own or compressed one, in FIT's seconds, or NaN. */
export type MessageReader = (view: DataView, at: number, timestamp: number) => void;

interface LocalType {
  readonly definition: Definition;
  readonly read: MessageReader | null;
}

export function isFit(head: Uint8Array): boolean {
  return String.fromCharCode(...head.subarray(8, 12)) === '.FIT' && (head[0] === 12 || head[0] === 14);
}

/** Walks through the messages of a FIT file, or of several in a chain. It knows their lengths, and nothing of their meaning. */
export class FitStream {
  hasWrongChecksum = false;
  private readonly readerFor: (definition: Definition) => MessageReader | null;
  private waiting: Uint8Array = new Uint8Array(0);
  /** Of the first waiting byte. */
  private offset = 0;
  /** Infinity in a file that was never closed, since a device fills the size in last. */
  private dataEnd = 0;
  private state: 'header' | 'messages' | 'trailer' | 'done' = 'header';
  private checksum = 0;
  private timestamp = NaN;
  private localTypes: (LocalType | undefined)[] = [];

  constructor(readerFor: (definition: Definition) => MessageReader | null) {
    this.readerFor = readerFor;
  }

  write(chunk: Uint8Array, isLast = false): void {
    let bytes = this.waiting.length > 0 ? concatBytes([this.waiting, chunk]) : chunk;
    for (let before = ''; before !== this.state && this.state !== 'done';) {
      before = this.state;
      const length =
        before === 'messages'
          ? this.takeMessages(bytes)
          : before === 'header'
            ? this.takeHeader(bytes)
            : this.takeTrailer(bytes, isLast);
      if (before !== 'trailer') this.checksum = fitChecksum(bytes.subarray(0, length), this.checksum);
      this.offset += length;
      bytes = bytes.subarray(length);
    }
    this.waiting = this.state === 'done' ? new Uint8Array(0) : bytes;
  }

  end(): void {
    this.write(new Uint8Array(0), true);
    if (this.state !== 'done') throw new FileError('cut-off');
  }

  private takeHeader(bytes: Uint8Array): number {
    if (bytes.length < LONG_HEADER_BYTES) return 0;
    const dataBytes = viewOf(bytes).getUint32(4, true);
    this.dataEnd = dataBytes === 0 && this.offset === 0 ? Infinity : this.offset + bytes[0] + dataBytes;
    this.localTypes = [];
    this.checksum = 0;
    this.state = 'messages';
    return bytes[0];
  }

  private takeMessages(bytes: Uint8Array): number {
    const view = viewOf(bytes);
    const { localTypes } = this;
    const end = Math.min(bytes.length, this.dataEnd - this.offset);
    let at = 0;
    while (at < end) {
      const flags = bytes[at];
      const isCompressed = flags >= IS_COMPRESSED;
      if (!isCompressed && flags & IS_DEFINITION) {
        const length = Definition.lengthOf(bytes.subarray(at));
        if (!(at + length <= bytes.length)) break;
        const definition = new Definition(bytes.subarray(at, at + length));
        localTypes[flags & 15] = { definition, read: this.readerFor(definition) };
        at += length;
        continue;
      }
      const localType = localTypes[isCompressed ? (flags >> 5) & 3 : flags & 15];
      if (!localType) throw this.undefinedMessageAt(at);
      const { definition, read } = localType;
      const fieldsAt = isCompressed && definition.startsWithTimestamp ? at - 4 : at;
      if (fieldsAt + definition.messageBytes > bytes.length) break;
      // A compressed timestamp gives the last five bits, and counts on from the latest one of any message.
      const timestamp = isCompressed
        ? this.timestamp + ((flags - this.timestamp) & 31)
        : definition.timestamp(view, at);
      if (timestamp === timestamp) this.timestamp = timestamp;
      if (read) read(view, fieldsAt, timestamp);
      at = fieldsAt + definition.messageBytes;
    }
    if (this.offset + at >= this.dataEnd) this.state = 'trailer';
    return at;
  }

  /** After the checksum comes the end, another file, or padding. */
  private takeTrailer(bytes: Uint8Array, isLast: boolean): number {
    if (bytes.length < CHECKSUM_BYTES + LONG_HEADER_BYTES && !isLast) return 0;
    const rest = bytes.subarray(CHECKSUM_BYTES);
    // Writers that do not work a checksum out leave it 0.
    const stated = bytes.length < CHECKSUM_BYTES ? 0 : viewOf(bytes).getUint16(0, true);
    const isWrong = stated !== 0 && stated !== this.checksum;
    const isChained = rest.length >= LONG_HEADER_BYTES && isFit(rest);
    if (
      isWrong &&
      !isChained &&
      rest.length >= LONG_HEADER_BYTES &&
      this.localTypes[bytes[0] & 15] &&
      bytes[0] < 16
    ) {
      // The device wrote on after it had last noted the size.
      [this.dataEnd, this.state] = [Infinity, 'messages'];
      return 0;
    }
    this.hasWrongChecksum ||= isWrong;
    this.state = isChained ? 'header' : 'done';
    return Math.min(CHECKSUM_BYTES, bytes.length);
  }

  private undefinedMessageAt(at: number): FileError {
    // An unclosed file ends in whatever its storage held.
    if (this.dataEnd === Infinity) return new FileError('cut-off');
    return new FileError('malformed', { code: 'undefined-fit-message', offset: this.offset + at });
  }
}
