import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { MAPS_DIR } from '@bike/routing/testing/maps';
import Database from 'better-sqlite3';
import { encode } from 'fast-png';
import { PbfWriter } from 'pbf';

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

/** A street across the tile, with a name in Greek too that the map never writes. `padding` adds to its size. */
export function drawnTile({ name = 'Main Street', padding = 0 } = {}) {
  const layer = (layerName) =>
    message((pbf) => {
      pbf.writeVarintField(15, 2);
      pbf.writeStringField(1, layerName);
      const street = message((feature) => {
        feature.writePackedVarint(2, [0, 0, 1, 1, 2, 2, 3, 1]);
        feature.writeVarintField(3, 2);
        feature.writePackedVarint(4, [9, 0, 4096, 10, 8192, 0]);
      });
      pbf.writeBytesField(2, street);
      for (const key of ['class', 'name', 'name:el', 'name:latin']) pbf.writeStringField(3, key);
      for (const value of ['minor', name, 'Οδός', ' '.repeat(padding / 2)])
        pbf.writeBytesField(
          4,
          message((each) => each.writeStringField(1, value)),
        );
      pbf.writeVarintField(5, 4096);
    });
  return message((pbf) =>
    ['transportation', 'transportation_name'].forEach((each) => pbf.writeBytesField(3, layer(each))),
  );
}

/** Level ground at 100 m. */
const plain = () =>
  encode({
    width: 256,
    height: 256,
    channels: 3,
    data: new Uint8Array(3 * 256 ** 2).map((_, i) => [128, 100, 0][i % 3]),
  });

/** The files of a provider, made up. */
export function drawnMapFiles() {
  const [tile, png] = [drawnTile(), plain()];
  const stackOf = (name) => message((pbf) => pbf.writeStringField(1, name));
  return {
    tile: () => tile,
    terrain: () => png,
    glyphs: (stack) => message((pbf) => pbf.writeBytesField(1, stackOf(stack))),
    sprite: (ending) => (ending.endsWith('.png') ? png : Buffer.from('{}')),
    close() {},
  };
}

/** Those of a real extract. Beyond it tiles are empty, and where it has no terrain the ground is level. */
export function realMapFiles(area) {
  const opened = [];
  function tilesIn(file) {
    if (!existsSync(join(MAPS_DIR, file))) return () => undefined;
    const db = new Database(join(MAPS_DIR, file), { readonly: true });
    opened.push(db);
    const select = db
      .prepare('SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?')
      .pluck();
    return ({ z, x, y }) => select.get(z, x, 2 ** z - 1 - y);
  }
  const [tiles, terrain] = [
    tilesIn(`tiles/${area}-openmaptiles.mbtiles`),
    tilesIn(`terrain/${area}-png.mbtiles`),
  ];
  const styleFile = (path) =>
    existsSync(join(MAPS_DIR, 'style', path)) ? readFileSync(join(MAPS_DIR, 'style', path)) : null;
  const png = plain();
  return {
    tile: (tile) => (tiles(tile) ? gunzipSync(tiles(tile)) : new Uint8Array()),
    terrain: (tile) => terrain(tile) ?? png,
    glyphs: (stack, range) => styleFile(`fonts/${stack}/${range}.pbf`),
    sprite: (ending) => styleFile(`sprites/ofm${ending}`),
    close: () => opened.forEach((db) => db.close()),
  };
}
