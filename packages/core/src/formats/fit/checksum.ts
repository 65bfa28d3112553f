const TABLE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  return crc;
});

/** CRC-16/ARC, carried on from `crc`. */
export function fitChecksum(bytes: Uint8Array, crc = 0): number {
  const table = TABLE;
  for (let i = 0, end = bytes.length; i < end; i++) crc = (crc >> 8) ^ table[(crc ^ bytes[i]) & 255];
  return crc;
}
