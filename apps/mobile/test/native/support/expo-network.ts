import { useSyncExternalStore } from 'react';

const listeners = new Set();
let state = { isConnected: true };

export function setConnected(isConnected) {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
}

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const getNetworkStateAsync = async () => state;

export function useNetworkState() {
  return useSyncExternalStore(
    (listener) => addNetworkStateListener(listener).remove,
    () => state,
  );
}
