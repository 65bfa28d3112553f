/** Numbers in 0..1 that repeat for a seed (Park and Miller's generator). */
export function seededRandom(seed) {
  let state = (Math.imul(seed + 1, 0x9e3779b1) >>> 1) % 2147483646 || 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}
