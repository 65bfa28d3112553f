import type { Cell } from '@bike/core/tiles/cells';
import { MOST_CELLS, type Estimate } from '@bike/logbook/maps/estimate';
import type { MapArea } from '@bike/logbook/maps/maps';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useCoverage } from '../../map/downloaded/use-coverage';
import { useLogbook } from '../../state/use-logbook';

export function useAreas(): readonly MapArea[] {
  const { maps } = useLogbook();
  return useSyncExternalStore(maps.subscribe, maps.areas);
}

/** What `read` gives, read again when it or the stored map changes. The last value shows meanwhile. */
export function useMapFigure<Figure>(read: () => Promise<Figure | null>): Figure | null {
  const coverage = useCoverage();
  const [figure, setFigure] = useState<Figure | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void read()
      .catch(() => null)
      .then((next) => isCurrent && setFigure(next));
    return () => void (isCurrent = false);
  }, [read, coverage]);
  return figure;
}

/** Memoise the cells. Null at first, and for too many. */
export function useEstimate(cells: readonly Cell[] | null): Estimate | null {
  const { maps } = useLogbook();
  return useMapFigure(
    useCallback(
      async () => (cells && cells.length <= MOST_CELLS ? maps.estimate(cells) : null),
      [maps, cells],
    ),
  );
}
