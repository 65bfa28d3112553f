/** A page outlives them by itself. */
export function surviveUncaughtErrors(_onError: (error: unknown) => void): void {}
