import { boundsOf, unwrapLons } from '@bike/core/geo/bounds';
import type { Bounds } from '@bike/core/geo/bounds';
import { wrapLon } from '@bike/core/geo/distance';
import { pickPoints } from '@bike/core/track/edit';
import { mostSignificant, significanceM } from '@bike/core/track/simplify';
import { segmentsOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import type { MapLine, Path } from './model';

const MOST_POINTS = 5000;
const measured = new WeakMap<Path, Bounds>();

/** A track's segments, simplified to what a map draws smoothly. */
export function pathsOf(track: Track): Path[] {
  return exactPathsOf(
    track.length > MOST_POINTS
      ? pickPoints(track, mostSignificant(significanceM(track), MOST_POINTS))
      : track,
  );
}

/** Every point, for a track that is short or already simplified. */
export function exactPathsOf(track: Pick<Track, 'length' | 'lat' | 'lon' | 'segmentStarts'>): Path[] {
  const lons = unwrapLons(track.lon);
  return segmentsOf(track)
    .filter(({ start, end }) => end - start > 1)
    .map(({ start, end }) =>
      Array.from({ length: end - start }, (_, i) => [lons[start + i], track.lat[start + i]]),
    );
}

/** The box round a path of at least one point. A path is measured once. */
export function boundsOfPath(path: Path): Bounds {
  const bounds =
    measured.get(path) ?? boundsOf({ lon: path.map(([lon]) => lon), lat: path.map(([, lat]) => lat) });
  measured.set(path, bounds);
  return bounds;
}

export function countPoints(lines: readonly MapLine[]): number {
  return lines.flatMap(({ paths }) => paths).reduce((points, path) => points + path.length, 0);
}

/** For engines that only take longitudes within ±180. The pieces meet on the date line. */
export function splitAtDateLine(path: Path): Path[] {
  const turnsOf = (lon: number): number => Math.round((lon - wrapLon(lon)) / 360);
  const pieces: Path[] = [[]];
  path.forEach(([lon, lat], i) => {
    const [lastLon, lastLat] = path[i - 1] ?? path[0];
    if (turnsOf(lon) !== turnsOf(lastLon)) {
      const edge = lon > lastLon ? 180 : -180;
      const edgeLat = lastLat + ((lat - lastLat) * (edge - wrapLon(lastLon))) / (lon - lastLon);
      pieces[pieces.length - 1].push([edge, edgeLat]);
      pieces.push([[-edge, edgeLat]]);
    }
    pieces[pieces.length - 1].push([wrapLon(lon), lat]);
  });
  return pieces;
}
