/** FIT's lowest height, which some devices write for "none". No road lies that deep. */
const DEEPEST_M = -499;
/** A rider at sea level gets there gradually. */
const LEAST_JUMP_M = 15;

/** Without the 0 or -500 that devices write among real heights while they have none. The same column if it has no such value. */
export function withoutPlaceholders(elevM: Float64Array): Float64Array {
  let cleaned = elevM;
  const forget = (start: number, end: number): void => {
    if (cleaned === elevM) cleaned = elevM.slice();
    cleaned.fill(NaN, start, end);
  };
  const isReal = (value: number): boolean => value > DEEPEST_M && value !== 0;
  for (let start = 0, before = NaN; start < elevM.length; start++) {
    if (isReal(elevM[start])) {
      before = elevM[start];
      continue;
    }
    let end = start;
    while (end < elevM.length && !isReal(elevM[end])) end++;
    const neighbours = [before, elevM[end]].filter(Number.isFinite);
    const isAtSea = neighbours.length === 0 || neighbours.some((value) => Math.abs(value) < LEAST_JUMP_M);
    for (let i = start; i < end; i++)
      if (elevM[i] <= DEEPEST_M || (elevM[i] === 0 && !isAtSea)) forget(i, i + 1);
    start = end - 1;
  }
  return cleaned;
}
