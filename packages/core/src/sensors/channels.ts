/** The long form of a UUID, in lower case, however a system spells it. */
export function fullUuid(uuid: string): string {
  return (uuid.length > 8 ? uuid : `${uuid.padStart(8, '0')}-0000-1000-8000-00805f9b34fb`).toLowerCase();
}

const address = (service: string, characteristic: string) => ({
  service: fullUuid(service),
  characteristic: fullUuid(characteristic),
});

/** Where a sensor sends each kind of packet. */
export const CHANNELS = {
  heartRate: address('180d', '2a37'),
  speedAndCadence: address('1816', '2a5b'),
  power: address('1818', '2a63'),
  radar: address('6a4e3200-667b-11e3-949a-0800200c9a66', '6a4e3203-667b-11e3-949a-0800200c9a66'),
  battery: address('180f', '2a19'),
};

export type Channel = keyof typeof CHANNELS;

/** A device that offers one of these is a sensor. */
export const MEASURING_CHANNELS: readonly Channel[] = ['heartRate', 'speedAndCadence', 'power', 'radar'];

export function channelOf(characteristic: string): Channel | undefined {
  const uuid = fullUuid(characteristic);
  return (Object.keys(CHANNELS) as Channel[]).find((name) => CHANNELS[name].characteristic === uuid);
}
