import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { CORPUS_DIR } from '@bike/core/testing/corpus';
import { skipUnless } from '@bike/core/testing/requires';
import Database from 'better-sqlite3';

/** Real map extracts, which their size keeps out of the repository. */
export const MAPS_DIR = join(CORPUS_DIR, '../maps');
const isPresent = existsSync(join(MAPS_DIR, 'routes.json'));
export const skipWithoutMaps = skipUnless(isPresent, 'the folder of real maps');

const listed = (file) =>
  JSON.parse(readFileSync(join(MAPS_DIR, file), 'utf8')).map((entry) => ({
    ...entry,
    area: /osm\/(.*)\.osm/.exec(entry.area)[1],
  }));
const position = ([lat, lon]) => ({ lat, lon });

export const peerRoutes = () =>
  listed('routes.json').map((pair) => ({ ...pair, from: position(pair.from), to: position(pair.to) }));
export const roundabouts = () =>
  listed('roundabouts.json').map((ring) => ({ ...ring, points: ring.points.map(position) }));

export function mapSourceOf(area) {
  const db = new Database(join(MAPS_DIR, 'tiles', `${area}-openmaptiles.mbtiles`), { readonly: true });
  const select = db
    .prepare('SELECT tile_data FROM tiles WHERE zoom_level = 14 AND tile_column = ? AND tile_row = ?')
    .pluck();
  return {
    async tile({ x, y }) {
      const packed = select.get(x, 2 ** 14 - 1 - y);
      return packed ? gunzipSync(packed) : null;
    },
  };
}
