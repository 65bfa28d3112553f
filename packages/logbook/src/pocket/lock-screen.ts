import type { Context } from '../context.ts';
import type { RideFeatures } from './pocket.ts';
import type { LockScreen, RideCard } from './ports.ts';

/** Each update wakes the system's shade, so figures wait unless a turn is near. */
const EVERY_MS = { usual: 5_000, nearTurn: 2_000 };
const NEAR_TURN_M = 250;

const gistOf = (card: RideCard | null): string => [card?.state, card?.next?.turn.atM, card?.units].join();

/** Keeps a card of the ride on the lock screen from Start to Stop, and obeys its buttons. */
export function startLockScreen(
  { settings, clock }: Context,
  lockScreen: LockScreen,
  { recording, guidance }: RideFeatures,
): void {
  let shown: { readonly card: RideCard | null; readonly atMs: number } | null = null;
  let isBusy = false;

  function cardNow(): RideCard | null {
    const ride = recording.current();
    if (!ride || ride.state === 'stopping') return null;
    const { state, distanceM, movingS } = ride;
    return { state, distanceM, movingS, next: guidance.current().next, units: settings.current().units };
  }

  function isDue(card: RideCard | null): boolean {
    if (!shown || gistOf(card) !== gistOf(shown.card)) return true;
    if (!card || card.movingS === shown.card?.movingS) return false;
    const isNearTurn = card.next !== null && card.next.inM < NEAR_TURN_M;
    return Math.abs(clock.nowMs() - shown.atMs) >= EVERY_MS[isNearTurn ? 'nearTurn' : 'usual'];
  }

  /** One call at a time, so that a slow update cannot bring the card back after Stop. */
  async function update(): Promise<void> {
    const card = cardNow();
    if (isBusy || !isDue(card)) return;
    isBusy = true;
    shown = { card, atMs: clock.nowMs() };
    try {
      await (card ? lockScreen.show(card) : lockScreen.hide());
    } catch {
      // The next update tries again.
      shown = null;
    }
    isBusy = false;
    if (shown || gistOf(cardNow()) !== gistOf(card)) await update();
  }

  lockScreen.onPress((button) => void recording[button]().catch(() => undefined));
  recording.subscribe(() => void update());
  guidance.subscribe(() => void update());
  void update();
}
