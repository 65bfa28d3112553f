/**
 * A version 7 UUID that begins with the trip's start. Cloud keys then sort by ride date, so a restore can take
 * the newest first without opening any.
 */
export function tripIdAt(startedAtMs: number, randomUuid: string): string {
  const time = Math.max(0, Math.floor(startedAtMs)).toString(16).padStart(12, '0').slice(-12);
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
