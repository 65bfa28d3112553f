import type { KeyboardEvent } from 'react';

/** Props for a radio, checkbox or switch. React Native for Web lets Space press only buttons. */
export function pressedBySpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      onPress();
    },
  };
}
