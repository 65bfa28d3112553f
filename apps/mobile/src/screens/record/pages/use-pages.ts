import { needsMetBy } from '@bike/logbook/dashboard/fields';
import type { Need } from '@bike/logbook/dashboard/fields';
import { openPages } from '@bike/logbook/dashboard/pages';
import type { Page, Pages } from '@bike/logbook/dashboard/pages';
import { useMemo, useSyncExternalStore } from 'react';
import { useLogbook } from '../../../state/use-logbook';
import { useSettings } from '../../../state/use-settings';
import { useBattery } from '../use-battery';

export function usePages(): [readonly Page[], Pages] {
  const { settings, changes } = useLogbook();
  const pages = useMemo(() => openPages(settings), [settings]);
  return [useSyncExternalStore(changes.subscribe, pages.list), pages];
}

/** What this rider's devices can measure, besides what `now` holds for. */
export function useMetNeeds(now: Record<'places' | 'route' | 'ghost', boolean>): ReadonlySet<Need> {
  const { sensors } = useLogbook();
  // Pairing changes the settings.
  useSettings();
  const holds = { ...now, battery: useBattery() !== null };
  const others = (Object.keys(holds) as (keyof typeof holds)[]).filter((need) => holds[need]);
  return new Set([...needsMetBy(sensors.kinds()), ...others]);
}
