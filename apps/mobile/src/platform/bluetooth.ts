import { channelOf, CHANNELS, MEASURING_CHANNELS } from '@bike/core/sensors/channels';
import { RiderError } from '@bike/logbook/errors';
import type { Bluetooth, ConnectionListener } from '@bike/logbook/sensors/ports';
import { PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleScanMode, BleState } from 'react-native-ble-manager';
import type { Peripheral } from 'react-native-ble-manager';

const SERVICES = MEASURING_CHANNELS.map((channel) => CHANNELS[channel].service);
const ANDROID_12 = 31;

interface Connection extends ConnectionListener {
  /** Until then a disconnection is that of an earlier connection. */
  isUp: boolean;
}

const ignore = (): void => undefined;
const connections = new Map<string, Connection>();
const tried = new Set<string>();
let starting: Promise<void> | undefined;
let state = BleState.Unknown;

/** The first call makes iOS ask for permission. With the key, it wakes the app for a sensor after ending it. */
function start(): Promise<void> {
  return (starting ??= (async () => {
    BleManager.onDidUpdateState((event) => adopt(event.state));
    BleManager.onDisconnectPeripheral(({ peripheral }) => {
      if (connections.get(peripheral)?.isUp) end(peripheral, 'lost');
    });
    BleManager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
      const channel = channelOf(characteristic);
      if (channel) connections.get(peripheral)?.onPacket(channel, value);
    });
    await BleManager.start({ showAlert: false, restoreIdentifierKey: 'sensors' });
    adopt(await BleManager.checkState());
  })().catch(() => adopt(BleState.Unsupported)));
}

const stateWaiters = new Set<() => void>();

function adopt(next: BleState): void {
  const wasOn = state === BleState.On;
  state = next;
  // Switching Bluetooth off drops a connection that is still waiting without a word.
  if (wasOn && next !== BleState.On) for (const id of [...connections.keys()]) end(id, 'lost');
  for (const waiter of [...stateWaiters]) waiter();
}

async function stateThat(isMeant: (state: BleState) => boolean): Promise<BleState> {
  await start();
  while (!isMeant(state)) {
    await new Promise<void>((resolve) => {
      const waiter = (): void => void (stateWaiters.delete(waiter) && resolve());
      stateWaiters.add(waiter);
    });
  }
  return state;
}

function end(id: string, why: 'lost' | 'unknown'): void {
  const connection = connections.get(id);
  connections.delete(id);
  connection?.onEnd(why);
}

function hangUp(id: string): void {
  // Android answers only if there was nothing to disconnect.
  if (state === BleState.On) BleManager.disconnect(id).catch(ignore);
}

async function open(id: string, connection: Connection): Promise<void> {
  const isWanted = (): boolean => connections.get(id) === connection;
  const settled = await stateThat((each) => each === BleState.On || each === BleState.Unauthorized);
  const isAllowed = settled === BleState.On && (await isStillPermitted());
  if (!isWanted()) return;
  if (!isAllowed) return end(id, 'unknown');
  // Android's direct connection is quick but gives up after 30 s. Its automatic one is slow and waits for ever, as iOS does.
  const autoconnect = tried.has(id);
  tried.add(id);
  await BleManager.connect(id, { autoconnect });
  if (!isWanted()) return;
  connection.isUp = true;
  const { characteristics = [] } = await BleManager.retrieveServices(id);
  const offered = new Set(characteristics.map(({ characteristic }) => channelOf(characteristic)));
  for (const channel of MEASURING_CHANNELS.filter((each) => offered.has(each)))
    await BleManager.startNotification(id, CHANNELS[channel].service, CHANNELS[channel].characteristic);
  if (offered.has('battery')) await watchBattery(id, connection).catch(ignore);
}

/** Many sensors let it be read, and do not notify. */
async function watchBattery(id: string, connection: Connection): Promise<void> {
  const { service, characteristic } = CHANNELS.battery;
  const level = await BleManager.read(id, service, characteristic);
  if (connections.get(id) === connection) connection.onPacket('battery', level);
  await BleManager.startNotification(id, service, characteristic);
}

/** Android takes the permission back from an app that has rested for a winter. */
async function isStillPermitted(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return true;
  return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

async function isPermitted(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED);
}

export const bluetooth: Bluetooth = {
  async search(onFound) {
    if (!(await isPermitted())) throw new RiderError({ code: 'bluetooth-denied' });
    // It is unknown for as long as iOS is asking the rider.
    const settled = await stateThat((each) => each !== BleState.Unknown && each !== BleState.Resetting);
    if (settled === BleState.Unauthorized) throw new RiderError({ code: 'bluetooth-denied' });
    if (settled === BleState.Unsupported) throw new RiderError({ code: 'bluetooth-missing' });
    if (settled !== BleState.On) throw new RiderError({ code: 'bluetooth-off' });

    function tell({ id, name, advertising }: Peripheral): void {
      tried.delete(id);
      onFound({ id, name: advertising?.localName ?? name ?? null });
    }
    const discoveries = BleManager.onDiscoverPeripheral(tell);
    try {
      // A sensor that another app has connected does not advertise. Only iOS can tell those from headphones.
      if (Platform.OS === 'ios') (await BleManager.getConnectedPeripherals(SERVICES)).forEach(tell);
      await BleManager.scan({ serviceUUIDs: SERVICES, scanMode: BleScanMode.LowLatency });
    } catch (cause) {
      discoveries.remove();
      throw new RiderError({ code: 'bluetooth-off' }, { cause });
    }
    return () => {
      discoveries.remove();
      BleManager.stopScan().catch(ignore);
    };
  },

  connect(id, listener) {
    const connection = { ...listener, isUp: false };
    connections.set(id, connection);
    open(id, connection).catch((error: unknown) => {
      if (connections.get(id) !== connection) return;
      if (connection.isUp) hangUp(id);
      end(
        id,
        typeof error === 'string' && error.startsWith('Could not find peripheral') ? 'unknown' : 'lost',
      );
    });
    return () => {
      if (connections.get(id) !== connection) return;
      connections.delete(id);
      hangUp(id);
    };
  },
};
