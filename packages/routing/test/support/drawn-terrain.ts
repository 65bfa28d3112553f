import { latOfMercatorY } from '@bike/core/geo/mercator';
import { TERRAIN_ZOOM } from '@bike/core/terrain/terrain';
import { encode } from 'fast-png';

const PIXELS = 256;
const WORLD = PIXELS * 2 ** TERRAIN_ZOOM;

/** Terrarium tiles of a land whose height at each position is given. */
export const drawnTerrain =
  (heightAt) =>
  async ({ x, y }) => {
    const data = new Uint8Array(3 * PIXELS ** 2);
    for (let i = 0; i < PIXELS ** 2; i++) {
      const lon = ((x * PIXELS + (i % PIXELS) + 0.5) / WORLD) * 360 - 180;
      const lat = latOfMercatorY((y * PIXELS + Math.floor(i / PIXELS) + 0.5) / WORLD);
      const code = Math.round((heightAt({ lat, lon }) + 32_768) * 256);
      data.set([code >> 16, (code >> 8) & 255, code & 255], 3 * i);
    }
    return encode({ width: PIXELS, height: PIXELS, channels: 3, data });
  };
