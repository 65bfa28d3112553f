import type { Readings, SensorKind } from '@bike/core/sensors/readings';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';

/** Renders again and again while `isOn`. A sensor that falls silent sends no event, so its values are polled. */
export function usePolling(everyMs: number, isOn: boolean): void {
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!isOn) return;
    const timer = setInterval(() => AppState.currentState !== 'background' && render(), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isOn]);
}

/** What the sensors read now, and which kinds are paired. */
export function useSensors(everyMs = 1000): Readings & { readonly kinds: readonly SensorKind[] } {
  const { sensors } = useLogbook();
  usePolling(everyMs, useSettings().sensors.length > 0);
  return { ...sensors.readings(), kinds: sensors.kinds() };
}
