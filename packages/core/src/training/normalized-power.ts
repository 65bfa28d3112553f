const WINDOW_S = 30;

/** The fourth-power mean of 30-second means (Allen and Coggan), at a constant cost for each second. */
export class NormalizedPower {
  private readonly window = new Float64Array(WINDOW_S);
  private windowSumW = 0;
  private fourthPowers = 0;
  private seconds = 0;

  /** One second of riding. Coasting is 0. */
  add(powerW: number): void {
    const slot = this.seconds++ % WINDOW_S;
    this.windowSumW += powerW - this.window[slot];
    this.window[slot] = powerW;
    const square = (this.windowSumW * this.windowSumW) / (WINDOW_S * WINDOW_S);
    if (this.seconds >= WINDOW_S) this.fourthPowers += square * square;
  }

  /** Null for the first 30 seconds. */
  get watts(): number | null {
    return this.seconds < WINDOW_S ? null : (this.fourthPowers / (this.seconds - WINDOW_S + 1)) ** 0.25;
  }
}
