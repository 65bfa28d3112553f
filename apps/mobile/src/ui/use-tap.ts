import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

type TapHandler = (event: GestureResponderEvent) => void;

/** A browser's click has the last two. A press by keyboard or screen reader has no place. */
interface Tap {
  readonly pageX?: number;
  readonly pageY?: number;
  readonly timestamp?: number;
  readonly pointerType?: string;
  readonly detail?: number;
}

const DOUBLE_TAP = { withinMs: 400, withinPt: 30 };

let last = { control: '', x: 0, y: 0, atMs: -Infinity };

/**
 * A tap often puts another control under the finger: a screen's Start, a dialog's Erase, the ground that closes a
 * sheet. This ignores the second half of a double tap, unless both halves meet one control that `repeats`.
 */
export function useTap(onTap: TapHandler | null | undefined, repeats = false): TapHandler {
  const control = useId();
  return (event) => {
    // A browser hands over a key press as it is, with no `nativeEvent`.
    const tap: Tap = event.nativeEvent ?? {};
    const { pageX: x, pageY: y, timestamp = event.timeStamp, pointerType, detail = 0 } = tap;
    if (x && y) {
      const isDouble =
        pointerType === 'mouse'
          ? detail > 1
          : timestamp - last.atMs < DOUBLE_TAP.withinMs &&
            Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.withinPt;
      if (isDouble && !(repeats && control === last.control)) return;
      last = { control, x, y, atMs: timestamp };
    }
    onTap?.(event);
  };
}
