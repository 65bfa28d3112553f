import { useState } from 'react';
import { useSettings } from '../../state/use-settings';
import { useBattery } from './use-battery';

/** Whether a ride goes without its map. A rider who asks for the map keeps it while Record stays open. */
export function useBatterySaving(isRiding: boolean): [isSaving: boolean, showMap: () => void] {
  const { mapOffAtBattery } = useSettings();
  const battery = useBattery();
  const [wantsMap, setWantsMap] = useState(false);
  const isLow =
    mapOffAtBattery > 0 && battery !== null && !battery.isCharging && battery.level <= mapOffAtBattery;
  return [isRiding && !wantsMap && (isLow || mapOffAtBattery === 1), () => setWantsMap(true)];
}
