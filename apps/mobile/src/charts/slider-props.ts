import { clamp } from '@bike/core/math/clamp';
import type { ViewProps } from 'react-native';

const STEPS = 100;
const STEPS_OF_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -STEPS,
  End: STEPS,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DistanceSlider {
  readonly label: string;
  readonly distanceM: number;
  readonly startM?: number;
  readonly totalM: number;
  readonly spoken: string;
  readonly onChange: (distanceM: number) => void;
}

/** Lets a keyboard or a screen reader move what others drag along a chart. */
export function sliderProps({
  label,
  distanceM,
  startM = 0,
  totalM,
  spoken,
  onChange,
}: DistanceSlider): ViewProps {
  const move = (steps: number): void =>
    onChange(clamp(distanceM + (steps * totalM) / STEPS, startM, startM + totalM));
  return {
    accessible: true,
    tabIndex: 0,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': Math.round(startM),
    'aria-valuemax': Math.round(startM + totalM),
    'aria-valuenow': Math.round(distanceM),
    'aria-valuetext': spoken,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => move(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown(event) {
      const steps = STEPS_OF_KEY[event.nativeEvent.key];
      if (steps === undefined) return;
      event.preventDefault();
      move(steps);
    },
  };
}
