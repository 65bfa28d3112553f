import { FileError } from '../file-error.ts';
import { concatBytes, viewOf } from '../packing/bytes.ts';

const SHORT_HEADER_BYTES = 12;
const CHECKSUM_BYTES = 2;
const SLICE_BYTES = 16 * 1024;
const TIMESTAMP_FIELD = 253;
const IS_COMPRESSED = 0x80;
const IS_DEFINITION = 0x40;
const HAS_DEVELOPER_FIELDS = 0x20;

interface Definition {
  readonly bytes: Uint8Array;
  readonly messageBytes: number;
  readonly hasTimestamp: boolean;
  readonly isWanted: boolean;
}

export function isFit(head: Uint8Array): boolean {
  return String.fromCharCode(...head.subarray(8, 12)) === '.FIT' && (head[0] === 12 || head[0] === 14);
}

/**
 * Cuts a FIT stream into small FIT files. The decoder takes only whole files and never pauses, so a long ride would
 * freeze the screen for seconds. This knows how long each message is, and nothing of what it means.
 */
export class FitSlicer {
  private waiting: Uint8Array = new Uint8Array(0);
  private offset = 0;
  private header: Uint8Array = new Uint8Array(0);
  private dataEnd = -CHECKSUM_BYTES;
  private isAtTrailingBytes = false;
  private definitions = new Map<number, Definition>();
  private slice: Uint8Array[] = [];
  private sliceBytes = 0;
  private readonly wantedMessages: readonly number[];
  private readonly onSlice: (file: Uint8Array, offset: number) => void;

  constructor(wantedMessages: readonly number[], onSlice: (file: Uint8Array, offset: number) => void) {
    this.wantedMessages = wantedMessages;
    this.onSlice = onSlice;
  }

  write(chunk: Uint8Array): void {
    const bytes = concatBytes([this.waiting, chunk]);
    let at = 0;
    while (at < bytes.length && !this.isAtTrailingBytes) {
      const length =
        this.offset < this.dataEnd ? this.takeMessage(bytes, at) : this.takeHeader(bytes.subarray(at));
      if (length === 0) break;
      at += length;
      this.offset += length;
    }
    this.waiting = bytes.subarray(this.isAtTrailingBytes ? bytes.length : at);
  }

  end(): void {
    if (this.offset < this.dataEnd || this.header.length === 0) throw new FileError('cut-off');
    this.flush();
  }

  /** FIT files may be chained, each after the checksum of the last. Like `takeMessage`, 0 means "more is needed". */
  private takeHeader(bytes: Uint8Array): number {
    const skipped = Math.max(0, this.dataEnd + CHECKSUM_BYTES - this.offset);
    const header = bytes.subarray(skipped, skipped + SHORT_HEADER_BYTES + CHECKSUM_BYTES);
    if (header.length < SHORT_HEADER_BYTES + CHECKSUM_BYTES) return 0;
    this.isAtTrailingBytes = !isFit(header);
    if (this.isAtTrailingBytes) return 0;
    this.definitions = new Map();
    this.flush();
    this.header = header.slice(0, header[0]);
    const dataBytes = viewOf(header).getUint32(4, true);
    // A device fills the size in when it closes the file.
    if (dataBytes === 0 && this.offset === 0) throw new FileError('cut-off');
    this.dataEnd = this.offset + skipped + header[0] + dataBytes;
    return skipped + header[0];
  }

  private takeMessage(bytes: Uint8Array, at: number): number {
    const flags = bytes[at];
    const isCompressed = (flags & IS_COMPRESSED) !== 0;
    if (!isCompressed && flags & IS_DEFINITION) return this.takeDefinition(bytes.subarray(at));
    const definition = this.definitions.get(isCompressed ? (flags >> 5) & 3 : flags & 15);
    if (!definition) throw new FileError('malformed', { code: 'undefined-fit-message', offset: this.offset });
    const length =
      definition.messageBytes -
      (isCompressed && definition.hasTimestamp && definition.bytes[6] === TIMESTAMP_FIELD ? 4 : 0);
    if (at + length > bytes.length) return 0;
    // A compressed timestamp counts from the last one of any message, so those all stay, and a slice starts with a full one.
    if (definition.hasTimestamp && !isCompressed && this.sliceBytes >= SLICE_BYTES) this.flush();
    if (definition.isWanted || definition.hasTimestamp || isCompressed)
      this.keep(bytes.subarray(at, at + length));
    return length;
  }

  private takeDefinition(bytes: Uint8Array): number {
    const fieldsEnd = 6 + 3 * bytes[5];
    const length = bytes[0] & HAS_DEVELOPER_FIELDS ? fieldsEnd + 1 + 3 * bytes[fieldsEnd] : fieldsEnd;
    if (!(length <= bytes.length)) return 0;
    let messageBytes = 1;
    let hasTimestamp = false;
    for (let at = 6; at < fieldsEnd; at += 3) {
      hasTimestamp ||= bytes[at] === TIMESTAMP_FIELD && bytes[at + 1] === 4;
      messageBytes += bytes[at + 1];
    }
    for (let at = fieldsEnd + 1; at < length; at += 3) messageBytes += bytes[at + 1];
    const isWanted = this.wantedMessages.includes(viewOf(bytes).getUint16(3, bytes[2] === 0));
    const definition = { bytes: bytes.slice(0, length), messageBytes, hasTimestamp, isWanted };
    this.definitions.set(bytes[0] & 15, definition);
    this.keep(definition.bytes);
    return length;
  }

  private keep(message: Uint8Array): void {
    this.slice.push(message);
    this.sliceBytes += message.length;
  }

  private flush(): void {
    if (this.slice.length === 0) return;
    const file = concatBytes([this.header, ...this.slice]);
    viewOf(file).setUint32(4, file.length - this.header.length, true);
    this.slice = [...this.definitions.values()].map(({ bytes }) => bytes);
    this.sliceBytes = 0;
    this.onSlice(file, this.offset);
  }
}
