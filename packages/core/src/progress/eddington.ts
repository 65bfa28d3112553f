export interface Eddington {
  /** The largest E such that the rider covered at least E units on each of E days. */
  readonly number: number;
  /** How many more days of `number + 1` units would raise it. */
  readonly daysToNext: number;
}

/** `unitM` is a kilometre or a mile. The number in one does not follow from that in the other. */
export function eddingtonOf(dailyM: readonly number[], unitM: number): Eddington {
  const longestFirst = Float64Array.from(dailyM, (metres) => metres / unitM)
    .sort()
    .reverse();
  let number = 0;
  while (longestFirst[number] >= number + 1) number++;
  const longer = longestFirst.subarray(0, number).filter((units) => units >= number + 1);
  return { number, daysToNext: number + 1 - longer.length };
}
