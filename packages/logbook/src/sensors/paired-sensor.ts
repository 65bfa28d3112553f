import type { SensorKind } from '@bike/core/sensors/readings';
import type { BluetoothDevice } from './ports.ts';

export interface PairedSensor extends BluetoothDevice {
  readonly kinds: readonly SensorKind[];
  /** Null for the rider's own, which goes along on every bike. */
  readonly bike: string | null;
  /** Null until it is learned or typed. Learning leaves a typed one alone. */
  readonly wheel: { readonly circumferenceM: number; readonly isTyped: boolean } | null;
}
