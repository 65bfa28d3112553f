import type { Channel } from '@bike/core/sensors/channels';
import { Sensor } from '@bike/core/sensors/sensor';
import type { Clock } from '../clock.ts';
import type { Bluetooth } from './ports.ts';

const RETRY_AFTER_MS = 3_000;

/** Keeps one device connected, through every dropout, until it is closed. */
export class Link {
  /** Of the present connection, so that nothing stale outlasts a dropout. Null until its first packet. */
  sensor: Sensor | null = null;
  /** The system has forgotten the device. */
  isUnknown = false;
  private readonly deviceId: string;
  private readonly bluetooth: Bluetooth;
  private readonly clock: Clock;
  private readonly onPacket: (sensor: Sensor, channel: Channel) => void;
  /** Ends the connection, or the wait for the next. */
  private cancel: () => void = () => undefined;
  private retryAtMs = Infinity;

  constructor(deviceId: string, bluetooth: Bluetooth, clock: Clock, onPacket: Link['onPacket']) {
    this.deviceId = deviceId;
    this.bluetooth = bluetooth;
    this.clock = clock;
    this.onPacket = onPacket;
    this.connect();
  }

  /** Android stops timers in the background, so each fix also asks for this. */
  retryIfDue(): void {
    if (this.clock.uptimeMs() >= this.retryAtMs) this.retry();
  }

  close(): void {
    this.cancel();
  }

  private retry(): void {
    this.cancel();
    this.connect();
  }

  private connect(): void {
    const beganAtMs = this.clock.uptimeMs();
    this.retryAtMs = Infinity;
    this.cancel = this.bluetooth.connect(this.deviceId, {
      onPacket: (channel, bytes) => {
        this.isUnknown = false;
        this.sensor ??= new Sensor();
        this.sensor.hear(channel, bytes, this.clock.uptimeMs());
        this.onPacket(this.sensor, channel);
      },
      onEnd: (why) => {
        const hasWorked = (this.sensor?.kinds.size ?? 0) > 0;
        this.sensor = null;
        this.isUnknown = why === 'unknown';
        // Only an attempt that failed at once needs a rest.
        if (hasWorked || this.clock.uptimeMs() - beganAtMs >= RETRY_AFTER_MS) return this.connect();
        this.retryAtMs = this.clock.uptimeMs() + RETRY_AFTER_MS;
        this.cancel = this.clock.after(RETRY_AFTER_MS, () => this.retry());
      },
    });
  }
}
