import { useMemo } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useFormat } from '../../ui/use-format';
import { useMapColors } from '../colors';
import type { MapLine, MapMarker, Viewport } from '../model';
import { boundsInView } from '../projection';
import { scaleLengthM } from '../scale';
import type { Basemap } from '../use-basemap';
import { coarseView, gridPaths } from './grid';
import { layOutTowns } from './town-layout';
import type { Obstacles } from './town-layout';
import { TownName } from './TownName';

const TOWNS_CONSIDERED = 150;
const VIEWS_SEARCHED = 1.4;
const NONE: never[] = [];

/** What stands in for tiles: a grid whose squares are as wide as the scale bar, and the nearby towns. */
export function useGridLayers(
  viewport: Viewport,
  obstacles: Obstacles,
  { needsGrid: enabled, downloaded }: Pick<Basemap, 'needsGrid' | 'downloaded'>,
): Pick<Obstacles, 'lines' | 'markers'> {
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

  const lines = useMemo((): MapLine[] => {
    if (!enabled) return NONE;
    const paths = gridPaths(view, spacingM).flatMap((path) => downloaded?.cutOut(path) ?? [path]);
    return paths.length > 0 ? [{ id: 'grid', paths, color, width: 1, casing: false }] : NONE;
  }, [enabled, downloaded, view, spacingM, color]);
  const { data: towns } = useLogbookQuery({
    key: ['towns', view],
    topics: [],
    read: ({ placeNamer }) => placeNamer.largestWithin(boundsInView(view, VIEWS_SEARCHED), TOWNS_CONSIDERED),
    enabled: lines.length > 0,
    keepPrevious: true,
  });
  const unnamed = towns?.filter((town) => !downloaded?.has(town));
  if (lines.length === 0 || !unnamed?.length) return { lines, markers: NONE };

  const markers = layOutTowns(unnamed, viewport, obstacles).map(({ town, position, anchor }): MapMarker => ({
    id: `town ${town.lat} ${town.lon} ${anchor}`,
    position,
    label: town.name,
    anchor,
    content: <TownName town={town} anchor={anchor} />,
  }));
  return { lines, markers };
}
