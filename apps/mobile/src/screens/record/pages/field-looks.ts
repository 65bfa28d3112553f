import type { Metered } from '@bike/core/dashboard/ride-meter';
import type { ToGo } from '@bike/core/follow/route';
import { lapSince, lastWholeLap } from '@bike/core/recorder/lap-ends';
import type { Totals } from '@bike/core/recorder/recorder';
import type { Readings } from '@bike/core/sensors/readings';
import { HEART_RATE_ZONES, zoneOf, zoneStarts } from '@bike/core/training/zones';
import type { Parts } from '@bike/core/units/number-format';
import type { FieldId } from '@bike/logbook/dashboard/fields';
import { elapsedS, shownSpeedMps, signalOf } from '@bike/logbook/recording/live-ride';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../../ui/use-format';
import { timeOfDay } from '../../guidance/time-of-day';

/** All that the fields read. */
export interface Instruments {
  readonly ride: LiveRide | null;
  readonly nowMs: number;
  readonly metered: Metered | null;
  readonly readings: Readings;
  readonly maxHeartRateBpm: number | null;
  readonly progress: ToGo | null;
  readonly arrivalMs: number | null;
  readonly aheadS: number | null;
  readonly sunsetMs: number | null;
  readonly batteryLevel: number | null;
}

interface FieldLook {
  readonly label: () => string;
  /** Null is a dash. */
  readonly value: (from: Instruments, format: Format) => Parts | null;
}

type Measure = number | null | undefined;

const NOTHING: Totals = { distanceM: 0, movingS: 0 };
const lapOf = (ride: LiveRide | null): Totals => (ride ? lapSince(ride.lapEnds, ride) : NOTHING);
const meanMps = ({ distanceM, movingS }: Totals): number => (movingS > 0 ? distanceM / movingS : 0);
const isLocated = ({ ride, nowMs }: Instruments): boolean =>
  ride !== null && signalOf(ride, nowMs) === 'good';

const counted =
  (unit: () => string, read: (from: Instruments) => Measure): FieldLook['value'] =>
  (from, format) => {
    const value = read(from) ?? null;
    return value === null ? null : [{ number: format.number(value), unit: unit() }];
  };
const bpm = (): string => i18n.t('bpm');
const rpm = (): string => i18n.t('rpm');
const watts = (): string => 'W';

