import { NO_READINGS, SENSOR_KINDS } from '@bike/core/sensors/readings';
import type { Readings, SensorKind } from '@bike/core/sensors/readings';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { onDemand } from '../on-demand.ts';
import type { Recording } from '../recording/recording.ts';
import type { Hub, SensorStatus } from './hub.ts';
import type { BluetoothDevice, SensorPorts } from './ports.ts';
import { createRoster } from './roster.ts';
import type { Roster } from './roster.ts';

/** Each is connected to show its values, and a phone holds only about ten connections. */
const MOST_CANDIDATES = 6;

const NOT_LINKED: SensorStatus = {
  state: 'searching',
  readings: NO_READINGS,
  kinds: [],
  batteryPercent: null,
};

export interface Search {
  /** False in a browser, where the rider has chosen one device, or none. */
  readonly goesOn: boolean;
  /** The sensors in reach that are not paired. `statusOf` has their live values. */
  readonly found: () => BluetoothDevice[];
  readonly stop: () => void;
}

/** The rider's Bluetooth sensors. They are connected during a ride, and while a screen holds them. */
export interface Sensors extends Omit<Roster, 'add' | 'find'> {
  readonly isSupported: boolean;
  /** What the paired sensors measure. */
  readonly kinds: () => SensorKind[];
  /** As of this moment, never stale. */
  readonly readings: () => Readings;
  readonly statusOf: (id: string) => SensorStatus;
  /** Gives a function that lets go. */
  readonly hold: () => () => void;
  /** The only call that asks for permission. It also takes up a paired sensor again that the system has forgotten. */
  readonly search: () => Promise<Search>;
  readonly pair: (device: BluetoothDevice) => Promise<void>;
  readonly close: () => void;
}

export function createSensors(
  context: Context,
  { loadBluetooth }: SensorPorts,
  recording: Recording,
): Sensors {
  const roster = createRoster(context);
  const holders = new Set<readonly BluetoothDevice[]>();
  let hub: Hub | null = null;
  let isRiding = false;
  let isClosed = false;

  function wantedIds(): string[] {
    const isWanted = !isClosed && (isRiding || holders.size > 0);
    return isWanted ? [...roster.list(), ...[...holders].flat()].map(({ id }) => id) : [];
  }

  const openHub = onDemand(async () => {
    if (!loadBluetooth) return;
    const [{ Hub }, bluetooth] = await Promise.all([import('./hub.ts'), loadBluetooth()]);
    hub = new Hub(context, bluetooth, recording, roster);
    seeRide();
    relink();
  });

  function relink(): void {
    if (hub) return hub.keepLinked(wantedIds());
    // If the code cannot be loaded, the next fix tries again.
    if (wantedIds().length > 0) openHub().catch(() => undefined);
  }

  function seeRide(): void {
    const live = recording.current();
    const ride = live?.isDemo ? null : live;
    const wasRiding = isRiding;
    isRiding = ride !== null;
    hub?.seeRide(ride);
    if (!hub || isRiding !== wasRiding) relink();
  }

  /** `candidates` are connected besides the paired sensors. */
  function hold(candidates: readonly BluetoothDevice[]): () => void {
    holders.add(candidates);
    relink();
    return () => {
      holders.delete(candidates);
      relink();
    };
  }

  const statusOf = (id: string): SensorStatus => hub?.statusOf(id) ?? NOT_LINKED;

  async function search(): Promise<Search> {
    if (!loadBluetooth) throw new RiderError({ code: 'bluetooth-missing' });
    const bluetooth = await loadBluetooth();
    const candidates: BluetoothDevice[] = [];
    const found = (): BluetoothDevice[] => candidates.filter(({ id }) => !roster.find(id));
    const stopSearch = await bluetooth.search((device) => {
      const isKnown = [...candidates, ...roster.list()].some(({ id }) => id === device.id);
      if (isKnown || found().length >= MOST_CANDIDATES) return;
      const forgotten = roster
        .list()
        .find(({ id, name }) => name === device.name && statusOf(id).state === 'unknown');
      if (forgotten) return void roster.change(forgotten.id, { id: device.id }).catch(() => undefined);
      candidates.push(device);
      relink();
    });
    const letGo = hold(candidates);
    return {
      goesOn: stopSearch !== null,
      found,
      stop() {
        stopSearch?.();
        letGo();
      },
    };
  }

  recording.subscribe(seeRide);
  context.changes.subscribe((topic) => topic === 'settings' && relink());
  seeRide();

  return {
    ...roster,
    ...{ statusOf, search },
    isSupported: loadBluetooth !== undefined,
    kinds: () => SENSOR_KINDS.filter((kind) => roster.list().some(({ kinds }) => kinds.includes(kind))),
    readings: () => hub?.readings() ?? NO_READINGS,
    hold: () => hold([]),
    pair: (device) => roster.add({ ...device, kinds: statusOf(device.id).kinds }),
    close() {
      isClosed = true;
      relink();
    },
  };
}
