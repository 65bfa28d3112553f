/** Stands in for Bluetooth. A connection waits for its device, as on a phone, and `send` brings the device in range. */
export function testBluetooth() {
  const listeners = new Map();
  let onFound = null;
  const bluetooth = {
    searches: 0,
    linkedIds: () => [...listeners.keys()],
    async search(listener) {
      bluetooth.searches++;
      onFound = listener;
      return () => (onFound = null);
    },
    connect(id, listener) {
      listeners.set(id, listener);
      return () => listeners.delete(id);
    },
    advertise: (id, name = id) => onFound?.({ id, name }),
    send: (id, channel, bytes) => listeners.get(id)?.onPacket(channel, bytes),
    drop(id, why = 'lost') {
      const listener = listeners.get(id);
      listeners.delete(id);
      listener.onEnd(why);
    },
  };
  return bluetooth;
}

/** The code for sensors loads on first use. */
export async function untilLinked(bluetooth, id) {
  for (let turn = 0; !bluetooth.linkedIds().includes(id); turn++) {
    if (turn > 5000) throw new Error(`${id} was never connected.`);
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
}