export const FIELD_LOOKS: Record<FieldId, FieldLook> = {
  speed: {
    label: () => i18n.t('Speed'),
    value: ({ ride, nowMs }, { parts }) => parts.speed(ride ? shownSpeedMps(ride, nowMs) : 0),
  },
  avgSpeed: {
    label: () => i18n.t('Average speed'),
    value: ({ ride }, { parts }) => parts.speed(meanMps(ride ?? NOTHING)),
  },
  maxSpeed: {
    label: () => i18n.t('Top speed'),
    value: ({ metered }, { parts }) => parts.speed(metered?.maxSpeedMps),
  },
  distance: {
    label: () => i18n.t('Distance'),
    value: ({ ride }, { parts, units }) =>
      parts.distance(ride?.distanceM ?? 0, (ride?.distanceM ?? 0) < 100 * units.distance.inSi ? 2 : 1),
  },
  movingTime: {
    label: () => i18n.t('Moving time'),
    value: ({ ride }, { parts }) => parts.clock(ride?.movingS ?? 0),
  },
  elapsedTime: {
    label: () => i18n.t('Elapsed time'),
    value: ({ ride, nowMs }, { parts }) => parts.clock(ride ? elapsedS(ride, nowMs) : 0),
  },
  pausedTime: {
    label: () => i18n.t('Time paused'),
    // To the minute, since the clock and the last fix are a second or two apart.
    value: ({ ride, nowMs }, format) => [
      {
        number: format.number(ride ? Math.floor((elapsedS(ride, nowMs) - ride.movingS) / 60) : 0),
        unit: 'min',
      },
    ],
  },
  clock: { label: () => i18n.t('Time of day'), value: ({ nowMs }, format) => timeOfDay(nowMs, format) },
  sunset: { label: () => i18n.t('Sunset'), value: ({ sunsetMs }, format) => timeOfDay(sunsetMs, format) },
  daylight: {
    label: () => i18n.t('Until sunset'),
    value: ({ sunsetMs, nowMs }, { parts }) =>
      sunsetMs !== null && sunsetMs > nowMs ? parts.duration((sunsetMs - nowMs) / 1000) : null,
  },
  battery: {
    label: () => i18n.t('Battery'),
    value: ({ batteryLevel }, { parts }) => parts.percent(batteryLevel),
  },
  elevation: {
    label: () => i18n.t('Elevation'),
    value: (from, { parts }) => (isLocated(from) ? parts.elevation(from.ride?.elevM) : null),
  },
  gradient: {
    label: () => i18n.t('Gradient'),
    value: (from, { parts }) => (isLocated(from) ? parts.percent(from.metered?.gradient) : null),
  },
  climb: {
    label: () => i18n.t('Climbed'),
    value: ({ metered }, { parts }) => parts.elevation(metered?.gainM),
  },
  descent: {
    label: () => i18n.t('Descended'),
    value: ({ metered }, { parts }) => parts.elevation(metered?.lossM),
  },
  heartRate: {
    label: () => i18n.t('Heart rate'),
    value: counted(bpm, ({ readings }) => readings.heartRateBpm),
  },
  heartRateZone: {
    label: () => i18n.t('Heart rate zone'),
    value: ({ readings: { heartRateBpm }, maxHeartRateBpm }, { parts }) =>
      heartRateBpm && maxHeartRateBpm
        ? parts.number(zoneOf(heartRateBpm, zoneStarts(HEART_RATE_ZONES, maxHeartRateBpm)))
        : null,
  },
  avgHeartRate: {
    label: () => i18n.t('Average heart rate'),
    value: counted(bpm, ({ metered }) => metered?.avgHeartRateBpm),
  },
  cadence: { label: () => i18n.t('Cadence'), value: counted(rpm, ({ readings }) => readings.cadenceRpm) },
  avgCadence: {
    label: () => i18n.t('Average cadence'),
    value: counted(rpm, ({ metered }) => metered?.avgCadenceRpm),
  },
  power: { label: () => i18n.t('Power, 3 s'), value: counted(watts, ({ readings }) => readings.power3sW) },
  avgPower: {
    label: () => i18n.t('Average power'),
    value: counted(watts, ({ metered }) => metered?.avgPowerW),
  },
  normalizedPower: {
    label: () => i18n.t('Normalised power'),
    value: counted(watts, ({ metered }) => metered?.normalizedPowerW),
  },
  work: {
    label: () => i18n.t({ id: 'Work (energy)', message: 'Work' }),
    value: counted(
      () => 'kJ',
      ({ metered }) => metered?.workKj,
    ),
  },
  lapNumber: {
    label: () => i18n.t('Lap'),
    value: ({ ride }, { parts }) => parts.number((ride?.lapEnds.length ?? 0) + 1),
  },
  lapTime: {
    label: () => i18n.t('Lap time'),
    value: ({ ride }, { parts }) => parts.clock(lapOf(ride).movingS),
  },
  lapDistance: {
    label: () => i18n.t('Lap distance'),
    value: ({ ride }, { parts }) => parts.distance(lapOf(ride).distanceM, 2),
  },
  lapSpeed: {
    label: () => i18n.t('Lap speed'),
    value: ({ ride }, { parts }) => parts.speed(meanMps(lapOf(ride))),
  },
  lapHeartRate: {
    label: () => i18n.t('Lap heart rate'),
    value: counted(bpm, ({ metered }) => metered?.lapHeartRateBpm),
  },
  lapPower: { label: () => i18n.t('Lap power'), value: counted(watts, ({ metered }) => metered?.lapPowerW) },
  lastLapTime: {
    label: () => i18n.t('Last lap'),
    value: ({ ride }, { parts }) => parts.clock(lastWholeLap(ride?.lapEnds ?? [])?.movingS),
  },
  toGo: {
    label: () => i18n.t('To go'),
    value: ({ progress }, { parts }) => parts.distance(progress?.remainingM),
  },
  toClimb: {
    label: () => i18n.t('To climb'),
    value: ({ progress }, { parts }) => parts.elevation(progress?.climbRemainingM),
  },
  arrival: { label: () => i18n.t('Arrival'), value: ({ arrivalMs }, format) => timeOfDay(arrivalMs, format) },
  ghost: {
    label: () => i18n.t('Lead on the ghost'),
    value: ({ aheadS }, format) =>
      aheadS === null ? null : [{ number: `${aheadS >= 0.5 ? '+' : ''}${format.clock(Math.round(aheadS))}` }],
  },
};
