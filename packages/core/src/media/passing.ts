import { distanceBetweenM, type LatLon } from '../geo/distance.ts';

const NEAR_M = 40;
/** Playback reports neither its very first moment nor its last, but comes within this share of the ride. */
const MARGIN_SHARE = 0.02;

export interface Playhead {
  readonly timeMs: number | null;
  readonly position: LatLon;
}

/**
 * The items that the playback's dot passes in one step, from null when it starts and to null when it stops.
 * One taken during the ride is passed at its time, which tells the way out from the way back. Any other is passed
 * when the dot comes near it.
 */
export function passedItems<Item extends LatLon & { readonly takenAtMs: number }>(
  items: readonly Item[],
  { startedAtMs, endedAtMs }: { readonly startedAtMs: number; readonly endedAtMs: number },
  from: Playhead | null,
  to: Playhead | null,
): Item[] {
  const marginMs = (endedAtMs - startedAtMs) * MARGIN_SHARE;
  const isTimed = ({ takenAtMs }: Item): boolean =>
    startedAtMs < endedAtMs && takenAtMs >= startedAtMs && takenAtMs <= endedAtMs;
  if (!to) {
    const stoppedAtMs = from?.timeMs ?? -Infinity;
    const hasFinished = endedAtMs - stoppedAtMs <= marginMs;
    return hasFinished ? items.filter((item) => isTimed(item) && item.takenAtMs > stoppedAtMs) : [];
  }
  const reachM = Math.max(NEAR_M, from ? distanceBetweenM(from.position, to.position) : 0);
  return items.filter((item) => {
    const { takenAtMs } = item;
    if (to.timeMs !== null && isTimed(item)) {
      return takenAtMs > (from?.timeMs ?? to.timeMs - marginMs) && takenAtMs <= to.timeMs;
    }
    const wasNear = from !== null && distanceBetweenM(item, from.position) <= NEAR_M;
    return !wasNear && distanceBetweenM(item, to.position) <= reachM;
  });
}
