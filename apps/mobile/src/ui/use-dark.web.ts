import { useSyncExternalStore } from 'react';

// Chromium drops a query's change event if `matches` is read first, as `useColorScheme` does on every render.
const query = matchMedia('(prefers-color-scheme: dark)');
let isDark = query.matches;
query.addEventListener('change', ({ matches }) => (isDark = matches));

function subscribe(onChange: () => void): () => void {
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

export function useDark(): boolean {
  return useSyncExternalStore(subscribe, () => isDark);
}
