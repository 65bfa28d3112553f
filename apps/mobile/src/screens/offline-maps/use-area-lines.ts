import type { Cell } from '@bike/core/tiles/cells';
import { outlineOfCells } from '@bike/core/tiles/outline';
import type { MapArea } from '@bike/logbook/maps/maps';
import type { MapLine, Path } from '../../map/model';
import { useTheme } from '../../ui/theme';

// An area's cells never change, while the area does with every tile.
const outlines = new WeakMap<readonly Cell[], Path[]>();

function pathsRound(cells: readonly Cell[]): Path[] {
  const paths =
    outlines.get(cells) ?? outlineOfCells(cells).map((ring): Path => ring.map(({ lat, lon }) => [lon, lat]));
  outlines.set(cells, paths);
  return paths;
}

/** Each area's border, dashed until it is all there. */
export function useAreaLines(areas: readonly MapArea[], chosenId?: string): MapLine[] {
  const { colors } = useTheme();
  return areas.map(({ id, cells, storedCells, gaps }) => ({
    id,
    paths: pathsRound(cells),
    color: colors.graphic,
    width: id === chosenId ? 5 : 2.5,
    dashed: storedCells < cells.length || gaps.length > 0,
  }));
}
