/** What OpenFreeMap allows for one download that a rider starts. Terrain, letters and unpacking all count here. */
const MOST_TILES = 3_000;
export const PART_BYTES = 50_000_000;
export const REQUESTS_AT_ONCE = 4;

/** The count is saved a little behind the requests, and a kill loses the difference. */
export const PART_TILES = MOST_TILES - 50;

/** A reply's size is known only once it is here, so each open request has this much set aside. */
const LARGE_REPLY_BYTES = 2_000_000;
export const USABLE_PART_BYTES = PART_BYTES - REQUESTS_AT_ONCE * LARGE_REPLY_BYTES;

export interface Allowance {
  partTiles: number;
  partBytes: number;
}

export class PartFullError extends Error {
  override name = 'PartFullError';
}

export const hasRoom = ({ partTiles, partBytes }: Allowance): boolean =>
  partTiles < PART_TILES && partBytes <= USABLE_PART_BYTES;

export function takeRequest(allowance: Allowance): void {
  if (!hasRoom(allowance)) throw new PartFullError();
  allowance.partTiles++;
}
