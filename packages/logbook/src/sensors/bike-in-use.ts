/** Longer than a red light. */
const KEEPS_ITS_PLACE_MS = 120_000;

/** Tells which bike is being ridden, from whose sensors turn. The others stand in the garage, or carry somebody else. */
export class BikeInUse {
  current: string | null = null;
  private movedAtMs = -Infinity;

  seeMoving(bike: string, nowMs: number): void {
    if (nowMs - this.movedAtMs > KEEPS_ITS_PLACE_MS) this.current = bike;
    if (bike === this.current) this.movedAtMs = nowMs;
  }

  /** Whether a sensor of `bike`, or with null the rider's own, speaks for this ride. */
  admits(bike: string | null): boolean {
    return bike === null || this.current === null || bike === this.current;
  }

  /** The next bike that moves takes over. */
  reconsider(): void {
    this.movedAtMs = -Infinity;
    this.current = null;
  }
}
