import { once } from 'node:events';
import { createServer } from 'node:http';
import { PNG } from 'pngjs';

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** Where the map on screen shows each of `colors` (#rrggbb), as lists of `{ x, y }`. */
export async function mapPixels(page, ...colors) {
  const { data, width } = PNG.sync.read(await page.getByTestId('map').filter({ visible: true }).screenshot());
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

/** The one colour of each provider's tiles. */
export const TILE_COLORS = { openfreemap: '#c8e6fa', versatiles: '#fae6b4' };

/** Answers the providers' style URLs with styles whose tiles come from a server on loopback. Set `failing` to break it. */
export async function serveTiles(page) {
  const server = createServer((request, response) => {
    const png = new PNG({ width: 4, height: 4 });
    png.data.fill(Buffer.from([...channelsOf(TILE_COLORS[request.url.split('/')[1]]), 255]));
    tiles.served++;
    response.writeHead(tiles.failing ? 503 : 200, { 'Access-Control-Allow-Origin': '*' });
    response.end(tiles.failing ? undefined : PNG.sync.write(png));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const tiles = { failing: false, served: 0, [Symbol.dispose]: () => server.close().closeAllConnections() };

  for (const provider of Object.keys(TILE_COLORS)) {
    const source = {
      type: 'raster',
      tiles: [`http://127.0.0.1:${server.address().port}/${provider}/{z}/{x}/{y}.png`],
      attribution: `© ${provider} contributors`,
    };
    const json = {
      version: 8,
      sources: { source },
      layers: [{ id: 'tiles', type: 'raster', source: 'source' }],
    };
    await page.route(`https://tiles.${provider}.org/**`, (route) => route.fulfill({ json }));
  }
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
