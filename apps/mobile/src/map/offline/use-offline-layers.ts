import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { useFormat } from '../../ui/use-format';
import { useMapColors } from '../colors';
import type { MapLine, MapMarker, Viewport } from '../model';
import { boundsInView } from '../projection';
import { scaleLengthM } from '../scale';
import { coarseView, gridPaths } from './grid';
import { townMarkers } from './towns';

const TOWNS_CONSIDERED = 150;
const VIEWS_SEARCHED = 1.25;
const NONE: never[] = [];

/** What stands in for tiles: a grid whose squares are as wide as the scale bar, and the nearby towns. */
export function useOfflineLayers(
  viewport: Viewport,
  enabled: boolean,
): { lines: MapLine[]; markers: MapMarker[] } {
  const { placeNamer } = useLogbook();
  const color = useMapColors().grid;
  const spacingM = scaleLengthM(viewport, useFormat().units);
  const {
    centre: { lat, lon },
    zoom,
    width,
    height,
  } = coarseView(viewport);
  const view = useMemo(
    () => ({ centre: { lat, lon }, zoom, width, height }),
    [lat, lon, zoom, width, height],
  );

  const { data: towns } = useQuery({
    queryKey: ['towns', view],
    queryFn: () => placeNamer.largestWithin(boundsInView(view, VIEWS_SEARCHED), TOWNS_CONSIDERED),
    enabled,
    networkMode: 'always',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  return {
    lines: useMemo(
      () =>
        enabled ? [{ id: 'grid', paths: gridPaths(view, spacingM), color, width: 1, casing: false }] : NONE,
      [enabled, view, spacingM, color],
    ),
    markers: useMemo(() => (enabled && towns ? townMarkers(towns, view) : NONE), [enabled, towns, view]),
  };
}
