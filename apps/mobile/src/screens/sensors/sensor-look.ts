import type { Readings, SensorKind } from '@bike/core/sensors/readings';
import type { SensorStatus } from '@bike/logbook/sensors/hub';
import type { BluetoothDevice } from '@bike/logbook/sensors/ports';
import { i18n } from '@bike/messages/i18n';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Radar from 'lucide-react-native/icons/radar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Zap from 'lucide-react-native/icons/zap';
import { SERIES } from '../../charts/series';
import type { Glyph } from '../../ui/Icon';
import type { Format } from '../../ui/use-format';

interface KindLook {
  readonly kind: SensorKind;
  readonly icon: Glyph;
  readonly write: (readings: Readings, format: Format) => string;
}

/** A sensor of several kinds takes the icon of the first. */
const LOOKS: readonly KindLook[] = [
  { kind: 'power', icon: Zap, write: ({ powerW }, format) => SERIES.powerW.write(powerW, format) },
  {
    kind: 'heartRate',
    icon: HeartPulse,
    write: ({ heartRateBpm }, format) => SERIES.heartRateBpm.write(heartRateBpm, format),
  },
  { kind: 'speed', icon: Gauge, write: ({ wheelSpeedMps }, format) => format.speed(wheelSpeedMps) },
  {
    kind: 'cadence',
    icon: RefreshCw,
    write: ({ cadenceRpm }, format) => SERIES.cadenceRpm.write(cadenceRpm, format),
  },
  { kind: 'radar', icon: Radar, write: ({ vehicles }) => wordRadar(vehicles) },
];

const looksOf = (kinds: readonly SensorKind[]): KindLook[] =>
  LOOKS.filter(({ kind }) => kinds.includes(kind));

export function iconOf(kinds: readonly SensorKind[]): Glyph {
  return looksOf(kinds).at(0)?.icon ?? Bluetooth;
}

export function nameOf({ name }: BluetoothDevice): string {
  return name?.trim() || i18n.t('Sensor without a name');
}

export function wordRadar(vehicles: Readings['vehicles']): string {
  if (!vehicles) return i18n.t('No radar');
  return i18n.t('{count, plural, =0 {Road is clear} one {# vehicle behind} other {# vehicles behind}}', {
    count: vehicles.length,
  });
}

/** Its live values and its battery, or why there are none. */
export function wordStatus({ state, kinds, readings, batteryPercent }: SensorStatus, format: Format): string {
  if (state === 'unknown') return i18n.t('Not connected');
  if (state === 'searching' || kinds.length === 0) return i18n.t('Connecting…');
  const values = looksOf(kinds).map(({ write }) => write(readings, format));
  if (batteryPercent !== null) values.push(i18n.t('Battery {percent}%', { percent: batteryPercent }));
  return values.join(' · ');
}
