import type { HiddenArea } from '@bike/logbook/settings/values';
import { useMemo } from 'react';
import type { MapCircle } from '../../map/model';
import { useTheme } from '../../ui/theme';

export function useAreaCircles(areas: readonly HiddenArea[], chosenId?: string): MapCircle[] {
  const { muted, graphic } = useTheme().colors;
  return useMemo(
    () =>
      areas.map(({ id, lat, lon, radiusM }) => ({
        id,
        centre: { lat, lon },
        radiusM,
        color: id === chosenId ? graphic : muted,
      })),
    [areas, chosenId, muted, graphic],
  );
}
