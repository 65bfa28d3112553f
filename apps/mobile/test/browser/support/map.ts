import { once } from 'node:events';
import { createServer } from 'node:http';
import { extname } from 'node:path';
import { expect } from '@playwright/test';
import { PbfWriter } from 'pbf';
import { PNG } from 'pngjs';

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** Where the map's engine shows each of `colors` (#rrggbb), as lists of `{ x, y }`. */
export async function mapPixels(page, ...colors) {
  const map = page.getByTestId('map').filter({ visible: true });
  await expect(map.locator('canvas'), 'the map engine, which needs @map in the title').toBeVisible({
    timeout: 30_000,
  });
  await expect(map.getByTestId('line-sketch')).toHaveCount(0, { timeout: 30_000 });
  return pixelsOf(map, ...colors);
}

export async function pixelsOf(element, ...colors) {
  const { data, width } = PNG.sync.read(await element.screenshot());
  return colors.map(channelsOf).map((channels) => {
    const found = [];
    for (let i = 0; i < data.length / 4; i++) {
      if (channels.every((value, c) => Math.abs(data[4 * i + c] - value) <= 4))
        found.push({ x: i % width, y: Math.floor(i / width) });
    }
    return found;
  });
}

export const countMapPixels = async (page, color) => (await mapPixels(page, color))[0].length;

/** The one colour of each provider's tiles. OpenFreeMap's is the water of the app's own style. */
export const TILE_COLORS = { openfreemap: '#aed3ec', versatiles: '#fae6b4' };

/** A vector tile whose layer `water` is one square that covers it. */
function waterTile() {
  const square = (_, feature) => {
    feature.writeVarintField(3, 3);
    feature.writePackedVarint(4, [9, 0, 0, 26, 8192, 0, 0, 8192, 8191, 0, 15]);
  };
  const tile = new PbfWriter();
  tile.writeMessage(3, (_, layer) => {
    layer.writeVarintField(15, 2);
    layer.writeStringField(1, 'water');
    layer.writeMessage(2, square);
  });
  return tile.finish();
}

const ANSWERS = {
  '.mvt': waterTile(),
  '.pbf': '',
  '.json': '{}',
  '.png': PNG.sync.write(new PNG({ width: 1, height: 1 })),
};

/**
 * Answers OpenFreeMap's TileJSON, and VersaTiles' style URL with a style like its own. Tiles come from another origin on
 * loopback. `served` holds the folders asked for. Set `failing` to break that server.
 */
export async function serveTiles(page) {
  const server = createServer(({ url }, response) => {
    tiles.served.add(url.split('/')[1]);
    response.writeHead(tiles.failing ? 503 : 200, { 'Access-Control-Allow-Origin': '*' });
    response.end(tiles.failing ? undefined : ANSWERS[extname(url)]);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const tiles = {
    failing: false,
    served: new Set(),
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };

  const world = { type: 'vector', tiles: [`${origin}/tiles/{z}/{x}/{y}.mvt`] };
  const water = { source: 'world', 'source-layer': 'water' };
  const style = {
    version: 8,
    glyphs: `${origin}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${origin}/sprites/basics`,
    sources: { world },
    layers: [
      { id: 'ground', type: 'fill', ...water, paint: { 'fill-color': TILE_COLORS.versatiles } },
      { id: 'names', type: 'symbol', ...water, layout: { 'text-field': 'Water' } },
    ],
  };
  await page.route('https://tiles.versatiles.org/**', (route) => route.fulfill({ json: style }));
  await page.route('https://tiles.openfreemap.org/**', (route) => {
    const body = ANSWERS[extname(route.request().url())];
    return route.fulfill(body === undefined ? { json: world } : { body });
  });
  return tiles;
}

/** Call before going to the app. Then `window.redraws` counts geometry sent to the map, and changes to the charts' paths. */
export function countRedraws(page) {
  return page.addInitScript(() => {
    const redraws = (window.redraws = { map: 0, charts: 0 });
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (String(message?.data?.source).includes('route')) redraws.map++;
      return postMessage.call(this, message, ...rest);
    };
    new MutationObserver((records) => {
      redraws.charts += records.filter(({ target }) => target.closest?.('[data-testid="curve"]')).length;
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
}

/** For a test that never looks at a map: its engine, which is slow without a GPU, does not start. */
export function leaveMapsOut(pageOrContext) {
  return pageOrContext.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
}
