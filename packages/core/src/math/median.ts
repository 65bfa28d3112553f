/** The upper one of an even count, and NaN of none. It sorts `values` in place. */
export function medianOf(values: Float64Array): number {
  return values.sort()[values.length >> 1] ?? NaN;
}
