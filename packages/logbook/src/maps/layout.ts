import { CELL_ZOOM, tileOf } from '@bike/core/tiles/cells';
import type { Cell, Tile } from '@bike/core/tiles/cells';

/** One folder holds all areas. The paths below are within it. */
export const MAPS_FOLDER = 'maps';

export const TILE_TEMPLATE = 'tiles/{z}/{x}/{y}.pbf';
export const TERRAIN_TEMPLATE = 'terrain/{z}/{x}/{y}.png';
export const GLYPH_TEMPLATE = 'fonts/{fontstack}/{range}.pbf';
export const SPRITE_BASE = 'sprites/sprite';
export const SPRITE_ENDINGS = ['.json', '.png', '@2x.json', '@2x.png'];
// eslint-disable-next-line lingui/no-unlocalized-strings -- the provider's names
export const FONT_STACKS = ['Noto Sans Regular', 'Noto Sans Bold', 'Noto Sans Italic'];
export const TERRAIN_ZOOMS = { min: 6, max: 12 };

export interface TileFile {
  readonly kind: 'tiles' | 'terrain';
  readonly tile: Tile;
  readonly path: string;
}

export function fillTile(template: string, { z, x, y }: Tile): string {
  return template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}

export function fillGlyphs(template: string, stack: string, firstLetter: number): string {
  return template.replace('{fontstack}', stack).replace('{range}', `${firstLetter}-${firstLetter + 255}`);
}

export const tilePath = (tile: Tile): string => fillTile(TILE_TEMPLATE, tile);
export const terrainPath = (tile: Tile): string => fillTile(TERRAIN_TEMPLATE, tile);
export const glyphPath = (stack: string, firstLetter: number): string =>
  fillGlyphs(GLYPH_TEMPLATE, stack, firstLetter);

/** Gives for each cell the files that it needs and that no cell before it did. */
export function fileLister(): (cell: Cell) => TileFile[] {
  const listed = new Set<string>();
  return (cell) => {
    const files: TileFile[] = [];
    for (let z = CELL_ZOOM; z >= 0; z--) {
      const tile = tileOf(cell, z);
      const path = tilePath(tile);
      if (listed.has(path)) break;
      listed.add(path);
      files.push({ kind: 'tiles', tile, path });
      if (z >= TERRAIN_ZOOMS.min && z <= TERRAIN_ZOOMS.max)
        files.push({ kind: 'terrain', tile, path: terrainPath(tile) });
    }
    return files;
  };
}

export const filesOf = (cells: readonly Cell[]): TileFile[] => cells.flatMap(fileLister());
