/** Which of a road's passes the rider is taken to be on, counted from 1. */
export interface PassGuess {
  readonly pass: number;
  readonly passCount: number;
}

/** How far the rider may have got between two believed places, where one pass parts from another. */
const PARTING_M = 400;
/** The rider is asked about the guess for this far. */
const OPEN_FOR_M = 2000;

/** Where a rider joined a route. On a road that it covers more than once, no position can tell the passes apart. */
export class Joining {
  readonly movingS: number;
  private readonly passesM: readonly number[];
  private index: number;
  private isCorrected = false;

  /** `index` is the first guess among `passesM`, and counts round. */
  constructor(passesM: readonly number[], index: number, movingS: number) {
    this.passesM = passesM;
    this.index = index % passesM.length;
    this.movingS = movingS;
  }

  get alongM(): number {
    return this.passesM[this.index];
  }

  /** A leap as long as the way to another pass shows that the rider joined on that one. True if this is one. */
  correctBy(leapM: number): boolean {
    if (Math.abs(leapM) < PARTING_M / 2) return false;
    const missesM = this.passesM.map((m) => Math.abs(m - this.alongM - leapM));
    const best = missesM.indexOf(Math.min(...missesM));
    if (best === this.index || missesM[best] > PARTING_M) return false;
    this.index = best;
    return (this.isCorrected = true);
  }

  openGuessAt(progressM: number): PassGuess | null {
    const passCount = this.passesM.length;
    const isOpen = passCount > 1 && !this.isCorrected && progressM < this.alongM + OPEN_FOR_M;
    return isOpen ? { pass: this.index + 1, passCount } : null;
  }
}
