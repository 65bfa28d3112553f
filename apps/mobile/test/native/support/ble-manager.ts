import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const listeners = new Map();
const emit = (event, body) => listeners.get(event)?.forEach((listener) => listener(body));
const emitter = (event) => (listener) => {
  listeners.set(event, (listeners.get(event) ?? new Set()).add(listener));
  return { remove: () => listeners.get(event).delete(listener) };
};
const short = (uuid) => /^0000(.{4})-0000-1000-8000-00805f9b34fb$/i.exec(uuid)?.[1] ?? uuid;
const long = (uuid) => (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid);

/** The radio and the devices around it. */
export const radio = {
  state: 'on',
  isStarted: false,
  scansFor: null,
  /** Each `{ name, characteristics: { uuid: service }, isInRange }`, by id. */
  devices: new Map(),
  /** The options of each call to connect. */
  attempts: [],
  add(id, name, characteristics) {
    radio.devices.set(id, {
      name,
      characteristics,
      isInRange: true,
      isUp: false,
      notifying: new Set(),
      waiting: [],
    });
  },
  notify(id, uuid, value) {
    // Android spells the UUID out here, though not in the list of services.
    const characteristic = isAndroid ? long(uuid) : uuid;
    if (radio.devices.get(id).notifying.has(uuid)) emit('value', { peripheral: id, characteristic, value });
  },
  setInRange(id, isInRange) {
    const device = Object.assign(radio.devices.get(id), { isInRange });
    if (!isInRange) return cut(id, 'Device disconnected');
    device.isUp = device.waiting.length > 0;
    device.waiting.splice(0).forEach((callback) => callback());
  },
  setState(state) {
    radio.state = state;
    // Connections that are still waiting are dropped, and iOS never answers them.
    for (const [id, device] of radio.devices) if (state !== 'on' && device.isUp) cut(id);
    if (state !== 'on') for (const device of radio.devices.values()) device.waiting = [];
    emit('state', { state });
  },
};

function cut(id, error) {
  const device = Object.assign(radio.devices.get(id), {
    isUp: false,
    isDiscovered: false,
    notifying: new Set(),
  });
  device.waiting.splice(0).forEach((callback) => callback(error));
  queueMicrotask(() => emit('disconnect', { peripheral: id }));
}

/** The native half of react-native-ble-manager, which answers through callbacks. */
export const nativeBleManager = {
  onDidUpdateState: emitter('state'),
  onDisconnectPeripheral: emitter('disconnect'),
  onDidUpdateValueForCharacteristic: emitter('value'),
  onDiscoverPeripheral: emitter('discover'),
  start(_options, callback) {
    radio.isStarted = true;
    callback();
  },
  checkState(callback) {
    if (!isAndroid) emit('state', { state: radio.state });
    callback(radio.state);
  },
  getConnectedPeripherals: (_services, callback) => callback(null, []),
  scan({ serviceUUIDs }, callback) {
    radio.scansFor = serviceUUIDs.map(short);
    callback();
    for (const [id, { name, characteristics }] of radio.devices)
      if (Object.values(characteristics).some((service) => radio.scansFor.includes(service)))
        emit('discover', { id, name, advertising: {} });
  },
  stopScan(callback) {
    radio.scansFor = null;
    callback();
  },
  connect(id, options, callback) {
    radio.attempts.push(options);
    const device = radio.devices.get(id);
    if (!device) return callback(isAndroid ? 'Invalid peripheral uuid' : `Could not find peripheral ${id}.`);
    if (radio.state !== 'on') return;
    device.waiting.push(callback);
    if (device.isInRange) radio.setInRange(id, true);
  },
  disconnect(id, _force, callback) {
    if (!radio.devices.has(id)) return callback('Peripheral not found');
    cut(id, 'Disconnect called before the command completed');
    if (!isAndroid) callback();
  },
  retrieveServices(id, _services, callback) {
    const device = radio.devices.get(id);
    if (!device.isUp) return callback('Peripheral not found or not connected');
    device.isDiscovered = true;
    const spell = (uuid) => (isAndroid ? uuid : uuid.toUpperCase());
    const characteristics = Object.entries(device.characteristics).map(([uuid, service]) => ({
      characteristic: spell(uuid),
      service: spell(service),
    }));
    callback(null, { id, characteristics });
  },
  startNotification(id, service, uuid, callback) {
    const device = radio.devices.get(id);
    const isOffered = device.isDiscovered && device.characteristics[short(uuid)] === short(service);
    if (!isOffered || short(uuid) === '2a19') return callback('Characteristic not found');
    device.notifying.add(short(uuid));
    callback();
  },
  read: (_id, _service, _uuid, callback) => callback(null, [64]),
};
