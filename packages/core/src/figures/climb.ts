const AVERAGE_POINTS = 5;
const POINTS_AHEAD = 2;
const TURN_M = 3;

/**
 * Elevation gain and loss, point by point: after a centred 5-point average, valley to peak. A climb counts
 * once it reaches 3 m and ends after a 3 m drop. The totals lag two points until `endSegment` is called.
 */
export class ClimbMeter {
  gainM = 0;
  lossM = 0;
  private readonly window = new Float64Array(AVERAGE_POINTS);
  private windowSumM = 0;
  private count = 0;
  private direction: 'up' | 'down' | 'level' = 'level';
  private highM = NaN;
  private lowM = NaN;
  private levelM = NaN;
  private startsSegment = true;

  /** NaN, a point without elevation, is skipped. */
  add(elevM: number): void {
    if (elevM !== elevM) return;
    const slot = this.count % AVERAGE_POINTS;
    this.windowSumM += elevM - this.window[slot];
    this.window[slot] = elevM;
    const count = ++this.count;
    if (count > POINTS_AHEAD)
      this.follow(this.windowSumM / (count < AVERAGE_POINTS ? count : AVERAGE_POINTS));
  }

  /** The height between this segment and the next was not ridden, and does not count. */
  endSegment(): void {
    const { count } = this;
    for (let centre = Math.max(count - POINTS_AHEAD, 0); centre < count; centre++) {
      const from = Math.max(centre - POINTS_AHEAD, 0);
      let sumM = 0;
      for (let i = from; i < count; i++) sumM += this.window[i % AVERAGE_POINTS];
      this.follow(sumM / (count - from));
    }
    this.window.fill(0);
    this.windowSumM = 0;
    this.count = 0;
    this.startsSegment = true;
  }

  private follow(levelM: number): void {
    if (this.startsSegment) this.shiftTo(levelM);
    this.levelM = levelM;
    if (levelM > this.highM) {
      if (this.direction === 'up') this.gainM += levelM - this.highM;
      this.highM = levelM;
    } else if (levelM < this.lowM) {
      if (this.direction === 'down') this.lossM += this.lowM - levelM;
      this.lowM = levelM;
    }
    if (this.direction !== 'up' && levelM - this.lowM >= TURN_M) {
      this.direction = 'up';
      this.gainM += levelM - this.lowM;
      this.highM = levelM;
    } else if (this.direction !== 'down' && this.highM - levelM >= TURN_M) {
      this.direction = 'down';
      this.lossM += this.highM - levelM;
      this.lowM = levelM;
    }
  }

  /** Carries a climb on across a gap, so that traffic lights do not cut a hill into pieces under 3 m. */
  private shiftTo(levelM: number): void {
    const isFirst = Number.isNaN(this.levelM);
    this.highM = isFirst ? levelM : this.highM + levelM - this.levelM;
    this.lowM = isFirst ? levelM : this.lowM + levelM - this.levelM;
    this.startsSegment = false;
  }
}
