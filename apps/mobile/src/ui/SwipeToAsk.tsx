import { useRef, type ReactElement, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

export interface SwipeToAskProps {
  /** Shows behind the row while it is dragged to the left. */
  hint: ReactNode;
  /** The row slides back at once, so no reused row is ever left open. */
  onSwipe: () => void;
  children: ReactNode;
}

export function SwipeToAsk({ hint, onSwipe, children }: SwipeToAskProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={(progress) => <Hint progress={progress}>{hint}</Hint>}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onSwipe();
      }}
    >
      {children}
    </Swipeable>
  );
}

function Hint({ progress, children }: { progress: SharedValue<number>; children: ReactNode }): ReactElement {
  // At rest it would show as a fringe round the group's corners.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return <Animated.View style={visibility}>{children}</Animated.View>;
}
