import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useLogbook } from '../../state/use-logbook';

/** Renders only when what `select` gives changes, and not at all in the background, where that only costs battery. */
export function useLiveRideValue<Value>(select: (ride: LiveRide | null) => Value): Value {
  const { recording } = useLogbook();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const refresh = (): void => {
        if (AppState.currentState !== 'background') onChange();
      };
      const unsubscribe = recording.subscribe(refresh);
      const appState = AppState.addEventListener('change', refresh);
      return () => {
        unsubscribe();
        appState.remove();
      };
    },
    [recording],
  );
  return useSyncExternalStore(subscribe, () => select(recording.current()));
}

export function useLiveRide(): LiveRide | null {
  return useLiveRideValue((ride) => ride);
}
