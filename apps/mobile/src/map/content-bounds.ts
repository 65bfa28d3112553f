import type { Bounds } from '@bike/core/geo/bounds';
import { offsetByM } from '@bike/core/geo/distance';
import type { MapCircle, MapLine, Path } from './model';
import { boundsOfPath } from './paths';

type Disc = Pick<MapCircle, 'centre' | 'radiusM'>;

const measured = new WeakMap<readonly Path[], Path>();

/** The box round all that a map draws, or null when it draws nothing. */
export function contentBounds(lines: readonly MapLine[], circles: readonly Disc[]): Bounds | null {
  const points = [...lines.flatMap(({ paths }) => outlineOf(paths)), ...circles.flatMap(cornersOf)];
  return points.length > 0 ? boundsOfPath(points) : null;
}

/** Corners, and a point between them that tells which way round the world they span. */
function outlineOf(paths: readonly Path[]): Path {
  const known = measured.get(paths);
  if (known) return known;
  const points = paths.flat();
  if (points.length === 0) return [];
  const { south, west, north, east } = boundsOfPath(points);
  const middle = (west + east) / 2;
  const outline: Path = [
    [middle, south],
    [west, south],
    [middle, north],
    [east, north],
    [middle, north],
  ];
  measured.set(paths, outline);
  return outline;
}

function cornersOf({ centre, radiusM }: Disc): Path {
  return [-radiusM, radiusM].map((m) => offsetByM(centre, m, m)).map(({ lat, lon }) => [lon, lat]);
}
