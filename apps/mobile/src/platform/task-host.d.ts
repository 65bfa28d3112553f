/** Called as a batch of fixes arrives. Its task must not finish before the result settles. */
export function holdHost(): Promise<void>;
/** Lets the last task finish, once no more fixes will come. */
export function releaseHost(): void;
