import type { Channel } from './channels.ts';
import { decodePacket } from './packets.ts';
import type { Packet } from './packets.ts';
import type { Readings, SensorKind, Vehicle } from './readings.ts';
import { RevolutionMeter } from './revolution-meter.ts';

/** Sensors send at least once a second. */
const SILENT_AFTER_MS = 4_000;
const POWER_MEAN_MS = 3_000;
/** A radar spreads many vehicles over several packets, so one packet without a vehicle does not say that it is gone. */
const VEHICLE_GONE_AFTER_MS = 1_500;
const NO_DISTANCE = 255;
const POSSIBLE = {
  leastBpm: 25,
  mostBpm: 250,
  mostW: 3_000,
  crankPerS: 250 / 60,
  wheelPerS: 25,
  wheelMps: 35,
};

/** The counters of one channel. A trainer counts on two, each with its own clock. */
interface Meters {
  readonly wheel: RevolutionMeter;
  readonly crank: RevolutionMeter;
  heardAtMs: number;
}

/** What one connection to a sensor has said. Times are of a clock that nobody can set. */
export class Sensor {
  /** What it has turned out to measure. */
  readonly kinds = new Set<SensorKind>();
  batteryPercent: number | null = null;
  private bpm: number | null = null;
  private bpmAtMs = -Infinity;
  private readonly powers: { readonly watts: number; readonly atMs: number }[] = [];
  private readonly meters: Meters[] = [];
  private readonly vehicles = new Map<number, Vehicle & { readonly atMs: number }>();
  private radarAtMs = -Infinity;

  hear(channel: Channel, bytes: ArrayLike<number>, nowMs: number): void {
    const packet = decodePacket(channel, bytes);
    if (!packet) return;
    const { bpm, watts, targets, batteryPercent } = packet;
    if (bpm !== undefined) this.hearHeart(bpm, packet.hasContact !== false, nowMs);
    if (watts !== undefined) this.hearPower(watts, nowMs);
    if (packet.wheel || packet.crank) this.hearCounters(channel === 'power' ? 1 : 0, packet, nowMs);
    if (targets) this.hearRadar(targets, nowMs);
    if (batteryPercent !== undefined && batteryPercent <= 100) this.batteryPercent = batteryPercent;
  }

  readings(nowMs: number, circumferenceM: number): Readings {
    const crankPerS = this.perSecond('crank', nowMs);
    const wheelMps = (this.perSecond('wheel', nowMs) ?? NaN) * circumferenceM;
    const power = this.powers.at(-1);
    const hasPower = power !== undefined && nowMs - power.atMs < SILENT_AFTER_MS;
    return {
      heartRateBpm: nowMs - this.bpmAtMs < SILENT_AFTER_MS ? this.bpm : null,
      cadenceRpm: crankPerS === null ? null : Math.round(crankPerS * 60),
      powerW: hasPower ? power.watts : null,
      power3sW: hasPower
        ? Math.round(this.powers.reduce((sum, { watts }) => sum + watts, 0) / this.powers.length)
        : null,
      wheelSpeedMps: wheelMps <= POSSIBLE.wheelMps ? Math.round(wheelMps * 100) / 100 : null,
      vehicles: nowMs - this.radarAtMs < SILENT_AFTER_MS ? this.vehiclesAt(nowMs) : null,
    };
  }

  perSecond(part: 'wheel' | 'crank', nowMs: number): number | null {
    for (const meters of this.meters) {
      const perS =
        meters && nowMs - meters.heardAtMs < SILENT_AFTER_MS ? meters[part].perSecond(nowMs) : null;
      if (perS !== null) return perS;
    }
    return null;
  }

  private hearHeart(bpm: number, hasContact: boolean, nowMs: number): void {
    this.kinds.add('heartRate');
    this.bpm = hasContact && bpm >= POSSIBLE.leastBpm && bpm <= POSSIBLE.mostBpm ? bpm : null;
    this.bpmAtMs = nowMs;
  }

  private hearPower(watts: number, nowMs: number): void {
    this.kinds.add('power');
    if (Math.abs(watts) > POSSIBLE.mostW) return;
    // Back-pedalling gives a little under 0.
    this.powers.push({ watts: Math.max(watts, 0), atMs: nowMs });
    while (nowMs - this.powers[0].atMs >= POWER_MEAN_MS) this.powers.shift();
  }

  private hearCounters(slot: number, { wheel, crank }: Packet, nowMs: number): void {
    const meters = (this.meters[slot] ??= {
      wheel: new RevolutionMeter(32, POSSIBLE.wheelPerS),
      crank: new RevolutionMeter(16, POSSIBLE.crankPerS),
      heardAtMs: nowMs,
    });
    meters.heardAtMs = nowMs;
    if (wheel) {
      this.kinds.add('speed');
      meters.wheel.see(wheel, nowMs);
    }
    if (crank) {
      this.kinds.add('cadence');
      meters.crank.see(crank, nowMs);
    }
  }

  private hearRadar(targets: readonly Vehicle[], nowMs: number): void {
    this.kinds.add('radar');
    this.radarAtMs = nowMs;
    for (const { id, distanceM } of targets)
      if (distanceM !== NO_DISTANCE) this.vehicles.set(id, { id, distanceM, atMs: nowMs });
  }

  vehiclesAt(nowMs: number): Vehicle[] {
    const seen: Vehicle[] = [];
    for (const { id, distanceM, atMs } of this.vehicles.values()) {
      if (nowMs - atMs < VEHICLE_GONE_AFTER_MS) seen.push({ id, distanceM });
      else this.vehicles.delete(id);
    }
    return seen.sort((a, b) => a.distanceM - b.distanceM);
  }
}
