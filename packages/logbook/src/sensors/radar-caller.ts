import type { Vehicle } from '@bike/core/sensors/readings';

/** A line of cars is one piece of news. */
const QUIET_FOR_MS = 8_000;

/** Decides which vehicles are worth a cue. */
export class RadarCaller {
  private known: readonly Vehicle[] = [];
  private calledAtMs = -Infinity;

  /** The nearest vehicle that is news, if any. */
  see(vehicles: readonly Vehicle[], nowMs: number): Vehicle | null {
    const { known } = this;
    this.known = vehicles;
    const newcomer = vehicles.find(({ id }) => !known.some((other) => other.id === id));
    if (!newcomer || (known.length > 0 && nowMs - this.calledAtMs < QUIET_FOR_MS)) return null;
    this.calledAtMs = nowMs;
    return newcomer;
  }
}
