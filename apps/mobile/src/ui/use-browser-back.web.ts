import { useEffect } from 'react';

/** Follows the browser's own Back and Forward. Unlike `popstate`, it leaves out the app's steps through history. */
export function useBrowserBack(onBack: () => void): void {
  useEffect(() => {
    if (!('navigation' in window)) return;
    const listener = ({ navigationType, userInitiated }: NavigateEvent): void => {
      if (navigationType === 'traverse' && userInitiated) onBack();
    };
    navigation.addEventListener('navigate', listener);
    return () => navigation.removeEventListener('navigate', listener);
  }, [onBack]);
}
