import { TIMESTAMP_FIELD } from './profile.ts';

const HAS_DEVELOPER_FIELDS = 0x20;

/** Reads one field of the message at `at`. NaN where the message has no value for it. */
export type FieldReader = (view: DataView, at: number) => number;

interface Field {
  readonly offset: number;
  readonly size: number;
  readonly baseType: number;
}

const ABSENT: FieldReader = () => NaN;

/** How the messages of one local type are laid out. Offsets count from a message's first byte, its header. */
export class Definition {
  readonly message: number;
  readonly messageBytes: number;
  /** Some writers leave a leading timestamp out of a message whose header holds a compressed one. */
  readonly startsWithTimestamp: boolean;
  readonly timestamp: FieldReader;
  private readonly isLittleEndian: boolean;
  private readonly fields = new Map<number, Field>();

  /** `bytes` is the whole definition message. */
  constructor(bytes: Uint8Array) {
    const fieldsEnd = 6 + 3 * bytes[5];
    this.isLittleEndian = bytes[2] === 0;
    this.message = this.isLittleEndian ? bytes[3] + 256 * bytes[4] : bytes[4] + 256 * bytes[3];
    let offset = 1;
    for (let at = 6; at < fieldsEnd; offset += bytes[at + 1], at += 3)
      this.fields.set(bytes[at], { offset, size: bytes[at + 1], baseType: bytes[at + 2] & 31 });
    for (let at = fieldsEnd + 1; at < bytes.length; at += 3) offset += bytes[at + 1];
    this.messageBytes = offset;
    this.startsWithTimestamp = bytes[5] > 0 && bytes[6] === TIMESTAMP_FIELD && bytes[7] === 4;
    this.timestamp = this.readerOf(TIMESTAMP_FIELD) ?? ABSENT;
  }

  /** NaN while `bytes` is too short to tell. */
  static lengthOf(bytes: Uint8Array): number {
    const fieldsEnd = 6 + 3 * bytes[5];
    return bytes[0] & HAS_DEVELOPER_FIELDS ? fieldsEnd + 1 + 3 * bytes[fieldsEnd] : fieldsEnd;
  }

  /** For a whole number of one, two or four bytes, or the first of an array. Each type has its own mark for "none". */
  readerOf(fieldNumber: number): FieldReader | null {
    const field = this.fields.get(fieldNumber);
    if (!field) return null;
    const { offset, size, baseType } = field;
    const little = this.isLittleEndian;
    if (baseType === 5 && size >= 4)
      return (view, at) => {
        const value = view.getInt32(at + offset, little);
        return value === 0x7fffffff ? NaN : value;
      };
    if ((baseType === 6 || baseType === 12) && size >= 4)
      return (view, at) => {
        const value = view.getUint32(at + offset, little);
        return value === 0xffffffff ? NaN : value;
      };
    if ((baseType === 3 || baseType === 4 || baseType === 11) && size >= 2) {
      const none = baseType === 3 ? 0x7fff : 0xffff;
      return (view, at) => {
        const value = view.getUint16(at + offset, little);
        return value === none ? NaN : value;
      };
    }
    if (size < 1 || (baseType > 2 && baseType !== 10 && baseType !== 13)) return null;
    return (view, at) => {
      const value = view.getUint8(at + offset);
      return value === 0xff ? NaN : value;
    };
  }

  number(view: DataView, at: number, fieldNumber: number): number {
    return (this.readerOf(fieldNumber) ?? ABSENT)(view, at);
  }

  text(view: DataView, at: number, fieldNumber: number): string | null {
    const field = this.fields.get(fieldNumber);
    if (!field) return null;
    const bytes = new Uint8Array(view.buffer, view.byteOffset + at + field.offset, field.size);
    return new TextDecoder().decode(bytes).split('\0')[0].trim() || null;
  }
}
