// iOS keeps JavaScript running for as long as the process.
export async function holdHost(): Promise<void> {}
export function releaseHost(): void {}
