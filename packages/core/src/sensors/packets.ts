import type { Channel } from './channels.ts';

/** A count of revolutions, and when the last was completed. Both wrap around. */
export interface Revolutions {
  readonly count: number;
  readonly ticks: number;
  readonly ticksPerS: number;
}

/** The fields of one packet as they were sent, possible or not. */
export interface Packet {
  readonly bpm?: number;
  /** Null from a strap that cannot tell. */
  readonly hasContact?: boolean | null;
  readonly energyKj?: number;
  /** In 1/1024 s. */
  readonly beatIntervals?: readonly number[];
  readonly watts?: number;
  readonly balancePercent?: number;
  readonly wheel?: Revolutions;
  readonly crank?: Revolutions;
  readonly batteryPercent?: number;
  /** What `detail` means differs by model. */
  readonly targets?: readonly { readonly id: number; readonly distanceM: number; readonly detail: number }[];
}

/** Reads little-endian fields in turn. */
class Fields {
  private readonly bytes: ArrayLike<number>;
  private at = 0;

  constructor(bytes: ArrayLike<number>) {
    this.bytes = bytes;
  }

  /** Negative once more was read than there is. */
  get left(): number {
    return this.bytes.length - this.at;
  }

  next(size: number): number {
    let value = 0;
    for (let i = size - 1; i >= 0; i--) value = value * 256 + (this.bytes[this.at + i] & 0xff);
    this.at += size;
    return value;
  }

  revolutions(countSize: number, ticksPerS: number): Revolutions {
    return { count: this.next(countSize), ticks: this.next(2), ticksPerS };
  }
}

const has = (flags: number, bit: number): boolean => (flags & (1 << bit)) !== 0;

const DECODERS: Record<Channel, (fields: Fields) => Packet> = {
  heartRate(fields) {
    const flags = fields.next(1);
    const bpm = fields.next(has(flags, 0) ? 2 : 1);
    const energyKj = has(flags, 3) ? fields.next(2) : undefined;
    const beatIntervals: number[] = [];
    while (has(flags, 4) && fields.left >= 2) beatIntervals.push(fields.next(2));
    return { bpm, hasContact: has(flags, 2) ? has(flags, 1) : null, energyKj, beatIntervals };
  },
  speedAndCadence(fields) {
    const flags = fields.next(1);
    return {
      wheel: has(flags, 0) ? fields.revolutions(4, 1024) : undefined,
      crank: has(flags, 1) ? fields.revolutions(2, 1024) : undefined,
    };
  },
  power(fields) {
    const flags = fields.next(2);
    const watts = (fields.next(2) << 16) >> 16;
    const balancePercent = has(flags, 0) ? fields.next(1) / 2 : undefined;
    // The accumulated torque.
    if (has(flags, 2)) fields.next(2);
    return {
      watts,
      balancePercent,
      wheel: has(flags, 4) ? fields.revolutions(4, 2048) : undefined,
      crank: has(flags, 5) ? fields.revolutions(2, 1024) : undefined,
    };
  },
  radar(fields) {
    // The header counts packets.
    fields.next(1);
    const targets = [];
    while (fields.left > 0)
      targets.push({ id: fields.next(1), distanceM: fields.next(1), detail: fields.next(1) });
    return { targets };
  },
  battery: (fields) => ({ batteryPercent: fields.next(1) }),
};

/** Null for a packet that is cut off. */
export function decodePacket(channel: Channel, bytes: ArrayLike<number>): Packet | null {
  const fields = new Fields(bytes);
  const packet = DECODERS[channel](fields);
  return fields.left < 0 ? null : packet;
}
