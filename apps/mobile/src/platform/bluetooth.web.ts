/// <reference types="web-bluetooth" />
import { CHANNELS, MEASURING_CHANNELS } from '@bike/core/sensors/channels';
import type { Channel } from '@bike/core/sensors/channels';
import { RiderError } from '@bike/logbook/errors';
import type { Bluetooth, ConnectionListener } from '@bike/logbook/sensors/ports';

const ignore = (): void => undefined;
/** Most browsers give a page only the devices that were chosen since it loaded. */
const chosen = new Map<string, BluetoothDevice>();

async function deviceOf(id: string): Promise<BluetoothDevice | undefined> {
  if (chosen.has(id) || !('getDevices' in navigator.bluetooth)) return chosen.get(id);
  return (await navigator.bluetooth.getDevices()).find((device) => device.id === id);
}

async function listen(
  server: BluetoothRemoteGATTServer,
  onPacket: ConnectionListener['onPacket'],
  signal: AbortSignal,
): Promise<void> {
  const services = await server.getPrimaryServices();
  async function characteristicOf(channel: Channel): Promise<BluetoothRemoteGATTCharacteristic | undefined> {
    const service = services.find(({ uuid }) => uuid === CHANNELS[channel].service);
    const characteristic = await service?.getCharacteristic(CHANNELS[channel].characteristic);
    const tell = (): void => {
      const value = characteristic?.value;
      if (value) onPacket(channel, new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
    };
    characteristic?.addEventListener('characteristicvaluechanged', tell, { signal });
    return characteristic;
  }
  for (const channel of MEASURING_CHANNELS) await (await characteristicOf(channel))?.startNotifications();
  // Many sensors let it be read, and do not notify.
  await characteristicOf('battery')
    .then((battery) => battery?.readValue().then(() => battery.startNotifications()))
    .catch(ignore);
}

export const bluetooth: Bluetooth = {
  async search(onFound) {
    if (!(await navigator.bluetooth.getAvailability())) throw new RiderError({ code: 'bluetooth-missing' });
    try {
      const device = await navigator.bluetooth.requestDevice({
        filters: MEASURING_CHANNELS.map((channel) => ({ services: [CHANNELS[channel].service] })),
        optionalServices: [CHANNELS.battery.service],
      });
      chosen.set(device.id, device);
      onFound({ id: device.id, name: device.name ?? null });
    } catch (cause) {
      const wasCancelled = cause instanceof DOMException && cause.name === 'NotFoundError';
      if (!wasCancelled) throw new RiderError({ code: 'bluetooth-denied' }, { cause });
    }
    return null;
  },

  connect(id, { onPacket, onEnd }) {
    const closing = new AbortController();
    const { signal } = closing;
    let device: BluetoothDevice | undefined;

    function close(): void {
      if (signal.aborted) return;
      closing.abort();
      device?.gatt?.disconnect();
    }

    function end(why: 'lost' | 'unknown'): void {
      if (signal.aborted) return;
      close();
      onEnd(why);
    }

    async function open(): Promise<void> {
      device = await deviceOf(id);
      if (signal.aborted) return;
      if (!device?.gatt) return end('unknown');
      device.addEventListener('gattserverdisconnected', () => end('lost'), { signal });
      // A device that was only remembered counts as out of range until it has been seen.
      if (!chosen.has(id) && typeof device.watchAdvertisements === 'function')
        device.watchAdvertisements({ signal }).catch(ignore);
      await listen(await device.gatt.connect(), onPacket, signal);
    }

    open().catch(() => end('lost'));
    return close;
  },
};
