/**
 * Long work awaits this between its steps, with the share that is done where it knows. The screen gets a turn, and what
 * it throws ends the work. Never inside a transaction.
 */
export type Pace = (fraction?: number) => Promise<void> | void;
