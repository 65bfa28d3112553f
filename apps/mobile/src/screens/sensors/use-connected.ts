import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useLogbook } from '../../state/use-logbook';

/** Keeps the paired sensors connected while the screen is in view. */
export function useConnectedSensors(): void {
  const { sensors } = useLogbook();
  useFocusEffect(
    useCallback(() => {
      let letGo: (() => void) | null = null;
      function holdIf(isInView: boolean): void {
        if (isInView) letGo ??= sensors.hold();
        else letGo?.();
        if (!isInView) letGo = null;
      }
      holdIf(AppState.currentState !== 'background');
      const appState = AppState.addEventListener('change', (state) => holdIf(state !== 'background'));
      return () => {
        appState.remove();
        holdIf(false);
      };
    }, [sensors]),
  );
}
