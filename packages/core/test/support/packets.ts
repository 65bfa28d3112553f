const bytesOf = (value, size) => Array.from({ length: size }, (_, i) => Math.floor(value / 256 ** i) % 256);

/** The count and event time of something that has turned `perS` times a second for `seconds`. */
const turned = (perS, seconds, ticksPerS) => {
  const count = Math.floor(perS * seconds);
  return [count, perS > 0 ? Math.round((count / perS) * ticksPerS) : 0];
};

export const heartPacket = (bpm) => [0x06, bpm];
export const wheelPacket = (count, ticks) => [0x01, ...bytesOf(count, 4), ...bytesOf(ticks, 2)];
export const crankPacket = (count, ticks) => [0x02, ...bytesOf(count, 2), ...bytesOf(ticks, 2)];
export const steadyWheelPacket = (perS, seconds) => wheelPacket(...turned(perS, seconds, 1024));
const steadyCrankPacket = (rpm, seconds) => crankPacket(...turned(rpm / 60, seconds, 1024));
export const radarPacket = (...vehicles) => [0x12, ...vehicles.flatMap(([id, metres]) => [id, metres, 0])];

export function powerPacket(watts, rpm = 0, seconds = 0) {
  return [0x20, 0, ...bytesOf(watts, 2), ...steadyCrankPacket(rpm, seconds).slice(1)];
}
