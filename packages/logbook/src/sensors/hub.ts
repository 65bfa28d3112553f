import type { Channel } from '@bike/core/sensors/channels';
import { CircumferenceLearner, USUAL_CIRCUMFERENCE_M } from '@bike/core/sensors/circumference';
import { NO_READINGS } from '@bike/core/sensors/readings';
import type { Readings } from '@bike/core/sensors/readings';
import type { Sensor } from '@bike/core/sensors/sensor';
import type { Context } from '../context.ts';
import type { LiveRide } from '../recording/live-ride.ts';
import type { Recording } from '../recording/recording.ts';
import { BikeInUse } from './bike-in-use.ts';
import { Link } from './link.ts';
import type { PairedSensor } from './paired-sensor.ts';
import type { Bluetooth } from './ports.ts';
import { RadarCaller } from './radar-caller.ts';
import type { Roster } from './roster.ts';

/** How far one measurement moves a circumference that was learned before. */
const LEARNING_RATE = 0.25;
const SAME_CIRCUMFERENCE_M = 0.002;

export interface SensorStatus {
  readonly state: 'connected' | 'searching' | 'unknown';
  readonly readings: Readings;
  readonly kinds: PairedSensor['kinds'];
  readonly batteryPercent: number | null;
}

const ignore = (): void => undefined;

/** The connected sensors, and what a ride gets from them. No failure here reaches the recording. */
export class Hub {
  private readonly context: Context;
  private readonly bluetooth: Bluetooth;
  private readonly recording: Recording;
  private readonly roster: Roster;
  private readonly links = new Map<string, Link>();
  private readonly learners = new Map<string, CircumferenceLearner>();
  private readonly bike = new BikeInUse();
  private readonly radar = new RadarCaller();
  private ride: LiveRide | null = null;
  private notedBike: string | null = null;

  constructor(context: Context, bluetooth: Bluetooth, recording: Recording, roster: Roster) {
    this.context = context;
    this.bluetooth = bluetooth;
    this.recording = recording;
    this.roster = roster;
  }

  /** Connects to these devices and to no others. */
  keepLinked(ids: readonly string[]): void {
    const { links, bluetooth, context } = this;
    for (const [id, link] of links) {
      if (ids.includes(id)) continue;
      link.close();
      links.delete(id);
    }
    for (const id of ids) {
      if (links.has(id)) continue;
      links.set(id, new Link(id, bluetooth, context.clock, (...heard) => this.hear(id, ...heard)));
    }
  }

  statusOf(id: string): SensorStatus {
    const { sensor, isUnknown } = this.links.get(id) ?? {};
    return {
      state: sensor ? 'connected' : isUnknown ? 'unknown' : 'searching',
      readings: sensor?.readings(this.nowMs(), circumferenceOf(this.roster.find(id))) ?? NO_READINGS,
      kinds: [...(sensor?.kinds ?? [])],
      batteryPercent: sensor?.batteryPercent ?? null,
    };
  }

  /** Of two sensors of a kind, the one that was paired first speaks, and the other stands in for it. */
  readonly readings = (): Readings => {
    const nowMs = this.nowMs();
    let all = NO_READINGS;
    for (const paired of this.roster.list()) {
      const sensor = this.links.get(paired.id)?.sensor;
      if (!sensor || !this.bike.admits(paired.bike)) continue;
      const own = sensor.readings(nowMs, circumferenceOf(paired));
      all = {
        heartRateBpm: all.heartRateBpm ?? own.heartRateBpm,
        cadenceRpm: all.cadenceRpm ?? own.cadenceRpm,
        powerW: all.powerW ?? own.powerW,
        power3sW: all.power3sW ?? own.power3sW,
        wheelSpeedMps: all.wheelSpeedMps ?? own.wheelSpeedMps,
        vehicles: all.vehicles ?? own.vehicles,
      };
    }
    return all;
  };

  /** For each change of the ride. */
  seeRide(ride: LiveRide | null): void {
    const before = this.ride;
    this.ride = ride;
    if (ride?.tripId !== before?.tripId) {
      this.bike.reconsider();
      this.notedBike = null;
    }
    for (const link of this.links.values()) link.retryIfDue();
    if (ride?.state === 'recording' && ride.lastFix && ride.lastFix.timeMs !== before?.lastFix?.timeMs)
      this.learn(ride.speedMps, ride.lastFix.accuracyM);
  }

  private nowMs(): number {
    return this.context.clock.uptimeMs();
  }

  private hear(id: string, sensor: Sensor, channel: Channel): void {
    const paired = this.roster.find(id);
    if (!paired) return;
    for (const kind of sensor.kinds) {
      if (paired.kinds.includes(kind)) continue;
      this.roster.change(id, { kinds: [...new Set([...paired.kinds, ...sensor.kinds])] }).catch(ignore);
      break;
    }
    if (paired.bike !== null) this.watchBike(paired.bike, sensor);
    if (!this.ride || !this.bike.admits(paired.bike)) return;
    if (channel !== 'radar') return this.recording.sense(this.readings);
    const vehicle = this.radar.see(sensor.vehiclesAt(this.nowMs()), this.nowMs());
    if (vehicle && this.ride.state === 'recording' && !this.ride.isIndoor)
      void this.context.cues.present({ kind: 'vehicle', distanceM: vehicle.distanceM });
  }

  private watchBike(name: string, sensor: Sensor): void {
    const nowMs = this.nowMs();
    if (!sensor.perSecond('wheel', nowMs) && !sensor.perSecond('crank', nowMs)) return;
    this.bike.seeMoving(name, nowMs);
    if (this.ride?.state !== 'recording' || this.bike.current !== name || this.notedBike === name) return;
    this.notedBike = name;
    this.context.settings.update({ riddenBike: { rideId: this.ride.tripId, name } }).catch(ignore);
  }

  private learn(speedMps: number, accuracyM: number | null): void {
    for (const { id, bike, wheel } of this.roster.list()) {
      const perS = this.links.get(id)?.sensor?.perSecond('wheel', this.nowMs());
      if (!perS || wheel?.isTyped || !this.bike.admits(bike)) continue;
      const learner = this.learners.get(id) ?? new CircumferenceLearner();
      this.learners.set(id, learner);
      const measuredM = learner.see(speedMps, accuracyM, perS);
      const knownM = wheel?.circumferenceM;
      if (measuredM === null || Math.abs(measuredM - (knownM ?? 0)) < SAME_CIRCUMFERENCE_M) continue;
      const circumferenceM = knownM ? knownM + (measuredM - knownM) * LEARNING_RATE : measuredM;
      this.roster.change(id, { wheel: { circumferenceM, isTyped: false } }).catch(ignore);
    }
  }
}

function circumferenceOf(sensor: PairedSensor | undefined): number {
  return sensor?.wheel?.circumferenceM ?? USUAL_CIRCUMFERENCE_M;
}
