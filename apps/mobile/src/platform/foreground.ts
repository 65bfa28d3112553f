import { AppState } from 'react-native';

/** Calls `listener` each time that the app comes to the front, until the returned function is called. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
