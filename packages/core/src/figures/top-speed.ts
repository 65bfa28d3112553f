const MEDIAN_POINTS = 5;

/** The highest 5-point median of a series of speeds. One or two wild values cannot raise it. */
export class TopSpeedMeter {
  private readonly window = new Float64Array(MEDIAN_POINTS);
  private count = 0;
  private bestMps = 0;

  add(speedMps: number): void {
    this.window[this.count++ % MEDIAN_POINTS] = speedMps;
    // A value at or under the record cannot lift the median over it, so nearly every point skips the sort.
    if (this.count === MEDIAN_POINTS || (speedMps > this.bestMps && this.count > MEDIAN_POINTS)) {
      this.bestMps = Math.max(this.bestMps, medianOf(this.window));
    }
  }

  get topSpeedMps(): number {
    if (this.count === 0 || this.count >= MEDIAN_POINTS) return this.bestMps;
    return medianOf(this.window.subarray(0, this.count));
  }
}

function medianOf(values: Float64Array): number {
  return values.slice().sort()[(values.length - 1) >> 1];
}
