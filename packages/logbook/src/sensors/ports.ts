import type { Channel } from '@bike/core/sensors/channels';

export interface BluetoothDevice {
  /** The system's. It means nothing on another phone. */
  readonly id: string;
  readonly name: string | null;
}

export interface ConnectionListener {
  readonly onPacket: (channel: Channel, bytes: ArrayLike<number>) => void;
  /** At most once, and last. `unknown`: the system has forgotten the device or the permission, and a search gets it back. */
  readonly onEnd: (why: 'lost' | 'unknown') => void;
}

export interface Bluetooth {
  /**
   * Asks for permission, and looks for sensors until the function that it gives is called. A browser lets the rider
   * choose one instead, and gives null. It rejects with a `SensorProblem`.
   */
  search(onFound: (device: BluetoothDevice) => void): Promise<(() => void) | null>;
  /**
   * One connection, which waits for the device as long as the system does, and never asks the rider anything. It
   * listens to every channel that the device offers. Gives a function that closes it, without `onEnd`.
   */
  connect(deviceId: string, listener: ConnectionListener): () => void;
}

export interface SensorPorts {
  /** Loaded only for a rider with sensors. Absent in a browser without Web Bluetooth. */
  readonly loadBluetooth?: () => Promise<Bluetooth>;
}
