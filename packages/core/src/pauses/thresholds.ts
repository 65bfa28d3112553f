/** 1 km/h. Staying under it for `MIN_PAUSE_MS` is a standstill. */
export const SLOW_MPS = 1 / 3.6;
export const MIN_PAUSE_MS = 10_000;
/** No standstill averages this much, and nobody pushes a bike slower. */
export const CREEP_MPS = 0.5;
/** Clearly moving: a reported speed that ends a pause, and the average from which a silence is riding. */
export const MOVING_MPS = 1;
/** Jitter alone reaches 15 m and more, so only this far from the spot has the rider surely left. */
export const LEFT_SPOT_M = 40;
/** The most that a standstill may drift on account of its jitter. */
export const MAX_JITTER_M = 5;
