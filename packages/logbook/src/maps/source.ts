import { glyphRangesOf, isGlyphRange } from '@bike/core/tiles/letters';
import { z } from 'zod';
import { RiderError } from '../errors.ts';
import type { HttpNeeds } from '../http/request.ts';
import { fillGlyphs, fillTile } from './layout.ts';
import type { TileFile } from './layout.ts';
import type { MapSources } from './ports.ts';
import { createProvider } from './provider.ts';
import type { Asking } from './provider.ts';

/** One layer without features. A browser cannot tell an empty file from one that was cut off. */
const EMPTY_TILE = Uint8Array.of(0x1a, 0x05, 0x78, 0x02, 0x0a, 0x01, 0x5f);
const PNG_START = [0x89, 0x50, 0x4e, 0x47];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
/** The provider's address names its weekly build, and old builds go. */
const TILE_ADDRESS_LIFE_MS = 10 * 60_000;
const tileJson = z.object({ tiles: z.array(z.string().includes('{z}')).min(1) });

/** The provider's files, each checked to be what was asked for: a hotel's Wi-Fi answers everything with its own page. */
export interface Source {
  tile(file: TileFile, asking: Asking): Promise<{ bytes: Uint8Array; glyphRanges: Iterable<number> }>;
  glyphs(stack: string, firstLetter: number, asking: Asking): Promise<Uint8Array>;
  sprite(ending: string, asking: Asking): Promise<Uint8Array>;
}

function notAMap(): never {
  throw new RiderError({ code: 'map-not-a-map' });
}

function checkedPng(bytes: Uint8Array): Uint8Array {
  const hasAt = (at: number, mark: number[]): boolean => mark.every((byte, i) => bytes[at + i] === byte);
  return hasAt(0, PNG_START) && hasAt(bytes.length - PNG_END.length, PNG_END) ? bytes : notAMap();
}

function jsonOf(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return notAMap();
  }
}

export function createSource(needs: HttpNeeds, sources: MapSources): Source {
  const fetchFile = createProvider(needs, sources);
  let address: { template: Promise<string>; atMs: number } | null = null;

  async function lookUpTemplate(asking: Asking): Promise<string> {
    try {
      return tileJson.safeParse(jsonOf(await fetchFile(sources.tiles, asking))).data?.tiles[0] ?? notAMap();
    } catch (error) {
      address = null;
      throw error;
    }
  }

  async function tileTemplate(asking: Asking): Promise<string> {
    if (sources.tiles.includes('{z}')) return sources.tiles;
    const nowMs = needs.clock.nowMs();
    if (!address || Math.abs(nowMs - address.atMs) > TILE_ADDRESS_LIFE_MS)
      address = { template: lookUpTemplate(asking), atMs: nowMs };
    return address.template;
  }

  return {
    async tile({ kind, tile }, asking) {
      if (kind === 'terrain')
        return {
          bytes: checkedPng(await fetchFile(fillTile(sources.terrain, tile), asking)),
          glyphRanges: [],
        };
      const bytes = await fetchFile(fillTile(await tileTemplate(asking), tile), asking);
      return { bytes: bytes.length > 0 ? bytes : EMPTY_TILE, glyphRanges: glyphRangesOf(bytes) ?? notAMap() };
    },
    async glyphs(stack, firstLetter, asking) {
      const bytes = await fetchFile(
        fillGlyphs(sources.glyphs, encodeURIComponent(stack), firstLetter),
        asking,
      );
      return isGlyphRange(bytes) || bytes.length === 0 ? bytes : notAMap();
    },
    async sprite(ending, asking) {
      const bytes = await fetchFile(sources.sprite + ending, asking);
      if (ending.endsWith('.png')) return checkedPng(bytes);
      jsonOf(bytes);
      return bytes;
    },
  };
}
