export interface Extent {
  readonly min: number;
  readonly max: number;
}

/** The least and greatest value, passing over NaN. Without any, `[Infinity, -Infinity]`. */
export function extent(values: ArrayLike<number>): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (let i = 0, end = values.length; i < end; i++) {
    const value = values[i];
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return [min, max];
}

/** The extent of a track's column, or null when it has no known value. */
export function extentOf(column: Float64Array | null): Extent | null {
  if (!column) return null;
  const [min, max] = extent(column);
  return min <= max ? { min, max } : null;
}
