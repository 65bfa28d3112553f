import { createBroadcast } from '@bike/logbook/broadcast';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const changes = createBroadcast();
let floorPt = 0;

function raise(byPt: number): void {
  floorPt += byPt;
  changes.announce();
}

/** The height of the bars that now stand on each other along the window's bottom edge. */
export const useToastFloor = (): number => useSyncExternalStore(changes.subscribe, () => floorPt);

/** Gives the `onLayout` of a bar of controls, above which toasts stand while it is shown. */
export function useClearOfToasts(isShown: boolean): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isShown) return;
    raise(height);
    return () => raise(-height);
  }, [isShown, height]);
  return ({ nativeEvent }) => setHeight(Math.ceil(nativeEvent.layout.height));
}
