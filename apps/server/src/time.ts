/** Milliseconds since 1970. Every rule about time reads this clock, so that tests can move it. */
export type Clock = () => number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
